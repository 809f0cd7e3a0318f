import { BLANK_LISTING, type BaselineField, type SheetFields } from '@stockbed/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSiteNames } from '../locations/useSiteNames';
import { useWording } from '../sync/useWording';
import { useFormat } from '../useFormat';

/** Writes a plan's values as the rest of the app shows them. */
export function usePlanWording() {
  const { t } = useTranslation();
  const format = useFormat();
  const siteNames = useSiteNames();
  const wording = useWording();

  return useMemo(() => {
    const hasSeveralSites = Object.keys(siteNames).length > 1;
    const join = (parts: (string | false | null | undefined)[]) =>
      parts.filter(Boolean).join(' · ');

    return {
      value: (field: BaselineField, value: string | number | null) =>
        value === null ? t('imports.blank') : wording.value({ [field]: value }, field),
      /** What tells one plant's listings apart: size, SKU and site. */
      identity: (fields: SheetFields, siteId?: string | null) =>
        join([
          format.size({ ...BLANK_LISTING, ...fields }),
          fields.sku,
          hasSeveralSites && siteNames[siteId ?? ''],
        ]),
      stock: ({ quantity, unitPrice, bed }: SheetFields) =>
        join([
          quantity == null ? t('imports.noQuantity') : t('imports.inStock', { quantity }),
          unitPrice && format.money(unitPrice),
          bed,
        ]),
    };
  }, [format, siteNames, t, wording]);
}

export type PlanWording = ReturnType<typeof usePlanWording>;
