import { useState } from 'react';
import { Banner, Button } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { wordsOf } from '@/i18n';
import { SignInSheet } from './SignInSheet';

const t = wordsOf(['sync', 'account']);

/** Asks for a new sign-in without getting in the way: the app works on without one. */
export function ExpiredBanner() {
  const expired = useSyncStatus((status) => status.needsSignIn);
  const [asking, setAsking] = useState(false);
  if (asking && !expired) setAsking(false);
  if (!expired) return null;
  return (
    <>
      <Banner
        tone="error"
        icon="key"
        title={t('banner.expired')}
        message={t('banner.expiredHint')}
        action={
          <Button
            compact
            variant="dangerText"
            label={t('account:again.title')}
            onPress={() => setAsking(true)}
          />
        }
      />
      {asking && <SignInSheet purpose="again" onClose={() => setAsking(false)} />}
    </>
  );
}
