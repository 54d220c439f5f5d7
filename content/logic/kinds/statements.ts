import { span } from '../../kit';
import { capitalized, choice, dealt, joined, kind, nth, numeric, phrases, tri } from '../drafting';
import { bothWays, tally, tuples } from '../enumerate';

const SIGNS = ['>', '≤', '<', '≥'];
/** Neighbours in SIGNS, and in QUANTIFIERS, deny each other. */
const denied = (place: number) => place ^ 1;

export const negateCompound = kind('negate-compound', (dice, level) => {
  const [a, b, first, second, link] = [
    dice.int(1, 9),
    dice.int(1, 9),
    dice.int(0, level < 3 ? 1 : 3),
    dice.int(0, 3),
    level < 3 ? level - 1 : dice.int(0, 1),
  ];
  const write = (i: number, word: number, j: number) =>
    joined(
      [`x ${SIGNS[i]} ${a}`, nth(phrases('və/and/и', 'və ya/or/или'), word), `y ${SIGNS[j]} ${b}`],
      ' ',
    );
  const given =
    level < 5
      ? write(first, link, second)
      : tri`əgər x ${nth(SIGNS, first)} ${a} olarsa, onda y ${nth(SIGNS, second)} ${b}
    if x ${nth(SIGNS, first)} ${a} then y ${nth(SIGNS, second)} ${b}
    если x ${nth(SIGNS, first)} ${a}, то y ${nth(SIGNS, second)} ${b}`;
  const right =
    level < 5
      ? write(denied(first), denied(link), denied(second))
      : write(first, 0, denied(second));
  const why =
    level < 5
      ? tri`Hər iki hissə inkar olunur, «və» ilə «və ya» yerini dəyişir: ${right}.
      Deny both parts, and swap "and" with "or": ${right}.
      Отрицаем обе части и меняем местами «и» и «или»: ${right}.`
      : tri`«Əgər… onda» yalnız şərt doğru, nəticə yalan olanda yalandır: ${right}.
      "If… then" fails only when the condition holds and the result does not: ${right}.
      «Если… то» ложно, только когда условие выполнено, а следствие нет: ${right}.`;
  return choice(
    tri`Bu təklifin inkarı hansıdır?\n${given}
      What is the negation of this statement?\n${given}
      Каково отрицание этого утверждения?\n${given}`,
    right,
    dice
      .shuffle(tuples([0, 1], 3))
      .map(([i = 0, word = 0, j = 0]) => write(first ^ i, word, second ^ j)),
    why,
  );
});

const BOUNDS = phrases('ən azı/at least/не меньше', 'ən çoxu/at most/не больше');

export const negateBound = kind(
  'negate-bound',
  (dice, level, grade) => {
    const [count, side] = [dice.int(4, 8 + grade * 2), level - 1];
    const write = (bound: number, n: number) => joined([nth(BOUNDS, bound), n], ' ');
    const edge = count + (side ? 1 : -1);
    return choice(
      tri`«Qutuda ${write(side, count)} top var» təklifi yalandır. Bu, topların sayı haqqında dəqiq nə deməkdir?
      "The box holds ${write(side, count)} balls" is false. What exactly does that say about the number of balls?
      Утверждение «мячей в коробке ${write(side, count)}» ложно. Что в точности это говорит о числе мячей?`,
      write(denied(side), edge),
      [write(denied(side), count), write(side, edge), write(side, 2 * count - edge)],
      tri`${count} ədədi ilkin təklifə uyğundur, ona görə inkara daxil deyil. Qalır: ${write(denied(side), edge)}.
      ${count} itself fits the statement, so the negation leaves it out: ${write(denied(side), edge)}.
      Само число ${count} подходит под утверждение, поэтому в отрицание не входит: ${write(denied(side), edge)}.`,
    );
  },
  [1, 2],
);

const QUANTIFIERS = [
  (a: string, b: string) => tri`Hər ${a} fiquru ${b} növündədir.
    Every ${a} is ${b}.
    Каждая фигура ${a} — это ${b}.`,
  (a: string, b: string) => tri`Ən azı bir ${a} fiquru ${b} deyil.
    Some ${a} is not ${b}.
    Хотя бы одна фигура ${a} — не ${b}.`,
  (a: string, b: string) => tri`Heç bir ${a} fiquru ${b} deyil.
    No ${a} is ${b}.
    Ни одна фигура ${a} — не ${b}.`,
  (a: string, b: string) => tri`Ən azı bir ${a} fiquru ${b} növündədir.
    Some ${a} is ${b}.
    Хотя бы одна фигура ${a} — это ${b}.`,
];
const sentence = (form: string, names: Record<string, string>) =>
  nth(QUANTIFIERS, 'AOEI'.indexOf(form.charAt(0)))(
    names[form.charAt(1)] ?? '',
    names[form.charAt(2)] ?? '',
  );

