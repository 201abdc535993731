import { t } from '@lingui/core/macro';
import { useState } from 'react';
import IconButton from '../../components/controls/IconButton';
import Segments from '../../components/controls/Segments';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import ItemRow from '../../components/records/ItemRow';
import { useGo } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';
import { useDeadlines } from '../../state/deadlines';
import { useTodos } from '../../state/todos';
import TodoRow from './TodoRow';

const views = () => ({ open: t({ message: 'Open', context: 'not yet done' }), todo: t`To-do`, done: t`Done` });

const emptyViews = () => ({
  open: { icon: 'flag-outline', title: t`No open deadlines`, message: t`Add one in a case, or to a day in the Agenda.` },
  todo: { icon: 'checkbox-marked-circle-outline', title: t`Nothing to do`, message: t`A to-do has no date. Add one in a case.` },
  done: { icon: 'check', title: t`None done yet`, message: t`Deadlines that you tick are kept here.` },
});

const FIRST_ROWS = 20;

const Listings = ({ view, useListings, Listing }) => {
  const [limit, showMore] = useLimit(FIRST_ROWS, 60);
  const listings = useListings({ status: view, limit });
  return (
    <List
      data={listings}
      keyOf={({ item }) => item.id}
      renderRow={(listing) => <Listing {...listing} />}
      onMore={listings?.length === limit ? showMore : undefined}
      empty={<Empty {...emptyViews()[view]} />}
    />
  );
};

const AllDeadlines = ({ route }) => {
  const go = useGo();
  const [view, setView] = useState(route.params?.view ?? 'open');
  const kind = view === 'todo' ? { useListings: useTodos, Listing: TodoRow } : { useListings: useDeadlines, Listing: ItemRow };
  return (
    <Screen
      title={t`All deadlines`}
      actions={<IconButton icon="printer-outline" name={t`Print`} tone="onBand" onPress={() => go.open('DeadlineList', { status: view })} />}
      band={<Segments name={t`Show`} options={views()} value={view} onChange={setView} />}
      scroll={false}>
      <Listings key={view} view={view} {...kind} />
    </Screen>
  );
};

AllDeadlines.readAhead = ({ view = 'open' } = {}) => (view === 'todo' ? useTodos : useDeadlines).readAhead({ status: view, limit: FIRST_ROWS });

export default AllDeadlines;
