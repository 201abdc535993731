import { useEffect } from 'react';
import { onForeground } from '../../services/platform/foreground';
import { removeSpentFiles } from '../../services/platform/outgoing/files';

// A file that cannot be removed stays on the list, and is tried again.
const cleanUp = () => removeSpentFiles().catch(() => {});

/** Removes the sheets and invitations that other apps have had time to read. */
export const useOutgoingCleanup = () =>
  useEffect(() => {
    cleanUp();
    return onForeground(cleanUp);
  }, []);
