import { mayVoid, taxedAmount, type ChargeLine, type Intent } from '@field-service/domain';
import { useState, type ComponentProps } from 'react';
import { ToggleRow } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useFormIds } from '@/hooks/useFormIds';
import { useMoney } from '@/hooks/useMoney';
import { wordsOf } from '@/i18n';
import { ReasonSheet } from './ReasonSheet';

const t = wordsOf('money');

/** A line that may have to go along with whatever is being voided. */
export interface LinkedLine {
  line: ChargeLine;
  isLikely: boolean;
}

interface Props extends Omit<ComponentProps<typeof ReasonSheet>, 'children' | 'alongside'> {
  linked?: readonly LinkedLine[];
}

/** Asks for a void's reason, and about each line that is linked to it. */
export function VoidSheet({ linked = [], ...sheet }: Props) {
  const { user } = useAccount();
  const money = useMoney();
  const idOf = useFormIds();
  const [answers, setAnswers] = useState<Record<string, boolean>>({});
  const goes = ({ line, isLikely }: LinkedLine) =>
    mayVoid(user, line) && (answers[line.id] ?? isLikely);
  const alongside = (reason: string) =>
    linked.filter(goes).map(({ line: { id, jobId } }): Intent => ({
      kind: 'voidChargeLine',
      id: idOf(id),
      entityId: id,
      payload: { jobId, reason },
    }));
  return (
    <ReasonSheet {...sheet} alongside={alongside}>
      {linked.map((each) => {
        const { id, kind, description } = each.line;
        const isAllowed = mayVoid(user, each.line);
        const what = `${description}, ${money(taxedAmount(each.line).gross)}`;
        return (
          <ToggleRow
            key={id}
            label={t(`linked.alsoVoid.${kind}`)}
            hint={isAllowed ? what : t('linked.notYours', { what })}
            disabled={!isAllowed}
            value={goes(each)}
            onChange={(answer) => setAnswers({ ...answers, [id]: answer })}
          />
        );
      })}
    </ReasonSheet>
  );
}
