import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, type IconName } from '@/components/ui';

const ICONS = {
  otherTab: 'browsers-outline',
  insecure: 'lock-open-outline',
  noStorage: 'eye-off-outline',
  device: 'file-tray-full-outline',
  newerData: 'time-outline',
  bug: 'bandage-outline',
  crashed: 'bandage-outline',
} satisfies Record<string, IconName>;

interface Props {
  reason: keyof typeof ICONS;
  /** The way out, when there is one. */
  children?: ReactNode;
}

/** Says why the app cannot go on just now. */
export function StoppedScreen({ reason, children }: Props) {
  const { t } = useTranslation('startup');
  return (
    <Screen>
      <EmptyState
        tone="primary"
        icon={ICONS[reason]}
        title={t(`${reason}.title`)}
        hint={t(`${reason}.hint`)}
      >
        {children}
      </EmptyState>
    </Screen>
  );
}
