import { BLANK_LISTING } from '@stockbed/domain';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { ListingForm } from '../../hooks/listings/useListingForm';
import { useFormat } from '../../hooks/useFormat';
import type { TypedField } from '../../utils/listings/formValues';
import { FormTextField, type TextField } from '../ui';

const COUNT: TextInputProps = { inputMode: 'numeric', selectTextOnFocus: true };
const DECIMAL: TextInputProps = { inputMode: 'decimal', selectTextOnFocus: true };
const CODE: TextInputProps = { autoCapitalize: 'characters', autoCorrect: false };
/** Autocorrect would turn "Acer" into "Ace". */
const NAME: TextInputProps = { autoCapitalize: 'sentences', autoCorrect: false };

const KEYBOARDS: Record<TypedField, TextInputProps> = {
  commonName: NAME,
  botanicalName: NAME,
  containerSize: { autoCorrect: false, selectTextOnFocus: true },
  heightCm: COUNT,
  spreadCm: COUNT,
  caliperMm: DECIMAL,
  unitPrice: DECIMAL,
  quantity: COUNT,
  lowStockThreshold: { ...COUNT, placeholder: String(BLANK_LISTING.lowStockThreshold) },
  notes: { multiline: true },
  grade: { autoCorrect: false },
  sku: CODE,
  barcode: CODE,
  bed: CODE,
  reserved: COUNT,
};

interface ListingTextFieldProps extends Partial<ComponentProps<typeof TextField>> {
  form: ListingForm['form'];
  name: TypedField;
}

/** A typed field of a listing, with its label and the keyboard that it needs. */
export function ListingTextField({ form, name, ...rest }: ListingTextFieldProps) {
  const { t } = useTranslation();
  const { currencySymbol } = useFormat();
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`label.${name}`)}
      prefix={name === 'unitPrice' ? currencySymbol : undefined}
      autoComplete="off"
      {...KEYBOARDS[name]}
      {...rest}
    />
  );
}
