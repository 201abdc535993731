import { useCallback } from 'react';
import Button from '../../components/controls/Button';
import SearchBox from '../../components/controls/SearchBox';
import Segments from '../../components/controls/Segments';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import SyncDot from '../../components/SyncDot';
import { useCaseList } from '../../state/cases';
import { useGo } from '../../state/core/navigation';
import { useLastingState } from '../../state/ui/useLastingState';
import SampleOffer from '../Sample/SampleOffer';
import CaseRow from './CaseRow';

const STATUSES = { active: 'Active', archived: 'Archived' };

const NoCases = ({ status, typed }) => {
  const go = useGo();
  if (typed)
    return <Empty icon="magnify" title="No case found" message="Search reads titles, numbers, parties, courts, judges, contacts and notes." />;
  if (status === 'archived')
    return <Empty icon="archive-outline" title="No archived cases" message="Archive a closed case, and it stays here to consult." />;
  return (
    <Empty icon="briefcase-outline" title="No cases yet" message="Add your first with the + button, or bring in the list that you already keep.">
      <Button kind="primary" icon="file-import-outline" label="Import cases" onPress={() => go.open('ImportCases')} />
      <SampleOffer />
    </Empty>
  );
};

const Cases = () => {
  const go = useGo();
  const [status, setStatus] = useLastingState('cases status', 'active');
  const [search, setSearch] = useLastingState('cases search', '');
  const { results, typed, showMore } = useCaseList(status, search);
  const renderRow = useCallback(
    (result) => <CaseRow {...result} typed={typed} onPress={() => go.open('CaseDetail', { id: result.legalCase.id })} />,
    [go, typed]
  );

  const band = (
    <>
      <Segments name="Status" options={STATUSES} value={status} onChange={setStatus} />
      <SearchBox name="Search cases" value={search} onChange={setSearch} />
    </>
  );
  return (
    <Screen title="Cases" actions={<SyncDot />} band={band} add={{ name: 'Add case', onPress: () => go.open('CaseForm') }} scroll={false}>
      <List
        data={results}
        startOver={`${status} ${typed}`}
        keyOf={({ legalCase }) => legalCase.id}
        renderRow={renderRow}
        onMore={showMore}
        empty={<NoCases status={status} typed={typed} />}
      />
    </Screen>
  );
};

export default Cases;
