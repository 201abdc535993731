import Button from '../../components/Button';
import Row from '../../components/Row';
import { useRemoveSample, useSample } from '../../state/sample';

const SampleNotice = () => {
  const removeSample = useRemoveSample();
  if (!useSample()?.present) return null;
  return <Row tone="accent" title="Sample practice" trailing={<Button compact kind="plain" label="Remove sample" onPress={removeSample} />} />;
};

export default SampleNotice;
