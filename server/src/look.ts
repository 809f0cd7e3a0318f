import { createRequire } from 'node:module';

/** The colours of printed documents. The review desk's are in its stylesheet. */
export const PALETTE = {
  accent: '#1B5FD6',
  tint: '#E8F3FF',
  ink: '#0C1B33',
  muted: '#5B6472',
  border: '#E2E4E8',
};

const inter = (weight: string) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);

export const FONT_FILES = {
  regular: inter('400Regular'),
  italic: inter('400Regular_Italic'),
  strong: inter('600SemiBold'),
  strongItalic: inter('600SemiBold_Italic'),
};
