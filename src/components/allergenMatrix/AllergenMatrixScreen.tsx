import {
  ALLERGEN_NAMES,
  buildExportFileName,
  hasPermission,
  partitionByAllergens,
  type Allergen,
  type CatalogItem,
} from '@lidmark/domain';
import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCatalogSearch } from '../../hooks/useCatalogSearch';
import { useToday } from '../../hooks/useNow';
import { useSite, useUser } from '../../hooks/useSession';
import { useShareDownload } from '../../hooks/useShareDownload';
import { CatalogFilters, NoMatchView } from '../catalog/CatalogFilters';
import { getItemKey } from '../catalog/SearchableItemList';
import {
  EmptyView,
  GroupedList,
  IconButton,
  ScreenLayout,
  useIsWideLayout,
  type ListSection,
} from '../ui';
import { AllergenFilterSheet } from './AllergenFilterSheet';
import { MatrixFooter } from './MatrixFooter';
import { AnswerRow, MatrixHeader, MatrixRow } from './MatrixGrid';

const TITLE = 'Allergen matrix';
const ADD_ITEMS_ACTION = { label: 'Add items', onPress: () => router.navigate('/catalog') };

function ExportPdfButton() {
  const site = useSite();
  const today = useToday();
  const shareDownload = useShareDownload();
  const { syncNow } = useAppRuntime();

  async function exportPdf() {
    // The server draws the PDF, so it must first receive this phone's pending allergen edits.
    await syncNow();
    const fileName = buildExportFileName(['allergen-matrix', site.name, today], 'pdf');
    await shareDownload('exportAllergenMatrix', { query: { siteId: site.id } }, fileName);
  }

  return <IconButton icon="share-outline" accessibilityLabel="Export PDF" onPress={exportPdf} />;
}

/** Formats as `eggs, milk or soya`. */
function formatAlternatives(allergens: readonly Allergen[]): string {
  const names = allergens.map((allergen) => ALLERGEN_NAMES[allergen].name.toLowerCase());
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' or ');
}

function buildSections(
  items: readonly CatalogItem[],
  avoided: readonly Allergen[],
  isSearching: boolean,
): ListSection<CatalogItem>[] {
  if (avoided.length === 0) return [{ key: 'all', items }];
  const { itemsWith, itemsWithout } = partitionByAllergens(items, avoided);
  const names = formatAlternatives(avoided);
  return [
    // A dish that a guest asks for by name needs an answer, even when the answer is no.
    { key: 'with', title: `Contains ${names}`, items: isSearching ? itemsWith : [] },
    { key: 'without', title: `Lists no ${names}`, items: itemsWithout },
  ];
}

export function AllergenMatrixScreen() {
  const { syncNow } = useAppRuntime();
  const user = useUser();
  const isWide = useIsWideLayout();
  const search = useCatalogSearch();
  const [avoided, setAvoided] = useState<Allergen[]>([]);
  const [isChoosing, setIsChoosing] = useState(false);
  const isSearching = search.query.trim() !== '';
  const isGridShown = isWide || !isSearching;

  const sections = useMemo(
    () => buildSections(search.results, avoided, isSearching),
    [search.results, avoided, isSearching],
  );
  const itemCount = sections.reduce((count, { items }) => count + items.length, 0);

  const categoryText = search.category === null ? '' : ` in ${search.category}`;

  const renderItem = useCallback(
    (item: CatalogItem) =>
      isGridShown ? (
        <MatrixRow item={item} avoided={avoided} />
      ) : (
        <AnswerRow item={item} avoided={avoided} />
      ),
    [isGridShown, avoided],
  );

  if (search.index.active.length === 0) {
    return (
      <ScreenLayout title={TITLE}>
        <EmptyView
          illustration="catalog"
          title="No catalog items yet"
          message="Each item in the catalog appears here with its allergens."
          action={hasPermission(user, 'editCatalog') ? ADD_ITEMS_ACTION : undefined}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={TITLE}
      headerAction={hasPermission(user, 'exportReports') && <ExportPdfButton />}
      isScrollable={false}
      isWide={isWide}
      footer={
        <MatrixFooter
          avoided={avoided}
          onChoose={() => setIsChoosing(true)}
          onClear={() => setAvoided([])}
        />
      }
    >
      <CatalogFilters search={search} hasCategories={isWide} />
      {isGridShown && itemCount > 0 && <MatrixHeader avoided={avoided} />}
      <GroupedList
        // A new filter starts at the top, under the heading that names it.
        key={`${avoided.join()}/${isSearching}`}
        sections={sections}
        getKey={getItemKey}
        renderItem={renderItem}
        onRefresh={syncNow}
        empty={
          isSearching ? (
            <NoMatchView search={search} />
          ) : (
            <EmptyView
              illustration="search"
              title={`Every item${categoryText} lists ${formatAlternatives(avoided)}`}
            />
          )
        }
      />
      <AllergenFilterSheet
        isOpen={isChoosing}
        avoided={avoided}
        itemCount={itemCount}
        onChange={setAvoided}
        onClose={() => setIsChoosing(false)}
      />
    </ScreenLayout>
  );
}
