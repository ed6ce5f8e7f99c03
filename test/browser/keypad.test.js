import { MIN_TOUCH_SIZE } from '../../theme/sizes'
import { openApp, VIEWPORTS } from './support/openApp'

async function openNotes(viewport) {
  const { page } = await openApp({ setup: 'located', nightMode: 'on', viewport })
  await page.getByRole('tab', { name: 'Log', exact: true }).click()
  await page.getByRole('button', { name: 'Add observation' }).click()
  const notes = page.getByRole('textbox', { name: 'Notes' })
  const keypad = page.getByRole('toolbar', { name: 'Keypad' })
  await notes.click()

  async function pressKeys(...names) {
    for (const name of names) await keypad.getByLabel(name, { exact: true }).click()
  }

  return { page, notes, keypad, pressKeys }
}

async function waitUntilUncovered(page, field) {
  await page.waitForFunction(
    (input) => {
      const { left, top, bottom } = input.getBoundingClientRect()
      return [top + 1, bottom - 1].every((y) => document.elementFromPoint(left + 8, y) === input)
    },
    await field.elementHandle()
  )
}

test('the red keypad and a hardware keyboard edit at the same caret', async () => {
  const { page, notes, pressKeys } = await openNotes(VIEWPORTS.small)
  await pressKeys('D', 'u', 't', '123', 'Cursor left', 'ABC', 's')
  expect(await notes.inputValue()).toBe('Dust')

  await page.keyboard.press('End')
  await page.keyboard.type(' lanes')
  await pressKeys('Erase', '.', 'New line', 'M', '123', '3')
  await notes.click({ position: { x: 0, y: 20 } })
  await pressKeys('(')
  expect(await notes.inputValue()).toBe('(Dust lane.\nM3')
})

test('the phone’s keyboard replaces the keypad after a warning, for one edit', async () => {
  const { page, notes, keypad, pressKeys } = await openNotes(VIEWPORTS.small)
  await pressKeys('Use the phone’s keyboard')
  await page.getByRole('dialog').getByRole('button', { name: 'Continue' }).click()
  await page.locator('textarea:focus[virtualkeyboardpolicy=auto]').waitFor()
  expect(await keypad.count()).toBe(0)

  await notes.blur()
  await notes.click()
  await keypad.waitFor()
})

test.each([
  ['portrait', VIEWPORTS.small],
  ['landscape', { width: 640, height: 360 }],
])('a small phone in %s fits full-size keys below the focused field', async (_name, viewport) => {
  const { page } = await openApp({ setup: 'located', nightMode: 'on', viewport })
  await page.getByRole('button', { name: 'Add telescope' }).click()
  await page.getByLabel('Name').focus()
  const keys = page.getByRole('toolbar', { name: 'Keypad' }).getByRole('button')
  await keys.first().waitFor()
  const keySizes = await keys.evaluateAll((elements) =>
    elements.flatMap((element) => [element.offsetWidth, element.offsetHeight])
  )
  expect(Math.min(...keySizes)).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE)
  await waitUntilUncovered(page, page.getByLabel('Name'))

  await page.getByRole('button', { name: 'Work out the field' }).click()
  const lastDialogField = page.getByRole('dialog').getByRole('textbox').last()
  await lastDialogField.click()
  await keys.first().waitFor()
  await waitUntilUncovered(page, lastDialogField)
})
