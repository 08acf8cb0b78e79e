import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { LARGEST_PICTURE, type PhotoProblem } from '@/hooks/usePhotoPicker';
import { openSystemSettings } from '@/platform/systemSettings';

export function PhotoProblemBanner({ problem }: { problem: PhotoProblem }) {
  const { t } = useTranslation('photos');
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
