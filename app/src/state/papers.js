// Every paper takes one way: it is read, described, and set out as a page or a mail.
import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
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
import { currentLanguage, loadLanguage } from '../rules/words/languages';
import { languageOfReader, writeIn } from '../rules/words/readers';
import { listHistoryExtras, listHistoryNotes, readCaseHistory } from '../services/papers/casePapers';
import { readChanges } from '../services/papers/changes';
import { readCoverSheet } from '../services/papers/coverSheet';
import { leavesOutOverdue, readDailySheet, readWeekSheet } from '../services/papers/dailySheet';
import { readDeadlineList } from '../services/papers/deadlineList';
import { readStatement } from '../services/papers/statement';
import { printHtml } from '../services/platform/outgoing/print';
import { sharePdf, sharePdfHint } from '../services/platform/outgoing/share';
import { readSetting } from '../services/platform/settings';
import { useLocale } from './core/locale';
import { queryHook, withStore } from './core/queries';
import { useSetting } from './core/settings';
import { useToday } from './core/today';
import { useIsPartial } from './download';
import { useComposeMail } from './mail';
import { rememberLanguage } from './readers';
import { useToast } from './ui/feedback';

/**
 * A paper is asked for as { kind, language?, ...its subject }. Its language is remembered with the contact that is its `reader`, or
 * where it `isDiary` with this device's options.
 */
const PAPERS = {
  day: { read: readDailySheet, describe: describeDailySheet, isDiary: true },
  week: { read: readWeekSheet, describe: describeWeekSheet, isDiary: true },
  cover: { read: readCoverSheet, describe: describeCoverSheet, reader: 'colleague' },
  history: { read: readCaseHistory, describe: describeCaseHistory },
  statement: { read: readStatement, describe: describeStatement, reader: 'clientContact' },
  changes: { read: readChanges, describe: describeChanges },
  deadlines: { read: readDeadlineList, describe: describeDeadlineList },
};

const ITEMS = Object.keys(ITEM_KINDS);

const readAsked = async (store, asked) => {
  const paper = PAPERS[asked.kind];
  const read = await paper.read(store, asked);
  if (!read) return null;
  const reader = read[paper.reader];
  const language = languageOfReader(reader ?? asked);
  await loadLanguage(language);
  return { ...read, readerId: reader?.id, language };
};

/** What `write(paper)` makes of a paper that has been read, all in its language. */
const setOut = ({ kind, read, options, locale }, write) =>
  writeIn(read.language, locale, (formats) => write(PAPERS[kind].describe(read, options, formats)));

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

export const readLeftOutAhead = useLeavesOutOverdue.readAhead;

export const useOverdueLeftOut = (date) => {
  const [options] = useSheetOptions();
  return useLeavesOutOverdue({ date, today: useToday() }) && options && !options.withDeadlines;
};

/** `complete(asked, options)` adds all else that its reading hangs on. */
const useCompletion = () => {
  const today = useToday();
  const { tag } = useLocale();
  return (asked, { withDeadlines, language }) => ({
    ...asked,
    today,
    withDeadlines,
    localeTag: tag,
    ...(PAPERS[asked.kind].isDiary && { language }),
  });
};

/** { print, email, share }. Each reads the paper afresh. */
export const usePaperOutputs = (asked) => {
  const locale = useLocale();
  const complete = useCompletion();
  const composeMail = useComposeMail();
  const toast = useToast();

  const output = (write, send) =>
    withStore(async (store) => {
      const options = sheetOptions(await readSetting(SHEET_OPTIONS_SETTING), locale.region);
      const read = await readAsked(store, complete(asked, options));
      if (!read) throw new Refusal(t`This case is no longer in the planner.`);
      await send(setOut({ kind: asked.kind, read, options, locale }, write));
    });

  return {
    print: output(writePage, printHtml),
    email: output((paper) => ({ ...writeMessage(paper), page: writePage(paper) }), composeMail),
    share: output(writePage, (page) => {
      if (sharePdfHint) toast(sharePdfHint());
      return sharePdf(page);
    }),
  };
};

/**
 * { html, language, chooseLanguage, outputs }. The HTML is what Print would print now: undefined while loading, and null when its
 * subject is gone.
 */
export const usePaper = (subject) => {
  const [options, change] = useSheetOptions();
  const [languageForNow, setLanguageForNow] = useState();
  const asked = { ...subject, language: languageForNow };
  const { kind } = subject;
  const locale = useLocale();
  const complete = useCompletion();
  const downloading = useIsPartial();
  const read = useRead(options && { ...complete(asked, options), downloading });
  const html = useMemo(() => read && setOut({ kind, read, options, locale }, writePage).html, [kind, read, options, locale]);

  const chooseLanguage = (language) => {
    if (read.readerId) return rememberLanguage([read.readerId], language);
    if (PAPERS[kind].isDiary) return change({ language: language === currentLanguage() ? null : language });
    return setLanguageForNow(language);
  };
  return { html, language: read?.language, chooseLanguage, outputs: usePaperOutputs(asked) };
};
