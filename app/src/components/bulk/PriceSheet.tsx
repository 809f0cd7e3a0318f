import { FIELD_LIMITS } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { BulkEdit } from '../../services/field/bulkEdit';
import { ROUNDINGS, type PriceChange, type Rounding } from '../../services/field/repricing';
import { parseCents } from '../../utils/numbers';
import { Button, ButtonRow, ChipChoice, Field, Sheet, TextField } from '../ui';

const MEASURES = ['percent', 'amount'] as const;
const MOST = { percent: 1000, amount: FIELD_LIMITS.unitPrice.max };
const STEPS = { cent: '0.01', five: '0.05', half: '0.50', whole: '1.00' };

export interface BulkSheetProps {
  /** What was entered stays while it is false, for a return from the preview. */
  visible: boolean;
  title: string;
  subtitle: string;
  onPreview(bulk: BulkEdit): void;
  onClose(): void;
}

export function PriceSheet({ onPreview, ...sheet }: BulkSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [by, setBy] = useState<PriceChange['by']>('percent');
  const [rounding, setRounding] = useState<Rounding>('cent');
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const hundredths = parseCents(typed) ?? 0;
  const valid = hundredths > 0 && hundredths <= MOST[by] * 100;

  function preview(direction: 1 | -1) {
    setTried(true);
    if (valid)
      onPreview({ kind: 'reprice', change: { by, hundredths: direction * hundredths, rounding } });
  }

  // A phone's decimal keypad has no minus, so the direction is the button.
  const footer = (
    <ButtonRow>
      <Button
        variant="tinted"
        icon="trending-down"
        label={t('field.price.lower')}
        onPress={() => preview(-1)}
      />
      <Button
        variant="tinted"
        icon="trending-up"
        label={t('field.price.raise')}
        onPress={() => preview(1)}
      />
    </ButtonRow>
  );

  return (
    <Sheet {...sheet} footer={footer}>
      <Field label={t('field.price.by')}>
        <ChipChoice
          label={t('field.price.by')}
          options={MEASURES}
          labelOf={(measure) => t(`field.price.measure.${measure}`)}
          value={by}
          onChange={setBy}
        />
      </Field>
      <TextField
        label={t(`field.price.measure.${by}`)}
        prefix={by === 'amount' ? format.currencySymbol : undefined}
        suffix={by === 'percent' ? '%' : undefined}
        inputMode="decimal"
        autoFocus
        maxLength={12}
        value={typed}
        onChangeText={setTyped}
        error={tried && !valid ? t('field.price.invalid', { max: MOST[by] }) : undefined}
      />
      <Field label={t('field.price.rounding')}>
        <ChipChoice
          label={t('field.price.rounding')}
          options={ROUNDINGS}
          labelOf={(option) =>
            option === 'ninetyNine' ? t('field.price.ninetyNine') : format.money(STEPS[option])
          }
          value={rounding}
          onChange={setRounding}
        />
      </Field>
    </Sheet>
  );
}
