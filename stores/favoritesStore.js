import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

const COLLECTION = 'favorites'
const favoriteSchema = z.object({ targetId: z.string(), addedAt: z.number() })

/** The targets that the user has marked, in no particular order. */
export async function loadFavoritesStore(repository, { clock }) {
  const favorites = await repository.loadCollection(COLLECTION, favoriteSchema)

  return createStore((set, get) => ({
    favorites,

    addFavorite(targetId) {
      if (get().favorites.some((favorite) => favorite.targetId === targetId)) return
      const favorite = { targetId, addedAt: clock.getTimeMs() }
      repository.saveRecord(`${COLLECTION}/${targetId}`, favorite)
      set({ favorites: [...get().favorites, favorite] })
    },

    removeFavorite(targetId) {
      repository.removeRecord(`${COLLECTION}/${targetId}`)
      set({ favorites: get().favorites.filter((favorite) => favorite.targetId !== targetId) })
    },
  }))
}
