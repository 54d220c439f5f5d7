import { listed, say, sum, type Dice } from '../../kit';
import {
  at,
  chain,
  counting,
  differentNumbers,
  inEachLanguage,
  joined,
  kind,
  lines,
  many,
  trail,
} from '../drafting';

/** Each is as long in one language as in the others, so an edit means the same in all three. */
const WORDS = [
  'limon lemon лимон',
  'pilot pilot пилот',
  'radio radio радио',
  'metro metro метро',
  'robot robot робот',
  'vaqon wagon вагон',
  'modem modem модем',
  'video video видео',
  'marker marker маркер',
  'kursor cursor курсор',
  'simvol symbol символ',
  'server server сервер',
  'salat salad салат',
  'maqnit magnet магнит',
  'printer printer принтер',
  'monitor monitor монитор',
  'traktor tractor трактор',
].map((forms) => say(...(forms.split(' ') as [string, string, string])));

function press(text: string, key: string): string {
  if (key === 'Backspace') return text.replace(/.\|/, '|');
  if (key === 'Delete') return text.replace(/\|./, '|');
  return key === '←' ? text.replace(/(.)\|/, '|$1') : text.replace(/\|(.)/, '$1|');
}

export const editKeys = kind('edit-keys', (dice, level, grade) => {
  const word = dice.pick(WORDS);
  const cursor = dice.int(1, word.en.length - 1);
  const erasers = grade === 1 ? ['Backspace'] : ['Backspace', 'Delete'];
  const keys = many(Math.max(1, level - 1), (place) =>
    level > 2 && place === (level - 1) % 2 ? dice.pick(['←', '→']) : dice.pick(erasers),
  );
  if (level === 2) keys.push(dice.pick(erasers));
  const states = (text: string, start: number, pressed: string[]) =>
    trail(`${text.slice(0, start)}|${text.slice(start)}`, pressed, press);
  const result = (start: number, pressed = keys) =>
    inEachLanguage((language) => at(states(word[language], start, pressed), -1).replace('|', ''));
  if (states(word.en, cursor, keys).some((state, place, all) => state === all[place - 1]))
    return null;
  const shown = inEachLanguage((language) => at(states(word[language], cursor, keys), 0));
  const steps = inEachLanguage((language) => states(word[language], cursor, keys).join(', '));
  const right = result(cursor);
  return {
    question: say(
      `| işarəsi kursordur: ${shown.az}\nBasılan düymələr: ${keys.join(', ')}\nEkranda nə qalır?`,
      `The | is the cursor: ${shown.en}\nKeys pressed: ${keys.join(', ')}\nWhat is left on the screen?`,
      `Знак | — это курсор: ${shown.ru}\nНажали: ${keys.join(', ')}\nЧто останется на экране?`,
    ),
    right,
    wrong: [1, -1, 2, -2, 3, -3, 4, -4]
      .filter((slip) => cursor + slip >= 0 && cursor + slip <= word.en.length)
      .map((slip) => result(cursor + slip))
      .filter(({ en }) => en.length === right.en.length),
    explanation: say(
      `Backspace kursorun solundakı, Delete isə sağındakı hərfi silir: ${steps.az}.`,
      `Backspace erases the letter to the left of the cursor, and Delete the one to its right: ${steps.en}.`,
      `Backspace стирает букву слева от курсора, а Delete — справа: ${steps.ru}.`,
    ),
  };
});

export const keyPresses = kind(
  'key-presses',
  (dice, level) => {
    const words = dice.sample(WORDS, level < 3 ? 2 : 3);
    const lengths = words.map(({ en }) => en.length);
    const [spaces, total] = [words.length - 1, sum(lengths) + words.length - 1];
    const working = `${lengths.join(' + ')} + ${spaces} = ${total}`;
    return {
      question: lines(
        say(
          'Boşluq da simvoldur. Bu mətndə neçə simvol var?',
          'A space is a character too. How many characters are in this text?',
          'Пробел — тоже символ. Сколько символов в этом тексте?',
        ),
        joined(words, ' '),
      ),
      ...counting(total, sum(lengths)),
      explanation: say(
        `Hərfləri, sonra boşluqları say: ${working}.`,
        `Count the letters, then the spaces: ${working}.`,
        `Посчитай буквы, потом пробелы: ${working}.`,
      ),
    };
  },
  [1, 2, 3],
);

