import { buildSegments, calculateArcs } from './spendingSegments';

describe('buildSegments', () => {
  it('sums the smallest categories when there are more than five', () => {
    const categories = (
      ['bills', 'groceries', 'travel', 'health', 'cash', 'fees'] as const
    ).map((category, index) => ({
      category,
      amountMinor: 600 - 100 * index,
    }));

    expect(buildSegments(categories).slice(3)).toEqual([
      { category: 'health', amountMinor: 300 },
      { category: 'remainder', amountMinor: 300 },
    ]);
  });

  it('omits a category with more refunds than purchases', () => {
    expect(
      buildSegments([{ category: 'shopping', amountMinor: -4000 }])
    ).toEqual([]);
  });
});

describe('calculateArcs', () => {
  it('divides what the gaps leave in proportion', () => {
    expect(
      calculateArcs([{ amountMinor: 300 }, { amountMinor: 100 }], 20)
    ).toMatchObject([
      { startDeg: 10, sweepDeg: 240 },
      { startDeg: 270, sweepDeg: 80 },
    ]);
  });

  it('closes the ring for a single segment', () => {
    expect(calculateArcs([{ amountMinor: 1 }], 20)).toMatchObject([
      { startDeg: 0, sweepDeg: 360 },
    ]);
  });
});
