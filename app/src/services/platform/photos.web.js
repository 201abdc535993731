import { JPEG, judgeType } from '../../rules/attachments/fileTypes';
import { PHOTO, scaleOf } from '../../rules/attachments/pictures';
import { sourceOfBlob } from './files.web';

/** A phone's browser offers its camera when a file is chosen. */
export const withCamera = undefined;

/** A canvas with the bitmap on it, made smaller if it does not fit. */
export const drawWithin = (picture, most) => {
  const scale = Math.min(1, most.width / picture.width, most.height / picture.height);
  const [width, height] = [picture.width, picture.height].map((side) => Math.max(1, Math.round(side * scale)));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' }).drawImage(picture, 0, 0, width, height);
  picture.close();
  return canvas;
};

/** A source that is not a large JPEG is given back as it is. */
export const scalePhoto = async (source) => {
  const picture = (await judgeType(source)) === JPEG && (await createImageBitmap(source.blob).catch(() => null));
  const scale = picture ? scaleOf(picture) : 1;
  if (scale === 1) return source;
  const canvas = drawWithin(picture, { width: picture.width * scale, height: picture.height * scale });
  return sourceOfBlob(await new Promise((resolve) => canvas.toBlob(resolve, JPEG, PHOTO.quality)), source.name);
};