export const copyPaste = kind(
  'copy-paste',
  (dice, level) => {
    const start = dice.int(2, level > 3 ? 5 : 9);
    const rounds = many(level > 3 ? 2 : 1, () => dice.int(2, level === 4 ? 3 : 4));
    const isCut = level % 2 === 1 && level > 1;
    const kept = (place: number) => (isCut && place === 0 ? 0 : 1);
    const counts = trail(
      start,
      [...rounds.keys()],
      (count, place) => count * (at(rounds, place) + kept(place)),
    );
    const actions = rounds.map((pastes, place) => {
      const verb = kept(place) ? say('kopyala', 'Copy', 'Скопируй') : say('kəs', 'Cut', 'Вырежи');
      return say(
        `Hamısını ${verb.az} və sona ${pastes} dəfə yapışdır.`,
        `${verb.en} them all and paste at the end ${pastes} times.`,
        `${verb.ru} их все и вставь в конец ${pastes} раза.`,
      );
    });
    const working = rounds
      .map(
        (pastes, place) =>
          `${kept(place) ? `${at(counts, place)} + ` : ''}${pastes} × ${at(counts, place)} = ${at(counts, place + 1)}`,
      )
      .join('; ');
    return {
      question: lines(
        say(
          `Səhifədə ${start} ★ var.`,
          `There are ${start} ★ on the page.`,
          `На странице ${start} ★.`,
        ),
        ...actions,
        say(
          'İndi səhifədə neçə ★ var?',
          'How many ★ are on the page now?',
          'Сколько ★ теперь на странице?',
        ),
      ),
      ...counting(
        at(counts, -1),
        at(counts, -1) - start,
        at(counts, -1) + start,
        start + sum(rounds),
      ),
      explanation: say(
        `Kopyalananlar yerində qalır, kəsilənlər isə silinir: ${working}.`,
        `What is copied stays in place, and what is cut is removed: ${working}.`,
        `Скопированное остаётся на месте, а вырезанное исчезает: ${working}.`,
      ),
    };
  },
  [2, 3, 4, 5],
);

export const replaceAll = kind('replace-all', (dice, level) => {
  const [a = '', b = '', c = ''] = dice.sample(['A', 'K', 'N', 'O', 'T'], 3);
  const text = many(Math.min(level + 3, 7), () => dice.pick([a, b, c])).join('');
  const rules = [[a, b], ...(level > 2 ? [[b, c]] : []), ...(level > 4 ? [[c + c, a]] : [])];
  const apply = (order: string[][]) =>
    trail(text, order, (now, [from = '', to = '']) => now.replaceAll(from, to));
  if (level > 2) rules.splice(0, 2, ...dice.shuffle(rules.slice(0, 2)));
  const states = apply(rules);
  if (new Set(states).size < states.length || new Set(text).size < 3) return null;
  return {
    question: lines(
      say(`Mətn: ${text}`, `Text: ${text}`, `Текст: ${text}`),
      ...rules.map(([from, to]) =>
        say(
          `Hamısını əvəz et: ${from} → ${to}`,
          `Replace all: ${from} → ${to}`,
          `Заменить все: ${from} → ${to}`,
        ),
      ),
      say(
        'Sonda hansı mətn alınar?',
        'What is the text at the end?',
        'Какой текст получится в конце?',
      ),
    ),
    right: at(states, -1),
    wrong: [
      at(apply([...rules].reverse()), -1),
      at(states, -2),
      text.replace(a, b),
      text.replaceAll(b, a),
      at(apply([...rules.slice(0, -1), [...at(rules, -1)].reverse()]), -1),
      text.replaceAll(a, c),
      at(states, -1).slice(1),
      at(states, -1).replace(c, a),
    ].filter((other) => level > 4 || other.length === text.length),
    explanation: say(
      `Hər əvəzetmə həmin anda olan bütün mətnə tətbiq edilir: ${chain(states)}.`,
      `Each replacement works on the whole text as it is at that moment: ${chain(states)}.`,
      `Каждая замена действует на весь текст, каким он стал к этому моменту: ${chain(states)}.`,
    ),
  };
});

const DEVICE_GROUPS = [
  {
    name: say('giriş qurğuları', 'input devices', 'устройства ввода'),
    job: say(
      'informasiyanı kompüterə daxil edir',
      'send information into the computer',
      'вводят информацию в компьютер',
    ),
    devices: [
      say('klaviatura', 'keyboard', 'клавиатура'),
      say('siçan', 'mouse', 'мышь'),
      say('mikrofon', 'microphone', 'микрофон'),
      say('skaner', 'scanner', 'сканер'),
      say('veb-kamera', 'webcam', 'веб-камера'),
    ],
  },
  {
    name: say('çıxış qurğuları', 'output devices', 'устройства вывода'),
    job: say(
      'informasiyanı kompüterdən bizə çatdırır',
      'bring information out of the computer',
      'выводят информацию из компьютера',
    ),
    devices: [
      say('monitor', 'monitor', 'монитор'),
      say('printer', 'printer', 'принтер'),
      say('səsucaldan', 'speaker', 'колонка'),
      say('proyektor', 'projector', 'проектор'),
      say('qulaqlıq', 'headphones', 'наушники'),
    ],
  },
  {
    name: say('yaddaş qurğuları', 'storage devices', 'устройства хранения'),
    job: say('faylları saxlayır', 'keep files', 'хранят файлы'),
    devices: [
      say('sərt disk', 'hard disk', 'жёсткий диск'),
      say('fləş yaddaş', 'flash drive', 'флешка'),
      say('yaddaş kartı', 'memory card', 'карта памяти'),
    ],
  },
];

