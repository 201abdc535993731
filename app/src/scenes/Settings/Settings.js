import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import SyncDot from '../../components/SyncDot';
import { useGo } from '../../state/core/navigation';
import CurrencySettings from '../Accounts/CurrencySettings';
import BackupSettings from '../Backups/BackupSettings';
import CloudSettings from '../Cloud/CloudSettings';
import DeviceSettings from '../Device/DeviceSettings';
import HeaderSettings from '../Header/HeaderSettings';

const Settings = () => {
  const go = useGo();
  return (
    <Screen title="Settings" actions={<SyncDot />}>
      <Section label="Practice">
        <HeaderSettings />
        <CurrencySettings />
        <Row icon="file-import-outline" title="Import cases" opens="ImportCases" onPress={() => go.open('ImportCases')} />
        <Row icon="delete-restore" title="Recently deleted" opens="RecentlyDeleted" onPress={() => go.open('RecentlyDeleted')} />
      </Section>
      <CloudSettings />
      <BackupSettings />
      <DeviceSettings />
    </Screen>
  );
};

export default Settings;
