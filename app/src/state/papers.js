// Every paper takes one way: it is read, described, and set out as a page or a mail.
import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { ITEM_KINDS } from '../rules/items';
import { Refusal } from '../rules/refusal';
import { describeChanges } from '../rules/sheet/changes';
import { describeCoverSheet } from '../rules/sheet/cover';
import { describeDailySheet } from '../rules/sheet/daily';
import { describeDeadlineList } from '../rules/sheet/deadlineList';
import { describeCaseHistory } from '../rules/sheet/history';
import { writeMessage } from '../rules/sheet/message';
import { SHEET_OPTIONS_SETTING, sheetOptions } from '../rules/sheet/options';
import { writePage } from '../rules/sheet/page';
import { describeStatement } from '../rules/sheet/statement';
import { describeWeekSheet } from '../rules/sheet/week';
import { listHistoryExtras, listHistoryNotes, readCaseHistory } from '../services/papers/casePapers';
import { readChanges } from '../services/papers/changes';
import { readCoverSheet } from '../services/papers/coverSheet';
import { leavesOutOverdue, readDailySheet, readWeekSheet } from '../services/papers/dailySheet';
import { readDeadlineList } from '../services/papers/deadlineList';
import { readStatement } from '../services/papers/statement';
import { printHtml } from '../services/platform/outgoing/print';
import { SHARE_PDF_HINT, sharePdf } from '../services/platform/outgoing/share';
import { readSetting } from '../services/platform/settings';
import { useFormats, useLocale } from './core/locale';
import { queryHook, withStore } from './core/queries';
import { useSetting } from './core/settings';
import { useToday } from './core/today';
import { useIsPartial } from './download';
import { useComposeMail } from './mail';
import { useToast } from './ui/feedback';

/** A paper is asked for as { kind, ...its subject }. */
const PAPERS = {
  day: { read: readDailySheet, describe: describeDailySheet },
  week: { read: readWeekSheet, describe: describeWeekSheet },
  cover: { read: readCoverSheet, describe: describeCoverSheet },
  history: { read: readCaseHistory, describe: describeCaseHistory },
  statement: { read: readStatement, describe: describeStatement },
  changes: { read: readChanges, describe: describeChanges },
  deadlines: { read: readDeadlineList, describe: describeDeadlineList },
};

const ITEMS = Object.keys(ITEM_KINDS);

const readAsked = (store, asked) => PAPERS[asked.kind].read(store, asked);

// A sync that brings nothing leaves the preview, and the reader's place in it, alone.
const useRead = queryHook((store, asked) => asked && readAsked(store, asked), {
  reads: [...ITEMS, 'todo', 'case', 'note', 'contact', 'ledgerEntry', 'header', 'closedDay', 'preferences'],
});
const useLeavesOutOverdue = queryHook(leavesOutOverdue, { reads: ['deadline'] });

export const useHistoryExtras = queryHook(listHistoryExtras, { reads: ITEMS });
export const useHistoryNotes = queryHook(listHistoryNotes, { reads: [...ITEMS, 'note'] });

/** [options, change(some)]. The options are undefined while loading. */
export const useSheetOptions = () => {
  const [chosen, save] = useSetting(SHEET_OPTIONS_SETTING);
  const { region } = useLocale();
  const options = useMemo(() => (chosen === undefined ? undefined : sheetOptions(chosen, region)), [chosen, region]);
  return [options, (some) => save({ ...chosen, ...some })];
};

export const useOverdueLeftOut = (date) => {
  const [options] = useSheetOptions();
  return useLeavesOutOverdue({ date, today: useToday() }) && options && !options.withDeadlines;
};

/** `complete(asked, options)` adds all else that its reading hangs on. */
const useCompletion = () => {
  const today = useToday();
  const { tag } = useLocale();
  return (asked, { withDeadlines }) => ({ ...asked, today, withDeadlines, localeTag: tag });
};

/** The HTML that Print would print now: undefined while loading, and null when its subject is gone. */
export const usePaperHtml = (asked) => {
  const [options] = useSheetOptions();
  const formats = useFormats();
  const complete = useCompletion();
  const downloading = useIsPartial();
  const read = useRead(options && { ...complete(asked, options), downloading });
  const { describe } = PAPERS[asked.kind];
  return useMemo(() => (read ? writePage(describe(read, options, formats)).html : read), [read, describe, options, formats]);
};

/** { print, email, share }. Each reads the paper afresh. */
export const usePaperOutputs = (asked) => {
  const formats = useFormats();
  const { region } = useLocale();
  const complete = useCompletion();
  const composeMail = useComposeMail();
  const toast = useToast();

  const output = (send) =>
    withStore(async (store) => {
      const options = sheetOptions(await readSetting(SHEET_OPTIONS_SETTING), region);
      const read = await readAsked(store, complete(asked, options));
      if (!read) throw new Refusal(t`This case is no longer in the planner.`);
      const paper = PAPERS[asked.kind].describe(read, options, formats);
      await send(writePage(paper), paper);
    });

  return {
    print: output((page) => printHtml(page)),
    email: output((page, paper) => composeMail({ ...writeMessage(paper), page })),
    share: output((page) => {
      if (SHARE_PDF_HINT) toast(SHARE_PDF_HINT);
      return sharePdf(page);
    }),
  };
};
