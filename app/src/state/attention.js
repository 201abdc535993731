import { countAttention, listAttention, MOST_COUNTED, putOffUntil as putOff } from '../services/planner/attention';
import { action, queryHook } from './core/queries';

export const useAttentionCounts = queryHook(countAttention);

export const useAttentionList = queryHook(listAttention);

export const putOffUntil = action(putOff);

export const countLabel = (count) => (count > MOST_COUNTED ? `${MOST_COUNTED}+` : count);