/** Two premises and what follows, by level. A is "every", E "no", I "some" and O "some not". */
const SYLLOGISMS = [
  ['Asm Amp Asp'],
  ['Ism Amp Isp', 'Asm Emp Esp'],
  ['Ism Emp Osp', 'Asm Epm Esp', 'Ims Amp Isp'],
  ['Apm Esm Esp', 'Ims Emp Osp', 'Imp Ams Isp'],
  ['Apm Osm Osp', 'Omp Ams Osp', 'Ims Epm Osp'],
];
const NON_SEQUITURS: Record<string, string[]> = {
  Asp: ['Aps', 'Esp', 'Osp', 'Ops'],
  Isp: ['Asp', 'Aps', 'Osp', 'Esp', 'Ops'],
  Esp: ['Isp', 'Asp', 'Ips', 'Aps'],
  Osp: ['Esp', 'Isp', 'Ops', 'Asp', 'Aps'],
};

export const syllogism = kind('syllogism', (dice, level) => {
  const [first = '', second = '', result = ''] = dice.pick(nth(SYLLOGISMS, level - 1)).split(' ');
  const names = { s: 'K', m: 'L', p: 'M' };
  const [premises, right] = [
    joined(
      dice.shuffle([first, second]).map((form) => sentence(form, names)),
      '\n',
    ),
    sentence(result, names),
  ];
  return choice(
    tri`K, L və M fiqur növləridir.\n${premises}\nBuradan mütləq nə çıxır?
      K, L and M are kinds of shapes.\n${premises}\nWhat must follow?
      K, L и M — виды фигур.\n${premises}\nЧто обязательно следует отсюда?`,
    right,
    (NON_SEQUITURS[result] ?? []).map((form) => sentence(form, names)),
    tri`Üç növü dairələrlə çək: L dairəsi digər ikisini bağlayır. Şərtlərə uyğun hər şəkildə bu doğrudur: ${right}
      Draw the three kinds as circles, with L linking the other two. In every picture that fits, this holds: ${right}
      Нарисуй три вида кругами: L связывает два других. На любом подходящем рисунке верно: ${right}`,
  );
});

const PEOPLE = phrases('şagird/pupil/ученик', 'qonaq/guest/гость', 'turist/tourist/турист');
const DOINGS = [
  phrases('üzür/swims/плавает', 'üzmür/does not swim/не плавает'),
  phrases('oxuyur/sings/поёт', 'oxumur/does not sing/не поёт'),
  phrases('rəqs edir/dances/танцует', 'rəqs etmir/does not dance/не танцует'),
];

export const negateQuantifier = kind(
  'negate-quantifier',
  (dice, level) => {
    const [who, doing] = [dice.pick(PEOPLE), dice.pick(DOINGS)];
    const [does, doesNot] = [nth(doing, 0), nth(doing, 1)];
    const forms = [
      tri`Hər ${who} ${does}
      Every ${who} ${does}
      Каждый ${who} ${does}`,
      tri`Ən azı bir ${who} ${doesNot}
      Some ${who} ${doesNot}
      Хотя бы один ${who} ${doesNot}`,
      tri`Heç bir ${who} ${doesNot}
      No ${who} ${does}
      Ни один ${who} ${doesNot}`,
      tri`Ən azı bir ${who} ${does}
      Some ${who} ${does}
      Хотя бы один ${who} ${does}`,
    ];
    const place = nth([0, 2, 3, 1], level - 1);
    const [given, right] = [nth(forms, place), nth(forms, denied(place))];
    return choice(
      tri`«${given}» təklifinin inkarı hansıdır?
      What is the negation of "${given}"?
      Каково отрицание утверждения «${given}»?`,
      right,
      forms,
      tri`Hamı haqqında təklifi bir istisna pozur; «ən azı bir» isə yalnız heç bir nümunə olmayanda yalandır. İnkar: ${right}.
      One exception breaks a claim about all, and "some" fails only with no example at all. The negation: ${right}.
      Утверждение обо всех опровергает одно исключение, а «хотя бы один» ложно, лишь когда примеров нет. Отрицание: ${right}.`,
    );
  },
  [1, 2, 3, 4],
);

