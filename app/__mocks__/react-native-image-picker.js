// The photo picker, which always resolves. It shrinks only when given both limits, and on iOS never a GIF.
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as uuid } from 'uuid';

/** `toPick` is { type, width, height }, { errorCode, errorMessage }, or nothing for Cancel. */
export const photos = { toPick: undefined };

const BYTES_A_PIXEL = { 'image/jpeg': 0.3, 'image/png': 2, 'image/gif': 0.5 };
const FIRST_BYTES = { 'image/jpeg': '\xff\xd8\xff', 'image/png': '\x89PNG\r\n', 'image/gif': 'GIF89a' };

const leaveCopy = (bytes) => {
  const path = Platform.OS === 'ios' ? `/phone/tmp/${uuid().toUpperCase()}.jpg` : `${Dirs.CacheDir}/rn_image_picker_lib_temp_${uuid()}.jpg`;
  FileSystem.files.set(path, bytes);
  return `file://${path}`;
};

export const launchImageLibrary = async ({ maxWidth, maxHeight, includeBase64 }) => {
  if (!photos.toPick) return { didCancel: true };
  if (photos.toPick.errorCode) return photos.toPick;
  const { type, ...size } = photos.toPick;
  const isIos = Platform.OS === 'ios';
  const shrinks = maxWidth && maxHeight && !(isIos && type === 'image/gif');
  const scale = shrinks ? Math.min(1, maxWidth / size.width, maxHeight / size.height) : 1;
  const [width, height] = [size.width, size.height].map((side) => Math.floor(side * scale));
  const encoded = type === 'image/png' || (isIos && type === 'image/gif') ? type : 'image/jpeg';
  const bytes = Buffer.alloc(Math.ceil(width * height * BYTES_A_PIXEL[encoded]), 7);
  bytes.write(FIRST_BYTES[encoded], 'latin1');
  // Android also leaves a copy of the original, and names the original's type whatever it has made of it.
  if (!isIos) leaveCopy(bytes);
  const asset = { uri: leaveCopy(bytes), type: isIos ? encoded.replace('jpeg', 'jpg') : type, width, height, fileSize: bytes.length };
  return { assets: [{ ...asset, base64: includeBase64 ? bytes.toString('base64') : undefined }] };
};

/** `shots` are the `{ bytes, width, height }` or `{ errorCode }` that the camera gives next; with none left, the user cancels. */
export const camera = { shots: [], options: undefined };

export const launchCamera = async (options) => {
  camera.options = options;
  const { bytes, ...shot } = camera.shots.shift() ?? { didCancel: true };
  if (!bytes) return shot;
  return { assets: [{ ...shot, uri: leaveCopy(bytes), fileSize: bytes.length }] };
};
