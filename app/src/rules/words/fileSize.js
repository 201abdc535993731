import { t } from '@lingui/core/macro';
import { Refusal } from '../refusal';
import { numeral } from './phrases';

const tenths = (number) => numeral(number, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

const inMegabytes = (bytes) => t`${{ size: numeral(Math.ceil(bytes / 1e6)) }} MB`;

export const describeSize = (bytes) => {
  if (bytes < 1e6) return t`${{ size: bytes && Math.max(1, Math.floor(bytes / 1000)) }} kB`;
  return bytes < 1e9 ? t`${{ size: tenths(bytes / 1e6) }} MB` : t`${{ size: tenths(bytes / 1e9) }} GB`;
};

export const refuseIfLarger = ({ name, size }, maxBytes) => {
  if (size > maxBytes)
    throw new Refusal(t`“${name}” is too large: ${{ size: inMegabytes(size) }}, and the limit is ${{ limit: inMegabytes(maxBytes) }}.`);
};
