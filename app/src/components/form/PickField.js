import { useState } from 'react';
import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import { withLabel } from '../../rules/words/phrases';
import Choices from '../controls/Choices';
import Touchable from '../controls/Touchable';
import Icon from '../Icon';
import Popup from '../layout/Popup';
import Stack from '../layout/Stack';
import Text from '../Text';

/** A ChoiceField on one line: it shows what is chosen, and opens the `options` in a popup. */
const PickField = ({ name, label, options }) => {
  const { field, fieldState } = useController({ name });
  const [choosing, setChoosing] = useState(false);
  const value = field.value ?? null;
  const chosen = options.find((option) => option.value === value)?.label;
  const choose = (next) => {
    setChoosing(false);
    field.onChange(next);
  };
  return (
    <>
      <Line aria-label={withLabel(label, chosen)} onPress={() => setChoosing(true)}>
        <Text variant="label">{label}</Text>
        <Stack fill>
          <Text tone="accent">{chosen}</Text>
        </Stack>
        <Icon name="chevron-down" size={20} tone="accent" />
      </Line>
      {fieldState.error && (
        <Text variant="detail" tone="danger" role="alert">
          {fieldState.error.message}
        </Text>
      )}
      {choosing && (
        <Popup title={label} onClose={() => setChoosing(false)}>
          <Choices name={label} options={options} value={value} onChange={choose} />
        </Popup>
      )}
    </>
  );
};

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 4px 12px;
  border-radius: 12px;
  border: 1px solid ${({ theme }) => theme.colors.outline};
`;

export default PickField;
