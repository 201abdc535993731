import { select, t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import { deviceOf } from '../../rules/documents/editors';
import { isRestore } from '../../rules/documents/restore';
import { deviceRecordId } from '../../rules/entities/device';
import { describeContestedAnswers, questionsOf } from '../../rules/review';
import { titleOf } from '../../rules/words/fieldWords';
import { askToDelete } from '../../rules/words/recordWords';
import { useFormats } from '../../state/core/locale';
import { nameRecord } from '../../state/core/records';
import { deleteContested, keepContested } from '../../state/review';
import { useAsk } from '../../state/ui/feedback';
import Asked from './Asked';
import Conflict from './Conflict';
import MatterCard from './MatterCard';

const describeDeletion = ({ where, device, when }) =>
  select(where, {
    here: `Deleted on this device, ${when}, while it was being worked on elsewhere.`,
    named: `Deleted on ${device}, ${when}, while it was being worked on elsewhere.`,
    other: `Deleted on another device, ${when}, while it was being worked on elsewhere.`,
  });

const ContestedDelete = ({ record, origin }) => {
  const ask = useAsk();
  const answers = describeContestedAnswers(record, useFormats());
  const remove = async () => {
    const waits = t`It waits in Recently deleted for 90 days.`;
    const message = `${await nameRecord(record.id)}\n\n${answers.remove} ${waits}`;
    const choices = [{ label: t`Delete`, value: true, kind: 'danger' }];
    if (await ask({ title: askToDelete(record.entity), message, choices })) await deleteContested(record);
  };
  return (
    <Asked about={t`Deleted, and changed meanwhile`} message={`${describeDeletion(origin)}\n\n${answers.keep}\n${answers.remove}`}>
      <Button compact label={t`Keep`} name={t`Keep ${{ title: titleOf(record) }}`} onPress={() => keepContested(record)} />
      <Button compact kind="danger" label={t`Delete`} name={t`Delete ${{ title: titleOf(record) }}`} onPress={remove} />
    </Asked>
  );
};

const Dispute = ({ record, related, deviceId }) => {
  const formats = useFormats();
  const { fields, contested } = questionsOf(record);
  const originOf = ({ by, at }) => {
    const device = isRestore(by) ? t`Restored backup` : related[deviceRecordId(by)]?.name;
    const elsewhere = device ? 'named' : 'unnamed';
    return { where: deviceOf(by) === deviceId ? 'here' : elsewhere, device, when: formats.instant(at) };
  };
  return (
    <MatterCard record={record} related={related}>
      {contested && <ContestedDelete record={record} origin={originOf(contested)} />}
      {fields.map((field) => (
        <Conflict key={field} record={record} field={field} related={related} originOf={originOf} />
      ))}
    </MatterCard>
  );
};

export default Dispute;
