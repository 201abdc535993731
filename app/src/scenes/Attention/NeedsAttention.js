import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { useAttentionCounts, useAttentionList } from '../../state/attention';
import { useGo } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import AttentionRow from './AttentionRow';
import AwayRow from './AwayRow';
import { attentionLists } from './lists';

const FIRST_ROWS = 5;

const Rows = ({ list, snoozed }) => {
  const [limit, showMore] = useLimit(FIRST_ROWS, 25);
  const rows = useAttentionList({ list, snoozed, today: useToday(), limit: limit + 1 }) ?? [];
  const Shown = list === 'away' ? AwayRow : AttentionRow;
  return (
    <>
      {rows.slice(0, limit).map((row) => (
        <Shown key={row.record.id} row={row} snoozed={snoozed} />
      ))}
      {rows.length > limit && <Button kind="plain" label={t`Show more`} onPress={showMore} />}
    </>
  );
};

const ChooseButton = ({ list }) => {
  const go = useGo();
  return (
    <Stack row>
      <Button
        compact
        kind="plain"
        icon="checkbox-multiple-marked-outline"
        label={t`Choose several`}
        name={t`Choose several: ${{ list: attentionLists()[list].label }}`}
        {...go.to('ChooseFromList', { list })}
      />
      {list === 'away' && <Button compact kind="plain" icon="account-switch-outline" label={t`Hand over`} {...go.to('HandOver')} />}
    </Stack>
  );
};

const NeedsAttention = () => {
  const counts = useAttentionCounts(useToday());
  return (
    <Screen title={t`Needs attention`}>
      {counts?.total === 0 && (
        <Empty
          icon="check-circle-outline"
          title={t`Nothing needs attention`}
          message={t`Past hearings with no outcome, hearings with no new date, cases with nothing ahead and whatever falls while you are away will be listed here.`}
        />
      )}
      {Object.entries(attentionLists()).map(
        ([list, { label }]) =>
          counts?.[list] > 0 && (
            <Section key={list} label={label} count={counts[list]}>
              {counts[list] > 1 && <ChooseButton list={list} />}
              <Rows list={list} />
            </Section>
          )
      )}
      {counts && (
        <Section label={t`Put off for now`} startsOpen={false}>
          {Object.keys(attentionLists()).map((list) => (
            <Rows key={list} snoozed list={list} />
          ))}
          <Text variant="detail" tone="muted">{t`Whatever you put off waits here, and comes back on its date.`}</Text>
        </Section>
      )}
    </Screen>
  );
};

NeedsAttention.readAhead = (_, today) =>
  Object.keys(attentionLists()).forEach((list) => useAttentionList.readAhead({ list, today, limit: FIRST_ROWS + 1 }));

export default NeedsAttention;
