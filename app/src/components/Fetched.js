import { t } from '@lingui/core/macro';
import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from 'styled-components/native';
import Button from './controls/Button';
import Stack from './layout/Stack';
import Notice from './Notice';
import Text from './Text';

/** `children(data)` once `useFetched` has it; until then the words `waiting`, or the failure with a way to try again. */
const Fetched = ({ data, failure, reload, waiting, children }) => {
  const { colors } = useTheme();
  if (data) return children(data);
  if (failure) {
    return (
      <Notice tone="danger" message={failure}>
        <Button compact label={t`Try again`} onPress={reload} />
      </Notice>
    );
  }
  return (
    <Stack>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text role="status" tone="muted" centered>
        {waiting}
      </Text>
    </Stack>
  );
};

export default Fetched;
