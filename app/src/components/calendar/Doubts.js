import { t } from '@lingui/core/macro';
import { useIsIncomplete } from '../../state/agenda';
import { useIsUpdating } from '../../state/download';
import Notice from '../Notice';

/** Why days that look free may not be: a `gap` in the holidays that are known, or a download that lacks some `from` a date on. */
const Doubts = ({ from, gap }) => {
  const incomplete = useIsUpdating()
    ? t`Finishing the update. Past days may be incomplete.`
    : t`Still downloading your diary. Days may be incomplete.`;
  const message = [useIsIncomplete(from) && from && incomplete, gap && `${gap}.`].filter(Boolean).join(' ');
  return message ? <Notice tone="warning" message={message} /> : null;
};

export default Doubts;
