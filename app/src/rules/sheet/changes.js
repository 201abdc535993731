// The lines of History between two dates. A row of the form 'change' is { time, device, kind, title, caseNumber, subtitle, flags },
// with what `describeLine` gives.
import groupBy from 'lodash/groupBy';
import omit from 'lodash/omit';
import upperFirst from 'lodash/upperFirst';
import { wallClockAt } from '../calendar/dates';
import { describePeriod } from '../calendar/periods';
import { describeEntity } from '../entities';
import { SAID_IN } from '../hearings';
import { describeLine } from '../history/words';
import { isSample } from '../sample';
import { titleOf } from '../words/fieldWords';
import { joinParts, plural } from '../words/text';
import { isolate } from './direction';
import { aboutCase, finishPaper } from './model';

const LIMITS =
  'This lists what the planner on this device holds. It lacks items that have been purged, 90 days after they were deleted, and it is not tamper-proof.';

const describeChange = (line, { legalCase, related }, formats) => {
  const { item, at, device } = line;
  const kind = upperFirst(describeEntity(item.entity).label);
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
    flags: isSample(item) ? ['Sample'] : [],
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
  const [span, dates] = [describePeriod(period, formats), `${period.from} to ${period.to}`];
  const about = legalCase
    ? aboutCase('Changes', legalCase, dates)
    : { title: 'Changes', name: `Changes ${dates}`, subject: `Changes: ${span}`, heading: span, warnings: [] };
  return finishPaper(
    {
      ...about,
      summary: joinParts(legalCase && span, plural(lines.length, 'change')),
      warnings: [
        ...about.warnings,
        isCut && `Only ${plural(lines.length, 'change')} fit on one paper, and there are more. Choose fewer days, or one case.`,
      ],
      layout: 'changes',
      heads: lines.length > 0 && { when: 'Time', what: 'Item', result: 'Change' },
      sections: lines.length
        ? Object.entries(days).map(([date, rows]) => ({ heading: formats.longDate(date), rows }))
        : [{ rows: [{ form: 'remark', text: 'No changes', isAlone: true }] }],
      closing: ['End of changes', LIMITS],
    },
    read,
    options,
    formats
  );
};
