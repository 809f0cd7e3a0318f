import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const AT_FIRST = {
  airplaneMode: false,
  camera: true,
  gallery: true,
  scanner: true,
  notifications: true,
};

export type SwitchName = keyof typeof AT_FIRST;

/** What a phone keeps in its system settings. It survives a reload, as those survive a restart. */
export const useSwitches = create(persist(() => AT_FIRST, { name: 'preview.switches' }));
