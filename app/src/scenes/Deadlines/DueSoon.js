import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Touchable from '../../components/controls/Touchable';
import Icon from '../../components/Icon';
import Line, { Lines } from '../../components/layout/Line';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { describeDaysLeft } from '../../rules/deadlines';
import { dueDateOf } from '../../rules/entities/deadline';
import { withLabel, numeral } from '../../rules/words/phrases';
import { joinParts } from '../../rules/words/text';
import { useIsIncomplete } from '../../state/agenda';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { seeWarning, useDueSoon, useWarnings } from '../../state/deadlines';
import { useTodoCount } from '../../state/todos';

const STEP = 25;
// So many are read whatever the room, which is not known until the day is.
const FEWEST_READ = 3;

/** The nearest warning of a critical deadline. It stays until it is seen, so a day without the planner misses none. */
const CriticalWarning = () => {
  const go = useGo();
  const formats = useFormats();
  const today = useToday();
  const [first, ...others] = useWarnings(today) ?? [];
  if (!first) return null;
  const { item, legalCase } = first;
  const more = others.length;
  return (
    <Lines tone="warning" role="status">
      <Line
        tone="warning"
        word={t`Critical`}
        when={formats.dayAndMonth(dueDateOf(item))}
        title={withLabel(describeDaysLeft(item, today), item.description)}
        detail={joinParts(legalCase?.title, more > 0 && plural(more, { one: '# more warning to see', other: '# more warnings to see' }))}
        trailing={<Button compact kind="plain" label={t`Seen`} name={t`Seen: ${{ title: item.description }}`} onPress={() => seeWarning(first)} />}
        {...go.to('DeadlineDetail', { id: item.id })}
      />
    </Lines>
  );
};

const SoonLine = ({ item, legalCase }) => {
  const go = useGo();
  const formats = useFormats();
  return (
    <Line
      word={describeDaysLeft(item, useToday())}
      ink={item.critical ? 'danger' : 'deadline'}
      when={formats.weekdayAndDate(dueDateOf(item))}
      title={item.description}
      detail={joinParts(
        item.critical && t`Critical`,
        item.conflicts?.dueDate && t`Date conflict`,
        item.isOutOfStep && t`Out of step`,
        legalCase?.title
      )}
      opens={item.id}
      {...go.to('DeadlineDetail', { id: item.id })}
    />
  );
};

/** The warnings of critical deadlines, what falls due after today, and the way to the to-dos. It starts with as many lines as there is `room` for. */
const DueSoon = ({ room }) => {
  const go = useGo();
  const today = useToday();
  const [asked, setAsked] = useState();
  const limit = asked ?? room;
  const { listings, count, criticalCount } = useDueSoon({ today, limit: Math.max(limit, FEWEST_READ) }) ?? {};
  const todoCount = useTodoCount();
  const isIncomplete = useIsIncomplete(today);
  if (!listings) return null;

  const shown = listings.slice(0, limit);
  const hidden = count - shown.length;
  const hiddenCritical = criticalCount - shown.filter(({ item }) => item.critical).length;
  const critical = hiddenCritical > 0 && plural(hiddenCritical, { one: '# critical', other: '# critical' });
  const all = <Button compact kind="plain" label={t`All deadlines`} {...go.to('AllDeadlines')} />;
  return (
    <>
      <CriticalWarning />
      <Lines role="group" aria-label={t`Due soon`}>
        <Bar>
          {count > 0 ? (
            <Fold aria-expanded={limit > 0} onPress={() => setAsked(limit ? 0 : STEP)}>
              <Icon name={limit ? 'chevron-down' : 'chevron-right'} tone="muted" />
              <Stack fill gap={0}>
                <Text variant="label">
                  {t`Due soon (${{ count: numeral(count) }})`}
                  {!limit && critical && (
                    <Text variant="label" tone="danger">
                      {` · ${critical}`}
                    </Text>
                  )}
                </Text>
                {!limit && (
                  <Text variant="detail" tone="muted" numberOfLines={1}>
                    {withLabel(describeDaysLeft(listings[0].item, today), listings[0].item.description)}
                  </Text>
                )}
              </Stack>
            </Fold>
          ) : (
            <None variant="detail" tone="muted">
              {isIncomplete ? t`Not all deadlines are here yet` : t`Nothing due soon`}
            </None>
          )}
          {!count && all}
          {todoCount > 0 && (
            <Button compact kind="plain" label={t`To-dos (${{ count: numeral(todoCount) }})`} {...go.to('AllDeadlines', { view: 'todo' })} />
          )}
        </Bar>
        {shown.map((listing) => (
          <SoonLine key={listing.item.id} {...listing} />
        ))}
        {shown.length > 0 && (
          <Bar>
            {hidden > 0 && (
              <Button
                compact
                kind="plain"
                label={joinParts(plural(hidden, { one: '# more due soon', other: '# more due soon' }), critical)}
                onPress={() => setAsked(limit + STEP)}
              />
            )}
            {all}
          </Bar>
        )}
      </Lines>
    </>
  );
};

const Bar = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
`;

const Fold = styled(Touchable)`
  flex: 1 1 ${({ theme }) => 150 * theme.textScale}px;
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 2px 6px;
`;

const None = styled(Text)`
  flex-grow: 1;
  padding-left: 12px;
`;

export const readDueSoonAhead = (today) => {
  useDueSoon.readAhead({ today, limit: FEWEST_READ });
  useWarnings.readAhead(today);
  useTodoCount.readAhead();
};

export default DueSoon;
