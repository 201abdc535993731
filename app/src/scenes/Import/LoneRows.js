import { t } from '@lingui/core/macro';
import Choices from '../../components/controls/Choices';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import PagedSection from './PagedSection';

const answers = () => [
  { value: false, label: t`Case` },
  { value: true, label: t`Heading` },
];

/** The rows that have a single filled cell. */
const LoneRows = ({ rows, onAnswer }) => (
  <PagedSection
    label={t`Case, or heading?`}
    items={rows}
    renderItem={({ row, text, isHeading }) => (
      <Stack key={row}>
        <Text variant="strong">{t`Row ${row}: ${text}`}</Text>
        <Choices
          name={t({ message: `Row ${row} is a`, comment: 'Names the choice between “Case” and “Heading”' })}
          options={answers()}
          value={isHeading}
          onChange={(answer) => onAnswer(row, answer)}
        />
      </Stack>
    )}
  />
);

export default LoneRows;
