import type { DevicePreferences } from './preferences';
import type { Pacer } from '../pacing/pacer';
import type { FileFolder, SyncPorts } from '../ports';
import type { DeviceDatabase } from '../db/deviceDatabase';
import type { ServerApi } from '../transport/serverApi';
import type { StatusBoard } from './status';

/** What the parts that work for one signed-in account share. */
export interface Engine {
  ports: SyncPorts;
  device: DevicePreferences;
  database: DeviceDatabase;
  files: FileFolder;
  api: ServerApi;
  pacer: Pacer;
  status: StatusBoard;
  /** The jobs that are open on screen, each with how many screens show it. */
  openJobs: Map<string, number>;
}
