import CaseHistory from './CaseHistory';
import Statement from './Statement';
import TellClient from './TellClient';

export default { CaseHistory, Statement, TellClient };
