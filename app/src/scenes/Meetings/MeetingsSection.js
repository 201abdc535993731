// PLACEHOLDER
const MeetingsSection = () => null;

export default MeetingsSection;
