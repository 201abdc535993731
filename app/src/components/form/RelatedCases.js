import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { andMore, quoted } from '../../rules/words/phrases';
import { joinParts } from '../../rules/words/text';
import { useConflicts, useSameNumber } from '../../state/cases';
import { useLimit } from '../../state/core/records';
import Button from '../controls/Button';
import Notice from '../Notice';

const REASONS = {
  same: () => t`It is the same name.`,
  spelling: () => t`It is another spelling of the name.`,
  inside: () => t`One name is part of the other.`,
};

const nameCase = ({ title, status }) => (status === 'archived' ? t`“${title}” (archived)` : quoted(title));

const describeHit = ({ record, name, legalCase }, side) => {
  const caseTitle = legalCase && nameCase(legalCase);
  if (record.entity === 'case' && !record[side === 'client' ? 'opposingParty' : 'client']) return t`${name} is named in the title of ${caseTitle}.`;
  if (record.entity === 'case')
    return side === 'client' ? t`${name} is the opposing party in ${caseTitle}.` : t`${name} is your client in ${caseTitle}.`;
  const who = joinParts(record.name, record.role);
  return legalCase ? t`${who} is a contact of ${caseTitle}.` : t`${who} is one of your contacts.`;
};

const Conflicts = ({ side, ...asked }) => {
  const hits = useConflicts({ side, ...asked });
  const [limit, showMore] = useLimit(3, 20, asked.typed);
  if (!hits?.length) return null;
  const reasons = hits.slice(0, limit).map((hit) => `${describeHit(hit, side)} ${REASONS[hit.likeness]()}`);
  return (
    <Notice tone="warning" message={[t`Possible conflict of interest`, ...reasons].join('\n• ')}>
      {hits.length > limit && <Button compact label={andMore(hits.length - limit)} onPress={showMore} />}
    </Notice>
  );
};

const SameNumber = (asked) => {
  const others = useSameNumber(asked);
  return (
    others?.length > 0 && <Notice tone="warning" message={t`This case number is already used by ${{ cases: others.map(nameCase).join(', ') }}.`} />
  );
};

/** Warns, and never blocks, when what is typed in `field` stands elsewhere in the planner. */
const RelatedCases = ({ id, field }) => {
  const asked = { exceptId: id, typed: useWatch({ name: field }) ?? '' };
  return field === 'number' ? <SameNumber {...asked} /> : <Conflicts side={field} {...asked} />;
};

export default RelatedCases;
