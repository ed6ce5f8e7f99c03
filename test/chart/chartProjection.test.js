import * as fc from 'fast-check'
import { createProjection, getLayerTransform } from '../../chart/chartProjection'
import { advanceView, getZoomLevels, selectZoomLevel } from '../../chart/chartView'
import { convertRaDecToVector } from '../../sky/vectors'

function createView(raDeg, decDeg, zoomLevel) {
  return advanceView(null, {
    center: convertRaDecToVector({ raDeg, decDeg }),
    pole: [0, 0, 1],
    zoomLevel,
  })
}

test('a transformed layer puts a star within a point of where a new drawing would', () => {
  const anyStepDeg = fc.double({ min: -1, max: 1, noNaN: true })
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: -80, max: 80 }),
      anyStepDeg,
      anyStepDeg,
      (raDeg, decDeg, raStepDeg, decStepDeg) => {
        const layerView = createView(raDeg, decDeg, 12)
        const view = createView(raDeg + raStepDeg, decDeg + decStepDeg, 15)
        const star = convertRaDecToVector({ raDeg: raDeg + 7, decDeg: decDeg - 7 })
        const drawn = createProjection(layerView).projectVector(star)
        const expected = createProjection(view).projectVector(star)

        const { x, y, rotationRad, scale } = getLayerTransform(layerView, view)
        const actualX =
          x + scale * (drawn.x * Math.cos(rotationRad) - drawn.y * Math.sin(rotationRad))
        const actualY =
          y + scale * (drawn.x * Math.sin(rotationRad) + drawn.y * Math.cos(rotationRad))
        expect(Math.hypot(actualX - expected.x, actualY - expected.y)).toBeLessThan(1)
      }
    )
  )
})

test('a separation that wavers by 10% changes the zoom at most once', () => {
  const zoomLevels = getZoomLevels(1, 180)
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 4000 }), (separationHundredths) => {
      const selectedLevels = []
      for (const factor of [1, 0.9, 1, 0.9]) {
        const separationDeg = (factor * separationHundredths) / 100
        selectedLevels.push(
          selectZoomLevel({
            zoomLevels,
            previousLevel: selectedLevels.at(-1),
            separationDeg,
            clearRadius: 180,
          })
        )
      }
      expect(new Set(selectedLevels.slice(1)).size).toBe(1)
    })
  )
})
