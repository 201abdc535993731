import { t } from '@lingui/core/macro';
import { useContext } from 'react';
import { askToDelete, labelOfDelete, tellDeleted } from '../../rules/words/recordWords';
import { useGo } from '../../state/core/navigation';
import { deleteRecord, nameRecord, undeleteRecord } from '../../state/core/records';
import { useAsk, useToast } from '../../state/ui/feedback';
import { DropChanges } from '../../state/ui/useLeavePrompt';
import Button from '../controls/Button';

/** Deletes the screen's record, leaves the screen and offers Undo. With a `warning`, it asks first. It goes back unless `leave` is given. `onDeleted` runs last. */
const DeleteButton = ({ record, warning, leave, onDeleted }) => {
  const go = useGo();
  const ask = useAsk();
  const toast = useToast();
  const dropChanges = useContext(DropChanges);

  const remove = async () => {
    const name = await nameRecord(record.id);
    const choices = [{ label: t`Delete`, value: true, kind: 'danger' }];
    if (warning && !(await ask({ title: askToDelete(record.entity), message: `${name}\n\n${warning}`, choices }))) return;
    await deleteRecord(record.id);
    await dropChanges();
    await (leave ?? go.back)();
    toast(tellDeleted(record.entity, name), { label: t`Undo`, about: [record.id], onPress: () => undeleteRecord(record.id) });
    await onDeleted?.();
  };

  return <Button kind="danger" icon="delete-outline" label={labelOfDelete(record.entity)} onPress={remove} />;
};

export default DeleteButton;
