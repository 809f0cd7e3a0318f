import { botanicalParts } from '@stockbed/domain';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { fonts, spacing } from '../../../constants';
import { Text, type TextProps } from './Text';

/** Genus and species in italics, with the cultivar and ranks upright. */
export function BotanicalName({ name, ...rest }: { name: string } & Omit<TextProps, 'children'>) {
  return (
    <Text variant="caption" color="muted" {...rest}>
      {botanicalParts(name).map(({ text, italic }, index) =>
        italic ? (
          <NativeText key={index} style={styles.italic}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

/** A name on one line. The species is cut short first, since the cultivar is what tells plants apart. */
export function BotanicalLine({ name }: { name: string }) {
  const [, species = name, cultivar] = /^(.+?)\s+(['‘"“].*)$/.exec(name) ?? [];
  return (
    <View style={styles.line}>
      <BotanicalName name={species} numberOfLines={1} style={styles.species} />
      {cultivar ? (
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.cultivar}>
          {cultivar}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  italic: { fontFamily: fonts.italic },
  line: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  species: { flexShrink: 1 },
  cultivar: { flexShrink: 0, maxWidth: '72%' },
});
