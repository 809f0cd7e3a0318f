import { needsNewApproval, type Photo as StoredPhoto } from '@stockbed/domain';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useWording } from '../../hooks/sync/useWording';
import type { Review } from '../../services';
import type { FieldValues } from '../../services/outbox/types';
import { isListing, pickFields } from '../../services/outbox/view';
import type { ReviewField, Side } from '../../services/reviews/fieldChoices';
import { Field, Photo, RadioRow, Section } from '../ui';

interface FieldChoicesProps extends Pick<ComponentProps<typeof Field>, 'error' | 'ref'> {
  review: Review;
  field: ReviewField;
  chosen: Side | null;
  onChoose(side: Side): void;
}

/** The values that one field could take, as radio buttons. */
export function FieldChoices({ review, field, chosen, onChoose, ...rest }: FieldChoicesProps) {
  const { t } = useTranslation();
  const wording = useWording();
  const { subject, was, mine, bothQuantity, adjusted } = review;
  const theirs: FieldValues = subject;
  const label = t(`label.${field}`);
  const title =
    was[field] == null ? label : t('sync.was', { label, value: wording.value(was, field) });

  const change = ({ quantity }: FieldValues) =>
    wording.signed((quantity ?? 0) - (was.quantity ?? 0));

  const offersBoth = field === 'quantity' && bothQuantity !== null;

  function aboutMine() {
    if (offersBoth) return t(adjusted ? 'sync.side.counted' : 'sync.side.latest');
    const hidesListing = isListing(subject) && needsNewApproval(subject, pickFields(mine, [field]));
    return t(hidesListing ? 'sync.side.needsApproval' : 'sync.side.mine');
  }

  const option = (side: Side, values: FieldValues, subtitle: string) => (
    <RadioRow
      title={wording.value(values, field)}
      subtitle={subtitle}
      trailing={field === 'photos' ? <Thumbnails photos={values.photos ?? []} /> : null}
      checked={side === chosen}
      onPress={() => onChoose(side)}
    />
  );

  const both = (about: 'sync.side.both' | 'sync.side.afterwards') =>
    offersBoth &&
    option(
      'both',
      { quantity: bothQuantity },
      t(about, { mine: change(mine), theirs: change(theirs) }),
    );

  // The sum is the usual answer to two sales, and the rare one to two counts.
  return (
    <Field {...rest}>
      <Section title={title} role="radiogroup" aria-label={label}>
        {adjusted && both('sync.side.both')}
        {option('mine', mine, aboutMine())}
        {option('theirs', theirs, t('sync.side.theirs'))}
        {!adjusted && both('sync.side.afterwards')}
      </Section>
    </Field>
  );
}

function Thumbnails({ photos }: { photos: StoredPhoto[] }) {
  return (
    <View style={styles.thumbnails}>
      {photos.map((photo, position) => (
        <Photo key={position} photo={photo} style={styles.thumbnail} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnails: {
    maxWidth: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  thumbnail: { width: 44, height: 44 },
});
