import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../../constants';
import { Text } from '../display/Text';
import { contentColumn } from './Screen';

/** Roughly, in points. A nursery's name that would not fit one line is set smaller. */
const HEADLINE_LETTER = 14;

interface TabHeaderProps {
  title: string;
  /** A line of small capitals above the title. */
  kicker?: string;
  /** Icon buttons. */
  actions?: ReactNode;
}

/** The header of each of the five tabs. */
export function TabHeader({ title, kicker, actions }: TabHeaderProps) {
  const { top } = useSafeAreaInsets();
  const room = useSafeAreaFrame().width - sizes.touch - spacing.xl;
  return (
    <View style={[contentColumn, styles.header, { paddingTop: top + spacing.gap }]}>
      <View style={styles.titles}>
        {kicker ? (
          <Text variant="overline" color="muted">
            {kicker}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={title.length * HEADLINE_LETTER > room ? 'title' : 'headline'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingLeft: spacing.md,
    paddingRight: spacing.gap,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
});
