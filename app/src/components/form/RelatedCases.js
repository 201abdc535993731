import { useWatch } from 'react-hook-form';
import { joinParts } from '../../rules/words/text';
import { useConflicts, useSameNumber } from '../../state/cases';
import { useLimit } from '../../state/core/records';
import Button from '../controls/Button';
import Notice from '../Notice';

const PARTS = { client: 'the opposing party', opposingParty: 'your client' };

const REASONS = { same: 'It is the same name.', spelling: 'It is another spelling of the name.', inside: 'One name is part of the other.' };

const nameCase = ({ title, status }) => `“${title}”${status === 'archived' ? ' (archived)' : ''}`;

const describeHit = ({ record, name, legalCase }, side) => {
  if (record.entity === 'case') return `${name} is ${PARTS[side]} in ${nameCase(legalCase)}.`;
  const who = joinParts(name, record.role);
  return legalCase ? `${who} is a contact of ${nameCase(legalCase)}.` : `${who} is one of your contacts.`;
};

const Conflicts = ({ side, ...asked }) => {
  const hits = useConflicts({ side, ...asked });
  const [limit, showMore] = useLimit(3, 20, asked.typed);
  if (!hits?.length) return null;
  const reasons = hits.slice(0, limit).map((hit) => `${describeHit(hit, side)} ${REASONS[hit.likeness]}`);
  return (
    <Notice tone="warning" message={['Possible conflict of interest', ...reasons].join('\n• ')}>
      {hits.length > limit && <Button compact label={`and ${hits.length - limit} more`} onPress={showMore} />}
    </Notice>
  );
};

const SameNumber = (asked) => {
  const others = useSameNumber(asked);
  return others?.length > 0 && <Notice tone="warning" message={`This case number is already used by ${others.map(nameCase).join(', ')}.`} />;
};

/** Warns, and never blocks, when what is typed in `field` stands elsewhere in the planner. */
const RelatedCases = ({ id, field }) => {
  const asked = { exceptId: id, typed: useWatch({ name: field }) ?? '' };
  return field === 'number' ? <SameNumber {...asked} /> : <Conflicts side={field} {...asked} />;
};

export default RelatedCases;
