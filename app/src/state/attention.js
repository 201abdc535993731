import { countAttention, listAttention, MOST_COUNTED, putOffUntil as putOff } from '../services/attention';
import { action, queryHook } from './store';

// The store answers one query at a time, so the Agenda's count lets the day go first.
const DAY_GOES_FIRST_MS = 200;

export const useAttentionTotal = queryHook(async (store, today) => {
  await new Promise((resolve) => setTimeout(resolve, DAY_GOES_FIRST_MS));
  return (await countAttention(store, today)).total;
});

export const useAttentionCounts = queryHook(countAttention);

export const useAttentionList = queryHook(listAttention);

export const putOffUntil = action(putOff);

export const countLabel = (count) => (count > MOST_COUNTED ? `${MOST_COUNTED}+` : count);
