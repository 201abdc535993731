import { useRecord } from '../../state/core/records';
import Text from '../Text';

/** Heads a form with the case that it is about. It holds its line while the case loads. */
const CaseTitle = ({ caseId }) => (
  <Text variant="strong" numberOfLines={2}>
    {useRecord(caseId)?.title ?? ' '}
  </Text>
);

export default CaseTitle;
