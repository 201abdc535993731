import { useState } from 'react';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import SearchBox from '../../components/controls/SearchBox';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import Text from '../../components/Text';
import { useCaseList } from '../../state/cases';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import CaseRow from '../Cases/CaseRow';

const FORMS = [
  { value: 'HearingForm', label: 'Hearing' },
  { value: 'MeetingForm', label: 'Meeting' },
  { value: 'DeadlineForm', label: 'Deadline' },
];

/** Asks what to add on `date` and to which case, then gives way to that form. */
const AddItem = ({ route }) => {
  const { date } = route.params;
  const go = useGo();
  const formats = useFormats();
  const [form, setForm] = useState(FORMS[0].value);
  const [search, setSearch] = useState('');
  const { results, typed, showMore } = useCaseList('active', search);

  const header = (
    <>
      <Text variant="strong">{formats.longDate(date)}</Text>
      <Choices name="Kind of item" options={FORMS} value={form} onChange={setForm} />
      <Text variant="label">For which case?</Text>
      <SearchBox name="Search cases" value={search} onChange={setSearch} />
    </>
  );
  const newCase = () => go.replace('CaseForm', { title: search.trim(), next: { name: form, params: { date } } });
  return (
    <Screen title="Add item" scroll={false} footer={<Button icon="plus" label="New case" onPress={newCase} />}>
      <List
        data={results?.filter(({ legalCase }) => legalCase.status === 'active')}
        keyOf={({ legalCase }) => legalCase.id}
        renderRow={(result) => <CaseRow {...result} typed={typed} onPress={() => go.replace(form, { caseId: result.legalCase.id, date })} />}
        onMore={showMore}
        header={header}
        empty={<Text tone="muted">{typed ? 'No active case found.' : 'Every item belongs to a case.'} Start one with “New case”.</Text>}
      />
    </Screen>
  );
};

export default AddItem;
