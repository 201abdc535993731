import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import SyncDot from '../../components/SyncDot';
import { useGo } from '../../state/core/navigation';
import CurrencySettings from '../Accounts/CurrencySettings';
import BackupSettings from '../Backups/BackupSettings';
import CloudSettings from '../Cloud/CloudSettings';
import CountingSettings from '../Counting/CountingSettings';
import DeviceSettings from '../Device/DeviceSettings';
import HeaderSettings from '../Header/HeaderSettings';
import LockSettings from '../Lock/LockSettings';

const Link = ({ route, ...row }) => {
  const go = useGo();
  return <Row {...row} opens={route} onPress={() => go.open(route)} />;
};

const Settings = () => (
  <Screen title="Settings" actions={<SyncDot />}>
    <Section label="Practice">
      <HeaderSettings />
      <CurrencySettings />
      <Link icon="delete-restore" title="Recently deleted" route="RecentlyDeleted" />
    </Section>
    <CountingSettings />
    <Section label="Import and export">
      <Link icon="file-import-outline" title="Import cases" route="ImportCases" />
      <Link icon="calendar-import" title="Import calendar" route="ImportCalendar" />
      <Link icon="file-export-outline" title="Export everything" route="ExportEverything" />
    </Section>
    <CloudSettings />
    <BackupSettings />
    <DeviceSettings />
    <LockSettings />
  </Screen>
);

export default Settings;
