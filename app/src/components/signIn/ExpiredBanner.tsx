import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { SignInSheet } from './SignInSheet';

/** Asks for a new sign-in without getting in the way: the app works on without one. */
export function ExpiredBanner() {
  const { t } = useTranslation(['sync', 'account']);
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
