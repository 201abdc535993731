import MeetingDetail from './MeetingDetail';
import MeetingForm from './MeetingForm';
import MeetingHeld from './MeetingHeld';
import MoveMeeting from './MoveMeeting';

export default { MeetingDetail, MeetingForm, MeetingHeld, MoveMeeting };
