import { wordNotification, type Notification } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tones } from '../../constants';
import { useFormat } from '../../hooks/useFormat';
import { usePreferences } from '../../stores/preferences';
import { Icon, Row, Text } from '../ui';

const LOOKS = {
  listing_approved: { icon: 'checkmark', tone: 'success' },
  listing_rejected: { icon: 'alert', tone: 'danger' },
  request_new: { icon: 'reader-outline', tone: 'info' },
} as const;

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { language } = usePreferences();
  const { title, body } = wordNotification(notification, language);
  const { read, type, createdAt } = notification;
  const { icon, tone } = LOOKS[type];

  return (
    <View style={styles.item}>
      <Row
        title={title}
        onPress={onPress}
        leading={
          <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
            <Icon name={icon} size={20} tone={tone} />
          </View>
        }
        trailing={
          read ? undefined : (
            <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />
          )
        }
      >
        <Text variant="callout" color={read ? 'muted' : 'ink'} numberOfLines={4}>
          {body}
        </Text>
        <Text variant="caption" color="muted">
          {format.moment(createdAt)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'flex-start',
    borderRadius: radius.pill,
  },
  dot: {
    width: 10,
    height: 10,
    marginHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
