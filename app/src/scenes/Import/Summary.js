import Row from '../../components/layout/Row';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import DateBlock from '../../components/records/DateBlock';
import Text from '../../components/Text';
import { joinParts, plural } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';

/** The counts, and one case as it will be, to check the reading by. */
const Summary = ({ plan: { cases, hearings, existing, problems } }) => {
  const formats = useFormats();
  const example = cases.find((each) => each.hearings.length) ?? cases[0];
  const hearing = example?.hearings[0];
  return (
    <Stack>
      <Text role="status" variant="heading">
        {cases.length ? `${plural(cases.length, 'case')} and ${plural(hearings, 'hearing')} to import` : 'Nothing to import'}
      </Text>
      {existing > 0 && <Text tone="muted">{plural(existing, 'case is', 'cases are')} already in the planner, and will not be changed.</Text>}
      {problems.length > 0 && (
        <Notice
          tone="warning"
          message={`${plural(problems.length, 'row')} will be left out. You can mend the file and import it again: nothing is doubled.`}
        />
      )}
      {example && (
        <>
          <Text variant="label" tone="muted">
            For example
          </Text>
          <Row
            lead={hearing && <DateBlock date={hearing.date} />}
            title={example.values.title}
            subtitle={hearing && joinParts(hearing.time && formats.time(hearing.time), hearing.purpose)}
            detail={joinParts(example.values.number, example.values.court)}
          />
        </>
      )}
    </Stack>
  );
};

export default Summary;
