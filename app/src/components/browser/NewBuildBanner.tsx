import { Banner, Button } from '@/components/ui';
import { useNewBuild } from '@/hooks/useNewBuild';
import { wordsOf } from '@/i18n';

const t = wordsOf('startup');

/** Show it away from a job's forms, so that a reload never takes anything half typed. */
export function NewBuildBanner() {
  const reload = useNewBuild();
  if (!reload) return null;
  return (
    <Banner
      tone="info"
      icon="arrow-up-circle"
      title={t('newBuild.title')}
      message={t('newBuild.message')}
      action={<Button compact variant="text" label={t('newBuild.reload')} onPress={reload} />}
    />
  );
}
