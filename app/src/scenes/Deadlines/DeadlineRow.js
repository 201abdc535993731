import DateBlock from '../../components/records/DateBlock';
import { KINDS } from '../../components/records/kinds';
import Row from '../../components/layout/Row';
import TimeBlock from '../../components/records/TimeBlock';
import { isOverdue } from '../../rules/deadlines';
import { joinParts } from '../../rules/words/text';
import { describeTie } from '../../rules/counting/ties';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import DeadlineFlags from './DeadlineFlags';
import DoneBox from '../../components/records/DoneBox';

/** `inDay` leads with the time rather than the date; `inCase` leaves out the case's title. */
const DeadlineRow = ({ item, legalCase, time, inDay, inCase }) => {
  const go = useGo();
  const formats = useFormats();
  const isArchived = legalCase?.status === 'archived';
  const restingTone = item.done || isArchived ? 'muted' : undefined;
  return (
    <Row
      lead={inDay ? <TimeBlock icon={KINDS.deadline.icon} time={time} otherwise="Due" /> : <DateBlock date={item.date} />}
      tone={isOverdue(item, useToday()) ? 'danger' : restingTone}
      title={item.description}
      subtitle={!inCase && legalCase?.title}
      detail={joinParts(!inDay && item.time && formats.time(item.time), item.tiedHearingId && describeTie(item.tiedDays))}
      trailing={!isArchived && <DoneBox deadline={item} />}
      opens={item.id}
      onPress={() => go.open('DeadlineDetail', { id: item.id })}>
      <DeadlineFlags deadline={item} legalCase={legalCase} />
    </Row>
  );
};

export default DeadlineRow;
