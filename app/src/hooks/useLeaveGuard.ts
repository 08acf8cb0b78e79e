import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';

/** Asks before a screen with unsaved input is left. The returned function leaves without asking. */
export function useLeaveGuard(hasInput: boolean): () => void {
  const { t } = useTranslation('job');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDone = useRef(false);
  usePreventRemove(hasInput, ({ data }) => {
    const question = {
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.stay'),
      destructive: true,
    };
    const answer = isDone.current ? Promise.resolve(true) : confirm(question);
    void answer.then((leaves) => leaves && navigation.dispatch(data.action));
  });
  return () => {
    isDone.current = true;
    navigation.goBack();
  };
}
