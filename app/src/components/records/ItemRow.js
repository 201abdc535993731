import { isCalledOff, kindOf } from '../../rules/items';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import Row from '../layout/Row';
import DateBlock from './DateBlock';
import ItemFlags from './ItemFlags';
import { KINDS } from './kinds';
import TimeBlock from './TimeBlock';

/** Any item of the agenda. `inDay` leads with the time rather than the date; `inCase` leaves out the case. */
const ItemRow = ({ inDay, inCase, ...listing }) => {
  const go = useGo();
  const { item, legalCase, time, overlaps } = listing;
  const { icon, screen, Control } = KINDS[item.entity];
  const { untimed, tone, ...words } = kindOf(item).row(listing, { formats: useFormats(), today: useToday(), inDay, inCase });
  const struck = isCalledOff(item);
  const archived = legalCase?.status === 'archived';
  return (
    <Row
      {...words}
      lead={inDay ? <TimeBlock icon={icon} time={time} otherwise={untimed} struck={struck} /> : <DateBlock date={item.date} struck={struck} />}
      tone={tone || (struck || archived ? 'muted' : undefined)}
      struck={struck}
      trailing={Control && !archived && <Control item={item} />}
      opens={item.id}
      onPress={() => go.open(screen, { id: item.id })}>
      <ItemFlags withState item={item} legalCase={inCase ? undefined : legalCase} overlaps={overlaps} />
    </Row>
  );
};

export default ItemRow;
