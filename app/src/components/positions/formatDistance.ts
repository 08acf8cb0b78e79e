import { i18n } from '@/i18n';

/** No finer than a phone's position deserves: "40 m", "1.2 km", "37 km". */
export function formatDistance(metres: number): string {
  const tens = Math.round(metres / 10) * 10;
  if (tens < 1000) return i18n.t('engineers:metres', { value: tens });
  const value = metres < 10_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000);
  return i18n.t('engineers:kilometres', { value });
}
