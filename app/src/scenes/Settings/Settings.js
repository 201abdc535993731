import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Touchable from '../../components/controls/Touchable';
import Icon from '../../components/Icon';
import Afterwards from '../../components/layout/Afterwards';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import Stack from '../../components/layout/Stack';
import SyncDot from '../../components/SyncDot';
import Text from '../../components/Text';
import { onTwoLines } from '../../rules/words/phrases';
import { useCourt } from '../../state/closedDays';
import { useGo } from '../../state/core/navigation';
import { readCurrencyAhead } from '../../state/ledger';
import CurrencySettings from '../Accounts/CurrencySettings';
import AttachmentSettings from '../Attachments/AttachmentSettings';
import BackupSettings from '../Backups/BackupSettings';
import CloudSettings from '../Cloud/CloudSettings';
import CountingSettings from '../Counting/CountingSettings';
import DeviceSettings from '../Device/DeviceSettings';
import HeaderSettings from '../Header/HeaderSettings';
import { UndoImportSettings } from '../Import/UndoImport';
import LockSettings from '../Lock/LockSettings';
import LanguageSettings from './LanguageSettings';

const Link = ({ route, ...row }) => {
  const go = useGo();
  return <Row {...row} opens={route} {...go.to(route)} />;
};

const Tile = ({ icon, title, route }) => {
  const go = useGo();
  return (
    <Place>
      <Card opens={route}>
        <Face aria-label={title} {...go.to(route)}>
          <Icon name={icon} tone="accent" />
          <Text variant="label" centered>
            {onTwoLines(title)}
          </Text>
        </Face>
      </Card>
    </Place>
  );
};

const Settings = () => (
  <Screen title={t`Settings`} actions={<SyncDot />}>
    <Section label={t`Practice`}>
      <HeaderSettings />
      <LanguageSettings />
      <CurrencySettings />
      <Link icon="delete-restore" title={t`Recently deleted`} route="RecentlyDeleted" />
      <Link icon="history" title={t`Changes`} route="Changes" />
    </Section>
    <CountingSettings />
    <Section label={t`Import and export`}>
      <Stack row>
        <Tile icon="file-import-outline" title={t`Import cases`} route="ImportCases" />
        <Tile icon="calendar-import" title={t`Import calendar`} route="ImportCalendar" />
        <Tile icon="file-export-outline" title={t`Export everything`} route="ExportEverything" />
      </Stack>
      <UndoImportSettings />
    </Section>
    <Afterwards>
      <CloudSettings />
      <BackupSettings />
      <AttachmentSettings />
      <DeviceSettings />
      <LockSettings />
    </Afterwards>
  </Screen>
);

const Place = styled.View`
  flex: 1 1 ${({ theme }) => 84 * theme.textScale}px;
`;

const Face = styled(Touchable)`
  align-items: center;
  gap: 4px;
  padding: 12px 4px;
  border-radius: 16px;
`;

Settings.readAhead = () => {
  readCurrencyAhead();
  useCourt.readAhead();
};

export default Settings;
