import sharp from 'sharp';
import { fileNameOf, fitName, JPEG, judgeType, PDF, PNG, withSameExtension } from './fileTypes';
import { photoPdf } from './photoPdf';
import { withoutLocation } from './pictures';
import { sourceOf } from './sources';

const OTHER = 'application/octet-stream';
const XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/"><exif:GPSLatitude>Safe house</exif:GPSLatitude></x:xmpmeta>';

const picture = (width = 40, height = 30) => sharp({ create: { width, height, channels: 3, background: '#c33' } });

const located = (orientation) =>
  picture()
    .withMetadata({ orientation })
    .withExifMerge({ IFD0: { ImageDescription: 'Safe house' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .withXmp(XMP);

/** In pieces of an awkward size. */
const bytesIn = async ({ size, read }) => {
  const pieces = [];
  for (let at = 0; at < size; at += 97) pieces.push(await read(at, 97));
  return Buffer.concat(pieces);
};

test.each(['jpeg', 'png', 'gif', 'webp'])('a %s is known by its bytes', async (format) => {
  expect(await judgeType(sourceOf(await picture().toFormat(format).toBuffer()))).toBe(`image/${format}`);
});

test.each([
  ['%PDF-1.4', PDF],
  ['\ufeff\r\n%PDF-1.4', PDF],
  ['<html><!-- %PDF-1.4 --><script>', OTHER],
  ['<svg xmlns="http://www.w3.org/2000/svg">', OTHER],
  ['%', OTHER],
])('%j is %s', async (start, type) => expect(await judgeType(sourceOf(Buffer.from(start)))).toBe(type));

test.each([
  ['Order.PDF', PDF, 'Order.PDF'],
  ['Order of 3.3.2027', PDF, 'Order of 3.3.2027.pdf'],
  ['page.html', PNG, 'page.html.png'],
  ['../../2 O 14/27: Beschluß.docx', OTHER, '-..-2 O 14-27- Beschluß.docx'],
  ['nul.txt', OTHER, 'nul-.txt'],
  [`${'判'.repeat(74)}𝄞.pdf`, PDF, `${'判'.repeat(74)}.pdf`],
])('%s is saved under a name that is safe, and true to its type', (name, type, saved) => expect(fileNameOf({ name, file: { type } })).toBe(saved));

test('a name keeps its extension when it is cut or changed', () => {
  expect(fitName(`${'a'.repeat(250)}.docx`)).toBe(`${'a'.repeat(195)}.docx`);
  expect(withSameExtension('Draft order', 'scan.docx')).toBe('Draft order.docx');
  expect(withSameExtension('Order.PDF', 'scan.pdf')).toBe('Order.PDF');
  expect(withSameExtension('Order', 'Letter of 3.3.2027')).toBe('Order');
});

test.each([JPEG, PNG])('an %s loses its location, and keeps every pixel', async (type) => {
  const original = await located(1).toFormat(type.slice(6)).toBuffer();
  expect(await sharp(original).metadata()).toMatchObject({ exif: expect.anything(), xmp: expect.anything() });
  const bare = await bytesIn(await withoutLocation(sourceOf(original), type));
  expect(Object.keys(await sharp(bare).metadata()).filter((name) => ['exif', 'xmp'].includes(name))).toEqual([]);
  expect(bare.includes('Safe house')).toBe(false);
  expect((await sharp(bare).raw().toBuffer()).equals(await sharp(original).raw().toBuffer())).toBe(true);
});

test.each(['avif', 'webp'])('the notes of an %s are blanked where they lie', async (format) => {
  const original = await located(1).toFormat(format).toBuffer();
  const bare = await bytesIn(await withoutLocation(sourceOf(original), await judgeType(sourceOf(original))));
  const { exif, xmp } = await sharp(original).metadata();
  for (const note of [exif.subarray(-40), xmp, 'Safe house']) expect([original.includes(note), bare.includes(note)]).toEqual([true, false]);
  expect((await sharp(bare).raw().toBuffer()).equals(await sharp(original).raw().toBuffer())).toBe(true);
});

test('a JPEG keeps which way is up, and loses the pictures that follow its end', async () => {
  const original = await located(6).jpeg({ progressive: true }).toBuffer();
  const bare = await bytesIn(await withoutLocation(sourceOf(Buffer.concat([original, original])), JPEG));
  expect(await sharp(bare).metadata()).toMatchObject({ orientation: 6, exif: { length: 32 } });
  expect(bare.includes('Safe house')).toBe(false);
});

test('a JPEG that is cut anywhere is refused by name, or kept without its location', async () => {
  const original = await located(6).jpeg().toBuffer();
  for (let length = 3; length < original.length; length += 7) {
    const source = { ...sourceOf(original.subarray(0, length)), name: 'IMG_1.jpg' };
    const outcome = await withoutLocation(source, JPEG).then(bytesIn, ({ message }) => message);
    expect([false, '“IMG_1.jpg” is a damaged picture, and was not attached.']).toContain(
      Buffer.isBuffer(outcome) ? outcome.includes('Safe house') : outcome
    );
  }
});

test('every object of a PDF of photos is where its table says', async () => {
  const photos = await Promise.all([located(6), picture(30, 40).toColourspace('b-w')].map((photo) => photo.jpeg().toBuffer()));
  const pdf = (await bytesIn(await photoPdf(photos.map(sourceOf)))).toString('latin1');
  const table = pdf.slice(Number(pdf.match(/startxref\n(\d+)/)[1]));
  const found = table.match(/^\d{10}(?= 00000 n)/gm).map((offset) => pdf.substr(Number(offset), 7));
  expect(found).toEqual([1, 2, 3, 4, 5, 6, 7, 8].map((number) => `${number} 0 obj`));
  expect(pdf.match(/MediaBox.*?Rotate \d+|Device\w+/g)).toEqual([
    'MediaBox[0 0 842 632]/Rotate 90',
    'DeviceRGB',
    'MediaBox[0 0 632 842]/Rotate 0',
    'DeviceGray',
  ]);
  expect(pdf).not.toContain('Safe house');
});
