import { at, counting, kind, lines, many } from '../../cs/drafting';
import { ruForm, say, span } from '../../kit';

const hashBuckets = kind(
  'hash-buckets',
  (dice) => {
    const [buckets, full] = [dice.int(7, 16), dice.int(5, 12)];
    const files = buckets * full + dice.int(1, buckets - 1);
    return {
      question: say(
        `Proqram ${files} faylı ${buckets} qovluğa paylayır. Ən dolu qovluqdakı faylların sayı ən azı neçə ola bilər?`,
        `A program deals ${files} files into ${buckets} folders. What is the smallest number of files that the fullest folder can hold?`,
        `Программа раскладывает ${files} ${ruForm(files, 'файл', 'файла', 'файлов')} по ${buckets} папкам. Какое наименьшее число файлов может оказаться в самой полной папке?`,
      ),
      ...counting(full + 1, full),
      explanation: say(
        `Hər qovluqda ən çoxu ${full} fayl olsaydı, cəmi ən çoxu ${buckets} × ${full} = ${buckets * full} fayl olardı, bu isə azdır. Bərabərə yaxın paylayanda ən dolu qovluqda ${full + 1} fayl olur.`,
        `With at most ${full} in each folder there would be at most ${buckets} × ${full} = ${buckets * full} files, which is too few. Dealt evenly, the fullest folder holds ${full + 1}.`,
        `Будь в каждой папке не больше ${full}, файлов было бы не больше ${buckets} × ${full} = ${buckets * full}, а это мало. Если раскладывать поровну, в самой полной папке будет ${full + 1}.`,
      ),
    };
  },
  [1],
);

const separateNetworks = kind(
  'separate-networks',
  (dice) => {
    const [cables, networks] = [dice.int(15, 19), dice.int(6, 11)];
    const computers = cables + networks;
    return {
      question: say(
        `Otaqda ${computers} kompüter və ${cables} kabel var. Hər kabel iki kompüteri birləşdirir, kabellər halqa yaratmır. Neçə ayrı şəbəkə var? Tək kompüter də şəbəkə sayılır.`,
        `A room has ${computers} computers and ${cables} cables. Each cable joins two computers, and no cables form a loop. How many separate networks are there? A lone computer counts as one.`,
        `В зале ${computers} ${ruForm(computers, 'компьютер', 'компьютера', 'компьютеров')} и ${cables} кабелей. Каждый кабель соединяет два компьютера, колец нет. Сколько здесь отдельных сетей? Одиночный компьютер тоже считается сетью.`,
      ),
      ...counting(networks),
      explanation: say(
        `Kabelsiz ${computers} şəbəkə var. Halqa olmadığından hər yeni kabel iki şəbəkəni birləşdirib sayı bir vahid azaldır: ${computers} − ${cables} = ${networks}.`,
        `With no cables there are ${computers} networks. As there are no loops, each cable merges two networks into one: ${computers} − ${cables} = ${networks}.`,
        `Без кабелей сетей было бы ${computers}. Колец нет, поэтому каждый кабель объединяет две сети в одну: ${computers} − ${cables} = ${networks}.`,
      ),
    };
  },
  [1],
);

const mergeInvariant = kind(
  'merge-invariant',
  (dice) => {
    const [top, loss] = [dice.int(12, 25), dice.int(1, 2)];
    const start = (top * (top + 1)) / 2;
    const right = start - loss * (top - 1);
    const working = `${start} − ${top - 1} × ${loss} = ${right}`;
    return {
      question: say(
        `Siyahıda 1, …, ${top} tam ədədləri var. Hər addımda təsadüfi iki a və b ədədi silinir, yerinə a + b − ${loss} yazılır. Sonda hansı ədəd qalır?`,
        `A list holds the whole numbers 1, …, ${top}. Each step removes two random numbers a and b, and puts in a + b − ${loss}. Which number is left at the end?`,
        `В списке целые числа 1, …, ${top}. За шаг удаляют два случайных числа a и b и добавляют a + b − ${loss}. Какое число останется в конце?`,
      ),
      ...counting(right, start, right - loss),
      explanation: say(
        `Seçimdən asılı olmayaraq hər addım cəmi ${loss} vahid azaldır. Başlanğıc cəm ${start}, addımların sayı ${top - 1} olur: ${working}.`,
        `Whichever numbers are picked, a step lowers the total by ${loss}. The total starts at ${start}, and there are ${top - 1} steps: ${working}.`,
        `При любом выборе шаг уменьшает сумму на ${loss}. Сначала сумма равна ${start}, а шагов ${top - 1}: ${working}.`,
      ),
    };
  },
  [2],
);

