import type { ListedDevice } from '@field-service/domain';
import { Button, Pill, SectionCard, Text, Wrap } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { useSignOutPhone } from '@/hooks/usePhones';
import { wordsOf } from '@/i18n';
import type { Tone } from '@/theme';

const t = wordsOf('phones');

/** Three times as long as the server may go without writing down a quiet phone. */
const SILENT_AFTER_MS = 15 * 60_000;

const TONES = {
  inTouch: 'completed',
  silent: 'pending',
  expired: 'failed',
  lost: 'cancelled',
} satisfies Record<string, Tone>;

function stateOf(device: ListedDevice, nowMs: number): keyof typeof TONES {
  if (device.lostAt) return 'lost';
  if (!device.signedIn) return 'expired';
  return nowMs - Date.parse(device.lastHeardAt) > SILENT_AFTER_MS ? 'silent' : 'inTouch';
}

interface Props {
  device: ListedDevice & { listedMs: number };
  name: string;
}

export function PhoneCard({ device, name }: Props) {
  const { formatMoment } = useDates();
  const signOut = useSignOutPhone();
  const { waiting, oldestWaitingAt, lastHeardAt, lostAt, appVersion } = device;
  const state = stateOf(device, device.listedMs);
  const model = device.model ?? t('unknownModel');
  const phone = t('signOut.phone', { name, model });
  const sentences = [
    t('asOf', { moment: formatMoment(lastHeardAt) }),
    oldestWaitingAt && t('oldest', { moment: formatMoment(oldestWaitingAt) }),
    state === 'silent' && t('unknownSince'),
    lostAt && lastHeardAt < lostAt && t('notToldYet'),
  ];
  return (
    <SectionCard
      testID="phone"
      title={name}
      icon="phone-portrait-outline"
      trailing={<Pill label={t(`state.${state}`)} tone={TONES[state]} />}
    >
      <Text variant="label" tone={waiting ? 'pending' : undefined}>
        {waiting === null ? t('doesNotSay') : t('waiting', { count: waiting })}
      </Text>
      <Text color="mutedStrong">{sentences.filter(Boolean).join(' ')}</Text>
      <Wrap spread>
        <Text variant="caption" color="muted">
          {model} · {appVersion ? t('version', { version: appVersion }) : t('olderApp')}
        </Text>
        {!lostAt && (
          <Button
            compact
            variant="dangerText"
            label={t('signOut.action')}
            aria-label={t('signOut.named', { phone })}
            onPress={() => signOut(device.id, { phone, name })}
          />
        )}
      </Wrap>
    </SectionCard>
  );
}
