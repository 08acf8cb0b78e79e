import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInSheet } from '@/components/signIn/SignInSheet';
import { Button, SectionCard, Text } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';

export function ServerSetting() {
  const { t } = useTranslation('account');
  const { serverUrl } = useSession().account;
  const [moving, setMoving] = useState(false);
  return (
    <SectionCard icon="server-outline" title={t('move.heading')}>
      <Text selectable>{serverUrl}</Text>
      <Button compact variant="outline" label={t('move.title')} onPress={() => setMoving(true)} />
      {moving && <SignInSheet purpose="move" onClose={() => setMoving(false)} />}
    </SectionCard>
  );
}
