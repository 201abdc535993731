// PLACEHOLDER
const ReviewNotice = () => null;

export default ReviewNotice;
