import { getExposureAdvice } from '../../camera/exposureAdvice'

test.each([
  ['suburb', 40, 30, null],
  ['suburb', 5, 30, null],
  ['darkSite', 220, 30, { problem: 'tooBright', suggestedPreset: 'suburb' }],
  ['city', 220, 3, { problem: 'tooBright', suggestedPreset: null }],
  ['auto', 220, 3, { problem: 'tooBright', suggestedPreset: null }],
  ['city', 5, 6, { problem: 'tooDark', suggestedPreset: 'suburb' }],
  ['darkSite', 5, 6, { problem: 'tooDark', suggestedPreset: null }],
])('%s with level %i and %i stars gives %j', (preset, backgroundLevel, starCount, expected) => {
  expect(getExposureAdvice({ image: { backgroundLevel, starCount } }, preset)).toEqual(expected)
})

test('blur outranks darkness, since it is what hides the stars', () => {
  const result = { reason: 'outOfFocus', image: { backgroundLevel: 5, starCount: 6 } }
  expect(getExposureAdvice(result, 'suburb').problem).toBe('outOfFocus')
})
