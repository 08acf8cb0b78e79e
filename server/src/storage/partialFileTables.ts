/** Pieces lie in the database, so that any instance can carry on, and none can be served. */
export interface PartialFileTables {
  partialFiles: PartialFile;
  filePieces: { fileId: string; start: number; bytes: Buffer };
}

export interface PartialFile {
  id: string;
  /** The company and user whose limit it counts against. */
  sender: string;
  size: number;
  received: number;
  pieces: number;
  expiresAt: string;
}
