import { FIELD_LIMITS, type Photo as ListingPhoto } from '@stockbed/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { useDevice } from '../../context';
import type { ListingForm } from '../../hooks/listings/useListingForm';
import { showMenu } from '../../stores/overlays';
import { Banner, Field, Icon, Photo, Text, Touchable } from '../ui';

const TILE = 90;

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'images-outline' },
] as const;

/** Where each move puts the photo that is at `index`. */
const MOVES = [
  { move: 'cover', icon: 'star-outline', to: () => 0 },
  { move: 'earlier', icon: 'arrow-back', to: (index: number) => index - 1 },
  { move: 'later', icon: 'arrow-forward', to: (index: number) => index + 1 },
] as const;

export function PhotosField({ form, picker }: ListingForm) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const {
    field: { ref, value: photos, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'photos' });
  const room = FIELD_LIMITS.photos.max - photos.length;
  const nameOf = (index: number) =>
    t('listing.photos.position', { position: index + 1, total: photos.length });

  async function arrange(photo: ListingPhoto, index: number) {
    const moves = MOVES.map(({ move, icon, to }) => ({
      value: to(index),
      icon,
      label: t(`listing.photos.move.${move}`),
    })).filter(({ value }) => value !== index && value in photos);
    const choice = await showMenu<number | 'remove'>({
      title: nameOf(index),
      items: [
        ...moves,
        {
          value: 'remove',
          icon: 'trash-outline',
          label: t('listing.photos.remove'),
          destructive: true,
        },
      ],
    });
    if (choice === null) return;
    const arranged = photos.filter((_, other) => other !== index);
    if (choice !== 'remove') arranged.splice(choice, 0, photo);
    onChange(arranged);
  }

  const counts = { count: photos.length, max: FIELD_LIMITS.photos.max };
  return (
    <Field
      ref={ref}
      error={fieldState.error?.message}
      hint={photos.length > 0 ? t('listing.photos.hint', counts) : undefined}
    >
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <Touchable key={index} aria-label={nameOf(index)} onPress={() => arrange(photo, index)}>
            <Photo photo={photo} style={styles.photo} />
            {index === 0 && (
              <Text aria-hidden variant="badge" color="onAccent" style={styles.cover}>
                {t('listing.photos.cover')}
              </Text>
            )}
          </Touchable>
        ))}
        {room > 0 && (
          <View style={styles.sources}>
            {SOURCES.map(({ source, icon }) => (
              <Touchable key={source} onPress={() => picker.pick(source, room)} style={styles.add}>
                <Icon name={icon} size={24} color="accent" />
                <Text variant="badge" color="accent" align="center">
                  {t(`listing.photos.source.${source}`)}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
      {picker.denied && (
        <Banner
          tone="warning"
          icon="lock-closed-outline"
          title={t('common.allowInSettings')}
          message={t(`listing.photos.denied.${picker.denied}`)}
          onPress={openSettings}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
  photo: { width: TILE, height: TILE },
  cover: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radius.badge,
    backgroundColor: colors.ink,
    overflow: 'hidden',
  },
  sources: { flexGrow: 1, flexBasis: TILE * 2, flexDirection: 'row', gap: spacing.sm },
  add: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.gap,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.control,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
});
