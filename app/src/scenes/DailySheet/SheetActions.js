import { useGo } from '../../state/navigation';
import OutputButtons from './OutputButtons';

const SheetActions = ({ date }) => {
  const go = useGo();
  return (
    <OutputButtons
      date={date}
      last={() => ({ icon: 'file-document-outline', label: 'Daily sheet', onPress: () => go.open('DailySheet', { date }) })}
    />
  );
};

export default SheetActions;
