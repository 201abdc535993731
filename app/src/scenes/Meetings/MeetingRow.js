// PLACEHOLDER
const MeetingRow = () => null;

export default MeetingRow;
