import {
  FIND_SURFACE,
  FIND_VOLUME,
  inCm,
  math,
  piIn,
  positive,
  rightTriangle,
  ruForm,
  say,
  sentences,
  template,
  UNITS,
  worked,
} from '../writing';

const [area, volume] = [piIn(UNITS.cm2), piIn(UNITS.cm3)];
const LATERAL = say(
  'Yan səthinin sahəsini tap.',
  'Find its lateral surface area.',
  'Найди площадь его боковой поверхности.',
);

const cylinder = (r: number, h: number) =>
  say(
    `Silindrin radiusu ${r} sm, hündürlüyü ${h} sm-dir.`,
    `A cylinder has radius ${r} cm and height ${h} cm.`,
    `Радиус цилиндра равен ${r} см, а высота — ${h} см.`,
  );
const cone = (r: number, h: number) =>
  say(
    `Konusun radiusu ${r} sm, hündürlüyü ${h} sm-dir.`,
    `A cone has radius ${r} cm and height ${h} cm.`,
    `Радиус конуса равен ${r} см, а высота — ${h} см.`,
  );
const slantCone = (r: number, l: number) =>
  say(
    `Konusun radiusu ${r} sm, doğuranı ${l} sm-dir.`,
    `A cone has radius ${r} cm and slant height ${l} cm.`,
    `Радиус конуса равен ${r} см, а образующая — ${l} см.`,
  );
const frustum = (r: number, wide: number, h: number) =>
  say(
    `Kəsik konusun oturacaqlarının radiusları ${r} sm və ${wide} sm, hündürlüyü ${h} sm-dir.`,
    `A frustum of a cone has base radii ${r} cm and ${wide} cm, and height ${h} cm.`,
    `Радиусы оснований усечённого конуса равны ${r} см и ${wide} см, а высота — ${h} см.`,
  );

const cylinderSurface = template('s-cylinder-surface', [1, 2], (dice, level) => {
  const [r, h] = [dice.int(2, 10), dice.int(3, 12)];
  const [side, total] = [2 * r * h, 2 * r * (h + r)];
  return {
    question: sentences(cylinder(r, h), level === 1 ? LATERAL : FIND_SURFACE),
    ...positive(
      level === 1 ? side : total,
      [r * h, r * r * h, side + r * r, level === 1 ? total : side],
      area,
    ),
    explanation:
      level === 1
        ? worked(
            'Yan səthin açılışı tərəfləri oturacaq çevrəsi və hündürlük olan düzbucaqlıdır',
            'The side unrolls into a rectangle, the circumference by the height',
            'Развёртка боковой поверхности — прямоугольник со сторонами, равными длине окружности и высоте',
            math`2\pi \cdot ${r} \cdot ${h} = ${side}\pi`,
          )
        : worked(
            'Yan səthə iki oturacağı əlavə edirik',
            'Add the two bases to the side',
            'К боковой поверхности прибавляем два основания',
            math`2\pi rh + 2\pi r^{2} = ${side}\pi + ${2 * r * r}\pi = ${total}\pi`,
          ),
  };
});

const coneSurface = template('s-cone-surface', [1, 3], (dice, level) => {
  const [r, h, whole] = level === 3 ? rightTriangle(dice) : [dice.int(2, 9), 0, 0];
  const l = whole || r + dice.int(1, 8);
  const result = level === 1 ? r * l : r * (l + r);
  return {
    question: sentences(
      level === 3 ? cone(r, h) : slantCone(r, l),
      level === 1 ? LATERAL : FIND_SURFACE,
    ),
    ...positive(
      result,
      [level === 1 ? r * (l + r) : r * l, 2 * r * l, r * (h + r), r * l + 2 * r * r],
      area,
    ),
    explanation:
      level === 1
        ? worked(
            'Konusun yan səthi radius və doğuranla tapılır',
            'The side of a cone depends on its radius and slant height',
            'Боковую поверхность конуса находим по радиусу и образующей',
            math`\pi rl = \pi \cdot ${r} \cdot ${l} = ${result}\pi`,
          )
        : worked(
            'Yan səthə oturacağı əlavə edirik',
            'Add the base to the side',
            'К боковой поверхности прибавляем основание',
            ...(level === 3 ? [math`l = \sqrt{${r}^{2} + ${h}^{2}} = ${l}`] : []),
            math`\pi rl + \pi r^{2} = ${r * l}\pi + ${r * r}\pi = ${result}\pi`,
          ),
  };
});

