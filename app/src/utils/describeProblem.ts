import { wordsOf } from '@/i18n';

const t = wordsOf('sync', 'problem');

/** The API's codes for trouble that is not the change's fault, by the failure that they amount to. */
const OURS = {
  unreachable: 'unreachable',
  timeout: 'timeout',
  busy: 'busy',
  unavailable: 'busy',
  rate_limited: 'busy',
  fault: 'fault',
  internal: 'fault',
  tooLarge: 'tooLarge',
  too_large: 'tooLarge',
  restored: 'restored',
  server_restored: 'restored',
  signIn: 'signIn',
  unreadable: 'unreadable',
  device: 'device',
  bug: 'bug',
  unanswered: 'unanswered',
  fileLost: 'fileLost',
} as const;

/** Why something did not sync, in plain words. A refusal keeps the server's own reason. */
export function describeProblem(code: string, message: string): string {
  return code in OURS ? t(OURS[code as keyof typeof OURS]) : t('refused', { message });
}
