import { Sheet, Text } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { useSignIn } from '@/hooks/useSignIn';
import { wordsOf } from '@/i18n';
import { SignInFields } from './SignInFields';
import { SignInFooter } from './SignInFooter';

const t = wordsOf('account');

interface Props {
  /** The sign-in has expired, or the server has moved. */
  purpose: 'again' | 'move';
  onClose: () => void;
}

export function SignInSheet({ purpose, onClose }: Props) {
  const { serverUrl, companyCode, username } = useSession().account;
  const isMove = purpose === 'move';
  const state = useSignIn(
    { serverUrl, companyCode, username },
    { sameShopOnly: isMove, onSignedIn: onClose },
  );
  const footer = <SignInFooter whenUnreachable="unreachableAgain" state={state} />;
  return (
    <Sheet title={t(`${purpose}.title`)} onClose={onClose} footer={footer}>
      <Text color="mutedStrong">{t(`${purpose}.message`)}</Text>
      <SignInFields state={state} askForServer={isMove} />
    </Sheet>
  );
}
