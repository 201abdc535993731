import { t } from '@lingui/core/macro';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import { useGo, useHandBack } from '../../state/core/navigation';
import { readRecord } from '../../state/core/records';
import ContactPicker from '../Contacts/ContactPicker';

/** { choose, picker }: asks who covers, among the contacts or as a new one, and gives that contact to `onChoose`. */
export const useChooseCover = (onChoose) => {
  const go = useGo();
  const [choosing, setChoosing] = useState(false);
  const onSaved = useHandBack(async (id) => onChoose(await readRecord(id)));
  const addContact = () => {
    setChoosing(false);
    go.open('ContactForm', { onSaved });
  };
  return {
    choose: () => setChoosing(true),
    picker: choosing && (
      <ContactPicker title={t`Covered by`} except={[]} onChoose={onChoose} onClose={() => setChoosing(false)}>
        <Button icon="account-plus-outline" label={t`New contact`} onPress={addContact} />
      </ContactPicker>
    ),
  };
};
