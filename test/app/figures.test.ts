import { describeChange } from '../../src/shared/utils/describeChange';
import { orderTask } from '../../src/view/screens/Home/orderTask';
import {
  nearestPoint,
  shortNaira,
  topOfScale,
} from '../../src/view/screens/Insights/chartScale';
import { stockList } from '../../src/view/screens/Insights/stockList';

test.each([
  [129, 100, 'Up 29%'],
  [75, 100, 'Down 25%'],
  [100, 100, 'No change'],
  [1001, 1000, 'Up <1%'],
  [1, 1000, 'Down 99%'],
  [0, 1000, 'Down 100%'],
  [5, 0, 'Up from 0'],
  [5000, 1, 'Up 999%+'],
])('%d after %d reads "%s"', (now, before, label) => {
  expect(describeChange(now, before).label).toBe(label);
});

test.each([
  [0, '₦1k', '₦500'],
  [1000_01, '₦1.2k', '₦600'],
  [5000_00, '₦5k', '₦2.5k'],
  [118_500_00, '₦120k', '₦60k'],
  [800_000_01, '₦1m', '₦500k'],
  [99_999_999_99, '₦100m', '₦50m'],
  [2_300_000_000_00, '₦2.4bn', '₦1.2bn'],
])('a best day of %d kobo is drawn under %s', (best, topLabel, middleLabel) => {
  const top = topOfScale([0, best]);
  expect([top, top / 2, 0].map(shortNaira)).toEqual([
    topLabel,
    middleLabel,
    '₦0',
  ]);
});

test('a finger dragged off the chart stays on its first or last day', () => {
  expect([-0.4, 0.5, 1.7].map(share => nearestPoint(share, 7))).toEqual([
    0, 3, 6,
  ]);
});

test.each([
  ['2026-12-31T22:59:00Z', 'Late: was due Thu 31 Dec'],
  ['2026-12-31T23:30:00Z', 'Ship today'],
  ['2027-01-02T09:00:00Z', 'Ship by tomorrow'],
  ['2027-01-08T09:00:00Z', 'Ship by Fri 8 Jan'],
])('on 1 January in Lagos, an order due %s reads "%s"', (shipBy, words) => {
  const order = {
    ref: 'R1',
    buyerName: 'Test Buyer',
    totalKobo: 100_00,
    shipBy,
  };
  expect(
    orderTask(
      { ...order, status: 'paid', fulfilment: 'delivery' },
      '2027-01-01',
    ).words,
  ).toBe(words);
});

test('the stock list leaves out services and puts hidden items last', () => {
  const item = (name: string, stock: number | null, active = true) => ({
    id: name,
    name,
    stock,
    active,
    options: [],
    photos: [],
  });
  const items = [
    item('Hidden', 0, false),
    item('Plenty', 40),
    item('Service', null),
    item('Scarce', 1),
  ];
  expect(stockList(items).map(line => line.name)).toEqual([
    'Scarce',
    'Plenty',
    'Hidden',
  ]);
});
