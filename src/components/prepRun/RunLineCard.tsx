import { getRunLineStatus, LIMITS, UNIT_NAMES, type CatalogItem, type Unit } from '@lidmark/domain';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useRow } from '../../hooks/useRows';
import { spacing } from '../../theme';
import { ItemSummary } from '../catalog/ItemSummary';
import { UseByDot } from '../print/UseByDot';
import { Field, FormQuantityField, IconButton, ListGroup, ListItem, NumberStepper } from '../ui';
import type { RunFormControl } from './runForm';

interface RunLineCardProps {
  control: RunFormControl;
  index: number;
  line: { itemId: string; unit: Unit };
  onRemove: () => void;
  /** Replaces the line's amount with one in the item's new unit. */
  onReset: (item: CatalogItem) => void;
}

export function RunLineCard({ control, index, line, onRemove, onReset }: RunLineCardProps) {
  const item = useRow('items', line.itemId);
  const { field: copies } = useController({ control, name: `lines.${index}.copies` });
  const status = getRunLineStatus(line, item);
  const name = item?.name ?? 'Removed item';
  const removeButton = (
    <IconButton icon="close" accessibilityLabel={`Remove ${name}`} onPress={onRemove} />
  );

  if (!item || status !== 'ready') {
    const canReset = item !== undefined && status === 'unitChanged';
    return (
      <ListGroup>
        <ListItem
          title={name}
          subtitle={
            canReset
              ? `Won’t print: now counted in ${UNIT_NAMES[item.unit]}. Tap to set the quantity`
              : 'Won’t print: archived in the catalog'
          }
          subtitleColor="warning"
          icon="warning-outline"
          onPress={canReset ? () => onReset(item) : undefined}
          action={removeButton}
        />
      </ListGroup>
    );
  }

  return (
    <ListGroup>
      <View role="group" aria-label={name}>
        <ListItem
          title={name}
          subtitle={<ItemSummary item={item} />}
          leading={<UseByDot shelfLifeMinutes={item.shelfLifeMinutes} />}
          action={removeButton}
        />
        <View style={styles.steppers}>
          <View style={styles.quantity}>
            <FormQuantityField
              control={control}
              name={`lines.${index}.quantity`}
              label="Quantity"
              unit={line.unit}
            />
          </View>
          <View style={styles.copies}>
            <Field label="Copies">
              <NumberStepper
                label="Copies"
                value={copies.value}
                onChange={copies.onChange}
                min={1}
                max={LIMITS.copies}
              />
            </Field>
          </View>
        </View>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  steppers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
  },
  quantity: { flexGrow: 2 },
  copies: { flexGrow: 1 },
});
