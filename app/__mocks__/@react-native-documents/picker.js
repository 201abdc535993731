import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as uuid } from 'uuid';

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

/** The user's side: `toPick` is the `{ name, bytes }` that they choose (none cancels), and `saved` lists what they kept. */
export const documents = { toPick: undefined, cancelsSaving: false, saved: [] };

const cancelled = () => Object.assign(new Error('user canceled the document picker'), { code: errorCodes.OPERATION_CANCELED });

export const pick = async () => {
  if (!documents.toPick) throw cancelled();
  return [{ uri: 'content://documents/1', name: documents.toPick.name, size: documents.toPick.bytes.length }];
};

export const keepLocalCopy = async ({ files: [{ uri, fileName }] }) => {
  const path = `${Dirs.CacheDir}/${uuid()}/${fileName}`;
  FileSystem.files.set(path, Buffer.from(documents.toPick.bytes));
  return [{ status: 'success', sourceUri: uri, localUri: encodeURI(`file://${path}`) }];
};

export const saveDocuments = async ({ sourceUris: [uri], fileName, mimeType }) => {
  if (documents.cancelsSaving) throw cancelled();
  const path = fileURLToPath(uri);
  const bytes = Buffer.from(await FileSystem.readFile(path, 'base64'), 'base64');
  // iOS keeps the source's name.
  const name = Platform.OS === 'ios' ? path.split('/').at(-1) : fileName;
  documents.saved.push({ name, type: mimeType, bytes });
  return [{ uri: 'content://documents/2', name, error: null }];
};
