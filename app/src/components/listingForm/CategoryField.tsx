import { CATEGORIES } from '@stockbed/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import type { ListingForm } from '../../hooks/listings/useListingForm';
import { Chip, Field } from '../ui';

export function CategoryField({ form }: ListingForm) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'category' }).field;
  return (
    <Field label={t('label.category')}>
      <View role="radiogroup" aria-label={t('label.category')} style={styles.chips}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`category.${category}`)}
            selected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
