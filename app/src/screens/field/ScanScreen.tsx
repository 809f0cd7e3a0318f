import { FIELD_LIMITS } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCodeLookup } from '../../components/scan/useCodeLookup';
import { Viewfinder } from '../../components/scan/Viewfinder';
import { Card, IconButton, Screen, StackHeader, Text, TextField } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // Going back to the camera would read the same label, and open its listing again.
  const { lookUp, picker } = useCodeLookup({
    onFound: ({ id }) => navigation.replace('ListingDetail', { id }),
  });

  return (
    <Screen padded header={<StackHeader title={t('inventory.scan')} />}>
      <Viewfinder sight onScan={lookUp} style={styles.camera} />
      <Text variant="callout" color="muted" align="center">
        {t('field.scan.hint')}
      </Text>
      <Card padded>
        <TextField
          label={t('field.scan.typed')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => lookUp(typed)}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={FIELD_LIMITS.barcode.max}
          trailing={
            <IconButton
              icon="search-outline"
              variant="accent"
              label={t('common.search')}
              disabled={typed.trim() === ''}
              onPress={() => lookUp(typed)}
            />
          }
        />
      </Card>
      {picker}
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { flexGrow: 1 },
});
