import { getPlanetAspect } from '../../sky/planets'

test.each([
  ['eastern', '2026-08-15', true],
  ['western', '2027-01-03', false],
])(
  'at greatest %s elongation, the half of Venus that faces the Sun is lit',
  (_, date, isLitFromWest) => {
    expect(getPlanetAspect({ id: 'Venus' }, Date.parse(date))).toEqual({
      illuminatedFraction: expect.closeTo(0.5, 1),
      isLitFromWest,
      ringTiltDeg: null,
    })
  }
)

test("Saturn's rings are edge-on on 2025-03-23", () => {
  expect(getPlanetAspect({ id: 'Saturn' }, Date.parse('2025-03-23')).ringTiltDeg).toBeCloseTo(0, 0)
})
