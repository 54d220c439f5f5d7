import {
  anyNumber,
  binomial,
  bracketed,
  calculate,
  factorialOf,
  linear,
  math,
  positive,
  power,
  say,
  span,
  template,
  tex,
  worked,
} from '../writing';

const falling = (n: number, k: number) =>
  span(n - k + 1, n)
    .reverse()
    .join(tex` \cdot `);
const choose = (n: number, k: number) => `C_{${n}}^{${k}}`;

const menu = template('s-product-rule-menu', [1, 1], (dice) => {
  const [a, b, c] = [dice.int(2, 4), dice.int(3, 8), dice.int(2, 6)];
  return {
    question: say(
      `Yeməkxanada ${a} növ şorba, ${b} növ isti yemək və ${c} növ içki var. Hərəsindən birini götürməklə neçə müxtəlif nahar seçmək olar?`,
      `A canteen offers ${a} soups, ${b} main dishes and ${c} drinks. How many different lunches have one of each?`,
      `В столовой ${a} вида супа, ${b} ${b < 5 ? 'вида' : 'видов'} второго и ${c} ${c < 5 ? 'вида' : 'видов'} напитков. Сколько разных обедов из супа, второго и напитка можно составить?`,
    ),
    ...positive(a * b * c, [a + b + c, a * b + c, (a + b) * c, 2 * a * b * c]),
    explanation: worked(
      'Asılı olmayan seçimlərin sayları vurulur',
      'Independent choices multiply',
      'Числа независимых выборов перемножаются',
      math`${a} \cdot ${b} \cdot ${c} = ${a * b * c}`,
    ),
  };
});

const factorials = template('s-factorials', [1, 2], (dice, level) => {
  const [n, k] = [dice.int(5, 15), dice.int(2, 3)];
  const product = binomial(n, k) * factorialOf(k);
  const result = level === 1 ? product : binomial(n, k);
  return {
    question: calculate(math`\frac{${n}!}{${level === 2 ? tex`${k}! \cdot ` : ''}${n - k}!}`),
    ...positive(result, [
      level === 1 ? binomial(n, k) : product,
      n * k,
      result * (n - k),
      result / n,
    ]),
    explanation: worked(
      `Kəsri $${n - k}!$ vuruğuna ixtisar edirik`,
      `Cancel $${n - k}!$`,
      `Сокращаем на $${n - k}!$`,
      math`${level === 1 ? falling(n, k) : tex`\frac{${falling(n, k)}}{${factorialOf(k)}}`} = ${result}`,
    ),
  };
});

const selection = template('s-selection', [2, 3], (dice, level) => {
  const [n, isOrdered] = [dice.int(5, level === 2 ? 25 : 16), dice.chance()];
  const [teams, orders] = [binomial(n, level), factorialOf(level)];
  const [az, en, ru] =
    level === 2
      ? ['kapitanı və onun köməkçisini', 'a captain and a deputy', 'капитана и его заместителя']
      : [
          'kapitanı, köməkçisini və katibi',
          'a captain, a deputy and a secretary',
          'капитана, заместителя и секретаря',
        ];
  return {
    question: say(
      `${n} şagird arasından ${isOrdered ? az : `${level} növbətçini`} neçə üsulla seçmək olar?`,
      `From ${n} pupils, in how many ways can ${isOrdered ? en : `a group of ${level}`} be chosen?`,
      `Сколькими способами из ${n} человек можно выбрать ${isOrdered ? ru : `${level} дежурных`}?`,
    ),
    ...positive(isOrdered ? teams * orders : teams, [
      isOrdered ? teams : teams * orders,
      n ** level,
      n * level,
      binomial(n - 1, level),
    ]),
    explanation: isOrdered
      ? worked(
          'Vəzifələr fərqlidir, ona görə sıra vacibdir',
          'The roles differ, so order matters',
          'Должности разные, поэтому порядок важен',
          math`${falling(n, level)} = ${teams * orders}`,
        )
      : worked(
          'Sıra vacib deyil, ona görə yerdəyişmələrin sayına bölürük',
          'Order does not matter, so divide by the number of orders',
          'Порядок не важен, поэтому делим на число перестановок',
          math`\frac{${falling(n, level)}}{${orders}} = ${teams}`,
        ),
  };
});

