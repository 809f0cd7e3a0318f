import type { ListingStatus } from '@stockbed/domain';
import type { Tone } from './colors';

export const statusTones: Record<ListingStatus, Tone> = {
  draft: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};
