import type { CustomItem } from '@lidmark/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../ui';
import { CustomItemSheet } from './CustomItemSheet';

interface PrintActionsProps {
  /** Prefills the custom item's name. */
  suggestedName: string;
  hasPrepRun: boolean;
  onCustomItem: (customItem: CustomItem) => void;
}

export function PrintActions({ suggestedName, hasPrepRun, onCustomItem }: PrintActionsProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.actions}>
      <Button
        label="Custom item"
        icon="add"
        variant="dashed"
        onPress={() => setIsSheetOpen(true)}
        style={styles.action}
      />
      {hasPrepRun && (
        <Button
          label="Prep run"
          icon="layers-outline"
          variant="secondary"
          onPress={() => router.navigate('/prep-run')}
          style={styles.action}
        />
      )}
      {isSheetOpen && (
        <CustomItemSheet
          initialValue={{ name: suggestedName }}
          onClose={() => setIsSheetOpen(false)}
          onSubmit={onCustomItem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
