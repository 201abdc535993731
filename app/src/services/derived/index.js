// What features add to the store. A derivation has any of:
//   schema                      its CREATE statements, for tables or for indexes on `records`
//   link(tx, changes, include)  runs before the rows are written, and may add to each `after` what hangs on other records.
//                               `await include(ids)` appends those records to `changes`, derived anew from their documents.
//                               It may give `finish(change)`, for the records that a later link includes.
//   update(tx, changes)         runs after the rows are written, in the order of the list below
//   entities                    if all its rows are about some kinds of record: to fill it again, only those are read
// A change is { key, id, entity, before, after }. Either record may be missing or deleted, and records arrive in any order.
// None of this needs a migration: see store/rebuild.js. Each default import here gets a digest under its name.
import nextHearings from '../upgrade/nextHearings';
import agenda from './agenda';
import caseRows from './caseRows';
import deadlines from './deadlines';
import hearingLinks from './hearingLinks';
import { hearingWriteRules } from './hearings';
import history from './history';
import lookups from './lookups';
import merges from './merges';
import records from './records';
import reminders from './reminders';
import search from './search';
import totals from './totals';
import watchList from './watchList';

/** The links, and the tables that any derivation may read. If one of these changes, everything is rebuilt. */
const GROUND = { records, merges, nextHearings, hearingLinks, lookups };

/** Each reads only the ground and its own tables, and so can be rebuilt alone. */
export const TABLES = { agenda, caseRows, history, search, reminders, totals, watchList, deadlines };

export const DERIVATIONS = { ...GROUND, ...TABLES };

const USUAL_RULES = {
  /** `(record)` gives the id of a sibling that this one carries on from. Like a parent, it cannot stay deleted while this one is live. */
  follows: undefined,
  /** `(record)` says whether it must reach the server after the record that carries it on. */
  isPushedLate: undefined,
  /** `(draft, record)`, with the record as it was before. Each may refuse, or make further edits. */
  beforeRemove: () => {},
  beforeUndelete: () => {},
};

const WRITE_RULES = { hearing: { ...USUAL_RULES, ...hearingWriteRules } };

export const writeRulesOf = (entity) => WRITE_RULES[entity] ?? USUAL_RULES;
