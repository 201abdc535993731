import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import { useSheetOutputs } from '../../state/dailySheet';
import OverdueLeftOut from './OverdueLeftOut';

const OutputButtons = ({ date }) => {
  const { print, email, share } = useSheetOutputs(date);
  return (
    <Stack gap={6}>
      <Stack row>
        <Wide compact kind="primary" icon="printer-outline" label="Print" onPress={print} />
        <Wide compact icon="email-outline" label="E-mail" onPress={email} />
        <Wide compact icon="share-variant-outline" label="Share PDF" onPress={share} />
      </Stack>
      <OverdueLeftOut date={date} />
    </Stack>
  );
};

const Wide = styled(Button)`
  flex-grow: 1;
`;

export default OutputButtons;
