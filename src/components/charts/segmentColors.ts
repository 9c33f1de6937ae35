import { ACCENT_COLORS } from '../../theme/colors';

const SEGMENT_ACCENTS = ['indigo', 'teal', 'gold', 'rose', 'purple', 'blue'] as const;

/** Assigned by rank, because several categories share an icon colour. */
export function getSegmentColor(rank: number): string {
  return ACCENT_COLORS[SEGMENT_ACCENTS[rank] ?? 'gray'];
}
