import { createAligner } from './aligner'
import { createGuide } from './guide'
import { createPointing } from './pointing'
import { createSolveLoop } from './solveLoop'
import { createTracking } from './tracking'

/** Builds the path from camera frames to the crosshair. docs/guidance.md explains it. */
export function createGuidance(dependencies) {
  const tracking = createTracking(dependencies)
  const pointing = createPointing({ ...dependencies, tracking })

  return {
    pointing,
    solveLoop: createSolveLoop({ ...dependencies, tracking }),
    guide: createGuide({ ...dependencies, tracking, pointing }),
    aligner: createAligner({ ...dependencies, tracking, pointing }),
  }
}
