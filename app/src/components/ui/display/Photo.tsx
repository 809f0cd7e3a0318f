import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '../../../constants';
import { useServices } from '../../../context';
import { Icon } from './Icon';

const THUMBNAIL_SIZE = 56;

interface PhotoProps extends Pick<ImageProps, 'contentFit'> {
  /** Without one, a leaf stands in. */
  photo: { key: string } | null | undefined;
  /** A thumbnail is a rounded square of a row's size. A full photo takes its size from `style`. */
  size?: 'thumb' | 'full';
  /** Leave out where the words beside the photo already name it. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A full photo lies over its thumbnail, which is what shows until it loads, and offline. */
export function Photo({ photo, size = 'thumb', label, contentFit = 'cover', style }: PhotoProps) {
  const { photos } = useServices();
  const thumbnail = photo && photos.uriOf(photo, 'thumb');
  const uri = photo && size === 'full' ? photos.uriOf(photo, size) : thumbnail;
  const layer = (source: string, alt = '') => (
    <Image
      source={source}
      recyclingKey={source}
      accessible={alt !== ''}
      accessibilityLabel={alt}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <View style={[styles.frame, size === 'thumb' && styles.thumbnail, style]}>
      <Icon name="leaf-outline" size={24} color="outline" />
      {thumbnail && thumbnail !== uri ? layer(thumbnail) : null}
      {uri ? layer(uri, label) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.control },
});
