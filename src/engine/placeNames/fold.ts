// Normalizes names and queries to search keys: lower case, with no accents, punctuation or spaces.
import removeAccents from 'remove-accents';

/** Accents, Hebrew and Arabic vowel points, apostrophes and invisible joiners: none of them ends a word. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670]|['`\u00ad\u02b9-\u02ff\u05f3\u05f4\u0640\u2018\u2019\u200b-\u200f]/g;
/** Spaces, punctuation, symbols and emoji. */
const SEPARATORS =
  /[^a-z0-9\u00c0-\u1fff\u2c00-\u2dff\u3005-\u3007\u3041-\ud7ff]|[\u00d7\u00f7\u05be\u060c\u30fb]/;

/** Symbols and emoji that NFKD would expand to letters, such as U+2122 to "TM". */
const LETTERLIKE_SYMBOLS = /[\u2100-\u214f\u2460-\u24ff\u3200-\u33ff\u{1f100}-\u{1f2ff}]/gu;

/** Letters that people type as others, beyond those that remove-accents knows. */
const LETTER_SUBSTITUTES: Record<string, string> = {
  ß: 'ss',
  ə: 'a',
  ǝ: 'a',
  ς: 'σ',
  '\u0629': '\u0647', // teh marbuta: heh
  '\u0649': '\u064a', // alef maksura: yeh
  '\u06cc': '\u064a', // Persian yeh: yeh
  '\u06a9': '\u0643', // keheh: kaf
};

const ASCII_ONLY = /^[ -~]*$/;
const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

function foldText(text: string): string {
  if (ASCII_ONLY.test(text)) return text.toLowerCase().replace(IGNORED_CHARACTERS, '');
  return text
    .replace(LETTERLIKE_SYMBOLS, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(
      /[\u00df-\u0268ς\u0629\u0649\u06cc\u06a9]/g,
      (letter) => LETTER_SUBSTITUTES[letter] ?? removeAccents(letter),
    )
    .replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET))
    .normalize('NFC');
}

export function tokenizeText(text: string): string[] {
  return foldText(text).split(SEPARATORS).filter(Boolean);
}

export function toSearchKey(text: string): string {
  return tokenizeText(text).join('');
}
