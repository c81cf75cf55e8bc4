import { getAxisInsets } from './temperatureAxis';

test('a range is positioned on an axis from −30 to 45 °C', () => {
  expect(getAxisInsets({ minC: 0, maxC: 30 })).toEqual({ left: '40%', right: '20%' });
});

test('a range that exceeds the axis ends at its edges', () => {
  expect(getAxisInsets({ minC: -42, maxC: 50 })).toEqual({ left: '0%', right: '0%' });
});
