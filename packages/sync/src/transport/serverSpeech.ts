import { readSpeech, SPEECH_HEADER, type Feature } from '@field-service/domain';
import { Emitter } from '../emitter';
import type { Reply } from './replies';

/** What the server last said it speaks. Every reply says it again, so an upgrade is soon known. */
export class ServerSpeech {
  /** Tells of new words, with those that they replace. */
  readonly changes = new Emitter<{ words: string; before: string | null }>();
  /** Null until the server has been heard; empty for one that says nothing. */
  words: string | null = null;

  get release(): string | null {
    return readSpeech(this.words).release;
  }

  /**
   * False for a server that has not been heard yet. That is safe, since a request that uses a
   * feature is one that a server without it turns away whole.
   */
  lacks(feature: Feature): boolean {
    return this.words !== null && !readSpeech(this.words).has(feature);
  }

  hear({ status, headers }: Reply): void {
    // A login page or a failing proxy says nothing either, and tells nothing about the server.
    const isFromAnApi = status < 500 && headers['content-type']?.startsWith('application/json');
    const before = this.words;
    const words = headers[SPEECH_HEADER] ?? (isFromAnApi ? '' : before);
    if (words === null || words === before) return;
    this.words = words;
    this.changes.emit({ words, before });
  }
}
