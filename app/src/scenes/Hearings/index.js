import CancelHearing from './CancelHearing';
import HearingDetail from './HearingDetail';
import HearingForm from './HearingForm';
import HearingResult from './HearingResult';
import PostponeHearing from './PostponeHearing';
import SetNewDate from './SetNewDate';

export default { HearingDetail, HearingForm, HearingResult, PostponeHearing, SetNewDate, CancelHearing };
