import { t } from '@lingui/core/macro';
import { useCallback } from 'react';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import { KINDS } from '../../components/records/kinds';
import { useCaseList } from '../../state/cases';
import { useGo } from '../../state/core/navigation';
import CaseRow from './CaseRow';

const keyOf = ({ legalCase, found }) => `${legalCase?.id} ${found?.[0]?.id}`;

/** The cases of a `status`, or all that `search` finds. A row opens the very item that matched. */
const CaseList = ({ status, search, court, order, header, empty }) => {
  const go = useGo();
  const { results, typed, showMore } = useCaseList(status, search, { court, order, everyMatch: true });
  const renderRow = useCallback(
    (result) => {
      const { entity, id } = result.found?.[0] ?? result.legalCase;
      return <CaseRow {...result} typed={typed} {...go.to(KINDS[entity].screen, { id })} />;
    },
    [go, typed]
  );
  const notFound = <Empty icon="magnify" title={t`No case found`} message={t`Search reads cases, contacts, notes and all that is in the diary.`} />;
  return (
    <List
      data={results}
      startOver={`${status} ${typed} ${court} ${order}`}
      keyOf={keyOf}
      renderRow={renderRow}
      onMore={showMore}
      header={!typed && header}
      empty={typed ? notFound : empty}
    />
  );
};

export default CaseList;
