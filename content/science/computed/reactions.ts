import { say, sum, tex, UNITS, type DrawnKind } from '../../kit';
import { amounts, miscounted, misscaled, worded } from './amounts';
import { atomsOf, givenMasses, massOf, printed } from './elements';

const MOLE = say('mol', 'mol', 'моль');

type Side = { coefficient: number; formula: string }[];

const readSide = (side: string): Side =>
  side.split(' + ').map((term) => {
    const [, coefficient, formula = ''] = /^(\d*)(.+)$/.exec(term) ?? [];
    return { coefficient: Number(coefficient || 1), formula };
  });

/** Balanced, with the smallest whole coefficients. */
export const EQUATIONS = [
  '2H2 + O2 = 2H2O',
  'N2 + 3H2 = 2NH3',
  '4Al + 3O2 = 2Al2O3',
  '4P + 5O2 = 2P2O5',
  '2Mg + O2 = 2MgO',
  '3Fe + 2O2 = Fe3O4',
  '2SO2 + O2 = 2SO3',
  'CH4 + 2O2 = CO2 + 2H2O',
  'C3H8 + 5O2 = 3CO2 + 4H2O',
  'C2H4 + 3O2 = 2CO2 + 2H2O',
  'Fe2O3 + 3H2 = 2Fe + 3H2O',
  '2Na + 2H2O = 2NaOH + H2',
  '2Al(OH)3 = Al2O3 + 3H2O',
].map((equation) => {
  const [left = [], right = []] = equation.split(' = ').map(readSide);
  return { left, right };
});
type Equation = (typeof EQUATIONS)[number];

const leadOf = ({ coefficient }: Side[number]) => (coefficient > 1 ? String(coefficient) : '');

const written = ({ left, right }: Equation, lead = leadOf) =>
  [left, right]
    .map((side) => side.map((term) => lead(term) + printed(term.formula)).join(' + '))
    .join(' → ');

/** How many atoms of each element one side of an equation has. */
export function tallyOf(side: Side): Map<string, number> {
  const tally = new Map<string, number>();
  for (const { coefficient, formula } of side) {
    for (const { symbol, count } of atomsOf(formula)) {
      tally.set(symbol, (tally.get(symbol) ?? 0) + coefficient * count);
    }
  }
  return tally;
}

export const balancing: DrawnKind = {
  id: 'balancing',
  difficulties: [3, 5],
  draw(dice, difficulty) {
    const equation = dice.pick(EQUATIONS);
    const all = [...equation.left, ...equation.right];
    const atoms = [...tallyOf(equation.left)].map(([symbol, total]) => `${total} ${symbol}`);
    const balanced = worded(
      '{0}. Hər tərəfdə atomların sayı eynidir: {1}. | {0}. Each side has the same atoms: {1}. | {0}. С каждой стороны атомов поровну: {1}.',
      written(equation),
      atoms.join(', '),
    );
    if (difficulty === 5) {
      const total = sum(all.map(({ coefficient }) => coefficient));
      const coefficients = `${all.map(({ coefficient }) => coefficient).join(' + ')} = ${total}`;
      return {
        question: worded(
          'Ən kiçik tam əmsallarla bərabərləşdir: {0}. Bütün əmsalların (vahidlər də daxil) cəmi neçədir? | Balance with the smallest whole numbers: {0}. What is the sum of all the coefficients, ones included? | Уравняй наименьшими целыми числами: {0}. Какова сумма всех коэффициентов, включая единицы?',
          written(equation, () => ''),
        ),
        ...amounts(total, miscounted(total)),
        explanation: worded('{0} {1}.', balanced, coefficients),
      };
    }
    const hidden = dice.pick(all.filter(({ coefficient }) => coefficient > 1));
    return {
      question: worded(
        'Hansı əmsal buraxılıb: {0}? | Which coefficient is missing: {0}? | Какой коэффициент пропущен: {0}?',
        written(equation, (term) => (term === hidden ? '□' : leadOf(term))),
      ),
      ...amounts(hidden.coefficient, miscounted(hidden.coefficient)),
      explanation: balanced,
    };
  },
};

