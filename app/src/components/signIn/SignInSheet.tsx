import { useTranslation } from 'react-i18next';
import { Sheet, Text } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { useSignIn } from '@/hooks/useSignIn';
import { SignInFields } from './SignInFields';
import { SignInFooter } from './SignInFooter';

export function SignInSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const { serverUrl, companyCode, username } = useSession().account;
  const state = useSignIn({ serverUrl, companyCode, username });
  return (
    <Sheet title={t('again.title')} onClose={onClose} footer={<SignInFooter again state={state} />}>
      <Text color="mutedStrong">{t('again.message')}</Text>
      <SignInFields state={state} />
    </Sheet>
  );
}
