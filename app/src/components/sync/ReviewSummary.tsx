import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useWording } from '../../hooks/sync/useWording';
import type { Review } from '../../services';
import type { FieldValues } from '../../services/outbox/types';
import { isListing } from '../../services/outbox/view';
import { fieldsIn } from '../../utils/reviewWording';
import { Card, Section, StatusChip, Text, ValueRow } from '../ui';
import { RecordRow } from './RecordRow';

/** What the review is about, and what happened to it. */
export function ReviewSummary({ review }: { review: Review }) {
  const { t } = useTranslation();
  const wording = useWording();
  const { subject, entity, cause, intent } = review;
  const happened =
    cause === 'conflict' || cause === 'deleted'
      ? t(`sync.cause.${entity}.${cause}`)
      : t(`sync.cause.${cause}`);

  return (
    <>
      <Card>
        <RecordRow record={subject} subtitle={wording.details(subject)}>
          {isListing(subject) && intent !== 'recreate' && (
            <View style={styles.status}>
              <StatusChip status={subject.status} />
            </View>
          )}
        </RecordRow>
      </Card>
      <Text variant="callout" color="muted">
        {happened} {t(`sync.intent.${intent}`)}
      </Text>
    </>
  );
}

/** Every filled field of a record that is about to be saved as new, or deleted. */
export function RecordValues({ title, values }: { title: string; values: FieldValues }) {
  const { t } = useTranslation();
  const wording = useWording();
  const filled = fieldsIn(values).filter((field) => (values[field] ?? '') !== '');
  return (
    <Section title={title}>
      {filled.map((field) => (
        <ValueRow key={field} label={t(`label.${field}`)} value={wording.value(values, field)} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', marginTop: spacing.xs },
});
