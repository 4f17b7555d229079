import type { Schema } from '../../api/types';

const MAX_SEGMENT_COUNT = 5;

export interface SpendingSegment {
  /** `remainder` sums the categories that do not fit. */
  category: Schema<'Category'> | 'remainder';
  amountMinor: number;
}

export interface Arc {
  startDeg: number;
  sweepDeg: number;
}

function sumAmounts(totals: { amountMinor: number }[]): number {
  return totals.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

/** Keeps the largest of the sorted `categories`. One whose refunds exceed its purchases has no share. */
export function buildSegments(
  categories: Schema<'CategoryTotal'>[]
): SpendingSegment[] {
  const spent = categories.filter(({ amountMinor }) => amountMinor > 0);
  if (spent.length <= MAX_SEGMENT_COUNT) {
    return spent;
  }
  return [
    ...spent.slice(0, MAX_SEGMENT_COUNT - 1),
    {
      category: 'remainder',
      amountMinor: sumAmounts(spent.slice(MAX_SEGMENT_COUNT - 1)),
    },
  ];
}

/** Divides a ring between `segments`, clockwise from 0°, with `gapDeg` between neighbours. */
export function calculateArcs<Segment extends { amountMinor: number }>(
  segments: Segment[],
  gapDeg: number
): (Segment & Arc)[] {
  const totalMinor = sumAmounts(segments);
  const appliedGapDeg = segments.length > 1 ? gapDeg : 0;
  const availableDeg = 360 - appliedGapDeg * segments.length;
  let nextStartDeg = appliedGapDeg / 2;

  return segments.map((segment) => {
    const startDeg = nextStartDeg;
    const sweepDeg = (availableDeg * segment.amountMinor) / totalMinor;
    nextStartDeg += sweepDeg + appliedGapDeg;
    return { ...segment, startDeg, sweepDeg };
  });
}
