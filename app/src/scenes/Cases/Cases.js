import { t } from '@lingui/core/macro';
import { useState } from 'react';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import IconButton from '../../components/controls/IconButton';
import SearchBox from '../../components/controls/SearchBox';
import SearchPopup from '../../components/controls/SearchPopup';
import Segments from '../../components/controls/Segments';
import Empty from '../../components/Empty';
import Popup from '../../components/layout/Popup';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import SyncDot from '../../components/SyncDot';
import Text from '../../components/Text';
import { fold } from '../../rules/words/text';
import { readCasesAhead, useCourts } from '../../state/cases';
import { useGo } from '../../state/core/navigation';
import { useLastingState } from '../../state/ui/useLastingState';
import SampleOffer from '../Sample/SampleOffer';
import CaseList from './CaseList';

const AT_FIRST = { status: 'active', order: 'next', court: null };

const orders = () => [
  { value: 'next', label: t`Next event` },
  { value: 'title', label: t`Title` },
  { value: 'number', label: t`Case number` },
];

const useCourtOptions = (search) =>
  useCourts()
    ?.filter(({ folded }) => folded.includes(fold(search.trim())))
    .map(({ text }) => ({ key: text, value: text, title: text }));

const SortAndFilter = ({ order, onOrder, court, onCourt, onClose }) => {
  const [choosing, setChoosing] = useState(false);
  if (choosing) {
    return (
      <SearchPopup
        title={t`Court`}
        searchName={t`Search courts`}
        useOptions={useCourtOptions}
        none={t`No court found.`}
        onChoose={onCourt}
        onClose={onClose}
      />
    );
  }
  const sort = (value) => {
    onOrder(value);
    onClose();
  };
  return (
    <Popup title={t`Sort and filter`} onClose={onClose}>
      <Text variant="label">{t`Sort by`}</Text>
      <Choices name={t`Sort by`} options={orders()} value={order} onChange={sort} />
      <Row icon="bank-outline" title={t`Court`} detail={court ?? t`All courts`} onPress={() => setChoosing(true)} />
    </Popup>
  );
};

const NoCases = ({ status, court }) => {
  const go = useGo();
  if (court)
    return <Empty icon="bank-outline" title={status === 'archived' ? t`No archived cases in this court` : t`No active cases in this court`} />;
  if (status === 'archived')
    return <Empty icon="archive-outline" title={t`No archived cases`} message={t`Archive a closed case, and it stays here to consult.`} />;
  return (
    <Empty
      icon="briefcase-outline"
      title={t`No cases yet`}
      message={t`Add your first with the + button, or bring in the list that you already keep.`}>
      <Button kind="primary" icon="file-import-outline" label={t`Import cases`} onPress={() => go.open('ImportCases')} />
      <SampleOffer />
    </Empty>
  );
};

const Cases = () => {
  const go = useGo();
  const [status, setStatus] = useLastingState('cases.status', AT_FIRST.status);
  const [search, setSearch] = useLastingState('cases.search', '');
  const [order, setOrder] = useLastingState('cases.order', AT_FIRST.order);
  const [court, setCourt] = useLastingState('cases.court', AT_FIRST.court);
  const [sorting, setSorting] = useState(false);

  const actions = (
    <>
      <SyncDot />
      <Segments
        name={t`Status`}
        options={{ active: t({ message: 'Active', context: 'of many cases' }), archived: t({ message: 'Archived', context: 'of many cases' }) }}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  const band = (
    <Line>
      <Stack fill>
        <SearchBox name={t`Search cases`} value={search} onChange={setSearch} />
      </Stack>
      <IconButton icon="tune-variant" name={t`Sort and filter`} tone="onBand" onPress={() => setSorting(true)} />
    </Line>
  );
  const filter = (court || order !== 'next') && (
    <Stack row>
      {order !== 'next' && (
        <Button
          compact
          icon="close"
          label={order === 'title' ? t`By title` : t`By case number`}
          name={t`Sort by next event again`}
          onPress={() => setOrder('next')}
        />
      )}
      {court && <Button compact icon="close" label={court} name={t`Show all courts, not only ${court}`} onPress={() => setCourt(null)} />}
    </Stack>
  );
  return (
    <Screen title={t`Cases`} actions={actions} band={band} add={{ name: t`Add case`, onPress: () => go.open('CaseForm') }} scroll={false}>
      <CaseList status={status} search={search} court={court} order={order} header={filter} empty={<NoCases status={status} court={court} />} />
      {sorting && <SortAndFilter order={order} onOrder={setOrder} court={court} onCourt={setCourt} onClose={() => setSorting(false)} />}
    </Screen>
  );
};

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  margin-right: -8px;
`;

Cases.readAhead = (_, today) => readCasesAhead({ ...AT_FIRST, everyMatch: true, today });

export default Cases;
