import { counted, measured, noun, ruForm, say, sum, type Noun } from '../../kit';
import { at, byLevel, counting, inEachLanguage, kind, many, sizing } from '../drafting';

const BIT = noun('bit', ['bit', 'bits'], ['бит', 'бита', 'бит']);
const BYTE = noun('bayt', ['byte', 'bytes'], ['байт', 'байта', 'байт']);
const KB = noun('KB', ['KB', 'KB'], ['КБ', 'КБ', 'КБ']);
const MB = noun('MB', ['MB', 'MB'], ['МБ', 'МБ', 'МБ']);
const SECOND = say('san', 's', 'с');
const CHARACTER = noun('simvol', ['character', 'characters'], ['символ', 'символа', 'символов']);

const inUnit = ({ right, wrong }: { right: number; wrong: number[] }, unit: Noun) => ({
  right: counted(right, unit),
  wrong: wrong.map((amount) => counted(amount, unit)),
});
const bitsFor = (choices: number) => Math.ceil(Math.log2(choices));
const powerBounds = (choices: number) =>
  2 ** bitsFor(choices) === choices
    ? `$${choices} = 2^{${bitsFor(choices)}}$`
    : `$2^{${bitsFor(choices) - 1}} < ${choices} < 2^{${bitsFor(choices)}}$`;

export const unitConversion = kind('unit-conversion', (dice, level, grade) => {
  const [large, small, factor] =
    level < 3 || (level === 4 && grade < 7)
      ? ([BYTE, BIT, 8] as const)
      : dice.pick([
          [KB, BYTE, 1024],
          [MB, KB, 1024],
        ] as const);
  const amount = dice.int(2, factor === 8 ? grade * 4 : grade + 3);
  const extra = level > 3 ? dice.int(1, 7) * (factor === 8 ? 1 : 100) : 0;
  const total = amount * factor + extra;
  const isUpwards = level === 2;
  const given = isUpwards
    ? counted(total, small)
    : inEachLanguage(
        (language) =>
          counted(amount, large)[language] + (extra ? ` + ${counted(extra, small)[language]}` : ''),
      );
  const [unit, one, rate] = [isUpwards ? large : small, counted(1, large), counted(factor, small)];
  const working = isUpwards
    ? `${total} ÷ 8 = ${amount}`
    : `${amount} × ${factor}${extra ? ` + ${extra}` : ''} = ${total}`;
  const decimal = factor === 8 ? 10 : 1000;
  const slips = [
    amount * decimal + extra,
    (amount - 1) * factor + extra,
    (amount + 1) * factor + extra,
    extra ? amount * factor : amount + factor,
    (amount * factor) / 2 + extra,
    amount * factor * 2 + extra,
    (amount + 1) * decimal + extra,
  ];
  return {
    question: say(
      `${given.az} neçə ${unit.az} edir?`,
      `How many ${unit.en[1]} are in ${given.en}?`,
      `${given.ru} — сколько это ${unit.ru[2]}?`,
    ),
    ...(isUpwards
      ? counting(amount, amount * 2, total - 8, total / 10)
      : { right: total, wrong: slips }),
    explanation: inEachLanguage((language) => `${one[language]} = ${rate[language]}. ${working}.`),
  };
});

export const textSize = kind('text-size', (dice, level) => {
  const width = level === 1 ? 8 : dice.pick([8, 16]);
  if (level > 3) {
    const [pages, rows, columns] = [
      dice.int(1, 6) * 4,
      dice.pick([16, 32, 40, 48]),
      dice.pick([32, 64, 48]),
    ];
    const bytes = (pages * rows * columns * width) / 8;
    if (bytes % 1024) return null;
    const [first, second] = [
      `${pages} × ${rows} × ${columns} × ${width / 8} = ${bytes}`,
      `${bytes} ÷ 1024 = ${bytes / 1024}`,
    ];
    return {
      question: say(
        `Mətn ${pages} səhifədir, hər səhifədə ${rows} sətir, hər sətirdə ${columns} simvol var. Bir simvol ${width} bitdir. Mətnin həcmi nə qədərdir?`,
        `A text has ${pages} pages of ${rows} lines, with ${columns} characters a line. A character takes ${width} bits. What is its size?`,
        `В тексте ${pages} ${ruForm(pages, 'страница', 'страницы', 'страниц')} по ${rows} ${ruForm(rows, 'строке', 'строки', 'строк')}, в строке ${counted(columns, CHARACTER).ru}. Символ занимает ${width} бит. Каков объём текста?`,
      ),
      ...inUnit(sizing(bytes / 1024), KB),
      explanation: say(
        `Baytla: ${first}. Kilobaytla: ${second}.`,
        `In bytes: ${first}. In kilobytes: ${second}.`,
        `В байтах: ${first}. В килобайтах: ${second}.`,
      ),
    };
  }
  const length = dice.int(3, 12 * level) * 2;
  const [unit, each] = level === 3 ? ([BYTE, width / 8] as const) : ([BIT, width] as const);
  const [text, size, working] = [
    counted(length, CHARACTER),
    counted(each, unit),
    `${length} × ${each} = ${length * each}`,
  ];
  return {
    question: say(
      `Məlumatda ${text.az} var. Bir simvol ${width} bitdir. Məlumatın həcmi neçə ${unit.az}${unit === BIT ? 'dir' : 'dır'}?`,
      `A message has ${text.en}. A character takes ${width} bits. How many ${unit.en[1]} is the message?`,
      `В сообщении ${text.ru}. Символ занимает ${width} бит. Сколько ${unit.ru[2]} в сообщении?`,
    ),
    ...sizing(length * each, length * 10),
    explanation: say(
      `Hər simvol ${size.az} tutur: ${working}.`,
      `Each character takes ${size.en}: ${working}.`,
      `Каждый символ занимает ${size.ru}: ${working}.`,
    ),
  };
});

