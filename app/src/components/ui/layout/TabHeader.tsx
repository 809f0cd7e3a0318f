import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../../constants';
import { Text } from '../display/Text';
import { contentColumn } from './Screen';

/** A nursery's name of more characters than this is set smaller. */
const LONG_TITLE = 22;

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
          variant={title.length > LONG_TITLE ? 'title' : 'headline'}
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
