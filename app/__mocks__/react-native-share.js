// The share sheet. Cancelling throws unless `failOnCancel` is false. Android serves only the cache, and its apps read later.
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

/** `shared` holds the options of each share, with `read()` for its file. */
export const shareSheet = { shared: [], cancels: false };

const open = async (options) => {
  if (shareSheet.cancels) {
    if (options.failOnCancel !== false) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: 'CANCELED' };
  }
  const path = options.url && fileURLToPath(options.url);
  const copy = FileSystem.files.get(path);
  const readLater = () => (path?.startsWith(Dirs.CacheDir) ? FileSystem.files.get(path) : undefined);
  shareSheet.shared.push({ ...options, read: Platform.OS === 'android' ? readLater : () => copy });
  return { success: true, message: 'an app' };
};

export default { open };
