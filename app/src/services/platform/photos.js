import { t } from '@lingui/core/macro';
import { launchCamera } from 'react-native-image-picker';
import { PHOTO } from '../../rules/attachments/pictures';
import { Refusal } from '../../rules/refusal';
import { sourceAt, withPickersCopies } from './pickersCopies';

// A camera that took the planner out of the window would also take App lock's cover off it.
const OPTIONS = { mediaType: 'photo', maxWidth: PHOTO.side, maxHeight: PHOTO.side, quality: PHOTO.quality, presentationStyle: 'overFullScreen' };

const FAILURES = {
  camera_unavailable: () => t`This device has no camera that the planner can use.`,
  permission: () => t`The planner may not use the camera. Allow it in the system settings.`,
};

const takePhoto = async () => {
  const { didCancel, errorCode, errorMessage, assets } = await launchCamera(OPTIONS);
  if (errorCode) throw new Refusal(FAILURES[errorCode]?.() ?? t`The photo could not be taken: ${errorMessage}`);
  return didCancel ? null : { ...(await sourceAt(assets[0].uri)), name: t`Photo` };
};

/** Gives `work` a `takePhoto()`, which gives a scaled JPEG's source, or null on cancel. The sources last as long as `work`. */
export const withCamera = (work) => withPickersCopies(() => work(takePhoto));

/** Only its camera scales on a phone, so a chosen file keeps its size. */
export const scalePhoto = async (source) => source;
