import unionBy from 'lodash/unionBy';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import Button from '../../components/controls/Button';
import Toggle from '../../components/controls/Toggle';
import Field from '../../components/form/Field';
import Stack from '../../components/layout/Stack';
import { useCaseContacts } from '../../state/contacts';
import { useGo, useHandBack } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';
import { useAttendees } from '../../state/meetings';
import ContactPicker from '../Contacts/ContactPicker';

/** The case's contacts, and whoever attends without being one. */
const AttendeesField = ({ caseId }) => {
  const go = useGo();
  const { field, fieldState, formState } = useController({ name: 'attendeeIds' });
  const [limit, showMore] = useLimit(12, 50);
  const [choosing, setChoosing] = useState(false);
  const chosen = field.value;
  const attendees = useAttendees([...formState.defaultValues.attendeeIds, ...chosen]);
  const contacts = unionBy(useCaseContacts(caseId), attendees, 'id');
  const listed = contacts.filter(({ id }, index) => index < limit || chosen.includes(id));
  const flip = (id) => field.onChange(xor(chosen, [id]).sort());
  const onSaved = useHandBack(flip);
  return (
    <Field label="Attendees" error={fieldState.error}>
      <Stack role="group" aria-label="Attendees" gap={2}>
        {listed.map(({ id, name, role }) => (
          <Toggle key={id} role="checkbox" label={name} hint={role} value={chosen.includes(id)} onChange={() => flip(id)} />
        ))}
      </Stack>
      <Stack row>
        {contacts.length > listed.length && <Button compact kind="plain" label="Show more contacts" onPress={showMore} />}
        <Button compact icon="account-search-outline" label="Find a contact" onPress={() => setChoosing(true)} />
        <Button compact icon="account-plus-outline" label="Add contact" onPress={() => go.open('ContactForm', { caseId, onSaved })} />
      </Stack>
      {choosing && <ContactPicker title="Find a contact" except={chosen} onChoose={({ id }) => flip(id)} onClose={() => setChoosing(false)} />}
    </Field>
  );
};

export default AttendeesField;
