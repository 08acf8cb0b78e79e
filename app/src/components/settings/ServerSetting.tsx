import { useState } from 'react';
import { SignInSheet } from '@/components/signIn/SignInSheet';
import { Button, SectionCard, Text } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { wordsOf } from '@/i18n';

const t = wordsOf('account');

export function ServerSetting() {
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
