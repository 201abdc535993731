import { memo } from 'react';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import Block from '../layout/Block';
import Text from '../Text';

/** Weekday, day and month, with the year when it is not this one. */
const DateBlock = ({ date, struck }) => {
  const formats = useFormats();
  const year = date.slice(0, 4);
  const isThisYear = useToday().startsWith(year);
  return (
    <Block>
      <Text variant="caption" tone="muted">
        {formats.weekday(date).toUpperCase()}
      </Text>
      <Text variant="heading" tone={struck ? 'muted' : 'text'} struck={struck}>
        {Number(date.slice(8))}
      </Text>
      <Text variant="caption" tone="muted" centered>
        {formats.month(date).toUpperCase()}
        {!isThisYear && ` ${year}`}
      </Text>
    </Block>
  );
};

export default memo(DateBlock);
