import { CHARACTERS, counted, MANAT, ruDid, ruForm, say } from '../../kit';
import { amount, formulas } from './answers';
import { differentRolls, kind, math, nth, part, rolls, solveEquation, worked } from './drafting';

export const substitute = kind('substitute', [1, 3], (dice, level) => {
  const [k, n, b] = differentRolls(dice, 2, 9);
  const a = dice.int(b + 1, 15);
  const [source, step, right, mistakes] = nth<[string, string, number, number[]]>(
    [
      [`${k}a + b`, part`${k} \times ${a} + ${b}`, k * a + b, [k + a + b, k * (a + b), k * b + a]],
      [
        `${k}a + ${n}b`,
        part`${k} \times ${a} + ${n} \times ${b}`,
        k * a + n * b,
        [k * b + n * a, k + a + n + b, (k * a + n) * b],
      ],
      [
        `${k}(a - b) + ab`,
        part`${k} \times ${a - b} + ${a} \times ${b}`,
        k * (a - b) + a * b,
        [k * a - b + a * b, k * (a - b) + a + b, k * (a + b) + a * b],
      ],
    ],
    level - 1,
  );
  return {
    question: say(
      `$a = ${a}$ və $b = ${b}$ olduqda $${source}$ ifadəsinin qiymətini tap.`,
      `If $a = ${a}$ and $b = ${b}$, what is the value of $${source}$?`,
      `Найди значение выражения $${source}$ при $a = ${a}$ и $b = ${b}$.`,
    ),
    ...amount(right, mistakes),
    explanation: worked(
      'Hərflərin yerinə ədədləri yaz',
      'Put the numbers in place of the letters',
      'Подставь числа вместо букв',
      math`${step} = ${right}`,
    ),
  };
});

export const naturalEquation = kind('natural-equation', [1, 5], (dice, level) => {
  const [a, c] = differentRolls(dice, 2, 9);
  const [b, x] = [dice.int(6, 48), dice.int(6, 40)];
  const [source, step, mistakes] = nth<[string, string, number[]]>(
    [
      dice.chance()
        ? [`x + ${b} = ${x + b}`, `x = ${x + b} - ${b}`, [x + 2 * b, x + 10, x - 10]]
        : [`${x + b} - x = ${b}`, `x = ${x + b} - ${b}`, [x + 2 * b, x + 10, x - 10]],
      dice.chance()
        ? [`${a}x = ${a * x}`, part`x = ${a * x} \div ${a}`, [a * x - a, a * a * x]]
        : [part`${a * x} \div x = ${a}`, part`x = ${a * x} \div ${a}`, [a * x - a, a * a * x]],
      [
        `${a}x + ${b} = ${a * x + b}`,
        `${a}x = ${a * x + b} - ${b} = ${a * x}`,
        [a * x, x + (2 * b) / a, x + b],
      ],
      [
        part`${a} \times (x + ${b}) = ${a * (x + b)}`,
        part`x + ${b} = ${a * (x + b)} \div ${a} = ${x + b}`,
        [x + b, x + 2 * b, x + b - b / a],
      ],
      [
        part`${b + c} - ${c * (x + a)} \div (x + ${a}) = ${b}`,
        part`${c * (x + a)} \div (x + ${a}) = ${c}$; $x + ${a} = ${x + a}`,
        [x + a, x + 2 * a, c, x - a],
      ],
    ],
    level - 1,
  );
  return {
    question: solveEquation(source),
    ...amount(x, mistakes),
    explanation: worked(
      'Məchulu tərs əməllə tap',
      'Undo each operation to reach the unknown',
      'Найди неизвестное обратным действием',
      `$${step}$`,
      `$x = ${x}$`,
    ),
  };
});

export const thinkOfNumber = kind('think-of-number', [2, 5], (dice, level) => {
  const who = dice.pick(CHARACTERS);
  const [times, parts] = differentRolls(dice, 2, 9);
  const [x, plus] = [dice.int(4, 30), dice.int(3, 40)];
  const reached = x * times + plus;
  if (level >= 4 && reached % parts !== 0) return null;
  const minus = dice.int(2, 9);
  const steps = [
    say(
      `${times} dəfə artırdı`,
      `multiplied it by ${times}`,
      `${ruDid(who, 'умножил')} его на ${times}`,
    ),
    say(`üzərinə ${plus} əlavə etdi`, `added ${plus}`, `${ruDid(who, 'прибавил')} ${plus}`),
    say(
      `alınan ədədi ${parts} dəfə azaltdı`,
      `divided the sum by ${parts}`,
      `${ruDid(who, 'разделил')} сумму на ${parts}`,
    ),
    say(
      `nəticədən ${minus} çıxdı`,
      `subtracted ${minus}`,
      `${ruDid(who, 'вычел', 'вычла')} ${minus}`,
    ),
  ].slice(0, Math.max(2, level - 1));
  const [result, undone] = nth<[number, string]>(
    [
      [reached, `${reached}`],
      [reached / parts, part`${reached / parts} \times ${parts}`],
      [reached / parts - minus, part`(${reached / parts - minus} + ${minus}) \times ${parts}`],
    ],
    steps.length - 2,
  );
  if (result <= 0 || (level === 2 && reached > 70)) return null;
  return {
    question: say(
      `${who.az} fikrində tutduğu ədədi ${steps.map(({ az }) => az).join(', ')} və ${result} aldı. O, hansı ədədi tutmuşdu?`,
      `${who.en} thought of a number, ${steps.map(({ en }) => en).join(', ')} and got ${result}. What was the number?`,
      `${who.ru} ${ruDid(who, 'задумал')} число, ${steps.map(({ ru }) => ru).join(', ')} и ${ruDid(who, 'получил')} ${result}. Какое число было задумано?`,
    ),
    ...amount(x, [x * times, (reached + plus) / times, reached / times - plus]),
    explanation: worked(
      'Sondan başla və tərs əməlləri yerinə yetir',
      'Start from the end and undo each step',
      'Иди с конца, выполняя обратные действия',
      math`(${undone} - ${plus}) \div ${times} = ${x}`,
    ),
  };
});

