const MIN_KEY_LENGTH = 4;
const MAX_KEY_LENGTH = 32;

const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяієј',
  'αβγδεζηθικλμνξοπρστυφχψω',
  'ابتثجحخدذرزسشصضطظعغفقكلمنهوي',
  'אבגדהוזחטיךכלםמןנסעףפץצקרשת',
];

/** Every key that is one extra, missing, wrong or swapped letter away. */
export function generateCorrections(key: string): string[] {
  if (key.length < MIN_KEY_LENGTH || key.length > MAX_KEY_LENGTH) return [];
  const alphabet = ALPHABETS.find((letters) => [...key].some((letter) => letters.includes(letter))) ?? '';
  const keys = new Set<string>();
  for (let at = 0; at <= key.length; at++) {
    const before = key.slice(0, at);
    const after = key.slice(at + 1);
    keys.add(before + after);
    keys.add(before + after.charAt(0) + key.charAt(at) + after.slice(1));
    for (const letter of alphabet) keys.add(before + letter + after).add(before + letter + key.slice(at));
  }
  keys.delete(key);
  return [...keys];
}
