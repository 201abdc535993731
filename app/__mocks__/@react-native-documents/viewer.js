// It answers as soon as the viewer opens, which reads the file later.
import { fileURLToPath } from 'node:url';
import { FileSystem } from 'react-native-file-access';

export const errorCodes = { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' };

export const viewer = { isInstalled: true, shown: undefined };

export const viewDocument = async ({ uri, ...options }) => {
  if (!viewer.isInstalled) throw Object.assign(new Error('No Activity found to handle Intent'), { code: errorCodes.UNABLE_TO_OPEN_FILE_TYPE });
  viewer.shown = { ...options, read: () => FileSystem.files.get(fileURLToPath(uri)) };
  return null;
};