const axialSection = template('s-axial-section', [2, 3], (dice, level) => {
  const [r, h] = [dice.int(2, 9), dice.int(3, 14)];
  const [base, isCone] = [math`${r * r}\pi`, level === 3];
  const result = isCone ? r * h : 2 * r * h;
  return {
    question: say(
      `${isCone ? 'Konusun' : 'Silindrin'} oturacağının sahəsi ${base}, hündürlüyü isə ${h} olarsa, ox kəsiyinin sahəsini tap.`,
      `A ${isCone ? 'cone' : 'cylinder'} has base area ${base} and height ${h}. Find the area of its section through the axis.`,
      `Площадь основания ${isCone ? 'конуса' : 'цилиндра'} равна ${base}, а высота равна ${h}. Найди площадь осевого сечения.`,
    ),
    ...positive(result, [result / 2, result * 2, r * r * h]),
    explanation: isCone
      ? worked(
          'Ox kəsiyi oturacağı diametr olan üçbucaqdır',
          'The section is a triangle standing on a diameter',
          'Осевое сечение — треугольник, основание которого равно диаметру',
          math`r = ${r}`,
          math`\frac{${2 * r} \cdot ${h}}{2} = ${result}`,
        )
      : worked(
          'Ox kəsiyi eni diametr olan düzbucaqlıdır',
          'The section is a rectangle as wide as the diameter',
          'Осевое сечение — прямоугольник, ширина которого равна диаметру',
          math`r = ${r}`,
          math`${2 * r} \cdot ${h} = ${result}`,
        ),
  };
});

const sphereSection = template('s-sphere-section', [3, 4], (dice, level) => {
  const [d, radius] = [dice.int(2, 9), dice.int(5, 14)];
  if (d >= radius) return null;
  const cut = radius * radius - d * d;
  const section = math`${cut}\pi`;
  return level === 3
    ? {
        question: say(
          `Radiusu ${radius} sm olan kürə mərkəzindən ${d} sm məsafədə müstəvi ilə kəsilib. Kəsiyin sahəsini tap.`,
          `A ball of radius ${radius} cm is cut by a plane ${d} cm from its centre. Find the area of the section.`,
          `Шар радиусом ${radius} см пересечён плоскостью на расстоянии ${d} см от центра. Найди площадь сечения.`,
        ),
        ...positive(
          cut,
          [radius ** 2 + d * d, (radius - d) ** 2, radius ** 2, 2 * (radius - d)],
          area,
        ),
        explanation: worked(
          'Kəsik dairədir, radiusunu Pifaqor teoremi verir',
          "The section is a disc, and Pythagoras' theorem gives its radius",
          'Сечение — круг, его радиус находим по теореме Пифагора',
          math`r^{2} = ${radius}^{2} - ${d}^{2} = ${cut}`,
          math`S = ${cut}\pi`,
        ),
      }
    : {
        question: say(
          `Kürənin mərkəzindən ${d} sm məsafədəki kəsiyinin sahəsi ${section} sm²-dir. Kürənin səthinin sahəsini tap.`,
          `A section of a ball ${d} cm from its centre has area ${section} cm². Find the surface area of the ball.`,
          `Площадь сечения шара, удалённого от центра на ${d} см, равна ${section} см². Найди площадь поверхности шара.`,
        ),
        ...positive(
          4 * radius ** 2,
          [4 * cut, radius ** 2, 2 * radius ** 2, 4 * (radius + 1) ** 2],
          area,
        ),
        explanation: worked(
          'Əvvəlcə Pifaqor teoremi ilə kürənin radiusunu tapırıq',
          "First find the ball's radius by Pythagoras' theorem",
          'Сначала находим радиус шара по теореме Пифагора',
          math`R^{2} = ${cut} + ${d}^{2} = ${radius ** 2}`,
          math`S = 4\pi R^{2} = ${4 * radius ** 2}\pi`,
        ),
      };
});

