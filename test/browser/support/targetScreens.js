import { getButton } from './observerSteps'

/** Taps the button whose whole label is `name`. */
export function tapButton(scope, name) {
  return getButton(scope, name).click()
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click()
}

export function getField(page, name) {
  return page.getByRole('textbox', { name })
}

/** Locates visible `text`. Screens below the current one keep theirs, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first()
}

export function waitForText(page, text) {
  return getVisibleText(page, text).waitFor()
}

export function getLogEntry(page, text) {
  return page.getByTestId('observation-tile').filter({ hasText: text })
}

export function getTargetRow(page, text) {
  return page.getByTestId('target-row').filter({ hasText: text, visible: true })
}

/** Returns the text of each drawn row with `testId`. */
export function readRows(page, testId) {
  return page.getByTestId(testId).filter({ visible: true }).allInnerTexts()
}

/** Searches the Catalog for `name` and taps the row that shows it. */
export async function openTarget(page, name) {
  await openTab(page, 'Catalog')
  await getField(page, 'Search').fill(name)
  await getTargetRow(page, name).first().click()
}
