import * as review from '../services/planner/review';
import * as answers from '../services/planner/reviewAnswers';
import * as keptAside from '../services/sync/keptAside';
import { queryHook, withStore } from './core/queries';

export const useReviewCount = queryHook(review.countReview);
export const useReview = queryHook(review.listReview);

export const keepValue = withStore(answers.keepValue);
export const reopenConflict = withStore(answers.reopenConflict);
export const keepContested = withStore(answers.keepContested);
export const deleteContested = withStore(answers.deleteContested);
export const dismissArrival = withStore(answers.dismissArrival);
export const unarchiveFor = withStore(answers.unarchiveFor);
export const retryParked = withStore(answers.retryParked);
export const replaceDamaged = withStore(keptAside.replaceDamaged);
