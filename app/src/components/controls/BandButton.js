import { useIsNarrow } from '../../state/ui/useIsNarrow';
import { useLargeText } from '../../state/ui/useLargeText';
import Button from './Button';
import IconButton from './IconButton';

/** An action beside a screen's title. Where room is short, it is its icon alone. */
const BandButton = ({ label, ...props }) => {
  const largeText = useLargeText();
  const isNarrow = useIsNarrow();
  return largeText || isNarrow ? <IconButton name={label} tone="onBand" {...props} /> : <Button compact kind="onBand" label={label} {...props} />;
};

export default BandButton;
