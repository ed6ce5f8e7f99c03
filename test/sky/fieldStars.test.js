import { findFieldStars } from '../../sky/fieldStars'
import { convertRaDecToVector } from '../../sky/vectors'

function createChartData(positions) {
  return {
    starCount: positions.length,
    starVectors: Float32Array.from(positions.flatMap(convertRaDecToVector)),
    starMagnitudes: Float32Array.from(positions, () => 5),
  }
}

test('a star at greater right ascension lies to the east, also across 0h', () => {
  const chartData = createChartData([{ raDeg: 0.25, decDeg: 60 }])

  const [star] = findFieldStars(chartData, { raDeg: 359.75, decDeg: 59.9 }, 30)

  expect(star.eastArcmin).toBeCloseTo(15, 0)
  expect(star.northArcmin).toBeCloseTo(6, 0)
})

test('a star outside the radius is left out', () => {
  const chartData = createChartData([{ raDeg: 10, decDeg: 0.6 }])

  expect(findFieldStars(chartData, { raDeg: 10, decDeg: 0 }, 30)).toEqual([])
})
