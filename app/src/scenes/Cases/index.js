import CaseDetail from './CaseDetail';
import CaseForm from './CaseForm';
import Cases from './Cases';
import Search from './Search';

export default { Cases, CaseDetail, CaseForm, Search };