export const bitsNeeded = kind(
  'bits-needed',
  (dice, level) => {
    const choices = level === 1 ? 2 ** dice.int(2, 8) : dice.int(2 ** level + 1, 2 ** (level * 2));
    const width = bitsFor(choices);
    return {
      question: say(
        `${choices} müxtəlif işarəni eyni uzunluqlu ikilik kodlarla yazmaq üçün bir koda ən azı neçə bit lazımdır?`,
        `${choices} different signs get binary codes of equal length. What is the smallest number of bits a code needs?`,
        `Число разных знаков — ${choices}. Им дают двоичные коды одной длины. Какое наименьшее число бит нужно на один код?`,
      ),
      ...counting(width),
      explanation: say(
        `$i$ bitlə $2^i$ kod yazılır. ${powerBounds(choices)}, deməli, ${width} bit lazımdır.`,
        `$i$ bits give $2^i$ codes. ${powerBounds(choices)}, so ${width} bits are needed.`,
        `$i$ бит дают $2^i$ кодов. ${powerBounds(choices)}, поэтому нужно ${counted(width, BIT).ru}.`,
      ),
    };
  },
  [1, 2, 3, 4],
);

export const codeCount = kind('code-count', (dice, level, grade) => {
  const signs = dice.int(2, level === 1 ? 4 : 6);
  const longest = dice.int(level === 3 || level === 4 ? 3 : 2, signs === 2 ? 6 : 4);
  const shortest = level > 3 ? dice.int(1, longest - 1) : longest;
  const parts = many(longest - shortest + 1, (place) => signs ** (shortest + place));
  if (sum(parts) > byLevel(level, 30, 100, grade * 100)) return null;
  const products = parts.map((_, place) => `${signs}^{${shortest + place}}`).join(' + ');
  const length =
    shortest === longest
      ? say(`düz ${longest}`, `exactly ${longest}`, `ровно ${longest}`)
      : say(
          `ən azı ${shortest}, ən çoxu ${longest}`,
          `from ${shortest} to ${longest}`,
          `от ${shortest} до ${longest}`,
        );
  return {
    question: say(
      `Əlifbada ${signs} işarə var, işarələr təkrarlana bilər. Uzunluğu ${length.az} olan neçə kod yazmaq olar?`,
      `An alphabet has ${signs} signs, which may repeat. How many codes of length ${length.en} are there?`,
      `В алфавите ${signs} ${ruForm(signs, 'знак', 'знака', 'знаков')}, они могут повторяться. Сколько есть кодов длины ${length.ru}?`,
    ),
    right: sum(parts),
    wrong: [
      signs * longest,
      longest ** signs,
      at(parts, -1),
      signs ** (longest + 1),
      signs ** (longest - 1),
      sum(parts) + signs,
      sum(parts) - signs,
      sum(parts) * 2,
      sum(parts) - 1,
    ],
    explanation: say(
      `Hər yer üçün ${signs} seçim var: $${products} = ${sum(parts)}$.`,
      `Each place has ${signs} choices: $${products} = ${sum(parts)}$.`,
      `На каждое место ${signs} ${ruForm(signs, 'вариант', 'варианта', 'вариантов')}: $${products} = ${sum(parts)}$.`,
    ),
  };
});

