import { Refusal } from '../refusal';

const inMegabytes = (bytes) => `${Math.ceil(bytes / 1e6).toLocaleString('en')} MB`;

export const describeSize = (bytes) => (bytes < 1e6 ? `${Math.floor(bytes / 1000)} kB` : `${(bytes / 1e6).toFixed(1)} MB`);

export const refuseIfLarger = ({ name, size }, maxBytes) => {
  if (size > maxBytes) throw new Refusal(`“${name}” is too large: ${inMegabytes(size)}, and the limit is ${inMegabytes(maxBytes)}.`);
};
