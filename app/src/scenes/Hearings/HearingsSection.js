// PLACEHOLDER
const HearingsSection = () => null;

export default HearingsSection;
