import type { Notification, Position } from '@stockbed/domain';
import type { ComponentType } from 'react';
import type { Services } from '../services';
import type { Platform } from '../services/platform';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PinMapProps {
  /** Null until a position is chosen. A tap on the map then drops the pin. */
  position: Position | null;
  onMove(position: Position): void;
  accessibilityLabel: string;
}

export interface CodeScannerProps {
  /** Called for every frame that shows a code, so the same code arrives many times. */
  onCode(code: string): void;
  /** Called when the user has refused the camera. */
  onDenied(): void;
}

/** What a tapped system notification leads to. */
export type NotificationTarget = Pick<Notification, 'id' | 'type' | 'refId'> & {
  listingId: string;
};

/** The system's notification centre. */
export interface NotificationCenter {
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  show(content: { title: string; body: string; target: NotificationTarget }): Promise<void>;
  /** Reports taps, including the one that started the app. Returns how to stop listening. */
  onOpened(listener: (target: NotificationTarget) => void): () => void;
  dismissAll(): Promise<void>;
}

interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Files that pass between Stockbed and other apps. */
export interface Documents {
  /** Opens the system's file picker. Null when the user cancels. */
  pick(): Promise<{ name: string; size: number; file: Blob } | null>;
  share(file: SharedFile): Promise<void>;
}

export type PhotoSource = 'camera' | 'gallery';

/** Its size is that of the upright picture. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoPicker {
  /** Gives up to `limit` images, and none when the user cancels. */
  pick(source: PhotoSource, limit: number): Promise<PickedImage[] | 'denied'>;
  /** What was picked while Android killed the app behind the picker. */
  recover(): Promise<PickedImage[]>;
}

/** Everything that an entry point hands to the app. */
export interface DeviceServices extends Pick<Platform, 'photoFiles' | 'thumbnails'> {
  /** Opens the services once. The app and the background task share what it gives. */
  openServices(): Promise<Services>;
  /** A hint only: it may say offline while the server answers. Returns how to stop listening. */
  onConnectivity(listener: (online: boolean) => void): () => void;
  notificationCenter: NotificationCenter;
  documents: Documents;
  photoPicker: PhotoPicker;
  /** Opens Stockbed's page in the system's settings. */
  openSettings(): void;
  /** Both fill the view that holds them. */
  PinMap: ComponentType<PinMapProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
}