export const lampRules = kind('lamp-rules', (dice, level) => {
  const lamps = dealt(dice, [...'KLMNP']).slice(0, level < 3 ? 4 : 5);
  const states = lamps.map(() => level < 2 || dice.chance());
  const state = (i: number, isKept = true) =>
    states[i] === isKept
      ? tri`${nth(lamps, i)} yanır
      ${nth(lamps, i)} is on
      ${nth(lamps, i)} горит`
      : tri`${nth(lamps, i)} yanmır
      ${nth(lamps, i)} is off
      ${nth(lamps, i)} не горит`;
  const rule = (
    from: number,
    to: number,
    isKept = true,
  ) => tri`${state(from, isKept)}sa, ${state(to, isKept)}.
    If ${state(from, isKept)}, ${state(to, isKept)}.
    Если ${state(from, isKept)}, то ${state(to, isKept)}.`;
  const last = lamps.length - 2;
  const links = span(1, last).map((i) =>
    level > 3 && dice.chance(level / 6) ? rule(i, i - 1, false) : rule(i - 1, i),
  );
  // The spare lamp's rule points the other way, so nothing follows about it.
  const rules = joined(dice.shuffle([...links, rule(last + 1, dice.int(1, last))]), '\n');
  const chain = joined(
    span(0, last).map((i) => state(i)),
    ' → ',
  );
  return choice(
    tri`Lampalar bu qaydalarla işləyir:\n${rules}\nİndi ${state(0)}. Nə mütləq doğrudur?
      Some lamps obey these rules:\n${rules}\nNow ${state(0)}. What must be true?
      Лампы подчиняются правилам:\n${rules}\nСейчас ${state(0)}. Что обязательно верно?`,
    state(last),
    [state(last + 1), state(last + 1, false), ...span(1, last).map((i) => state(i, false))],
    tri`Başqa cür olsa, qaydalardan biri pozular: ${chain}. ${nth(lamps, -1)} haqqında heç nə demək olmur.
      Anything else would break a rule: ${chain}. Nothing follows about ${nth(lamps, -1)}.
      Иначе нарушится одно из правил: ${chain}. Про ${nth(lamps, -1)} ничего сказать нельзя.`,
  );
});

const RESULTS = phrases('bölünür/is divisible/делится', 'bölünmür/is not divisible/не делится');

function divisionRule(a: number, b: number, isDenied: boolean) {
  return tri`əgər ədəd ${a} ədədinə bölünürsə, onda ${b} ədədinə ${nth(RESULTS, +isDenied)}
    if a number is divisible by ${a}, it ${nth(RESULTS, +isDenied)} by ${b}
    если число делится на ${a}, то оно ${nth(RESULTS, +isDenied)} на ${b}`;
}
const DIVISOR_PAIRS = bothWays(span(2, 9)).filter(([a, b]) => a % b !== 0);

export const counterexample = kind('counterexample', (dice, level) => {
  const [[a, b], isDenied] = [dice.pick(DIVISOR_PAIRS), level > 3];
  const breaks = (n: number) => n % a === 0 && (n % b === 0) === isDenied;
  const pool = dice.shuffle(span(4, 30 + level * 14).filter((n) => n % a === 0 || n % b === 0));
  const right = pool.find(breaks);
  if (!right) return null;
  return choice(
    tri`Hansı ədəd bu iddianı təkzib edir?\n${capitalized(divisionRule(a, b, isDenied))}.
      Which number disproves this claim?\n${capitalized(divisionRule(a, b, isDenied))}.
      Какое число опровергает это утверждение?\n${capitalized(divisionRule(a, b, isDenied))}.`,
    right,
    pool.filter((n) => !breaks(n)),
    tri`Şərt ödənməli, nəticə isə pozulmalıdır. ${right} ədədi ${a} ədədinə bölünür və ${b} ədədinə ${nth(RESULTS, +!isDenied)}.
      The condition must hold and the result fail. ${right} is divisible by ${a} and ${nth(RESULTS, +!isDenied)} by ${b}.
      Условие должно выполняться, а следствие — нет. ${right} делится на ${a} и ${nth(RESULTS, +!isDenied)} на ${b}.`,
  );
});

export const whenRuleHolds = kind(
  'when-rule-holds',
  (dice, level) => {
    const [[a, b], top, isDenied] = [
      dice.pick(DIVISOR_PAIRS),
      dice.int(4, level * 3) * 5,
      level === 4,
    ];
    const broken = tally(span(1, top), (n) => n % a === 0 && (n % b === 0) === isDenied);
    if (broken === 0) return null;
    return numeric(
      tri`1–${top} aralığındakı neçə tam ədəd bu qaydanı pozmur: ${divisionRule(a, b, isDenied)}?
      How many whole numbers from 1 to ${top} do not break this rule: ${divisionRule(a, b, isDenied)}?
      Сколько целых чисел от 1 до ${top} не нарушают правило: ${divisionRule(a, b, isDenied)}?`,
      top - broken,
      [Math.floor(top / a) - broken, broken],
      tri`Qaydanı yalnız şərti ödəyib nəticəni ödəməyən ədədlər pozur, onların sayı: ${broken}. Qalanlar: ${top} − ${broken} = ${top - broken}.
      Only numbers that meet the condition and fail the result break it: ${broken} here. That leaves ${top} − ${broken} = ${top - broken}.
      Правило нарушают лишь числа, для которых условие верно, а следствие нет: их ${broken}. Остаётся ${top} − ${broken} = ${top - broken}.`,
    );
  },
  [3, 4, 5],
);
