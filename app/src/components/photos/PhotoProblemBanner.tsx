import { Banner, Button } from '@/components/ui';
import { LARGEST_PICTURE, type PhotoProblem } from '@/hooks/usePhotoPicker';
import { wordsOf } from '@/i18n';
import { openSystemSettings } from '@/platform/systemSettings';

const t = wordsOf('photos');

export function PhotoProblemBanner({ problem }: { problem: PhotoProblem }) {
  const key = problem === 'denied' && !openSystemSettings ? 'deniedInBrowser' : problem;
  return (
    <Banner
      tone="error"
      title={t(`problem.${key}.title`)}
      message={t(`problem.${key}.message`, LARGEST_PICTURE)}
      action={
        key === 'denied' &&
        openSystemSettings && (
          <Button
            compact
            variant="dangerText"
            label={t('openSettings')}
            onPress={openSystemSettings}
          />
        )
      }
    />
  );
}