const mixedTeam = template('s-mixed-team', [4, 5], (dice, level) => {
  const [girls, boys, k] = [dice.int(3, 8), dice.int(4, 8), dice.int(2, 3)];
  const [az, en, ru] = [
    `Dərnəkdə ${girls} qız və ${boys} oğlan var.`,
    `A club has ${girls} girls and ${boys} boys.`,
    `В кружке ${girls} ${girls < 5 ? 'девочки' : 'девочек'} и ${boys} ${boys < 5 ? 'мальчика' : 'мальчиков'}.`,
  ];
  const [a, b, all, none] = [
    binomial(girls, 2),
    binomial(boys, k),
    binomial(girls + boys, k + 1),
    binomial(boys, k + 1),
  ];
  return level === 4
    ? {
        question: say(
          `${az} 2 qız və ${k} oğlandan ibarət komandanı neçə üsulla seçmək olar?`,
          `${en} In how many ways can a team of 2 girls and ${k} boys be chosen?`,
          `${ru} Сколькими способами можно составить команду из 2 девочек и ${k} мальчиков?`,
        ),
        ...positive(a * b, [a + b, binomial(girls + boys, k + 2), 2 * a * b, girls * boys]),
        explanation: worked(
          'Qızları və oğlanları ayrıca seçib sayları vururuq',
          'Choose the girls and the boys separately, and multiply',
          'Выбираем девочек и мальчиков отдельно и перемножаем',
          math`${choose(girls, 2)} \cdot ${choose(boys, k)} = ${a} \cdot ${b} = ${a * b}`,
        ),
      }
    : {
        question: say(
          `${az} Ən azı bir qız olan ${k + 1} nəfərlik komandanı neçə üsulla seçmək olar?`,
          `${en} How many teams of ${k + 1} include at least one girl?`,
          `${ru} Сколько можно составить команд из ${k + 1} человек, в которых есть хотя бы одна девочка?`,
        ),
        ...positive(all - none, [
          all,
          girls * b,
          girls * binomial(girls + boys - 1, k),
          all - 2 * none,
        ]),
        explanation: worked(
          'Bütün komandalardan yalnız oğlanlardan ibarət olanları çıxırıq',
          'Take the teams of boys alone away from all teams',
          'Из всех команд вычитаем команды из одних мальчиков',
          math`${choose(girls + boys, k + 1)} - ${choose(boys, k + 1)} = ${all} - ${none} = ${all - none}`,
        ),
      };
});

const digitNumbers = template('s-digit-numbers', [3, 5], (dice, level) => {
  const others = dice.sample(span(1, 9), dice.int(4, 6)).sort((a, b) => a - b);
  const digits = level === 3 ? others : [0, ...others];
  const [n, evens, shown] = [
    digits.length,
    others.filter((digit) => digit % 2 === 0).length,
    digits.join(', '),
  ];
  if (evens === 0) return null;
  const [all, leading] = [n * (n - 1) * (n - 2), (n - 1) * (n - 2)];
  const count = level === 3 ? all : level === 4 ? all - leading : leading + evens * (n - 2) ** 2;
  return {
    question: say(
      `${shown} rəqəmlərindən, onları təkrarlamadan, neçə ${level === 5 ? 'cüt ' : ''}üçrəqəmli ədəd düzəltmək olar?`,
      `How many ${level === 5 ? 'even ' : ''}three-digit numbers can be made from the digits ${shown} without repeating a digit?`,
      `Сколько ${level === 5 ? 'чётных ' : ''}трёхзначных чисел можно составить из цифр ${shown}, не повторяя их?`,
    ),
    ...positive(
      count,
      level === 5
        ? [(evens + 1) * leading, all - leading, evens * (n - 2) ** 2, (all - leading) / 2]
        : [all, n ** 3, all / 6, (n - 1) ** 3],
    ),
    explanation:
      level === 5
        ? worked(
            'Sıfırla bitən ədədləri ayrıca sayırıq, çünki qalanlarında sıfır birinci ola bilməz',
            'Count those ending in zero separately, since in the rest zero must be kept from the front',
            'Числа с нулём на конце считаем отдельно, ведь в остальных нуль не может стоять первым',
            math`${n - 1} \cdot ${n - 2} + ${evens} \cdot ${n - 2} \cdot ${n - 2} = ${count}`,
          )
        : worked(
            `Rəqəmləri soldan sağa seçirik${level === 4 ? ', birinci rəqəm sıfır ola bilməz' : ''}`,
            `Choose the digits from left to right${level === 4 ? '. The first cannot be zero' : ''}`,
            `Выбираем цифры слева направо${level === 4 ? ', первая не может быть нулём' : ''}`,
            math`${level === 3 ? n : n - 1} \cdot ${n - 1} \cdot ${n - 2} = ${count}`,
          ),
  };
});

export const binomialTerm = template('s-binomial-term', [3, 5], (dice, level) => {
  const [n, k, b] = [
    dice.int(4, 8),
    dice.int(1, 4),
    level === 3 ? dice.int(1, 3) : dice.signed(2, 3),
  ];
  const [ways, exponent] = [binomial(n, k), level === 5 ? n - 2 * k : n - k];
  const result = ways * b ** k;
  if (exponent < 1 || Math.abs(result) > 2000) return null;
  const body = level === 5 ? tex`x ${b > 0 ? '+' : '-'} \frac{${Math.abs(b)}}{x}` : linear(1, b);
  const [shown, term] = [math`(${body})^{${n}}`, math`${power('x', exponent)}`];
  return {
    question: say(
      `${shown} binomunun açılışında ${term} həddinin əmsalını tap.`,
      `In the expansion of ${shown}, find the coefficient of ${term}.`,
      `Найди коэффициент при ${term} в разложении ${shown}.`,
    ),
    ...anyNumber(result, [
      ways,
      level === 3 ? b ** k : -result,
      ways * b * k,
      binomial(n, k + 1) * b ** (k + 1),
    ]),
    explanation: worked(
      `Bu qüvvət ikinci toplanan ${n} mötərizədən ${k} dəfə götürüldükdə alınır`,
      `This power appears when the second term is taken from ${k} of the ${n} brackets`,
      `Эта степень получается, если взять второе слагаемое в ${k} из ${n} скобок`,
      math`${choose(n, k)} \cdot ${power(bracketed(b), k)} = ${result}`,
    ),
  };
});

export const COUNTING_KINDS = [menu, factorials, selection, mixedTeam, digitNumbers];
