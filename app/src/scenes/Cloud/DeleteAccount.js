import { t } from '@lingui/core/macro';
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
import { connectToDelete, DELETION_WORD } from '../../rules/credentials';
import { explain } from '../../rules/refusal';
import { useGathering } from '../../state/attachments';
import { deleteAccount } from '../../state/cloudAccount';
import { useToast } from '../../state/ui/feedback';
import { useLastingState } from '../../state/ui/useLastingState';

const title = () => t`Delete your cloud account?`;
const label = () => t`Type ${{ word: DELETION_WORD }} to confirm`;
const notFetched = () => t`These documents could not be fetched. They are lost unless another device holds them:`;
const NO_HEADER = { margin: 0 };

const DeleteAccount = ({ account, offline }) => {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const toast = useToast();
  const [asking, setAsking] = useLastingState('deletionAsked', false);
  const [typed, setTyped] = useLastingState('deletionWord', '');
  const [failure, setFailure] = useLastingState('deletionFailure', null);
  const [lacking, setLacking] = useLastingState('deletionLacks', null);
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
      toast(t`Your cloud account is deleted. Your planner stays on this device.`);
    } catch (error) {
      if (error.code !== 'stopped') setFailure(error.code === 'unreachable' ? connectToDelete() : explain(error));
    }
  };

  const problem = failure ?? (offline && connectToDelete());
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
      <Button kind="danger" icon="cloud-remove-outline" label={t`Delete cloud account`} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog.Container visible aria-label={title()} contentStyle={panel} headerStyle={NO_HEADER} blurComponentIOS={<></>} onRequestClose={close}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Content gap={12}>
              <Text role="heading" variant="heading">
                {title()}
              </Text>
              <Text tone="muted">
                {t`Every record, document and backup of ${{ email: account.email }} is erased from the server, for good. The planner stays on your devices, and this one first fetches any documents that it lacks.`}
              </Text>
              <Field label={label()}>
                <Input name={label()} value={typed} onChangeText={setTyped} autoCapitalize="characters" autoCorrect={false} />
              </Field>
              {Boolean(problem) && <Notice tone="danger" message={problem} />}
              {lacking && <Notice tone="warning" message={notFetched() + listNames(lacking)} />}
              <Button
                kind="danger"
                label={doing ?? (lacking ? t`Delete anyway` : t`Delete`)}
                disabled={typed.trim().toUpperCase() !== DELETION_WORD}
                onPress={erase}
              />
              <Button kind="plain" label={t`Cancel`} onPress={close} />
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
