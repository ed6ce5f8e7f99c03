const CELLS_PER_SIDE = 48

export const SKY_CELL_COUNT = 6 * CELLS_PER_SIDE * CELLS_PER_SIDE

/** A cell also lists the stars this far outside it, so that a look-up reads one cell only. */
export const SKY_CELL_MARGIN_RAD = 0.012

/** Returns the index of the cube-map cell that contains the direction. */
export function getSkyCell(x, y, z) {
  const sizeX = x < 0 ? -x : x
  const sizeY = y < 0 ? -y : y
  const sizeZ = z < 0 ? -z : z
  if (sizeX >= sizeY && sizeX >= sizeZ) return getFaceCell(x < 0 ? 1 : 0, y / sizeX, z / sizeX)
  if (sizeY >= sizeZ) return getFaceCell(y < 0 ? 3 : 2, x / sizeY, z / sizeY)
  return getFaceCell(z < 0 ? 5 : 4, x / sizeZ, y / sizeZ)
}

function getFaceCell(face, u, v) {
  // Slightly under half the side, so that a coordinate of exactly 1 stays in the last cell.
  const scale = CELLS_PER_SIDE / 2 - 1e-9
  const row = ((v + 1) * scale) | 0
  const column = ((u + 1) * scale) | 0
  return (face * CELLS_PER_SIDE + row) * CELLS_PER_SIDE + column
}
