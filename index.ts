import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/root/app';
import { createDeviceServices } from '@/services/expo/create-device-services';

void preventAutoHideAsync();

const services = createDeviceServices();
registerRootComponent(() => createElement(App, { services }));
