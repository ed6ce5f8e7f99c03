/** An invented comet in the columns of the Minor Planet Center's CometEls.txt. */
export function createMpcLine(name) {
  const elements =
    '    CK26Z090  2027 01 20.5000  1.900000  0.998000   40.0000   75.0000   70.0000  20270101   4.5  4.0'
  return `${elements}  ${name.padEnd(56)} MPEC 2026-Z99`
}
