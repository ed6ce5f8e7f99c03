import { SAMPLE_COMETS } from '../../dev/samples/comets'
import { createUserObjectFormSchema, createUserObjectValues } from '../../sky/userObjectForm'

const schema = createUserObjectFormSchema((key) => key)

function listInvalidFields(values) {
  return schema.safeParse(values).error.issues.map(({ path }) => path[0])
}

test.each(SAMPLE_COMETS)('$name passes through the form unchanged', (comet) => {
  const fields = { kind: 'comet', ...comet }

  expect(schema.parse(createUserObjectValues(fields))).toEqual({
    ...fields,
    orbit: { ...comet.orbit, tp: expect.closeTo(comet.orbit.tp, 6) },
  })
})

test('a typed position gives degrees, whatever the comet fields hold', () => {
  const values = { kind: 'custom', name: ' M2 ', raDeg: '21 33 27', decDeg: '-00:49:24', q: 'x' }

  expect(schema.parse(values)).toEqual({
    kind: 'custom',
    name: 'M2',
    raDeg: expect.closeTo(323.3625, 4),
    decDeg: expect.closeTo(-0.8233, 4),
  })
})

test('a comet needs its name and six elements, and nothing else', () => {
  const invalidFields = listInvalidFields(createUserObjectValues({ kind: 'comet' }))

  expect(invalidFields).toEqual(['name', 'tp', 'q', 'e', 'w', 'om', 'i'])
})
