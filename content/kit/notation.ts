import type { Language } from '../../contract/curriculum';
import { splitAtDollars } from '../../contract/maths/parseMarkup';

const LOCAL_COMMANDS: Record<string, string> = {
  times: '\\cdot',
  div: ':',
  tan: '\\tg',
  cot: '\\ctg',
  arctan: '\\arctg',
  arccot: '\\arcctg',
};

/**
 * Templates write English notation once, and this turns it into each language's own: a true minus,
 * and in Azerbaijani and Russian a decimal comma, · and :, tg and ctg. In a formula, \sep parts
 * coordinates and lists: a comma in English, a semicolon beside decimal commas.
 */
export function inLocalNotation(text: string, language: Language): string {
  const isEnglish = language === 'en';
  const withDecimals = isEnglish ? text : text.replace(/(?<=\d)\.(?=\d)/g, ',');
  return splitAtDollars(withDecimals)
    .map((part, index) => {
      if (index % 2 === 0) return part.replace(/(?<=^|[\s([])-(?=\d)/g, '−');
      return part.replace(/\\([a-z]+)/g, (command, name: string) => {
        if (name === 'sep') return isEnglish ? ', ' : '; ';
        return isEnglish ? command : (LOCAL_COMMANDS[name] ?? command);
      });
    })
    .join('$');
}
