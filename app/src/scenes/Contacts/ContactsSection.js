// PLACEHOLDER
const ContactsSection = () => null;

export default ContactsSection;
