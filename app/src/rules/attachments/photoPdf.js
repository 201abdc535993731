// A PDF takes a JPEG as it is, so photographed pages are joined without any of them being held in memory.
import { bareJpeg } from './pictures';
import { asciiBytes, joinSources, sourceOf } from './sources';

// That of A4, in points.
const LONGER_SIDE = 842;
const TURN_OF_ORIENTATION = { 3: 180, 6: 90, 8: 270 };

const text = (words) => sourceOf(asciiBytes(words));

const stream = (entries, content) => joinSources([text(`<<${entries}/Length ${content.size}>>\nstream\n`), content, text('\nendstream')]);

/** The first two objects are the catalogue and the list of pages. Each page then has three. */
const numberOfPage = (index) => 3 + 3 * index;

const objectsOfPage = (photo, index) => {
  const { width, height, colours, orientation } = photo;
  const [across, down] = [width, height].map((side) => Math.round((side * LONGER_SIDE) / Math.max(width, height)));
  const number = numberOfPage(index);
  const parts = `/Contents ${number + 1} 0 R/Resources<</XObject<</Photo ${number + 2} 0 R>>>>`;
  const space = colours === 1 ? 'DeviceGray' : 'DeviceRGB';
  return [
    text(`<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${across} ${down}]/Rotate ${TURN_OF_ORIENTATION[orientation] ?? 0}${parts}>>`),
    stream('', text(`${across} 0 0 ${down} 0 0 cm /Photo Do`)),
    stream(`/Type/XObject/Subtype/Image/Width ${width}/Height ${height}/ColorSpace/${space}/BitsPerComponent 8/Filter/DCTDecode`, photo),
  ];
};

/** The source of a PDF with a page for each of these JPEG sources. */
export const photoPdf = async (sources) => {
  const photos = [];
  for (const source of sources) photos.push(await bareJpeg(source));
  const objects = [
    text('<</Type/Catalog/Pages 2 0 R>>'),
    text(`<</Type/Pages/Count ${photos.length}/Kids[${photos.map((_, index) => `${numberOfPage(index)} 0 R`).join(' ')}]>>`),
    ...photos.flatMap(objectsOfPage),
  ].map((body, index) => joinSources([text(`${index + 1} 0 obj\n`), body, text('\nendobj\n')]));

  const head = text('%PDF-1.4\n%\xe2\xe3\xcf\xd3\n');
  let offset = head.size;
  let places = '0000000000 65535 f \n';
  for (const { size } of objects) {
    places += `${String(offset).padStart(10, '0')} 00000 n \n`;
    offset += size;
  }
  const count = objects.length + 1;
  return joinSources([head, ...objects, text(`xref\n0 ${count}\n${places}trailer\n<</Size ${count}/Root 1 0 R>>\nstartxref\n${offset}\n%%EOF\n`)]);
};
