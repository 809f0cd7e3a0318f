import type { Listing } from '@stockbed/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import type { ListingForm } from '../../hooks/listings/useListingForm';
import { useSiteNames } from '../../hooks/locations/useSiteNames';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { photoDonorFor, plantNameOf } from '../../utils/listings/twins';
import { Button, Field, Photo } from '../ui';

/** Offers the photos of the same plant and size elsewhere, until the draft has one. */
export function PhotoOffer({ form, draft }: { form: ListingForm['form']; draft: Listing }) {
  const { t } = useTranslation();
  const siteNames = useSiteNames();
  const own = useWatch({ control: form.control, name: 'photos' });
  const { data: donor } = useLocalQuery(['photoDonor', draft.id], async ({ listings }) => {
    const search = [plantNameOf(draft), draft.containerSize, draft.grade].join(' ');
    return photoDonorFor(draft, await listings.find({ search }));
  });
  if (!donor || own.length > 0) return null;

  const site = siteNames[donor.locationId ?? ''];
  return (
    <Field label={site ? t('inventory.drafts.twinAt', { site }) : t('inventory.drafts.twin')}>
      <View style={styles.photos}>
        {donor.photos.map((photo, index) => (
          <Photo key={index} photo={photo} />
        ))}
        <Button
          variant="tinted"
          label={t('inventory.drafts.usePhotos', { count: donor.photos.length })}
          onPress={() => {
            form.setValue('photos', donor.photos);
            form.clearErrors('photos');
          }}
          style={styles.use}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  use: { flexGrow: 1 },
});
