import { useTheme } from 'styled-components/native';
import { FIRST_DATE, LAST_DATE } from '../../rules/calendar/dates';
import { inputStyle } from './Input';

const RANGES = { date: { min: FIRST_DATE, max: LAST_DATE } };

// The browser reports a half-typed value as empty. This stands for it, so that it is refused rather than saved as "no time".
const INCOMPLETE = 'incomplete';

const MomentInput = ({ mode, name, value, onChange, invalid, ref }) => {
  const theme = useTheme();
  const report = ({ target }) => {
    const typed = target.validity.badInput ? INCOMPLETE : target.value;
    if (typed !== (value ?? '')) onChange(typed);
  };
  const style = { ...inputStyle(theme, invalid), boxSizing: 'border-box', width: '100%', minWidth: 0, colorScheme: theme.isDark ? 'dark' : 'light' };
  return (
    <input
      ref={ref}
      type={mode}
      aria-label={name}
      aria-invalid={invalid}
      value={value === INCOMPLETE ? '' : (value ?? '')}
      onChange={report}
      onKeyUp={report}
      style={style}
      {...RANGES[mode]}
    />
  );
};

export default MomentInput;
