import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';

/** What happened, over the buttons that answer it. */
const Asked = ({ about, message, children }) => (
  <Stack gap={6}>
    <Text variant="label" tone="warning">
      {about}
    </Text>
    <Text variant="detail">{message}</Text>
    {children && <Stack row>{children}</Stack>}
  </Stack>
);

export default Asked;
