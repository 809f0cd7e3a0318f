import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export interface Switches {
  airplaneMode: boolean;
  allowNotifications: boolean;
  allowScanner: boolean;
}

/** What a phone keeps in its system settings. It survives a reload, as those survive a restart. */
export const useSwitches = create<Switches>()(
  persist((): Switches => ({ airplaneMode: false, allowNotifications: true, allowScanner: true }), {
    name: 'preview.switches',
  }),
);
