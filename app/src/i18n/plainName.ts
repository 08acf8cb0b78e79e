/**
 * Stands in for a missing string. A later server may send a status, type or method that this
 * release has no name for, so "status.onHold" reads "On hold".
 */
export function plainName(key: string): string {
  const words = key
    .replace(/.*[.:]/, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[_-]+/g, ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
