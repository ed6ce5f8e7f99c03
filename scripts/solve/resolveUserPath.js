import path from 'node:path'

/** npm runs a script in the project's root, and passes the user's own directory as INIT_CWD. */
export function resolveUserPath(userPath) {
  return path.resolve(process.env.INIT_CWD ?? '', userPath)
}
