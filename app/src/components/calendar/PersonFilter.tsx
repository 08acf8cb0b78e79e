import { createContext, useContext, useState, type ReactNode } from 'react';
import { Chip, Sheet, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { wordsOf } from '@/i18n';

const t = wordsOf('calendar', 'person');

type Choice = [userId: string | undefined, choose: (userId: string | undefined) => void];

const Chosen = createContext<Choice>([undefined, () => {}]);

/** Holds the choice for both the day and the week. */
export function PersonFilterProvider({ children }: { children: ReactNode }) {
  const [userId, choose] = useState<string>();
  const isDispatcher = useAccount().user.role === 'dispatcher';
  return <Chosen value={[isDispatcher ? userId : undefined, choose]}>{children}</Chosen>;
}

/** Whose jobs the Calendar shows. Undefined for all that the device holds. */
export const useFilteredPerson = () => useContext(Chosen)[0];

export function PersonFilter() {
  const { user, colleagues } = useAccount();
  const [chosenId, choose] = useContext(Chosen);
  const [isOpen, setOpen] = useState(false);
  if (user.role !== 'dispatcher') return null;

  // Those who have left come last, since jobs may still be assigned to them.
  const people = Object.values(colleagues).sort(
    (a, b) => Number(b.active) - Number(a.active) || a.displayName.localeCompare(b.displayName),
  );
  const name = chosenId && colleagues[chosenId]?.displayName;
  return (
    <Wrap>
      <Chip
        icon="people-outline"
        label={name ? t('one', { name }) : t('all')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('title')} onClose={() => setOpen(false)}>
          <Wrap>
            {[{ id: undefined, displayName: t('everyone') }, ...people].map(
              ({ id, displayName }) => (
                <Chip
                  key={id ?? ''}
                  label={displayName}
                  selected={id === chosenId}
                  onPress={() => {
                    choose(id);
                    setOpen(false);
                  }}
                />
              ),
            )}
          </Wrap>
        </Sheet>
      )}
    </Wrap>
  );
}
