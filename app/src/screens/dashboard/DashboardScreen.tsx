import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AttentionSection } from '../../components/dashboard/AttentionSection';
import { Shortcuts } from '../../components/dashboard/Shortcuts';
import { SyncBanner } from '../../components/dashboard/SyncBanner';
import { Tiles } from '../../components/dashboard/Tiles';
import { SiteSwitcher } from '../../components/SiteSwitcher';
import { IconButton, Loaded, Screen, TabHeader } from '../../components/ui';
import { colors, spacing } from '../../constants';
import { useSupplier } from '../../context';
import { usePullToSync } from '../../hooks/sync/usePullToSync';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSelectedSiteId } from '../../hooks/useSelectedSiteId';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import type { DashboardCounts } from '../../services';

export function DashboardScreen() {
  const { t } = useTranslation();
  const supplier = useSupplier();
  const refreshControl = usePullToSync();

  return (
    <Screen
      padded
      refreshControl={refreshControl}
      header={
        <TabHeader
          kicker={t('dashboard.kicker')}
          title={supplier?.name ?? t('tab.Dashboard')}
          actions={<Bell />}
        />
      }
    >
      <View style={styles.scope}>
        <View style={styles.rule} />
        <SiteSwitcher prominent />
      </View>
      <SyncBanner />
      <SiteFigures />
    </Screen>
  );
}

function SiteFigures() {
  const siteId = useSelectedSiteId();
  const query = useLocalQuery(['dashboard', siteId], ({ dashboard }) => dashboard(siteId), {
    keepPrevious: true,
  });
  return <Loaded query={query}>{(counts) => <Figures counts={counts} />}</Loaded>;
}

/** Choosing a site on another tab does not redraw them. */
const Figures = memo(function Figures({ counts }: { counts: DashboardCounts }) {
  return (
    <>
      <Tiles counts={counts} />
      <AttentionSection counts={counts} />
      <Shortcuts hasSite={counts.sites > 0} />
    </>
  );
});

function Bell() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('dashboard.unread', { count }) : t('notifications.title')}
      count={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

const styles = StyleSheet.create({
  scope: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
  },
  rule: { width: 40, height: 2, backgroundColor: colors.accent },
});
