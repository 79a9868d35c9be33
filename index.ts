import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { getApiUrl } from '@/config/apiUrl';
import { createDeviceServices } from '@/services/deviceServices';

import { App } from './App';

const services = createDeviceServices(getApiUrl());

registerRootComponent(() => createElement(App, { services }));
