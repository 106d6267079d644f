import { render } from '@testing-library/react-native';
import { BaseNavigationContainer } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

/** Renders a component that reads the navigation focus, such as a sheet, without the app's routes. */
export function renderInNavigation(element: ReactElement) {
  return render(element, { wrapper: BaseNavigationContainer });
}
