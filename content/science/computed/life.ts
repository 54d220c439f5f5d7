import { inEachLanguage } from '../../../contract/curriculum';
import { over, reduced, say, tex, UNITS, type DrawnKind } from '../../kit';
import { amounts, miscounted, misscaled, worded } from './amounts';

const KILOJOULE = say('kC', 'kJ', 'кДж');

export const magnification: DrawnKind = {
  id: 'magnification',
  difficulties: [2, 4],
  draw(dice, difficulty) {
    const [eyepiece, objective] = [dice.pick([5, 10, 15, 20]), dice.pick([4, 8, 10, 20, 40])];
    const total = eyepiece * objective;
    const explanation = worded(
      'Okulyarın və obyektivin böyütmələri vurulur: {0}. | The powers of eyepiece and objective multiply: {0}. | Увеличения окуляра и объектива перемножаются: {0}.',
      tex`$${eyepiece} \times ${objective} = ${total}$`,
    );
    return difficulty === 2
      ? {
          question: worded(
            'Mikroskopun okulyarı ×{0}, obyektivi ×{1} böyüdür. Ümumi böyütmə neçədir? | A microscope has a ×{0} eyepiece and a ×{1} objective. What is its total magnification? | У микроскопа окуляр ×{0} и объектив ×{1}. Каково общее увеличение?',
            eyepiece,
            objective,
          ),
          ...amounts(total, [eyepiece + objective, ...misscaled(total)]),
          explanation,
        }
      : {
          question: worded(
            'Okulyar ×{0} böyüdür. Ümumi böyütmənin ×{1} olması üçün obyektiv neçə dəfə böyütməlidir? | The eyepiece is ×{0}. What power of objective gives a total of ×{1}? | Окуляр — ×{0}. Какое увеличение объектива даст в итоге ×{1}?',
            eyepiece,
            total,
          ),
          ...amounts(objective, [total - eyepiece, ...misscaled(objective)]),
          explanation,
        };
  },
};

const PARTNERS = { dna: 'TACG', rna: 'UACG' };
const BASES = 'ATGC';
const LETTERS = say('ATQSU', 'ATGCU', 'АТГЦУ');

/** Each language writes a base by the first letter of its own name for it. */
const strand = (bases: string[]) =>
  inEachLanguage((language) =>
    bases.map((base) => LETTERS[language].charAt(LETTERS.en.indexOf(base))).join('–'),
  );

export const basePairing: DrawnKind = {
  id: 'base-pairing',
  difficulties: [2, 3],
  draw(dice, difficulty) {
    const bases = dice.shuffle([...BASES, dice.pick([...BASES])]);
    const mapped = (partners: string) =>
      strand(bases.map((base) => partners.charAt(BASES.indexOf(base))));
    const isDna = difficulty === 2;
    const right = mapped(isDna ? PARTNERS.dna : PARTNERS.rna);
    return {
      question: isDna
        ? worded(
            'DNT zənciri: {0}. İkinci DNT zəncirində onun qarşısında, eyni sıra ilə, nə durur? | A DNA strand reads {0}. Base for base, what lies opposite it in the second DNA strand? | Цепь ДНК: {0}. Что стоит напротив, в том же порядке, во второй цепи ДНК?',
            strand(bases),
          )
        : worded(
            'DNT-nin qəlib zənciri: {0}. Onun üzərində, eyni sıra ilə, hansı RNT qurulur? | A DNA template strand reads {0}. Base for base, which RNA is built on it? | Матричная цепь ДНК: {0}. Какая РНК строится на ней, в том же порядке?',
            strand(bases),
          ),
      right,
      // The other nucleic acid, a plain copy, and purine paired with purine.
      wrong: (isDna ? [PARTNERS.rna, BASES, 'GCAT'] : [PARTNERS.dna, 'AUGC', 'GCAU']).map(mapped),
      explanation: worded(
        'Q ilə S cütləşir, T qarşısında A, A qarşısında isə {1} durur: {0}. | G pairs with C, T takes A, and A takes {1}: {0}. | Г образует пару с Ц, напротив Т встаёт А, а напротив А — {1}: {0}.',
        right,
        strand([isDna ? 'T' : 'U']),
      ),
    };
  },
};

