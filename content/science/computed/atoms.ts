import { say, sum, tex, type DrawnKind, type ListedKind } from '../../kit';
import { capitalised } from '../builders/table';
import { amounts, miscounted, signed, worded } from './amounts';
import { atomsOf, ELEMENTS, givenMasses, massOf, printed } from './elements';

export const elementSymbols: ListedKind = {
  id: 'element-symbols',
  list: (dice) =>
    ELEMENTS.map(({ symbol, name, protons }) => ({
      difficulty: name.en.startsWith(symbol.charAt(0).toLowerCase()) ? 1 : 2,
      question: worded(
        '{0} hansı elementin işarəsidir? | Which element has the symbol {0}? | Какой элемент обозначают символом {0}?',
        symbol,
      ),
      right: capitalised(name),
      wrong: dice.shuffle(ELEMENTS).map((other) => capitalised(other.name)),
      explanation: worded(
        '{0} — {1}, sıra nömrəsi {2}. İşarələr elementlərin latınca adından götürülür. | {0} is {1}, element number {2}. Symbols come from the elements’ Latin names. | {0} — {1}, элемент номер {2}. Символы взяты из латинских названий.',
        symbol,
        name,
        protons,
      ),
    })),
};

const ION_CHARGES: Record<string, number> = {
  Li: 1,
  Na: 1,
  K: 1,
  Mg: 2,
  Ca: 2,
  Al: 3,
  F: -1,
  O: -2,
  S: -2,
  N: -3,
};

export const atomicStructure: DrawnKind = {
  id: 'atomic-structure',
  difficulties: [3, 4, 5],
  draw(dice, difficulty) {
    // Hydrogen has no neutron, and no stable copper atom has the rounded mass.
    const { symbol, protons, mass } = dice.pick(ELEMENTS.slice(1, -1));
    const neutrons = mass - protons;
    if (difficulty === 3) {
      return {
        question: worded(
          '{0} atomunun sıra nömrəsi {1}, kütlə ədədi {2} olarsa, onda neçə neytron var? | An atom of {0} has atomic number {1} and mass number {2}. How many neutrons does it have? | У атома {0} порядковый номер {1} и массовое число {2}. Сколько в нём нейтронов?',
          symbol,
          protons,
          mass,
        ),
        ...amounts(neutrons, [protons, mass, ...miscounted(neutrons)]),
        explanation: worded(
          'Kütlə ədədindən protonların sayını çıxırıq: {0}. | Take the protons from the mass number: {0}. | Из массового числа вычитаем число протонов: {0}.',
          `${mass} − ${protons} = ${neutrons}`,
        ),
      };
    }
    if (difficulty === 4) {
      return {
        question: worded(
          'Neytral atomda {0} elektron və {1} neytron var. Onun kütlə ədədi neçədir? | A neutral atom has {0} electrons and {1} neutrons. What is its mass number? | В нейтральном атоме электронов — {0}, нейтронов — {1}. Каково его массовое число?',
          protons,
          neutrons,
        ),
        ...amounts(mass, [mass + protons, neutrons, protons, ...miscounted(mass)]),
        explanation: worded(
          'Protonların sayı elektronlarınkı qədərdir. Kütlə ədədi proton və neytronların cəmidir: {0}. | It has as many protons as electrons. The mass number is protons plus neutrons: {0}. | Протонов столько же, сколько электронов. Массовое число — сумма протонов и нейтронов: {0}.',
          `${protons} + ${neutrons} = ${mass}`,
        ),
      };
    }
    const charge = ION_CHARGES[symbol];
    if (!charge) return null;
    const size = Math.abs(charge);
    return {
      question: worded(
        '{0} elementinin sıra nömrəsi: {1}. Onun yükü {2} olan ionunda neçə elektron var? | {0} has atomic number {1}. How many electrons are in its ion with a charge of {2}? | Порядковый номер {0} — {1}. Сколько электронов в его ионе с зарядом {2}?',
        symbol,
        protons,
        signed(charge),
      ),
      ...amounts(protons - charge, [protons + charge, protons, ...miscounted(protons - charge)]),
      explanation: worded(
        'Müsbət ion elektron verib, mənfi ion isə alıb: {0}. | A positive ion has lost electrons, and a negative one has gained them: {0}. | Положительный ион отдал электроны, а отрицательный принял: {0}.',
        `${protons} ${charge > 0 ? '−' : '+'} ${size} = ${protons - charge}`,
      ),
    };
  },
};

