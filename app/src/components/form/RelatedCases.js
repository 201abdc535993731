import { useWatch } from 'react-hook-form';
import { useRelatedCases } from '../../state/cases';
import Notice from '../Notice';

const WARNINGS = {
  number: { filedUnder: 'number', words: 'This case number is already used by' },
  client: { filedUnder: 'opposingParty', words: 'Possible conflict of interest: this client is the opposing party in' },
  opposingParty: { filedUnder: 'client', words: 'Possible conflict of interest: this party is your client in' },
};

/** Warns, and never blocks, when what is typed in `field` stands in another case. */
const RelatedCases = ({ id, field }) => {
  const { filedUnder, words } = WARNINGS[field];
  const others = useRelatedCases({ exceptId: id, filedUnder, typed: useWatch({ name: field }) });
  if (!others?.length) return null;
  const names = others.map(({ title, status }) => `“${title}”${status === 'archived' ? ' (archived)' : ''}`);
  return <Notice tone="warning" message={`${words} ${names.join(', ')}.`} />;
};

export default RelatedCases;
