import Button from '../../components/controls/Button';
import Section from '../../components/layout/Section';
import Text from '../../components/Text';
import { useLimit } from '../../state/core/records';

/** `messages` is [{ row, message }]. */
const RowMessages = ({ label, tone, messages = [] }) => {
  const [limit, showMore] = useLimit(10, 100);
  if (!messages.length) return null;
  return (
    <Section label={label} count={messages.length}>
      {messages.slice(0, limit).map(({ row, message }, index) => (
        <Text key={index} variant="detail">
          <Text variant="label" tone={tone}>
            Row {row}:
          </Text>{' '}
          {message}
        </Text>
      ))}
      {messages.length > limit && <Button kind="plain" label="Show more rows" onPress={showMore} />}
    </Section>
  );
};

export default RowMessages;
