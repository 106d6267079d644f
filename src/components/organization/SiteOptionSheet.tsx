import { searchSiteOptions, type SiteOption } from '@lidmark/domain';
import { useState } from 'react';
import { useRouteQuery } from '../../hooks/useApi';
import { QueryView } from '../app/QueryView';
import { EmptyView, FormSheet, GroupedList, Icon, ListItem, SearchField } from '../ui';

const TEXT_BY_LIST = {
  timezones: { title: 'Time zone', placeholder: 'Search by city or country' },
  currencies: { title: 'Currency', placeholder: 'Search by name or code' },
};

interface SiteOptionSheetProps {
  listName: keyof typeof TEXT_BY_LIST;
  value: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** The lists come from the server, because Hermes has no time zone or currency names. */
export function SiteOptionSheet({ listName, value, onSelect, onClose }: SiteOptionSheetProps) {
  const optionsQuery = useRouteQuery('listSiteOptions', {});
  const [query, setQuery] = useState('');
  const { title, placeholder } = TEXT_BY_LIST[listName];

  function buildSections(options: SiteOption[]) {
    const current = query.trim() ? [] : options.filter((option) => option.value === value);
    return [
      { key: 'current', items: current },
      {
        key: 'matches',
        items: searchSiteOptions(options, query).filter((option) => !current.includes(option)),
      },
    ];
  }

  function renderOption(option: SiteOption) {
    const isSelected = option.value === value;
    return (
      <ListItem
        title={option.title}
        subtitle={option.subtitle}
        accessibilityLabel={`${option.title}, ${option.subtitle}${isSelected ? ', selected' : ''}`}
        trailing={isSelected && <Icon name="checkmark-circle" />}
        hasChevron={false}
        onPress={() => {
          onSelect(option.value);
          onClose();
        }}
      />
    );
  }

  return (
    <FormSheet isOpen onClose={onClose} title={title} isScrollable={false}>
      <SearchField placeholder={placeholder} value={query} onChangeText={setQuery} />
      <QueryView query={optionsQuery} offlineTitle="This list needs a connection">
        {(lists) => (
          <GroupedList
            sections={buildSections(lists[listName])}
            getKey={(option) => option.value}
            renderItem={renderOption}
            empty={
              <EmptyView
                illustration="search"
                title={`Nothing matches “${query.trim()}”`}
                message={
                  listName === 'timezones'
                    ? 'Try your country or the nearest large city.'
                    : undefined
                }
                action={{ label: 'Clear search', onPress: () => setQuery('') }}
              />
            }
          />
        )}
      </QueryView>
    </FormSheet>
  );
}
