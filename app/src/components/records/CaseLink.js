import { t } from '@lingui/core/macro';
import { joinParts } from '../../rules/words/text';
import { useGo } from '../../state/core/navigation';
import Row from '../layout/Row';
import Notice from '../Notice';

/** The case that a screen's record belongs to. */
const CaseLink = ({ legalCase }) => {
  const go = useGo();
  if (legalCase === null) return <Notice tone="warning" message={t`Its case is deleted or has not arrived on this device.`} />;
  if (!legalCase) return null;
  return (
    <Row
      icon="briefcase-outline"
      title={legalCase.title}
      detail={joinParts(legalCase.number, legalCase.court, legalCase.status === 'archived' && t`Archived`)}
      {...go.to('CaseDetail', { id: legalCase.id })}
    />
  );
};

export default CaseLink;
