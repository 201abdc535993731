import { useFormats } from '../core/locale';
import { useToast } from './feedback';

/** Reads a new item's date back, because the screen that its form returns to may not show it. */
export const useConfirmAdded = (kind) => {
  const toast = useToast();
  const formats = useFormats();
  return (when) => toast(`${kind} added for ${formats.moment(when)}`);
};
