import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeServices } from './src/adapters/native/createNativeServices';
import { nativeViews } from './src/adapters/native/nativeViews';
import { App } from './src/app/App';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services, views: nativeViews }));
