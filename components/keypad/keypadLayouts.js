import { MIN_TOUCH_SIZE } from '../../theme/sizes'

// A row is a list of keys. A word names an action, and `*n` makes a key n columns wide.
// No row has more columns than leave each key 48 points: 7 when narrow and 13 when wide.
// Ten QWERTY columns are too small for a glove, so the narrow letters are in alphabetical order.
const NARROW_LAYOUTS = {
  letters: [
    'a b c d e f g',
    'h i j k l m n',
    'o p q r s t u',
    'shift v w x y z erase',
    'symbols system space*2 . newline hide',
  ],
  symbols: [
    '1 2 3 - / ( )',
    '4 5 6 + \' " °',
    '7 8 9 : ? ! ×',
    ', 0 % & left right erase',
    'letters system space*2 . newline hide',
  ],
  number: ['1 2 3 erase', '4 5 6 left', '7 8 9 right', '. 0 hide*2'],
  coordinate: ['1 2 3 - erase', '4 5 6 ° left', '7 8 9 : right', '. 0 space letters hide'],
  latitude: ['1 2 3 N erase', '4 5 6 S left', '7 8 9 - right', '. 0 space system hide'],
  longitude: ['1 2 3 E erase', '4 5 6 W left', '7 8 9 - right', '. 0 space system hide'],
}

const WIDE_LAYOUTS = {
  letters: [
    'system q w e r t y u i o p erase*2',
    'shift a s d f g h j k l , . newline',
    'symbols z x c v b n m space*3 hide*2',
  ],
  symbols: [
    'system 1 2 3 4 5 6 7 8 9 0 erase*2',
    '- + / ( ) : \' " ° × , . newline',
    'letters ? ! % & # left right space*3 hide*2',
  ],
  number: ['1 2 3 4 5 6 7 8 9 0 . erase hide'],
  coordinate: ['1 2 3 4 5 6 7 8 9 0 erase*2', 'letters - ° . : space*3 left right hide*2'],
  latitude: ['1 2 3 4 5 6 7 8 9 0 erase*2', 'system N S - . space*3 left right hide*2'],
  longitude: ['1 2 3 4 5 6 7 8 9 0 erase*2', 'system E W - . space*3 left right hide*2'],
}

const MIN_WIDE_WIDTH = 13 * MIN_TOUCH_SIZE

/** Returns the rows of `{ name, columnSpan }` of a keypad page that is `width` points wide. */
export function getKeypadRows(page, { width, isMultiline }) {
  const layouts = width >= MIN_WIDE_WIDTH ? WIDE_LAYOUTS : NARROW_LAYOUTS

  return layouts[page].map((row) =>
    row
      .split(' ')
      .filter((token) => isMultiline || token !== 'newline')
      .map((token) => {
        const [name, columnSpan = 1] = token.split('*')
        return { name, columnSpan: Number(columnSpan) }
      })
  )
}
