import ContactDetail from './ContactDetail';
import ContactForm from './ContactForm';
import Contacts from './Contacts';

export default { Contacts, ContactDetail, ContactForm };
