import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Toggle from '../../components/controls/Toggle';
import Facts from '../../components/Facts';
import Section from '../../components/layout/Section';
import { describeSize } from '../../rules/words/fileSize';
import { freeSpace, useFetchOnMobileData, useSpace } from '../../state/attachments';
import { useAccount } from '../../state/cloudAccount';
import { useAsk } from '../../state/ui/feedback';

const whetherToFree = () => ({
  title: t`Free up space?`,
  message: t`Documents that the cloud has are removed from this device, and are fetched again when you open them. Those for the next 14 days stay.`,
  choices: [{ label: t`Remove from this device`, value: true, kind: 'primary' }],
});

const AttachmentSettings = () => {
  const ask = useAsk();
  const account = useAccount();
  const { bytes, freeable, cloud } = useSpace() ?? {};
  const [onMobileData, setOnMobileData] = useFetchOnMobileData();
  if (bytes === undefined) return null;
  const facts = {
    [t`Space on this device`]: describeSize(bytes),
    [t`Space in the cloud`]: account && cloud && t`${{ size: describeSize(cloud.bytes) }} of ${{ limit: describeSize(cloud.limit) }}`,
  };
  const free = async () => (await ask(whetherToFree())) && freeSpace();
  return (
    <Section label={t`Documents`}>
      <Facts facts={facts} />
      {account && (
        <Toggle
          label={t`Fetch ahead on mobile data`}
          hint={t`On Wi-Fi, the documents of cases with something in the next 14 days are always fetched.`}
          value={onMobileData}
          onChange={setOnMobileData}
        />
      )}
      {account && freeable > 0 && <Button icon="broom" label={t`Free up ${{ size: describeSize(freeable) }}`} onPress={free} />}
    </Section>
  );
};

export default AttachmentSettings;
