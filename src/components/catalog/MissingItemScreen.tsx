import { UnavailableScreen } from '../ui';

export function MissingItemScreen() {
  return (
    <UnavailableScreen
      title="This item isn’t in the catalog"
      message="It may have been archived, or belong to another site."
    />
  );
}
