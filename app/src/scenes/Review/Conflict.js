import truncate from 'lodash/truncate';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { combineRivals, valueInWords, wordsFor } from '../../rules/words/fieldWords';
import { useFormats, useLocale } from '../../state/core/locale';
import { keepValue, reopenConflict } from '../../state/review';
import { useToast } from '../../state/ui/feedback';

const SHORT = 60;

const Conflict = ({ record, field, related, originOf }) => {
  const context = { formats: useFormats(), localeTag: useLocale().tag, related, record };
  const toast = useToast();
  const rivals = record.conflicts[field];
  const combined = combineRivals(record.entity, field, rivals);
  const isDate = field === describeEntity(record.entity).dateField;

  const keep = async (kept, words) => {
    await keepValue(record, field, kept.value);
    const dropped = rivals.filter((rival) => rival !== kept).map(({ value }) => value);
    toast(`Kept ${words}`, { label: 'Undo', onPress: () => reopenConflict(record, field, dropped) });
  };

  return (
    <Stack gap={6}>
      <Text variant="label" tone={isDate ? 'danger' : 'warning'}>
        {wordsFor(record.entity, field).label}: which is right?
      </Text>
      {rivals.map((rival) => {
        const words = valueInWords(record.entity, field, rival.value, context);
        const brief = truncate(words, { length: SHORT });
        return (
          <Version key={`${rival.by} ${rival.at}`}>
            <Words gap={2}>
              {field === 'logo' && Boolean(rival.value) && <Logo alt="Logo" source={{ uri: rival.value }} resizeMode="contain" />}
              <Text selectable variant={words.length > SHORT ? 'body' : 'strong'}>
                {words}
              </Text>
              <Text variant="detail" tone="muted">
                Set {originOf(rival)}
              </Text>
            </Words>
            <Button compact label="Keep" name={`Keep ${brief}`} onPress={() => keep(rival, brief)} />
          </Version>
        );
      })}
      {combined && (
        <Button compact kind="plain" label={rivals.length > 2 ? 'Keep all' : 'Keep both'} onPress={() => keepValue(record, field, combined)} />
      )}
    </Stack>
  );
};

const Version = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 10px 10px 10px 12px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.sheet};
`;

const Words = styled(Stack)`
  flex: 1 1 190px;
`;

const Logo = styled.Image`
  width: 96px;
  height: 56px;
  background-color: ${({ theme }) => theme.colors.paper};
`;

export default Conflict;