export const moles: DrawnKind = {
  id: 'moles',
  difficulties: [2, 3],
  draw(dice, difficulty) {
    const formula = dice.pick(['H2O', 'CO2', 'NaOH', 'CaCO3', 'CH4', 'MgO', 'SO2', 'CuO']);
    const [molar, amount] = [massOf(formula), dice.pick([0.5, 2, 3, 4, 5, 6])];
    const mass = molar * amount;
    return difficulty === 2
      ? {
          question: worded(
            '{0} mol {1} maddəsinin kütləsi nə qədərdir? ({2}) | What is the mass of {0} mol of {1}? ({2}) | Какова масса {0} моль {1}? ({2})',
            amount,
            printed(formula),
            givenMasses(formula),
          ),
          ...amounts(mass, [molar, molar / amount, ...misscaled(mass)], UNITS.g),
          explanation: worded(
            'Bir molun kütləsi {0} qramdır: {1} q. | One mole weighs {0} g: {1} g. | Масса одного моля — {0} г: {1} г.',
            molar,
            tex`$${amount} \times ${molar} = ${mass}$`,
          ),
        }
      : {
          question: worded(
            '{0} q {1} neçə moldur? ({2}) | How many moles are in {0} g of {1}? ({2}) | Сколько молей в {0} г {1}? ({2})',
            mass,
            printed(formula),
            givenMasses(formula),
          ),
          ...amounts(amount, [...miscounted(amount).slice(0, 4), ...misscaled(amount)], MOLE),
          explanation: worded(
            'Kütləni molyar kütləyə bölürük: {0} mol. | Divide the mass by the molar mass: {0} mol. | Массу делим на молярную массу: {0} моль.',
            tex`$${mass} \div ${molar} = ${amount}$`,
          ),
        };
  },
};

export const solutions: DrawnKind = {
  id: 'solutions',
  difficulties: [2, 4, 5],
  draw(dice, difficulty) {
    const [total, percent] = [dice.int(2, 6) * 100, dice.pick([4, 5, 8, 10, 12, 15, 20, 25])];
    const salt = (total * percent) / 100;
    if (difficulty === 2) {
      return {
        question: worded(
          '{0} q məhlulda duzun kütlə payı {1}% olarsa, onda nə qədər duz var? | How much salt is in {0} g of a solution that is {1}% salt by mass? | Сколько соли в {0} г раствора с массовой долей соли {1}%?',
          total,
          percent,
        ),
        ...amounts(salt, [percent, total - salt, ...misscaled(salt)], UNITS.g),
        explanation: worded(
          'Məhlulun kütləsini kütlə payına vururuq: {0} q. | Multiply the solution’s mass by the fraction: {0} g. | Массу раствора умножаем на долю: {0} г.',
          tex`$${total} \times ${percent / 100} = ${salt}$`,
        ),
      };
    }
    const added = difficulty === 5 ? dice.int(1, 6) * 100 : 0;
    const share = (100 * salt) / (total + added);
    if (!Number.isInteger(share)) return null;
    const ofWaterAlone = Math.round((100 * salt) / (added || total - salt));
    return {
      question: added
        ? worded(
            'Duzun kütlə payı {1}% olan {0} q məhlula {2} q su əlavə etdilər. Yeni kütlə payı nə qədərdir? | {2} g of water is added to {0} g of a solution that is {1}% salt by mass. What is the new percentage? | К {0} г раствора с долей соли {1}% добавили {2} г воды. Какой стала массовая доля?',
            total,
            percent,
            added,
          )
        : worded(
            '{0} q duzu {1} q suda həll etdilər. Duzun kütlə payı nə qədərdir? | {0} g of salt is dissolved in {1} g of water. What percentage of the solution’s mass is salt? | {0} г соли растворили в {1} г воды. Какова массовая доля соли?',
            salt,
            total - salt,
          ),
      ...amounts(share, [ofWaterAlone, percent, salt, ...miscounted(share, 2)], '%'),
      explanation: worded(
        'Duz {0} q, bütün məhlul isə {1} q olur: {2}. | There is {0} g of salt in {1} g of solution: {2}. | Соли {0} г, а всего раствора {1} г: {2}.',
        salt,
        total + added,
        tex`$${salt} \div ${total + added} = ${share / 100}$ = ${share}%`,
      ),
    };
  },
};

