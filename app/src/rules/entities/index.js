import { plural, t } from '@lingui/core/macro';
import { z } from 'zod';
import attachment from './attachment';
import legalCase from './case';
import closedDay from './closedDay';
import contact from './contact';
import deadline from './deadline';
import deadlineSet from './deadlineSet';
import device from './device';
import header from './header';
import hearing from './hearing';
import ledgerEntry from './ledgerEntry';
import meeting from './meeting';
import note from './note';
import { acceptable } from './parts/acceptable';
import { detailed } from './parts/detailed';
import { importable } from './parts/importable';
import { mergeable } from './parts/mergeable';
import personalEntry from './personalEntry';
import preferences from './preferences';
import todo from './todo';

const none = () => [];

const complete = (description) => {
  const { fields = {}, groups = {}, sets = [] } = description;
  const combined = [...Object.values(groups).flat(), ...sets];
  return {
    /** What the user calls one, and a number of them. */
    name: () => t`Record`,
    counted: (count) => plural(count, { one: '# record', other: '# records' }),
    /** The rule of each value; `schema` is all of them together. */
    fields,
    schema: z.object(fields),
    /** Values that only make sense together, and so are one field in the document. */
    groups,
    /** Lists of ids, whose members are added and removed independently. */
    sets,
    singles: Object.keys(fields).filter((name) => !combined.includes(name)),
    /** Bookkeeping values, on which devices may differ without a conflict. */
    quiet: [],
    /** For Needs review, each document field's label, or { label, write, isProse, picture }: see words/fieldWords.js. */
    words: () => ({}),
    /** The record's name for its parent's id. */
    parentKey: 'caseId',
    /** Whether it may still be changed once its case is archived. */
    openWhenArchived: false,
    /** For items of the agenda, the group that holds `date` and `time`. */
    dateField: undefined,
    /** A few words that tell this record from others. */
    title: () => '',
    /** Lists are read by status, or by parent, in the order of the sort key. */
    status: () => null,
    sortKey: () => '',
    /** The text that search finds it by. */
    searchText: undefined,
    /** [kind, value] pairs that it can be looked up by. */
    lookups: none,
    /** [kind, scope, name, amount] rows that it adds to the running totals. */
    tallies: none,
    ...description,
  };
};

const descriptions = {
  case: importable(mergeable(legalCase)),
  hearing: importable(detailed(acceptable(hearing))),
  meeting: importable(detailed(acceptable(meeting))),
  deadline: importable(detailed(acceptable(deadline))),
  personalEntry: importable(personalEntry),
  todo,
  note: importable(note),
  attachment,
  contact: importable(mergeable(contact)),
  ledgerEntry,
  header,
  preferences: mergeable(preferences),
  closedDay,
  deadlineSet,
  device,
};

export const ENTITIES = new Map(Object.entries(descriptions).map(([name, description]) => [name, complete(description)]));

// A later version may sync entities that this one does not know. They are stored and passed on untouched.
const UNKNOWN = complete({});

export const describeEntity = (entity) => ENTITIES.get(entity) ?? UNKNOWN;

/** A record that was merged into another lies under that one, and so is deleted, brought back and purged with it. */
export const parentIdOf = (record) => record.mergedInto ?? record[describeEntity(record.entity).parentKey];
