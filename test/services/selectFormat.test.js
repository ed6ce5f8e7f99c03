import { selectFormat } from '../../services/camera/selectFormat'

function selectSize(...formats) {
  const { width, height } = selectFormat(
    formats.map(([width, height, maxExposureMs = 1000]) => ({ width, height, maxExposureMs }))
  )
  return `${width}x${height}`
}

test('prefers the size nearest to 1280 × 960', () => {
  expect(selectSize([4032, 3024], [1920, 1440], [1440, 1080], [640, 480])).toBe('1440x1080')
})

test('prefers the whole sensor to a crop', () => {
  expect(selectSize([1280, 720], [1600, 1200])).toBe('1600x1200')
})

test('prefers a longer exposure to a nearer size', () => {
  expect(selectSize([1280, 960, 333], [1920, 1440, 1000])).toBe('1920x1440')
})

test('prefers a crop to a size that is too large or too small', () => {
  expect(selectSize([4032, 3024], [1280, 720], [640, 480])).toBe('1280x720')
})
