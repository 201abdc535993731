import { useIsIncomplete } from '../../state/agenda';
import Notice from '../Notice';

/** Why days `from` a date on that look free may not be: a download under way, or a `gap` in the holidays that are known. */
const Doubts = ({ from, gap }) => {
  const message = [useIsIncomplete(from) && 'Still downloading your diary. Days may be incomplete.', gap && `${gap}.`].filter(Boolean).join(' ');
  return message ? <Notice tone="warning" message={message} /> : null;
};

export default Doubts;
