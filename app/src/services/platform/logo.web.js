import { LOGO_SIZE } from '../../rules/entities/header';
import { Refusal } from '../../rules/refusal';
import { withPickedFile } from './files';

const MOST_BYTES = 50e6;

export const pickLogo = async () => {
  const file = await withPickedFile({ maxBytes: MOST_BYTES }, async ({ name, size, read }) => ({ name, bytes: await read(0, size) }));
  if (!file) return null;
  const picture = await createImageBitmap(new Blob([file.bytes])).catch(() => {
    throw new Refusal(`“${file.name}” could not be read as a picture. Choose a PNG or JPEG.`);
  });
  const scale = Math.min(1, LOGO_SIZE.width / picture.width, LOGO_SIZE.height / picture.height);
  const [width, height] = [picture.width, picture.height].map((side) => Math.max(1, Math.round(side * scale)));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' }).drawImage(picture, 0, 0, width, height);
  picture.close();
  return canvas.toDataURL('image/png');
};
