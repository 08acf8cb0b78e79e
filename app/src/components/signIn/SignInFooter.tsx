import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import type { SignInState } from '@/hooks/useSignIn';

interface Props {
  state: SignInState;
  /** The device already has a session, whose sign-in has expired. */
  again?: boolean;
}

export function SignInFooter({ state: { problem, busy, submit }, again }: Props) {
  const { t } = useTranslation('account');
  const key = again && problem === 'unreachable' ? 'unreachableAgain' : problem;
  return (
    <>
      {key && (
        <Banner
          tone="error"
          icon={problem === 'unreachable' ? 'cloud-offline' : undefined}
          title={t(`problem.${key}.title`)}
          message={t(`problem.${key}.message`)}
        />
      )}
      <Button pill label={t('signIn')} busy={busy} onPress={() => submit()} />
    </>
  );
}
