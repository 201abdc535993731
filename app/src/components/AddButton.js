import styled from 'styled-components/native';
import Icon from './Icon';
import Touchable from './Touchable';

/** The round button that floats over a list. */
const AddButton = ({ name, onPress }) => (
  <Disc aria-label={name} onPress={onPress}>
    <Icon name="plus" size={30} tone="onAdd" />
  </Disc>
);

const Disc = styled(Touchable)`
  position: absolute;
  right: 16px;
  bottom: 16px;
  width: 60px;
  height: 60px;
  border-radius: 30px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.add};
`;

export default AddButton;
