import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, spacing } from '../../../constants';
import { Text } from '../display/Text';

interface CardProps extends ViewProps {
  /** A full-width sheet with square corners, as on editors and the listing's detail. */
  flat?: boolean;
  /** Pads and spaces free content. Without it, children are rows with a line between them. */
  padded?: boolean;
}

export const Divider = () => <View style={styles.divider} />;

const withDividers = (rows: ReactNode) =>
  Children.toArray(rows).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));

export function Card({ flat, padded, style, children, ...rest }: CardProps) {
  return (
    <View {...rest} style={[styles.card, !flat && styles.raised, padded && styles.padded, style]}>
      {padded ? children : withDividers(children)}
    </View>
  );
}

/** A card under a heading. */
export function Section({ title, ...card }: CardProps & { title: string }) {
  return (
    <View style={styles.section}>
      <Text
        role="heading"
        variant={card.flat ? 'overline' : 'captionStrong'}
        color="muted"
        style={card.flat && styles.flatTitle}
      >
        {title}
      </Text>
      <Card {...card} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface },
  raised: { borderRadius: radius.card, boxShadow: shadows.card, overflow: 'hidden' },
  padded: { gap: spacing.md, padding: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
  section: { gap: spacing.sm },
  flatTitle: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
