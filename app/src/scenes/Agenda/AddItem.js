import { t } from '@lingui/core/macro';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import SearchBox from '../../components/controls/SearchBox';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import { KINDS } from '../../components/records/kinds';
import Text from '../../components/Text';
import { useCaseList } from '../../state/cases';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import CaseRow from '../Cases/CaseRow';

const OFFERS = Object.values(KINDS).flatMap(({ adds = [] }) => adds);
const WITHOUT_CASE = OFFERS.filter(({ noCase }) => noCase);
const WITH_CASE = OFFERS.filter(({ noCase }) => !noCase);

const listForms = () => WITH_CASE.map(({ label, form }) => ({ label: label(), value: form }));

/** Asks what to add on `date` and, unless it has none, to which case, then gives way to that form. */
const AddItem = ({ route }) => {
  const { date } = route.params;
  const go = useGo();
  const formats = useFormats();
  const [form, setForm] = useState(WITH_CASE[0].form);
  const [search, setSearch] = useState('');
  const { results, typed, showMore } = useCaseList('active', search);

  const header = (
    <>
      <Text variant="strong">{formats.longDate(date)}</Text>
      <Choices name={t`Kind of item`} options={listForms()} value={form} onChange={setForm} />
      <Stack row>
        {WITHOUT_CASE.map(({ label, icon, form: name, params }) => (
          <Button key={icon} compact icon={icon} label={label()} onPress={() => go.replace(name, { date, ...params })} />
        ))}
      </Stack>
      <Text variant="label">{t`For which case?`}</Text>
      <SearchBox name={t`Search cases`} value={search} onChange={setSearch} />
    </>
  );
  const newCase = () => go.replace('CaseForm', { title: search.trim(), next: { name: form, params: { date } } });
  return (
    <Screen title={t`Add item`} scroll={false} footer={<Button icon="plus" label={t`New case`} onPress={newCase} />}>
      <List
        data={results?.filter(({ legalCase }) => legalCase.status === 'active')}
        keyOf={({ legalCase }) => legalCase.id}
        renderRow={(result) => <CaseRow {...result} typed={typed} onPress={() => go.replace(form, { caseId: result.legalCase.id, date })} />}
        onMore={showMore}
        header={header}
        empty={
          <Text tone="muted">
            {typed ? t`No active case found. Start one with “New case”.` : t`There is no case yet. Start one with “New case”.`}
          </Text>
        }
      />
    </Screen>
  );
};

export default AddItem;
