import fs from 'node:fs'
import path from 'node:path'
import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { findFiles, runTool } from './expoTools'
import { ROOT_DIRECTORY } from '../support/rootDirectory'

registerDynamicLanguage({ kotlin, swift })

const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules')
const PLATFORMS = [
  { platform: 'android', language: 'kotlin', suffix: '.kt', invalidSource: 'fun f() { g(1 }' },
  { platform: 'apple', language: 'swift', suffix: '.swift', invalidSource: 'func f() { g(1 }' },
]

/** The parser marks what it skipped as ERROR, and inserts what is missing as an empty token. */
function findSyntaxErrors(node) {
  const isMissingToken = !node.isNamed() && node.text() === ''
  if (node.kind() !== 'ERROR' && !isMissingToken) return node.children().flatMap(findSyntaxErrors)
  return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text().slice(0, 60)}`]
}

describe.each(PLATFORMS)('$platform', ({ platform, language, suffix, invalidSource }) => {
  const resolution = JSON.parse(
    runTool('expo-modules-autolinking', ['resolve', '--platform', platform, '--json'])
  )
  const sourcePaths = findFiles(MODULES_DIRECTORY, suffix)

  test.each(fs.readdirSync(MODULES_DIRECTORY))('autolinking finds the class of %s', (name) => {
    const linked = resolution.modules.find(({ packageName }) => packageName === name)
    expect(linked).toBeDefined()

    const [{ classifier, class: swiftClass }] = linked.modules ?? linked.projects[0].modules
    const nameParts = (classifier ?? swiftClass).split('.')
    const className = nameParts.pop()
    const [sourcePath] = findFiles(path.join(MODULES_DIRECTORY, name), className + suffix)
    const source = fs.readFileSync(sourcePath, 'utf8')
    expect(source).toContain(`class ${className}`)
    expect(source.match(/^package (.+)$/m)?.[1] ?? '').toBe(nameParts.join('.'))
  })

  test.each(fs.readdirSync(MODULES_DIRECTORY))('%s has the name that index.js loads', (name) => {
    const directory = path.join(MODULES_DIRECTORY, name)
    const index = fs.readFileSync(path.join(directory, 'index.js'), 'utf8')
    const [, nativeName] = index.match(/NativeModule\('(\w+)'\)/)
    const sources = findFiles(directory, suffix).map((file) => fs.readFileSync(file, 'utf8'))
    expect(sources.join('\n')).toContain(`Name("${nativeName}")`)
  })

  test.each(sourcePaths.map((file) => path.relative(ROOT_DIRECTORY, file)))('%s parses', (file) => {
    const source = fs.readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8')
    expect(findSyntaxErrors(parse(language, source).root())).toEqual([])
  })

  test('the parser reports invalid source', () => {
    expect(findSyntaxErrors(parse(language, invalidSource).root())).not.toEqual([])
  })
})
