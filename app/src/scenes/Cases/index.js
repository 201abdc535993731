import CaseDetail from './CaseDetail';
import CaseForm from './CaseForm';
import Cases from './Cases';

export default { Cases, CaseDetail, CaseForm };
