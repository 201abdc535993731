// Why a cell's date or time cannot be read, by what it stands for and its fault. `text` is the cell, quoted.
import { t } from '@lingui/core/macro';

export const DATE_FAULTS = {
  hearing: {
    order: (text) => t`The hearing date ${text} does not have its day and month in the order of the other dates.`,
    dayCount: (text) => t`The hearing date ${text} is a spreadsheet’s count of days. Format the column as dates, and save the file again.`,
    formula: (text) => t`The hearing date ${text} is a formula with no result. Open the workbook in your spreadsheet, and save it again.`,
    notDate: (text) => t`The hearing date ${text} is not a date. Write it like 2031-03-18 or 18 March 2031.`,
  },
  deadline: {
    order: (text) => t`The deadline ${text} does not have its day and month in the order of the other dates.`,
    dayCount: (text) => t`The deadline ${text} is a spreadsheet’s count of days. Format the column as dates, and save the file again.`,
    formula: (text) => t`The deadline ${text} is a formula with no result. Open the workbook in your spreadsheet, and save it again.`,
    notDate: (text) => t`The deadline ${text} is not a date. Write it like 2031-03-18 or 18 March 2031.`,
  },
  limitation: {
    order: (text) => t`The limitation date ${text} does not have its day and month in the order of the other dates.`,
    dayCount: (text) => t`The limitation date ${text} is a spreadsheet’s count of days. Format the column as dates, and save the file again.`,
    formula: (text) => t`The limitation date ${text} is a formula with no result. Open the workbook in your spreadsheet, and save it again.`,
    notDate: (text) => t`The limitation date ${text} is not a date. Write it like 2031-03-18 or 18 March 2031.`,
  },
};

export const TIME_FAULTS = {
  besideDate: {
    utc: (text) => t`The time in ${text} is in UTC, which may not be the court’s time. Export local times, with no zone.`,
    notTime: (text) =>
      t({
        message: `The time in ${text} is not a time. Write it like 09:30 or 2:15 pm.`,
        comment: 'Where the clock has 24 hours, advise two digits for the hour (09:30, 14:15) in place of am and pm',
      }),
    halfOfDay: (text) =>
      t({
        message: `The time in ${text} could be morning or afternoon. Add am or pm.`,
        comment: 'Where the clock has 24 hours, advise two digits for the hour (09:30, 14:15) in place of am and pm',
      }),
  },
  ownColumn: {
    utc: (text) => t`The hearing time ${text} is in UTC, which may not be the court’s time. Export local times, with no zone.`,
    notTime: (text) =>
      t({
        message: `The hearing time ${text} is not a time. Write it like 09:30 or 2:15 pm.`,
        comment: 'Where the clock has 24 hours, advise two digits for the hour (09:30, 14:15) in place of am and pm',
      }),
    halfOfDay: (text) =>
      t({
        message: `The hearing time ${text} could be morning or afternoon. Add am or pm.`,
        comment: 'Where the clock has 24 hours, advise two digits for the hour (09:30, 14:15) in place of am and pm',
      }),
  },
};
