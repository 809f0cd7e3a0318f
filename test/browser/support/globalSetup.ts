import { exportPreview } from '../../../dev/expo';

/** REUSE_PREVIEW=1 keeps the last build, for when only tests or the server have changed. */
export default async function globalSetup() {
  if (!process.env.REUSE_PREVIEW) await exportPreview('--no-minify');
}
