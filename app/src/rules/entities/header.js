import { plural, t } from '@lingui/core/macro';
import { z } from 'zod';
import { email, optional, text } from './fields';

/** There is one header, with the same id on every device. */
export const HEADER_ID = '00000000-0000-4000-8000-000000000001';

/** In pixels: sharp at the size it is printed, and small enough to sync and for Android's AsyncStorage to read back. */
export const LOGO_SIZE = { width: 360, height: 160 };

const logo = z
  .string()
  .max(200000, { error: () => t`This picture is too large for a logo. Choose a smaller PNG or JPEG.`, abort: true })
  .regex(/^data:image\/(png|jpeg|gif|webp);base64,[A-Za-z0-9+/=]+$/, { error: () => t`Choose a PNG or JPEG picture.` });

export default {
  name: () => t`Header`,
  counted: (count) => plural(count, { one: '# header', other: '# headers' }),
  fields: { name: text(), title: text(), practiceName: text(), practiceAddress: text(500), phone: text(50), email, logo: optional(logo) },
  words: () => ({ logo: { write: () => t`This logo`, picture: true } }),
  title: () => t`Planner header`,
};
