import { useTranslation } from 'react-i18next';
import { AlertsSection } from '../../components/settings/AlertsSection';
import { DisplaySection } from '../../components/settings/DisplaySection';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { SyncSection } from '../../components/settings/SyncSection';
import { Card, Row, Screen, TabHeader, Text } from '../../components/ui';
import { useSignOut } from '../../hooks/account/useSignOut';

export function SettingsScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <Screen padded header={<TabHeader title={t('tab.Settings')} />}>
      <ProfileCard />
      <SyncSection />
      <DisplaySection />
      <AlertsSection />
      <Card>
        <Row
          destructive
          icon="log-out-outline"
          title={t('settings.signOut.label')}
          subtitle={signOut.isPending ? t('settings.signOut.syncing') : undefined}
          disabled={signOut.isPending}
          trailing={null}
          onPress={signOut.mutate}
        />
      </Card>
      <Text variant="caption" color="muted" align="center">
        {t('settings.credit')}
      </Text>
    </Screen>
  );
}
