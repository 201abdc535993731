import Stack from '../layout/Stack';
import Text from '../Text';

/** A label over its input, with the error or a hint under it. */
const Field = ({ label, hint, error, children }) => (
  <Stack gap={6}>
    <Text variant="label" aria-hidden>
      {label}
    </Text>
    {children}
    {Boolean(error || hint) && (
      <Text variant="detail" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
        {error?.message ?? hint}
      </Text>
    )}
  </Stack>
);

export default Field;
