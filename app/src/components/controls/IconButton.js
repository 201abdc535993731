import styled from 'styled-components/native';
import Icon from '../Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, name, tone = 'accent', ...props }) => (
  <Target aria-label={name} {...props}>
    <Icon name={icon} size={24} tone={tone} />
  </Target>
);

const Target = styled(Touchable)`
  align-items: center;
  justify-content: center;
  border-radius: 22px;
`;

export default IconButton;
