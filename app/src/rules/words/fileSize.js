import { Refusal } from '../refusal';

const inMegabytes = (bytes) => `${Math.ceil(bytes / 1e6).toLocaleString('en')} MB`;

export const refuseIfLarger = ({ name, size }, maxBytes) => {
  if (size > maxBytes) throw new Refusal(`“${name}” is too large: ${inMegabytes(size)}, and the limit is ${inMegabytes(maxBytes)}.`);
};
