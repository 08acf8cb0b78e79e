import { Banner, Button } from '@/components/ui';
import type { SignInState } from '@/hooks/useSignIn';
import { wordsOf } from '@/i18n';

const t = wordsOf('account');

interface Props {
  state: SignInState;
  whenUnreachable: 'unreachable' | 'unreachableReturning' | 'unreachableAgain';
}

export function SignInFooter({ state: { problem, busy, submit }, whenUnreachable }: Props) {
  const key = problem === 'unreachable' ? whenUnreachable : problem;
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
