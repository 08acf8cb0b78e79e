import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';

/** Beneath a row on which two people's changes met: who set what, and which stands. */
export function ConflictNote({ words }: { words: string | undefined }) {
  const { t } = useTranslation('job');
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
