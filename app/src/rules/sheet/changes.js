// The lines of History between two dates. A row of the form 'change' is { time, device, kind, title, caseNumber, subtitle, flags },
// with what `describeLine` gives.
import { plural, t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import omit from 'lodash/omit';
import { wallClockAt } from '../calendar/dates';
import { describePeriod } from '../calendar/periods';
import { describeEntity } from '../entities';
import { SAID_IN } from '../hearings';
import { describeLine } from '../history/words';
import { isSample } from '../sample';
import { titleOf } from '../words/fieldWords';
import { describeRange } from '../words/spans';
import { joinParts } from '../words/text';
import { asFact, isolate } from './direction';
import { aboutCase, finishPaper } from './model';

const describeChange = (line, { legalCase, related }, formats) => {
  const { item, at, device } = line;
  const kind = describeEntity(item.entity).name();
  const isPersonal = item.entity === 'personalEntry';
  const isOtherCase = item.entity === 'case' && !related[item.id];
  const title = isPersonal || isOtherCase ? kind : titleOf(item);
  const itsCase = legalCase ? undefined : related[item.caseId];
  const { date, time } = wallClockAt(at);
  return {
    form: 'change',
    date,
    time: formats.time(time),
    device: isolate(device),
    kind: joinParts(title !== kind && kind, item.date && formats.date(item.date)),
    title: isolate(title),
    caseNumber: isolate(itsCase?.number),
    subtitle: isolate(itsCase?.title),
    flags: isSample(item) ? [t`Sample`] : [],
    ...describeLine(isPersonal ? { ...line, changes: omit(line.changes, Object.values(SAID_IN)) } : line, { formats, related }),
  };
};

/** `read` is what `readChanges` gives. */
export const describeChanges = (read, options, formats) => {
  const { legalCase, period, lines, isCut } = read;
  const days = groupBy(
    lines.map((line) => describeChange(line, read, formats)),
    'date'
  );
  const [span, dates] = [describePeriod(period, formats), describeRange(period.from, period.to)];
  const [title, count] = [t`Changes`, lines.length];
  const about = legalCase
    ? aboutCase(title, legalCase, dates)
    : { title, name: `${title} ${dates}`, subject: asFact({ label: title, text: span }), heading: span, warnings: [] };
  return finishPaper(
    {
      ...about,
      summary: joinParts(legalCase && span, plural(count, { one: '# change', other: '# changes' })),
      warnings: [
        ...about.warnings,
        isCut &&
          plural(count, {
            one: 'Only # change fits on one paper, and there are more. Choose fewer days, or one case.',
            other: 'Only # changes fit on one paper, and there are more. Choose fewer days, or one case.',
          }),
      ],
      layout: 'changes',
      heads: lines.length > 0 && { when: t`Time`, what: t`Item`, result: t({ message: 'Change', context: 'what was changed' }) },
      sections: lines.length
        ? Object.entries(days).map(([date, rows]) => ({ heading: formats.longDate(date), rows }))
        : [{ rows: [{ form: 'remark', text: t`No changes`, isAlone: true }] }],
      closing: [
        t`End of changes`,
        t`This lists what the planner on this device holds. It lacks items that have been purged, 90 days after they were deleted, and it is not tamper-proof.`,
      ],
    },
    read,
    options,
    formats
  );
};
