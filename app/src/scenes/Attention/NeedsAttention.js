import Empty from '../../components/Empty';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import Text from '../../components/Text';
import { countLabel, useAttentionCounts } from '../../state/attention';
import { useToday } from '../../state/core/today';
import AttentionList from './AttentionList';
import DeadlinesOutOfStep from './DeadlinesOutOfStep';

const LISTS = { unreported: 'Past hearings with no outcome', undated: 'Postponed with no date', idle: 'Cases with nothing ahead' };

const NeedsAttention = () => {
  const counts = useAttentionCounts(useToday());
  return (
    <Screen title="Needs attention">
      {counts?.total === 0 && (
        <Empty
          icon="check-circle-outline"
          title="Nothing needs attention"
          message="Past hearings with no outcome, hearings with no new date and cases with nothing ahead will be listed here."
        />
      )}
      {counts?.outOfStep > 0 && (
        <Section label="Deadlines out of step" count={countLabel(counts.outOfStep)}>
          <DeadlinesOutOfStep />
        </Section>
      )}
      {Object.entries(LISTS).map(
        ([list, label]) =>
          counts?.[list] > 0 && (
            <Section key={list} label={label} count={countLabel(counts[list])}>
              <AttentionList list={list} />
            </Section>
          )
      )}
      {counts && (
        <Section label="Put off for now" startsOpen={false}>
          <DeadlinesOutOfStep putOff />
          {Object.keys(LISTS).map((list) => (
            <AttentionList key={list} list={list} putOff />
          ))}
          <Text variant="detail" tone="muted">
            Whatever you put off waits here, and comes back on its date.
          </Text>
        </Section>
      )}
    </Screen>
  );
};

export default NeedsAttention;
