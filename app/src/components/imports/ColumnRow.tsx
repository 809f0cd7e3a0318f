import {
  COLUMN_ROLES,
  DIMENSIONS,
  LENGTH_UNITS,
  SHEET_FIELDS,
  type ColumnChoice,
  type ColumnRole,
  type ImportColumn,
  type SheetField,
} from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { Badge, ChipChoice, Row, SelectSheet, Text } from '../ui';

const FIRST_ROLES: ColumnRole[] = [
  'ignore',
  'botanicalName',
  'commonName',
  'size',
  'quantity',
  'unitPrice',
];
const OFFERED_ROLES = [...new Set([...FIRST_ROLES, ...COLUMN_ROLES])].filter(
  (role) => role !== 'stamp',
);

const isField = (role: ColumnRole): role is SheetField =>
  SHEET_FIELDS.some((field) => field === role);

/** A, B … Z, AA, as a spreadsheet names its columns. */
const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

interface ColumnRowProps {
  column: ImportColumn;
  disabled: boolean;
  onCorrect(choice: ColumnChoice): void;
}

/** One column of the file, beside a few of its values, and what it is read as. */
export function ColumnRow({ column, disabled, onCorrect }: ColumnRowProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { index, role, unit, samples } = column;
  const title = column.title || t('imports.untitledColumn', { letter: letterOf(index) });
  const nameOf = (each: ColumnRole) =>
    isField(each) ? t(`label.${each}`) : t(`imports.role.${each}`);
  const asksUnit =
    DIMENSIONS.some((dimension) => dimension === role) &&
    samples.some((sample) => !unit || /\d$/.test(sample));

  return (
    <>
      <Row
        title={title}
        accessibilityLabel={`${title}: ${nameOf(role)}`}
        disabled={disabled}
        onPress={() => setIsChoosing(true)}
        trailing={
          <View style={styles.role}>
            <Badge
              label={nameOf(role)}
              icon="chevron-down"
              tone={role === 'ignore' ? 'neutral' : 'info'}
            />
          </View>
        }
      >
        <Text variant="caption" color="muted" numberOfLines={2}>
          {samples.join(' · ') || t('imports.emptyColumn')}
        </Text>
      </Row>
      {asksUnit && (
        <View style={styles.units}>
          <Text variant="caption" color={unit ? 'muted' : 'warning'}>
            {t('imports.unitQuestion')}
          </Text>
          <ChipChoice
            label={t('imports.unitQuestion')}
            options={LENGTH_UNITS}
            labelOf={(each) => t(`imports.unit.${each}`)}
            value={unit}
            onChange={(chosen) => onCorrect({ index, role, unit: chosen })}
          />
        </View>
      )}
      <SelectSheet
        visible={isChoosing}
        title={t('imports.readAs', { title })}
        options={OFFERED_ROLES.map((value) => ({ value, label: nameOf(value) }))}
        value={role}
        onChange={(chosen) => onCorrect({ index, role: chosen })}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  role: { maxWidth: '48%' },
  units: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
