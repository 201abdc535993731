import { useMemo } from 'react';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { useLimit } from '../../state/core/records';
import PagedSection from './PagedSection';

const MOST_NAMED = 5;

/** Rows or events that have one message share a line. */
const gather = (messages) => {
  const lines = new Map();
  for (const { message, row, label = row } of messages) {
    if (!lines.has(message)) lines.set(message, { message, isOfRows: Boolean(row), labels: [] });
    lines.get(message).labels.push(label);
  }
  return [...lines.values()];
};

const Line = ({ line: { message, isOfRows, labels }, tone }) => {
  const [limit, showMore] = useLimit(MOST_NAMED, 100);
  return (
    <Stack row gap={0}>
      <Text variant="detail">
        <Text variant="label" tone={tone}>
          {isOfRows && (labels.length > 1 ? 'Rows ' : 'Row ')}
          {labels.slice(0, limit).join(', ')}
          {labels.length > limit && ` and ${(labels.length - limit).toLocaleString('en')} more`}:
        </Text>{' '}
        {message}
      </Text>
      {labels.length > limit && <Button compact kind="plain" icon="chevron-down" label="Name the others" onPress={showMore} />}
    </Stack>
  );
};

/** `messages` is [{ row, message }] or [{ label, message }]. What is left out, in the 'danger' tone, is named one by one. */
const Messages = ({ label, tone, messages }) => {
  const lines = useMemo(() => (tone === 'danger' ? messages?.flatMap((each) => gather([each])) : gather(messages ?? [])), [messages, tone]);
  return <PagedSection label={label} items={lines} renderItem={(line, index) => <Line key={index} line={line} tone={tone} />} />;
};

export default Messages;
