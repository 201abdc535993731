import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import Row from '../../components/layout/Row';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { joinParts } from '../../rules/words/text';
import PagedSection from './PagedSection';

const answers = () => [
  { value: false, label: t`Separate` },
  { value: true, label: t`Same case` },
];
const FEW = 5;

const particularsOf = ({ number, reference, court, client, opposingParty, otherCells }) =>
  joinParts(number, reference, court, client && t`for ${client}`, opposingParty && t`against ${opposingParty}`, otherCells);

const answerTo = ({ row, other }, isSame) => ({ [row]: isSame ? (other.id ?? other.row) : undefined });

/** The rows that may be a case of the planner's, or of another row. Each is a case of its own until the user says not. */
const SameCases = ({ questions, sameAs, onChange }) => {
  const allSame = questions.every(({ isSame }) => isSame);
  const renderQuestion = (question) => {
    const { row, values, other, isSame } = question;
    const answer = (value) => onChange({ ...sameAs, ...answerTo(question, value) });
    return (
      <Stack key={row}>
        <Row title={t`Row ${row}: ${{ text: values.title }}`} detail={particularsOf(values)}>
          <Text variant="strong">
            {other.id ? t`In the planner: ${{ title: other.title }}` : t`Row ${{ row: other.row }}: ${{ text: other.title }}`}
          </Text>
          {Boolean(particularsOf(other)) && (
            <Text variant="detail" tone="muted">
              {particularsOf(other)}
            </Text>
          )}
        </Row>
        <Choices name={t`Row ${row}`} options={answers()} value={isSame} onChange={answer} />
      </Stack>
    );
  };
  return (
    <PagedSection label={t`Same case, or separate?`} items={questions} renderItem={renderQuestion}>
      <Text variant="detail" tone="muted">{t`These look alike. Each is imported as a case of its own, unless you say that it is the same.`}</Text>
      {questions.length > FEW && (
        <Button
          compact
          label={allSame ? t`Keep all separate` : t`Answer “Same case” to all`}
          onPress={() => onChange(Object.assign({}, ...questions.map((question) => answerTo(question, !allSame))))}
        />
      )}
    </PagedSection>
  );
};

export default SameCases;