export const dnaCounts: DrawnKind = {
  id: 'dna-counts',
  difficulties: [3, 4, 5],
  draw(dice, difficulty) {
    if (difficulty === 3) {
      const acids = dice.int(4, 30) * 6;
      return {
        question: worded(
          'Zülalda aminturşuların sayı: {0}. Onları məlumat RNT-sinin neçə nukleotidi kodlaşdırır (stop-kodonsuz)? | A protein has {0} amino acids. How many nucleotides of messenger RNA code for them, without the stop codon? | Число аминокислот в белке — {0}. Сколько нуклеотидов иРНК их кодируют, не считая стоп-кодона?',
          acids,
        ),
        ...amounts(acids * 3, [acids / 3, acids * 6, acids, acids * 4, acids * 2, acids * 9]),
        explanation: worded(
          'Hər aminturşunu üç nukleotid kodlaşdırır: {0}. | Three nucleotides code for each amino acid: {0}. | Каждую аминокислоту кодируют три нуклеотида: {0}.',
          tex`$${acids} \times 3 = ${acids * 3}$`,
        ),
      };
    }
    const [adenine, other] = [dice.int(12, 38), dice.int(10, 40)];
    if (difficulty === 4) {
      return {
        question: worded(
          'İkizəncirli DNT-də nukleotidlərin {0} faizi adenindir. Quaninin payı nə qədərdir? | In a double-stranded DNA, {0}% of the bases are adenine. What share is guanine? | В двухцепочечной ДНК {0}% оснований — аденин. Какова доля гуанина?',
          adenine,
        ),
        ...amounts(50 - adenine, [adenine, 100 - 2 * adenine, ...miscounted(50 - adenine, 5)], '%'),
        explanation: worded(
          'A = T və Q = S olduğundan A + Q = 50%: {0}. | As A = T and G = C, A + G = 50%: {0}. | Так как А = Т и Г = Ц, то А + Г = 50%: {0}.',
          `50 − ${adenine} = ${50 - adenine}`,
        ),
      };
    }
    const bonds = 2 * adenine + 3 * other;
    return {
      question: worded(
        'İkizəncirli DNT parçasında {0} adenin və {1} sitozin var. Zəncirləri neçə hidrogen rabitəsi birləşdirir? | A piece of double-stranded DNA has {0} adenines and {1} cytosines. How many hydrogen bonds join its strands? | Во фрагменте двухцепочечной ДНК аденинов — {0}, цитозинов — {1}. Сколько водородных связей между цепями?',
        adenine,
        other,
      ),
      ...amounts(bonds, [
        3 * adenine + 2 * other,
        2 * (adenine + other),
        3 * (adenine + other),
        adenine + other,
        bonds * 2,
        bonds + other,
        3 * other,
      ]),
      explanation: worded(
        'A–T cütündə iki, Q–S cütündə üç rabitə var: {0}. | An A–T pair has two bonds and a G–C pair has three: {0}. | В паре А–Т две связи, в паре Г–Ц три: {0}.',
        tex`$2 \times ${adenine} + 3 \times ${other} = ${bonds}$`,
      ),
    };
  },
};

export const chromosomeCounts: DrawnKind = {
  id: 'chromosome-counts',
  difficulties: [2, 4],
  draw(dice, difficulty) {
    const diploid = dice.pick([8, 12, 16, 20, 24, 32, 40, 48, 60, 64]);
    const mistakes = [1, 0.5, 2, 0.25, 4, 1.5, 3].map((factor) => diploid * factor);
    return difficulty === 2
      ? {
          question: worded(
            'Heyvanın bədən hüceyrəsində 2n = {0}. Onun qametində neçə xromosom var? | An animal’s body cell has 2n = {0}. How many chromosomes are in its gamete? | В клетке тела животного 2n = {0}. Сколько хромосом в его гамете?',
            diploid,
          ),
          ...amounts(diploid / 2, [diploid / 2 - 1, ...mistakes]),
          explanation: worded(
            'Meyoz xromosom sayını iki dəfə azaldır: n = {0}. | Meiosis halves the chromosome number: n = {0}. | Мейоз уменьшает число хромосом вдвое: n = {0}.',
            diploid / 2,
          ),
        }
      : {
          question: worded(
            'Hüceyrədə 2n = {0}. Mitozun metafazasında onun xromosomlarında neçə DNT molekulu olur? | A cell has 2n = {0}. How many DNA molecules do its chromosomes hold at metaphase of mitosis? | В клетке 2n = {0}. Сколько молекул ДНК в её хромосомах в метафазе митоза?',
            diploid,
          ),
          ...amounts(diploid * 2, mistakes),
          explanation: worded(
            'Replikasiyadan sonra hər xromosom iki xromatiddən ibarətdir: {0}. | After replication each chromosome has two chromatids: {0}. | После репликации в каждой хромосоме две хроматиды: {0}.',
            tex`$${diploid} \times 2 = ${diploid * 2}$`,
          ),
        };
  },
};

