import { t } from '@lingui/core/macro';
import { Fragment } from 'react';
import Button from '../../components/controls/Button';
import Text from '../../components/Text';
import { useLinkedCases } from '../../state/contacts';
import { useLimit } from '../../state/core/records';

/** A contact's cases, a few at a time. */
const LinkedCases = ({ caseIds, renderRow }) => {
  const [limit, showMore] = useLimit(10, 40);
  const cases = useLinkedCases({ caseIds, limit: limit + 1 });
  if (!cases) return null;
  return (
    <>
      {!cases.length && <Text tone="muted">{t`Not linked to a case.`}</Text>}
      {cases.slice(0, limit).map((legalCase) => (
        <Fragment key={legalCase.id}>{renderRow(legalCase)}</Fragment>
      ))}
      {cases.length > limit && <Button kind="plain" label={t`Show more cases`} onPress={showMore} />}
    </>
  );
};

export default LinkedCases;
