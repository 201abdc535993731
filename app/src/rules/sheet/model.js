// The one description of a paper. The page and the mail only set it out.
//
// A paper has a `name` for its file, a `title` that says what it is, a `heading`, a mail's `subject` and whom it goes `to`, and any
// of a `summary`, `facts`, `warnings` and column `heads`. Its `sections` are [{ heading, rows }], and a row's `form` is 'block' or
// 'line' (see items.js), 'figures' (see statement.js), 'change' (see changes.js) or 'remark' ({ text }).
// Its `layout` names its columns' widths.
import countBy from 'lodash/countBy';
import { pluralOf } from '../calendar/load';
import { describeEntity } from '../entities';
import { ITEM_KINDS } from '../items';
import { isSample } from '../sample';
import { joinParts, plural } from '../words/text';
import { isolate, labelled } from './direction';
import { letterheadOf } from './letterhead';

const STILL_DOWNLOADING = 'This device is still downloading the planner, so this may be incomplete.';

const isolateLetterhead = ({ heading, under, reach, logo }) => ({
  heading: isolate(heading),
  under: isolate(under),
  reach: reach.map(isolate),
  logo,
});

const describeSync = ({ signedIn, lastSyncedAt }, formats) =>
  signedIn && (lastSyncedAt ? `This device last synced ${formats.instant(lastSyncedAt)}` : 'This device has not synced yet');

/** Completes a paper with what all share. `read` is what `readPaper` gives, and `options` what `sheetOptions` does. */
export const finishPaper = ({ facts = [], warnings = [], to = [], closing = [], ...own }, read, options, formats) => ({
  ...own,
  facts,
  to,
  letterhead: isolateLetterhead(letterheadOf(read.header)),
  size: options.paper,
  warnings: [read.isIncomplete && STILL_DOWNLOADING, ...warnings].filter(Boolean),
  closing: joinParts(...closing, `Made ${formats.instant(read.readAt)}`, describeSync(read, formats)),
});

/** "2 hearings · 1 meeting", of rows that have their `entity`. One that keeps its kind to itself is not counted by it. */
export const summarise = (rows) => {
  const counts = countBy(rows, ({ isOff, kind, entity }) => (isOff ? 'off' : kind ? entity : 'unnamed'));
  return joinParts(
    ...Object.keys(ITEM_KINDS).map((entity) => counts[entity] && plural(counts[entity], describeEntity(entity).label, pluralOf(entity))),
    counts.unnamed && plural(counts.unnamed, 'other engagement'),
    counts.off && `${counts.off} postponed or cancelled`
  );
};

/** What heads a paper about one case. The date comes before the case in its name, where no length of title can cut it off. */
export const aboutCase = (title, legalCase, today) => ({
  title,
  name: `${title} ${today} ${legalCase.title}`,
  subject: `${title}: ${isolate(legalCase.title)}`,
  heading: isolate(legalCase.title),
  facts: labelled([
    ['Case number', isolate(legalCase.number)],
    ['Our reference', isolate(legalCase.reference)],
    ['Court', isolate(legalCase.court)],
    ['Judge', isolate(legalCase.judge)],
    ['Client', isolate(legalCase.client)],
    ['Our side', isolate(legalCase.ourSide)],
    ['Opposing party', isolate(legalCase.opposingParty)],
    ['Stage', isolate(legalCase.stage)],
  ]),
  warnings: isSample(legalCase) ? ['Sample: this case is made up.'] : [],
});

/** A closed day's name. A weekend that is nothing more has none. */
export const describeClosing = (closed) => closed && (closed.name || !closed.weekend) && joinParts('Court closed', isolate(closed.name));
