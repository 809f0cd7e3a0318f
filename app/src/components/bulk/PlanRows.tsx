import { changedFields, LISTING_FIELDS } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { useWording } from '../../hooks/sync/useWording';
import { goesBackToReview, type BulkPlan } from '../../services/field/bulkEdit';
import { refusalMessage } from '../../utils/messages';
import { fieldsIn } from '../../utils/reviewWording';
import { RecordRow } from '../sync/RecordRow';
import { Badge, Text } from '../ui';

export function ChangedRow({ line }: { line: BulkPlan['changed'][number] }) {
  const { t } = useTranslation();
  const wording = useWording();
  const { before, after } = line;

  function describe() {
    const from = t(`status.${before.status}`);
    if (!after) return `${from} → ${t('field.bulk.deleted')}`;
    const [field] = fieldsIn(changedFields(before, after, LISTING_FIELDS));
    if (!field) return `${from} → ${t(`status.${after.status}`)}`;
    return `${wording.value(before, field)} → ${wording.value(after, field)}`;
  }

  return (
    <RecordRow record={before} subtitle={wording.details(before)}>
      <Text variant="calloutStrong" color={after ? 'accent' : 'danger'} tabular>
        {describe()}
      </Text>
      {goesBackToReview(line) && (
        <Badge plain tone="warning" icon="eye-off-outline" label={t('field.bulk.hidden')} />
      )}
    </RecordRow>
  );
}

export function SkippedRow({ listing, reason }: BulkPlan['skipped'][number]) {
  const { t } = useTranslation();
  const wording = useWording();
  return (
    <RecordRow record={listing} subtitle={wording.details(listing)}>
      <Text variant="captionStrong" color="warning">
        {typeof reason === 'string' ? t(`field.bulk.skip.${reason}`) : refusalMessage(reason)}
      </Text>
    </RecordRow>
  );
}