const genotypesOf = (gene: string) => {
  const recessive = gene.toLowerCase();
  return [gene + gene, gene + recessive, recessive + recessive];
};

/** The four boxes of a Punnett square. Capitals sort first, so the dominant allele leads. */
const offspringOf = (mother: string, father: string) =>
  [...mother].flatMap((egg) => [...father].map((sperm) => [egg, sperm].sort().join('')));

export const crosses: DrawnKind = {
  id: 'crosses',
  difficulties: [2, 4, 5],
  draw(dice, difficulty) {
    const genes = [...'ABC'].slice(0, difficulty === 2 ? 1 : difficulty - 2).map((gene) => {
      const [mother = '', father = ''] = dice.shuffle([
        genotypesOf(gene)[1],
        dice.pick(genotypesOf(gene)),
      ]);
      const boxes = offspringOf(mother, father);
      const wanted = dice.pick(boxes);
      return { mother, father, wanted, hits: boxes.filter((box) => box === wanted).length };
    });
    const whole = (part: 'mother' | 'father' | 'wanted') =>
      genes.map((gene) => gene[part]).join('');
    if (whole('mother') > whole('father')) return null;
    const [hits, boxes] = [
      genes.reduce((product, gene) => product * gene.hits, 1),
      4 ** genes.length,
    ];
    const chance = (top: number, bottom: number) => `$${reduced(top, bottom)}$`;
    const steps = genes
      .map((gene) => `${gene.mother} × ${gene.father} → ${gene.wanted}: $${over(gene.hits, 4)}$`)
      .join('; ');
    const data = [`${whole('mother')} × ${whole('father')}`, whole('wanted')];
    const isSingle = genes.length === 1;
    return {
      question: isSingle
        ? worded(
            '{0} çarpazlaşmasında nəslin hansı hissəsinin {1} olması gözlənilir? | In the cross {0}, what share of the offspring is expected to be {1}? | Какая доля потомков {1} ожидается в скрещивании {0}?',
            ...data,
          )
        : worded(
            'Genlər asılı olmadan irsən keçir. {0} çarpazlaşmasında nəslin hansı hissəsinin {1} olması gözlənilir? | The genes assort independently. In the cross {0}, what share of the offspring is expected to be {1}? | Гены наследуются независимо. Какая доля потомков {1} ожидается в скрещивании {0}?',
            ...data,
          ),
      right: chance(hits, boxes),
      wrong: [
        chance(hits, boxes * 2),
        chance(hits * 2, boxes),
        chance(3, boxes),
        chance(hits, boxes * 4),
        chance(3 * hits, boxes * 2),
        chance(hits, boxes * 8),
        chance(3, 4),
      ],
      explanation: isSingle
        ? worded(
            'Pennet cədvəlinin dörd xanasını sayırıq. {0}. | Count the four boxes of the Punnett square. {0}. | Считаем четыре клетки решётки Пеннета. {0}.',
            steps,
          )
        : worded(
            'Hər geni ayrıca götürürük. {0}. Ehtimalların hasili: {1}. | Take each gene alone. {0}. The chances multiply to {1}. | Рассмотрим каждый ген отдельно. {0}. Произведение вероятностей: {1}.',
            steps,
            chance(hits, boxes),
          ),
    };
  },
};

export const gameteKinds: DrawnKind = {
  id: 'gamete-kinds',
  difficulties: [3],
  draw(dice) {
    const pairs = [...'ABCD'].map((gene) =>
      dice.pick([...genotypesOf(gene), gene + gene.toLowerCase()]),
    );
    const mixed = pairs.filter(([first, second]) => first !== second).length;
    if (mixed === 0) return null;
    return {
      question: worded(
        'Genlər müxtəlif xromosomlardadır. {0} genotipi neçə növ qamet verir? | The genes are on different chromosomes. How many kinds of gamete does {0} make? | Гены лежат в разных хромосомах. Сколько типов гамет даёт {0}?',
        pairs.join(''),
      ),
      ...amounts(2 ** mixed, [1, 2, 3, 4, 6, 8, 16, 32]),
      explanation: worded(
        'Hər heteroziqot cüt növlərin sayını iki dəfə artırır: {0}. | Each heterozygous pair doubles the number of kinds: {0}. | Каждая гетерозиготная пара удваивает число типов: {0}.',
        `$2^{${mixed}} = ${2 ** mixed}$`,
      ),
    };
  },
};

