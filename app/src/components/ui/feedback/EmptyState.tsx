import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, tones, type Tone } from '../../../constants';
import { Button, type ButtonProps } from '../controls/Button';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

/** A local read is over sooner than this, and a spinner would only flash. */
const SPINNER_DELAY_MS = 250;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** What to do next. */
  action?: ButtonProps;
  /** Further buttons, under the action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  const { fill, border } = tones[tone];
  return (
    <View style={styles.area}>
      <View style={[styles.disc, { backgroundColor: fill, borderColor: border }]}>
        <Icon name={icon} size={32} tone={tone} />
      </View>
      <Text variant="heading" align="center" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text variant="callout" color="muted" align="center" style={styles.words}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

export function LoadingState({ label }: { label?: string }) {
  const { t } = useTranslation();
  const [isEarly, setIsEarly] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsEarly(false), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.area, isEarly && styles.unseen]}>
      <ActivityIndicator
        aria-label={label ?? t('common.loading')}
        size="large"
        color={colors.accent}
      />
      {label ? (
        <Text variant="callout" color="muted" align="center">
          {label}
        </Text>
      ) : null}
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={message ?? t('common.workIsSafe')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Draws a query's data, or its loading or failed state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  unseen: { opacity: 0 },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  words: { width: '100%', maxWidth: sizes.dialog },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.sm },
});
