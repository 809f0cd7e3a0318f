import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import {
  CROP_SHAPES,
  MAX_ZOOM,
  reshape,
  rotate,
  zoomBy,
  type Crop,
} from '../../utils/listings/crop';
import { Chip, IconButton, Text } from '../ui';

const ZOOM_STEP = 1.25;

export function CropTools({ crop, onChange }: { crop: Crop; onChange(crop: Crop): void }) {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.row}>
        <Text variant="caption" color="muted" style={styles.hint}>
          {t('listing.crop.hint')}
        </Text>
        <IconButton
          icon="remove-circle-outline"
          label={t('listing.crop.zoomOut')}
          disabled={crop.zoom === 1}
          onPress={() => onChange(zoomBy(crop, 1 / ZOOM_STEP))}
        />
        <IconButton
          icon="add-circle-outline"
          label={t('listing.crop.zoomIn')}
          disabled={crop.zoom === MAX_ZOOM}
          onPress={() => onChange(zoomBy(crop, ZOOM_STEP))}
        />
        <IconButton
          icon="refresh"
          label={t('listing.crop.rotate')}
          onPress={() => onChange(rotate(crop))}
        />
      </View>
      <View role="radiogroup" aria-label={t('listing.crop.shape')} style={styles.shapes}>
        {CROP_SHAPES.map((shape) => (
          <Chip
            key={shape}
            fill
            role="radio"
            label={t(`listing.crop.shapes.${shape}`)}
            selected={crop.shape === shape}
            onPress={() => onChange(reshape(crop, shape))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1 },
  shapes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
