import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Icon from '../Icon';
import IconButton from './IconButton';
import Input from './Input';

const SearchBox = ({ name, value, onChange, autoFocus }) => (
  <Box>
    <Field
      role="searchbox"
      name={name}
      placeholder={name}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
    />
    <Magnifier>
      <Icon name="magnify" tone="muted" />
    </Magnifier>
    {Boolean(value) && <Clear icon="close" name={t`Clear search`} tone="muted" onPress={() => onChange('')} />}
  </Box>
);

const Box = styled.View`
  justify-content: center;
`;

const Field = styled(Input)`
  border-radius: 24px;
  padding-left: 42px;
  padding-right: 44px;
`;

const Magnifier = styled.View`
  position: absolute;
  left: 14px;
  pointer-events: none;
`;

const Clear = styled(IconButton)`
  position: absolute;
  right: 2px;
`;

export default SearchBox;
