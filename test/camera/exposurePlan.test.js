import * as fc from 'fast-check'
import { MANUAL_PRESETS, planExposure } from '../../camera/exposurePlan'

function createCapabilities(maxExposureMs, maxIso) {
  return { exposureRangeMs: { min: 0.1, max: maxExposureMs }, isoRange: { min: 50, max: maxIso } }
}

test('a camera with wide ranges takes the preset as it is', () => {
  const plan = planExposure('suburb', createCapabilities(4000, 6400))
  expect(plan).toEqual({ exposureMs: 1000, iso: 1600, stackCount: 1 })
})

test('a capped exposure is made up with more frames and more gain', () => {
  const plan = planExposure('city', createCapabilities(250, 6400))
  expect(plan).toEqual({ exposureMs: 250, iso: 1600, stackCount: 4 })
})

test("every plan stays within the camera's ranges and lasts at most 1.5 s", () => {
  const presets = fc.constantFrom(...Object.keys(MANUAL_PRESETS))
  const maxExposures = fc.integer({ min: 10, max: 60_000 })
  const maxIsos = fc.integer({ min: 100, max: 25_600 })
  fc.assert(
    fc.property(presets, maxExposures, maxIsos, (preset, maxExposureMs, maxIso) => {
      const plan = planExposure(preset, createCapabilities(maxExposureMs, maxIso))
      expect(plan.exposureMs).toBeLessThanOrEqual(maxExposureMs)
      expect(plan.iso).toBeLessThanOrEqual(maxIso)
      expect(plan.exposureMs * plan.stackCount).toBeLessThanOrEqual(1500)
    })
  )
})
