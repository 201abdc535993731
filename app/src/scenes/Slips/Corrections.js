import { t } from '@lingui/core/macro';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import CasePicker from '../../components/records/CasePicker';
import { parentIdOf } from '../../rules/entities';
import { CHANGEABLE_KINDS } from '../../rules/slips/kinds';
import { describeMove } from '../../rules/slips/words';
import { useGo } from '../../state/core/navigation';
import { nameRecord, useRecord } from '../../state/core/records';
import { moveToCase, planMove, useSlipUndo } from '../../state/slips';
import { useAsk } from '../../state/ui/feedback';

/** Move to another case and Change kind, as far as they suit the record. One that has only a form leaves it once it is moved. */
const Corrections = ({ record }) => {
  const go = useGo();
  const ask = useAsk();
  const offerUndo = useSlipUndo();
  const from = useRecord(record.caseId);
  const [isChoosing, setChoosing] = useState(false);
  const isItem = CHANGEABLE_KINDS.includes(record.entity);

  const moveTo = async (to) => {
    const plan = await planMove(record, { caseId: to.id });
    const all = { label: t({ message: 'Move', context: 'to another case' }), kind: 'primary', value: { alone: false } };
    const alone = { label: t`Move only this date`, value: { alone: true } };
    const answer = await ask({
      title: t`Move to “${{ title: to.title }}”?`,
      message: [await nameRecord(record.id), ...describeMove(record, plan, { from, to })].join('\n\n'),
      choices: record.seriesId && plan.dates.length > 1 ? [all, alone] : [all],
    });
    if (!answer) return;
    const steps = await moveToCase(record, { caseId: to.id, ...answer });
    if (!isItem) go.back();
    offerUndo(t`Moved: ${{ name: await nameRecord(record.id) }}`, steps);
  };

  return (
    <Stack row>
      {parentIdOf(record) && (
        <Button compact kind="plain" icon="folder-move-outline" label={t`Move to another case`} onPress={() => setChoosing(true)} />
      )}
      {isItem && (
        <Button compact kind="plain" icon="swap-horizontal" label={t`Change kind`} onPress={() => go.open('ChangeKind', { id: record.id })} />
      )}
      {isChoosing && (
        <CasePicker title={t`Move to another case`} except={[parentIdOf(record)]} onChoose={moveTo} onClose={() => setChoosing(false)} />
      )}
    </Stack>
  );
};

export default Corrections;
