import { useMemo } from 'react';
import { writeMessage } from '../rules/sheet/message';
import { describeSheet } from '../rules/sheet/model';
import { SHEET_OPTIONS_SETTING, sheetOptions } from '../rules/sheet/options';
import { writePage } from '../rules/sheet/page';
import { ACCOUNT_SETTING } from '../services/cloud/session';
import { leavesOutOverdue, readSheetDay } from '../services/papers/dailySheet';
import { printHtml } from '../services/platform/print';
import { readSetting } from '../services/platform/settings';
import { SHARE_PDF_HINT, sharePdf } from '../services/platform/share';
import { useFormats, useLocale } from './core/locale';
import { queryHook, withStore } from './core/queries';
import { useSetting } from './core/settings';
import { useToday } from './core/today';
import { useComposeMail } from './mail';
import { useToast } from './ui/feedback';

const readDay = async (store, date) => ({ signedIn: Boolean(await readSetting(ACCOUNT_SETTING)), ...(await readSheetDay(store, date)) });

const useDay = queryHook(readDay);
const useLeavesOutOverdue = queryHook(leavesOutOverdue);

export const useOverdueLeftOut = (date) => useLeavesOutOverdue({ date, today: useToday() });

/** [options, change(some)]. The options are undefined while loading. */
export const useSheetOptions = () => {
  const [chosen, save] = useSetting(SHEET_OPTIONS_SETTING);
  const { region } = useLocale();
  const options = useMemo(() => (chosen === undefined ? undefined : sheetOptions(chosen, region)), [chosen, region]);
  return [options, (some) => save({ ...chosen, ...some })];
};

/** The HTML that Print would print now. */
export const useSheetHtml = (date, options) => {
  const day = useDay(date);
  const formats = useFormats();
  return useMemo(() => day && options && writePage(describeSheet(day, options, formats)).html, [day, options, formats]);
};

/** { print, email, share }. Each reads the day afresh. */
export const useSheetOutputs = (date) => {
  const formats = useFormats();
  const { region } = useLocale();
  const composeMail = useComposeMail();
  const toast = useToast();

  const output = (send) =>
    withStore(async (store) => {
      const options = sheetOptions(await readSetting(SHEET_OPTIONS_SETTING), region);
      const sheet = describeSheet(await readDay(store, date), options, formats);
      await send(writePage(sheet), sheet, options);
    });

  return {
    print: output((page) => printHtml(page)),
    email: output((page, sheet, { recipients }) => composeMail({ ...writeMessage(sheet), to: recipients, page })),
    share: output((page) => {
      if (SHARE_PDF_HINT) toast(SHARE_PDF_HINT);
      return sharePdf(page);
    }),
  };
};
