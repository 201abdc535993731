// Knows nothing of stamps, documents or merging. It notes what each user had on screen when they wrote, and from that alone
// says what must still be on screen at the end.
import { describeEntity } from '../../src/rules/entities';

/** The text field that histories write to in each entity. Every value written is unique, as is every date. */
export const TEXT_FIELDS = { case: 'title', hearing: 'room', meeting: 'place', deadline: 'description', note: 'text', contact: 'name' };

/** All live records by id, as screens read them. */
export const readScreen = async (store) => {
  const records = await store.transaction((tx) => tx.records(`SELECT data FROM live WHERE entity != 'device'`));
  return new Map(records.map((record) => [record.id, record]));
};

export const datesShown = (record) =>
  record.date ? [record.date, ...(record.conflicts?.[describeEntity(record.entity).dateField]?.map(({ value }) => value[0]) ?? [])] : [];

/** A record's text and date, and those of its conflicts. */
export const valuesShown = (record) => {
  const field = TEXT_FIELDS[record.entity];
  return [record[field], ...(record.conflicts?.[field]?.map(({ value }) => value) ?? []), ...datesShown(record)].filter(Boolean);
};

const firstOfChain = (record, firsts) => firsts.get(record.id) ?? record.id;

export class Oracle {
  /** By record id: the values that nobody has knowingly replaced or deleted. */
  owed = new Map();
  /** By hearing id: the first hearing of its chain. */
  firsts = new Map();
  endedChains = new Set();

  wrote(id, ...values) {
    this.owed.set(id, new Set([...(this.owed.get(id) ?? []), ...values]));
  }

  replaced(id, ...values) {
    for (const value of values) this.owed.get(id)?.delete(value);
  }

  postponed(hearing, successorId) {
    this.firsts.set(successorId, firstOfChain(hearing, this.firsts));
  }

  ended(hearing) {
    this.endedChains.add(firstOfChain(hearing, this.firsts));
  }

  /** For a deletion: what left its author's screen went knowingly. Gives the records that went. */
  deleted(before, after) {
    const gone = [...before.values()].filter(({ id }) => !after.has(id));
    for (const record of gone) this.replaced(record.id, ...valuesShown(record));
    return gone;
  }

  /** For a restore or its undo, whose preview showed the user every difference. */
  restored(before, after) {
    for (const record of this.deleted(before, after)) this.ended(record);
    for (const record of after.values()) {
      const earlier = before.get(record.id);
      if (earlier?.state !== record.state) this.ended(record);
      if (!earlier) continue;
      const [was, is] = [valuesShown(earlier), valuesShown(record)];
      this.replaced(record.id, ...was.filter((value) => !is.includes(value)));
      this.wrote(record.id, ...is.filter((value) => !was.includes(value)));
    }
  }

  /** The owed values that a settled screen lacks. */
  lostOn(screen) {
    return [...this.owed].flatMap(([id, values]) => [...values].filter((value) => !(screen.has(id) && valuesShown(screen.get(id)).includes(value))));
  }

  /** `{ live, ended }` for each chain on a screen. A hearing that is up for review because one device has it scheduled is not lost. */
  chainsOn(screen) {
    const chains = new Map();
    for (const hearing of [...screen.values()].filter(({ entity }) => entity === 'hearing')) {
      const first = firstOfChain(hearing, this.firsts);
      if (!chains.has(first)) chains.set(first, { live: 0, inReview: 0, ended: this.endedChains.has(first) });
      if (hearing.state === 'scheduled') chains.get(first).live++;
      else if (!hearing.postponedToId && hearing.conflicts?.state?.some(({ value }) => value === 'scheduled')) chains.get(first).inReview++;
    }
    return [...chains.values()];
  }
}
