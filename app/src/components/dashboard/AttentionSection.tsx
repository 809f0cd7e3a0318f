import { useTranslation } from 'react-i18next';
import { useLeftForms } from '../../hooks/dashboard/useLeftForms';
import { useOpenCounted } from '../../hooks/dashboard/useOpenCounted';
import { useUnsavedCount } from '../../hooks/field/useUnsavedCount';
import { useOutboxCounts } from '../../hooks/sync/useOutboxCounts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenRequests } from '../../hooks/useOpenRequests';
import type { DashboardCounts } from '../../services';
import { Row, Section } from '../ui';

export function AttentionSection({ counts }: { counts: DashboardCounts }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const open = useOpenCounted();
  const { toReview } = useOutboxCounts();
  const leftForms = useLeftForms();
  const counted = useUnsavedCount();
  const { rejected, requestsBeyondStock, soldOut, lowStock } = counts;
  const unfinished = counted + leftForms.length + toReview;
  if (unfinished + rejected + requestsBeyondStock + lowStock === 0) return null;

  return (
    <Section title={t('dashboard.attention.title')}>
      {counted > 0 && (
        <Row
          icon="clipboard-outline"
          iconColor="warning"
          title={t('field.count.unsaved')}
          subtitle={t('field.count.unsavedHint', { count: counted })}
          onPress={() => navigation.navigate('StockCount')}
        />
      )}
      {leftForms.map(({ key, title, offer }) => (
        <Row
          key={key}
          icon="create-outline"
          title={title}
          subtitle={t('dashboard.left.hint')}
          onPress={offer}
        />
      ))}
      {toReview > 0 && (
        <Row
          icon="git-compare-outline"
          iconColor="danger"
          title={t('dashboard.attention.review', { count: toReview })}
          subtitle={t('dashboard.attention.reviewHint')}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      {rejected > 0 && (
        <Row
          icon="alert-circle-outline"
          iconColor="danger"
          title={t('dashboard.attention.rejected', { count: rejected })}
          subtitle={t('dashboard.attention.rejectedHint', { count: rejected })}
          onPress={open.rejected}
        />
      )}
      {requestsBeyondStock > 0 && (
        <BeyondStockRow count={requestsBeyondStock} onPress={open.requestsBeyondStock} />
      )}
      {lowStock > soldOut && (
        <Row
          icon="trending-down-outline"
          iconColor="warning"
          title={t('dashboard.attention.lowStock', { count: lowStock })}
          subtitle={t('dashboard.attention.lowStockHint')}
          onPress={open.lowStock}
        />
      )}
      {soldOut > 0 && (
        <Row
          icon="remove-circle-outline"
          iconColor="warning"
          title={t('dashboard.attention.soldOut', { count: soldOut })}
          subtitle={t('dashboard.attention.soldOutHint', { count: soldOut })}
          onPress={open.soldOut}
        />
      )}
    </Section>
  );
}

function BeyondStockRow({ count, onPress }: { count: number; onPress(): void }) {
  const { t } = useTranslation();
  const soonest = useOpenRequests({ beyondStock: true }).data?.[0];
  const example =
    soonest &&
    t('dashboard.attention.beyondStockHint', {
      plant: soonest.plantName,
      wanted: soonest.quantity,
      stock: soonest.listing?.quantity ?? 0,
    });
  return (
    <Row
      icon="reader-outline"
      iconColor="warning"
      title={t('dashboard.attention.beyondStock', { count })}
      subtitle={example}
      onPress={onPress}
    />
  );
}
