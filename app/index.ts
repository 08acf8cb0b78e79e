import '@/platform/startup';
// Tasks are defined at start, since the system may launch the app for them alone.
import '@/tasks/backgroundSync';
import '@/tasks/tracking';

import { registerRootComponent } from 'expo';

import App from './App';

registerRootComponent(App);
