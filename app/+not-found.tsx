import { router } from 'expo-router';
import { EmptyView, ScreenLayout } from '../src/components/ui';

export default function NotFoundScreen() {
  return (
    <ScreenLayout variant="root">
      <EmptyView
        illustration="search"
        title="There’s nothing here"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </ScreenLayout>
  );
}
