import Tag from '../../components/Tag';
import { useFormats } from '../../state/core/locale';

const PutOffTag = ({ record }) => <Tag tone="muted" label={`Put off until ${useFormats().date(record.snoozedUntil)}`} />;

export default PutOffTag;