export const imageSize = kind('image-size', (dice, level) => {
  const sides = level > 3 ? [64, 128, 256, 320, 512, 640] : [8, 10, 16, 20, 24, 32, 40];
  const [width, height, depth] = [
    dice.pick(sides),
    dice.pick(sides),
    dice.pick(byLevel(level, [1], [2, 3, 4], [2, 3, 4, 5, 8])),
  ];
  const [unit, divisor] =
    level > 3 ? ([KB, 8192] as const) : level === 3 ? ([BYTE, 8] as const) : ([BIT, 1] as const);
  const colours = level === 5 ? 2 ** depth - dice.int(1, 2 ** (depth - 1) - 1) : 2 ** depth;
  const size = (width * height * depth) / divisor;
  if (!Number.isInteger(size) || width < height) return null;
  const [perPixel, total] = [counted(depth, BIT), counted(size, unit)];
  const working = `${width} × ${height} × ${depth}${divisor > 1 ? ' ÷ 8' : ''}${divisor > 8 ? ' ÷ 1024' : ''}`;
  return {
    question: say(
      `Şəkil ${width}×${height} pikseldir, palitrada ${colours} rəng var. Hər pikselə mümkün ən az sayda bit ayrılır. Sıxılmamış şəklin həcmi nə qədərdir?`,
      `A picture is ${width}×${height} pixels, with a palette of ${colours} colours. Each pixel takes as few bits as possible. What is its size, uncompressed?`,
      `Рисунок ${width}×${height} пикселей, в палитре ${colours} ${ruForm(colours, 'цвет', 'цвета', 'цветов')}. На пиксель отводят наименьшее возможное число бит. Каков объём без сжатия?`,
    ),
    ...inUnit(sizing(size, (size / depth) * colours, (size / depth) * (depth - 1)), unit),
    explanation: say(
      `${powerBounds(colours)}, deməli, bir piksel ${perPixel.az} tutur. ${working} = ${total.az}.`,
      `${powerBounds(colours)}, so a pixel takes ${perPixel.en}. ${working} = ${total.en}.`,
      `${powerBounds(colours)}, значит, на пиксель нужно ${perPixel.ru}. ${working} = ${total.ru}.`,
    ),
  };
});

export const soundSize = kind(
  'sound-size',
  (dice, level) => {
    const [rate, depth, seconds] = [
      dice.pick([8000, 16000, 24000, 32000]),
      dice.pick([8, 16, 24]),
      dice.int(2, level * 3),
    ];
    const channels = level > 2 ? 2 : 1;
    const perSecond = (rate * depth * channels) / 8;
    const mode =
      channels === 2 ? say('Stereo', 'stereo', 'Стереозвук') : say('Mono', 'mono', 'Монозвук');
    const setup = say(
      `${mode.az} səs ${rate} Hs tezliklə və ${depth} bit dərinliklə, sıxılmadan yazılır.`,
      `Uncompressed ${mode.en} sound is sampled at ${rate} Hz with a depth of ${depth} bits.`,
      `${mode.ru} записывают без сжатия с частотой ${rate} Гц и глубиной ${counted(depth, BIT).ru}.`,
    );
    const total = perSecond * seconds;
    const first = `${rate} × ${depth / 8} × ${channels} = ${perSecond}`;
    const second =
      level > 3 ? `${total} ÷ ${perSecond} = ${seconds}` : `${perSecond} × ${seconds} = ${total}`;
    return {
      question:
        level > 3
          ? say(
              `${setup.az} Yazı ${total} baytdır. O, neçə saniyə çəkir?`,
              `${setup.en} A recording is ${total} bytes. How many seconds does it last?`,
              `${setup.ru} Запись занимает ${total} байт. Сколько секунд она длится?`,
            )
          : say(
              `${setup.az} ${seconds} saniyəlik yazı neçə baytdır?`,
              `${setup.en} How many bytes do ${seconds} seconds take?`,
              `${setup.ru} Сколько байт занимает запись длиной ${seconds} с?`,
            ),
      ...(level > 3 ? counting(seconds, seconds * 2, seconds / 2) : sizing(total)),
      explanation: say(
        `Bir saniyədəki baytlar: tezlik × bir ölçmənin baytları × kanallar, yəni ${first}. Sonra ${second}.`,
        `Bytes a second are rate × bytes a sample × channels: ${first}. Then ${second}.`,
        `Байт в секунду: частота × байт на отсчёт × каналы, то есть ${first}. Тогда ${second}.`,
      ),
    };
  },
  [2, 3, 4, 5],
);

