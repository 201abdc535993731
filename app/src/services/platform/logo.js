import { t } from '@lingui/core/macro';
import { launchImageLibrary } from 'react-native-image-picker';
import { judgeType } from '../../rules/attachments/fileTypes';
import { LOGO_SIZE } from '../../rules/entities/header';
import { Refusal } from '../../rules/refusal';
import { sourceAt, withPickersCopies } from './pickersCopies';

/** A picture from the photo library, scaled down, as a data URI; null on cancel. */
export const pickLogo = () =>
  withPickersCopies(async () => {
    // Nothing shrinks without both limits, and only a quality below 1 makes iOS turn its own formats into JPEG.
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: LOGO_SIZE.width,
      maxHeight: LOGO_SIZE.height,
      quality: 0.9,
      includeBase64: true,
    });
    if (didCancel) return null;
    if (errorCode) throw new Refusal(t`The picture could not be opened: ${{ cause: errorMessage ?? errorCode }}`);
    const [{ uri, base64 }] = assets;
    // Android reports the original's type for a picture that it has turned into a JPEG.
    return `data:${await judgeType(await sourceAt(uri))};base64,${base64}`;
  });
