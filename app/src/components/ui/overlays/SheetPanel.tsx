import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, spacing } from '../../../constants';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Backdrop } from './Backdrop';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Takes the full height, so that the panel stays put while a search shortens its list. */
  tall?: boolean;
  children: ReactNode;
}

/** What sheets and menus look like: a titled panel at the foot of a dimmed screen. */
export function SheetPanel({ title, subtitle, onClose, tall, children }: SheetPanelProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.area, { paddingTop: top + spacing.lg }]}>
      <Backdrop
        onDismiss={onClose}
        style={[styles.panel, tall && styles.tall, { paddingBottom: bottom }]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon="close" variant="muted" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </Backdrop>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    maxWidth: sizes.sheet,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  titles: { flex: 1 },
});
