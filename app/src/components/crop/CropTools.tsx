import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CROP_SHAPES,
  MAX_ZOOM,
  reshape,
  rotate,
  zoomBy,
  type Crop,
} from '../../utils/listings/crop';
import { ChipChoice, IconButton, Text } from '../ui';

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
      <ChipChoice
        fill
        label={t('listing.crop.shape')}
        options={CROP_SHAPES}
        labelOf={(shape) => t(`listing.crop.shapes.${shape}`)}
        value={crop.shape}
        onChange={(shape) => onChange(reshape(crop, shape))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1 },
});
