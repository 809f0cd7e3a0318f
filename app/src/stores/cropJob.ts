import type { Photo } from '@stockbed/domain';
import { create } from 'zustand';
import type { PickedImage } from '../types/device';

interface CropJob {
  images: PickedImage[];
  onCropped(photo: Photo): void;
}

/** What a form hands to the crop screen. A route's parameters cannot hold the callback. */
export const useCropJob = create<CropJob>(() => ({ images: [], onCropped: () => {} }));
