import { t } from '@lingui/core/macro';
import { useState } from 'react';
import SearchBox from '../../components/controls/SearchBox';
import Empty from '../../components/Empty';
import Screen from '../../components/layout/Screen';
import CaseList from './CaseList';

const Search = () => {
  const [search, setSearch] = useState('');
  return (
    <Screen title={t`Search`} band={<SearchBox name={t`Search cases`} value={search} onChange={setSearch} autoFocus />} scroll={false}>
      {search.trim() ? (
        <CaseList status="active" search={search} />
      ) : (
        <Empty icon="magnify" title={t`Find anything`} message={t`A name, a number, or words from an outcome, a deadline or a note.`} />
      )}
    </Screen>
  );
};

export default Search;
