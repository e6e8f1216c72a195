import { registerRootComponent } from 'expo';
import { createElement, use } from 'react';
import { App } from './src/App';
import { apiUrl } from './src/config/apiUrl';
import { startDatabase } from './src/services/cache/openDeviceCache';
import { releases } from './src/services/releases';

const databaseStarted = startDatabase();

function Root() {
  // The database goes first, so that its thread starts up while the app's modules run on this one.
  use(databaseStarted);
  return createElement(App, { apiUrl, releases });
}

registerRootComponent(Root);
