import { t } from '@lingui/core/macro';
import { errorCodes, viewDocument } from '@react-native-documents/viewer';
import { Platform } from 'react-native';
import { Refusal } from '../../../rules/refusal';
import { writeOutgoingFiles } from './files';

/** Android's web view would download it. */
export const showsPdf = () => Platform.OS === 'ios';

/** A plain copy for a screen to show, as `{ uri, remove }`. */
export const makeCopyToShow = async (file) => {
  const { placed, remove } = await writeOutgoingFiles([file]);
  return { uri: placed[0].uri, remove };
};

/** The viewer never tells when it has closed, so its copy goes by age. */
export const openInViewer = async (file) => {
  const { placed, remove } = await writeOutgoingFiles([file]);
  try {
    // Over the full screen, it would stay in view above App lock.
    await viewDocument({ uri: placed[0].uri, mimeType: file.type, headerTitle: file.name, presentationStyle: 'pageSheet' });
  } catch (error) {
    await remove();
    throw error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE ? new Refusal(t`This phone has no app that shows this type of file.`) : error;
  }
};
