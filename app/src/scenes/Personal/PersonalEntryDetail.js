import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Facts from '../../components/Facts';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import Clashes from '../../components/records/Clashes';
import EditButton from '../../components/records/EditButton';
import ItemFlags from '../../components/records/ItemFlags';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { describeExtent, isPrivate } from '../../rules/items/personalEntry';
import { describeReminder } from '../../rules/words/spans';
import { useFormats } from '../../state/core/locale';
import { useGo, useHandBack } from '../../state/core/navigation';
import { useRecord } from '../../state/core/records';
import AttachmentsSection from '../Attachments/AttachmentsSection';
import WhileAway from '../Cover/WhileAway';
import NotesIfAny from '../Notes/NotesIfAny';
import RepeatRow from '../Repeats/RepeatRow';
import { useItemActions } from '../Repeats/useItemActions';
import Corrections from '../Slips/Corrections';

const Entry = ({ entry, onMade }) => {
  const go = useGo();
  const formats = useFormats();
  const { cancel, reopen, remove } = useItemActions(entry);
  const isCancelled = entry.state === 'cancelled';
  const days = entry.lastDate
    ? { [t`First day`]: formats.longDate(entry.date), [t`Last day`]: formats.longDate(entry.lastDate) }
    : { [t`Date`]: formats.longDate(entry.date), [t`Time`]: describeExtent(entry, formats) ?? t`All day` };
  return (
    <Screen title={t`Personal entry`} actions={<EditButton form="PersonalEntryForm" record={entry} />}>
      <Stack>
        <Text variant="heading" struck={isCancelled} selectable>
          {describeEntity('personalEntry').title(entry)}
        </Text>
        <ItemFlags withState item={entry} />
      </Stack>
      <Facts
        facts={{
          ...days,
          [t`Place`]: entry.place,
          [t`Reminder`]: !isCancelled && entry.reminderOffsetMin !== undefined && describeReminder(entry.reminderOffsetMin),
          [t`On sheets and in the calendar`]: isPrivate(entry) ? t`Private: it says only “Busy”` : t`Its title and place are shown`,
          [t`Details`]: entry.details,
        }}
      />
      {entry.away ? !isCancelled && <WhileAway absence={entry} isSaved /> : <Clashes item={entry} />}
      <Stack row>
        {!isCancelled && !entry.away && (
          <Button compact icon="briefcase-plus-outline" label={t`Make it a case`} onPress={() => go.open('MakeCase', { id: entry.id, onMade })} />
        )}
        <Button compact label={isCancelled ? t`Reopen` : t`Cancel entry`} onPress={isCancelled ? reopen : cancel} />
      </Stack>
      <RepeatRow item={entry} />
      <NotesIfAny parent={entry} />
      <AttachmentsSection parent={entry} canAttach={false} />
      <Corrections record={entry} />
      <Button kind="danger" icon="delete-outline" label={t`Delete personal entry`} onPress={remove} />
    </Screen>
  );
};

const PersonalEntryDetail = ({ route }) => {
  const go = useGo();
  const onMade = useHandBack((id) => go.replace('CaseDetail', { id }));
  return <Loaded record={useRecord(route.params.id)}>{(entry) => <Entry entry={entry} onMade={onMade} />}</Loaded>;
};

export default PersonalEntryDetail;
