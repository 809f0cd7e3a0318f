import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import type { ListingForm } from '../../hooks/listings/useListingForm';
import { Card, FieldRow, Icon, Row, Section } from '../ui';
import { ListingTextField } from './ListingTextField';

const FIELDS = ['grade', 'sku', 'barcode', 'bed', 'reserved'] as const;

/** The fields that many nurseries never use. They stay folded away while all are blank. */
export function MoreFields({ form, opening }: ListingForm) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(FIELDS.some((name) => opening.values[name] !== ''));

  if (!unfolded) {
    return (
      <Card flat style={styles.folded}>
        <Row
          title={t('listing.form.more')}
          subtitle={FIELDS.map((name) => t(`label.${name}`)).join(' · ')}
          trailing={<Icon name="chevron-down" size={18} color="muted" />}
          onPress={() => setUnfolded(true)}
        />
      </Card>
    );
  }
  return (
    <>
      <Section flat padded title={t('listing.form.more')}>
        <ListingTextField form={form} name="grade" hint={t('listing.form.gradeHint')} />
      </Section>
      <Section flat padded title={t('listing.form.private')}>
        <FieldRow>
          <ListingTextField form={form} name="sku" />
          <ListingTextField form={form} name="barcode" />
        </FieldRow>
        <FieldRow>
          <ListingTextField form={form} name="bed" hint={t('listing.form.bedHint')} />
          <ListingTextField form={form} name="reserved" hint={t('listing.form.reservedHint')} />
        </FieldRow>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  folded: { marginVertical: spacing.md },
});
