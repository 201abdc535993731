import Loaded from '../../components/records/Loaded';
import { readRecordAhead, useRecord } from '../../state/core/records';
import DeadlineDetail from '../Deadlines/DeadlineDetail';
import TodoForm from '../Deadlines/TodoForm';
import HearingDetail from '../Hearings/HearingDetail';
import MeetingDetail from '../Meetings/MeetingDetail';
import PersonalEntryDetail from '../Personal/PersonalEntryDetail';

const SCREENS = { hearing: HearingDetail, meeting: MeetingDetail, deadline: DeadlineDetail, personalEntry: PersonalEntryDetail, todo: TodoForm };

/** The screen of whatever kind an item is now, as that can change while it is open. */
const ItemDetail = ({ route }) => {
  const item = useRecord(route.params.id);
  const OfKind = SCREENS[item?.entity];
  return OfKind ? <OfKind route={route} /> : <Loaded record={item} />;
};

ItemDetail.readAhead = readRecordAhead;

export default ItemDetail;
