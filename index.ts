import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { AppRoot } from './src/AppRoot';
import { createPhoneServices } from './src/services/device/createPhoneServices';

// Only expo-router's default entry holds the splash screen by itself. AppProviders hides it.
void preventAutoHideAsync();

const services = createPhoneServices();

registerRootComponent(() => createElement(AppRoot, { services }));
