import { t } from '@lingui/core/macro';
import PaperScreen from './PaperScreen';

const DeadlineList = ({ route }) => <PaperScreen title={t`Deadline list`} asked={{ kind: 'deadlines', status: route.params.status }} />;

export default DeadlineList;
