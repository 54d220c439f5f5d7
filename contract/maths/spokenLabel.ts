import type { Language, Localized } from '../curriculum';
import { parseMarkup, type FormulaNode } from './parseMarkup';

const say = (az: string, en: string, ru: string): Localized => ({ az, en, ru });

/** Signs and functions that screen readers skip, or read in the wrong language. */
const WORDS: Record<string, Localized> = {
  '+': say('üstəgəl', 'plus', 'плюс'),
  '−': say('mənfi', 'minus', 'минус'),
  '±': say('müsbət-mənfi', 'plus or minus', 'плюс-минус'),
  '∓': say('mənfi-müsbət', 'minus or plus', 'минус-плюс'),
  '·': say('vur', 'times', 'умножить на'),
  '×': say('vur', 'times', 'умножить на'),
  '÷': say('böl', 'divided by', 'разделить на'),
  ':': say('böl', 'to', 'разделить на'),
  '/': say('böl', 'over', 'разделить на'),
  '=': say('bərabərdir', 'equals', 'равно'),
  '≠': say('bərabər deyil', 'does not equal', 'не равно'),
  '≈': say('təqribən', 'is about', 'примерно равно'),
  '≡': say('eynilikdir', 'is identical to', 'тождественно'),
  '∼': say('oxşardır', 'is similar to', 'подобен'),
  '<': say('kiçikdir', 'is less than', 'меньше'),
  '>': say('böyükdür', 'is greater than', 'больше'),
  '≤': say('kiçik və ya bərabərdir', 'is at most', 'меньше или равно'),
  '≥': say('böyük və ya bərabərdir', 'is at least', 'больше или равно'),
  '→': say('sağa ox', 'arrow', 'стрелка вправо'),
  '←': say('sola ox', 'left arrow', 'стрелка влево'),
  '⇒': say('buradan alınır', 'implies', 'следовательно'),
  '⇔': say('eynigüclüdür', 'is equivalent to', 'равносильно'),
  '∈': say('daxildir', 'is in', 'принадлежит'),
  '∉': say('daxil deyil', 'is not in', 'не принадлежит'),
  '⊂': say('alt çoxluğudur', 'is a subset of', 'подмножество'),
  '∪': say('birləşmə', 'union', 'объединение'),
  '∩': say('kəsişmə', 'intersection', 'пересечение'),
  '∖': say('fərq', 'without', 'без'),
  '∅': say('boş çoxluq', 'the empty set', 'пустое множество'),
  '∧': say('və', 'and', 'и'),
  '∨': say('və ya', 'or', 'или'),
  '¬': say('inkar', 'not', 'не'),
  '⊕': say('istisnalı və ya', 'exclusive or', 'исключающее или'),
  '∞': say('sonsuzluq', 'infinity', 'бесконечность'),
  '∠': say('bucaq', 'angle', 'угол'),
  '△': say('üçbucaq', 'triangle', 'треугольник'),
  '□': say('boş xana', 'box', 'окошко'),
  '⊥': say('perpendikulyardır', 'is perpendicular to', 'перпендикулярно'),
  '∥': say('paraleldir', 'is parallel to', 'параллельно'),
  '′': say('ştrix', 'prime', 'штрих'),
  '!': say('faktorial', 'factorial', 'факториал'),
  '|': say('şaquli xətt', 'bar', 'вертикальная черта'),
  '∑': say('cəm', 'sum', 'сумма'),
  '∫': say('inteqral', 'integral', 'интеграл'),
  '(': say('mötərizə açılır', 'open bracket', 'скобка открывается'),
  ')': say('mötərizə bağlanır', 'close bracket', 'скобка закрывается'),
  '[': say('kvadrat mötərizə açılır', 'open square bracket', 'квадратная скобка открывается'),
  ']': say('kvadrat mötərizə bağlanır', 'close square bracket', 'квадратная скобка закрывается'),
  π: say('pi', 'pi', 'пи'),
  sin: say('sinus', 'sine', 'синус'),
  cos: say('kosinus', 'cosine', 'косинус'),
  tan: say('tangens', 'tangent', 'тангенс'),
  tg: say('tangens', 'tangent', 'тангенс'),
  cot: say('kotangens', 'cotangent', 'котангенс'),
  ctg: say('kotangens', 'cotangent', 'котангенс'),
  log: say('loqarifm', 'log', 'логарифм'),
  lg: say('onluq loqarifm', 'common log', 'десятичный логарифм'),
  ln: say('natural loqarifm', 'natural log', 'натуральный логарифм'),
  lim: say('limit', 'limit', 'предел'),
};

