/** A valid log entry, with `fields` replacing its defaults. */
export function createObservation(fields = {}) {
  return {
    id: 'observation-1',
    targetId: 'M42',
    targetName: 'Orion Nebula',
    telescopeId: 'telescope-1',
    telescopeName: 'Old refractor',
    observedAt: Date.parse('2027-01-07T20:30:15Z'),
    seeing: 4,
    notes: 'Four stars in the Trapezium',
    ...fields,
  }
}
