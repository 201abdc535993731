import Printer from 'react-native-print';
import { withOutgoingFiles } from './files';
import { makePdf } from './pdf';

/** Opens the system's print dialog on a page: `{ html, name, paper? }`. */
export const printHtml = async (page) => {
  await withOutgoingFiles([await makePdf(page)], ([{ path }]) => Printer.print({ filePath: path, jobName: page.name }));
};