export const transferTime = kind('transfer-time', (dice, level) => {
  const [speed, seconds] = [
    dice.pick([2, 3, 4, 5, 6, 8, 10, 12, 16, 20]),
    dice.int(2, 6 + level * 6),
  ];
  const isInBits = level > 2;
  const files = level === 2 || level > 3 ? dice.int(2, 5) : 1;
  const shrink = level === 5 ? dice.pick([2, 3, 4]) : 1;
  const size = (speed * seconds * shrink) / (isInBits ? 8 : 1) / files;
  if (!Number.isInteger(size)) return null;
  const rate = measured(
    speed,
    isInBits ? say('Mbit/san', 'Mbit/s', 'Мбит/с') : say('MB/san', 'MB/s', 'МБ/с'),
  );
  const load =
    files > 1
      ? say(
          `Hər biri ${size} MB olan ${files} fayl`,
          `${files} files of ${size} MB each are`,
          `${files} ${ruForm(files, 'файл', 'файла', 'файлов')} по ${size} МБ`,
        )
      : say(`${size} MB həcmində fayl`, `A file of ${size} MB is`, `Файл объёмом ${size} МБ`);
  const packed =
    shrink > 1
      ? say(
          ` ${shrink} dəfə sıxılır və`,
          ` compressed by a factor of ${shrink} and`,
          ` сжимают в ${shrink} раза и`,
        )
      : say('', '', '');
  const working = `${files > 1 ? `${files} × ` : ''}${size}${shrink > 1 ? ` ÷ ${shrink}` : ''}${isInBits ? ' × 8' : ''} ÷ ${speed} = ${seconds}`;
  const { wrong } = sizing(seconds, seconds / files, seconds * shrink, seconds + speed);
  const note = isInBits
    ? say(
        'Sürət bitlə verilib, 1 bayt isə 8 bitdir. ',
        'The speed is in bits, and a byte is 8 bits. ',
        'Скорость дана в битах, а в байте 8 бит. ',
      )
    : say('', '', '');
  return {
    question: say(
      `${load.az}${packed.az} ${rate.az} sürətlə ötürülür. Ötürmə nə qədər çəkir?`,
      `${load.en}${packed.en} sent at ${rate.en}. How long does the sending take?`,
      `${load.ru}${packed.ru} передают со скоростью ${rate.ru}. Сколько длится передача?`,
    ),
    right: measured(seconds, SECOND),
    wrong: [...wrong.slice(0, 6), seconds - 1].map((amount) => measured(amount, SECOND)),
    explanation: say(
      `${note.az}Həcmi sürətə böl: ${working}.`,
      `${note.en}Divide the size by the speed: ${working}.`,
      `${note.ru}Раздели объём на скорость: ${working}.`,
    ),
  };
});

export const passwordStorage = kind(
  'password-storage',
  (dice, level) => {
    const [length, signs, users] = [
      dice.int(5, 15),
      dice.pick([10, 12, 18, 26, 32, 36, 52, 62, 70]),
      level > 3 ? dice.int(2, 9) * 10 : 1,
    ];
    const width = bitsFor(signs);
    const bytes = Math.ceil((length * width) / 8);
    if ((length * width) % 8 === 0) return null;
    const asked =
      users > 1
        ? say(
            `${users} şifrə neçə bayt tutur?`,
            `How many bytes do ${users} passwords take?`,
            `Сколько байт занимают ${users} паролей?`,
          )
        : say(
            'Bir şifrə neçə bayt tutur?',
            'How many bytes does a password take?',
            'Сколько байт занимает пароль?',
          );
    const [inBits, total] = [
      `${length} × ${width} = ${length * width}`,
      users > 1 ? ` ${users} × ${bytes} = ${users * bytes}.` : '',
    ];
    return {
      question: say(
        `Şifrədə ${length} simvol, əlifbada ${signs} işarə var. Hər simvola eyni və ən az sayda bit, hər şifrəyə ən az tam sayda bayt ayrılır. ${asked.az}`,
        `A password has ${length} characters from an alphabet of ${signs}. Each character takes the same, fewest bits, and each password the fewest whole bytes. ${asked.en}`,
        `В пароле ${length} символов, размер алфавита — ${signs}. На символ отводят одинаковое наименьшее число бит, на пароль — наименьшее целое число байт. ${asked.ru}`,
      ),
      right: bytes * users,
      wrong: counting(bytes, length)
        .wrong.filter(Boolean)
        .map((slip) => slip * users),
      explanation: say(
        `${powerBounds(signs)}, ona görə şifrə ${inBits} bitdir. Yuxarı yuvarlaqlaşdıranda ${bytes} bayt alınır.${total}`,
        `${powerBounds(signs)}, so a password is ${inBits} bits. Rounded up, that is ${bytes} bytes.${total}`,
        `${powerBounds(signs)}, поэтому бит в пароле: ${inBits}. С округлением вверх это ${counted(bytes, BYTE).ru}.${total}`,
      ),
    };
  },
  [3, 4, 5],
);
