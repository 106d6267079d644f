import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAccount, useSite } from '../../hooks/useSession';
import { sizes, spacing } from '../../theme';
import { runAction } from '../../utils/runAction';
import {
  AppPressable,
  AppText,
  Button,
  FormSheet,
  Icon,
  ListGroup,
  ListItem,
  StatusBadge,
} from '../ui';

/** The current site's name. For a user with several sites it opens the list of them. */
export function SiteSwitcher() {
  const { session } = useAppRuntime();
  const { sites } = useAccount();
  const site = useSite();
  const [isOpen, setIsOpen] = useState(false);
  if (sites.length === 1) return <AppText color="textSecondary">{site.name}</AppText>;

  function handleSelect(siteId: string) {
    setIsOpen(false);
    void runAction(() => session.getState().selectSite(siteId));
  }

  function handleOpenOverview() {
    setIsOpen(false);
    router.navigate('/overview');
  }

  return (
    <>
      <AppPressable
        aria-label={`${site.name}, switch site`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText color="textSecondary" numberOfLines={1} style={styles.name}>
          {site.name}
        </AppText>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </AppPressable>
      <FormSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Switch site"
        footer={
          <Button label="Compare all sites" variant="secondary" onPress={handleOpenOverview} />
        }
      >
        <ListGroup>
          {sites.map(({ id, name }) => (
            <ListItem
              key={id}
              icon="storefront-outline"
              title={name}
              trailing={id === site.id && <StatusBadge label="Current" icon="checkmark" />}
              onPress={() => handleSelect(id)}
            />
          ))}
        </ListGroup>
      </FormSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target without making the header taller.
  button: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
