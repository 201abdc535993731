import { useEffect } from 'react';
import { onForeground } from '../../services/platform/foreground';
import { removeSpentFiles } from '../../services/platform/outgoing/files';
import { removePickersCopies } from '../../services/platform/pickersCopies';

// A file that cannot be removed is tried again.
const cleanUp = () => Promise.allSettled([removeSpentFiles(), removePickersCopies()]);

/** Removes the papers and documents that other apps have had time to read, and what a picker left when the app was killed. */
export const useOutgoingCleanup = () =>
  useEffect(() => {
    cleanUp();
    return onForeground(cleanUp);
  }, []);
