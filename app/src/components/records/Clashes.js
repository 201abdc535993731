import { plural, t } from '@lingui/core/macro';
import pick from 'lodash/pick';
import { useState } from 'react';
import { nameOf } from '../../rules/calendar/clashes';
import { warningsOf } from '../../rules/calendar/load';
import { isOpen, kindOf } from '../../rules/items';
import { lastDayOf } from '../../rules/items/days';
import { joinParts } from '../../rules/words/text';
import { useDayHolds } from '../../state/agenda';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import Button from '../controls/Button';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import Notice from '../Notice';
import { KINDS } from './kinds';

const FOLDED = 2;

const OpenItemClashes = ({ item }) => {
  const go = useGo();
  const formats = useFormats();
  const [unfolded, setUnfolded] = useState(false);
  const holds = useDayHolds({
    ...pick(item, 'entity', 'id', 'caseId', 'date', 'time', 'durationMin', 'room', 'coveredById'),
    lastDate: lastDayOf(item),
  });
  if (!holds) return null;

  const warnings = warningsOf(holds, item);
  const clashes = kindOf(item).minutesTaken(item) > 0 ? holds.clashes : [];
  const shown = unfolded ? clashes : clashes.slice(0, FOLDED);
  const hidden = clashes.length - shown.length;
  if (!warnings.length && !clashes.length) return null;
  return (
    <Stack>
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join(' ')} />}
      {shown.map((clash) => (
        <Row
          key={clash.item.id}
          icon="layers-outline"
          tone="warning"
          title={t`Overlaps ${{ name: nameOf(clash) }}`}
          detail={joinParts(
            formats.weekdayAndDate(clash.date),
            clash.time && formats.time(clash.time),
            kindOf(clash.item).inCourt && clash.legalCase?.court,
            clash.item.room ?? clash.item.place
          )}
          onPress={() => go.open(KINDS[clash.item.entity].screen, { id: clash.item.id })}
        />
      ))}
      {hidden > 0 && (
        <Button
          compact
          kind="plain"
          icon="chevron-down"
          label={plural(hidden, { one: '# more overlap', other: '# more overlaps' })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Stack>
  );
};

/** On an item's own screen: what it clashes with, and whether it falls on a closed day or in an absence. */
const Clashes = ({ item }) => isOpen(item) && <OpenItemClashes item={item} />;

export default Clashes;
