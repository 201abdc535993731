import { useHeader } from '../../state/header';
import Letterhead from './Letterhead';

const DayHeader = () => <Letterhead brief values={useHeader()} />;

export default DayHeader;
