import { t } from '@lingui/core/macro';
import LanguageRow from '../../components/controls/LanguageRow';
import { useChosenLanguage } from '../../state/core/language';

const LanguageSettings = () => {
  const [chosen, choose] = useChosenLanguage();
  return <LanguageRow value={chosen} unchosen={t`As the device`} onChange={choose} />;
};

export default LanguageSettings;
