import { App } from '@lorefinch/app/src/App';
import { registerRootComponent } from 'expo';
import { bundleHost } from './bundleHost';

const apiUrl = `http://${bundleHost}:${String(process.env.EXPO_PUBLIC_DEV_API_PORT)}`;

function DevApp() {
  return <App apiUrl={apiUrl} />;
}

registerRootComponent(DevApp);
