import { useIsUpdating } from '../state/download';
import Empty from './Empty';

/** Stands in for "there is none" while that cannot be known. */
const NotDownloaded = () => (
  <Empty
    icon="cloud-sync"
    title={useIsUpdating() ? 'Not ready yet' : 'Not downloaded yet'}
    message="Whatever belongs here shows as soon as it arrives."
  />
);

export default NotDownloaded;
