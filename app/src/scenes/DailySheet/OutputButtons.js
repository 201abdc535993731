import styled from 'styled-components/native';
import Button from '../../components/Button';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useOverdueLeftOut, useSheetOutputs } from '../../state/dailySheet';

/** Print, E-mail and one more button: `last(outputs)` gives its props. Wherever they are, they say what the sheet leaves out. */
const OutputButtons = ({ date, printKind, last }) => {
  const outputs = useSheetOutputs(date);
  const overdueLeftOut = useOverdueLeftOut(date);
  return (
    <Stack gap={6}>
      <Stack row>
        <Wide compact kind={printKind} icon="printer-outline" label="Print" onPress={outputs.print} />
        <Wide compact icon="email-outline" label="E-mail" onPress={outputs.email} />
        <Wide compact {...last(outputs)} />
      </Stack>
      {overdueLeftOut && (
        <Text role="status" variant="detail" tone="warning" centered>
          Overdue deadlines are not on this day’s sheet.
        </Text>
      )}
    </Stack>
  );
};

const Wide = styled(Button)`
  flex-grow: 1;
`;

export default OutputButtons;
