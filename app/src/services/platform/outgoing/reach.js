import { t } from '@lingui/core/macro';
import { Linking, Platform } from 'react-native';
import { mailAddress } from '../../../rules/reach';
import { Refusal } from '../../../rules/refusal';

const open = (address, failure) =>
  Linking.openURL(address).catch(() => {
    throw new Refusal(failure);
  });

/** Takes one of a contact's `phoneNumbers`. */
export const callContact = ({ written, address }) => open(address, t`This device cannot make calls. The number is ${written}.`);

export const writeToContact = ({ email }) => open(mailAddress(email), t`No mail account configured`);

/** Opens the phone's messages on `text`, to a number if there is one. A message cannot go to an extension. */
export const textContact = ({ address = '' }, text) => {
  const number = address.replace(/^tel:|,.*/g, '');
  return open(`sms:${number}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`, t`This device cannot send text messages.`);
};
