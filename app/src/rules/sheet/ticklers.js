import { t } from '@lingui/core/macro';
import { describeTickler } from '../deadlines/ticklers';
import { flagsOf } from '../items/flags';
import { titleOf } from '../words/fieldWords';
import { joinParts } from '../words/text';
import { isolate } from './direction';

/** A row of the form 'line' for what is not listed under a date of its own. */
export const describeUndated = ({ item, legalCase }, own, formats) => ({
  form: 'line',
  isDated: true,
  title: isolate(titleOf(item)),
  subtitle: isolate(legalCase?.title),
  caseNumber: isolate(legalCase?.number),
  ticked: false,
  flags: flagsOf({ item, legalCase }, formats).map(({ label }) => label),
  where: [],
  facts: [],
  notes: [],
  ...own,
});

/** For the sheet of `date`. */
export const describeTicklers = (ticklers, date, formats) =>
  ticklers.map((tickler) => {
    const { kind, caseTitle, due } = describeTickler(tickler, formats);
    const said = joinParts(due, tickler.date < date && t`Since ${{ date: formats.date(tickler.date) }}`);
    return describeUndated(tickler, { from: kind, isDated: false, subtitle: isolate(caseTitle), ticked: tickler.done, said }, formats);
  });
