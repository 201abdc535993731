// PLACEHOLDER
const SampleOffer = () => null;

export default SampleOffer;
