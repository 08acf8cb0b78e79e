import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';

/**
 * Asks before a screen with unsaved input is left. The returned function leaves without asking.
 * With `exit`, every way of leaving goes there instead.
 */
export function useLeaveGuard(hasInput: boolean, exit?: NavigationAction): () => void {
  const { t } = useTranslation('job');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDone = useRef(false);
  const isExiting = useRef(false);
  usePreventRemove(hasInput || exit !== undefined, ({ data }) => {
    // The exit removes this screen too, and so comes back through here.
    if (isExiting.current) return navigation.dispatch(data.action);
    const question = {
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.stay'),
      destructive: true,
    };
    const answer = isDone.current || !hasInput ? Promise.resolve(true) : confirm(question);
    void answer.then((leaves) => {
      isExiting.current = leaves;
      if (leaves) navigation.dispatch(exit ?? data.action);
    });
  });
  return () => {
    isDone.current = true;
    navigation.goBack();
  };
}
