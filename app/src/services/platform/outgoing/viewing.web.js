import { blobOf } from '../files.web';

export const showsPdf = () => navigator.pdfViewerEnabled;

export const makeCopyToShow = async (file) => {
  const uri = URL.createObjectURL(await blobOf(file));
  return { uri, remove: async () => URL.revokeObjectURL(uri) };
};

export const openInViewer = undefined;
