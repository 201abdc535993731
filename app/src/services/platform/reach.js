import { Linking } from 'react-native';
import { mailAddress, phoneAddress } from '../../rules/reach';
import { Refusal } from '../../rules/refusal';

const open = (address, failure) =>
  Linking.openURL(address).catch(() => {
    throw new Refusal(failure);
  });

export const callContact = ({ phone }) => open(phoneAddress(phone), `This device cannot make calls. The number is ${phone}.`);

export const writeToContact = ({ email }) => open(mailAddress(email), 'No mail account configured');
