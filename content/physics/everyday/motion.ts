import { say } from '../../kit';
import { calculation } from '../calculation';
import { contest } from '../reasoning';
import { UNIT } from '../units';

export const RACE_KINDS = [
  contest('race-times', [1, 2], {
    unit: UNIT.second,
    range: [11, 30],
    setting: say(
      'Uşaqlar eyni məsafəni qaçdılar:',
      'Children ran the same distance:',
      'Дети пробежали одно и то же расстояние:',
    ),
    least: say('Kim ən sürətli idi?', 'Who was the fastest?', 'Кто бежал быстрее всех?'),
    most: say('Kim ən yavaş idi?', 'Who was the slowest?', 'Кто бежал медленнее всех?'),
    why: say(
      'Sürətli qaçan daha az vaxt sərf edir.',
      'A faster runner takes less time.',
      'Кто бежит быстрее, тот тратит меньше времени.',
    ),
  }),
  calculation('there-and-back', [2, 3], UNIT.cm, ({ int }) => {
    const out = int(20, 60);
    const back = int(5, out - 5);
    return {
      ask: say(
        `Oyuncaq maşın ${out} sm irəli, sonra ${back} sm geri getdi. O, cəmi nə qədər yol getdi?`,
        `A toy car rolls ${out} cm forward and then ${back} cm back. How far has it travelled in all?`,
        `Машинка проехала ${out} см вперёд и ${back} см назад. Какой путь она проехала всего?`,
      ),
      why: say(
        'Geriyə gedilən yol da sayılır',
        'The way back counts too',
        'Путь назад тоже считается',
      ),
      work: `${out} + ${back}`,
      slips: [out - back, out, out * 2],
    };
  }),
  calculation('snail-pace', [1, 3], UNIT.cm, ({ int, level }) => {
    const [pace, minutes] = [int(2, 9), level === 1 ? 2 : int(3, 5)];
    return {
      ask: say(
        `İlbiz hər dəqiqə ${pace} sm sürünür. O, ${minutes} dəqiqədə nə qədər yol gedər?`,
        `A snail crawls ${pace} cm each minute. How far does it go in ${minutes} min?`,
        `Улитка проползает ${pace} см за минуту. Сколько она проползёт за ${minutes} мин?`,
      ),
      why: say(
        'Hər dəqiqə eyni yol əlavə olunur',
        'Each minute adds the same distance',
        'Каждую минуту добавляется один и тот же путь',
      ),
      work: Array(minutes).fill(pace).join(' + '),
      slips: [pace + minutes, pace * (minutes + 1), pace * (minutes - 1)],
    };
  }),
  calculation('closing-gap', [4], UNIT.m, ({ int }) => {
    const [gap, first, second] = [int(55, 95), int(10, 25), int(10, 25)];
    return {
      ask: say(
        `İki dost arasında ${gap} m var idi. Onlar bir-birinə doğru ${first} m və ${second} m getdilər. Aralarında nə qədər qaldı?`,
        `Two friends are ${gap} m apart. They walk ${first} m and ${second} m towards each other. How far apart are they now?`,
        `Между друзьями ${gap} м. Они прошли навстречу друг другу ${first} м и ${second} м. Сколько теперь между ними?`,
      ),
      why: say(
        'Hər ikisi məsafəni azaldır',
        'Both of them shorten the gap',
        'Оба сокращают расстояние',
      ),
      work: `${gap} - ${first} - ${second}`,
      slips: [first + second, gap - first, gap - first + second],
    };
  }),
  calculation('chase-gap', [5], UNIT.m, ({ int }) => {
    const [gap, cat, dog] = [int(20, 50), int(10, 20), int(22, 38)];
    if (gap + cat <= dog) return null;
    return {
      ask: say(
        `Pişik itdən ${gap} m qabaqdadır. Pişik ${cat} m, it isə onun dalınca ${dog} m qaçdı. Aralarında nə qədər qaldı?`,
        `A cat is ${gap} m ahead of a dog. The cat runs on ${cat} m while the dog runs ${dog} m after it. What is the gap now?`,
        `Кошка на ${gap} м впереди собаки. Кошка пробежала ещё ${cat} м, а собака за ней — ${dog} м. Сколько теперь между ними?`,
      ),
      why: say(
        'Pişik məsafəni artırır, it isə azaldır',
        'The cat widens the gap and the dog narrows it',
        'Кошка увеличивает расстояние, а собака сокращает',
      ),
      work: `${gap} + ${cat} - ${dog}`,
      slips: [gap + dog - cat, dog - cat, gap + cat],
    };
  }),
];

