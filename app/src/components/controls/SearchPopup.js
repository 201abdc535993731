import { t } from '@lingui/core/macro';
import { useState } from 'react';
import styled from 'styled-components/native';
import Popup from '../layout/Popup';
import Row from '../layout/Row';
import Text from '../Text';
import SearchBox from './SearchBox';

// Few enough that Cancel stays in sight.
const MOST_SHOWN = 6;

/**
 * Chooses one of many by search. `useOptions(search)` gives [{ value, key, ...props of a Row }], or undefined while loading.
 */
const SearchPopup = ({ title, searchName, useOptions, none, onChoose, onClose, children }) => {
  const [search, setSearch] = useState('');
  const options = useOptions(search);
  const choose = (value) => {
    // First, because a failure is shown under where the popup was.
    onClose();
    return onChoose(value);
  };
  return (
    <Popup title={title} onClose={onClose}>
      <SearchBox name={searchName} value={search} onChange={setSearch} />
      <Results>
        {options?.slice(0, MOST_SHOWN).map(({ key, value, ...row }) => (
          <Row key={key} {...row} onPress={() => choose(value)} />
        ))}
        {options?.length === 0 && <Text tone="muted">{none}</Text>}
        {options?.length > MOST_SHOWN && <Text tone="muted">{t`Search to find the others.`}</Text>}
      </Results>
      {children}
    </Popup>
  );
};

// Tall enough that the search box stays put while the results narrow.
const Results = styled.View`
  min-height: 360px;
  gap: 8px;
`;

export default SearchPopup;
