import { t } from '@lingui/core/macro';
import unionBy from 'lodash/unionBy';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import Button from '../../components/controls/Button';
import Toggle from '../../components/controls/Toggle';
import CaseTitle from '../../components/form/CaseTitle';
import Field from '../../components/form/Field';
import More from '../../components/form/More';
import NotesField from '../../components/form/NotesField';
import RecordForm from '../../components/form/RecordForm';
import ReminderField from '../../components/form/ReminderField';
import TextField from '../../components/form/TextField';
import Stack from '../../components/layout/Stack';
import { MINUTES_A_DAY } from '../../rules/calendar/dates';
import { withRepeats } from '../../rules/calendar/repeats';
import { describeEntity } from '../../rules/entities';
import { withNotes } from '../../rules/notes';
import { useCaseContacts } from '../../state/contacts';
import { useGo, useHandBack } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { saveMeeting, useAttendees } from '../../state/meetings';
import ContactPicker from '../Contacts/ContactPicker';
import FollowingField from '../Repeats/FollowingField';
import RepeatFields, { REPEAT_FIELDS } from '../Repeats/RepeatFields';
import { useSeriesForm } from '../Repeats/useSeriesForm';
import WhenFields from './WhenFields';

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
    <Field label={t`Attendees`} error={fieldState.error}>
      <Stack role="group" aria-label={t`Attendees`} gap={2}>
        {listed.map(({ id, name, role }) => (
          <Toggle key={id} role="checkbox" label={name} hint={role} value={chosen.includes(id)} onChange={() => flip(id)} />
        ))}
      </Stack>
      <Stack row>
        {contacts.length > listed.length && <Button compact kind="plain" label={t`Show more contacts`} onPress={showMore} />}
        <Button compact icon="account-search-outline" label={t`Find a contact`} onPress={() => setChoosing(true)} />
        <Button compact icon="account-plus-outline" label={t`Add contact`} onPress={() => go.open('ContactForm', { caseId, onSaved })} />
      </Stack>
      {choosing && <ContactPicker title={t`Find a contact`} except={chosen} onChoose={({ id }) => flip(id)} onClose={() => setChoosing(false)} />}
    </Field>
  );
};

const schema = withRepeats(withNotes(describeEntity('meeting').schema));

const REMINDERS = [15, 30, 60, MINUTES_A_DAY];

/** `{ id }` edits a meeting; `{ caseId, date?, start? }` adds one, whose fields begin with the values of `start`. */
const MeetingForm = ({ route }) => {
  const today = useToday();
  const { id, caseId, date = today, start } = route.params;
  const saving = useSeriesForm('meeting', (values, shown) => saveMeeting({ shown, caseId }, values));
  return (
    <RecordForm
      entity="meeting"
      id={id}
      schema={schema}
      initial={{ date, durationMin: 60, attendeeIds: [], reminderOffsetMin: 30, ...start }}
      {...saving}>
      {(shown) => (
        <>
          <CaseTitle caseId={shown?.caseId ?? caseId} />
          {shown && <FollowingField item={shown} />}
          <TextField name="subject" label={t`Subject`} />
          <WhenFields id={id} caseId={shown?.caseId ?? caseId} />
          <TextField name="place" label={t`Place`} suggest />
          <AttendeesField caseId={shown?.caseId ?? caseId} />
          <ReminderField choices={REMINDERS} />
          <NotesField />
          {!shown?.seriesId && (
            <More fields={REPEAT_FIELDS}>
              <RepeatFields item={{ entity: 'meeting' }} />
            </More>
          )}
        </>
      )}
    </RecordForm>
  );
};

export default MeetingForm;