export const reactingAmounts: DrawnKind = {
  id: 'reacting-amounts',
  difficulties: [3, 5],
  draw(dice, difficulty) {
    const equation = dice.pick(EQUATIONS);
    const [from, to, batches] = [
      dice.pick(equation.left),
      dice.pick(equation.right),
      dice.int(2, 4),
    ];
    const [used, made] = [from.coefficient * batches, to.coefficient * batches];
    if (used === made) return null;
    const names = [written(equation), printed(from.formula), printed(to.formula)];
    const ratio = worded(
      'Əmsalların nisbəti {0} : {1} olduğundan {2} moldan {3} mol alınır. | The coefficients are as {0} : {1}, so {2} mol gives {3} mol. | Коэффициенты относятся как {0} : {1}, поэтому из {2} моль получится {3} моль.',
      from.coefficient,
      to.coefficient,
      used,
      made,
    );
    if (difficulty === 3) {
      return {
        question: worded(
          '{0}. {3} mol {1} tam reaksiyaya girəndə neçə mol {2} alınır? | {0}. How much {2} forms when {3} mol of {1} reacts fully? | {0}. Сколько {2} образуется, если полностью прореагирует {3} моль {1}?',
          ...names,
          used,
        ),
        ...amounts(made, [used, used * to.coefficient, ...miscounted(made)], MOLE),
        explanation: ratio,
      };
    }
    const [fromMolar, toMolar] = [massOf(from.formula), massOf(to.formula)];
    return {
      question: worded(
        '{0}. {3} q {1} tam reaksiyaya girəndə neçə qram {2} alınır? (M: {1} = {4}, {2} = {5} q/mol) | {0}. What mass of {2} forms when {3} g of {1} reacts fully? (M: {1} = {4}, {2} = {5} g/mol) | {0}. Какая масса {2} образуется, если полностью прореагирует {3} г {1}? (M: {1} = {4}, {2} = {5} г/моль)',
        ...names,
        used * fromMolar,
        fromMolar,
        toMolar,
      ),
      ...amounts(made * toMolar, [used * toMolar, ...miscounted(made * toMolar, toMolar)], UNITS.g),
      explanation: worded(
        '{0} mol. {1} {2} q. | {0} mol. {1} {2} g. | {0} моль. {1} {2} г.',
        tex`$${used * fromMolar} \div ${fromMolar} = ${used}$`,
        ratio,
        tex`$${made} \times ${toMolar} = ${made * toMolar}$`,
      ),
    };
  },
};

export const reactionRate: DrawnKind = {
  id: 'reaction-rate',
  difficulties: [3],
  draw(dice) {
    const [factor, steps, start] = [dice.int(2, 4), dice.int(2, 4), dice.int(1, 4) * 10];
    const gain = factor ** steps;
    return {
      question: worded(
        'Hər 10 °C qızdıqda reaksiya {0} dəfə sürətlənir. Temperatur {1} °C idi, {2} °C oldu. Sürət neçə dəfə artdı? | A reaction goes {0} times faster for every 10 °C. How many times faster is it at {2} °C than at {1} °C? | При нагреве на каждые 10 °C реакция ускоряется в {0} раза. Во сколько раз она быстрее при {2} °C, чем при {1} °C?',
        factor,
        start,
        start + steps * 10,
      ),
      ...amounts(gain, [
        factor * steps,
        gain * factor,
        gain / factor,
        factor * steps * 10,
        factor + steps,
        factor,
        gain * 2,
      ]),
      explanation: worded(
        'Hər on dərəcədə sürət eyni dəfə artır, belə {0} addım var: {1}. | Each ten degrees multiplies the rate again, and there are {0} such steps: {1}. | Каждые десять градусов снова умножают скорость, а таких шагов {0}: {1}.',
        steps,
        `$${factor}^{${steps}} = ${gain}$`,
      ),
    };
  },
};

export const acidity: DrawnKind = {
  id: 'acidity',
  difficulties: [2, 4],
  draw(dice, difficulty) {
    const power = dice.int(1, 5);
    const isAcid = difficulty === 2;
    const pH = isAcid ? power : 14 - power;
    return {
      question: worded(
        'Məhlulda {0} ionlarının qatılığı {1} mol/l-dir (25 °C). pH neçədir? | A solution has {1} mol/L of {0} ions at 25 °C. What is its pH? | Концентрация ионов {0} в растворе — {1} моль/л (25 °C). Чему равен pH?',
        isAcid ? 'H⁺' : 'OH⁻',
        `$10^{-${power}}$`,
      ),
      ...amounts(
        pH,
        [14 - pH, 7, ...miscounted(pH)].filter((value) => value <= 14),
      ),
      explanation: isAcid
        ? worded(
            'H⁺ qatılığındakı qüvvət üstünü əks işarə ilə götürürük: pH = {0}. | pH is the exponent of the H⁺ concentration with its sign reversed: {0}. | pH — показатель степени концентрации H⁺ с обратным знаком: {0}.',
            pH,
          )
        : worded(
            'Burada pOH = {0}, pH + pOH = 14 olduğundan pH = {1}. | Here pOH = {0}, and pH + pOH = 14, so pH = {1}. | Здесь pOH = {0}, а pH + pOH = 14, поэтому pH = {1}.',
            power,
            pH,
          ),
    };
  },
};
