import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64'
import { mersenne } from 'pure-rand/generator/mersenne'

/** A seeded source of random numbers, so that every simulated night can be repeated. */
export function createRandom(seed) {
  const generator = mersenne(seed)
  const drawUniform = () => uniformFloat64(generator)

  return {
    drawUniform,
    // Box–Muller transform.
    drawNormal: () =>
      Math.sqrt(-2 * Math.log(1 - drawUniform())) * Math.cos(2 * Math.PI * drawUniform()),
  }
}
