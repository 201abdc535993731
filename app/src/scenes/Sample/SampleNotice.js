import Button from '../../components/Button';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import { useRemoveSample, useSample } from '../../state/sample';

const SampleNotice = () => {
  const removeSample = useRemoveSample();
  if (!useSample()?.present) return null;
  return (
    <Stack row>
      <Tag tone="warning" icon="flask-outline" label="Sample practice, made up" />
      <Button compact kind="plain" label="Remove sample" onPress={removeSample} />
    </Stack>
  );
};

export default SampleNotice;
