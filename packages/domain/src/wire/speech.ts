export const RELEASE = '0.2.0';

/**
 * What this release can do beyond the base protocol. A side uses a feature only when the other has
 * named it, and never decides anything from a release's number.
 */
export const FEATURES = [
  /** It takes `shortChanges`, and answers `not_understood` rather than apply part of a change. */
  'strict',
  /** `POST /sync/discards` and `POST /sync/resolutions`. */
  'discards',
  /** Resumable uploads. */
  'tus',
  /** A payment may say which total it settled. That is only advice, so it never waits for it. */
  'settledTotal',
] as const;
export type Feature = (typeof FEATURES)[number];

/** On every request of a phone and every reply of a server: its release, then its features. */
export const SPEECH_HEADER = 'speaks';
export const OWN_SPEECH = [RELEASE, ...FEATURES].join(' ');

export interface Speech {
  /** Null for a side that says nothing, and so speaks only the base protocol. */
  release: string | null;
  has(feature: Feature): boolean;
}

export function readSpeech(header: unknown): Speech {
  const [release = '', ...features] = typeof header === 'string' ? header.split(' ') : [];
  return {
    release: /^[\w.+-]{1,40}$/.test(release) ? release : null,
    has: (feature) => features.includes(feature),
  };
}
