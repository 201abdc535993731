import { ScrollView, useWindowDimensions } from 'react-native';
import Dialog from 'react-native-dialog';
import styled, { useTheme } from 'styled-components/native';
import Button from '../../components/controls/Button';
import Input from '../../components/controls/Input';
import Field from '../../components/form/Field';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { CONNECT_TO_DELETE, DELETION_WORD } from '../../rules/credentials';
import { explain } from '../../rules/refusal';
import { deleteAccount } from '../../state/cloudAccount';
import { useToast } from '../../state/ui/feedback';
import { useLastingState } from '../../state/ui/useLastingState';

const TITLE = 'Delete your cloud account?';
const LABEL = `Type ${DELETION_WORD} to confirm`;
const NO_HEADER = { margin: 0 };

const DeleteAccount = ({ account, offline }) => {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const toast = useToast();
  const [asking, setAsking] = useLastingState('deletion asked', false);
  const [typed, setTyped] = useLastingState('deletion word', '');
  const [failure, setFailure] = useLastingState('deletion failure', null);

  const close = () => {
    setAsking(false);
    setTyped('');
    setFailure(null);
  };

  const erase = async () => {
    try {
      await deleteAccount();
      close();
      toast('Your cloud account is deleted. Your planner stays on this device.');
    } catch (error) {
      setFailure(explain(error));
    }
  };

  const problem = failure ?? (offline && CONNECT_TO_DELETE);
  const panel = {
    width: Math.min(width - 32, 420),
    minWidth: 0,
    maxHeight: height * 0.8,
    padding: 0,
    borderRadius: 16,
    backgroundColor: colors.sheet,
  };
  return (
    <>
      <Button kind="danger" icon="cloud-remove-outline" label="Delete cloud account" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog.Container visible aria-label={TITLE} contentStyle={panel} headerStyle={NO_HEADER} blurComponentIOS={<></>} onRequestClose={close}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Content gap={12}>
              <Text role="heading" variant="heading">
                {TITLE}
              </Text>
              <Text tone="muted">
                Every record and backup of {account.email} is erased from the server, for good. The planner stays on your devices.
              </Text>
              <Field label={LABEL}>
                <Input name={LABEL} value={typed} onChangeText={setTyped} autoCapitalize="characters" autoCorrect={false} />
              </Field>
              {Boolean(problem) && <Notice tone="danger" message={problem} />}
              <Button kind="danger" label="Delete" disabled={typed.trim().toUpperCase() !== DELETION_WORD} onPress={erase} />
              <Button kind="plain" label="Cancel" onPress={close} />
            </Content>
          </ScrollView>
        </Dialog.Container>
      )}
    </>
  );
};

const Content = styled(Stack)`
  padding: 20px 20px 8px;
`;

export default DeleteAccount;
