// Zero-width characters and direction marks, which come along with pasted text.
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g
// Chinese and Japanese keyboards type these in place of ASCII.
const FULLWIDTH_CHARACTERS = /[\uff01-\uff5e]+/g
// Arabic and Persian digits. In both blocks a digit's value is its code modulo 16.
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g
// The minus sign and the hyphens and dashes that keyboards and web pages put in its place.
const MINUS_SIGNS = /[\u2212\u2010-\u2015]/g

/** Trims `text`, makes its digits and signs ASCII, and joins a leading sign to its number. */
export function normalizeText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FULLWIDTH_CHARACTERS, (characters) => characters.normalize('NFKC'))
    .replace(ARABIC_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(MINUS_SIGNS, '-')
    .trim()
    .replace(/^([+-])\s+/, '$1')
}
