import { FIELD_LIMITS, needsNewApproval, toCents } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useQuickAdjust } from '../../hooks/listings/useQuickAdjust';
import { useFormat } from '../../hooks/useFormat';
import type { LocalListing } from '../../services';
import { ADJUST_REASONS, toggleReason } from '../../utils/listings/adjustment';
import { problemMessage } from '../../utils/messages';
import { Button, Chip, Field, Sheet, Stepper } from '../ui';
import { BackToReviewNote } from './BackToReviewNote';
import { ModeSwitch } from './ModeSwitch';

interface QuickAdjustSheetProps {
  listing: LocalListing;
  /** Adds the price. The keypad then waits until one of the two numbers is tapped. */
  withPrice?: boolean;
  onClose(): void;
}

export function QuickAdjustSheet({ listing, withPrice, onClose }: QuickAdjustSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [seen] = useState(listing);
  const adjust = useQuickAdjust(seen, onClose);

  return (
    <Sheet
      title={t('listing.adjust.title')}
      subtitle={[seen.commonName, format.size(seen)].filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={
        <>
          {needsNewApproval(seen, adjust.edit) && <BackToReviewNote />}
          <Button label={t('common.save')} onPress={adjust.save} />
        </>
      }
    >
      <QuantityControls {...adjust} seen={seen} autoFocus={!withPrice} />
      {withPrice && <PriceStepper {...adjust} seen={seen} />}
    </Sheet>
  );
}

type ControlsProps = ReturnType<typeof useQuickAdjust> & { seen: LocalListing };

function QuantityControls(props: ControlsProps & { autoFocus: boolean }) {
  const { seen, adjustment, edit, problems, change, autoFocus } = props;
  const { t } = useTranslation();
  const { mode, reason, amount = mode === 'set' ? seen.quantity : null } = adjustment;
  const before = seen.quantity;
  const after = edit.quantity ?? before;
  const isShort = mode === 'subtract' && (after ?? 0) < 0;
  const error = isShort
    ? t('listing.adjust.notThatMany', { quantity: before })
    : problems.quantity && problemMessage('quantity', problems.quantity);
  const outcome =
    after === before
      ? t('listing.adjust.inStock', { before })
      : t('listing.adjust.outcome', { before, after });

  // Nothing can be added to an unknown quantity, or taken from it.
  const isKnown = before !== null;
  return (
    <View style={styles.quantity}>
      {isKnown && (
        <ModeSwitch value={mode} onChange={(next) => change({ ...adjustment, mode: next })} />
      )}
      <Field
        label={t(`listing.adjust.amount.${mode}`)}
        error={error}
        hint={isKnown ? outcome : undefined}
      >
        <Stepper
          key={mode}
          label={t('label.quantity')}
          value={amount}
          onChange={(next) => change({ ...adjustment, amount: next })}
          max={mode === 'subtract' ? (before ?? 0) : FIELD_LIMITS.quantity.max}
          invalid={Boolean(error)}
          autoFocus={autoFocus || mode !== 'set'}
        />
      </Field>
      {isKnown && (
        <View role="group" aria-label={t('listing.adjust.reason')} style={styles.reasons}>
          {ADJUST_REASONS.map((each) => (
            <Chip
              key={each}
              fill
              role="checkbox"
              label={t(`stockReason.${each}`)}
              selected={each === reason}
              onPress={() => change(toggleReason(adjustment, each))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** A perennial's price moves by cents, and a specimen tree's by whole units. */
const priceStep = (cents: number) => (cents < 2_000 ? 5 : 100);

function PriceStepper({ seen, adjustment, problems, change }: ControlsProps) {
  const { t } = useTranslation();
  const { currencySymbol } = useFormat();
  const before = seen.unitPrice === null ? null : toCents(seen.unitPrice);
  const { cents = before } = adjustment;
  const error = problems.unitPrice && problemMessage('unitPrice', problems.unitPrice);
  return (
    <Field label={t('label.unitPrice')} error={error}>
      <Stepper
        kind="cents"
        label={t('label.unitPrice')}
        prefix={currencySymbol}
        value={cents}
        onChange={(next) => change({ ...adjustment, cents: next })}
        step={priceStep(before ?? 0)}
        max={FIELD_LIMITS.unitPrice.max * 100}
        invalid={Boolean(error)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  quantity: { gap: spacing.sm },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
