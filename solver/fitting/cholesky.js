// Matrices are flat, row-major, symmetric and positive definite. Only the lower triangle is read.

/** Solves `matrix × solution = vector`. The solution holds NaN if the matrix is singular. */
export function solveSymmetric(matrix, vector) {
  return substitute(factorize(matrix, vector.length), vector)
}

export function invertSymmetric(matrix) {
  const size = Math.sqrt(matrix.length)
  const factor = factorize(matrix, size)
  const inverse = []
  for (let row = 0; row < size; row++) {
    const unitVector = new Array(size).fill(0)
    unitVector[row] = 1
    inverse.push(...substitute(factor, unitVector))
  }
  return inverse
}

function factorize(matrix, size) {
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

function substitute(factor, vector) {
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
