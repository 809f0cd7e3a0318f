import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants';
import type { ListingForm } from '../../hooks/listings/useListingForm';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { PlantName } from '../../services';
import { BotanicalName, Text, Touchable } from '../ui';
import { ListingTextField } from './ListingTextField';

const FEWEST_LETTERS = 2;

/** Both names. Under the one being typed stand the plants that the nursery already lists. */
export function NameFields({ form }: ListingForm) {
  const [typing, setTyping] = useState<{ name: string; text: string }>();

  function choose({ commonName, botanicalName, category }: PlantName) {
    form.setValue('commonName', commonName);
    form.setValue('botanicalName', botanicalName ?? '');
    if (category) form.setValue('category', category);
    form.clearErrors(['commonName', 'botanicalName']);
    setTyping(undefined);
  }

  return (['commonName', 'botanicalName'] as const).map((name) => (
    <View key={name} style={styles.field}>
      <ListingTextField
        form={form}
        name={name}
        onChangeText={(text) => setTyping({ name, text })}
      />
      {typing?.name === name && typing.text.trim().length >= FEWEST_LETTERS && (
        <Suggestions typed={typing.text} onChoose={choose} />
      )}
    </View>
  ));
}

function Suggestions({ typed, onChoose }: { typed: string; onChoose(plant: PlantName): void }) {
  const { t } = useTranslation();
  const { data: plants = [] } = useLocalQuery(
    ['nameSuggestions', typed],
    ({ listings }) => listings.suggestNames(typed),
    { keepPrevious: true },
  );
  if (plants.length === 0) return null;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('listing.form.suggestions')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.field}
    >
      {plants.map((plant, index) => (
        <Touchable key={index} onPress={() => onChoose(plant)} style={styles.suggestion}>
          <Text variant="captionStrong" color="accent" numberOfLines={1}>
            {plant.commonName}
          </Text>
          {plant.botanicalName !== null && (
            <BotanicalName name={plant.botanicalName} numberOfLines={1} />
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  suggestion: {
    minHeight: sizes.touch,
    maxWidth: 260,
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
});
