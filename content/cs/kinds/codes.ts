import { azOrdinal, say, span, sum } from '../../kit';
import {
  at,
  bits,
  byLevel,
  counting,
  differentNumbers,
  kind,
  lines,
  many,
  SHAPES,
  tally,
} from '../drafting';

export const patternNext = kind('pattern-next', (dice, level) => {
  const shapes = dice.shuffle(SHAPES);
  const scheme = dice.pick(
    byLevel(
      level,
      ['01'],
      ['012', '001', '011'],
      ['0011', '0123', '0001'],
      ['0102', '0112', '0121'],
      ['01021', '00102', '01120'],
    ),
  );
  const block = [...scheme].map((place) => at(shapes, Number(place)));
  const shown = many(
    block.length * 2 + dice.int(level === 1 ? 1 : 0, Math.min(block.length, 3)),
    (place) => at(block, place % block.length),
  );
  const right = at(block, shown.length % block.length);
  return {
    question: lines(
      say(
        'Naxış təkrarlanır. Növbəti fiqur hansıdır?',
        'The pattern repeats. Which shape comes next?',
        'Узор повторяется. Какая фигура следующая?',
      ),
      shown.join(' '),
    ),
    right,
    wrong: shapes,
    explanation: say(
      `Təkrarlanan hissə: ${block.join(' ')}. Deməli, növbəti fiqur: ${right}`,
      `The part that repeats is ${block.join(' ')}. So next comes ${right}`,
      `Повторяется часть ${block.join(' ')}. Значит, дальше идёт ${right}`,
    ),
  };
});

const shapeCode = (id: string, isEncoding: boolean) =>
  kind(id, (dice, level) => {
    const size = level < 3 ? 3 : 4;
    const [shapes, digits] = [dice.sample(SHAPES, size), differentNumbers(dice, size, 1, 9)];
    const message = many(Math.min(level + 1, 5), () => dice.int(0, size - 1));
    if (new Set(message).size < 2) return null;
    const [from, to] = isEncoding ? [digits, shapes] : [shapes, digits];
    const write = (places: number[], signs: readonly (string | number)[]) =>
      places.map((place) => at(signs, place)).join(' ');
    const misread = (places: number[], spot: number) =>
      places.map((place, index) => (index === spot ? (place + 1) % size : place));
    const [first = 0, second = 0] = differentNumbers(dice, 2, 0, message.length - 1);
    const key = shapes.map((shape, place) => `${shape} = ${at(digits, place)}`).join(', ');
    const swaps = message
      .map((place) => `${at<string | number>(from, place)} → ${at<string | number>(to, place)}`)
      .join(', ');
    return {
      question: lines(
        say(`Açar: ${key}`, `Key: ${key}`, `Ключ: ${key}`),
        isEncoding
          ? say(
              'Rəqəmləri fiqurlarla yaz:',
              'Write the digits as shapes:',
              'Запиши цифры фигурами:',
            )
          : say('Gizli kodu oxu:', 'Read the secret code:', 'Прочитай секретный код:'),
        write(message, from),
      ),
      right: write(message, to),
      wrong: [
        misread(message, first),
        misread(message, second),
        misread(misread(message, first), second),
      ].map((places) => write(places, to)),
      explanation: say(
        `Hər işarəni açardan tap: ${swaps}.`,
        `Look each sign up in the key: ${swaps}.`,
        `Найди каждый знак в ключе: ${swaps}.`,
      ),
    };
  });
export const shapeDecode = shapeCode('shape-decode', false);
export const shapeEncode = shapeCode('shape-encode', true);

