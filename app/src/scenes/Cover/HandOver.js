import { plural, t } from '@lingui/core/macro';
import xor from 'lodash/xor';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Toggle from '../../components/controls/Toggle';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import { lastDayOf } from '../../rules/items/days';
import { titleOf } from '../../rules/words/fieldWords';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useCover, useToHandOver } from '../../state/cover';
import { useChooseCover } from './useChooseCover';

const idsOf = (listings) => listings.map(({ item }) => item.id);

const Hearings = ({ listings }) => {
  const go = useGo();
  const formats = useFormats();
  const coverAll = useCover();
  // By id, so that a hearing that sync brings meanwhile is not handed over unseen.
  const [ids, setIds] = useState(() => idsOf(listings.filter(({ cover, runsBeyond }) => !cover && !runsBeyond)));
  const chosen = listings.map(({ item }) => item).filter(({ id }) => ids.includes(id));
  const { choose, picker } = useChooseCover(async (contact) => {
    await coverAll(chosen, contact);
    go.replace('CoverSheet', { contactId: contact.id });
  });

  const describeDays = (item, date) =>
    (lastDayOf(item) > item.date ? [item.date, lastDayOf(item)] : [date]).map((day) => formats.weekdayAndDate(day)).join(' – ');
  const renderRow = ({ item, legalCase, cover, date, time, runsBeyond }) => (
    <Toggle
      role="checkbox"
      label={legalCase?.title ?? titleOf(item)}
      hint={joinParts(
        describeDays(item, date),
        time && formats.time(time),
        legalCase?.court,
        cover ? t`Covered by ${{ name: cover.name }}` : runsBeyond && t`Cover is for all of its days`
      )}
      value={ids.includes(item.id)}
      onChange={() => setIds((ticked) => xor(ticked, [item.id]))}
    />
  );
  const count = chosen.length;
  const isAll = count === listings.length;
  return (
    <Screen
      title={t`Hand over`}
      scroll={false}
      actions={
        listings.length > 1 && (
          <Button compact kind="onBand" label={isAll ? t`Tick none` : t`Tick all`} onPress={() => setIds(isAll ? [] : idsOf(listings))} />
        )
      }
      footer={
        listings.length > 0 && (
          <Button
            kind="primary"
            label={plural(count, { one: 'Hand over # hearing', other: 'Hand over # hearings' })}
            disabled={!count}
            onPress={choose}
          />
        )
      }>
      <List
        data={listings}
        keyOf={({ item }) => item.id}
        renderRow={renderRow}
        empty={<Empty icon="gavel" title={t`No hearings to hand over`} message={t`None is still to come on these days.`} />}
      />
      {picker}
    </Screen>
  );
};

/** Gives a colleague the hearings of `{ from, to }` or, with no days, those that fall in an absence. */
const HandOver = ({ route }) => {
  const listings = useToHandOver({ ...route.params, today: useToday() });
  return listings ? <Hearings listings={listings} /> : <Screen title={t`Hand over`} />;
};

HandOver.readAhead = (days, today) => useToHandOver.readAhead({ ...days, today });

export default HandOver;