export const STEADY_MOTION_KINDS = [
  calculation('steady-distance', [1], UNIT.m, ({ int, grade }) => {
    const [speed, time] = [int(3, 9), int(4, grade * 5)];
    return {
      ask: say(
        `Velosipedçi ${speed} m/san sürətlə ${time} san getdi. O, nə qədər yol getdi?`,
        `A cyclist rides at ${speed} m/s for ${time} s. How far is that?`,
        `Велосипедист ехал со скоростью ${speed} м/с в течение ${time} с. Какой путь он проехал?`,
      ),
      why: say(
        'Yol sürətlə zamanın hasilidir',
        'Distance is speed times time',
        'Путь равен скорости, умноженной на время',
      ),
      work: `${speed} * ${time}`,
      slips: [speed + time, time / speed],
    };
  }),
  calculation('steady-speed', [2], UNIT.kmPerH, ({ int }) => {
    const time = int(2, 6);
    const distance = int(42, 95, time);
    return {
      ask: say(
        `Qatar sabit sürətlə ${time} saatda ${distance} km getdi. Onun sürəti nə qədərdir?`,
        `In ${time} h a train covers ${distance} km at a steady speed. What is its speed?`,
        `За ${time} ч поезд равномерно прошёл ${distance} км. Какова его скорость?`,
      ),
      why: say('Yolu zamana bölürük', 'Divide the distance by the time', 'Делим путь на время'),
      work: `${distance} / ${time}`,
      slips: [distance - time, distance * time],
    };
  }),
  calculation('river-time', [3, 4], UNIT.hour, ({ int }) => {
    const [boat, flow] = [int(10, 24), int(2, 4)];
    const distance = int(2, 8, boat - flow);
    return {
      ask: say(
        `Qayığın durğun suda sürəti ${boat} km/saat, axının sürəti ${flow} km/saatdır. Axına qarşı ${distance} km yol nə qədər çəkər?`,
        `A boat does ${boat} km/h in still water, and the river flows at ${flow} km/h. How long will ${distance} km upstream take?`,
        `Скорость лодки в стоячей воде ${boat} км/ч, скорость течения ${flow} км/ч. За какое время она пройдёт ${distance} км против течения?`,
      ),
      why: say(
        'Axın qayığın sürətini azaldır',
        'The current slows the boat',
        'Течение уменьшает скорость лодки',
      ),
      work: `${distance} / (${boat} - ${flow})`,
      slips: [distance / boat, distance / (boat + flow), boat - flow],
    };
  }),
  calculation('meeting-time', [3, 4], UNIT.second, ({ int }) => {
    const [first, second] = [int(2, 5), int(3, 7)];
    const gap = int(5, 30, first + second);
    return {
      ask: say(
        `Aralarında ${gap} m olan iki uşaq ${first} m/san və ${second} m/san sürətlə bir-birinə doğru qaçır. Onlar nə qədər vaxtdan sonra görüşər?`,
        `Two children ${gap} m apart run towards each other at ${first} m/s and ${second} m/s. When do they meet?`,
        `Между двумя детьми ${gap} м. Они бегут навстречу со скоростями ${first} м/с и ${second} м/с. Через какое время они встретятся?`,
      ),
      why: say(
        'Yaxınlaşma sürəti sürətlərin cəmidir',
        'They close the gap at the sum of their speeds',
        'Скорость сближения равна сумме скоростей',
      ),
      work: `${gap} / (${first} + ${second})`,
      slips: [gap / first, gap / second, gap / (second - first || 1)],
    };
  }),
  calculation('train-on-bridge', [5], UNIT.m, ({ int }) => {
    const [train, speed, time] = [int(8, 20, 10), int(2, 4, 5), int(5, 10, 5)];
    return {
      ask: say(
        `Uzunluğu ${train} m olan qatar ${speed} m/san sürətlə körpünü ${time} saniyəyə tam keçir. Körpünün uzunluğu nə qədərdir?`,
        `A ${train} m train moving at ${speed} m/s takes ${time} s to cross a bridge completely. How long is the bridge?`,
        `Поезд длиной ${train} м на скорости ${speed} м/с полностью проходит мост за ${time} с. Какова длина моста?`,
      ),
      why: say(
        'Qatar körpünün və özünün uzunluğu qədər yol gedir',
        'The train covers the bridge plus its own length',
        'Поезд проходит длину моста и ещё свою длину',
      ),
      work: `${speed} * ${time} - ${train}`,
      slips: [speed * time, speed * time + train, speed * time - 2 * train],
    };
  }),
];

export const SPEED_KINDS = [
  ...STEADY_MOTION_KINDS,
  calculation('speed-units', [1, 2], UNIT.kmPerH, ({ int }) => {
    const speed = int(4, 35);
    return {
      ask: say(
        `Küləyin sürəti ${speed} m/san-dir. Bu sürəti km/saat ilə ifadə et.`,
        `The wind blows at ${speed} m/s. What is that in km/h?`,
        `Скорость ветра ${speed} м/с. Вырази её в км/ч.`,
      ),
      why: say(
        'Bir saatda 3600 san, bir kilometrdə 1000 m var',
        'An hour is 3600 s and a kilometre is 1000 m',
        'В часе 3600 с, а в километре 1000 м',
      ),
      work: `${speed} * 3.6`,
      slips: [speed / 3.6, speed * 6, speed * 36],
    };
  }),
  calculation('average-speed', [5], UNIT.kmPerH, ({ int }) => {
    const [first, slow, second, fast] = [int(1, 4), int(8, 12, 5), int(1, 4), int(13, 18, 5)];
    if (first === second) return null;
    return {
      ask: say(
        `Avtobus ${first} saat ${slow} km/saat, sonra ${second} saat ${fast} km/saat sürətlə getdi. Orta sürəti tap.`,
        `A bus goes for ${first} h at ${slow} km/h, then for ${second} h at ${fast} km/h. Find its average speed.`,
        `Автобус ехал ${first} ч со скоростью ${slow} км/ч, затем ${second} ч со скоростью ${fast} км/ч. Найди среднюю скорость.`,
      ),
      why: say(
        'Bütün yolu bütün zamana bölürük',
        'Divide the whole distance by the whole time',
        'Делим весь путь на всё время',
      ),
      work: `(${first} * ${slow} + ${second} * ${fast}) / ${first + second}`,
      slips: [(slow + fast) / 2, (second * slow + first * fast) / (first + second)],
    };
  }),
];
