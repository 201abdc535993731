import { memo } from 'react';
import { headingDateOf, isCalledOff, kindOf } from '../../rules/items';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useIsNarrow } from '../../state/ui/useIsNarrow';
import Row from '../layout/Row';
import DateBlock from './DateBlock';
import ItemFlags from './ItemFlags';
import { KINDS } from './kinds';
import TimeBlock from './TimeBlock';

/** Any item of the agenda. `inDay` leads with the time rather than the date; `inCase` leaves out the case. */
const ItemRow = ({ inDay, inCase, terse, ...listing }) => {
  const go = useGo();
  const { item, legalCase, time } = listing;
  const date = listing.date ?? headingDateOf(item);
  const { icon, screen, Control } = KINDS[item.entity];
  const { untimed, tone, ...words } = kindOf(item).row(listing, { formats: useFormats(), today: useToday(), inDay, inCase });
  const isNarrow = useIsNarrow();
  const struck = isCalledOff(item);
  const archived = legalCase?.status === 'archived';
  const rowTone = tone || (struck || archived ? 'muted' : undefined);
  return (
    <Row
      {...words}
      lead={
        inDay ? (
          <TimeBlock icon={icon} tone={rowTone ?? item.entity} time={time} otherwise={untimed} struck={struck} />
        ) : (
          <DateBlock date={date} struck={struck} />
        )
      }
      tone={rowTone}
      terse={terse}
      ink={item.entity}
      struck={struck}
      trailing={Control && !archived && <Control compact={isNarrow} item={item} date={date} />}
      opens={item.id}
      {...go.to(screen, { id: item.id })}>
      <ItemFlags withState {...listing} legalCase={inCase ? undefined : legalCase} />
    </Row>
  );
};

export default memo(ItemRow);