export const deviceCount = kind('device-count', (dice, level) => {
  const groups = DEVICE_GROUPS.slice(0, level < 3 ? 2 : 3);
  const { name, job, devices } = dice.pick(groups);
  const all = groups.flatMap((group) => group.devices);
  const chosen = dice.sample(all, level + 3);
  // One fixed order, so that a reshuffled list is never taken for a new question.
  const shown = chosen.sort((a, b) => (a.en < b.en ? -1 : 1));
  const fitting = shown.filter((device) => devices.includes(device));
  if (fitting.length === 0) return null;
  const [list, found] = [joined(shown), listed(fitting)];
  return {
    question: say(
      `Bunlardan neçəsi ${name.az}na aiddir?\n${list.az}`,
      `How many of these are ${name.en}?\n${list.en}`,
      `Сколько здесь ${name.ru.replace('устройства', 'устройств')}?\n${list.ru}`,
    ),
    ...counting(fitting.length, shown.length - fitting.length),
    explanation: say(
      `Belə qurğular ${job.az}. Burada: ${found.az}.`,
      `Such devices ${job.en}. Here: ${found.en}.`,
      `Такие устройства ${job.ru}. Здесь это: ${found.ru}.`,
    ),
  };
});

const FILE_TYPES = [
  {
    name: say('şəkil faylı', 'picture files', 'файлов с изображениями'),
    endings: ['jpg', 'png', 'bmp'],
  },
  { name: say('səs faylı', 'sound files', 'звуковых файлов'), endings: ['mp3', 'wav'] },
  { name: say('mətn faylı', 'text files', 'текстовых файлов'), endings: ['txt', 'docx'] },
  { name: say('video faylı', 'video files', 'видеофайлов'), endings: ['mp4', 'avi'] },
];
const FILE_NAMES = [
  'baku',
  'novruz',
  'robot',
  'park',
  'metro',
  'kosmos',
  'sport',
  'muzey',
  'lale',
  'xazar',
];

export const fileTypes = kind('file-types', (dice, level) => {
  const { name, endings } = dice.pick(FILE_TYPES);
  const anyEnding = () => dice.pick(dice.chance(0.3) ? endings : dice.pick(FILE_TYPES).endings);
  // At the top levels an ending also appears in a name, where it says nothing of the type.
  const files = dice
    .sample(FILE_NAMES, level + 3)
    .map(
      (stem) => `${level > 3 && dice.chance(0.4) ? `${stem}.${anyEnding()}` : stem}.${anyEnding()}`,
    );
  const fitting = files.filter((file) => endings.some((ending) => file.endsWith(`.${ending}`)));
  if (fitting.length === 0) return null;
  const found = fitting.join(', ');
  return {
    question: lines(
      say(
        `Qovluqda neçə ${name.az} var?`,
        `How many ${name.en} are in the folder?`,
        `Сколько ${name.ru} в папке?`,
      ),
      files.join(', '),
    ),
    ...counting(fitting.length),
    explanation: say(
      `Faylın tipini sonuncu nöqtədən sonrakı hissə göstərir (${endings.join(', ')}). Uyğun gəlir: ${found}.`,
      `The part after the last dot shows the type (${endings.join(', ')}). These fit: ${found}.`,
      `Тип файла показывает часть после последней точки (${endings.join(', ')}). Подходят: ${found}.`,
    ),
  };
});

const FOLDERS = ['Foto', 'Video', 'Audio', 'Sport', 'Baku', 'Novruz', 'Robot', 'Kosmos', 'Park'];

