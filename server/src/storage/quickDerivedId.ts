import { ID_NAMESPACE } from '@field-service/domain';
import { hash } from 'node:crypto';

/**
 * The same id as `derivedId`, by Node's one-shot hash. An import makes one for each row, and the
 * portable way was a fifth of its time.
 */
export function quickDerivedId(...keys: string[]): string {
  const named = Buffer.concat([ID_NAMESPACE, Buffer.from(JSON.stringify(keys))]);
  const hex = hash('sha1', named);
  const variant = '89ab'.charAt(parseInt(hex.charAt(16), 16) % 4);
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    variant + hex.slice(17, 20),
    hex.slice(20, 32),
  ].join('-');
}
