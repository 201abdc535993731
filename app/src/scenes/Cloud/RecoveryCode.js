import { t } from '@lingui/core/macro';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { confirmRecoveryCode, useAccount } from '../../state/cloudAccount';
import { useGo } from '../../state/core/navigation';
import { printRecoveryCode, shareRecoveryCode } from '../../state/recoveryCode';
import { useAsk, useToast } from '../../state/ui/feedback';

const whetherKept = () => ({
  title: t`Have you kept the code?`,
  message: t`It will not be shown again.`,
  choices: [{ label: t`I have kept it`, value: true, kind: 'primary' }],
});

const RecoveryCode = ({ route }) => {
  const { code } = route.params;
  const { email, server } = useAccount() ?? {};
  const navigation = useNavigation();
  const go = useGo();
  const ask = useAsk();
  const toast = useToast();
  const confirmed = useRef(false);

  const share = async () => {
    if ((await shareRecoveryCode({ code, email, server })).copied) toast(t`The code is copied. Paste it somewhere safe.`);
  };

  const confirm = async () => {
    await confirmRecoveryCode();
    confirmed.current = true;
    go.back();
  };

  usePreventRemove(Boolean(email), async ({ data }) => {
    if (!confirmed.current) {
      if (!(await ask(whetherKept()))) return;
      await confirmRecoveryCode();
    }
    navigation.dispatch(data.action);
  });

  return (
    <Screen title={t`Recovery code`} footer={<Button kind="primary" label={t`Continue`} onPress={confirm} />}>
      <Text>{t`If you forget your password, this code is the only way back into your account. Nobody can reset it for you.`}</Text>
      <Card>
        <Text variant="heading" centered selectable>
          {code}
        </Text>
      </Card>
      <Stack row>
        <Button icon="printer-outline" label={t`Print`} onPress={() => printRecoveryCode({ code, email, server })} />
        <Button icon="share-variant-outline" label={t`Share`} onPress={share} />
      </Stack>
      <Notice
        tone="warning"
        message={t`It is shown only now. Keep it away from this device, and as safe as a client’s file: whoever has it can open your planner.`}
      />
    </Screen>
  );
};

const Card = styled.View`
  padding: 24px 20px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.card};
`;

export default RecoveryCode;
