import { createStore } from 'zustand/vanilla'
import { userObjectSchema } from '../sky/userObjectSchema'

const COLLECTION = 'userObjects'

/** The user's own comets and custom positions, oldest first. */
export async function loadUserObjectsStore(repository, { clock, system }) {
  const userObjects = await repository.loadCollection(COLLECTION, userObjectSchema)

  function saveUserObject(fields) {
    const userObject = userObjectSchema.parse(fields)
    repository.saveRecord(`${COLLECTION}/${userObject.id}`, userObject)
    return userObject
  }

  return createStore((set, get) => ({
    userObjects: userObjects.sort((first, second) => first.addedAt - second.addedAt),

    addUserObject(fields) {
      const added = saveUserObject({
        ...fields,
        id: system.createUuid(),
        addedAt: clock.getTimeMs(),
      })
      set({ userObjects: [...get().userObjects, added] })
      return added
    },

    updateUserObject(id, fields) {
      set({
        userObjects: get().userObjects.map((userObject) =>
          userObject.id === id ? saveUserObject({ ...userObject, ...fields, id }) : userObject
        ),
      })
    },

    deleteUserObject(id) {
      repository.removeRecord(`${COLLECTION}/${id}`)
      set({ userObjects: get().userObjects.filter((userObject) => userObject.id !== id) })
    },
  }))
}
