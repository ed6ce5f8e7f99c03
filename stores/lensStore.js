import { z } from 'zod'
import { loadRecordStore } from './recordStore'

const lensSchema = z.looseObject({
  width: z.int(),
  height: z.int(),
  mirrored: z.boolean(),
  focalLengthPx: z.number(),
  principalX: z.number(),
  principalY: z.number(),
  distortion: z.array(z.number()),
})

const lensStoreSchema = z.object({
  // The solver's lens model, by cameraId.
  lenses: z.record(z.string(), lensSchema).default({}),
  // The matrix from gyroscope axes to camera axes, by geometry id (cameraId and mirroring).
  gyroAxes: z.record(z.string(), z.array(z.number()).length(9)).default({}),
})

/** The calibration that solves have measured for each camera. All of it can be measured again. */
export function loadLensStore(repository) {
  return loadRecordStore(repository, 'lens', lensStoreSchema)
}
