import { launchImageLibrary } from 'react-native-image-picker';
import { LOGO_SIZE } from '../../rules/entities/header';
import { Refusal } from '../../rules/refusal';

/** A picture from the photo library, scaled down, as a data URI; null on cancel. */
export const pickLogo = async () => {
  // Nothing shrinks without both limits, and only a quality below 1 makes iOS turn its own formats into JPEG.
  const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: LOGO_SIZE.width,
    maxHeight: LOGO_SIZE.height,
    quality: 0.9,
    includeBase64: true,
  });
  if (didCancel) return null;
  if (errorCode) throw new Refusal(`The picture could not be opened: ${errorMessage ?? errorCode}`);
  const [{ type, base64 }] = assets;
  return `data:${type.replace('jpg', 'jpeg')};base64,${base64}`;
};
