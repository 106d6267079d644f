import {
  formatCount,
  listChangedColumns,
  type ChangedRow,
  type ImportReview,
} from '@lidmark/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportProblem } from '../../hooks/useCatalogImport';
import { spacing } from '../../theme';
import {
  AlertBanner,
  AppText,
  Button,
  ChipGroup,
  GroupedList,
  IconButton,
  ScreenLayout,
  type ListSection,
} from '../ui';
import { renderReviewRow, type ReviewRow } from './ReviewRows';

function getRowKey({ rowNumber }: ReviewRow): string {
  return String(rowNumber);
}

function hasAllergenChange({ previousFields, fields }: ChangedRow): boolean {
  return listChangedColumns(previousFields, fields).includes('allergens');
}

/** The rows that need the most attention come first. */
function buildSections({ added, changed, unchanged, refused }: ImportReview) {
  const sections: (ListSection<ReviewRow> & { title: string })[] = [
    { key: 'allergens', title: 'Allergen changes', items: changed.filter(hasAllergenChange) },
    { key: 'refused', title: 'Refused', items: refused },
    { key: 'changed', title: 'Changed', items: changed.filter((row) => !hasAllergenChange(row)) },
    { key: 'added', title: 'Added', items: added },
    { key: 'unchanged', title: 'Unchanged', items: unchanged },
  ];
  return sections.filter(({ items }) => items.length > 0);
}

function ReviewSummary({ review }: { review: ImportReview }) {
  const { added, changed, unchanged, refused, ignoredColumns } = review;
  const hasChanges = added.length + changed.length > 0;
  return (
    <>
      {!hasChanges && refused.length === 0 && (
        <AlertBanner
          tone={unchanged.length > 0 ? 'success' : 'neutral'}
          title="Nothing to import"
          message={
            unchanged.length > 0
              ? 'The catalog already matches this file.'
              : 'The file has headings, but no items below them.'
          }
        />
      )}
      {ignoredColumns.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {`Columns left out: ${ignoredColumns.join(', ')}`}
        </AppText>
      )}
    </>
  );
}

interface ReviewStepProps {
  fileName: string;
  review: ImportReview;
  problem: ImportProblem | null;
  onChooseFile: () => Promise<void>;
  onApply: () => Promise<void>;
}

export function ReviewStep({ fileName, review, problem, onChooseFile, onApply }: ReviewStepProps) {
  const [sectionKey, setSectionKey] = useState<string | null>(null);
  const sections = useMemo(() => buildSections(review), [review]);
  const visibleSections = useMemo(
    () => sections.filter(({ key }) => sectionKey === null || key === sectionKey),
    [sections, sectionKey],
  );
  const itemCount = review.added.length + review.changed.length;

  return (
    <ScreenLayout
      title="Review import"
      subtitle={
        <AppText color="textSecondary" numberOfLines={1}>
          {fileName}
        </AppText>
      }
      headerAction={
        itemCount > 0 && (
          <IconButton
            icon="folder-open-outline"
            accessibilityLabel="Choose another file"
            onPress={onChooseFile}
          />
        )
      }
      isScrollable={false}
      footer={
        <>
          {problem && <AlertBanner {...problem} />}
          {!problem && review.refused.length > 0 && (
            <AppText variant="caption" color="danger" align="center">
              {`${formatCount(review.refused.length, 'refused row')} won’t be imported`}
            </AppText>
          )}
          {itemCount > 0 ? (
            <Button label={`Import ${formatCount(itemCount, 'item')}`} onPress={onApply} />
          ) : (
            <Button label="Choose another file" onPress={onChooseFile} />
          )}
        </>
      }
    >
      <GroupedList
        sections={visibleSections}
        getKey={getRowKey}
        renderItem={renderReviewRow}
        header={
          <View style={styles.summary}>
            {sections.length > 0 && (
              <ChipGroup
                accessibilityLabel="Rows to show"
                options={[
                  { value: null, label: 'All' },
                  ...sections.map(({ key, title, items }) => ({
                    value: key,
                    label: `${title} · ${items.length}`,
                  })),
                ]}
                value={sectionKey}
                onChange={setSectionKey}
              />
            )}
            <ReviewSummary review={review} />
          </View>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
