import ChangeRepeat from '../Repeats/ChangeRepeat';
import MeetingDetail from './MeetingDetail';
import MeetingForm from './MeetingForm';
import MeetingHeld from './MeetingHeld';
import MoveMeeting from './MoveMeeting';

export default { ChangeRepeat, MeetingDetail, MeetingForm, MeetingHeld, MoveMeeting };
