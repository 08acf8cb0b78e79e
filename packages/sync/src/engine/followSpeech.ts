import { readSpeech } from '@field-service/domain';
import type { Engine } from './engine';
import { logEvent } from './log';

/** Keeps what the server speaks across restarts, and calls back when it has become another release. */
export function followSpeech(engine: Engine, onOtherRelease: () => void): void {
  const { api, database, status } = engine;
  api.speech.words = database.state.serverSpeech;
  status.update({ server: readSpeech(api.speech.words) });
  api.speech.changes.subscribe(({ words, before }) => {
    database.remember({ serverSpeech: words });
    status.update({ server: readSpeech(words) });
    logEvent(engine, 'server', { speaks: words });
    if (before !== null) onOtherRelease();
  });
}
