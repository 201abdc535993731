import ImportCases from './ImportCases';

export default { ImportCases };
