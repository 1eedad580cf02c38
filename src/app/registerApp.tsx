import { AppRegistry } from 'react-native';

import type { Services } from '@/shared/ports';

import appConfig from '../../app.json';
import { App } from './App';

/** Registers the root component that the native projects start. */
export function registerApp(services: Services): void {
  AppRegistry.registerComponent(appConfig.name, () => () => <App services={services} />);
}
