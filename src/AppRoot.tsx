import { ExpoRoot } from 'expo-router';
import { AppProviders } from './components/app/AppProviders';
import type { AppServices } from './services/AppServices';

const routeContext = require.context('../app');

export function AppRoot({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
