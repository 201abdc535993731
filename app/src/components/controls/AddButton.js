import { FAB } from 'react-native-paper';
import styled from 'styled-components/native';
import { useShieldTap } from '../../state/ui/tapShield';
import Icon from '../Icon';

const plus = () => <Icon name="plus" size={30} tone="onAdd" />;

/** The round button that floats over a list, or is `docked` in a bar. */
const AddButton = ({ name, docked, onPress }) => {
  const shieldTap = useShieldTap();
  const tap = (event) => {
    shieldTap(event);
    onPress();
  };
  return <Disc mode="flat" animated={false} $docked={docked} customSize={docked ? 52 : 60} icon={plus} accessibilityLabel={name} onPress={tap} />;
};

const Disc = styled(FAB)`
  ${({ $docked }) => ($docked ? '' : 'position: absolute; right: 16px; bottom: 16px;')}
  border-radius: 30px;
  background-color: ${({ theme }) => theme.colors.add};
`;

export default AddButton;
