import { formatExposure } from '../../utils/formatExposure'

test.each([
  [{ exposureMs: 999.98, iso: 1599.6, stackCount: 1 }, '1 s · ISO 1600'],
  [{ exposureMs: 500, iso: 800, stackCount: 2 }, '2 × 0.5 s · ISO 800'],
  [{ exposureMs: 125, iso: 3200, stackCount: 8 }, '8 × 1/8 s · ISO 3200'],
  [{ exposureMs: 100, iso: null, stackCount: 1 }, '1/10 s'],
])('formats %j as %s', (exposure, expected) => {
  expect(formatExposure(exposure)).toBe(expected)
})
