import { t } from '@lingui/core/macro';

export { printHtml as sharePdf } from './print';

export const sharePdfHint = () => t`In the print dialog, choose “Save as PDF”.`;

/** A browser saves a file instead. */
export const shareFile = undefined;

export const shareText = async ({ title, text }) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return { copied: true };
  }
  try {
    await navigator.share({ title, text });
    return { copied: false };
  } catch (error) {
    if (error.name !== 'AbortError') throw error;
    return { copied: false, cancelled: true };
  }
};
