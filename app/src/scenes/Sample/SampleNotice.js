import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import Tag from '../../components/Tag';
import { useHasSample, useRemoveSample } from '../../state/sample';

const SampleNotice = () => {
  const removeSample = useRemoveSample();
  if (!useHasSample()) return null;
  return (
    <Line row>
      <Label>
        <Tag tone="warning" icon="flask-outline" label={t`Made-up practice`} />
      </Label>
      <Button compact kind="plain" label={t`Remove sample`} onPress={removeSample} />
    </Line>
  );
};

// The button's target is taller than its words, and may reach into the gaps around it.
const Line = styled(Stack)`
  margin: -12px -12px -8px 0;
`;

const Label = styled.View`
  flex-grow: 1;
  max-width: 90%;
  padding: 10px 0;
`;

export default SampleNotice;
