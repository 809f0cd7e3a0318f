import type { Photo } from '@stockbed/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDevice } from '../../context';
import { useCropJob } from '../../stores/cropJob';
import { showToast } from '../../stores/overlays';
import type { PhotoSource, PickedImage } from '../../types/device';
import { useAppNavigation } from '../useAppNavigation';

/**
 * Takes photos from the camera or gallery through the crop screen. `wasPicking` says that the app
 * was killed while one of them was open: the system may then still hold its result.
 */
export function usePhotoPicking(wasPicking: boolean, onCropped: (photo: Photo) => void) {
  const { t } = useTranslation();
  const { photoPicker } = useDevice();
  const navigation = useAppNavigation();
  const [picking, setPicking] = useState(wasPicking);
  const [denied, setDenied] = useState<PhotoSource | null>(null);

  const sayUnreadable = () => showToast(t('listing.photos.unreadable'), { tone: 'danger' });

  function crop(picked: PickedImage[]) {
    const images = picked.filter(({ width, height }) => width > 0 && height > 0);
    if (images.length < picked.length) sayUnreadable();
    if (images.length === 0) return;
    useCropJob.setState({ images, onCropped });
    navigation.navigate('CropPhoto');
  }

  const receive = (result: Promise<PickedImage[]>) =>
    result.then(crop, sayUnreadable).finally(() => setPicking(false));

  const recover = useEffectEvent(() => receive(photoPicker.recover()));
  useEffect(() => {
    if (wasPicking) void recover();
  }, [wasPicking]);

  async function ask(source: PhotoSource, limit: number) {
    const answer = await photoPicker.pick(source, limit);
    setDenied(answer === 'denied' ? source : null);
    return answer === 'denied' ? [] : answer;
  }

  function pick(source: PhotoSource, limit: number) {
    Keyboard.dismiss();
    setPicking(true);
    return receive(ask(source, limit));
  }

  return { picking, denied, pick };
}
