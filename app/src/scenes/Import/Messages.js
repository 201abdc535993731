import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { andMore } from '../../rules/words/phrases';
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

const introduce = (labels, limit, isOfRows) => {
  const names = [labels.slice(0, limit).join(', '), labels.length > limit && andMore(labels.length - limit)].filter(Boolean).join(' ');
  if (!isOfRows) return t`${names}:`;
  return labels.length > 1 ? t`Rows ${{ numbers: names }}:` : t`Row ${{ row: names }}:`;
};

const Line = ({ line: { message, isOfRows, labels }, tone }) => {
  const [limit, showMore] = useLimit(MOST_NAMED, 100);
  return (
    <Stack row gap={0}>
      <Text variant="detail">
        <Text variant="label" tone={tone}>
          {introduce(labels, limit, isOfRows)}
        </Text>{' '}
        {message}
      </Text>
      {labels.length > limit && <Button compact kind="plain" icon="chevron-down" label={t`Name the others`} onPress={showMore} />}
    </Stack>
  );
};

/** `messages` is [{ row, message }] or [{ label, message }]. What is left out, in the 'danger' tone, is named one by one. */
const Messages = ({ label, tone, messages }) => {
  const lines = useMemo(() => (tone === 'danger' ? messages?.flatMap((each) => gather([each])) : gather(messages ?? [])), [messages, tone]);
  return <PagedSection label={label} items={lines} renderItem={(line, index) => <Line key={index} line={line} tone={tone} />} />;
};

export default Messages;
