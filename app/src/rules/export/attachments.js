import { fileNameOf, safeName, splitName } from '../attachments/fileTypes';

export const LACKING_LIST = 'documents/NOT INCLUDED.txt';
// eslint-disable-next-line lingui/no-unlocalized-strings -- an export’s paths are the same in every language
const NO_CASE = 'No case';

/** A plain ZIP ends at 4 GB and 65,535 files, and the tables need room too. */
export const ROOM_FOR_FILES = { bytes: 3500e6, count: 60000 };

/** Gives `pathOf(attachment, caseTitle)`. No two paths are alike, even to a system that ignores capitals. */
export const pathGiver = () => {
  const taken = new Set();
  return (attachment, caseTitle = NO_CASE) => {
    const [stem, extension] = splitName(`documents/${safeName(caseTitle)}/${fileNameOf(attachment)}`);
    let path = stem + extension;
    for (let number = 2; taken.has(path.toLowerCase()); number++) path = `${stem} (${number})${extension}`;
    taken.add(path.toLowerCase());
    return path;
  };
};
