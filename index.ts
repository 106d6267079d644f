import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRoot } from './src/AppRoot';
import { createPhoneServices } from './src/services/device/createPhoneServices';

const services = createPhoneServices();

registerRootComponent(() => createElement(AppRoot, { services }));
