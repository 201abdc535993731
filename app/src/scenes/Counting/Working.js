import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { nameOfMethod } from '../../rules/deadlines/words/methods';
import { wordWorking } from '../../rules/deadlines/working';
import { joinParts } from '../../rules/words/text';
import { useHolidayNames, useRegionName } from '../../state/closedDays';
import { useFormats } from '../../state/core/locale';

/** "US federal courts · Massachusetts" */
export const useRulesName = (method, region) => {
  const name = nameOfMethod(method);
  const place = useRegionName(region, { alone: true });
  return joinParts(name, region ? place !== name && place : t`no holidays`);
};

/** How a count came out, line by line, with the rules that it followed. The children go under it. */
const Working = ({ working, label, children }) => {
  const formats = useFormats();
  const rules = useRulesName(working.method, working.region);
  const place = useRegionName(working.region, { alone: true });
  const holidayNames = useHolidayNames(working.region);
  return (
    <Paper role="group" aria-label={label ?? t({ message: 'Working', context: 'how a deadline was counted' })}>
      {wordWorking(working, formats, { holidayNames, place }).map(({ text, note, caution, isWarning }, index) => (
        <Stack key={index} gap={0}>
          <Text variant="detail" tone={isWarning ? 'warning' : 'text'} selectable>
            {text}
          </Text>
          {note && (
            <Text variant="detail" tone="muted">
              {note}
            </Text>
          )}
          {caution && (
            <Text variant="detail" tone="warning">
              {caution}
            </Text>
          )}
        </Stack>
      ))}
      <Text variant="strong">{formats.longDate(working.date)}</Text>
      <Text variant="detail" tone="muted">
        {rules}
      </Text>
      {children}
    </Paper>
  );
};

const Paper = styled.View`
  gap: 6px;
  padding: 12px 14px;
  border-radius: 12px;
  border-left-width: 4px;
  border-left-color: ${({ theme }) => theme.colors.accent};
  background-color: ${({ theme }) => theme.colors.card};
`;

export default Working;
