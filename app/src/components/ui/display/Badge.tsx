import type { ListingStatus } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, statusTones, tones, type Tone } from '../../../constants';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Leaves out the box, for a badge that stands beside a status chip. */
  plain?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, plain }: BadgeProps) {
  const { fill, border } = tones[tone];
  return (
    <View
      style={[styles.badge, !plain && [styles.box, { backgroundColor: fill, borderColor: border }]]}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function StatusChip({ status }: { status: ListingStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} tone={statusTones[status]} />;
}

const SYNC_LOOKS = {
  pending: { icon: 'cloud-upload-outline', tone: 'info' },
  conflict: { icon: 'git-compare-outline', tone: 'danger' },
} as const;

interface SyncBadgeProps {
  state: 'synced' | keyof typeof SYNC_LOOKS;
  /** The icon alone, for a crowded row. */
  compact?: boolean;
}

/** Shows nothing for a record that the server already has. */
export function SyncBadge({ state, compact }: SyncBadgeProps) {
  const { t } = useTranslation();
  if (state === 'synced') return null;

  const { icon, tone } = SYNC_LOOKS[state];
  const label = t(`syncState.${state}`);
  if (!compact) return <Badge label={label} icon={icon} tone={tone} />;
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} size={18} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  box: {
    borderWidth: 1,
    borderRadius: radius.badge,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  label: { flexShrink: 1 },
});
