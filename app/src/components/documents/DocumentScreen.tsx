import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentSharing } from '../../hooks/documents/useDocumentSharing';
import { useOutboxCounts } from '../../hooks/sync/useOutboxCounts';
import { useIsOffline } from '../../hooks/sync/useSyncStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { i18n } from '../../i18n';
import type { DocumentOrder } from '../../services/documents/download';
import { errorCodeOf, failureMessage } from '../../utils/messages';
import { Banner, Button, Screen, StackHeader } from '../ui';

function describeFailure(error: unknown) {
  const code = errorCodeOf(error);
  return code === 'too_large' || code === 'not_found'
    ? i18n.t(`documents.failure.${code}`)
    : failureMessage(error);
}

interface DocumentScreenProps {
  title: string;
  /** The words on the button that makes the file and shares it. */
  action: string;
  /** Null while the choices would make no file. */
  order: DocumentOrder | null;
  children: ReactNode;
}

/** A screen of choices about a file, over the button that shares it. */
export function DocumentScreen({ title, action, order, children }: DocumentScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { share, stage, error } = useDocumentSharing();
  const { toReview } = useOutboxCounts();
  const isOffline = useIsOffline();

  const footer = (
    <>
      {isOffline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('failure.unreachable')} />
      )}
      {error && !isOffline && <Banner tone="danger" message={describeFailure(error)} />}
      <Button
        label={stage ? t(`documents.stage.${stage}`) : action}
        icon="share-outline"
        busy={stage !== null}
        disabled={!order || isOffline}
        onPress={() => order && share(order)}
      />
    </>
  );

  return (
    <Screen padded header={<StackHeader title={title} />} footer={footer}>
      {toReview > 0 && (
        <Banner
          tone="warning"
          message={t('documents.toReview', { count: toReview })}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      {children}
    </Screen>
  );
}
