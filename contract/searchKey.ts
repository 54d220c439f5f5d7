const PLAIN_LETTERS: Record<string, string> = {
  İ: 'i',
  I: 'i',
  ı: 'i',
  Ə: 'e',
  ə: 'e',
  Ö: 'o',
  ö: 'o',
  Ü: 'u',
  ü: 'u',
  Ç: 'c',
  ç: 'c',
  Ş: 's',
  ş: 's',
  Ğ: 'g',
  ğ: 'g',
  Ё: 'е',
  ё: 'е',
};

/** Folds text so that `imisli` finds İmişli. İ goes first: its lower case is two code points. */
export function searchKey(text: string): string {
  return Array.from(text.normalize('NFC'), (letter) => PLAIN_LETTERS[letter] ?? letter)
    .join('')
    .toLowerCase()
    .trim();
}
