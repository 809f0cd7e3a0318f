import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingForm } from '../../hooks/listings/useListingForm';
import { FieldRow, Section } from '../ui';
import { CategoryField } from './CategoryField';
import { LengthField } from './LengthField';
import { ListingTextField } from './ListingTextField';
import { MoreFields } from './MoreFields';
import { NameFields } from './NameFields';
import { PhotosField } from './PhotosField';
import { SiteField } from './SiteField';

interface EditorFieldsProps {
  editor: ListingForm;
  /** Puts the cursor on the size, which is what a duplicate usually changes. */
  startAtSize: boolean;
}

export function EditorFields({ editor, startAtSize }: EditorFieldsProps) {
  const { t } = useTranslation();
  const { form } = editor;
  const { units } = editor.opening;
  // Feet and inches take two boxes each, and so a row of their own.
  const Pair = units === 'metric' ? FieldRow : Fragment;
  return (
    <>
      <Section flat padded title={t('label.photos')}>
        <PhotosField {...editor} />
      </Section>
      <Section flat padded title={t('listing.form.plant')}>
        <NameFields {...editor} />
        <CategoryField {...editor} />
      </Section>
      <Section flat padded title={t('listing.form.size')}>
        <Pair>
          <ListingTextField
            form={form}
            name="containerSize"
            placeholder={t('listing.form.containerExample')}
            autoFocus={startAtSize}
          />
          <LengthField form={form} units={units} name="heightCm" />
        </Pair>
        <Pair>
          <LengthField form={form} units={units} name="spreadCm" />
          <LengthField form={form} units={units} name="caliperMm" />
        </Pair>
      </Section>
      <Section flat padded title={t('listing.form.priceAndStock')}>
        <FieldRow>
          <ListingTextField form={form} name="unitPrice" />
          <ListingTextField form={form} name="quantity" />
        </FieldRow>
        <ListingTextField
          form={form}
          name="lowStockThreshold"
          hint={t('listing.form.thresholdHint')}
        />
        <SiteField {...editor} />
        <ListingTextField form={form} name="notes" hint={t('listing.form.notesHint')} />
      </Section>
      <MoreFields {...editor} />
    </>
  );
}
