import { useState } from 'react';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Touchable from '../../components/controls/Touchable';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { describeDaysLeft } from '../../rules/deadlines';
import { dueDateOf } from '../../rules/entities/deadline';
import { joinParts, plural } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { seeWarning, useDueSoon, useWarnings } from '../../state/deadlines';

const FOLDED = 3;
const STEP = 25;

/** The nearest warning of a critical deadline. It stays until it is seen, so a day without the planner misses none. */
const CriticalWarning = () => {
  const go = useGo();
  const formats = useFormats();
  const today = useToday();
  const [first, ...others] = useWarnings(today) ?? [];
  if (!first) return null;
  const { item, legalCase } = first;
  const when = `${describeDaysLeft(item, today)}: due ${formats.date(dueDateOf(item))}.`;
  return (
    <Notice
      tone="warning"
      message={`Critical: ${joinParts(item.description, legalCase?.title)}. ${when}${others.length ? ` ${plural(others.length, 'more warning')} to see.` : ''}`}>
      <Button compact label="Seen" name={`Seen: ${item.description}`} onPress={() => seeWarning(first)} />
      <Button compact kind="plain" label="Open" name={`Open: ${item.description}`} onPress={() => go.open('DeadlineDetail', { id: item.id })} />
    </Notice>
  );
};

const SoonLine = ({ item, legalCase }) => {
  const go = useGo();
  const formats = useFormats();
  const today = useToday();
  const due = dueDateOf(item);
  return (
    <Line onPress={() => go.open('DeadlineDetail', { id: item.id })}>
      <Stack fill gap={0}>
        <Text variant="label" numberOfLines={1}>
          {item.description}
        </Text>
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {joinParts(item.critical && 'Critical', item.conflicts?.dueDate && 'Date conflict', legalCase?.title)}
        </Text>
      </Stack>
      <When>
        <Text variant="label" tone={item.critical ? 'danger' : 'deadline'}>
          {describeDaysLeft(item, today)}
        </Text>
        <Text variant="detail" tone="muted">
          {formats.weekday(due)} {formats.dayAndMonth(due)}
        </Text>
      </When>
    </Line>
  );
};

/** For today's Agenda: the warnings of critical deadlines, and what falls due after today. A `quiet` one does not say that nothing does. */
const DueSoon = ({ quiet }) => {
  const go = useGo();
  const [limit, setLimit] = useState(FOLDED);
  const { listings, count } = useDueSoon({ today: useToday(), limit }) ?? {};
  const all = <Button compact kind="plain" label="All deadlines" onPress={() => go.open('AllDeadlines')} />;
  if (!listings) return null;
  if (quiet && !count) return <CriticalWarning />;
  return (
    <>
      <CriticalWarning />
      <Panel role="group" aria-label="Due soon">
        <Head>
          <Text variant={count ? 'strong' : 'detail'} tone={count ? 'text' : 'muted'}>
            {count ? `Due soon (${count.toLocaleString('en')})` : 'Nothing due soon'}
          </Text>
          {all}
        </Head>
        {listings.map((listing) => (
          <SoonLine key={listing.item.id} {...listing} />
        ))}
        {count > listings.length && (
          <Button
            compact
            kind="plain"
            icon="chevron-down"
            label={`${(count - listings.length).toLocaleString('en')} more due soon`}
            onPress={() => setLimit(limit + STEP)}
          />
        )}
        {listings.length > FOLDED && <Button compact kind="plain" icon="chevron-up" label="Show fewer" onPress={() => setLimit(FOLDED)} />}
      </Panel>
    </>
  );
};

const Panel = styled.View`
  border-radius: 16px;
  border: 1px solid ${({ theme }) => theme.colors.line};
`;

const Head = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: 0 2px 0 14px;
`;

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 2px 14px 8px;
  border-radius: 16px;
`;

const When = styled.View`
  max-width: 45%;
  align-items: flex-end;
`;

export default DueSoon;
