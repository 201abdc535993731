import HeaderForm from './HeaderForm';

export default { HeaderForm };
