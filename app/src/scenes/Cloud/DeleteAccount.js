import { ScrollView, useWindowDimensions } from 'react-native';
import Dialog from 'react-native-dialog';
import styled, { useTheme } from 'styled-components/native';
import Button from '../../components/controls/Button';
import Input from '../../components/controls/Input';
import Field from '../../components/form/Field';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { listNames } from '../../rules/attachments/words';
import { CONNECT_TO_DELETE, DELETION_WORD } from '../../rules/credentials';
import { explain } from '../../rules/refusal';
import { useGathering } from '../../state/attachments';
import { deleteAccount } from '../../state/cloudAccount';
import { useToast } from '../../state/ui/feedback';
import { useLastingState } from '../../state/ui/useLastingState';

const TITLE = 'Delete your cloud account?';
const LABEL = `Type ${DELETION_WORD} to confirm`;
const LACKING = 'These documents could not be fetched. They are lost unless another device holds them:';
const NO_HEADER = { margin: 0 };

const DeleteAccount = ({ account, offline }) => {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const toast = useToast();
  const [asking, setAsking] = useLastingState('deletion asked', false);
  const [typed, setTyped] = useLastingState('deletion word', '');
  const [failure, setFailure] = useLastingState('deletion failure', null);
  const [lacking, setLacking] = useLastingState('deletion lacks', null);
  const { gather, doing, stop } = useGathering();

  const close = () => {
    setAsking(false);
    setTyped('');
    setFailure(null);
    setLacking(null);
    stop();
  };

  const erase = async () => {
    try {
      setFailure(null);
      const names = await gather({ checking: !lacking });
      if (names.length > (lacking?.length ?? 0)) return setLacking(names);
      await deleteAccount();
      close();
      toast('Your cloud account is deleted. Your planner stays on this device.');
    } catch (error) {
      if (error.code !== 'stopped') setFailure(error.code === 'unreachable' ? CONNECT_TO_DELETE : explain(error));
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
                Every record, document and backup of {account.email} is erased from the server, for good. The planner stays on your devices, and this
                one first fetches any documents that it lacks.
              </Text>
              <Field label={LABEL}>
                <Input name={LABEL} value={typed} onChangeText={setTyped} autoCapitalize="characters" autoCorrect={false} />
              </Field>
              {Boolean(problem) && <Notice tone="danger" message={problem} />}
              {lacking && <Notice tone="warning" message={LACKING + listNames(lacking)} />}
              <Button
                kind="danger"
                label={doing ?? (lacking ? 'Delete anyway' : 'Delete')}
                disabled={typed.trim().toUpperCase() !== DELETION_WORD}
                onPress={erase}
              />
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
