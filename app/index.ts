import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { apiUrl } from './src/config/apiUrl';
import { releases } from './src/services/releases';

registerRootComponent(() => createElement(App, { apiUrl, releases }));
