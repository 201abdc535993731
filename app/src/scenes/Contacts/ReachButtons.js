import styled from 'styled-components/native';
import Shortcut from '../../components/controls/Shortcut';
import { phoneAddress } from '../../rules/reach';
import { callContact, writeToContact } from '../../state/contacts';

/** Call and e-mail, for a Row's `trailing`. */
const ReachButtons = ({ contact }) => (
  <Line>
    {Boolean(phoneAddress(contact.phone)) && (
      <Shortcut icon="phone-outline" label="Call" name={`Call ${contact.name}`} onPress={() => callContact(contact)} />
    )}
    {Boolean(contact.email) && (
      <Shortcut icon="email-outline" label="E-mail" name={`E-mail ${contact.name}`} onPress={() => writeToContact(contact)} />
    )}
  </Line>
);

const Line = styled.View`
  flex-direction: row;
`;

export default ReachButtons;
