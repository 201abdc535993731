import * as review from '../services/review';
import * as keptAside from '../services/sync/keptAside';
import { queryHook, withStore } from './store';

export const useReviewCount = queryHook(review.countReview);
export const useReview = queryHook(review.listReview);

export const keepValue = withStore(review.keepValue);
export const reopenConflict = withStore(review.reopenConflict);
export const keepContested = withStore(review.keepContested);
export const deleteContested = withStore(review.deleteContested);
export const dismissArrival = withStore(review.dismissArrival);
export const unarchiveFor = withStore(review.unarchiveFor);
export const retryParked = withStore(review.retryParked);
export const replaceDamaged = withStore(keptAside.replaceDamaged);
