import { useStore } from 'zustand';
import { SignOutButton } from '../../src/components/settings/SignOutButton';
import { SwitchUserButton } from '../../src/components/sharedDevice/SwitchUserButton';
import { FirstSyncStatus } from '../../src/components/sync/FirstSyncStatus';
import { Button, ScreenLayout } from '../../src/components/ui';
import { useAppRuntime } from '../../src/hooks/useAppRuntime';
import { useDownloadedSites } from '../../src/hooks/useDownloadedSites';
import { useAccount } from '../../src/hooks/useSession';
import { getActiveSite } from '../../src/stores/sessionStore';
import { runAction } from '../../src/utils/runAction';

const MAX_SITE_BUTTON_COUNT = 3;

export default function FirstSyncScreen() {
  const { session } = useAppRuntime();
  const { user, organization } = useAccount();
  const site = useStore(session, getActiveSite);
  const otherSites = useDownloadedSites().filter(({ id }) => id !== site?.id);

  return (
    <ScreenLayout
      variant="root"
      title={organization.name}
      subtitle={user.displayName}
      headerAction={<SwitchUserButton />}
    >
      <FirstSyncStatus site={site} />
      {otherSites.slice(0, MAX_SITE_BUTTON_COUNT).map(({ id, name }) => (
        <Button
          key={id}
          label={`Go back to ${name}`}
          variant="secondary"
          onPress={() => runAction(() => session.getState().selectSite(id))}
        />
      ))}
      <SignOutButton variant="text" />
    </ScreenLayout>
  );
}
