import { foldText } from '@field-service/domain';
import { useState } from 'react';
import { Chip, SearchField, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { wordsOf } from '@/i18n';

const t = wordsOf('money', 'visits');

const MATCHES_SHOWN = 6;

interface Props {
  /** Who it most likely was. Anyone else is searched for. */
  likelyIds: readonly string[];
  value: string;
  onChange: (userId: string) => void;
}

export function PersonChips({ likelyIds, value, onChange }: Props) {
  const everyone = Object.values(useAccount().colleagues);
  const [typed, setTyped] = useState<string | null>(null);
  const likely = everyone.filter(({ id }) => id === value || likelyIds.includes(id));
  const matches = everyone.filter(
    ({ active, displayName }) =>
      typed !== null && active && foldText(displayName).includes(foldText(typed)),
  );
  return (
    <>
      <Wrap role="group" aria-label={t('person')}>
        {[...new Set([...likely, ...matches.slice(0, MATCHES_SHOWN)])].map(
          ({ id, displayName }) => (
            <Chip
              key={id}
              label={displayName}
              selected={id === value}
              onPress={() => onChange(id)}
            />
          ),
        )}
        {typed === null && (
          <Chip icon="search" label={t('someoneElse')} onPress={() => setTyped('')} />
        )}
      </Wrap>
      {typed !== null && <SearchField label={t('person')} value={typed} onChangeText={setTyped} />}
    </>
  );
}
