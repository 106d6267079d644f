import { canManageTeam, hasPermission } from '@lidmark/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useRows } from '../../hooks/useRows';
import { useAccount } from '../../hooks/useSession';
import { useStoredValue } from '../../hooks/useStoredValue';
import { runAction } from '../../utils/runAction';
import { Button, ListGroup, ListItem, SectionHeader } from '../ui';

const STEPS = [
  {
    key: 'printer',
    icon: 'print-outline',
    title: 'Set up the printer',
    subtitle: 'Connect this device to the label printer',
    path: '/printer',
  },
  {
    key: 'items',
    icon: 'book-outline',
    title: 'Add your items',
    subtitle: 'Shelf lives and allergens, entered once',
    path: '/catalog',
  },
  {
    key: 'team',
    icon: 'people-outline',
    title: 'Add your team',
    subtitle: 'So every label says who made it',
    path: '/team',
  },
] as const;

/** The set-up steps that are not done and that the user is allowed to do. */
export function FirstSteps() {
  const { user, people } = useAccount();
  const items = useRows('items');
  const hasPrinter = useStore(useAppRuntime().printerConfig, (state) => state.value !== null);
  const hasCatalog = useMemo(() => [...items.values()].some((item) => !item.custom), [items]);
  // A phone that never prints, or an owner who works alone, would otherwise keep a step for good.
  const { value: isHidden, updateValue } = useStoredValue(`firstStepsHidden/${user.id}`, false);

  const isPending = {
    printer: !hasPrinter,
    items: !hasCatalog && hasPermission(user, 'editCatalog'),
    team: canManageTeam(user) && people.every(({ id }) => id === user.id),
  };
  const steps = STEPS.filter(({ key }) => isPending[key]);
  if (isHidden || steps.length === 0) return null;

  return (
    <>
      <SectionHeader
        title="First steps"
        action={
          <Button
            label="Hide"
            accessibilityLabel="Hide first steps"
            variant="text"
            isCompact
            onPress={() => runAction(() => updateValue(() => true))}
          />
        }
      />
      <ListGroup>
        {steps.map(({ key, path, ...text }) => (
          <ListItem key={key} {...text} onPress={() => router.navigate(path)} />
        ))}
      </ListGroup>
    </>
  );
}
