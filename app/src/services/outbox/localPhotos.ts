import type { Photo } from '@stockbed/domain';
import type { FieldValues } from './types';

const LOCAL = 'local:';

/** Until it is uploaded, a photo's key names its file on this phone. */
export const localKeyOf = (fileName: string) => LOCAL + fileName;

export const fileNameOf = (localKey: string) => localKey.slice(LOCAL.length);

export const isLocalPhoto = (photo: Pick<Photo, 'key'>) => photo.key.startsWith(LOCAL);

export const localPhotosOf = (values: FieldValues) => values.photos?.filter(isLocalPhoto) ?? [];
