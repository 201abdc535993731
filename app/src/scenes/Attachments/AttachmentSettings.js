import Button from '../../components/controls/Button';
import Toggle from '../../components/controls/Toggle';
import Facts from '../../components/Facts';
import Section from '../../components/layout/Section';
import { describeSize } from '../../rules/words/fileSize';
import { freeSpace, useFetchOnMobileData, useSpace } from '../../state/attachments';
import { useAccount } from '../../state/cloudAccount';
import { useAsk } from '../../state/ui/feedback';

const FREEING = {
  title: 'Free up space?',
  message: 'Documents that the cloud has are removed from this device, and are fetched again when you open them. Those for the next 14 days stay.',
  choices: [{ label: 'Remove from this device', value: true, kind: 'primary' }],
};

const AttachmentSettings = () => {
  const ask = useAsk();
  const account = useAccount();
  const { bytes, freeable, cloud } = useSpace() ?? {};
  const [onMobileData, setOnMobileData] = useFetchOnMobileData();
  if (bytes === undefined) return null;
  const facts = {
    'Space on this device': describeSize(bytes),
    'Space in the cloud': account && cloud && `${describeSize(cloud.bytes)} of ${describeSize(cloud.limit)}`,
  };
  const free = async () => (await ask(FREEING)) && freeSpace();
  return (
    <Section label="Documents">
      <Facts facts={facts} />
      {account && (
        <Toggle
          label="Fetch ahead on mobile data"
          hint="On Wi-Fi, the documents of cases with something in the next 14 days are always fetched."
          value={onMobileData}
          onChange={setOnMobileData}
        />
      )}
      {account && freeable > 0 && <Button icon="broom" label={`Free up ${describeSize(freeable)}`} onPress={free} />}
    </Section>
  );
};

export default AttachmentSettings;
