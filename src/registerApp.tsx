import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from './App';
import {createCore} from './core/createCore';
import type {Core} from './core/createCore';
import type {AppOptions} from './core/types';

/** Starts the core and registers the root component. Every entry point calls it once. */
export function registerApp(options: AppOptions): Core {
  const core = createCore(options);
  const Root = () => <App device={options.device} core={core} />;
  AppRegistry.registerComponent(appName, () => Root);
  return core;
}
