import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { useServices } from '../../app/core/services';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SettingsRow from '../../components/common/SettingsRow';
import BackupSection from './components/BackupSection';
import DataUseSection from './components/DataUseSection';
import DefaultsSection from './components/DefaultsSection';
import DeleteAllSection from './components/DeleteAllSection';
import SignatureSection from './components/SignatureSection';

export default function SettingsScreen(): ReactElement {
  const { system } = useServices();

  return (
    <Screen title="Settings">
      <DefaultsSection />
      <SignatureSection />
      <BackupSection />
      <DataUseSection />
      <RowGroup title="About">
        <SettingsRow icon={Info} label="Version" value={system.appVersion} />
      </RowGroup>
      <DeleteAllSection />
    </Screen>
  );
}
