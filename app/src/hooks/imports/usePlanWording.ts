import { BLANK_LISTING, CATEGORIES, type BaselineField, type SheetFields } from '@stockbed/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSiteNames } from '../listings/useSiteNames';
import { useFormat } from '../useFormat';

type Value = string | number;

/** Writes a plan's values as the rest of the app shows them. */
export function usePlanWording() {
  const { t } = useTranslation();
  const format = useFormat();
  const siteNames = useSiteNames();

  return useMemo(() => {
    const writers: Partial<Record<BaselineField, (value: Value) => string | undefined>> = {
      quantity: (value) => format.number(Number(value)),
      reserved: (value) => format.number(Number(value)),
      unitPrice: (value) => format.money(String(value)),
      heightCm: (value) => format.length(Number(value)),
      spreadCm: (value) => format.length(Number(value)),
      caliperMm: (value) => format.caliper(Number(value)),
      category: (value) => t(`category.${CATEGORIES.find((each) => each === value) ?? 'other'}`),
      locationId: (value) => siteNames[value] ?? '',
    };
    const hasSeveralSites = Object.keys(siteNames).length > 1;
    const join = (parts: (string | false | null | undefined)[]) =>
      parts.filter(Boolean).join(' · ');

    return {
      value: (field: BaselineField, value: Value | null) =>
        value === null ? t('imports.blank') : (writers[field]?.(value) ?? String(value)),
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
  }, [format, siteNames, t]);
}

export type PlanWording = ReturnType<typeof usePlanWording>;
