import type { CatalogSearch } from '../../hooks/useCatalogSearch';
import { ChipGroup, EmptyView, SearchField } from '../ui';

interface CatalogFiltersProps {
  search: CatalogSearch;
  hasCategories?: boolean;
}

/** The search field and the category chips above a list of items. */
export function CatalogFilters({ search, hasCategories = true }: CatalogFiltersProps) {
  const { categories } = search.index;
  return (
    <>
      <SearchField
        placeholder="Search the catalog"
        value={search.query}
        onChangeText={search.setQuery}
      />
      {hasCategories && categories.length > 1 && (
        <ChipGroup
          accessibilityLabel="Category"
          isScrollable
          options={[
            { value: null, label: 'All' },
            ...categories.map((category) => ({ value: category, label: category })),
          ]}
          value={search.category}
          onChange={search.setCategory}
        />
      )}
    </>
  );
}

export function NoMatchView({ search }: { search: CatalogSearch }) {
  const scope = search.category === null ? '' : ` in ${search.category}`;
  return (
    <EmptyView
      illustration="search"
      title={`Nothing matches “${search.query.trim()}”${scope}`}
      action={{ label: 'Clear search', onPress: search.clearFilters }}
    />
  );
}
