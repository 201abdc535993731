import NeedsReview from './NeedsReview';

export default { NeedsReview };
