import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents } from '../../types/device';

/** A nursery's name may hold characters that mean something in a path or a URI. */
const asFileName = (name: string) => name.replace(/[/\\:*?"<>|#%[\]^{}`]/g, '-');

export const documents: Documents = {
  async pick() {
    // No type filter: Android's file providers disagree on a CSV's type and would grey it out.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const picked = assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    return { name: picked.name, size: file.size, file };
  },

  async share({ name, mimeType, bytes }) {
    // Left for the system to clear, since the other app may read it after the sheet has closed.
    const file = new File(Paths.cache, 'shared', asFileName(name));
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
