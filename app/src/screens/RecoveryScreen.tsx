import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components/ui';

const ICONS = { crash: 'bandage-outline', storage: 'file-tray-full-outline' } as const;

interface RecoveryScreenProps {
  /** A screen threw, or the database would not open. */
  cause: keyof typeof ICONS;
  onRetry(): void;
}

/** It offers no way to reset the app's data, since unsent work exists nowhere else. */
export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen background="surface">
      <EmptyState
        icon={ICONS[cause]}
        tone="warning"
        title={t(`recovery.${cause}.title`)}
        message={t(`recovery.${cause}.message`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
