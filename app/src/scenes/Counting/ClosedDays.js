import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import DateBlock from '../../components/records/DateBlock';
import ItemFlags from '../../components/records/ItemFlags';
import Text from '../../components/Text';
import { FIRST_DATE, LAST_DATE } from '../../rules/calendar/dates';
import { nameOfMethod } from '../../rules/deadlines/words/methods';
import { describeEntity } from '../../rules/entities';
import { closedDayKinds } from '../../rules/entities/closedDay';
import { joinParts } from '../../rules/words/text';
import { useRegionName, useYear } from '../../state/closedDays';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';

const describeSource = () =>
  'Check these against your court’s own list: days that follow the moon or are declared each year may be missing or a day out. Holidays are adapted from date-holidays, by commenthol and contributors, under the licence CC BY-SA 4.0.';

const HolidayRow = ({ day: { date, name, perhaps } }) => {
  const go = useGo();
  const settleAs = (kind) => () => go.open('ClosedDayForm', { initial: { date, name: perhaps ?? name, kind } });
  return (
    <Row
      lead={<DateBlock date={date} />}
      title={name}
      trailing={<IconButton icon="close" name={t`Remove ${name}`} tone="muted" onPress={settleAs('open')} />}
      detail={perhaps && t`Tap if it is a legal holiday at your court.`}
      onPress={perhaps && settleAs('holiday')}
    />
  );
};

const OwnRow = ({ day }) => {
  const go = useGo();
  const formats = useFormats();
  const court = day.everyCourt ? t`Every court` : day.countingMethod && joinParts(nameOfMethod(day.countingMethod), day.countingRegion);
  return (
    <Row
      lead={<DateBlock date={day.date} struck={day.kind === 'open'} />}
      title={describeEntity('closedDay').title(day)}
      subtitle={joinParts(t({ message: 'Your own', comment: 'A closed day that the user added' }), day.name && closedDayKinds()[day.kind])}
      detail={joinParts(day.lastDate && t`Until ${{ date: formats.date(day.lastDate) }}`, court)}
      opens={day.id}
      onPress={() => go.open('ClosedDayForm', { id: day.id })}>
      <ItemFlags item={day} />
    </Row>
  );
};

const renderRow = (day) => (day.id ? <OwnRow day={day} /> : <HolidayRow day={day} />);

/** A year's holidays at the usual court, and the days that the user has added or removed. */
const ClosedDays = () => {
  const go = useGo();
  const [wanted, setYear] = useState(Number(useToday().slice(0, 4)));
  const { year = wanted, added, holidays, region, gap } = useYear(wanted) ?? {};
  const regionName = useRegionName(region);
  const step = (by) => ({
    repeats: true,
    disabled: wanted + by < parseInt(FIRST_DATE, 10) || wanted + by > parseInt(LAST_DATE, 10),
    onPress: () => setYear(wanted + by),
  });

  const header = (
    <>
      <Stack row>
        <IconButton icon="chevron-left" name={t`Earlier year`} {...step(-1)} />
        <Stack fill>
          <Text role="heading" variant="heading" centered>
            {year}
          </Text>
        </Stack>
        <IconButton icon="chevron-right" name={t`Later year`} {...step(1)} />
      </Stack>
      {Boolean(region) && (
        <Text variant="detail" tone="muted" centered>
          {regionName}
        </Text>
      )}
      {added && !region && (
        <Notice message={t`No region is chosen, so no public holidays are known.`}>
          <Button compact label={t`Choose a region`} onPress={() => go.open('CountingRules')} />
        </Notice>
      )}
      {gap && <Notice tone="warning" message={t`Holidays for ${year} are not known. Add those that matter to you.`} />}
    </>
  );
  const add = <Button kind="primary" icon="plus" label={t`Add closed day`} onPress={() => go.open('ClosedDayForm', {})} />;
  const credit = region && (
    <Text variant="detail" tone="muted">
      {describeSource()}
    </Text>
  );
  return (
    <Screen title={t`Closed days`} scroll={false} footer={add}>
      <List
        data={added && sortBy([...holidays, ...added], 'date')}
        startOver={year}
        keyOf={(day) => day.id ?? day.date}
        renderRow={renderRow}
        header={header}
        ListFooterComponent={credit}
        empty={<Empty icon="calendar-remove-outline" title={t`No closed days`} message={t`Add the days on which your court is closed.`} />}
      />
    </Screen>
  );
};

ClosedDays.readAhead = (_, today) => useYear.readAhead(Number(today.slice(0, 4)));

export default ClosedDays;
