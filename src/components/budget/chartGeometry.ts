import type { Schema } from '../../api/types';

export interface ChartScale {
  /** Day 0 is the start of the month, and day N the end of its Nth day. */
  getX(day: number): number;
  getY(amountMinor: number): number;
  getDay(x: number): number;
}

/** Keeps the end marker and the line's stroke inside the canvas. */
const INSET = 8;

/** Fits both months and the budget into a canvas of the given size. */
export function createChartScale(
  budget: Schema<'Budget'>,
  width: number,
  height: number
): ChartScale {
  const amountsMinor = [
    0,
    budget.progress?.limitMinor ?? 0,
    ...budget.cumulativeMinor,
    ...budget.previousCumulativeMinor,
  ];
  // A running total is negative while refunds exceed the month's purchases.
  const lowestMinor = Math.min(...amountsMinor);
  const rangeMinor = Math.max(...amountsMinor) - lowestMinor || 1;
  const dayWidth = (width - 2 * INSET) / budget.dayCount;
  return {
    getX: (day) => INSET + day * dayWidth,
    getY: (amountMinor) =>
      height -
      INSET -
      ((amountMinor - lowestMinor) / rangeMinor) * (height - 2 * INSET),
    getDay: (x) =>
      Math.min(
        budget.dayCount,
        Math.max(1, Math.round((x - INSET) / dayWidth))
      ),
  };
}

/** Returns an SVG path from zero through each day's total. Each curve is level at both ends, so it never overshoots. */
export function buildLinePath(
  scale: ChartScale,
  cumulativeMinor: readonly number[]
): string {
  const curves = cumulativeMinor.map((amountMinor, index) => {
    const middleX = scale.getX(index + 0.5);
    const startY = scale.getY(cumulativeMinor[index - 1] ?? 0);
    const endY = scale.getY(amountMinor);
    return `C${middleX} ${startY} ${middleX} ${endY} ${scale.getX(index + 1)} ${endY}`;
  });
  return [`M${scale.getX(0)} ${scale.getY(0)}`, ...curves].join(' ');
}

/** Returns the previous month's total at the same point. The last day compares whole months, whatever their lengths. */
export function getPreviousTotalMinor(
  { dayCount, previousCumulativeMinor }: Schema<'Budget'>,
  day: number
): number | undefined {
  const wholeMonthMinor = previousCumulativeMinor.at(-1);
  return day === dayCount
    ? wholeMonthMinor
    : (previousCumulativeMinor[day - 1] ?? wholeMonthMinor);
}