export const folderWalk = kind('folder-walk', (dice, level) => {
  const names = dice.shuffle(FOLDERS);
  const start = names.splice(0, level < 3 ? 3 : 4);
  const moves = many(level, (place) => (place === 0 || dice.chance() ? '' : at(names, place)));
  const paths = trail(start, moves, (path, move) => (move ? [...path, move] : path.slice(0, -1)));
  const end = at(paths, -1);
  if (paths.some(({ length }) => length < 1 || length > 4)) return null;
  const write = (path: string[]) => ['D:', ...path].join('\\');
  const steps = joined(
    moves.map((move) =>
      move
        ? say(`${move} qovluğunu aç`, `open ${move}`, `открой ${move}`)
        : say('bir səviyyə yuxarı qalx', 'go up one level', 'поднимись на уровень выше'),
    ),
  );
  const stray = at(start, -1);
  return {
    question: say(
      `Açıq qovluq: ${write(start)}\nAddımlar: ${steps.az}.\nİndi hansı qovluqdasan?`,
      `You are in ${write(start)}\nSteps: ${steps.en}.\nWhich folder are you in now?`,
      `Открыта папка ${write(start)}\nШаги: ${steps.ru}.\nВ какой ты папке теперь?`,
    ),
    right: write(end),
    wrong: [
      at(paths, -2),
      end.slice(0, -1),
      [...end.slice(0, -1), stray],
      end.slice(1),
      start.slice(1, end.length + 1),
      [...end].reverse(),
      start,
    ]
      .filter((path) => path.length > 0 && new Set(path).size === path.length)
      .map(write),
    explanation: lines(
      say(
        'Yuxarı qalxanda yolun son adı silinir, qovluq açanda isə ad əlavə olunur:',
        'Going up drops the last name of the path, and opening a folder adds one:',
        'Подъём убирает последнее имя из пути, а открытие папки добавляет имя:',
      ),
      ...paths.slice(1).map(write),
    ),
  };
});

export const filesThatFit = kind(
  'files-that-fit',
  (dice, level) => {
    const sizes = differentNumbers(dice, level + 2, 2, 10 + level * 5);
    const free = dice.int(Math.ceil(sum(sizes) / 4), sum(sizes) - 1);
    const rising = [...sizes].sort((a, b) => a - b);
    const taken = rising.filter((_, place) => sum(rising.slice(0, place + 1)) <= free);
    if (taken.length < 2) return null;
    const [working, next] = [`${taken.join(' + ')} = ${sum(taken)}`, at(rising, taken.length)];
    return {
      question: say(
        `Yaddaş kartında ${free} MB boş yer var. Faylların ölçüləri (MB): ${sizes.join(', ')}. Karta ən çoxu neçə fayl sığar?`,
        `A memory card has ${free} MB free. File sizes in MB: ${sizes.join(', ')}. At most how many of the files fit?`,
        `На карте памяти свободно ${free} МБ. Размеры файлов в МБ: ${sizes.join(', ')}. Какое наибольшее число файлов поместится?`,
      ),
      ...counting(taken.length),
      explanation: say(
        `Ən kiçik fayllardan başla: ${working}. Növbəti ${next} MB artıq sığmır.`,
        `Start with the smallest files: ${working}. The next one, ${next} MB, no longer fits.`,
        `Начни с самых маленьких файлов: ${working}. Следующий, ${next} МБ, уже не поместится.`,
      ),
    };
  },
  [2, 3, 4, 5],
);

/** No vowels, so that no rude word comes up by chance. */
const randomLetters = (dice: Dice, count: number) =>
  many(count, () => dice.pick([...'clnv1257'])).join('');

export const fileMask = kind('file-mask', (dice, level) => {
  const [a = '', b = ''] = dice.sample([...'bdmprst'], 2);
  const [ending = '', other = ''] = dice.sample(['txt', 'png', 'doc', 'jpg'], 2);
  const stem = at([`${a}*`, `?${a}*`, `${a}*${b}?`, `??${a}*${b}`, `*${a}?${b}*?`], level - 1);
  const fill = (mask: string, single: () => number) =>
    mask.replace(/[*?]/g, (sign) => randomLetters(dice, sign === '*' ? dice.int(1, 3) : single()));
  const pattern = new RegExp(`^${stem.replaceAll('*', '(.*)').replaceAll('?', '(.)')}$`);
  const name = fill(stem, () => 1);
  const misses = many(24, () =>
    fill(dice.chance(0.3) ? [...stem].reverse().join('') : stem, () => dice.int(0, 2)),
  ).filter((miss) => !pattern.test(miss));
  const parts = (pattern.exec(name) ?? [])
    .slice(1)
    .map((part, place) => `${at(stem.replace(/\w/g, ''), place)} = ${part}`)
    .join(', ');
  if (/= (,|$)/.test(parts)) return null;
  return {
    question: say(
      `Maskada ? düz bir simvolu, * isə istənilən sayda simvolu (heç birini də) əvəz edir. Hansı fayl bu maskaya uyğundur?\n${stem}.${ending}`,
      `In a mask, ? stands for exactly one character and * for any number of them, even none. Which file matches this mask?\n${stem}.${ending}`,
      `В маске ? заменяет ровно один символ, а * — любое их число, даже ни одного. Какой файл подходит под маску?\n${stem}.${ending}`,
    ),
    right: `${name}.${ending}`,
    wrong: [`${fill(stem, () => 1)}.${other}`, ...misses.map((miss) => `${miss}.${ending}`)],
    explanation: say(
      `${name}.${ending} maskadan belə alınır: ${parts}.`,
      `The mask gives ${name}.${ending} with ${parts}.`,
      `${name}.${ending} получается из маски так: ${parts}.`,
    ),
  };
});
