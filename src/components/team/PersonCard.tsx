import type { User } from '@lidmark/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { AppText, ListGroup, ListItem } from '../ui';
import { PersonAvatar } from './PersonAvatar';
import { describePermissions, describeSites, ROLE_TEXT } from './teamText';

interface PersonCardProps {
  person: Pick<User, 'displayName' | 'email' | 'role' | 'siteIds' | 'permissions'>;
  badge?: ReactNode;
}

/** Who a person is and what they have access to. */
export function PersonCard({ person, badge }: PersonCardProps) {
  const { sites } = useAccount();
  const role = ROLE_TEXT[person.role];
  return (
    <>
      <View style={styles.identity}>
        <PersonAvatar name={person.displayName} isLarge />
        <View style={styles.text}>
          <AppText variant="heading">{person.displayName}</AppText>
          <AppText color="textSecondary" selectable>
            {person.email}
          </AppText>
          {badge}
        </View>
      </View>
      <ListGroup>
        <ListItem icon="person-outline" title={role.name} subtitle={role.description} />
        <ListItem icon="storefront-outline" title="Sites" subtitle={describeSites(person, sites)} />
        <ListItem icon="key-outline" title="Permissions" subtitle={describePermissions(person)} />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xs },
});
