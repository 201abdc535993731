import styled from 'styled-components/native';
import Shortcut from '../../components/controls/Shortcut';
import Stack from '../../components/layout/Stack';
import { useGo } from '../../state/core/navigation';
import { useSheetOutputs } from '../../state/dailySheet';
import OverdueLeftOut from './OverdueLeftOut';

/** The Day view's toolbar. The children share its line, where they fit. */
const SheetActions = ({ date, children }) => {
  const go = useGo();
  const { print, email } = useSheetOutputs(date);
  return (
    <Stack gap={4}>
      <Stack row gap={4}>
        {children}
        <Shortcuts>
          <Shortcut icon="printer-outline" label="Print" onPress={print} />
          <Shortcut icon="email-outline" label="E-mail" onPress={email} />
          <Shortcut icon="file-document-outline" label="Daily sheet" onPress={() => go.open('DailySheet', { date })} />
        </Shortcuts>
      </Stack>
      <OverdueLeftOut date={date} />
    </Stack>
  );
};

const Shortcuts = styled.View`
  flex-grow: 1;
  max-width: 100%;
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 2px;
`;

export default SheetActions;
