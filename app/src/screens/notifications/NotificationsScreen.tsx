import { FlashList } from '@shopify/flash-list';
import type { Notification } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterFirstSync } from '../../components/AfterFirstSync';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { EmptyState, IconButton, Loaded, Screen, StackHeader } from '../../components/ui';
import { usePullToSync } from '../../hooks/sync/usePullToSync';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import type { ScreenProps } from '../../navigation/types';

const PAGE = 100;

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const write = useLocalWrite();
  const unread = useUnreadCount();
  const refreshControl = usePullToSync();
  const [limit, setLimit] = useState(PAGE);
  const query = useLocalQuery(
    ['notifications', limit],
    ({ notifications }) => notifications.list(limit),
    { keepPrevious: true },
  );

  const markRead = (ids?: string[]) => write(({ notifications }) => notifications.markRead(ids));

  // A request is shown on its listing's detail, so every kind leads there.
  function open({ id, read, facts }: Notification) {
    if (!read) void markRead([id]);
    navigation.navigate('ListingDetail', { id: facts.listingId });
  }

  const markAll = unread > 0 && (
    <IconButton
      icon="checkmark-done"
      variant="onAccent"
      label={t('notifications.markAllRead')}
      onPress={markRead}
    />
  );

  return (
    <Screen
      scroll={query.data?.length === 0}
      refreshControl={refreshControl}
      background="surface"
      header={<StackHeader title={t('notifications.title')} action={markAll} />}
    >
      <Loaded query={query}>
        {(items) =>
          items.length === 0 ? (
            <AfterFirstSync>
              <EmptyState
                icon="notifications-outline"
                title={t('notifications.empty')}
                message={t('notifications.emptyHint')}
              />
            </AfterFirstSync>
          ) : (
            <FlashList
              data={items}
              keyExtractor={({ id }) => id}
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={refreshControl}
              onEndReached={() => items.length === limit && setLimit(limit + PAGE)}
              renderItem={({ item }) => (
                <NotificationRow notification={item} onPress={() => open(item)} />
              )}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
