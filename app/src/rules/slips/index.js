// A slip is an item on the wrong case or of the wrong kind, or a case or contact that was entered twice.
import { t } from '@lingui/core/macro';
import { SERIES_VALUES } from '../entities/parts/series';
import { Refusal } from '../refusal';
import { titleOf } from '../words/fieldWords';

export const LEFT_ITS_SERIES = Object.fromEntries(SERIES_VALUES.map((name) => [name, null]));

/** Refuses a record on which devices disagree: on its fate, and on this `field` or, with none given, on any. */
export const requireSettled = (record, field) => {
  if (record.dispute || record.contested || (field ? record.conflicts?.[field] : record.conflicts)) {
    throw new Refusal(t`Your devices disagree on “${{ title: titleOf(record) }}”. Settle that first, under Needs review.`);
  }
};
