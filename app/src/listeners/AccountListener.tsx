import { useEffect, useEffectEvent } from 'react';
import { engine } from '@/api/engine';
import { useConfirm } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { useKeepPositions } from '@/hooks/usePositions';
import { wordsOf } from '@/i18n';
import { datesAsOf, dayOf } from '@/utils/dates';

const t = wordsOf('phones');

/** Tells a user who has just signed in of work on their other phones, and keeps positions fresh. */
export function AccountListener() {
  const session = useSession();
  const confirm = useConfirm();
  useKeepPositions();

  const tell = useEffectEvent(() => {
    const { formatMoment } = datesAsOf(dayOf(session.now()));
    const items = engine.takeWaitingElsewhere().map(({ model, waiting, lastHeardAt }) =>
      t('elsewhere.item', {
        model: model ?? t('unknownModel'),
        count: waiting ?? 0,
        moment: formatMoment(lastHeardAt),
      }),
    );
    const words = { title: t('elsewhere.title'), message: t('elsewhere.message') };
    if (items.length > 0) void confirm({ ...words, items, cancelLabel: null });
  });
  useEffect(() => tell(), []);
  return null;
}
