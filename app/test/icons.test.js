import { glyphsInUse } from '../../scripts/icons';
import glyphs from '../src/components/glyphs.json';

test('the icon font holds every icon that the app names (if not, run `npm run icons`)', () => {
  expect(glyphs).toMatchObject(glyphsInUse());
});
