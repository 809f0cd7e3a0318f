import { formatCaliper, formatLength } from '@stockbed/domain';

/** A plant's measurements, in the order in which a list gives them. */
export const DIMENSIONS = [
  { field: 'heightCm', word: 'height', metricUnit: 'cm', format: formatLength },
  { field: 'spreadCm', word: 'spread', metricUnit: 'cm', format: formatLength },
  { field: 'caliperMm', word: 'caliper', metricUnit: 'mm', format: formatCaliper },
] as const;
