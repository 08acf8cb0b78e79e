import { draftCount, queueCounts, UnsentWork } from '@field-service/sync';
import { useNavigation } from '@react-navigation/native';
import { engine } from '@/api/engine';
import { useConfirm, useToast } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { wordsOf } from '@/i18n';
import { describeThrown } from '@/utils/describeFailure';

const t = wordsOf('account');

export function useSignOut() {
  const navigation = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const toast = useToast();

  async function leadToQueue(count: number) {
    const drafts = await session.read(draftCount);
    const sentences = [t('signOut.blocked.message', { count })];
    if (drafts > 0) sentences.push(t('signOut.blocked.drafts', { count: drafts }));
    const wanted = await confirm({
      title: t('signOut.blocked.title'),
      message: sentences.join(' '),
      confirmLabel: t('signOut.blocked.action'),
    });
    if (wanted) navigation.navigate('Menu', { screen: 'SyncQueue' });
  }

  async function askAndSignOut() {
    const { waiting } = await session.read(queueCounts);
    if (waiting > 0) return leadToQueue(waiting);
    const count = await session.read(draftCount);
    const question = { title: t('signOut.title'), message: t('signOut.message', { count }) };
    if (!(await confirm({ ...question, confirmLabel: t('signOut.action') }))) return;
    // A browser keeps the address, and the next user should not start on this one's screen.
    navigation.reset({ routes: [{ name: 'Menu' }] });
    await engine.signOut();
  }

  return () =>
    askAndSignOut().catch((error: unknown) =>
      error instanceof UnsentWork
        ? leadToQueue(error.waiting)
        : toast({ tone: 'error', message: `${t('signOut.failed')} ${describeThrown(error)}` }),
    );
}
