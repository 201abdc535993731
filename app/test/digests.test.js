import { execFileSync } from 'child_process';
import { appendFileSync, cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'fs';
import { join } from 'path';
import { listSources, makeDigests } from '../../scripts/helpers/digests';
import { DERIVATIONS } from '../src/services/derived';
import DIGESTS from '../src/services/derived/digests.json';

const ROOT = join(__dirname, '../..');

test('every derivation has a digest, made of the code as it is now', () => {
  expect(Object.keys(DIGESTS).sort()).toEqual(['frame', ...Object.keys(DERIVATIONS)].sort());
  expect(DIGESTS).toEqual(makeDigests());
});

test('a digest covers each file that a bundler finds for its derivation', () => {
  const sources = listSources();
  for (const files of [sources.deadlines, sources.search]) {
    const output = join(ROOT, 'build/node/digested.js');
    execFileSync(join(ROOT, 'node_modules/.bin/rolldown'), [files[0], '--sourcemap', '--no-codeSplitting', '--file', output], { stdio: 'pipe' });
    const ours = JSON.parse(readFileSync(`${output}.map`)).sources.filter((file) => !file.includes('node_modules'));
    const bundled = ours.map((file) => join(output, '..', file));
    expect(bundled.length).toBeGreaterThan(20);
    expect(files).toEqual(expect.arrayContaining(bundled));
  }
});

describe('in a copy of the code', () => {
  let copy;
  beforeAll(() => {
    mkdirSync(join(ROOT, 'build'), { recursive: true });
    copy = mkdtempSync(join(ROOT, 'build/digests-'));
    cpSync(join(ROOT, 'app/src'), join(copy, 'app/src'), { recursive: true });
    symlinkSync(join(ROOT, 'app/node_modules'), join(copy, 'app/node_modules'));
  });
  afterAll(() => rmSync(copy, { recursive: true }));

  const changedBy = (change) => {
    const before = makeDigests(copy);
    change(join(copy, 'app/src'));
    return Object.entries(makeDigests(copy)).flatMap(([name, digest]) => (digest === before[name] ? [] : name));
  };

  test.each([
    ['scenes/Agenda/Day.js', []],
    ['services/sync/push.js', []],
    ['services/derived/agenda.js', ['agenda']],
    ['services/derived/ledger.js', ['totals']],
    ['services/store/slots.js', ['frame']],
    ['rules/counting/holidayTable.js', ['deadlines']],
  ])('a change to %s outdates %j', (file, names) => expect(changedBy((src) => appendFileSync(join(src, file), '\n'))).toEqual(names));

  test('another version of a package outdates what uses it', () => {
    const installZod = (src) => {
      mkdirSync(join(src, 'node_modules/zod'), { recursive: true });
      writeFileSync(join(src, 'node_modules/zod/package.json'), '{ "version": "99.0.0" }');
    };
    expect(changedBy(installZod)).toContain('frame');
  });
});
