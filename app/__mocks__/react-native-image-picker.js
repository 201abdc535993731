// The photo picker, which always resolves. It shrinks only when given both limits, and on iOS never a GIF.
import { Platform } from 'react-native';

/** `toPick` is { type, width, height }, { errorCode, errorMessage }, or nothing for Cancel. */
export const photos = { toPick: undefined };

const BYTES_A_PIXEL = { 'image/jpeg': 0.3, 'image/png': 2, 'image/gif': 0.5 };

export const launchImageLibrary = async ({ maxWidth, maxHeight, includeBase64 }) => {
  if (!photos.toPick) return { didCancel: true };
  if (photos.toPick.errorCode) return photos.toPick;
  const { type, ...size } = photos.toPick;
  const isIos = Platform.OS === 'ios';
  const shrinks = maxWidth && maxHeight && !(isIos && type === 'image/gif');
  const scale = shrinks ? Math.min(1, maxWidth / size.width, maxHeight / size.height) : 1;
  const [width, height] = [size.width, size.height].map((side) => Math.floor(side * scale));
  const bytes = Buffer.alloc(Math.ceil(width * height * BYTES_A_PIXEL[type]), 7);
  const asset = { uri: 'file:///phone/tmp/picked', type: isIos ? type.replace('jpeg', 'jpg') : type, width, height, fileSize: bytes.length };
  return { assets: [{ ...asset, base64: includeBase64 ? bytes.toString('base64') : undefined }] };
};
