// The one description of a paper. The page and the mail only set it out.
//
// A paper has a `name` for its file, a `title` that says what it is, a `heading`, a mail's `subject` and whom it goes `to`, and any
// of a `summary`, `facts`, `warnings` and column `heads`. Its `sections` are [{ heading, rows }], and a row's `form` is 'block' or
// 'line' (see items.js), 'figures' (see statement.js), 'change' (see changes.js) or 'remark' ({ text }).
// Its `layout` names its columns' widths.
import { plural, t } from '@lingui/core/macro';
import countBy from 'lodash/countBy';
import { describeEntity } from '../entities';
import { ITEM_KINDS } from '../items';
import { isSample } from '../sample';
import { currentLanguage } from '../words/languages';
import { joinParts } from '../words/text';
import { asFact, isolate, labelled } from './direction';
import { letterheadOf } from './letterhead';

const isolateLetterhead = ({ heading, under, reach, logo }) => ({
  heading: isolate(heading),
  under: isolate(under),
  reach: reach.map(isolate),
  logo,
});

const describeSync = ({ signedIn, lastSyncedAt }, formats) =>
  signedIn && (lastSyncedAt ? t`This device last synced ${{ moment: formats.instant(lastSyncedAt) }}` : t`This device has not synced yet`);

/** Completes a paper with what all share. `read` is what `readPaper` gives, and `options` what `sheetOptions` does. */
export const finishPaper = ({ facts = [], warnings = [], to = [], closing = [], ...own }, read, options, formats) => ({
  ...own,
  facts,
  to,
  letterhead: isolateLetterhead(letterheadOf(read.header)),
  size: options.paper,
  language: currentLanguage(),
  warnings: [read.isIncomplete && t`This device is still downloading the planner, so this may be incomplete.`, ...warnings].filter(Boolean),
  closing: joinParts(
    ...closing,
    t({ message: `Made ${{ moment: formats.instant(read.readAt) }}`, comment: 'When a paper was made' }),
    describeSync(read, formats)
  ),
});

export const countItems = (count) => plural(count, { one: '# item', other: '# items' });

/** "2 hearings · 1 meeting", of rows that have their `entity`. One that keeps its kind to itself is not counted by it. */
export const summarise = (rows) => {
  const { unnamed, off, ...counts } = countBy(rows, ({ isOff, kind, entity }) => (isOff ? 'off' : kind ? entity : 'unnamed'));
  return joinParts(
    ...Object.keys(ITEM_KINDS).map((entity) => counts[entity] && describeEntity(entity).counted(counts[entity])),
    unnamed && plural(unnamed, { one: '# other engagement', other: '# other engagements' }),
    off && plural(off, { one: '# postponed or cancelled', other: '# postponed or cancelled' })
  );
};

/** What heads a paper about one case. The date comes before the case in its name, where no length of title can cut it off. */
export const aboutCase = (title, legalCase, today) => ({
  title,
  name: `${title} ${today} ${legalCase.title}`,
  subject: asFact({ label: title, text: isolate(legalCase.title) }),
  heading: isolate(legalCase.title),
  facts: labelled([
    [t`Case number`, isolate(legalCase.number)],
    [t`Our reference`, isolate(legalCase.reference)],
    [t`Court`, isolate(legalCase.court)],
    [t`Judge`, isolate(legalCase.judge)],
    [t`Client`, isolate(legalCase.client)],
    [t`Our side`, isolate(legalCase.ourSide)],
    [t`Opposing party`, isolate(legalCase.opposingParty)],
    [t`Stage`, isolate(legalCase.stage)],
  ]),
  warnings: isSample(legalCase) ? [t`Sample: this case is made up.`] : [],
});

/** A closed day's name. A weekend that is nothing more has none. */
export const describeClosing = (closed) => closed && (closed.name || !closed.weekend) && joinParts(t`Court closed`, isolate(closed.name));
