import { buildBudget } from '../../../dev/testServer/routes/activity';
import { createChartScale, getPreviousTotalMinor } from './chartGeometry';

const WIDTH = 326;
const HEIGHT = 116;

it('puts the highest of both months and the budget at the top', () => {
  const budget = buildBudget({
    progress: {
      limitMinor: 50000,
      remainingMinor: 40000,
      status: 'within_limit',
    },
  });

  expect(createChartScale(budget, WIDTH, HEIGHT).getY(50000)).toBe(8);
});

it('keeps a negative total inside the canvas', () => {
  const budget = buildBudget({ cumulativeMinor: [-5000] });

  expect(createChartScale(budget, WIDTH, HEIGHT).getY(-5000)).toBe(108);
});

it('draws a month without spending on the baseline', () => {
  const budget = buildBudget({
    cumulativeMinor: [0],
    previousCumulativeMinor: [],
  });

  expect(createChartScale(budget, WIDTH, HEIGHT).getY(0)).toBe(108);
});

it.each([
  [-20, 1],
  [158, 15],
  [400, 31],
])('maps a touch at x=%i to day %i', (x, expectedDay) => {
  expect(createChartScale(buildBudget(), WIDTH, HEIGHT).getDay(x)).toBe(
    expectedDay
  );
});

it('compares a last day with the whole of a longer previous month', () => {
  expect(getPreviousTotalMinor(buildBudget({ dayCount: 3 }), 3)).toBe(30000);
});
