import { Linking, Platform } from 'react-native';
import { mailAddress, phoneAddress } from '../../../rules/reach';
import { Refusal } from '../../../rules/refusal';

const open = (address, failure) =>
  Linking.openURL(address).catch(() => {
    throw new Refusal(failure);
  });

export const callContact = ({ phone }) => open(phoneAddress(phone), `This device cannot make calls. The number is ${phone}.`);

export const writeToContact = ({ email }) => open(mailAddress(email), 'No mail account configured');

/** Opens the phone's messages on `text`, to a number if there is one. A message cannot go to an extension. */
export const textContact = ({ phone }, text) => {
  const number = phoneAddress(phone)?.replace(/^tel:|,.*/g, '') ?? '';
  return open(`sms:${number}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`, 'This device cannot send text messages.');
};
