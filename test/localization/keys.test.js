import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { parseSync, traverse } from '@babel/core'
import common from '../../localization/en/common'
import { ROOT_DIRECTORY } from '../support/rootDirectory'

const SOURCE_DIRECTORIES = 'components hooks navigation runtime screens services sky utils'.split(
  ' '
)
const KEY_PREFIX = new RegExp(`^(${Object.keys(common).join('|')})\\.`)
// i18next adds a plural form or a context to a key.
const VARIANT_SUFFIX = /_\w+$/

function listKeys(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? prefix + name.replace(VARIANT_SUFFIX, '')
      : listKeys(value, `${prefix}${name}.`)
  )
}

function listSourceFiles() {
  const nestedFiles = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true }).map((file) =>
      path.join(directory, file)
    )
  )
  return ['App.js', 'index.js', ...nestedFiles].filter((file) => file.endsWith('.js'))
}

/** Returns a pattern for each string or template in `file` that starts with a group's name. */
function findKeyPatterns(file) {
  const source = readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8')
  const partLists = []
  traverse(parseSync(source, { configFile: false, parserOpts: { plugins: ['jsx'] } }), {
    noScope: true,
    StringLiteral({ node }) {
      partLists.push([node.value])
    },
    TemplateLiteral({ node, parent }) {
      const parts = node.quasis.map(({ value }) => value.cooked)
      // A variable that is used as `${name}.title` holds a group of keys.
      const isGroup = parent.id && source.includes(`\${${parent.id.name}}.`)
      partLists.push(isGroup ? [...parts.slice(0, -1), `${parts.at(-1)}.`, ''] : parts)
    },
  })

  return partLists
    .filter(([firstPart]) => KEY_PREFIX.test(firstPart))
    .map((parts) => parts.map((part) => part.replaceAll('.', '\\.')).join('\\w+'))
    .map((pattern) => new RegExp(`^${pattern}$`))
}

const keys = listKeys(common)
const patterns = listSourceFiles().flatMap(findKeyPatterns)

// The variable part of a key is checked as it renders: the dev entry logs a missing key as an error.
test('every localization key in use exists', () => {
  expect(patterns.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([])
})

test('every localization key is in use', () => {
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([])
})
