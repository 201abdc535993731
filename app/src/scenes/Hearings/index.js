import CancelHearing from './CancelHearing';
import HearingDetail from './HearingDetail';
import HearingForm from './HearingForm';
import HearingHeld from './HearingHeld';
import PostponeHearing from './PostponeHearing';
import SetNewDate from './SetNewDate';

export default { HearingDetail, HearingForm, HearingHeld, PostponeHearing, SetNewDate, CancelHearing };
