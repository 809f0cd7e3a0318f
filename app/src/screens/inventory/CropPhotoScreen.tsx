import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CropStage } from '../../components/crop/CropStage';
import { CropTools } from '../../components/crop/CropTools';
import { Button, ButtonRow, Screen, StackHeader } from '../../components/ui';
import { useServices } from '../../context';
import type { ScreenProps } from '../../navigation/types';
import { useCropJob } from '../../stores/cropJob';
import { showToast } from '../../stores/overlays';
import type { PickedImage } from '../../types/device';
import { wholePhoto } from '../../utils/listings/crop';
import { renderCrop } from '../../utils/listings/renderCrop';

/** Steps through the photos that were just taken or chosen. */
export function CropPhotoScreen({ navigation }: ScreenProps<'CropPhoto'>) {
  const { t } = useTranslation();
  const images = useCropJob((job) => job.images);
  const [index, setIndex] = useState(0);
  const image = images[index];

  // Dragging the photo from the screen's edge must not swipe the screen away.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function next() {
    if (index + 1 < images.length) setIndex(index + 1);
    else if (navigation.isFocused()) navigation.goBack();
  }

  const position = t('listing.photos.position', { position: index + 1, total: images.length });
  return (
    image && (
      <CropStep
        key={index}
        image={image}
        position={images.length > 1 ? position : undefined}
        onDone={next}
      />
    )
  );
}

interface CropStepProps {
  image: PickedImage;
  /** Which of several photos this is. */
  position?: string;
  onDone(): void;
}

function CropStep({ image, position, onDone }: CropStepProps) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const onCropped = useCropJob((job) => job.onCropped);
  const [crop, setCrop] = useState(() => wholePhoto(image));
  const [busy, setBusy] = useState(false);

  async function keep() {
    setBusy(true);
    try {
      onCropped(await photos.keep(await renderCrop(image.uri, crop)));
      onDone();
    } catch {
      showToast(t('listing.crop.failed'), { tone: 'danger' });
      setBusy(false);
    }
  }

  return (
    <Screen
      scroll={false}
      padded
      header={<StackHeader title={t('listing.crop.title')} subtitle={position} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={position ? t('listing.skip') : t('common.cancel')}
            disabled={busy}
            onPress={onDone}
          />
          <Button label={t('listing.crop.use')} busy={busy} onPress={keep} />
        </ButtonRow>
      }
    >
      <CropStage uri={image.uri} crop={crop} onChange={setCrop} />
      <CropTools crop={crop} onChange={setCrop} />
    </Screen>
  );
}
