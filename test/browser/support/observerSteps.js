const MAX_PUSH_COUNT = 8
// One whole exposure after the tube has stopped, and its solve.
const SOLVE_WAIT_MS = 2500
const CENTERING_TOLERANCE_DEG = 0.1
// Guide refreshes its figures on every third display frame.
const REFRESH_FRAME_COUNT = 6
const CUE_SIGNS = { Up: 1, Down: -1, Right: 1, Left: -1, North: 1, South: -1, West: 1, East: -1 }

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true })
}

/** Locates the state that Guide or Align shows, if it is `name`. */
export function getStatus(page, name) {
  return page.getByTestId('status').getByRole('heading', { name, exact: true })
}

export function waitForDisplayFrames(page, frameCount) {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index += 1) await new Promise(requestAnimationFrame)
  }, frameCount)
}

/** Fills in the form for a new telescope, from Telescopes, and presses Save. */
export async function submitTelescope(page, { name, focalLengthMm, eyepieceFovArcmin }) {
  await getButton(page, 'Add telescope').click()
  await page.getByRole('radio', { name: 'Dobsonian' }).click()
  const values = {
    Name: name,
    'Focal length': focalLengthMm,
    'Eyepiece field of view': eyepieceFovArcmin,
  }
  for (const [label, value] of Object.entries(values)) {
    const field = page.getByRole('textbox', { name: label, exact: true })
    await field.fill(String(value))
    await field.blur()
  }
  await getButton(page, 'Save').click()
}

/** Finds a target in Catalog, starts guiding and waits for the first solve. */
export async function startGuiding(app, query) {
  const { page } = app
  await page.getByRole('tab', { name: 'Catalog' }).click()
  const searchField = page.getByRole('textbox', { name: 'Search' })
  await searchField.fill(query)
  await searchField.blur()
  await page.getByTestId('target-row').first().filter({ hasText: query }).click()
  await getButton(page, 'Guide').click()
  await app.advanceUntilVisible(getStatus(page, 'Guiding'))
}

/** Reads Guide's two numbers as the push that they ask for. */
async function readCues(page) {
  await waitForDisplayFrames(page, REFRESH_FRAME_COUNT)
  const texts = await page.getByTestId(/^cue-/).allInnerTexts()
  const [upDeg, rightDeg] = texts.map((text) => {
    const [, angleText, direction] = text.match(/([\d.]+)°\s+(\w+)/)
    return Number(angleText) * CUE_SIGNS[direction]
  })
  return { upDeg, rightDeg }
}

/** Pushes the tube by the on-screen numbers until both are near zero. */
export async function followCues(app) {
  for (let pushCount = 0; pushCount < MAX_PUSH_COUNT; pushCount++) {
    const cues = await readCues(app.page)
    if (Math.hypot(cues.upDeg, cues.rightDeg) <= CENTERING_TOLERANCE_DEG) return
    await app.pushTube(cues)
    await app.advanceClock(SOLVE_WAIT_MS)
  }
  throw new Error(`Guide's numbers did not reach zero in ${MAX_PUSH_COUNT} pushes`)
}
