import Tag from '../../components/Tag';
import { describeState, isUndated } from '../../rules/hearings';
import { useFormats } from '../../state/core/locale';

const StateTag = ({ hearing }) => {
  const formats = useFormats();
  const tone = isUndated(hearing) ? 'warning' : hearing.state === 'held' ? 'accent' : 'muted';
  return <Tag tone={tone} icon={hearing.state === 'held' && 'check'} label={describeState(hearing, formats)} />;
};

export default StateTag;
