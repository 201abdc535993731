import Choices from '../../components/controls/Choices';
import Toggle from '../../components/controls/Toggle';
import Field from '../../components/form/Field';
import Stack from '../../components/layout/Stack';
import PaperScreen from '../Papers/PaperScreen';
import OverdueLeftOut from './OverdueLeftOut';
import RecipientsRow from './RecipientsRow';

const GROUPINGS = [
  { value: 'time', label: 'By time' },
  { value: 'court', label: 'By court' },
];

const SWITCHES = {
  withNotes: { label: 'Notes' },
  compact: { label: 'Compact', hint: 'A line or two for each item' },
  roomToWrite: { label: 'Room to write', hint: 'Ruled lines under hearings and meetings' },
  withDeadlines: { label: 'Overdue and coming deadlines', hint: 'In a closing block' },
};

const renderOptions = ({ options, change, close }) => (
  <>
    <Field label="Order">
      <Choices name="Order" options={GROUPINGS} value={options.groupBy} onChange={(groupBy) => change({ groupBy })} />
    </Field>
    <Stack gap={4}>
      {Object.entries(SWITCHES).map(([name, words]) => (
        <Toggle key={name} {...words} value={options[name]} onChange={(value) => change({ [name]: value })} />
      ))}
    </Stack>
    <RecipientsRow options={options} close={close} />
  </>
);

const DailySheet = ({ route }) => {
  const { date } = route.params;
  return <PaperScreen title="Daily sheet" asked={{ kind: 'day', date }} notice={<OverdueLeftOut date={date} />} renderOptions={renderOptions} />;
};

export default DailySheet;
