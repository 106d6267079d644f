import {
  ALLERGEN_NAMES,
  ALLERGENS,
  formatAllergens,
  type Allergen,
  type CatalogItem,
} from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import { AllergenChips, AppText, useIsWideLayout } from '../ui';

const HEADING_LENGTH = 76;
const HEADING_THICKNESS = 16;
const MARK_SIZE = 12;

/** The 14 column headings. Each row also names its allergens, so screen readers skip these. */
export function MatrixHeader({ avoided }: { avoided: readonly Allergen[] }) {
  const isWide = useIsWideLayout();
  return (
    <View aria-hidden style={styles.header}>
      {isWide && <View style={styles.wideName} />}
      <View style={[styles.cells, styles.headings]}>
        {ALLERGENS.map((allergen) => (
          <View
            key={allergen}
            style={[styles.heading, avoided.includes(allergen) && styles.chosen]}
          >
            <AppText
              variant="tabLabel"
              color={avoided.includes(allergen) ? 'textInverse' : 'text'}
              maxFontSizeMultiplier={1}
              style={styles.headingText}
            >
              {ALLERGEN_NAMES[allergen].name}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

interface MatrixRowProps {
  item: CatalogItem;
  avoided: readonly Allergen[];
}

function MatrixCells({ item, avoided }: MatrixRowProps) {
  return (
    <View style={styles.cells}>
      {ALLERGENS.map((allergen) => (
        <View key={allergen} style={[styles.cell, avoided.includes(allergen) && styles.chosenCell]}>
          {item.allergens.includes(allergen) && (
            <View style={[styles.mark, avoided.includes(allergen) && styles.avoidedMark]} />
          )}
        </View>
      ))}
    </View>
  );
}

export function MatrixRow({ item, avoided }: MatrixRowProps) {
  const isWide = useIsWideLayout();
  const hasAvoidedAllergen = item.allergens.some((allergen) => avoided.includes(allergen));
  return (
    <View accessible style={[styles.row, isWide && styles.wideRow]}>
      <View style={isWide ? styles.wideName : styles.name}>
        <AppText variant="bodyLarge">{item.name}</AppText>
        {item.allergens.length > 0 ? (
          <AppText variant="captionStrong" color={hasAvoidedAllergen ? 'danger' : 'text'}>
            {formatAllergens(item.allergens)}
          </AppText>
        ) : (
          <AppText variant="caption" color="textSecondary">
            No allergens
          </AppText>
        )}
      </View>
      <View style={isWide && styles.wideCells}>
        <MatrixCells item={item} avoided={avoided} />
      </View>
    </View>
  );
}

/** A search result on a phone, where the keyboard leaves no room for the grid. */
export function AnswerRow({ item, avoided }: MatrixRowProps) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="bodyLarge">{item.name}</AppText>
      <AllergenChips allergens={item.allergens} highlighted={avoided} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.md + sizes.outline,
  },
  headings: { flex: 1 },
  heading: {
    flex: 1,
    height: HEADING_LENGTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.xs,
  },
  headingText: {
    position: 'absolute',
    width: HEADING_LENGTH,
    lineHeight: HEADING_THICKNESS,
    paddingLeft: spacing.xs,
    transform: [{ rotate: '-90deg' }],
  },
  chosen: { backgroundColor: colors.primary },
  row: { gap: spacing.sm, padding: spacing.md },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wideName: { width: '36%', paddingRight: spacing.md },
  wideCells: { flex: 1 },
  cells: { flexDirection: 'row', gap: 2 },
  cell: {
    flex: 1,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
  chosenCell: { borderWidth: 1, borderColor: colors.outline },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  avoidedMark: { backgroundColor: colors.danger },
});
