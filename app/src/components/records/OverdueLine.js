import { t } from '@lingui/core/macro';
import { dueDateOf } from '../../rules/entities/deadline';
import { flagsOf } from '../../rules/items/flags';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import Line from '../layout/Line';
import DoneBox from './DoneBox';

/** Without a `legalCase`, it is on that case's own screen, where a critical deadline has this line on its due date too. */
const OverdueLine = ({ item, legalCase }) => {
  const go = useGo();
  const formats = useFormats();
  const due = dueDateOf(item);
  const today = useToday();
  const isThisYear = today.startsWith(due.slice(0, 4));
  const flags = flagsOf({ item, legalCase }, formats).map(({ label }) => label);
  return (
    <Line
      tone="danger"
      word={due < today ? t`Overdue` : t`Today`}
      when={isThisYear ? formats.dayAndMonth(due) : formats.date(due)}
      title={item.description}
      detail={joinParts(item.critical && t`Critical`, ...flags, legalCase?.title)}
      trailing={legalCase?.status !== 'archived' && <DoneBox item={item} />}
      opens={item.id}
      {...go.to('DeadlineDetail', { id: item.id })}
    />
  );
};

export default OverdueLine;
