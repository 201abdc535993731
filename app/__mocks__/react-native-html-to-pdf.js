// Its "PDF" is the page's HTML. It does one job at a time: Android refuses a second, and iOS abandons the first.
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

/** `made` holds the options of each job. With `hangs`, the page never loads. */
export const pdfEngine = { made: [], hangs: false };

let current;

export const generatePDF = (options) =>
  new Promise((resolve, reject) => {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid && current) return reject(Object.assign(new Error('Another conversion is in progress'), { code: 'CONVERSION_IN_PROGRESS' }));
    if (pdfEngine.hangs) return;
    current = options;
    setTimeout(() => {
      if (current !== options) return;
      current = undefined;
      const name = options.fileName ?? `PDF_${pdfEngine.made.length}`;
      const filePath = isAndroid ? `${Dirs.CacheDir}/${name}4815162342.pdf` : `/phone/tmp/${name}.pdf`;
      const bytes = Buffer.from(`%PDF-${options.html}`);
      FileSystem.files.set(filePath, bytes);
      pdfEngine.made.push({ width: 612, height: 792, bgColor: isAndroid ? '#FFFFFF' : '#F6F5F0', ...options });
      resolve({ filePath, numberOfPages: '1', base64: options.base64 ? bytes.toString('base64') : '' });
    });
  });
