import { CATEGORIES } from '@stockbed/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ListingForm } from '../../hooks/listings/useListingForm';
import { ChipChoice, Field } from '../ui';

export function CategoryField({ form }: ListingForm) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'category' }).field;
  return (
    <Field label={t('label.category')}>
      <ChipChoice
        label={t('label.category')}
        options={CATEGORIES}
        labelOf={(category) => t(`category.${category}`)}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
