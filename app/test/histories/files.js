// Invariants 14 and 15. What is held is read from the vaults, and what is named from the records and backups themselves: neither from
// the planner's own lists of files.
import assert from 'assert';
import difference from 'lodash/difference';
import { countChunks } from '../../src/rules/attachments/chunks';
import { DAY_MS } from '../../src/rules/calendar/milliseconds';
import { dropUnnamedFiles } from '../../src/services/attachments/holdings';
import { partsOf } from '../../src/services/backup/parts';
import { tidyCopies } from '../../src/services/backup/restore';
import { request } from '../../src/services/cloud/http';
import { purgeTombstones } from '../../src/services/sync/purge';
import { bytesOf, transfer } from '../attachments';

/** These take away what they take, and the planner warns of the one and cannot know of the other. */
const DESTRUCTIVE = ['removeDataAndSignIn', 'rollBackServer'];

/** The ids of the server's records, deleted or not, and of those in its backups. */
const recordsOnServer = async (session) => {
  const get = (path, params) => request(session, 'get', path, { params });
  const ids = [];
  for (let page = { more: true }; page.more;) {
    page = await get('/sync/pull', { since: page.serverTime });
    ids.push(...page.rows.map(({ recordId }) => recordId));
  }
  for (const { id, parts } of await get('/backup')) {
    const { open } = await partsOf({ id, key: Buffer.from(session.accountKey).toString('base64') });
    for (let part = 0; part < parts - 1; part++)
      ids.push(...(await open(part, (await get(`/backup/${id}`, { part })).data)).records.map((record) => record.id));
  }
  return ids;
};

const recordsOn = async ({ store }) => (await store.all('SELECT id FROM records')).map(({ id }) => id);

class Files {
  /** `{ id, file, bytes, holders }` of every document that was ever attached. */
  all = [];

  constructor(world) {
    this.world = world;
    this.server = { name: 'the server', session: world.spare.fresh };
  }

  attached({ id, file }, bytes) {
    this.all.push({ id, file, bytes, holders: [] });
  }

  namedBy(holder) {
    return holder === this.server ? recordsOnServer(holder.session) : recordsOn(holder);
  }

  /** The server, and the last to hold a document's bytes, let them go only once they have nothing left that names them. */
  async checkStep({ event }) {
    if (!this.all.length) return;
    const { ids } = await request(this.server.session, 'get', '/files');
    for (const document of this.all) {
      const { id, file, holders: before } = document;
      const isWholeOn = ({ store }) => store.vault.files.get(file.id)?.filter(Boolean).length === countChunks(file);
      document.holders = [...this.world.devices.filter(isWholeOn), ...(ids.includes(file.id) ? [this.server] : [])];
      if (DESTRUCTIVE.includes(event)) continue;
      const bound = difference(before, document.holders).filter((holder) => holder === this.server || !document.holders.length);
      for (const holder of bound) assert(!(await this.namedBy(holder)).includes(id), `Invariant 14: ${holder.name} let the bytes of ${id} go`);
    }
  }

  /** For the very end, as months pass in it. */
  async checkEnd() {
    const { devices, server, wait } = this.world;
    if (!this.all.length) return;
    await this.checkStep({});
    wait(DAY_MS);
    for (const device of devices) await transfer(device);
    const fresh = devices.at(-1);
    for (const { id, bytes, holders } of this.all) {
      if (!holders.length || !(await fresh.get(id))) continue;
      assert(bytes.equals(await bytesOf(fresh, id).catch(() => Buffer.of())), `Invariant 14: ${id} is shown, and its bytes cannot be had`);
    }

    await this.checkStep({});
    for (let month = 0; month < 6; month++) {
      for (const { store } of devices) for (const tidy of [purgeTombstones, tidyCopies, dropUnnamedFiles]) await tidy(store);
      await server.purge();
      wait(31 * DAY_MS);
    }
    await this.checkStep({});
    for (const holder of [...devices, this.server]) {
      const named = await this.namedBy(holder);
      for (const { id, file } of this.all.filter((document) => !named.includes(document.id)))
        assert(!(await this.holdsAnyOf(holder, file)), `Invariant 15: ${holder.name} still holds bytes of ${id}, which nothing names`);
    }
  }

  async holdsAnyOf({ store, session }, file) {
    if (store) return store.vault.files.has(file.id);
    const chunks = [0, 1].map((index) => request(session, 'get', `/files/${file.id}/${index}`, { givesBytes: true }));
    return (await Promise.allSettled(chunks)).some(({ value }) => value);
  }
}

export const filesOf = (world) => (world.files ??= new Files(world));
