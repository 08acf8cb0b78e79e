import { Banner } from '@/components/ui';
import { wordsOf } from '@/i18n';

const t = wordsOf('job');

/** Beneath a row on which two people's changes met: who set what, and which stands. */
export function ConflictNote({ words }: { words: string | undefined }) {
  if (!words) return null;
  return (
    <Banner
      testID="conflict"
      tone="warning"
      icon="git-compare-outline"
      title={t('entry.conflict')}
      message={words}
    />
  );
}
