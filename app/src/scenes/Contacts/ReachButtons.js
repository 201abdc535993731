import styled from 'styled-components/native';
import IconButton from '../../components/controls/IconButton';
import { phoneAddress } from '../../rules/reach';
import { callContact, writeToContact } from '../../state/contacts';

/** Call and e-mail, for a Row's `trailing`. */
const ReachButtons = ({ contact }) => (
  <Line>
    {Boolean(phoneAddress(contact.phone)) && <IconButton icon="phone-outline" name={`Call ${contact.name}`} onPress={() => callContact(contact)} />}
    {Boolean(contact.email) && <IconButton icon="email-outline" name={`E-mail ${contact.name}`} onPress={() => writeToContact(contact)} />}
  </Line>
);

const Line = styled.View`
  flex-direction: row;
`;

export default ReachButtons;
