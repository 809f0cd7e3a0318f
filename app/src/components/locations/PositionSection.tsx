import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants';
import { useDevice } from '../../context';
import type { PinFinders } from '../../hooks/locations/usePinFinders';
import { parsePosition, type SiteForm } from '../../utils/sites';
import { Banner, Button, Field, FieldRow, Section, TextField } from '../ui';

/** iOS's number pads have no minus sign. */
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
} as const);

export function PositionSection({ form, finders }: { form: SiteForm; finders: PinFinders }) {
  const { t } = useTranslation();
  const { PinMap, openSettings } = useDevice();
  const { gps, geocoding } = finders;
  const { control } = form;
  const {
    field: { ref: mapRef, ...lat },
    fieldState: latState,
  } = useController({ control, name: 'lat' });
  const {
    field: { ref: lngRef, ...lng },
    fieldState: lngState,
  } = useController({ control, name: 'lng' });
  const position = useMemo(() => parsePosition(lat.value, lng.value), [lat.value, lng.value]);
  const unset = lat.value === '' && lng.value === '';

  return (
    <Section flat padded title={t('locations.position')}>
      <Button
        variant="tinted"
        icon="locate"
        label={t('locations.usePosition')}
        busy={gps.isPending}
        onPress={finders.findByGps}
      />
      {gps.data === 'denied' && (
        <Banner
          tone="warning"
          title={t('common.allowInSettings')}
          message={t('locations.denied')}
          onPress={openSettings}
        />
      )}
      {(gps.data === 'noFix' || gps.isError) && (
        <Banner tone="warning" message={t('locations.noFix')} />
      )}
      <Field
        ref={mapRef}
        hint={geocoding.data ? undefined : t('locations.mapHint')}
        error={unset && latState.error ? t('locations.positionRequired') : undefined}
      >
        <View style={styles.map}>
          <PinMap
            position={position}
            onMove={finders.placeByHand}
            accessibilityLabel={t('locations.map')}
          />
        </View>
      </Field>
      {geocoding.data && (
        <Banner icon="move-outline" message={t(`locations.found.${geocoding.data.precision}`)} />
      )}
      <FieldRow>
        <TextField
          label={t('label.lat')}
          keyboardType={SIGNED_KEYPAD}
          value={lat.value}
          onChangeText={lat.onChange}
          error={unset ? undefined : latState.error?.message}
        />
        <TextField
          ref={lngRef}
          label={t('label.lng')}
          keyboardType={SIGNED_KEYPAD}
          value={lng.value}
          onChangeText={lng.onChange}
          error={unset ? undefined : lngState.error?.message}
        />
      </FieldRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 220,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
});
