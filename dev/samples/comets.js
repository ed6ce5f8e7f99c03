import { convertCalendarToJulianDate } from '../../utils/julianDate'

// Rounded elements for trying the lookup, too rough to observe with. The last comet is invented:
// it stays bright and high in northern skies through the winter of 2026–27.
// Columns: name, perihelion date, epoch, q, e, w, om, i, absolute magnitude, slope.
// prettier-ignore
const ROWS = [
  ['1P/Halley', [1986, 2, 5.9], [1994, 2, 17], 0.586, 0.9671, 111.33, 58.42, 162.26, 4, 6],
  ['2P/Encke', [2027, 2, 10.2], [2027, 1, 1], 0.3386, 0.8473, 187.29, 334.02, 11.35, 11.5, 6],
  ['10P/Tempel', [2026, 8, 2.1], [2026, 8, 1], 1.4177, 0.5374, 195.47, 117.8, 12.03, 5, 10],
  ['12P/Pons-Brooks', [2024, 4, 21.1], [2024, 3, 31], 0.7808, 0.9546, 198.99, 255.86, 74.19, 5, 6],
  ['C/2023 A3 (Tsuchinshan-ATLAS)', [2024, 9, 27.7], [2024, 10, 17], 0.3914, 1.0001, 308.49, 21.56, 139.11, 6, 4],
  ['C/2024 G3 (ATLAS)', [2025, 1, 13.4], [2025, 1, 5], 0.0935, 1, 108.13, 220.34, 116.85, 9, 4],
  ['C/2026 Z9 (Sample)', [2027, 1, 20], [2027, 1, 1], 1.9, 0.998, 40, 75, 70, 4.5, 4],
]

export const SAMPLE_COMETS = ROWS.map(
  ([name, perihelion, epochDate, q, e, w, om, i, absoluteMagnitude, slope]) => {
    const tp = convertCalendarToJulianDate(...perihelion)
    const epoch = convertCalendarToJulianDate(...epochDate)
    return { name, orbit: { e, q, i, om, w, tp, epoch }, absoluteMagnitude, slope }
  }
)
