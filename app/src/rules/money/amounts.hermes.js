import attempt from 'lodash/attempt';
import { readAmount, writeAmount } from './amounts';

const TYPED = ['1,500.00', '1.500,00', '1 500', '0.1', '1,000,000,000.00', '١٢٣', '12,34,567.50', '1e3', '-5'];

export const amounts = () =>
  ['.', ','].flatMap((decimalSeparator) =>
    ['GBP', 'JPY', 'KWD'].map((currency) => [
      writeAmount(1e11, currency, { decimalSeparator }),
      TYPED.map((typed) => String(attempt(readAmount, typed, currency, { tag: 'en-GB', decimalSeparator }))),
    ])
  );
