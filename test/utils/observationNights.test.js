import { createLogRows, getNightStartMs } from '../../utils/observationNights'

function getLocalTimeMs(day, hour) {
  return new Date(2027, 0, day, hour).getTime()
}

test('the hours after midnight belong to the night of the day before', () => {
  expect(getNightStartMs(getLocalTimeMs(8, 3))).toBe(getLocalTimeMs(7, 12))
})

test('each night has a heading and starts a new row of columns', () => {
  const [first, second, third, fourth] = [
    getLocalTimeMs(8, 2),
    getLocalTimeMs(7, 23),
    getLocalTimeMs(7, 19),
    getLocalTimeMs(7, 5),
  ].map((observedAt) => ({ observedAt }))

  expect(createLogRows([first, second, third, fourth], 2)).toEqual([
    { kind: 'night', nightStartMs: getLocalTimeMs(7, 12), count: 3 },
    { kind: 'entries', observations: [first, second] },
    { kind: 'entries', observations: [third] },
    { kind: 'night', nightStartMs: getLocalTimeMs(6, 12), count: 1 },
    { kind: 'entries', observations: [fourth] },
  ])
})