export const hardyWeinberg: DrawnKind = {
  id: 'hardy-weinberg',
  difficulties: [5],
  draw(dice) {
    const q = dice.int(1, 8);
    const p = 10 - q;
    return {
      question: worded(
        'Hardi–Vaynberq tarazlığında olan populyasiyada aa fərdlərinin payı: {0}%. Aa fərdlərinin payı nə qədərdir? | In a population at Hardy–Weinberg equilibrium, {0}% are aa. What share is Aa? | В популяции при равновесии Харди — Вайнберга {0}% особей — aa. Какова доля Aa?',
        q * q,
      ),
      ...amounts(2 * p * q, [p * q, p * p, 100 - q * q, q * 10, p * 10, q * q, 2 * q * q], '%'),
      explanation: worded(
        'Allellərin tezliyi: {0}. Heteroziqotlar: {1}. | The allele frequencies are {0}. The heterozygotes are {1}. | Частоты аллелей: {0}. Гетерозиготы: {1}.',
        tex`$q = \sqrt{${(q * q) / 100}} = ${q / 10}$; $p = ${p / 10}$`,
        `$2pq = ${(2 * p * q) / 100}$`,
      ),
    };
  },
};

const CHAIN = [
  say('ot', 'grass', 'трава'),
  say('çəyirtkə', 'grasshoppers', 'кузнечики'),
  say('qurbağa', 'frogs', 'лягушки'),
  say('leylək', 'storks', 'аисты'),
];

export const energyPyramid: DrawnKind = {
  id: 'energy-pyramid',
  difficulties: [2, 4],
  draw(dice, difficulty) {
    const [steps, top] = [dice.int(2, 3), dice.int(2, 9) * 10];
    const base = top * 10 ** steps;
    const chain = inEachLanguage((language) =>
      CHAIN.slice(0, steps + 1)
        .map((link) => link[language])
        .join(' → '),
    );
    const rule = worded(
      '{0}. Hər növbəti həlqəyə enerjinin 10 faizi keçir. | {0}. Each link passes on 10% of its energy. | {0}. Каждое звено передаёт дальше 10% энергии.',
      chain,
    );
    const right = difficulty === 2 ? top : base;
    return {
      question:
        difficulty === 2
          ? worded(
              '{0} Otda {1} kC enerji var. Son həlqəyə nə qədər çatır? | {0} The grass holds {1} kJ. How much reaches the last link? | {0} В траве {1} кДж. Сколько дойдёт до последнего звена?',
              rule,
              base,
            )
          : worded(
              '{0} Son həlqəyə {1} kC çatıb. Otda nə qədər enerji var idi? | {0} The last link got {1} kJ. How much did the grass hold? | {0} До последнего звена дошло {1} кДж. Сколько было в траве?',
              rule,
              top,
            ),
      ...amounts(
        right,
        [
          right * 10,
          right / 10,
          right * 100,
          right / 100,
          right * steps,
          top * steps * 10,
          right / 2,
        ],
        KILOJOULE,
      ),
      explanation: worded(
        'Keçidlərin sayı: {0}. Hər birində enerji on dəfə azalır: {1}. | There are {0} transfers, and each leaves a tenth: {1}. | Переходов {0}, и каждый оставляет десятую часть: {1}.',
        steps,
        tex`$${base} \div ${10 ** steps} = ${top}$`,
      ),
    };
  },
};

export const heartOutput: DrawnKind = {
  id: 'heart-output',
  difficulties: [4],
  draw(dice) {
    const [beats, ml] = [dice.int(6, 12) * 10, dice.int(6, 9) * 10];
    const litres = (beats * ml) / 1000;
    return {
      question: worded(
        'Nəbz dəqiqədə {0} vurğudur, hər vurğuda aortaya {1} ml qan keçir. Bir dəqiqədə aortaya nə qədər qan keçir? | The pulse is {0} beats a minute, and each beat sends {1} ml into the aorta. How much blood enters it in a minute? | Пульс — {0} ударов в минуту, каждый удар выталкивает в аорту {1} мл. Сколько крови поступает в неё за минуту?',
        beats,
        ml,
      ),
      ...amounts(litres, [litres * 10, ...miscounted(litres, ml / 100)], UNITS.litre),
      explanation: worded(
        'Vurğuların sayını həcmə vururuq: {0} ml, yəni {1} l. | Multiply the beats by the volume: {0} ml, or {1} L. | Число ударов умножаем на объём: {0} мл, то есть {1} л.',
        tex`$${beats} \times ${ml} = ${beats * ml}$`,
        litres,
      ),
    };
  },
};
