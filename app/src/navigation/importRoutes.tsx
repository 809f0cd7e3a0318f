import { ImportScreen } from '../screens/imports/ImportScreen';
import type { ScreenTable } from './types';

export type ImportParams = {
  Import: undefined;
};

export const importScreens: ScreenTable<ImportParams> = { Import: ImportScreen };
