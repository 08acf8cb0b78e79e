export const RELEASE = '0.2.0';

/**
 * What this release can do beyond the base protocol. A side uses a feature only when the other has
 * named it, and never decides anything from a release's number.
 */
export const FEATURES = [
  /** A change with anything unknown in it is answered `not_understood`, never applied in part. */
  'strict',
  /** `POST /sync/discards` and `POST /sync/resolutions`. */
  'discards',
  /** Resumable uploads. */
  'tus',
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
