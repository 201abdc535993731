import { t } from '@lingui/core/macro';
import { LOGO_SIZE } from '../../rules/entities/header';
import { Refusal } from '../../rules/refusal';
import { withPickedFile } from './files';
import { drawWithin } from './photos.web';

const MOST_BYTES = 50e6;

export const pickLogo = async () => {
  const file = await withPickedFile({ maxBytes: MOST_BYTES }, ({ blob }) => blob);
  if (!file) return null;
  const picture = await createImageBitmap(file).catch(() => {
    throw new Refusal(t`“${{ name: file.name }}” could not be read as a picture. Choose a PNG or JPEG.`);
  });
  return drawWithin(picture, LOGO_SIZE).toDataURL('image/png');
};
