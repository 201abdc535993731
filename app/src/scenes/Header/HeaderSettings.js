import { t } from '@lingui/core/macro';
import Row from '../../components/layout/Row';
import { joinParts } from '../../rules/words/text';
import { useGo } from '../../state/core/navigation';
import { useHeader } from '../../state/header';

const HeaderSettings = () => {
  const go = useGo();
  const header = useHeader();
  return (
    <Row
      icon="card-account-details-outline"
      title={t`Header`}
      detail={joinParts(header?.name, header?.practiceName) || t`Your name and practice, on the Day view and the daily sheet`}
      opens="HeaderForm"
      {...go.to('HeaderForm')}
    />
  );
};

export default HeaderSettings;
