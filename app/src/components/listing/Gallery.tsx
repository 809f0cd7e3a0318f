import type { Listing } from '@stockbed/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { radius, sizes, spacing } from '../../constants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUploadStates } from '../../hooks/sync/useUploadStates';
import { fitInside } from '../../utils/listings/crop';
import { Badge, Icon, Photo, Text, Touchable } from '../ui';

const UPLOAD_LOOKS = {
  local: { icon: 'phone-portrait-outline', tone: 'neutral' },
  uploading: { icon: 'cloud-upload-outline', tone: 'info' },
  failed: { icon: 'refresh', tone: 'warning' },
} as const;

/** Leaves room on a small phone for a rejection's reason to show without scrolling. */
const SHARE_OF_HEIGHT = 0.29;

/** A horizontal list of uncropped photos, sized so that the next one is partly visible. */
export const Gallery = memo(function Gallery({ id, photos }: Pick<Listing, 'id' | 'photos'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const screen = useSafeAreaFrame();
  const maxSize = {
    width: Math.min(screen.width, sizes.content) - 2 * spacing.xl,
    height: screen.height * SHARE_OF_HEIGHT,
  };
  const uploads = useUploadStates();

  if (photos.length === 0) {
    return (
      <Touchable onPress={() => navigation.navigate('ListingEditor', { id })} style={styles.none}>
        <Icon name="camera-outline" size={28} color="accent" />
        <Text variant="calloutStrong" color="accent">
          {t('listing.photos.addFirst')}
        </Text>
      </Touchable>
    );
  }
  return (
    <ScrollView horizontal tabIndex={0} style={styles.strip} contentContainerStyle={styles.photos}>
      {photos.map((photo, index) => {
        const state = uploads[photo.key] ?? 'done';
        return (
          <View key={index}>
            <Photo
              photo={photo}
              size="full"
              label={t('listing.photos.position', { position: index + 1, total: photos.length })}
              style={[styles.photo, fitInside(maxSize, photo.width / photo.height)]}
            />
            {state !== 'done' && (
              <View style={styles.upload}>
                <Badge {...UPLOAD_LOOKS[state]} label={t(`listing.photos.upload.${state}`)} />
              </View>
            )}
          </View>
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  none: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  strip: { flexGrow: 0 },
  photos: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
  },
  photo: { borderRadius: radius.card },
  upload: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.sm,
    alignItems: 'center',
  },
});
