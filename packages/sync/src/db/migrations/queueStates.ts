export const QUEUE_STATES = `
ALTER TABLE changes ADD COLUMN alsoMakes TEXT;
ALTER TABLE changes ADD COLUMN earlier TEXT;
ALTER TABLE changes ADD COLUMN refusedBy TEXT;
ALTER TABLE changes ADD COLUMN resolved INTEGER NOT NULL DEFAULT 0;
ALTER TABLE changes ADD COLUMN discardOf TEXT;
ALTER TABLE changes ADD COLUMN reopenAs TEXT;
ALTER TABLE changes ADD COLUMN tooLate INTEGER NOT NULL DEFAULT 0;
UPDATE changes SET earlier = json_object('at', doneAt, 'outcome', outcome) WHERE state = 'done';
DROP INDEX changesUnsent;
CREATE INDEX changesUnsent ON changes (seq, scope, state, hold, faults, discardOf)
  WHERE state <> 'done';
CREATE INDEX changesDiscarding ON changes (seq) WHERE discardOf IS NOT NULL;
CREATE INDEX changesTooLate ON changes (seq) WHERE tooLate = 1;

CREATE TABLE syncLog (seq INTEGER PRIMARY KEY, event TEXT NOT NULL);
CREATE TRIGGER syncLogTrim AFTER INSERT ON syncLog
  BEGIN DELETE FROM syncLog WHERE seq <= new.seq - 500; END;
`;
