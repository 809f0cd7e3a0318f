import type { Listing } from '@stockbed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import type { Decide } from '../../hooks/imports/useImportPlan';
import type { PlanWording } from '../../hooks/imports/usePlanWording';
import type { ImportLine, PlanGroup, PlanItem } from '../../services/imports/types';
import { BotanicalName, StatusChip, Text } from '../ui';

export interface PlanItemProps<Group extends PlanGroup> {
  item: PlanItem<Group>;
  wording: PlanWording;
  decide: Decide;
}

interface PlanRowProps {
  /** A listing shows its status, and a line of the file its number. */
  of: Listing | ImportLine;
  wording: PlanWording;
  children?: ReactNode;
}

/** Says which plant a row of the preview is about. */
export function PlanRow({ of, wording, children }: PlanRowProps) {
  const { t } = useTranslation();
  const isLine = 'fields' in of;
  const fields = isLine ? of.fields : of;
  const { commonName, botanicalName } = fields;
  const identity = wording.identity(fields, isLine ? of.siteId : of.locationId);
  const hasOneName = botanicalName && botanicalName === commonName;

  return (
    <View style={styles.row}>
      <View style={styles.head}>
        <View style={styles.names}>
          {hasOneName ? (
            <BotanicalName name={botanicalName} variant="body" color="ink" />
          ) : (
            <Text variant="bodyStrong">{commonName}</Text>
          )}
          {botanicalName && !hasOneName ? <BotanicalName name={botanicalName} /> : null}
          {identity ? (
            <Text variant="caption" color="muted">
              {identity}
            </Text>
          ) : null}
        </View>
        {isLine ? (
          <Text variant="caption" color="muted" tabular>
            {t('imports.line', { line: of.line })}
          </Text>
        ) : (
          <StatusChip status={of.status} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
    backgroundColor: colors.surface,
  },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  names: { flex: 1, minWidth: 0 },
});