const coneNet = template('s-cone-net', [4, 5], (dice, level) => {
  const [l, angle] = [
    dice.int(4, 30),
    dice.pick([60, 72, 90, 120, 135, 144, 150, 180, 216, 240, 270, 288]),
  ];
  const r = (l * angle) / 360;
  if (!Number.isInteger(r) || r < 2) return null;
  const rolled = say(
    `Radiusu ${l} sm, mərkəzi bucağı ${angle}° olan sektor bükülərək konusun yan səthi düzəldilib.`,
    `A sector of radius ${l} cm and angle ${angle}° is rolled into the side of a cone.`,
    `Сектор радиусом ${l} см с углом ${angle}° свернули в боковую поверхность конуса.`,
  );
  return {
    question: sentences(
      rolled,
      level === 4
        ? say(
            'Konusun oturacağının radiusunu tap.',
            'Find the radius of its base.',
            'Найди радиус основания конуса.',
          )
        : say(
            'Konusun tam səthinin sahəsini tap.',
            "Find the cone's total surface area.",
            'Найди площадь полной поверхности конуса.',
          ),
    ),
    ...(level === 4
      ? positive(r, [2 * r, l - r, r / 2, l / 2], inCm)
      : positive(r * (r + l), [r * l, l * l, r * l + 2 * r * r, r * l + l * l], area)),
    explanation: worked(
      'Sektorun qövsü oturacağın çevrəsinə, radiusu isə doğurana çevrilir',
      "The sector's arc becomes the rim of the base, and its radius the slant height",
      'Дуга сектора становится окружностью основания, а его радиус — образующей',
      math`r = ${l} \cdot \frac{${angle}}{360} = ${r}`,
      ...(level === 5
        ? [math`\pi r(r + l) = \pi \cdot ${r} \cdot ${r + l} = ${r * (r + l)}\pi`]
        : []),
    ),
  };
});

const frustumSurface = template('s-frustum-surface', [4, 5], (dice, level) => {
  const [[gap, h, l], r] = [rightTriangle(dice, 17), dice.int(2, 8)];
  const wide = r + gap;
  const [side, bases] = [(r + wide) * l, r * r + wide * wide];
  return {
    question: sentences(frustum(r, wide, h), level === 4 ? LATERAL : FIND_SURFACE),
    ...positive(
      level === 4 ? side : side + bases,
      [
        (r + wide) * h + (level === 4 ? 0 : bases),
        side + wide * wide,
        level === 4 ? gap * l : side,
        2 * side,
      ],
      area,
    ),
    explanation: worked(
      'Doğuran katetləri hündürlük və radiusların fərqi olan üçbucağın hipotenuzudur',
      'The slant height is the hypotenuse over the height and the difference of the radii',
      'Образующая — гипотенуза треугольника, катеты которого равны высоте и разности радиусов',
      math`l = \sqrt{${h}^{2} + ${gap}^{2}} = ${l}`,
      math`\pi(R + r)l = ${side}\pi`,
      ...(level === 5
        ? [math`${side}\pi + ${r * r}\pi + ${wide * wide}\pi = ${side + bases}\pi`]
        : []),
    ),
  };
});

const cylinderVolume = template('s-cylinder-volume', [1, 2], (dice, level) => {
  const [r, h] = [dice.int(2, 9), dice.int(2, 12)];
  if (r === h) return null;
  return {
    question:
      level === 1
        ? sentences(cylinder(r, h), FIND_VOLUME)
        : say(
            `Tərəfləri ${r} sm və ${h} sm olan düzbucaqlı ${h} sm uzunluqlu tərəfi ətrafında fırlanır. Alınan cismin həcmini tap.`,
            `A rectangle with sides ${r} cm and ${h} cm rotates about its ${h} cm side. Find the volume of the solid formed.`,
            `Прямоугольник со сторонами ${r} см и ${h} см вращается вокруг стороны длиной ${h} см. Найди объём тела вращения.`,
          ),
    ...positive(r * r * h, [h * h * r, 2 * r * h, r * h, (r * r * h) / 3], volume),
    explanation: worked(
      `Silindrin radiusu ${r}, hündürlüyü ${h} olduğundan`,
      `The cylinder has radius ${r} and height ${h}`,
      `Радиус цилиндра равен ${r}, а высота равна ${h}`,
      math`V = \pi r^{2}h = \pi \cdot ${r * r} \cdot ${h} = ${r * r * h}\pi`,
    ),
  };
});

