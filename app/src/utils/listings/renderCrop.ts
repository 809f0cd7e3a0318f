import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { cutOf, storedSize, type Crop } from './crop';

/** Keeps leaves sharp, and a 2048 px photo far below the server's 10 MB. */
const JPEG_QUALITY = 0.82;

/** Turns, cuts and shrinks a photo into a temporary JPEG. */
export async function renderCrop(uri: string, crop: Crop) {
  const cut = cutOf(crop);
  const size = storedSize(cut);
  const context = ImageManipulator.manipulate(uri);
  if (crop.degrees !== 0) context.rotate(crop.degrees);
  context.crop(cut);
  if (size.width < cut.width || size.height < cut.height) context.resize(size);

  // Each holds a bitmap of up to 50 MB that the garbage collector does not see.
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
    context.release();
  }
}
