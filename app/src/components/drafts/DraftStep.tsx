import { hasProblems, submissionProblems, type Listing } from '@stockbed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormOpening } from '../../hooks/listings/useFormOpening';
import { useListingActions } from '../../hooks/listings/useListingActions';
import {
  useListingForm,
  useListingSave,
  type ListingForm,
} from '../../hooks/listings/useListingForm';
import { useSiteNames } from '../../hooks/locations/useSiteNames';
import { useFormat } from '../../hooks/useFormat';
import { ActionBar } from '../listing/ActionBar';
import { LengthField } from '../listingForm/LengthField';
import { ListingTextField } from '../listingForm/ListingTextField';
import { PhotosField } from '../listingForm/PhotosField';
import { SiteField } from '../listingForm/SiteField';
import { Banner, BotanicalName, Card, Photo, Row, Screen, Section, Text } from '../ui';
import { PhotoOffer } from './PhotoOffer';

interface DraftStepProps {
  header: ReactNode;
  progress: ReactNode;
  opening: FormOpening;
  draft: Listing;
  onNext(submitted: boolean): void;
}

/** One draft, with a field for each thing that it lacks. */
export function DraftStep({ header, progress, opening, draft, onNext }: DraftStepProps) {
  const { t } = useTranslation();
  const editor = useListingForm(opening);
  const { form } = editor;
  const lacks = submissionProblems(draft);

  return (
    <Screen padded header={header} footer={<Actions editor={editor} onNext={onNext} />}>
      {progress}
      <DraftCard draft={draft} />
      {hasProblems(lacks) ? (
        <Section padded title={t('inventory.drafts.needed')}>
          {lacks.photos && <PhotosField {...editor} />}
          {lacks.photos && <PhotoOffer form={form} draft={draft} />}
          {lacks.heightCm && <LengthField form={form} units={opening.units} name="heightCm" />}
          {lacks.unitPrice && <ListingTextField form={form} name="unitPrice" />}
          {lacks.quantity && <ListingTextField form={form} name="quantity" />}
          {lacks.locationId && <SiteField {...editor} />}
        </Section>
      ) : (
        <Banner icon="checkmark-circle-outline" message={t('inventory.drafts.ready')} />
      )}
    </Screen>
  );
}

function DraftCard({ draft }: { draft: Listing }) {
  const { commonName, botanicalName, locationId, bed, unitPrice, quantity, photos } = draft;
  const { t } = useTranslation();
  const format = useFormat();
  const siteNames = useSiteNames();
  const facts = [
    format.size(draft),
    unitPrice && format.money(unitPrice),
    quantity !== null && t('listing.adjust.inStock', { before: quantity }),
  ];
  const place = [locationId && siteNames[locationId], bed && t('field.inBed', { bed })];
  const lines = [facts, place].map((parts) => parts.filter(Boolean).join(' · ')).filter(Boolean);

  return (
    <Card>
      <Row title={commonName} leading={<Photo photo={photos[0]} />}>
        {botanicalName !== null && botanicalName !== commonName && (
          <BotanicalName name={botanicalName} />
        )}
        <Text variant="caption" color="muted">
          {lines.join('\n')}
        </Text>
      </Row>
    </Card>
  );
}

function Actions({ editor, onNext }: Pick<DraftStepProps, 'onNext'> & { editor: ListingForm }) {
  const { t } = useTranslation();
  const { report } = useListingActions();
  const { changed, save } = useListingSave(editor, (saved) => {
    const submitted = saved?.status === 'pending' && saved.syncState !== 'conflict';
    report(saved, submitted ? t('listing.done.submit') : t('listing.done.draft'));
    onNext(submitted);
  });

  const skip = changed
    ? { label: t('inventory.drafts.saveAndSkip'), onPress: () => save() }
    : { label: t('listing.skip'), onPress: () => onNext(false) };
  const submit = { label: t('action.submit'), onPress: () => save('submit') };
  return <ActionBar actions={[{ ...skip, variant: 'secondary' }, submit]} />;
}
