import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Shortcut from '../../components/controls/Shortcut';
import { phoneNumbers } from '../../rules/reach';
import { callContact, writeToContact } from '../../state/contacts';
import { useChooseNumber } from '../../state/ui/useChooseNumber';

export const CallButton = ({ contact, name = t`Call ${{ name: contact.name }}` }) => {
  const chooseNumber = useChooseNumber();
  const call = async () => {
    const number = await chooseNumber(contact);
    if (number) await callContact(number);
  };
  return <Shortcut icon="phone-outline" label={t`Call`} name={name} onPress={call} />;
};

/** Call and e-mail, for a Row's `trailing`. */
const ReachButtons = ({ contact }) => (
  <Line>
    {phoneNumbers(contact.phone).length > 0 && <CallButton contact={contact} />}
    {Boolean(contact.email) && (
      <Shortcut icon="email-outline" label={t`E-mail`} name={t`E-mail ${{ name: contact.name }}`} onPress={() => writeToContact(contact)} />
    )}
  </Line>
);

const Line = styled.View`
  flex-direction: row;
`;

export default ReachButtons;
