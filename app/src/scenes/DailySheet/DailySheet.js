import { t } from '@lingui/core/macro';
import Choices from '../../components/controls/Choices';
import Toggle from '../../components/controls/Toggle';
import Field from '../../components/form/Field';
import Stack from '../../components/layout/Stack';
import PaperScreen from '../Papers/PaperScreen';
import OverdueLeftOut from './OverdueLeftOut';
import RecipientsRow from './RecipientsRow';

const groupings = () => [
  { value: 'time', label: t`By time` },
  { value: 'court', label: t`By court` },
];

const switches = () => ({
  withNotes: { label: t`Notes` },
  compact: { label: t`Compact`, hint: t`A line or two for each item` },
  roomToWrite: { label: t`Room to write`, hint: t`Ruled lines under hearings and meetings` },
  withDeadlines: { label: t`Overdue and coming deadlines`, hint: t`In a closing block` },
});

const renderOptions = ({ options, change, close }) => (
  <>
    <Field label={t({ message: 'Order', context: 'sorting' })}>
      <Choices
        name={t({ message: 'Order', context: 'sorting' })}
        options={groupings()}
        value={options.groupBy}
        onChange={(groupBy) => change({ groupBy })}
      />
    </Field>
    <Stack gap={4}>
      {Object.entries(switches()).map(([name, words]) => (
        <Toggle key={name} {...words} value={options[name]} onChange={(value) => change({ [name]: value })} />
      ))}
    </Stack>
    <RecipientsRow options={options} close={close} />
  </>
);

const DailySheet = ({ route }) => {
  const { date } = route.params;
  return <PaperScreen title={t`Daily sheet`} asked={{ kind: 'day', date }} notice={<OverdueLeftOut date={date} />} renderOptions={renderOptions} />;
};

export default DailySheet;
