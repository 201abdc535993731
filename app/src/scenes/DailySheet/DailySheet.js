import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import Segments from '../../components/controls/Segments';
import HtmlPage from '../../components/HtmlPage';
import Screen from '../../components/layout/Screen';
import { useSheetHtml, useSheetOptions } from '../../state/dailySheet';
import OutputButtons from './OutputButtons';
import SheetOptions from './SheetOptions';

const GROUPINGS = { time: 'By time', court: 'By court' };

// The page takes the room that is left, and the screen scrolls only when large text leaves it too little.
const CONTENT = { flexGrow: 1, gap: 10, padding: 16, paddingBottom: 10 };

const DailySheet = ({ route }) => {
  const { date } = route.params;
  const [options, change] = useSheetOptions();
  const html = useSheetHtml(date, options);
  if (!options) return <Screen title="Daily sheet" />;
  return (
    <Screen
      title="Daily sheet"
      scroll={false}
      band={<Segments name="Grouping" options={GROUPINGS} value={options.groupBy} onChange={(groupBy) => change({ groupBy })} />}>
      <ScrollView contentContainerStyle={CONTENT}>
        <SheetOptions options={options} change={change} />
        <Paper>{html && <HtmlPage name="Sheet preview" html={html} />}</Paper>
        <OutputButtons date={date} />
      </ScrollView>
    </Screen>
  );
};

const Paper = styled.View`
  flex: 1;
  min-height: 220px;
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.colors.line};
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.paper};
`;

export default DailySheet;
