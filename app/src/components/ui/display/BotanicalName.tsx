import { botanicalParts } from '@stockbed/domain';
import { StyleSheet, Text as NativeText } from 'react-native';
import { fonts } from '../../../constants';
import { Text, type TextProps } from './Text';

/** Genus and species in italics, with the cultivar and ranks upright. */
export function BotanicalName({ name, ...rest }: { name: string } & Omit<TextProps, 'children'>) {
  return (
    <Text variant="caption" color="muted" {...rest}>
      {botanicalParts(name).map(({ text, italic }, index) => (
        <NativeText key={index} style={italic && styles.italic}>
          {text}
        </NativeText>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  italic: { fontFamily: fonts.italic },
});
