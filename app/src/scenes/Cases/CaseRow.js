import upperFirst from 'lodash/upperFirst';
import Row from '../../components/layout/Row';
import Stack from '../../components/layout/Stack';
import { KINDS } from '../../components/records/kinds';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { describeCaseMatch, describeNoteMatch } from '../../rules/words/matches';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';

const whereFound = ({ legalCase, contact, note, typed }) => {
  if (contact) return `Found in contact: ${contact.name}`;
  return note ? describeNoteMatch(note, typed) : describeCaseMatch(legalCase, typed);
};

/** One result of `useCaseList`. */
const CaseRow = ({ onPress, ...result }) => {
  const { legalCase, next, typed } = result;
  const formats = useFormats();
  const isArchived = legalCase.status === 'archived';
  return (
    <Row
      title={legalCase.title}
      subtitle={legalCase.client}
      detail={joinParts(legalCase.number, legalCase.court)}
      opens={legalCase.id}
      onPress={onPress}>
      {Boolean(typed) && (
        <Text variant="detail" numberOfLines={2}>
          {whereFound(result)}
        </Text>
      )}
      <Stack row gap={4}>
        {next && <Tag icon={KINDS[next.entity].icon} label={`${upperFirst(next.entity)} ${formats.moment(next)}`} />}
        {!next && !isArchived && !typed && <Tag tone="muted" label="Nothing ahead" />}
        {isArchived && <Tag tone="muted" label="Archived" />}
      </Stack>
    </Row>
  );
};

export default CaseRow;
