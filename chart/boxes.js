// A box is `{ left, top, right, bottom }` in points.

export function createBoxAround({ x, y }, width, height = width) {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 }
}

/** Grows a box by `margin` on every side. A negative margin shrinks it. */
export function expandBox({ left, top, right, bottom }, margin) {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin }
}

export function getBoxCenter({ left, top, right, bottom }) {
  return { x: (left + right) / 2, y: (top + bottom) / 2 }
}

export function containsPoint(box, { x, y }) {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom
}

export function containsBox(outer, { left, top, right, bottom }) {
  return containsPoint(outer, { x: left, y: top }) && containsPoint(outer, { x: right, y: bottom })
}

export function intersectsBox(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  )
}