export const keyFromExample = kind(
  'key-from-example',
  (dice, level) => {
    const [shapes, digits] = [
      dice.sample(SHAPES, level - 1),
      differentNumbers(dice, level - 1, 1, 9),
    ];
    const places = span(0, level - 2);
    const asked = many(level - 1, () => dice.pick(places));
    if (asked.join() === places.join() || new Set(asked).size < 2) return null;
    const [code, sample] = [
      asked.map((place) => at(shapes, place)).join(' '),
      `${shapes.join(' ')} = ${digits.join(' ')}`,
    ];
    const key = places.map((place) => `${at(shapes, place)} = ${at(digits, place)}`).join(', ');
    const right = asked.map((place) => at(digits, place));
    return {
      question: say(
        `Hər fiqur bir rəqəmi gizlədir:\n${sample}\nBu kodu oxu:\n${code}`,
        `Each shape hides one digit:\n${sample}\nRead this code:\n${code}`,
        `Каждая фигура прячет одну цифру:\n${sample}\nПрочитай этот код:\n${code}`,
      ),
      right: right.join(' '),
      wrong: [
        ...many(2, () => dice.shuffle(right)),
        ...many(5, () => asked.map(() => dice.pick(digits))),
      ].map((row) => row.join(' ')),
      explanation: say(
        `Nümunədən açarı tap: ${key}.`,
        `The example gives the key: ${key}.`,
        `Из примера получаем ключ: ${key}.`,
      ),
    };
  },
  [4, 5],
);

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const WORDS =
  'BAG BED CAB EGG ICE FACE CAFE BIKE CAKE LAKE MILK GAME NAME FILE LINK CODE HOME LAMP MOON BOOK LION FROG SHIP STAR DISK CHIP DATA ROBOT MOUSE APPLE PIANO ZEBRA PIXEL VIDEO WATER BYTE CITY'.split(
    ' ',
  );
const shifted = (word: string, shift: number) =>
  [...word].map((letter) => at(ALPHABET, (ALPHABET.indexOf(letter) + shift + 26) % 26)).join('');

export const caesarCipher = kind('caesar-cipher', (dice, level) => {
  const word = dice.pick(
    WORDS.filter(
      ({ length }) => length <= 3 + Math.ceil(level / 2) && length >= Math.min(level, 4),
    ),
  );
  const shift = dice.int(level > 3 ? 2 : 1, level + 1);
  const secret = shifted(word, shift);
  if (level < 4 && [...word].some((letter) => ALPHABET.indexOf(letter) + shift > 25)) return null;
  const isDecoding = level === 3 || level === 5;
  const [given, move, right] = isDecoding ? [secret, -shift, word] : [word, shift, secret];
  // A decrypted word stands among real words, or it would give itself away.
  const lookalikes = dice.shuffle(WORDS.filter(({ length }) => length === word.length));
  const slips = [
    shifted(given, -move),
    shifted(right, 1),
    right.slice(0, 1) + shifted(right.slice(1), 1),
    right.slice(0, -1) + shifted(right.slice(-1), -1),
  ];
  const swaps = [...given].map((letter) => `${letter} → ${shifted(letter, move)}`).join(', ');
  return {
    question: lines(
      say(
        `Şifr hər hərfi bu əlifbada ${shift} yer irəli sürüşdürür (Z hərfindən sonra A gəlir):`,
        `A cipher moves each letter forward by ${shift} in this alphabet (A follows Z):`,
        `Шифр сдвигает каждую букву на ${shift} вперёд по этому алфавиту (после Z идёт A):`,
      ),
      [...ALPHABET].join(' '),
      isDecoding
        ? say(`Şifri aç: ${given}`, `Decrypt: ${given}`, `Расшифруй: ${given}`)
        : say(`Şifrlə: ${given}`, `Encrypt: ${given}`, `Зашифруй: ${given}`),
    ),
    right,
    wrong: isDecoding ? lookalikes : slips,
    explanation: isDecoding
      ? say(
          `Hər hərfi ${shift} yer geri çək: ${swaps}.`,
          `Move each letter back by ${shift}: ${swaps}.`,
          `Сдвинь каждую букву на ${shift} назад: ${swaps}.`,
        )
      : say(
          `Hərfləri bir-bir sürüşdür: ${swaps}.`,
          `Move the letters one by one: ${swaps}.`,
          `Сдвигай буквы по одной: ${swaps}.`,
        ),
  };
});

