import { EmptyView, navigateBack, ScreenLayout } from '../ui';

export function MissingItemScreen() {
  return (
    <ScreenLayout>
      <EmptyView
        illustration="search"
        title="This item isn’t in the catalog"
        message="It may have been archived, or belong to another site."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </ScreenLayout>
  );
}