const coneVolume = template('s-cone-volume', [2, 3], (dice, level) => {
  const [r, h, l] = level === 3 ? rightTriangle(dice, 30) : [dice.int(2, 10), dice.int(3, 15), 0];
  const result = (r * r * h) / 3;
  if (!Number.isInteger(result)) return null;
  return {
    question: sentences(level === 3 ? slantCone(r, l) : cone(r, h), FIND_VOLUME),
    ...positive(result, [3 * result, (r * r * l) / 3, (r * h * h) / 3, r * h], volume),
    explanation: worked(
      'Konusun həcmi oturacağın sahəsi ilə hündürlüyün hasilinin üçdə biridir',
      'The volume of a cone is a third of its base area times its height',
      'Объём конуса равен трети произведения площади основания на высоту',
      ...(level === 3 ? [math`h = \sqrt{${l}^{2} - ${r}^{2}} = ${h}`] : []),
      math`V = \frac{\pi \cdot ${r * r} \cdot ${h}}{3} = ${result}\pi`,
    ),
  };
});

const pouring = template('s-pouring', [3, 4], (dice, level) => {
  const [narrow, wide, unit] =
    level === 3
      ? [1, dice.int(2, 5), dice.int(2, 12)]
      : [dice.int(2, 5), dice.int(3, 8), dice.int(1, 3)];
  const [before, after] = [unit * wide * wide, unit * narrow * narrow];
  if (wide <= narrow || before > 80) return null;
  const [r, other] = level === 3 ? [5, 5 * wide] : [narrow, wide];
  return {
    question: say(
      `Radiusu ${r} sm olan silindrik qabda suyun hündürlüyü ${before} sm-dir. Su radiusu ${other} sm olan boş silindrik qaba töküldü. İndi suyun hündürlüyü nə qədərdir?`,
      `Water stands ${before} cm deep in a cylinder of radius ${r} cm. It is poured into an empty cylinder of radius ${other} cm. How deep is it now?`,
      `В цилиндрическом сосуде радиусом ${r} см уровень воды равен ${before} см. Воду перелили в пустой цилиндрический сосуд радиусом ${other} см. Каким стал уровень?`,
    ),
    ...positive(after, [(before * narrow) / wide, after / 2, before - other + r], inCm),
    explanation: worked(
      'Suyun həcmi dəyişmir',
      'The volume of water stays the same',
      'Объём воды не меняется',
      math`\pi \cdot ${r}^{2} \cdot ${before} = \pi \cdot ${other}^{2} \cdot h`,
      math`h = ${after}`,
    ),
  };
});

const melting = template('s-melting', [4, 5], (dice, level) => {
  const [small, r, h] = [dice.int(1, 3), dice.int(2, 12), dice.int(3, 24)];
  const isCone = level === 5;
  const count = (r * r * h * (isCone ? 1 : 3)) / (4 * small ** 3);
  if (!Number.isInteger(count) || count < 4 || count > 300) return null;
  return {
    question: say(
      `Radiusu ${r} sm, hündürlüyü ${h} sm olan metal ${isCone ? 'konus' : 'silindr'} əridilib, radiusu ${small} sm olan kürəciklər tökülür. İtki olmasa, neçə kürəcik alınar?`,
      `A metal ${isCone ? 'cone' : 'cylinder'} of radius ${r} cm and height ${h} cm is recast into balls of radius ${small} cm, with no loss. How many balls are made?`,
      `Металлический ${isCone ? 'конус' : 'цилиндр'} радиусом ${r} см и высотой ${h} см без потерь переплавили в шарики радиусом ${small} см. Сколько получилось шариков?`,
    ),
    ...positive(count, [count * 3, count / 3, (count * 4) / 3, count * small]),
    explanation: worked(
      'Metalın həcmini bir kürəciyin həcminə bölürük',
      'Divide the volume of the metal by the volume of one ball',
      'Делим объём металла на объём одного шарика',
      math`(${isCone ? '\\frac{1}{3}' : ''}\pi \cdot ${r}^{2} \cdot ${h}) \div (\frac{4}{3}\pi \cdot ${small}^{3}) = ${count}`,
    ),
  };
});

