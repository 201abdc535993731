// PLACEHOLDER
const SampleNotice = () => null;

export default SampleNotice;
