import { useTranslation } from 'react-i18next';
import { OfficeList } from '@/components/attention/OfficeList';
import { PhoneCard } from '@/components/phones/PhoneCard';
import { EmptyState, Text } from '@/components/ui';
import { useNameOf } from '@/hooks/useNameOf';
import { usePhones } from '@/hooks/usePhones';

export function PhonesScreen() {
  const { t } = useTranslation('phones');
  const query = usePhones();
  const nameOf = useNameOf();
  return (
    <OfficeList
      title={t('title')}
      query={query}
      above={<Text color="mutedStrong">{t('intro')}</Text>}
      empty={<EmptyState icon="phone-portrait-outline" title={t('empty')} hint={t('emptyHint')} />}
      renderItem={(device) => <PhoneCard device={device} name={nameOf(device.username)} />}
    />
  );
}
