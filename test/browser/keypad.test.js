import { listUnusableControls } from './support/listUnusableControls'
import { rotateViewport } from './support/nightScan'
import { openApp, VIEWPORTS } from './support/openApp'
import { retryAssertion } from './support/retryAssertion'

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
  await retryAssertion(async () => expect(await notes.inputValue()).toBe('Dust'))

  await page.keyboard.press('End')
  await page.keyboard.type(' lanes')
  await pressKeys('Erase', '.', 'New line', 'M', '123', '3')
  await notes.click({ position: { x: 0, y: 20 } })
  await pressKeys('(')
  await retryAssertion(async () => expect(await notes.inputValue()).toBe('(Dust lane.\nM3'))
})

test('the phone’s keyboard replaces the keypad after a warning, for one edit', async () => {
  const { page, notes, keypad, pressKeys } = await openNotes(VIEWPORTS.small)
  await pressKeys('Use the phone’s keyboard')
  await page.getByRole('dialog').getByRole('button', { name: 'Continue' }).click()
  await page.locator('textarea:focus[virtualkeyboardpolicy=auto]').waitFor()
  await retryAssertion(async () => expect(await keypad.count()).toBe(0))

  await notes.blur()
  await notes.click()
  await keypad.waitFor()
})

test('on a small phone the keypad never covers the focused field', async () => {
  const { page } = await openApp({ setup: 'located', nightMode: 'on', viewport: VIEWPORTS.small })

  async function expectUsableInBothOrientations(field) {
    await field.click()
    await page.getByRole('toolbar', { name: 'Keypad' }).waitFor()
    for (let rotationCount = 0; rotationCount < 2; rotationCount += 1) {
      await waitUntilUncovered(page, field)
      expect(await listUnusableControls(page)).toEqual([])
      await rotateViewport(page)
    }
  }

  await page.getByRole('button', { name: 'Add telescope' }).click()
  await expectUsableInBothOrientations(page.getByLabel('Name'))
  await page.getByRole('button', { name: 'Work out the field' }).click()
  await expectUsableInBothOrientations(page.getByRole('dialog').getByRole('textbox').last())
})
