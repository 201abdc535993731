import { t } from '@lingui/core/macro';
import { useFormContext, useWatch } from 'react-hook-form';
import styled from 'styled-components/native';
import Touchable from '../../components/controls/Touchable';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { withoutPhrases, withPhrase } from '../../rules/hearings/phrases';
import { nameOfState } from '../../rules/words/fieldNames';
import { useLargeText } from '../../state/ui/useLargeText';

export const FATES = ['held', 'postponed', 'cancelled'];

const Option = ({ label, checked, isFate, ...props }) => (
  <Cell
    role="radio"
    aria-label={label}
    aria-checked={checked}
    $isFate={isFate}
    $fill={checked ? (isFate ? 'accent' : 'accentTint') : isFate && 'card'}
    {...props}>
    <Text variant={isFate ? 'label' : 'detail'} tone={checked ? (isFate ? 'onAccent' : 'accent') : 'text'} centered>
      {label}
    </Text>
  </Cell>
);

/** Each fate over its usual phrases, so that one tap on a phrase says both. */
const FateChoices = ({ hearing, phrases }) => {
  const { setValue } = useFormContext();
  const [state, said] = useWatch({ name: ['state', 'said'] });
  const stacked = useLargeText();

  const choose = (fate, phrase) => {
    const set = (name, value) => setValue(name, value, { shouldDirty: true });
    // What was said of a trial's earlier days stays.
    const replaced = phrases[fate].filter((each) => each === phrase || !(hearing.lastDate && hearing.outcome?.includes(each)));
    if (fate === state) return phrase && set('said', withPhrase(said, phrase, replaced));
    // Only the words that the user has just typed go along to another answer.
    const typed = withoutPhrases(said, state === 'held' && hearing.outcome ? [hearing.outcome, ...phrases.held] : phrases[state]);
    const words = typed || (fate === 'held' && hearing.outcome) || '';
    set('said', phrase ? withPhrase(words, phrase, replaced) : words);
    set('satUntil', null);
    set('state', fate);
  };

  return (
    <Columns role="radiogroup" aria-label={t`What happened?`} $stacked={stacked}>
      {FATES.map((fate) => (
        <Column key={fate} $chosen={fate === state} $stacked={stacked}>
          <Option isFate label={nameOfState(fate)} checked={fate === state} onPress={() => choose(fate)} />
          {(!stacked || fate === state) &&
            phrases[fate].map((phrase) => (
              <Option key={phrase} label={phrase} checked={fate === state && said.includes(phrase)} onPress={() => choose(fate, phrase)} />
            ))}
        </Column>
      ))}
    </Columns>
  );
};

const Columns = styled.View`
  flex-direction: ${({ $stacked }) => ($stacked ? 'column' : 'row')};
  gap: 6px;
`;

const Column = styled(Stack).attrs({ gap: 0 })`
  ${({ $stacked }) => ($stacked ? '' : 'flex: 1;')}
  overflow: hidden;
  border-radius: 12px;
  border: 1px solid ${({ theme, $chosen }) => theme.colors[$chosen ? 'accent' : 'outline']};
`;

const Cell = styled(Touchable)`
  justify-content: center;
  padding: 2px;
  border-top-width: ${({ $isFate }) => ($isFate ? 0 : 1)}px;
  border-color: ${({ theme }) => theme.colors.card};
  background-color: ${({ theme, $fill }) => theme.colors[$fill || 'sheet']};
`;

export default FateChoices;
