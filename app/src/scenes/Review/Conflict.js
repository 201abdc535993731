import { select, t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { describeQuestion } from '../../rules/review';
import { combineRivals } from '../../rules/words/fieldWords';
import { useFormats, useLocale } from '../../state/core/locale';
import { nameRecord } from '../../state/core/records';
import { keepValue } from '../../state/review';
import { useToast } from '../../state/ui/feedback';

const SHORT = 80;

const describeSetting = ({ where, device, when }) =>
  select(where, { here: `Set on this device, ${when}`, named: `Set on ${device}, ${when}`, other: `Set on another device, ${when}` });

const Conflict = ({ record, field, related, originOf }) => {
  const toast = useToast();
  const context = { formats: useFormats(), localeTag: useLocale().tag, related, record };
  const { label, isDate, picture, answers } = describeQuestion(record, field, context);
  const combined = combineRivals(record.entity, field, answers);
  const areMany = answers.length > 2;

  const keep = async (value, report) => {
    const undo = await keepValue(record, field, value);
    const stepIds = field === 'fate' ? value.map(({ id }) => id) : [record.id];
    toast(report(await nameRecord(record.id)), { label: t`Undo`, onPress: undo, about: stepIds });
  };
  const keepCombined = () => keep(combined, (name) => (areMany ? t`Kept all: ${name}` : t`Kept both: ${name}`));

  return (
    <Stack gap={6}>
      <Text variant="label" tone={isDate ? 'danger' : 'warning'}>
        {t`${label}: which is right?`}
      </Text>
      {answers.map(({ value, headline, detail, ...edit }, index) => {
        const brief = truncate(headline, { length: SHORT });
        return (
          <Version key={index}>
            <Words gap={2}>
              {picture && Boolean(value) && <Logo alt={label} source={{ uri: value }} resizeMode="contain" />}
              <Text selectable variant={headline.length > SHORT ? 'body' : 'strong'}>
                {headline}
              </Text>
              {Boolean(detail) && <Text variant="detail">{detail}</Text>}
              <Text variant="detail" tone="muted">
                {describeSetting(originOf(edit))}
              </Text>
            </Words>
            <Button
              compact
              label={t`Keep`}
              name={t`Keep ${{ title: brief }}`}
              onPress={() => keep(value, (name) => t`Kept “${{ answer: brief }}”: ${name}`)}
            />
          </Version>
        );
      })}
      {combined && <Button compact kind="plain" label={areMany ? t`Keep all` : t`Keep both`} onPress={keepCombined} />}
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
