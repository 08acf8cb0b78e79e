import { HISTORY_DAYS, MAX_DAYS_AHEAD, PING_MINUTES } from '@field-service/domain';
import { useTranslation } from 'react-i18next';
import { PaperSegments } from '@/components/settings/PaperSegments';
import { ServerSetting } from '@/components/settings/ServerSetting';
import { StepperSetting } from '@/components/settings/StepperSetting';
import {
  Card,
  Divider,
  Header,
  Loading,
  Screen,
  SectionCard,
  Text,
  ToggleRow,
} from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useSettings } from '@/hooks/useSettings';
import { useSwitches } from '@/hooks/useSwitches';
import { canChooseServer } from '@/platform/serverAddress';
import { openSystemSettings } from '@/platform/systemSettings';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { user, company } = useAccount();
  const { settings, change } = useSettings();
  const { isTracking, setTracking, setPayments } = useSwitches();
  const header = <Header leading="menu" title={t('title')} />;
  if (!settings)
    return (
      <Screen header={header}>
        <Loading />
      </Screen>
    );
  return (
    <Screen header={header}>
      <Card>
        <ToggleRow
          label={t('tracking.label')}
          hint={t(openSystemSettings ? 'tracking.hint' : 'tracking.hintInBrowser')}
          value={isTracking === true}
          onChange={setTracking}
        />
        <Divider />
        <StepperSetting
          label={t('tracking.interval')}
          hint={t('tracking.intervalHint')}
          unit={t('tracking.minutes')}
          value={settings.pingMinutes}
          min={PING_MINUTES.least}
          max={PING_MINUTES.most}
          onChange={(pingMinutes) => change({ pingMinutes })}
        />
      </Card>
      {user.role === 'dispatcher' && (
        <Card>
          <ToggleRow
            label={t('payments.label')}
            hint={t('payments.hint', { company: company.name })}
            value={company.paymentsEnabled}
            onChange={setPayments}
          />
        </Card>
      )}
      <SectionCard icon="print-outline" title={t('printing.title')}>
        <Text variant="label">{t('printing.paper')}</Text>
        <PaperSegments value={settings.paper} onChange={(paper) => change({ paper })} />
      </SectionCard>
      <SectionCard icon="cloud-download-outline" title={t('download.title')}>
        <StepperSetting
          label={t('download.range')}
          hint={t('download.hint', { days: HISTORY_DAYS })}
          unit={t('download.days', { count: settings.daysAhead })}
          value={settings.daysAhead}
          min={0}
          max={MAX_DAYS_AHEAD}
          onChange={(daysAhead) => change({ daysAhead })}
        />
      </SectionCard>
      {canChooseServer && <ServerSetting />}
    </Screen>
  );
}
