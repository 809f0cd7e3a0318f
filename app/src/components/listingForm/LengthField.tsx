import type { Units } from '@stockbed/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import type { ListingForm } from '../../hooks/listings/useListingForm';
import { FEET_MARK, type LengthField as Length } from '../../utils/listings/formValues';
import { Field, Input } from '../ui';
import { ListingTextField } from './ListingTextField';

const UNIT_OF = {
  metric: { heightCm: 'cm', spreadCm: 'cm', caliperMm: 'mm' },
  imperial: { heightCm: 'feet', spreadCm: 'feet', caliperMm: 'inches' },
} as const;

interface LengthFieldProps {
  form: ListingForm['form'];
  name: Length;
  units: Units;
}

export function LengthField(props: LengthFieldProps) {
  const { form, name, units } = props;
  const { t } = useTranslation();
  const unit = UNIT_OF[units][name];
  if (unit === 'feet') return <FeetAndInches {...props} />;
  const label = `${t(`label.${name}`)}, ${t(`listing.unit.${unit}`)}`;
  return <ListingTextField form={form} name={name} label={label} />;
}

function FeetAndInches({ form, name }: LengthFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [feet = '', inches = ''] = value.split(FEET_MARK);
  const parts = { feet, inches };

  function type(unit: keyof typeof parts, text: string) {
    const next = { ...parts, [unit]: text.replaceAll(FEET_MARK, '') };
    onChange(next.feet + FEET_MARK + next.inches);
  }

  return (
    <Field label={t(`label.${name}`)} error={error?.message}>
      <View style={styles.boxes}>
        {(['feet', 'inches'] as const).map((unit) => (
          <View key={unit} style={styles.box}>
            <Input
              ref={unit === 'feet' ? ref : undefined}
              label={`${t(`label.${name}`)}, ${t(`listing.unit.${unit}`)}`}
              suffix={t(`listing.unit.${unit}`)}
              inputMode="decimal"
              selectTextOnFocus
              invalid={Boolean(error)}
              value={parts[unit]}
              onChangeText={(text) => type(unit, text)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.gap },
  box: { flex: 1 },
});
