import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import { z } from 'zod';
import Input from '../../components/controls/Input';
import FormScreen from '../../components/form/FormScreen';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { setListNumbers, undoListNumbers, useListToNumber } from '../../state/hearings';
import { useToast } from '../../state/ui/feedback';
import { useResumedForm } from '../../state/ui/unsavedForms';

const schema = z.record(z.string(), describeEntity('hearing').fields.listNumber);

/** Return calls `onNext`, on every line but the last. */
const NumberLine = ({ item, legalCase, time, onMount, onNext }) => {
  const formats = useFormats();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name: item.id });
  const title = legalCase?.title ?? describeEntity('hearing').title(item);
  return (
    <Line>
      <NumberInput
        ref={(input) => {
          ref(input);
          onMount(input);
        }}
        name={t`List number: ${title}`}
        invalid={Boolean(error)}
        value={value}
        onChangeText={onChange}
        placeholder={t({ message: 'No.', comment: 'Short for number, in a narrow box' })}
        // A number may be "12A", and the iPhone's number pad has no Return key.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        // A browser selects on a timer, and would catch the first character of a number typed at once.
        selectTextOnFocus={Boolean(item.listNumber)}
        enterKeyHint={onNext ? 'next' : 'done'}
        blurOnSubmit={!onNext}
        onSubmitEditing={onNext}
      />
      <Stack fill gap={0}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" tone={error ? 'danger' : 'muted'} numberOfLines={2}>
          {error?.message ?? joinParts(time && formats.time(time), legalCase?.number, item.purpose)}
        </Text>
      </Stack>
    </Line>
  );
};

/** The list numbers of a whole day, typed down the list in one pass. */
const ListNumbers = ({ route }) => {
  const { date } = route.params;
  const formats = useFormats();
  const toast = useToast();
  const listed = useListToNumber(date);
  const courts = useResumedForm()?.shown ?? listed;
  // The form's own `setFocus` waits for a timer, which quick typing overtakes.
  const inputs = useRef(new Map());
  if (!courts) return <Screen title={t`List numbers`} />;

  const hearings = courts.flatMap(({ listings }) => listings.map(({ item }) => item));
  const save = async (numbers) => {
    const change = await setListNumbers(hearings, numbers);
    if (change.before.length) toast(t`List numbers saved`, { label: t`Undo`, onPress: () => undoListNumbers(change) });
  };
  const initial = Object.fromEntries(hearings.map(({ id, listNumber = '' }) => [id, listNumber]));
  const drawLine = (listing) => {
    const place = hearings.indexOf(listing.item);
    const focusNext = place + 1 < hearings.length ? () => inputs.current.get(place + 1).focus() : undefined;
    return <NumberLine key={listing.item.id} {...listing} onMount={(input) => inputs.current.set(place, input)} onNext={focusNext} />;
  };
  return (
    <FormScreen title={t`List numbers`} schema={schema} shown={courts} initial={initial} onSave={save}>
      <Text tone="muted">{hearings.length ? formats.longDate(date) : t`No hearing of this day is left to number.`}</Text>
      {courts.map(({ title, listings }) => (
        <Stack key={title} gap={6}>
          <Text role="heading" variant="strong" tone="accent">
            {title}
          </Text>
          {listings.map(drawLine)}
        </Stack>
      ))}
    </FormScreen>
  );
};

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const NumberInput = styled(Input)`
  width: 84px;
  text-align: center;
`;

ListNumbers.readAhead = ({ date }) => useListToNumber.readAhead(date);

export default ListNumbers;
