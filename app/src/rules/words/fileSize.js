import { Refusal } from '../refusal';

const inMegabytes = (bytes) => `${Math.ceil(bytes / 1e6).toLocaleString('en')} MB`;

export const describeSize = (bytes) => {
  if (bytes < 1e6) return `${bytes && Math.max(1, Math.floor(bytes / 1000))} kB`;
  return bytes < 1e9 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
};

export const refuseIfLarger = ({ name, size }, maxBytes) => {
  if (size > maxBytes) throw new Refusal(`“${name}” is too large: ${inMegabytes(size)}, and the limit is ${inMegabytes(maxBytes)}.`);
};
