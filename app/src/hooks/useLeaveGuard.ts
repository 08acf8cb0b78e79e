import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '@/components/ui';
import { wordsOf } from '@/i18n';

const t = wordsOf('job');

/**
 * Asks before a screen with unsaved input is left. The returned function leaves without asking.
 * With `exit`, every way of leaving is replaced by that one.
 */
export function useLeaveGuard(hasInput: boolean, exit?: () => void): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDone = useRef(false);

  function leave(action?: NavigationAction) {
    // Leaving comes back through the guard, which then lets it by.
    isDone.current = true;
    if (exit) exit();
    else if (action) navigation.dispatch(action);
    else navigation.goBack();
  }
  usePreventRemove(hasInput || exit !== undefined, ({ data: { action } }) => {
    if (isDone.current) return navigation.dispatch(action);
    if (!hasInput) return leave(action);
    const question = {
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.stay'),
      destructive: true,
    };
    void confirm(question).then((leaves) => leaves && leave(action));
  });
  return () => leave();
}
