import { download } from '../download/download';
import type { Engine } from '../engine/engine';
import { Turns } from '../turns';

interface Neighbours {
  /** Whether something has been saved, or a sync asked for, since this run began. */
  hasNewWork(): boolean;
  areFilesMoving(): boolean;
  onJobsDone(): void;
}

/** Runs one download at a time: its jobs ahead of files, and its catalogues behind them. */
export class Downloader {
  private awaitsFiles = false;
  private readonly turns = new Turns();

  constructor(
    private readonly engine: Engine,
    private readonly neighbours: Neighbours,
  ) {}

  /** Whether the last download gave way to files, and they have now stopped. */
  get isDue(): boolean {
    return this.awaitsFiles && !this.neighbours.areFilesMoving();
  }

  /** `release` lets go of the link's claim for jobs. */
  run(release = this.engine.pacer.claim('jobs')): Promise<void> {
    const { engine, neighbours } = this;
    const onJobsDone = () => {
      release();
      neighbours.onJobsDone();
    };
    const mustGiveWay = (areJobsDone: boolean) => {
      this.awaitsFiles = areJobsDone && neighbours.areFilesMoving();
      return this.awaitsFiles || neighbours.hasNewWork();
    };
    this.awaitsFiles = false;
    return this.turns.take(() => download(engine, { onJobsDone, mustGiveWay })).finally(release);
  }
}
