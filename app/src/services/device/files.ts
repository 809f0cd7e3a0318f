import type { Directory, File } from 'expo-file-system';

/** Moves a finished file into place, so that `destination` is never seen half written. */
export async function moveInto(source: File, destination: File) {
  destination.parentDirectory.create({ idempotent: true });
  await source.move(destination, { overwrite: true });
}

export function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}
