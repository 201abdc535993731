import DateBlock from '../../components/records/DateBlock';
import { KINDS } from '../../components/records/kinds';
import Row from '../../components/layout/Row';
import TimeBlock from '../../components/records/TimeBlock';
import { describeEntity } from '../../rules/entities';
import { describeHours, endOf, overnightEndOf } from '../../rules/meetings';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import MeetingFlags from './MeetingFlags';

/** `inDay` leads with the time rather than the date; `inCase` leaves out the case's title. */
const MeetingRow = ({ item, legalCase, time = item.time, continues, inDay, inCase, overlaps }) => {
  const go = useGo();
  const formats = useFormats();
  const struck = item.state === 'cancelled';
  const start = { ...item, time };
  const hours = continues ? `Continues until ${formats.time(overnightEndOf(item).time)}` : describeHours(start, endOf(start), formats);
  const lead = inDay ? (
    <TimeBlock icon={KINDS.meeting.icon} time={continues ? undefined : time} otherwise="Overnight" struck={struck} />
  ) : (
    <DateBlock date={item.date} struck={struck} />
  );
  return (
    <Row
      lead={lead}
      tone={struck || legalCase?.status === 'archived' ? 'muted' : undefined}
      struck={struck}
      title={describeEntity('meeting').title(item)}
      subtitle={!inCase && legalCase?.title}
      detail={joinParts(hours, item.place)}
      opens={item.id}
      onPress={() => go.open('MeetingDetail', { id: item.id })}>
      <MeetingFlags meeting={item} legalCase={legalCase} overlaps={overlaps} />
    </Row>
  );
};

export default MeetingRow;