const BINARY = ['H2O', 'CO2', 'NH3', 'CH4', 'SO2', 'SO3', 'Na2O', 'Al2O3', 'P2O5', 'Fe2O3'];
const TERNARY = ['H2SO4', 'HNO3', 'CaCO3', 'Na2CO3', 'H3PO4', 'CuSO4', 'KNO3', 'C6H12O6'];
const BRACKETED = ['Ca(OH)2', 'Al(OH)3', 'Mg(NO3)2', 'Al2(SO4)3', 'Ca3(PO4)2', 'Fe(NO3)3'];

export const atomCount: DrawnKind = {
  id: 'atom-count',
  difficulties: [1, 3],
  draw(dice, difficulty) {
    const formula = dice.pick(difficulty === 1 ? TERNARY : BRACKETED);
    const atoms = atomsOf(formula);
    const total = sum(atoms.map(({ count }) => count));
    const writtenIndices = sum((formula.match(/\d+/g) ?? []).map(Number));
    return {
      question: worded(
        '{0} formulunda cəmi neçə atom göstərilib? | How many atoms in all does the formula {0} show? | Сколько всего атомов в формуле {0}?',
        printed(formula),
      ),
      ...amounts(total, [writtenIndices, atoms.length, ...miscounted(total)]),
      explanation: worded(
        'İndeks özündən əvvəlki atoma və ya bütün mötərizəyə aiddir: {0}. | A subscript counts the atom or the whole bracket before it: {0}. | Индекс относится к атому или ко всей скобке перед ним: {0}.',
        `${atoms.map(({ symbol, count }) => `${count} (${symbol})`).join(' + ')} = ${total}`,
      ),
    };
  },
};

export const formulaMass: DrawnKind = {
  id: 'formula-mass',
  difficulties: [2, 3, 4],
  draw(dice, difficulty) {
    const formula = dice.pick([BINARY, TERNARY, BRACKETED][difficulty - 2] ?? []);
    const [atoms, total] = [atomsOf(formula), massOf(formula)];
    const withoutIndices = sum(atoms.map(({ mass }) => mass));
    const working = atoms.map(({ mass, count }) =>
      count > 1 ? tex`${count} \times ${mass}` : mass,
    );
    return {
      question: worded(
        '{0} maddəsinin nisbi molekul kütləsi neçədir? ({1}) | What is the relative formula mass of {0}? ({1}) | Чему равна относительная молекулярная масса {0}? ({1})',
        printed(formula),
        givenMasses(formula),
      ),
      ...amounts(total, [
        withoutIndices,
        ...atoms.flatMap(({ mass }) => [total + mass, total - mass]),
        ...miscounted(total, 2),
      ]),
      explanation: worded(
        'Bütün atomların kütlələrini toplayırıq: {0}. | Add the masses of all the atoms: {0}. | Складываем массы всех атомов: {0}.',
        `$${working.join(' + ')} = ${total}$`,
      ),
    };
  },
};

export const massShare: DrawnKind = {
  id: 'mass-share',
  difficulties: [5],
  draw(dice) {
    const formula = dice.pick([
      'SO2',
      'SO3',
      'CH4',
      'MgO',
      'CuO',
      'CaCO3',
      'Fe2O3',
      'CuSO4',
      'NaOH',
      'C2H6',
    ]);
    const atoms = atomsOf(formula);
    const { symbol, mass, count } = dice.pick(atoms);
    const share = (100 * mass * count) / massOf(formula);
    if (!Number.isInteger(share)) return null;
    const byAtomCount = (100 * count) / sum(atoms.map((atom) => atom.count));
    return {
      question: worded(
        '{0} maddəsində {1} elementinin kütlə payı nə qədərdir? ({2}) | What percentage of the mass of {0} is {1}? ({2}) | Какова массовая доля {1} в {0}? ({2})',
        printed(formula),
        symbol,
        givenMasses(formula),
      ),
      ...amounts(share, [100 - share, byAtomCount, mass, ...miscounted(share, 10)], '%'),
      explanation: worded(
        'Elementin kütləsini bütün formulun kütləsinə bölürük: {0}. | Divide the element’s mass by that of the whole formula: {0}. | Массу элемента делим на массу всей формулы: {0}.',
        tex`$${mass * count} \div ${massOf(formula)} = ${share / 100}$ = ${share}%`,
      ),
    };
  },
};