export const prefixCode = kind('prefix-code', (dice, level) => {
  const codes = dice.shuffle(
    level < 3
      ? ['00', '01', '10', '11']
      : dice.pick([
          ['0', '10', '110', '111'],
          ['1', '01', '000', '001'],
          ['1', '00', '010', '011'],
        ]),
  );
  const letters = ['A', 'B', 'C', 'D'];
  const message = many(level + 2, () => dice.int(0, 3));
  const write = (places: number[]) => places.map((place) => at(letters, place)).join('');
  const pieces = message.map((place) => at(codes, place));
  const key = letters.map((letter, place) => `${letter} = ${at(codes, place)}`).join(', ');
  const misread = () =>
    message.map((place, index) => (index > 0 && dice.chance(0.4) ? dice.int(0, 3) : place));
  return {
    question: say(
      `Hərflərin kodları: ${key}.\nMəlumatı oxu: ${pieces.join('')}`,
      `Letter codes: ${key}.\nDecode the message: ${pieces.join('')}`,
      `Коды букв: ${key}.\nРаскодируй сообщение: ${pieces.join('')}`,
    ),
    right: write(message),
    wrong: many(7, () => write(misread())),
    explanation: say(
      `Soldan başlayıb kodları ayır: ${pieces.join(' | ')}. Alınır: ${write(message)}.`,
      `Split off the codes from the left: ${pieces.join(' | ')}. That reads ${write(message)}.`,
      `Отделяй коды слева направо: ${pieces.join(' | ')}. Получается ${write(message)}.`,
    ),
  };
});

export const parityCheck = kind(
  'parity-check',
  (dice, level) => {
    const width = level + 4;
    const blocks = many(24, () => bits(dice.int(2 ** (width - 1), 2 ** width - 1)));
    const onesIn = (block: string) => tally([...block], '1');
    const right = blocks.find((block) => onesIn(block) % 2 === 1);
    if (!right) return null;
    return {
      question: say(
        `${width} bitlik blokların hər birində vahidlərin sayı cüt idi. Ötürmə zamanı bir bit dəyişdi. Hansı blok zədələnib?`,
        `Each ${width}-bit block was sent with an even number of ones. One bit changed on the way. Which block is damaged?`,
        `В каждом ${width}-битном блоке было чётное число единиц. При передаче изменился один бит. Какой блок повреждён?`,
      ),
      right,
      wrong: blocks.filter((block) => onesIn(block) % 2 === 0),
      explanation: say(
        `Bir bit dəyişəndə vahidlərin sayı tək olur. ${right} blokunda vahidlərin sayı: ${onesIn(right)}.`,
        `One changed bit makes the count of ones odd. In ${right} that count is ${onesIn(right)}.`,
        `Один изменённый бит делает число единиц нечётным. В блоке ${right} единиц: ${onesIn(right)}.`,
      ),
    };
  },
  [1, 2, 3],
);

const pixels = (row: readonly number[]) => row.map((bit) => (bit ? '■' : '□')).join('');

export const pixelCount = kind(
  'pixel-count',
  (dice, level, grade) => {
    const width = dice.int(3, Math.min(grade + 3, 7));
    const rows = many(Math.min(level, 3) + 1, () => many(width, () => dice.int(0, 1)));
    const counts = rows.map(sum);
    if (counts.includes(0)) return null;
    return {
      question: lines(
        say(
          'Şəkil piksellərdən ibarətdir. Burada neçə ■ var?',
          'This picture is made of pixels. How many are ■?',
          'Рисунок состоит из пикселей. Сколько здесь ■?',
        ),
        ...rows.map(pixels),
      ),
      ...counting(sum(counts), width * rows.length - sum(counts)),
      explanation: say(
        `Sətir-sətir say: ${counts.join(' + ')} = ${sum(counts)}.`,
        `Count row by row: ${counts.join(' + ')} = ${sum(counts)}.`,
        `Считай по строкам: ${counts.join(' + ')} = ${sum(counts)}.`,
      ),
    };
  },
  [1, 2, 3],
);

