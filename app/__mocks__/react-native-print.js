// The print dialog, which answers when it closes. On cancel iOS gives nothing, and Android the job's name all the same.
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';

/** A job's `read()` gives what the printer got: nothing for a `file://` path, or for a file that had gone. */
export const printer = { jobs: [], cancels: false };

const print = async ({ filePath, html, jobName }) => {
  if (Boolean(filePath) === Boolean(html)) throw new Error('Must provide either `html` or `filePath`');
  if (printer.cancels) return Platform.OS === 'android' ? jobName : null;
  const printed = html ? Buffer.from(html) : FileSystem.files.get(filePath);
  printer.jobs.push({ jobName, read: () => printed });
  return jobName;
};

export default { print };
