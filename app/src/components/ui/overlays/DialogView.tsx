import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../../constants';
import type { DialogPrompt } from '../../../stores/overlays';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { Backdrop } from './Backdrop';

export function DialogView({ title, message, choices, cancelLabel, answer }: DialogPrompt) {
  const { t } = useTranslation();
  return (
    <View style={styles.area}>
      <Backdrop onDismiss={() => answer()} style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {message ? (
            <Text variant="callout" color="muted" align="center">
              {message}
            </Text>
          ) : null}
          <View style={styles.buttons}>
            {choices.map(({ label, variant }, index) => (
              <Button
                key={label}
                label={label}
                variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
                onPress={() => answer(index)}
              />
            ))}
            <Button
              label={cancelLabel ?? t(choices.length > 0 ? 'common.cancel' : 'common.ok')}
              variant="secondary"
              onPress={() => answer()}
            />
          </View>
        </ScrollView>
      </Backdrop>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: sizes.touch,
  },
  card: {
    maxWidth: sizes.dialog,
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, padding: spacing.lg },
  buttons: { gap: spacing.sm, marginTop: spacing.gap },
});