const PHRASES = {
  subtract: say('çıx', 'minus', 'минус'),
  and: say('tam', 'and', 'и'),
  fraction: say('kəsr', 'fraction', 'дробь'),
  over: say('bölünsün', 'over', 'делённое на'),
  endFraction: say('kəsrin sonu', 'end of fraction', 'конец дроби'),
  squareRoot: say('kvadrat kök altında', 'square root of', 'квадратный корень из'),
  rootDegree: say('kökün dərəcəsi', 'root of degree', 'корень степени'),
  rootOf: say('kök altında', 'of', 'из'),
  endRoot: say('kökün sonu', 'end of root', 'конец корня'),
  squared: say('kvadratı', 'squared', 'в квадрате'),
  cubed: say('kubu', 'cubed', 'в кубе'),
  power: say('üstü', 'to the power', 'в степени'),
  endPower: say('qüvvətin sonu', 'end of power', 'конец степени'),
  index: say('indeks', 'sub', 'с индексом'),
  base: say('əsası', 'base', 'по основанию'),
  endIndex: say('indeksin sonu', 'end of index', 'конец индекса'),
  overline: say('üstü xətli', 'overline', 'с чертой'),
  vector: say('vektor', 'vector', 'вектор'),
};

const endsAValue = (node: FormulaNode | undefined) =>
  node !== undefined && (node.type !== 'symbol' || ')]°′%!□'.includes(node.text));

function speakFormula(nodes: FormulaNode[], language: Language): string {
  const phrase = (name: keyof typeof PHRASES) => PHRASES[name][language];
  const speak = (part: FormulaNode[]) => speakFormula(part, language);
  // Only a part of several pieces needs to be told where it ends.
  const closed = (part: FormulaNode[], end: keyof typeof PHRASES) =>
    part.length > 1 ? `${speak(part)}, ${phrase(end)},` : speak(part);

  function speakNode(node: FormulaNode, before: FormulaNode | undefined): string {
    switch (node.type) {
      case 'space':
        return '';
      case 'fraction': {
        const opening = before?.type === 'number' ? `${phrase('and')} ` : '';
        const bottom = closed(node.denominator, 'endFraction');
        return `${opening}${phrase('fraction')} ${speak(node.numerator)} ${phrase('over')} ${bottom}`;
      }
      case 'root': {
        const name = node.index
          ? `${phrase('rootDegree')} ${speak(node.index)} ${phrase('rootOf')}`
          : phrase('squareRoot');
        return `${name} ${closed(node.radicand, 'endRoot')}`;
      }
      case 'superscript': {
        const power = closed(node.body, 'endPower');
        if (power === '2') return phrase('squared');
        return power === '3' ? phrase('cubed') : `${phrase('power')} ${power}`;
      }
      case 'subscript': {
        const isBase = before?.type === 'function' && before.text === 'log';
        return `${phrase(isBase ? 'base' : 'index')} ${closed(node.body, 'endIndex')}${isBase ? ',' : ''}`;
      }
      case 'overline':
      case 'vector':
        return `${phrase(node.type)} ${speak(node.body)}`;
      case 'words':
        return node.text.trim();
      default:
        if (node.text === '−' && endsAValue(before)) return phrase('subtract');
        return WORDS[node.text]?.[language] ?? node.text;
    }
  }

  return nodes
    .map((node, place) => speakNode(node, nodes[place - 1]))
    .filter(Boolean)
    .join(' ');
}

/** A question, option or explanation as a screen reader should say it. */
export function spokenLabel(text: string, language: Language): string {
  return parseMarkup(text)
    .map((part) => (part.type === 'prose' ? part.text : speakFormula(part.nodes, language)))
    .join('');
}