const toggledBits = kind(
  'toggled-bits',
  (dice) => {
    const root = dice.int(7, 22);
    const size = root * root + dice.int(1, 2 * root);
    return {
      question: say(
        `Bitlər 1, …, ${size} kimi nömrələnib və hamısı sıfırdır. Hər k = 1, …, ${size} üçün proqram nömrəsi k ədədinə bölünən bütün bitləri əksinə çevirir. Sonda neçə bit vahid olacaq?`,
        `Bits numbered 1, …, ${size} are all zero. For each k = 1, …, ${size}, a program flips every bit whose number is a multiple of k. How many bits end up as one?`,
        `Биты с номерами 1, …, ${size} равны нулю. Для каждого k = 1, …, ${size} программа переключает все биты, номер которых делится на k. Сколько битов в конце равны единице?`,
      ),
      ...counting(root, Math.floor(size / 2)),
      explanation: say(
        `Hər bit öz nömrəsinin bölənlərinin sayı qədər çevrilir. Bölənlər cüt-cüt gəlir, yalnız tam kvadratlarda onların sayı təkdir. $${root}^2 < ${size} < ${root + 1}^2$, deməli, cavab: ${root}.`,
        `A bit flips once for each divisor of its number. Divisors come in pairs, so only perfect squares have an odd count. $${root}^2 < ${size} < ${root + 1}^2$, so there are ${root}.`,
        `Бит переключается столько раз, сколько делителей у его номера. Делители идут парами, и нечётно их число только у квадратов. $${root}^2 < ${size} < ${root + 1}^2$, поэтому ответ: ${root}.`,
      ),
    };
  },
  [3],
);

const noTwoOnes = kind(
  'no-two-ones',
  (dice) => {
    const length = dice.int(6, 11);
    const counts = [2, 3];
    while (counts.length <= length) counts.push(at(counts, -1) + at(counts, -2));
    const [right, row] = [at(counts, length - 1), counts.slice(0, length).join(', ')];
    return {
      question: say(
        `Uzunluğu ${length} olan neçə ikilik sətirdə iki vahid yanaşı gəlmir?`,
        `How many binary strings of length ${length} have no two ones side by side?`,
        `Сколько есть двоичных строк длины ${length}, в которых никакие две единицы не стоят рядом?`,
      ),
      ...counting(right, at(counts, length - 2), at(counts, length), 2 ** (length - 1)),
      explanation: say(
        `Belə sətir ya 0, ya da 01 ilə bitir, ona görə K(n) = K(n − 1) + K(n − 2). Uzunluq birdən başlayanda saylar: ${row}.`,
        `Such a string ends in 0 or in 01, so K(n) = K(n − 1) + K(n − 2). From length one, the counts are ${row}.`,
        `Такая строка кончается на 0 или на 01, поэтому K(n) = K(n − 1) + K(n − 2). Начиная с длины один: ${row}.`,
      ),
    };
  },
  [3],
);

const allTheOnes = kind(
  'all-the-ones',
  (dice) => {
    const width = dice.int(5, 10);
    const [top, half] = [2 ** width, 2 ** (width - 1)];
    const right = width * half + 1;
    return {
      question: say(
        `1, …, ${top} tam ədədlərinin hamısı ikilik sistemdə yazılıb. Cəmi neçə vahid yazılıb?`,
        `All the whole numbers 1, …, ${top} are written in binary. How many ones are written in all?`,
        `Все целые числа 1, …, ${top} записали в двоичной системе. Сколько всего единиц записано?`,
      ),
      ...counting(right, right - 1, width * top, (width - 1) * half + 1),
      explanation: say(
        `0, …, ${top - 1} ədədlərini ${width} bitlə yaz: hər mərtəbədə ədədlərin düz yarısında vahid durur. ${top} daha bir vahid verir: ${width} × ${half} + 1 = ${right}.`,
        `Write 0, …, ${top - 1} with ${width} bits: each place holds a one in exactly half of the numbers. ${top} adds one more: ${width} × ${half} + 1 = ${right}.`,
        `Запиши 0, …, ${top - 1} в ${width} разрядах: в каждом разряде единица стоит ровно у половины чисел. Число ${top} даёт ещё одну: ${width} × ${half} + 1 = ${right}.`,
      ),
    };
  },
  [3],
);

const tripleLoop = kind(
  'triple-loop',
  (dice) => {
    const n = dice.int(10, 30);
    const right = (n * (n - 1) * (n - 2)) / 6;
    const working = `${n} × ${n - 1} × ${n - 2} ÷ 6 = ${right}`;
    return {
      question: lines(
        say(
          'Python proqramı nə çap edəcək?',
          'What does this Python program print?',
          'Что напечатает программа на Python?',
        ),
        's = 0',
        `for a in range(${n}):`,
        '  for b in range(a):',
        '    for c in range(b):',
        '      s = s + 1',
        'print(s)',
      ),
      right,
      wrong: [
        ((n + 1) * n * (n - 1)) / 6,
        ((n - 1) * (n - 2) * (n - 3)) / 6,
        (n * (n - 1)) / 2,
        right * 2,
        right * 6,
        right - n,
        right + n,
      ],
      explanation: say(
        `Proqram c < b < a üçlüklərini sayır. ${n} ədəddən seçilmiş hər üç müxtəlif ədəd düz bir belə üçlük verir: ${working}.`,
        `The program counts triples with c < b < a. Each choice of three different numbers out of ${n} gives exactly one: ${working}.`,
        `Программа считает тройки c < b < a. Каждый выбор трёх разных чисел из ${n} даёт ровно одну тройку: ${working}.`,
      ),
    };
  },
  [4],
);

