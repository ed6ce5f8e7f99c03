// Matrices are flat, row-major, symmetric and positive definite. gl-matrix stops at 4×4.

export function getDotProduct(first, second) {
  let sum = 0
  for (let index = first.length - 1; index >= 0; index--) sum += first[index] * second[index]
  return sum
}

export function multiplyMatrixByVector(matrix, vector) {
  const size = vector.length
  const product = []
  for (let rowOffset = 0; rowOffset < size * size; rowOffset += size) {
    let sum = 0
    for (let column = 0; column < size; column++) sum += matrix[rowOffset + column] * vector[column]
    product.push(sum)
  }
  return product
}

/** Solves `matrix × solution = vector` from the lower triangle. A singular matrix gives NaN. */
export function solveSymmetric(matrix, vector) {
  return solveWithFactor(getCholeskyFactor(matrix, vector.length), vector)
}

/** Returns the whole inverse from the lower triangle. */
export function invertSymmetric(matrix) {
  const size = Math.round(Math.sqrt(matrix.length))
  const factor = getCholeskyFactor(matrix, size)
  const inverse = new Float64Array(matrix.length)
  for (let row = 0; row < size; row++) {
    const unitVector = new Array(size).fill(0)
    unitVector[row] = 1
    inverse.set(solveWithFactor(factor, unitVector), row * size)
  }
  return inverse
}

function getCholeskyFactor(matrix, size) {
  const factor = matrix.slice()
  for (let row = 0; row < size; row++) {
    for (let column = 0; column <= row; column++) {
      let sum = factor[row * size + column]
      for (let index = 0; index < column; index++) {
        sum -= factor[row * size + index] * factor[column * size + index]
      }
      factor[row * size + column] =
        row === column ? Math.sqrt(sum) : sum / factor[column * size + column]
    }
  }
  return factor
}

function solveWithFactor(factor, vector) {
  const size = vector.length
  const solution = vector.slice()
  for (let row = 0; row < size; row++) {
    let sum = solution[row]
    for (let index = 0; index < row; index++) sum -= factor[row * size + index] * solution[index]
    solution[row] = sum / factor[row * size + row]
  }
  for (let row = size - 1; row >= 0; row--) {
    let sum = solution[row]
    for (let index = row + 1; index < size; index++) {
      sum -= factor[index * size + row] * solution[index]
    }
    solution[row] = sum / factor[row * size + row]
  }
  return solution
}
