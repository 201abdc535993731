import { t } from '@lingui/core/macro';
import { FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';
import { Refusal } from '../../../rules/refusal';
import { plainFileName } from '../../../rules/sheet/outgoing';
import { PAPER_MARGIN, paperIn, PAPERS } from '../../../rules/sheet/paper';
import { oneAtATime } from '../../oneAtATime';
import { readLocale } from '../locale';

// iOS never answers when the page fails to load. Android gives up by itself after 30 seconds.
const PATIENCE_MS = 35000;

// The library makes one PDF at a time: a second makes Android reject, and iOS abandon the first.
const inTurn = oneAtATime();

const convert = async (html, paper) => {
  // Only iOS reads `padding` and `bgColor`. Android takes its margins from the page's CSS.
  const { filePath, base64 } = await generatePDF({ html, ...PAPERS[paper], padding: PAPER_MARGIN, bgColor: '#FFFFFF', base64: true });
  // The library chooses the file's name, so the copy that others see is written from `base64`.
  await FileSystem.unlink(filePath);
  return base64;
};

const inTime = (converting) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal(t`Making the PDF took too long. Try again.`)), PATIENCE_MS);
    converting.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/** The page as a file, ready for `withOutgoingFiles`. */
export const makePdf = async ({ html, name, paper = paperIn(readLocale().region) }) => {
  const base64 = await inTurn(() => inTime(convert(html, paper)));
  return { name: plainFileName(`${name}.pdf`), type: 'application/pdf', base64 };
};
