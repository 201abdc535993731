import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Line, { Lines } from '../../components/layout/Line';
import { KINDS } from '../../components/records/kinds';
import { describeTickler } from '../../rules/deadlines/ticklers';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useReviewOn, useTicklers } from '../../state/ticklers';
import AdvanceBox from './AdvanceBox';

const FOLDED = 2;
const STEP = 25;

const TicklerRow = ({ tickler, date }) => {
  const go = useGo();
  const formats = useFormats();
  const reviewOn = useReviewOn();
  const { item } = tickler;
  const { kind, title, caseTitle, due } = describeTickler(tickler, formats);
  return (
    <Line
      word={kind.replace(' ', '\n')}
      title={title}
      detail={joinParts(due || (tickler.date < date && t`Since ${{ date: formats.date(tickler.date) }}`), caseTitle)}
      ink="accent"
      tone={tickler.done ? 'muted' : undefined}
      trailing={
        due ? (
          <AdvanceBox deadline={item} />
        ) : (
          <Button compact kind="plain" label={t`Reviewed`} name={t`Reviewed: ${title}`} onPress={() => reviewOn(item)} />
        )
      }
      opens={item.id}
      onPress={() => go.open(KINDS[item.entity].screen, { id: item.id })}
    />
  );
};

/** The advance dates and reviews of the day `date`. */
const Ticklers = ({ date }) => {
  const [limit, setLimit] = useState(FOLDED);
  const { ticklers, date: answered } = useTicklers({ date, today: useToday() }) ?? {};
  if (answered !== date || !ticklers.length) return null;
  const hidden = ticklers.length - limit;
  return (
    <Lines role="group" aria-label={t`Advance dates and reviews`}>
      {ticklers.slice(0, limit).map((tickler) => (
        <TicklerRow key={tickler.item.id} tickler={tickler} date={date} />
      ))}
      {hidden > 0 && (
        <Button
          compact
          kind="plain"
          icon="chevron-down"
          label={plural(hidden, { one: '# more to look at', other: '# more to look at' })}
          onPress={() => setLimit(limit + STEP)}
        />
      )}
    </Lines>
  );
};

export default Ticklers;