const frustumVolume = template('s-frustum-volume', [4, 4], (dice) => {
  const [r, gap, third] = [dice.int(1, 6), dice.int(1, 5), dice.int(1, 4)];
  const wide = r + gap;
  const result = third * (r * r + r * wide + wide * wide);
  return {
    question: sentences(frustum(r, wide, 3 * third), FIND_VOLUME),
    ...positive(
      result,
      [
        third * (r * r + wide * wide),
        3 * result,
        third * (r + wide) ** 2,
        third * (wide * wide - r * r),
      ],
      volume,
    ),
    explanation: worked(
      'Kəsik konusun həcm düsturuna görə',
      'By the formula for the volume of a frustum',
      'По формуле объёма усечённого конуса',
      math`\frac{\pi h}{3}(R^{2} + Rr + r^{2}) = \frac{${3 * third}\pi}{3}(${wide * wide} + ${r * wide} + ${r * r}) = ${result}\pi`,
    ),
  };
});

const conicalGlass = template('s-conical-glass', [5, 5], (dice) => {
  const [top, bottom] = dice.pick([
    [1, 2],
    [1, 3],
    [2, 3],
    [1, 4],
    [3, 4],
  ] as const);
  const unit = dice.int(2, 20);
  const [held, full] = [unit * top ** 3, unit * bottom ** 3];
  if (full > 900) return null;
  const part = math`\frac{${top}}{${bottom}}`;
  return {
    question: say(
      `Təpəsi aşağı olan konusşəkilli qabda ${held} ml su var. Suyun səviyyəsi qabın hündürlüyünün ${part} hissəsinə çatır. Qabı doldurmaq üçün daha neçə millilitr su lazımdır?`,
      `A conical vessel, point down, holds ${held} ml of water, which reaches ${part} of its height. How many more millilitres will fill it?`,
      `В сосуде в форме конуса вершиной вниз ${held} мл воды, её уровень достигает ${part} высоты. Сколько миллилитров нужно долить, чтобы наполнить сосуд?`,
    ),
    ...positive(full - held, [
      full,
      (held * bottom) / top - held,
      (held * bottom ** 2) / top ** 2 - held,
      full + held,
    ]),
    explanation: worked(
      'Oxşar konusların həcmləri hündürlüklərinin kubları nisbətindədir',
      'Volumes of similar cones are in the ratio of the cubes of their heights',
      'Объёмы подобных конусов относятся как кубы высот',
      math`${held} \div \frac{${top ** 3}}{${bottom ** 3}} = ${full}`,
      math`${full} - ${held} = ${full - held}`,
    ),
  };
});

const scaling = template('s-cylinder-scaling', [2, 3], (dice, level) => {
  const [wider, taller] = [dice.int(2, 6), dice.int(2, 9)];
  const result = level === 2 ? wider * wider * taller : (wider * wider) / taller;
  if (!Number.isInteger(result) || result === 1) return null;
  const ruTimes = (count: number) => `в ${count} ${ruForm(count, 'раз', 'раза', 'раз')}`;
  return {
    question: say(
      `Silindrin radiusu ${wider} dəfə artırıldı, hündürlüyü isə ${taller} dəfə ${level === 2 ? 'artırıldı' : 'azaldıldı'}. Həcmi neçə dəfə artdı?`,
      `A cylinder's radius is multiplied by ${wider} and its height is ${level === 2 ? 'multiplied' : 'divided'} by ${taller}. By what factor does its volume grow?`,
      `Радиус цилиндра увеличили ${ruTimes(wider)}, а высоту ${level === 2 ? 'увеличили' : 'уменьшили'} ${ruTimes(taller)}. Во сколько раз увеличился объём?`,
    ),
    ...positive(result, [wider * taller, result / wider, result * wider, wider * wider]),
    explanation: worked(
      'Həcm radiusun kvadratı və hündürlüklə mütənasibdir',
      'Volume is proportional to the square of the radius and to the height',
      'Объём пропорционален квадрату радиуса и высоте',
      math`${wider}^{2} ${level === 2 ? '\\cdot' : '\\div'} ${taller} = ${result}`,
    ),
  };
});

export const ROUND_SURFACE_KINDS = [
  cylinderSurface,
  coneSurface,
  axialSection,
  sphereSection,
  coneNet,
  frustumSurface,
];
export const ROUND_VOLUME_KINDS = [
  cylinderVolume,
  coneVolume,
  scaling,
  pouring,
  melting,
  frustumVolume,
  conicalGlass,
];
