// The one upgrade from format 1, which releases 1.0.0 and 1.1.0 wrote. It runs wherever such data enters: the store, pulled rows
// and snapshots. It is no edit: each value stays in the edit that wrote it, so devices that each upgrade a copy agree.
import identity from 'lodash/identity';
import { DOCUMENT_FORMAT, newDocument } from '../documents/document';
import { documentFromText, documentToText, formatOfText } from '../documents/documentText';
import { applyPlan, planRestore, restoreStamp } from '../documents/restore';
import { toSnapshotRecord } from '../documents/snapshot';
import { untoldOfHearing, upgradeHearing } from './hearings';
import { joinPreferences, upgradePreferences } from './preferences';
import { upgradeTie } from './ties';

export const OLD_FORMAT = 1;

/** By entity, `(document, id)` gives the document as it is written today. */
const UPGRADES = { deadline: upgradeTie, hearing: upgradeHearing, preferences: upgradePreferences };

/** `{ document, text }` in today's format, from a row's `text` in either. */
export const readDocument = ({ id, entity, text }) => {
  if (formatOfText(text) !== OLD_FORMAT) return { document: documentFromText(text), text };
  const document = { ...(UPGRADES[entity] ?? identity)(documentFromText(text, identity), id), format: DOCUMENT_FORMAT };
  return { document, text: documentToText(document) };
};

const upgradeSnapshotRecord = (record) => {
  const { id, entity, parent, createdAt } = record;
  if (!UPGRADES[entity] || entity === 'preferences') return record;
  const document = applyPlan(newDocument(parent, createdAt), planRestore(undefined, record), restoreStamp('', createdAt, createdAt));
  const upgraded = toSnapshotRecord({ id, entity, document: UPGRADES[entity](document, id) });
  return entity === 'hearing' ? { ...upgraded, untold: untoldOfHearing(record) } : upgraded;
};

/** Gives `upgrade(records, isLast)`, to be called with each part of one old snapshot in turn. */
export const snapshotUpgrader = () => {
  const join = joinPreferences();
  return (records, isLast) => join(records.map(upgradeSnapshotRecord), isLast);
};
