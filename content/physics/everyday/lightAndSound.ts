import { say } from '../../kit';
import { calculation } from '../calculation';
import { contest, phrases, sorting } from '../reasoning';
import { UNIT } from '../units';

const lightSources = sorting(
  'light-sources',
  1,
  {
    ask: say('Hansı özü işıq saçır?', 'Which one makes its own light?', 'Что светится само?'),
    why: say(
      'Bu, işıq mənbəyidir, qalanları işığı yalnız əks etdirir.',
      'It is a source of light; the others only reflect light.',
      'Это источник света, а остальные свет лишь отражают.',
    ),
    items: phrases(`Günəş | The Sun | Солнце
Yanan şam | A burning candle | Горящая свеча
Şimşək | Lightning | Молния
Novruz tonqalı | A Novruz bonfire | Костёр
Ulduz | A star | Звезда`),
  },
  {
    ask: say(
      'Hansı özü işıq saçmır?',
      'Which one makes no light of its own?',
      'Что не светится само?',
    ),
    why: say(
      'O, yalnız üzərinə düşən işığı əks etdirir.',
      'It only reflects the light that falls on it.',
      'Мы видим лишь отражённый свет.',
    ),
    items: phrases(`Ay | The Moon | Луна
Güzgü | A mirror | Зеркало
Ağ qar | Snow | Белый снег
Parlaq qaşıq | A shiny spoon | Блестящая ложка
Pəncərə şüşəsi | A window pane | Оконное стекло`),
  },
);

export const mirrorApproach = calculation('mirror-approach', [4, 5], UNIT.m, ({ int, grade }) => {
  const start = int(3, grade === 1 ? 12 : 15);
  const walked = int(1, start - 1);
  return {
    ask: say(
      `Güzgü səndən ${start} m uzaqdadır. Ona ${walked} m yaxınlaşdın. İndi əksin səndən nə qədər uzaqdadır?`,
      `You are ${start} m from a mirror and walk ${walked} m towards it. How far is your image from you now?`,
      `До зеркала ${start} м. Ты подходишь к нему на ${walked} м. Сколько теперь от тебя до отражения?`,
    ),
    why: say(
      `Güzgüyədək ${start - walked} m qalır, əksin də onun arxasında o qədər uzaqdadır`,
      `You are now ${start - walked} m from the mirror, and your image is as far behind it`,
      `До зеркала осталось ${start - walked} м, и отражение на столько же за ним`,
    ),
    work: `${start - walked} + ${start - walked}`,
    slips: [start - walked, 2 * start - walked, 2 * start],
  };
});

const sunAndShadow = contest('sun-and-shadow', [2, 3], {
  unit: UNIT.cm,
  range: [4, 20],
  setting: say(
    'Uşaqlar eyni çubuğun kölgəsini müxtəlif saatlarda ölçdülər:',
    'Children measured one stick’s shadow at different times:',
    'Дети измеряли тень одной палочки в разное время:',
  ),
  least: say(
    'Kim ölçəndə Günəş ən yuxarıda idi?',
    'Who measured when the Sun was highest?',
    'Кто измерял, когда Солнце было выше всего?',
  ),
  most: say(
    'Kim ölçəndə Günəş ən aşağıda idi?',
    'Who measured when the Sun was lowest?',
    'Кто измерял, когда Солнце было ниже всего?',
  ),
  why: say(
    'Günəş yuxarı qalxdıqca kölgə qısalır.',
    'The higher the Sun, the shorter the shadow.',
    'Чем выше Солнце, тем короче тень.',
  ),
});

const eveningShadow = calculation('evening-shadow', [1], UNIT.cm, ({ int, top }) => {
  const [noon, growth] = [int(3, top / 2), int(2, top * 0.4)];
  return {
    ask: say(
      `Günorta çubuğun kölgəsi ${noon} sm idi. Sonra o, ${growth} sm uzandı. Kölgə nə qədər oldu?`,
      `At noon a stick’s shadow was ${noon} cm. Later it grew by ${growth} cm. How long is it now?`,
      `В полдень тень палочки была ${noon} см. Потом она выросла на ${growth} см. Какой она стала?`,
    ),
    why: say(
      'Günəş endikcə kölgə uzanır',
      'As the Sun sinks, shadows grow',
      'Солнце опускается, и тень растёт',
    ),
    work: `${noon} + ${growth}`,
    slips: [noon - growth, growth],
  };
});

export const LIGHT_KINDS = [lightSources, eveningShadow, sunAndShadow, mirrorApproach];

