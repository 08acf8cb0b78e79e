import { engine } from '@/api/engine';
import { openNewestCopy, useAppCopy } from '@/platform/appCopy';

/** Stopping the engine first lets every write that is waiting, a draft's included, reach the disk. */
const reload = () => engine.stop().finally(openNewestCopy);

/** The way into a newer build, once one is ready. */
export function useNewBuild(): (() => Promise<void>) | null {
  return useAppCopy() === 'outdated' ? reload : null;
}
