import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Text from '../../components/Text';
import { describeLine } from '../../rules/history/words';
import { withLabel } from '../../rules/words/phrases';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';

// A screen reader does not tell that words are struck through, so an arrow follows them.
const Change = ({ label, struck, value = t`None` }) => (
  <Text variant="detail" selectable>
    <Text variant="detail" tone="muted">
      {withLabel(label, '')}
    </Text>
    {struck.length > 0 && (
      <>
        <Text variant="detail" tone="muted" struck>
          {struck.join('; ')}
        </Text>
        {' → '}
      </>
    )}
    {value}
  </Text>
);

/** In a chain of hearings, a line `namesDate` that it is about. */
const HistoryLine = ({ line, related, namesDate }) => {
  const formats = useFormats();
  const { headline, changes } = describeLine(line, { formats, related });
  return (
    <Step role="listitem">
      <Dot />
      <Text variant="label">{joinParts(headline, namesDate && t`Hearing of ${{ date: formats.date(line.item.date) }}`)}</Text>
      {changes.map((change) => (
        <Change key={change.label} {...change} />
      ))}
      <Text variant="caption" tone="muted">
        {joinParts(formats.instant(line.at), line.device)}
      </Text>
    </Step>
  );
};

const Step = styled.View`
  gap: 2px;
  margin-left: 5px;
  padding: 6px 0 8px 15px;
  border-left-width: 2px;
  border-color: ${({ theme }) => theme.colors.line};
`;

const Dot = styled.View`
  position: absolute;
  top: 10px;
  left: -6px;
  width: 10px;
  height: 10px;
  border-radius: 5px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

export default HistoryLine;
