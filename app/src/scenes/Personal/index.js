import MakeCase from './MakeCase';
import PersonalEntryDetail from './PersonalEntryDetail';
import PersonalEntryForm from './PersonalEntryForm';

export default { MakeCase, PersonalEntryDetail, PersonalEntryForm };
