import { cameSecond, planChange, Refusal } from '@field-service/domain';
import type { ChangeContext, CheckedChange, Plan, RowSet } from '@field-service/domain';
import { orRefusal } from './arrival';
import { HOLD_REASONS, KeptForDispatcher } from './heldWork';

export interface Standing {
  context: ChangeContext;
  /** Whether an id is of a colleague's series. */
  isForeign(id: string): boolean;
  /** When a restore was last noticed. */
  restoredAt: string | null;
  /** A dispatcher has accepted this work, which lends it their rights. */
  isVouchedFor: boolean;
}

function planVouched(rows: RowSet, change: CheckedChange, context: ChangeContext): Plan {
  const actor = { id: context.actor.id, role: 'dispatcher' } as const;
  return planChange(rows, change, { ...context, actor, mayTouch: () => true });
}

function planByRights(rows: RowSet, change: CheckedChange, standing: Standing): Plan {
  if (
    standing.isForeign(change.id) ||
    (change.op === 'create' && standing.isForeign(change.entityId))
  ) {
    throw new Refusal('forbidden', "This change has an id from somebody else's phone.");
  }
  return planChange(rows, change, standing.context);
}

/** A restore loses who had which job and role, so today's rights say nothing about older work. */
function mayHaveHadTheRight(
  rows: RowSet,
  change: CheckedChange,
  standing: Standing,
  { code }: Refusal,
): boolean {
  const isBeforeRestore = change.at <= (standing.restoredAt ?? '');
  if (!isBeforeRestore || (code !== 'forbidden' && code !== 'not_found')) return false;
  const vouched = orRefusal(() => planVouched(rows, change, standing.context));
  return !(vouched instanceof Refusal) || vouched.code === 'missing_dependency';
}

/** It lost to another change before a restore, and would win now only by being back first. */
function overtakesRival({ change: { earlier, kind }, effect }: Plan): boolean {
  const wouldWin = !effect.conflict && effect.writes.length > 0;
  return (
    Boolean(earlier && cameSecond(earlier)) && wouldWin && !kind.isOrderFree && !kind.overwrites
  );
}

/** Decides whether a change goes in now. Throws a refusal, or `KeptForDispatcher`. */
export function admit(rows: RowSet, change: CheckedChange, standing: Standing): Plan {
  if (standing.isVouchedFor) return planVouched(rows, change, standing.context);
  const plan = orRefusal(() => planByRights(rows, change, standing));
  if (plan instanceof Refusal) {
    throw mayHaveHadTheRight(rows, change, standing, plan)
      ? new KeptForDispatcher(HOLD_REASONS.rights)
      : plan;
  }
  if (overtakesRival(plan)) throw new KeptForDispatcher(HOLD_REASONS.rival);
  return plan;
}
