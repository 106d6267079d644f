import { formatLabelSize, isAdministrator, isManager, type PrinterConfig } from '@lidmark/domain';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { CheckAlertsRow } from '../../../src/components/settings/CheckAlertsRow';
import { DataDeletionRow } from '../../../src/components/settings/DataDeletionRow';
import { DayCountDatingRow } from '../../../src/components/settings/DayCountDatingRow';
import { SignOutButton } from '../../../src/components/settings/SignOutButton';
import { PersonAvatar } from '../../../src/components/team/PersonAvatar';
import { DeletionRequestsRow } from '../../../src/components/team/DeletionRequestsRow';
import {
  AppText,
  ListGroup,
  ListItem,
  ScreenLayout,
  SectionHeader,
} from '../../../src/components/ui';
import { useAppRuntime } from '../../../src/hooks/useAppRuntime';
import { useSite, useUser } from '../../../src/hooks/useSession';

function describePrinter(config: PrinterConfig | null): string {
  return config ? `${config.host}:${config.port} · ${formatLabelSize(config)}` : 'Not set up';
}

export default function SettingsScreen() {
  const user = useUser();
  const site = useSite();
  const runtime = useAppRuntime();
  const printerConfig = useStore(runtime.printerConfig, (state) => state.value);

  return (
    <ScreenLayout title="Settings">
      <ListGroup>
        <ListItem
          leading={<PersonAvatar name={user.displayName} />}
          title={user.displayName}
          subtitle={user.email}
          onPress={() => router.navigate('/settings/profile')}
        />
        <ListItem
          icon="key-outline"
          title="Change password"
          onPress={() => router.navigate('/settings/password')}
        />
        {isManager(user) && <CheckAlertsRow />}
      </ListGroup>

      <SectionHeader title="This device" />
      <ListGroup>
        <ListItem
          icon="print-outline"
          title="Printer"
          subtitle={describePrinter(printerConfig)}
          onPress={() => router.navigate('/printer')}
        />
        <ListItem
          icon="tablet-portrait-outline"
          title="Shared device"
          subtitle="Switch between people with a PIN"
          onPress={() => router.navigate('/shared-device')}
        />
      </ListGroup>

      {isManager(user) && (
        <>
          <SectionHeader title={`Labels at ${site.name}`} />
          <ListGroup>
            <DayCountDatingRow />
          </ListGroup>
        </>
      )}

      <SectionHeader title="Privacy" />
      <ListGroup>
        <ListItem
          icon="shield-checkmark-outline"
          title="Privacy notice"
          onPress={() => router.navigate('/privacy')}
        />
        {isAdministrator(user) && <DeletionRequestsRow />}
        <DataDeletionRow />
      </ListGroup>

      <SignOutButton />
      <AppText variant="caption" color="textSecondary" align="center">
        Lidmark version {runtime.services.appVersion}
      </AppText>
    </ScreenLayout>
  );
}
