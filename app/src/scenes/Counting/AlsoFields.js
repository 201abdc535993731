// What a deadline's form can do to other deadlines as it is saved.
import { t } from '@lingui/core/macro';
import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import Chip from '../../components/controls/Chip';
import Field from '../../components/form/Field';
import Stack from '../../components/layout/Stack';
import { correctedLike } from '../../rules/deadlines/sameTrigger';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';

const TicksField = ({ name, label, options }) => {
  const { field } = useController({ name });
  return (
    <Field label={label}>
      <Stack row role="group" aria-label={label}>
        {options.map(({ value, ...option }) => (
          <Chip
            key={value}
            role="checkbox"
            checked={field.value.includes(value)}
            onPress={() => field.onChange(xor(field.value, [value]))}
            {...option}
          />
        ))}
      </Stack>
    </Field>
  );
};

/** The periods that go with the one chosen, as [{ line, working }]. Each that is ticked is saved with it. */
export const CompanionsField = ({ companions }) => {
  const formats = useFormats();
  const options = companions.map(({ line, working }) => ({
    value: line.period,
    label: joinParts(line.description, working && formats.date(working.date)),
  }));
  return options.length > 0 && <TicksField name="companions" label={t`Also add`} options={options} />;
};

/** Once a count that `was` saved is corrected, the `others` that share what was wrong. */
export const AlsoCorrectedField = ({ others, was, count }) => {
  const options = others.filter((other) => correctedLike(other, was, count)).map(({ id, description }) => ({ value: id, label: description }));
  return options.length > 0 && <TicksField name="alsoCorrected" label={t`Also correct the count of`} options={options} />;
};
