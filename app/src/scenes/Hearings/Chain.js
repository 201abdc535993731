import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import { useGo } from '../../state/core/navigation';
import ChainStep from './ChainStep';

/** Dates of one chain, earliest first, on one card. The children follow them. */
const Chain = ({ hearings, currentId, children }) => {
  const go = useGo();
  const earlierId = hearings[0]?.previousId;
  return (
    <Card>
      {Boolean(earlierId) && <Button compact kind="plain" label="Earlier dates" onPress={() => go.open('HearingDetail', { id: earlierId })} />}
      {hearings.map((hearing) => (
        <ChainStep key={hearing.id} hearing={hearing} current={hearing.id === currentId} />
      ))}
      {children}
    </Card>
  );
};

const Card = styled.View`
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.card};
`;

export default Chain;
