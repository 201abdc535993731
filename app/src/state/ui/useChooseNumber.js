import { t } from '@lingui/core/macro';
import { phoneNumbers } from '../../rules/reach';
import { useAsk } from './feedback';

/** `await choose(contact)` gives one of its `phoneNumbers`, asking where there are several: {} if it has none, and undefined if none is chosen. */
export const useChooseNumber = () => {
  const ask = useAsk();
  return async (contact) => {
    const numbers = phoneNumbers(contact?.phone);
    if (numbers.length < 2) return numbers[0] ?? {};
    return ask({ title: t`Which number?`, message: contact.phone, choices: numbers.map((value) => ({ label: value.written, value })) });
  };
};
