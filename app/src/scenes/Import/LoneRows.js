import Choices from '../../components/controls/Choices';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import PagedSection from './PagedSection';

const ANSWERS = [
  { value: false, label: 'Case' },
  { value: true, label: 'Heading' },
];

/** The rows that have a single filled cell. */
const LoneRows = ({ rows, onAnswer }) => (
  <PagedSection
    label="Case, or heading?"
    items={rows}
    renderItem={({ row, text, isHeading }) => (
      <Stack key={row}>
        <Text variant="strong">{`Row ${row}: ${text}`}</Text>
        <Choices name={`Row ${row} is a`} options={ANSWERS} value={isHeading} onChange={(answer) => onAnswer(row, answer)} />
      </Stack>
    )}
  />
);

export default LoneRows;
