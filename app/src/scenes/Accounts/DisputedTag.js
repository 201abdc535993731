import { t } from '@lingui/core/macro';
import Tag from '../../components/Tag';

const DisputedTag = () => <Tag tone="warning" icon="alert" label={t`Holds a disputed amount`} />;

export default DisputedTag;
