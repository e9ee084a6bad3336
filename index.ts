import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { AppRoot } from './AppRoot';
import { createDeviceServices } from './services/deviceServices';

// The root layout hides the splash screen once the fonts and the diary are loaded.
void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