const FIXED_STATES: Record<string, number> = { H: 1, Na: 1, K: 1, Ca: 2, O: -2 };

export const oxidationState: DrawnKind = {
  id: 'oxidation-state',
  difficulties: [3, 4],
  draw(dice, difficulty) {
    const formula = dice.pick(
      difficulty === 3
        ? ['SO2', 'SO3', 'NH3', 'H2S', 'N2O5', 'Fe2O3', 'CO2', 'N2O']
        : ['H2SO4', 'HNO3', 'Na2SO3', 'KNO2', 'CaCO3', 'H3PO4', 'Ca3(PO4)2', 'Na2SiO3'],
    );
    const atoms = atomsOf(formula);
    const asked = atoms.find(({ symbol }) => !(symbol in FIXED_STATES));
    if (!asked) return null;
    const others = atoms.filter((atom) => atom !== asked);
    const rest = sum(others.map(({ symbol, count }) => (FIXED_STATES[symbol] ?? 0) * count));
    const state = -rest / asked.count;
    const known = others.map(({ symbol }) => `${symbol}: ${signed(FIXED_STATES[symbol] ?? 0)}`);
    return {
      question: worded(
        '{0} birləşməsində {1} elementinin oksidləşmə dərəcəsi neçədir? | What is the oxidation state of {1} in {0}? | Какова степень окисления {1} в {0}?',
        printed(formula),
        asked.symbol,
      ),
      right: signed(state),
      wrong: [-state, ...miscounted(state)]
        .filter((value) => value >= -6 && value <= 7)
        .map(signed),
      explanation: worded(
        'Dərəcələrin cəmi sıfırdır. Qalan atomlar ({0}) birlikdə {1} verir, deməli, hər {2} atomuna {3} düşür. | The states add up to zero. The other atoms ({0}) total {1}, so each {2} atom is {3}. | Сумма степеней равна нулю. Остальные атомы ({0}) дают {1}, значит, на каждый атом {2} приходится {3}.',
        known.join(', '),
        signed(rest),
        asked.symbol,
        signed(state),
      ),
    };
  },
};

const SERIES = [
  { name: say('alkan', 'alkane', 'алкана'), extra: 2, general: '2n+2' },
  { name: say('alken', 'alkene', 'алкена'), extra: 0, general: '2n' },
  { name: say('alkin', 'alkyne', 'алкина'), extra: -2, general: '2n-2' },
];

export const homologousSeries: DrawnKind = {
  id: 'homologous-series',
  difficulties: [2, 5],
  draw(dice, difficulty) {
    const [{ name, extra, general }, carbons] = [dice.pick(SERIES), dice.int(3, 10)];
    const hydrogens = 2 * carbons + extra;
    const formula = `C${carbons}H${hydrogens}`;
    const explanation = worded(
      'Ümumi formul: {0}. n = {1} olduqda {2} alınır, Mr = {3}. | The general formula is {0}. With n = {1} it gives {2}, and Mr = {3}. | Общая формула — {0}. При n = {1} получаем {2}, Mr = {3}.',
      `$C_{n}H_{${general}}$`,
      carbons,
      printed(formula),
      massOf(formula),
    );
    return difficulty === 2
      ? {
          question: worded(
            '{1} karbon atomu olan {0} molekulunda neçə hidrogen atomu var? | How many hydrogen atoms are in an {0} with {1} carbon atoms? | Сколько атомов водорода в молекуле {0}, если атомов углерода в ней {1}?',
            name,
            carbons,
          ),
          ...amounts(hydrogens, miscounted(hydrogens, 2)),
          explanation,
        }
      : {
          question: worded(
            'Nisbi molekul kütləsi {1} olan {0} molekulunda neçə karbon atomu var? ({2}) | An {0} has a relative molecular mass of {1}. How many carbon atoms does it have? ({2}) | Относительная молекулярная масса {0} равна {1}. Сколько в нём атомов углерода? ({2})',
            name,
            massOf(formula),
            givenMasses(formula),
          ),
          ...amounts(carbons, miscounted(carbons)),
          explanation,
        };
  },
};
