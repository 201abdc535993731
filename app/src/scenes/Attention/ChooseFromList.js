import { plural, t } from '@lingui/core/macro';
import xor from 'lodash/xor';
import { useState } from 'react';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Toggle from '../../components/controls/Toggle';
import List from '../../components/layout/List';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import DateBlock from '../../components/records/DateBlock';
import Text from '../../components/Text';
import { withLabel } from '../../rules/words/phrases';
import { joinParts } from '../../rules/words/text';
import { useBeginArchiving } from '../../state/archive';
import { listAttention, useAttentionCounts, useAttentionList, useSettle } from '../../state/attention';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { useAsk } from '../../state/ui/feedback';
import { attentionLists, wordsOfRow } from './lists';

const FIRST_ROWS = 30;

const describeChosen = (count) => plural(count, { one: '# chosen', other: '# chosen' });

/** One list of Needs attention, whose chosen rows are put off or settled together. */
const ChooseFromList = ({ route }) => {
  const { list } = route.params;
  const { label, settled, staysInView } = attentionLists()[list];
  const go = useGo();
  const ask = useAsk();
  const settle = useSettle();
  const beginArchiving = useBeginArchiving();
  const formats = useFormats();
  const today = useToday();
  const [limit, showMore] = useLimit(FIRST_ROWS);
  const rows = useAttentionList({ list, today, limit });
  const count = useAttentionCounts(today)?.[list];
  // By id, so that a row that sync brings after the choice is not settled unseen.
  const [ids, setIds] = useState([]);
  const subject = withLabel(label, describeChosen(ids.length));

  const chooseAll = async (all) => setIds(all ? (await listAttention({ list, today })).map(({ record }) => record.id) : []);
  const askToSettle = async () => {
    const as = await ask({ title: t`Settle them at once?`, message: subject, choices: settled });
    if (!as) return;
    if (as === 'archived') {
      await beginArchiving(ids, { isLeaving: true });
    } else {
      await settle({ list, today, ids, as });
      go.back();
    }
  };

  const renderRow = (row) => {
    const { id, date } = row.record;
    const words = wordsOfRow(row, formats);
    const name = joinParts(words.title, words.subtitle, date && formats.date(date));
    const box = <Toggle role="checkbox" name={name} value={ids.includes(id)} onChange={() => setIds((chosen) => xor(chosen, [id]))} />;
    return <Row {...words} lead={date && <DateBlock date={date} />} trailing={box} />;
  };
  const header = (
    <>
      <Text variant="heading">{label}</Text>
      {count > 0 && <Toggle role="checkbox" label={t`All ${count}`} value={ids.length >= count} onChange={chooseAll} />}
    </>
  );
  const footer = (
    <Stack row>
      {!staysInView && <Half label={t`Put off`} disabled={!ids.length} onPress={() => go.replace('Snooze', { ids, subject })} />}
      <Half
        kind="primary"
        label={t({ message: 'Settle', comment: 'Deal with the chosen rows; not a settlement between parties' })}
        disabled={!ids.length}
        onPress={askToSettle}
      />
    </Stack>
  );
  return (
    <Screen title={ids.length ? describeChosen(ids.length) : t`Choose several`} scroll={false} footer={footer}>
      <List
        data={rows}
        keyOf={({ record }) => record.id}
        header={header}
        renderRow={renderRow}
        onMore={rows?.length === limit ? showMore : undefined}
      />
    </Screen>
  );
};

const Half = styled(Button)`
  flex-grow: 1;
`;

ChooseFromList.readAhead = ({ list }, today) => useAttentionList.readAhead({ list, today, limit: FIRST_ROWS });

export default ChooseFromList;
