export const STATUS_ASIDE = 'ALTER TABLE jobs ADD COLUMN statusAside TEXT;';
