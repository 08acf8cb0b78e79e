import '@/platform/startup';
// Tasks are defined at start, since the system may launch the app for them alone.
import '@/tasks/backgroundSync';
import '@/tasks/tracking';

import { registerRootComponent } from 'expo';

import { startEngine } from '@/api/engine';
import App from './App';

// The database opens while the first screen is drawn. That screen asks again, and shows any failure.
startEngine().catch(() => undefined);
registerRootComponent(App);
