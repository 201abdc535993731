// PLACEHOLDER
const NotesSection = () => null;

export default NotesSection;
