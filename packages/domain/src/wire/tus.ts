/** The names of tus 1.0, the protocol of resumable uploads. Headers are in lower case. */
export const TUS = {
  version: '1.0.0',
  pieceType: 'application/offset+octet-stream',
  versionHeader: 'tus-resumable',
  offsetHeader: 'upload-offset',
  /** Ours. It carries the mark, since no reply of this protocol has a body. */
  markHeader: 'sync-mark',
} as const;
