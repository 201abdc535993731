import lowerFirst from 'lodash/lowerFirst';
import Tag from '../../components/Tag';
import { dateWarning } from '../../rules/deadlines';
import { useToday } from '../../state/core/today';

const ProposalWarning = ({ date }) => {
  const today = useToday();
  const warning = date && dateWarning(date, today);
  return warning ? <Tag tone="warning" icon="alert" label={`Proposed date ${lowerFirst(warning)}`} /> : null;
};

export default ProposalWarning;