export const writeExpression = kind('write-expression', [1, 4], (dice, level) => {
  const [n, p] = differentRolls(dice, 2, 12);
  const price = counted(p, MANAT);
  if (level <= 2) {
    const right = `${n}x + ${p}`;
    return {
      question: say(
        `Bir kitabın qiyməti $x$ manatdır. ${n} kitab sifariş edildi, çatdırılma isə ${price.az} oldu. Ümumi məbləği hansı ifadə göstərir?`,
        `A book costs $x$ manats. You order ${n} books and pay ${price.en} for delivery. Which expression gives the total?`,
        `Книга стоит $x$ манатов. Заказали ${n} ${ruForm(n, 'книгу', 'книги', 'книг')} и заплатили ${price.ru} за доставку. Какое выражение даёт всю сумму?`,
      ),
      ...formulas(right, [
        `${p}x + ${n}`,
        `${n}(x + ${p})`,
        `${n}x - ${p}`,
        `${n + p}x`,
        `x + ${n * p}`,
      ]),
      explanation: worked(
        `Kitablar $${n}x$ manatdır, çatdırılma isə bir dəfə ödənilir`,
        `The books cost $${n}x$, and delivery is paid once`,
        `Книги стоят $${n}x$, а доставку оплачивают один раз`,
        `$${right}$`,
      ),
    };
  }
  const [pens] = rolls(dice, 2, 6);
  const right = `${n + pens}x + ${pens * p}`;
  return {
    question: say(
      `Dəftər $x$ manatdır, albom isə ondan ${price.az} bahadır. ${n} dəftər və ${pens} albom birlikdə neçə manatdır?`,
      `A notebook costs $x$ manats, and an album costs ${price.en} more. What do ${n} notebooks and ${pens} albums cost together?`,
      `Тетрадь стоит $x$ манатов, а альбом на ${price.ru} дороже. Сколько стоят вместе ${n} ${ruForm(n, 'тетрадь', 'тетради', 'тетрадей')} и ${pens} ${ruForm(pens, 'альбом', 'альбома', 'альбомов')}?`,
    ),
    ...formulas(right, [
      `${n + pens}x + ${p}`,
      `${n}x + ${pens * p}`,
      `${n + pens}x - ${pens * p}`,
      `${n + pens}x + ${n * p}`,
      `${n + pens}x + ${(n + pens) * p}`,
    ]),
    explanation: worked(
      `Bir albom $x + ${p}$ manatdır`,
      `One album costs $x + ${p}$`,
      `Один альбом стоит $x + ${p}$`,
      math`${n}x + ${pens}(x + ${p}) = ${right}`,
    ),
  };
});

export const twoShelves = kind('two-shelves', [3, 5], (dice, level) => {
  const [less, k] = [dice.int(8, 60), dice.int(2, level === 4 ? 4 : 15)];
  const more = nth([less + k, less * k, less + 2 * k], level - 3);
  const total = less + more;
  const told = nth(
    [
      say(
        `Üst rəfdə alt rəfdəkindən ${k} kitab çoxdur.`,
        `The top shelf has ${k} more than the bottom one.`,
        `На верхней на ${k} больше, чем на нижней.`,
      ),
      say(
        `Üst rəfdə alt rəfdəkindən ${k} dəfə çox kitab var.`,
        `The top shelf has ${k} times as many as the bottom one.`,
        `На верхней в ${k} раза больше, чем на нижней.`,
      ),
      say(
        `Üst rəfdən alt rəfə ${k} kitab qoyulsa, saylar bərabər olar.`,
        `Moving ${k} from the top shelf to the bottom one would make them equal.`,
        `Если переставить ${k} из них с верхней полки на нижнюю, книг станет поровну.`,
      ),
    ],
    level - 3,
  );
  const top = level === 4 ? `${k}x` : `x + ${more - less}`;
  return {
    question: say(
      `İki rəfdə cəmi ${total} kitab var. ${told.az} Üst rəfdə neçə kitab var?`,
      `Two shelves hold ${total} books. ${told.en} How many books are on the top shelf?`,
      `На двух полках ${total} ${ruForm(total, 'книга', 'книги', 'книг')}. ${told.ru} Сколько книг на верхней полке?`,
    ),
    ...amount(more, [less, total / 2, total / 2 + more - less, total - k]),
    explanation: worked(
      `Alt rəfdə $x$ kitab olsun, onda üst rəfdə $${top}$ kitab var`,
      `If the bottom shelf has $x$ books, the top one has $${top}$`,
      `Если на нижней полке $x$ книг, то на верхней $${top}$`,
      `$x + ${top} = ${total}$`,
      `$x = ${less}$`,
      `$${top} = ${more}$`,
    ),
  };
});
