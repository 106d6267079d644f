import {
  ALLERGEN_NAMES,
  COLUMN_TITLES,
  formatItemCells,
  formatQuantity,
  formatShelfLife,
  listChangedColumns,
  STORAGE_NAMES,
  subtractAllergens,
  UNIT_NAMES,
  type AddedRow,
  type Allergen,
  type ChangedRow,
  type ImportReview,
  type ItemFields,
} from '@lidmark/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AllergenChips, AppText, StatusBadge } from '../ui';

export type ReviewRow = ImportReview['added' | 'changed' | 'unchanged' | 'refused'][number];

function RowFrame(props: { name: string; rowNumber: number; children?: ReactNode }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="bodyLarge" style={styles.name}>
          {props.name || 'No name'}
        </AppText>
        <AppText variant="caption" color="textSecondary">{`Row ${props.rowNumber}`}</AppText>
      </View>
      {props.children}
    </View>
  );
}

const STAGE_COLUMNS = [
  'openedShelfLifeMinutes',
  'frozenShelfLifeMinutes',
  'thawedShelfLifeMinutes',
] as const;

function AddedItem({ rowNumber, fields }: AddedRow) {
  const { lowStockThreshold, unit } = fields;
  const cells = formatItemCells(fields);
  const details = [
    fields.category,
    formatShelfLife(fields.shelfLifeMinutes),
    STORAGE_NAMES[fields.storage],
    lowStockThreshold === null
      ? UNIT_NAMES[unit]
      : `low below ${formatQuantity(lowStockThreshold, unit)}`,
    ...STAGE_COLUMNS.map((column) => cells[column] && `${COLUMN_TITLES[column]}: ${cells[column]}`),
  ];
  return (
    <RowFrame name={fields.name} rowNumber={rowNumber}>
      <AppText variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </AppText>
      <AllergenChips allergens={fields.allergens} />
    </RowFrame>
  );
}

/** A bare threshold would be misread when the unit changes with it. */
function formatField(fields: ItemFields, column: keyof ItemFields): string {
  const { lowStockThreshold, unit } = fields;
  if (column === 'lowStockThreshold' && lowStockThreshold !== null) {
    return formatQuantity(lowStockThreshold, unit);
  }
  return String(formatItemCells(fields)[column] || 'none');
}

function listFieldChanges(previousFields: ItemFields, fields: ItemFields): string[] {
  return listChangedColumns(previousFields, fields)
    .filter((column) => column !== 'allergens')
    .map(
      (column) =>
        `${COLUMN_TITLES[column]}: ${formatField(fields, column)} (was ${formatField(previousFields, column)})`,
    );
}

function formatAllergenName(allergen: Allergen): string {
  return ALLERGEN_NAMES[allergen].name.toUpperCase();
}

function ChangedItem({ rowNumber, fields, previousFields, isRestored }: ChangedRow) {
  const addedAllergens = subtractAllergens(fields.allergens, previousFields.allergens);
  const removedAllergens = subtractAllergens(previousFields.allergens, fields.allergens);
  const changes = listFieldChanges(previousFields, fields);
  return (
    <RowFrame name={fields.name} rowNumber={rowNumber}>
      {addedAllergens.length + removedAllergens.length > 0 && (
        <View style={styles.badges}>
          {addedAllergens.map((allergen) => (
            <StatusBadge
              key={allergen}
              tone="warning"
              icon="add-circle"
              label={`Adds ${formatAllergenName(allergen)}`}
            />
          ))}
          {removedAllergens.map((allergen) => (
            <StatusBadge
              key={allergen}
              tone="danger"
              icon="remove-circle"
              label={`Removes ${formatAllergenName(allergen)}`}
            />
          ))}
        </View>
      )}
      {(isRestored ? ['Comes back from the archive', ...changes] : changes).map((change) => (
        <AppText key={change} variant="caption" color="textSecondary">
          {change}
        </AppText>
      ))}
    </RowFrame>
  );
}

export function renderReviewRow(row: ReviewRow) {
  if ('previousFields' in row) return <ChangedItem {...row} />;
  if ('fields' in row) return <AddedItem {...row} />;
  return (
    <RowFrame name={row.name} rowNumber={row.rowNumber}>
      {'message' in row && (
        <AppText variant="caption" color="danger">
          {row.message}
        </AppText>
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  name: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
