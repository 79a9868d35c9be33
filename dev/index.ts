import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { createDevServices } from './devServices';

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));
