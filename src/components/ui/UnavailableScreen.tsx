import { EmptyView } from './EmptyView';
import type { IllustrationName } from './illustrationShapes';
import { navigateBack, ScreenLayout } from './ScreenLayout';

interface UnavailableScreenProps {
  screenTitle?: string;
  illustration?: IllustrationName;
  title: string;
  message: string;
}

/** Replaces a screen whose subject is missing or not allowed, and offers the way back. */
export function UnavailableScreen({
  screenTitle,
  illustration = 'search',
  title,
  message,
}: UnavailableScreenProps) {
  return (
    <ScreenLayout title={screenTitle}>
      <EmptyView
        illustration={illustration}
        title={title}
        message={message}
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </ScreenLayout>
  );
}
