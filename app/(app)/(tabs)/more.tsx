import { router } from 'expo-router';
import { Fragment } from 'react';
import { listMoreSections } from '../../../src/components/settings/moreLinks';
import { SignOutButton } from '../../../src/components/settings/SignOutButton';
import { DeletionRequestsRow } from '../../../src/components/team/DeletionRequestsRow';
import { PersonAvatar } from '../../../src/components/team/PersonAvatar';
import { SwitchUserButton } from '../../../src/components/sharedDevice/SwitchUserButton';
import { ROLE_TEXT } from '../../../src/components/team/teamText';
import { ListGroup, ListItem, ScreenLayout, SectionHeader } from '../../../src/components/ui';
import { usePendingDeletionCount } from '../../../src/hooks/usePendingDeletionCount';
import { useAccount, useSite } from '../../../src/hooks/useSession';

export default function MoreScreen() {
  const account = useAccount();
  const site = useSite();
  const pendingDeletionCount = usePendingDeletionCount();
  const { displayName, role } = account.user;

  return (
    <ScreenLayout variant="tab" title="More" headerAction={<SwitchUserButton />}>
      <ListGroup>
        <ListItem
          leading={<PersonAvatar name={displayName} />}
          title={displayName}
          subtitle={`${ROLE_TEXT[role].name} · ${site.name}`}
          onPress={() => router.navigate('/settings/profile')}
        />
        {pendingDeletionCount > 0 && <DeletionRequestsRow />}
      </ListGroup>
      {listMoreSections(account).map(({ title, links }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <ListGroup>
            {links.map((link) => (
              <ListItem
                key={link.path}
                icon={link.icon}
                title={link.title}
                onPress={() => router.navigate(link.path)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      <SignOutButton />
    </ScreenLayout>
  );
}
