import { loadStores } from '../../stores/loadStores'
import { createTestServices } from '../support/testServices'

/** Runs `changeFavorites` on the store's state and returns the favorite ids after a restart. */
async function getIdsAfterRestart(changeFavorites) {
  const services = createTestServices()
  const stores = await loadStores(services)
  changeFavorites(stores.favorites.getState())
  await stores.repository.flushWrites()
  const { favorites } = (await loadStores(services)).favorites.getState()
  return favorites.map(({ targetId }) => targetId)
}

test('a favorite survives a restart', async () => {
  expect(await getIdsAfterRestart(({ addFavorite }) => addFavorite('M31'))).toEqual(['M31'])
})

test('removing a favorite leaves the others', async () => {
  const ids = await getIdsAfterRestart(({ addFavorite, removeFavorite }) => {
    addFavorite('M31')
    addFavorite('Jupiter')
    removeFavorite('M31')
  })

  expect(ids).toEqual(['Jupiter'])
})
