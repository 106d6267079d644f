import { isAdministrator, isManager } from '@lidmark/domain';
import { router } from 'expo-router';
import { CheckAlertsRow } from '../../../src/components/settings/CheckAlertsRow';
import { DataDeletionRow } from '../../../src/components/settings/DataDeletionRow';
import { DayCountDatingRow } from '../../../src/components/settings/DayCountDatingRow';
import { DeviceSettings } from '../../../src/components/settings/DeviceSettings';
import { SignOutButton } from '../../../src/components/settings/SignOutButton';
import { DeletionRequestsRow } from '../../../src/components/team/DeletionRequestsRow';
import { PersonAvatar } from '../../../src/components/team/PersonAvatar';
import {
  AppText,
  ListGroup,
  ListItem,
  ScreenLayout,
  SectionHeader,
} from '../../../src/components/ui';
import { useServices } from '../../../src/hooks/useAppRuntime';
import { useUser } from '../../../src/hooks/useSession';

export default function SettingsScreen() {
  const user = useUser();
  const { appVersion } = useServices();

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
      </ListGroup>

      <SectionHeader title="This device" />
      <DeviceSettings />

      {isManager(user) && (
        <>
          <SectionHeader title="Food safety" />
          <ListGroup>
            <DayCountDatingRow />
            <CheckAlertsRow />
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
        Lidmark version {appVersion}
      </AppText>
    </ScreenLayout>
  );
}
