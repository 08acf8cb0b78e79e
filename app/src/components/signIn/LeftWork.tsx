import type { LeftAccount } from '@field-service/sync';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useLeftAccounts } from '@/hooks/useLeftAccounts';
import { wordsOf } from '@/i18n';

const t = wordsOf('phones', 'left');

/** Says whose work is still waiting on a shared device. */
export function LeftWork({ actionFor }: { actionFor?: (left: LeftAccount) => ReactNode }) {
  return useLeftAccounts()
    .filter(({ waiting }) => waiting > 0)
    .map((left) => (
      <Banner
        key={`${left.serverUrl} ${left.userId}`}
        tone="warning"
        icon="cloud-upload"
        title={t('title', { count: left.waiting, name: left.displayName })}
        message={t('message', { username: left.username })}
        action={actionFor?.(left)}
      />
    ));
}
