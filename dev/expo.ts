import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

const PREVIEW_DIR = fileURLToPath(new URL('preview', import.meta.url));
export const PREVIEW_EXPORT_DIR = fileURLToPath(new URL('preview/dist', import.meta.url));

/** Runs a command in the preview's workspace, where Expo calls nobody and opens no window. */
export const inPreview = execa({
  cwd: PREVIEW_DIR,
  preferLocal: true,
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  },
});

/** Builds the preview in production mode. It will look for the API on the origin that serves it. */
export async function exportPreview(...flags: string[]) {
  const env = { EXPO_PUBLIC_API_URL: '' };
  await inPreview({ env })`expo export --platform web ${flags}`;
}
