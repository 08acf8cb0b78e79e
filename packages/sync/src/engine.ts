import type { DevicePreferences } from './account/preferences';
import type { FileStore, SyncPorts } from './ports';
import type { Store } from './store/store';
import type { StoreApi } from './transport/storeApi';
import type { StatusBoard } from './worker/status';

/** What the parts that work for one signed-in account share. */
export interface Engine {
  ports: SyncPorts;
  device: DevicePreferences;
  store: Store;
  files: FileStore;
  api: StoreApi;
  status: StatusBoard;
  /** The jobs that are open on screen, each with how many screens show it. */
  openJobs: Map<string, number>;
}
