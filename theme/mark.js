/**
 * The Skytiller mark on a grid of `size` units: a star centered in a crosshair that is also a
 * ship's wheel. The app and scripts/buildIcons.js both draw it from here.
 */
export const MARK = {
  size: 96,
  strokeWidth: 6,
  wheelPath: [
    'M 16 48 A 32 32 0 1 0 80 48 A 32 32 0 1 0 16 48',
    'M 48 3 V 16 M 48 80 V 93 M 3 48 H 16 M 80 48 H 93',
    'M 20 20 L 25 25 M 76 20 L 71 25 M 20 76 L 25 71 M 76 76 L 71 71',
  ].join(' '),
  starPath: 'M 48 25 Q 51 45 71 48 Q 51 51 48 71 Q 45 51 25 48 Q 45 45 48 25 Z',
}