export const pixelBits = kind(
  'pixel-bits',
  (dice, level) => {
    const row = many(level + 3, () => dice.int(0, 1));
    if (new Set(row).size < 2) return null;
    const flipped = (...spots: number[]) =>
      row.map((bit, place) => (spots.includes(place) ? 1 - bit : bit));
    const spots = differentNumbers(dice, 2, 0, row.length - 1);
    const isDrawing = dice.chance();
    const [given, write] = isDrawing
      ? [row.join(' '), pixels]
      : [pixels(row), (cells: number[]) => cells.join(' ')];
    const pairs = `${pixels(row)} = ${row.join(' ')}`;
    return {
      question: lines(
        '■ = 1, □ = 0',
        isDrawing
          ? say(
              'Bu kod hansı pikselləri göstərir?',
              'Which pixels does this code show?',
              'Какие пиксели задаёт этот код?',
            )
          : say(
              'Bu piksellərin kodu hansıdır?',
              'What is the code of these pixels?',
              'Какой код у этих пикселей?',
            ),
        given,
      ),
      right: write(row),
      wrong: [flipped(at(spots, 0)), flipped(at(spots, 1)), flipped(...spots)].map(write),
      explanation: say(
        `Soldan sağa get, hər pikselə bir rəqəm düşür: ${pairs}.`,
        `Go from left to right, one digit for each pixel: ${pairs}.`,
        `Иди слева направо, по одной цифре на пиксель: ${pairs}.`,
      ),
    };
  },
  [1, 2, 3, 4],
);

export const pixelChanges = kind(
  'pixel-changes',
  (dice, level) => {
    const before = many(level + 3, () => dice.int(0, 1));
    const spots = differentNumbers(dice, dice.int(2, level + 1), 1, before.length).sort(
      (a, b) => a - b,
    );
    const after = before.map((bit, place) => (spots.includes(place + 1) ? 1 - bit : bit));
    return {
      question: lines(
        say(
          'Yuxarı sıranı aşağıdakı kimi etmək üçün neçə pikselin rəngini dəyişmək lazımdır?',
          'How many pixels must change colour to turn the top row into the bottom row?',
          'Сколько пикселей нужно перекрасить, чтобы из верхнего ряда получился нижний?',
        ),
        pixels(before),
        pixels(after),
      ),
      ...counting(spots.length, before.length - spots.length),
      explanation: say(
        `Fərqli piksellər: ${spots.map(azOrdinal).join(', ')}. Cəmi: ${spots.length}.`,
        `The rows differ at places ${spots.join(', ')}. That makes ${spots.length}.`,
        `Ряды различаются на местах ${spots.join(', ')}. Всего: ${spots.length}.`,
      ),
    };
  },
  [2, 3, 4, 5],
);

export const pixelRuns = kind('pixel-runs', (dice, level) => {
  const runs = many(Math.min(level + 1, 5), () => dice.int(1, level < 3 ? 5 : 3));
  const paint = (lengths: number[], first = 0) =>
    lengths.map((length, place) => pixels(many(length, () => (place + first) % 2)));
  const others = [[...runs].reverse(), dice.shuffle(runs), dice.shuffle(runs)];
  return {
    question: say(
      `Ədədlər növbə ilə neçə □, sonra neçə ■ gəldiyini göstərir. Bu kod hansı sıradır?\n${runs.join(', ')}`,
      `The numbers take turns to say how many □, then how many ■. Which row has this code?\n${runs.join(', ')}`,
      `Числа по очереди показывают, сколько идёт □, потом сколько ■. У какого ряда такой код?\n${runs.join(', ')}`,
    ),
    right: paint(runs).join(''),
    wrong: [
      paint(runs, 1),
      ...others.flatMap((lengths) => [paint(lengths), paint(lengths, 1)]),
    ].map((parts) => parts.join('')),
    explanation: say(
      `□ ilə başla və hər ədəddən sonra rəngi dəyiş: ${paint(runs).join(' + ')}.`,
      `Start with □ and change colour after each number: ${paint(runs).join(' + ')}.`,
      `Начни с □ и меняй цвет после каждого числа: ${paint(runs).join(' + ')}.`,
    ),
  };
});
