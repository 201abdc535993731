import { ENTITIES } from '../rules/entities';
import * as review from '../services/planner/review';
import * as answers from '../services/planner/reviewAnswers';
import * as keptAside from '../services/sync/keptAside';
import { SYNC_TOPIC } from '../services/sync/position';
import { queryHook, withStore } from './core/queries';

const reads = [...ENTITIES.keys(), SYNC_TOPIC];

export const useReviewCount = queryHook(review.countReview, { reads });
export const useReview = queryHook(review.listReview, { reads });

export const keepValue = withStore(answers.keepValue);
export const keepContested = withStore(answers.keepContested);
export const deleteContested = withStore(answers.deleteContested);
export const dismissArrival = withStore(answers.dismissArrival);
export const unarchiveFor = withStore(answers.unarchiveFor);
export const retryParked = withStore(answers.retryParked);
export const replaceDamaged = withStore(keptAside.replaceDamaged);
