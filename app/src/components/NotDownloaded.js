import { t } from '@lingui/core/macro';
import { useIsUpdating } from '../state/download';
import Empty from './Empty';

/** Stands in for "there is none" while that cannot be known. */
const NotDownloaded = () => (
  <Empty
    icon="cloud-sync"
    title={useIsUpdating() ? t`Not ready yet` : t`Not downloaded yet`}
    message={t`Whatever belongs here shows as soon as it arrives.`}
  />
);

export default NotDownloaded;
