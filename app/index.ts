import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { apiUrl } from './src/config/apiUrl';

registerRootComponent(() => createElement(App, { apiUrl }));
