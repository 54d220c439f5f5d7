import { inEachLanguage, type Language, type Localized } from '../../../contract/curriculum';
import { ruForm } from '../../kit';

/** Words for 1, 2, 3 and on, found by their number. */
const from1 = (words: string) => ['', ...words.split(' ')];

const SMALL = {
  az: from1('bir iki üç dörd beş altı yeddi səkkiz doqquz'),
  en: from1(
    'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
  ),
  ru: from1(
    'один два три четыре пять шесть семь восемь девять десять одиннадцать двенадцать тринадцать четырнадцать пятнадцать шестнадцать семнадцать восемнадцать девятнадцать',
  ),
};
const TENS = {
  az: from1('on iyirmi otuz qırx əlli altmış yetmiş səksən doxsan'),
  en: from1('ten twenty thirty forty fifty sixty seventy eighty ninety'),
  ru: from1('десять двадцать тридцать сорок пятьдесят шестьдесят семьдесят восемьдесят девяносто'),
};
const RU_HUNDREDS = from1(
  'сто двести триста четыреста пятьсот шестьсот семьсот восемьсот девятьсот',
);

const spaced = (...words: (string | undefined)[]) => words.filter(Boolean).join(' ');

function belowThousand(value: number, language: Language): string {
  const [hundreds, rest] = [Math.floor(value / 100), value % 100];
  const tail =
    SMALL[language][rest] ??
    [TENS[language][Math.floor(rest / 10)], SMALL[language][rest % 10]]
      .filter(Boolean)
      .join(language === 'en' ? '-' : ' ');
  if (hundreds === 0) return tail;
  const head = {
    az: spaced(hundreds > 1 ? SMALL.az[hundreds] : '', 'yüz'),
    en: spaced(SMALL.en[hundreds], 'hundred', tail && 'and'),
    ru: RU_HUNDREDS[hundreds],
  };
  return spaced(head[language], tail);
}

/** A number from 1 to 999,999 in words. */
export function inWords(value: number): Localized {
  const thousands = Math.floor(value / 1000);
  const head = {
    az: spaced(thousands > 1 ? belowThousand(thousands, 'az') : '', 'min'),
    en: spaced(belowThousand(thousands, 'en'), 'thousand'),
    ru: spaced(
      belowThousand(thousands, 'ru').replace(/один$/, 'одна').replace(/два$/, 'две'),
      ruForm(thousands, 'тысяча', 'тысячи', 'тысяч'),
    ),
  };
  return inEachLanguage((language) =>
    spaced(thousands > 0 ? head[language] : '', belowThousand(value % 1000, language)),
  );
}