export const SHADOW_KINDS = [
  lightSources,
  sunAndShadow,
  mirrorApproach,
  calculation('mirror-image', [1], UNIT.cm, ({ int }) => {
    const distance = int(12, 95);
    return {
      ask: say(
        `Şam müstəvi güzgüdən ${distance} sm aralıdır. Şamla onun xəyalı arasında məsafə nə qədərdir?`,
        `A candle is ${distance} cm from a flat mirror. How far is it from its image?`,
        `Свеча стоит в ${distance} см от плоского зеркала. Каково расстояние от свечи до её изображения?`,
      ),
      why: say(
        'Xəyal güzgünün arxasında eyni məsafədədir',
        'The image is just as far behind the mirror',
        'Изображение находится на таком же расстоянии за зеркалом',
      ),
      work: `2 * ${distance}`,
      slips: [distance, distance / 2, distance * 3],
    };
  }),
  calculation('tree-by-shadow', [4, 5], UNIT.m, ({ int }) => {
    const [pole, shadow, times] = [int(2, 4), int(1, 6), int(2, 7)];
    if (pole === shadow) return null;
    return {
      ask: say(
        `Hündürlüyü ${pole} m olan dirəyin kölgəsi ${shadow} m, həmin anda ağacın kölgəsi ${shadow * times} m-dir. Ağacın hündürlüyü nə qədərdir?`,
        `A ${pole} m pole casts a ${shadow} m shadow. At the same moment a tree’s shadow is ${shadow * times} m. How tall is the tree?`,
        `Столб высотой ${pole} м даёт тень ${shadow} м. В тот же момент тень дерева — ${shadow * times} м. Какова высота дерева?`,
      ),
      why: say(
        'Kölgə neçə dəfə uzundursa, ağac da o qədər dəfə hündürdür',
        'The tree is as many times taller as its shadow is longer',
        'Дерево во столько же раз выше, во сколько длиннее его тень',
      ),
      work: `${shadow * times} / ${shadow} * ${pole}`,
      slips: [shadow * times + pole - shadow, shadow * times, times],
    };
  }),
];

export const SOUND_KINDS = [
  contest('string-pitch', [1, 2], {
    unit: UNIT.cm,
    range: [20, 70],
    setting: say(
      'Uşaqların simləri yalnız uzunluğu ilə fərqlənir, eyni cür dartılıb:',
      'The children’s strings are equally tight and differ only in length:',
      'Струны у детей натянуты одинаково и отличаются только длиной:',
    ),
    least: say(
      'Kimin simi ən zil səslənir?',
      'Whose string gives the highest note?',
      'Чья струна звучит выше всех?',
    ),
    most: say(
      'Kimin simi ən bəm səslənir?',
      'Whose string gives the lowest note?',
      'Чья струна звучит ниже всех?',
    ),
    why: say(
      'Sim qısa olduqca daha tez titrəyir və səsi zil olur.',
      'A shorter string vibrates faster and sounds higher.',
      'Чем короче струна, тем чаще она колеблется и тем выше звук.',
    ),
  }),
  calculation('thunder-distance', [2, 3], UNIT.km, ({ int }) => {
    const delay = int(2, 16, 3);
    return {
      ask: say(
        `Göy gurultusu şimşəkdən ${delay} san sonra eşidildi. Səs 3 saniyədə 1 km gedir. Şimşək nə qədər uzaqda çaxıb?`,
        `Thunder comes ${delay} s after the flash. Sound needs 3 s for 1 km. How far away was the lightning?`,
        `Гром слышен через ${delay} с после вспышки. Звук за 3 с проходит 1 км. Как далеко была молния?`,
      ),
      why: say(
        'İşıq demək olar ki, dərhal çatır, gecikmə səsin yol vaxtıdır',
        'Light arrives almost at once, so the delay is the sound’s travel time',
        'Свет приходит почти сразу, поэтому задержка — это время пути звука',
      ),
      work: `${delay} / 3`,
      slips: [delay, delay * 3, delay - 3],
    };
  }),
  calculation('string-vibrations', [3, 4], UNIT.none, ({ int }) => {
    const [rate, first, second] = [int(5, 15, 10), int(2, 4), int(5, 8)];
    return {
      ask: say(
        `Sim ${first} saniyədə ${rate * first} dəfə titrəyir. O, ${second} saniyədə neçə dəfə titrəyər?`,
        `In ${first} s a string vibrates ${rate * first} times. How many times does it vibrate in ${second} s?`,
        `За ${first} с струна совершает ${rate * first} колебаний. Сколько колебаний она совершит за ${second} с?`,
      ),
      why: say(
        'Əvvəl bir saniyədəki sayı tapırıq',
        'First find the count for one second',
        'Сначала находим число колебаний за секунду',
      ),
      work: `${rate * first} / ${first} * ${second}`,
      slips: [rate, rate * first * second, rate * (second - first)],
    };
  }),
  calculation('echo-distance', [5], UNIT.m, ({ int, grade }) => {
    const [delay, speed] = [int(2, grade < 4 ? 6 : 8), int(33, 35, 10)];
    return {
      ask: say(
        `Qayadan əks-səda ${delay} san sonra qayıtdı. Səs saniyədə ${speed} m gedir. Qaya nə qədər uzaqdadır?`,
        `An echo returns from a cliff after ${delay} s. Sound travels ${speed} m each second. How far is the cliff?`,
        `Эхо от скалы вернулось через ${delay} с. Звук проходит ${speed} м за секунду. Каково расстояние до скалы?`,
      ),
      why: say(
        'Səs yolu iki dəfə gedir, qayaya və geriyə',
        'The sound goes there and back',
        'Звук проходит путь туда и обратно',
      ),
      work: `${speed} * ${delay} / 2`,
      slips: [speed * delay, speed * delay * 2, speed],
    };
  }),
];
