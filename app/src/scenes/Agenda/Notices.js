import AgendaNotices from '../../components/AgendaNotices';
import Doubts from '../../components/calendar/Doubts';
import ReviewNotice from '../Review/ReviewNotice';
import SampleNotice from '../Sample/SampleNotice';

/** What heads every page of the Agenda, when there is anything to say. */
const Notices = ({ page: { date, from = date, gap } }) => (
  <>
    <SampleNotice />
    <Doubts from={from} gap={gap} />
    <AgendaNotices />
    <ReviewNotice />
  </>
);

export default Notices;
