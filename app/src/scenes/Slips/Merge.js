import { t } from '@lingui/core/macro';
import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import Choices from '../../components/controls/Choices';
import Facts from '../../components/Facts';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import Section from '../../components/layout/Section';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { blanksOf, choicesOf } from '../../rules/slips/merge';
import { titleOf, valueInWords, wordsFor } from '../../rules/words/fieldWords';
import { useFormats } from '../../state/core/locale';
import { nameRecord } from '../../state/core/records';
import { mergePair, useShownPair, useSlipUndo } from '../../state/slips';

const schema = z.object({ taken: z.array(z.string()) });

const Preview = ({ survivor, other, related }) => {
  const formats = useFormats();
  const { field: taken } = useController({ name: 'taken' });
  const labelOf = (field) => wordsFor(survivor.entity, field).label;
  const write = (field, value) => (value === null ? t`The usual ones` : valueInWords(survivor.entity, field, value, { formats, related }));
  const [choices, blanks] = [choicesOf(survivor, other), blanksOf(survivor, other)];
  const [one, another] = [survivor, other].map(titleOf);
  return (
    <>
      <Text>
        {survivor.entity === 'case'
          ? t`“${one}” and “${another}” become one case, with the dates, notes, documents, contacts and ledger entries of both.`
          : t`“${one}” and “${another}” become one contact, on the cases and meetings of both.`}
      </Text>
      {choices.length > 0 && <Text tone="muted">{t`Choose what to keep where they differ. The rest goes in a note.`}</Text>}
      {choices.map(({ field, values }) => (
        <Field key={field} label={labelOf(field)}>
          <Choices
            name={labelOf(field)}
            options={values.map((value, index) => ({ value: index === 1, label: write(field, value) }))}
            value={taken.value.includes(field)}
            onChange={(isTaken) => isTaken !== taken.value.includes(field) && taken.onChange(xor(taken.value, [field]))}
          />
        </Field>
      ))}
      {blanks.length > 0 && (
        <Section label={t`Filled in from the other`}>
          <Facts facts={Object.fromEntries(blanks.map(({ field, values }) => [labelOf(field), write(field, values[1])]))} />
        </Section>
      )}
    </>
  );
};

/** `{ id, otherId }`: the case or contact that stays, and the one that is merged into it. */
const Merge = ({ route }) => {
  const formats = useFormats();
  const offerUndo = useSlipUndo();
  const save = async (pair, { taken }) => {
    const steps = await mergePair(pair, { taken, formats });
    offerUndo(t`Merged: ${{ name: await nameRecord(pair.survivor.id) }}`, steps);
  };
  return (
    <Loaded record={useShownPair(route.params)}>
      {(pair) => (
        <FormScreen
          title={pair.survivor.entity === 'case' ? t`Merge cases` : t`Merge contacts`}
          saveLabel={t`Merge`}
          askOnLeave={false}
          schema={schema}
          initial={{ taken: [] }}
          onSave={(values) => save(pair, values)}>
          <Preview {...pair} />
        </FormScreen>
      )}
    </Loaded>
  );
};

export default Merge;
