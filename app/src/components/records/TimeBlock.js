import { memo } from 'react';
import { useFormats } from '../../state/core/locale';
import Icon from '../Icon';
import Block from '../layout/Block';
import Text from '../Text';

/** The time of an item in the Day view, under its kind's icon. `otherwise` stands in for a missing time. */
const TimeBlock = ({ time, icon, otherwise = 'No time', struck }) => {
  const formats = useFormats();
  return (
    <Block>
      <Icon name={icon} size={18} tone={struck ? 'muted' : 'accent'} />
      <Text variant={time ? 'label' : 'caption'} tone={struck || !time ? 'muted' : 'text'} struck={struck} centered>
        {time ? formats.time(time) : otherwise}
      </Text>
    </Block>
  );
};

export default memo(TimeBlock);
