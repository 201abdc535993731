import { ProgressBar } from 'react-native-paper';
import styled from 'styled-components/native';
import Empty from '../../components/Empty';

const ImportProgress = ({ share }) => (
  <Empty icon="file-import-outline" title={`Importing… ${Math.round(share * 100)}%`} message="If it is interrupted, nothing changes.">
    <Track>
      <ProgressBar aria-label="Import" animatedValue={share} />
    </Track>
  </Empty>
);

const Track = styled.View`
  width: 100%;
  height: 4px;
`;

export default ImportProgress;
