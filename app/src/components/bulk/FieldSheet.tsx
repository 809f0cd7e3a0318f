import { BLANK_LISTING } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useFormat } from '../../hooks/useFormat';
import { problemMessageIn } from '../../utils/listings/formMessages';
import { parseValues, toValues, type ListingValues } from '../../utils/listings/formValues';
import { LengthField } from '../listingForm/LengthField';
import { ListingTextField } from '../listingForm/ListingTextField';
import { Button, Sheet } from '../ui';
import type { BulkSheetProps } from './PriceSheet';

export type TypedTool = 'heightCm' | 'bed' | 'lowStockThreshold';

interface FieldSheetProps extends BulkSheetProps {
  field: TypedTool;
}

/** Asks for one value with the editor's own field, so that it is typed and checked the same way. */
export function FieldSheet({ field, onPreview, ...sheet }: FieldSheetProps) {
  const { t } = useTranslation();
  const { units } = useFormat();
  // The editor's check wants a whole listing, and the least of those is a name.
  const start = { ...BLANK_LISTING, commonName: sheet.title };
  const { form, submit, showProblems } = useCheckedForm({
    defaultValues: toValues(start, units),
    parse: (values: ListingValues) => parseValues(values, { start, units }),
    describe: problemMessageIn(units),
  });

  const preview = submit((fields) => {
    if (fields[field] === null && field !== 'bed') showProblems({ [field]: 'required' });
    else onPreview({ kind: 'edit', edit: { [field]: fields[field] } });
  });

  return (
    <Sheet {...sheet} footer={<Button label={t('field.bulk.preview')} onPress={preview} />}>
      {field === 'heightCm' ? (
        <LengthField form={form} name={field} units={units} />
      ) : (
        <ListingTextField
          form={form}
          name={field}
          autoFocus
          hint={field === 'bed' ? t('field.bulk.blankBed') : undefined}
          onSubmitEditing={preview}
        />
      )}
    </Sheet>
  );
}