const runningXor = kind(
  'running-xor',
  (dice) => {
    const top = dice.int(25, 250) * 4 + dice.pick([0, 2]);
    const rest = span(top - (top % 4), top);
    const right = rest.reduce((a, b) => a ^ b);
    const working = rest.length > 1 ? `${rest.join(' ⊕ ')} = ${right}` : `${right}`;
    return {
      question: say(
        `⊕ bit-bit XOR əməlidir: bitlər fərqli olan mərtəbədə vahid verir. Hesabla:\n1 ⊕ 2 ⊕ 3 ⊕ … ⊕ ${top}`,
        `⊕ is bitwise XOR: it gives a one where the bits differ. Work out:\n1 ⊕ 2 ⊕ 3 ⊕ … ⊕ ${top}`,
        `⊕ — поразрядное XOR: единица там, где биты различны. Вычисли:\n1 ⊕ 2 ⊕ 3 ⊕ … ⊕ ${top}`,
      ),
      ...counting(right, right + 1, right - 1, 0),
      explanation: say(
        `Əvvələ 0 əlavə et və ədədləri dörd-dörd qruplaşdır. Qrupda yuxarı bitlər eynidir, son bitlər isə 00, 01, 10, 11 olur, ona görə hər qrup 0 verir. Qalır: ${working}.`,
        `Put 0 in front and group the numbers in fours. In a group the high bits match and the last two are 00, 01, 10, 11, so each group gives 0. What is left: ${working}.`,
        `Добавь в начало 0 и разбей числа на четвёрки. В четвёрке старшие биты одинаковы, а младшие — 00, 01, 10, 11, поэтому она даёт 0. Остаётся: ${working}.`,
      ),
    };
  },
  [4],
);

const lastInTheRing = kind(
  'last-in-the-ring',
  (dice) => {
    const power = dice.pick([32, 64]);
    const extra = dice.int(5, power / 2 - 2);
    const [size, right] = [power + extra, 2 * extra + 1];
    return {
      question: say(
        `1, …, ${size} nömrəli proseslər dairə üzrə düzülüb. Dairə boyu qalanların hər ikincisi dayandırılır: əvvəl 2, sonra 4 və s. Sonda hansı proses qalır?`,
        `Processes 1, …, ${size} stand in a ring. Going round and round, every second one still running is stopped: first 2, then 4, and so on. Which is left last?`,
        `Процессы 1, …, ${size} стоят по кругу. Идя по кругу, останавливают каждый второй из оставшихся: сначала 2, потом 4 и так далее. Какой останется последним?`,
      ),
      right,
      wrong: [right - 2, right + 2, 1, power + 1, right - 4, right + 4, power - 1],
      explanation: say(
        `Say ikinin qüvvəti olanda saymanın başladığı proses qalır. ${extra} proses dayandırılandan sonra ${power} proses qalır və sayma 2 × ${extra} + 1 = ${right} nömrəsindən davam edir.`,
        `When the count is a power of two, the process where counting starts survives. After ${extra} stops, ${power} are left, and counting goes on from 2 × ${extra} + 1 = ${right}.`,
        `Если число процессов — степень двойки, остаётся тот, с кого начат счёт. После ${extra} остановок их ${power}, и счёт продолжается с номера 2 × ${extra} + 1 = ${right}.`,
      ),
    };
  },
  [4],
);

const binaryPalindromes = kind(
  'binary-palindromes',
  (dice) => {
    const width = dice.int(7, 12);
    const counts = many(width, (place) => 2 ** Math.floor(place / 2));
    const right = counts.reduce((a, b) => a + b);
    const working = `${counts.join(' + ')} = ${right}`;
    return {
      question: say(
        `1, …, ${2 ** width} ədədlərindən neçəsinin ikilik yazılışı (məsələn, 1001) hər iki tərəfdən eyni oxunur? Əvvəldə sıfır yazılmır.`,
        `How many of the numbers 1, …, ${2 ** width} read the same both ways in binary, like 1001? No leading zeros are written.`,
        `У скольких из чисел 1, …, ${2 ** width} двоичная запись читается одинаково с обеих сторон, как 1001? Нули в начале не пишут.`,
      ),
      ...counting(right, at(counts, -1), at(counts, -1) * 2),
      explanation: say(
        `Palindromu onun sol yarısı (orta bit daxil) müəyyən edir, ilk bit isə vahiddir. 1, …, ${width} uzunluqları üçün: ${working}.`,
        `A palindrome is fixed by its left half, middle bit included, and its first bit is a one. For lengths 1, …, ${width}: ${working}.`,
        `Палиндром задаётся левой половиной вместе со средним битом, а первый бит — единица. Для длин 1, …, ${width}: ${working}.`,
      ),
    };
  },
  [4],
);

export const COUNTING_PROBLEMS = [
  hashBuckets,
  separateNetworks,
  mergeInvariant,
  toggledBits,
  noTwoOnes,
  allTheOnes,
  tripleLoop,
  runningXor,
  lastInTheRing,
  binaryPalindromes,
];
