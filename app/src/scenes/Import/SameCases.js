import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import Row from '../../components/layout/Row';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { joinParts } from '../../rules/words/text';
import PagedSection from './PagedSection';

const ANSWERS = [
  { value: false, label: 'Separate' },
  { value: true, label: 'Same case' },
];
const FEW = 5;

const particularsOf = ({ number, reference, court, client, opposingParty, otherCells }) =>
  joinParts(number, reference, court, client && `for ${client}`, opposingParty && `against ${opposingParty}`, otherCells);

const answerTo = ({ row, other }, isSame) => ({ [row]: isSame ? (other.id ?? other.row) : undefined });

/** The rows that may be a case of the planner's, or of another row. Each is a case of its own until the user says not. */
const SameCases = ({ questions, sameAs, onChange }) => {
  const allSame = questions.every(({ isSame }) => isSame);
  const renderQuestion = (question) => {
    const { row, values, other, isSame } = question;
    const answer = (value) => onChange({ ...sameAs, ...answerTo(question, value) });
    return (
      <Stack key={row}>
        <Row title={`Row ${row}: ${values.title}`} detail={particularsOf(values)}>
          <Text variant="strong">{`${other.id ? 'In the planner' : `Row ${other.row}`}: ${other.title}`}</Text>
          {Boolean(particularsOf(other)) && (
            <Text variant="detail" tone="muted">
              {particularsOf(other)}
            </Text>
          )}
        </Row>
        <Choices name={`Row ${row}`} options={ANSWERS} value={isSame} onChange={answer} />
      </Stack>
    );
  };
  return (
    <PagedSection label="Same case, or separate?" items={questions} renderItem={renderQuestion}>
      <Text variant="detail" tone="muted">
        These look alike. Each is imported as a case of its own, unless you say that it is the same.
      </Text>
      {questions.length > FEW && (
        <Button
          compact
          label={allSame ? 'Keep all separate' : 'Answer “Same case” to all'}
          onPress={() => onChange(Object.assign({}, ...questions.map((question) => answerTo(question, !allSame))))}
        />
      )}
    </PagedSection>
  );
};

export default SameCases;
