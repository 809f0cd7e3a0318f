import { IMPORT_LIMITS } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/sync/useSyncStatus';
import { fileRefusalOf } from '../../services/imports/reading';
import { failureMessage } from '../../utils/messages';
import { Banner } from '../ui';

const LIMITS = { ...IMPORT_LIMITS, megabytes: IMPORT_LIMITS.maxBytes / 1024 ** 2 };

/** Why the file could not be read, or that reading one needs a connection. */
export function ReadingTrouble({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const refusal = fileRefusalOf(error);

  if (isOffline && !refusal) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('imports.offlineTitle')}
        message={t('imports.offlineMessage')}
      />
    );
  }
  if (!error) return null;
  const message = refusal ? t(`imports.refusal.${refusal}`, LIMITS) : failureMessage(error);
  return <Banner tone="danger" title={t('imports.notRead')} message={message} />;
}
