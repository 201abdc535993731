import { ProgressBar } from 'react-native-paper';
import styled from 'styled-components/native';
import { percentOf } from '../rules/words/phrases';
import Empty from './Empty';

/** Long work that takes over a screen. `share` runs from 0 to 1. */
const Progress = ({ icon, doing, share, message }) => (
  <Empty icon={icon} title={`${doing}… ${percentOf(share)}`} message={message}>
    <Track>
      <ProgressBar aria-label={doing} animatedValue={share} />
    </Track>
  </Empty>
);

const Track = styled.View`
  width: 100%;
  height: 4px;
`;

export default Progress;
