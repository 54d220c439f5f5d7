import { say, sum, UNITS, type DrawnKind } from '../../kit';
import { amounts, miscounted, misscaled, signed, worded } from './amounts';

const DEGREES_PER_HOUR = 15;
const COOLING_PER_KM = 6;
const MM_OF_MERCURY = say('mm c. süt.', 'mmHg', 'мм рт. ст.');

const temperatures = (right: number, mistakes: number[]) => ({
  right: `${right} °C`,
  wrong: [...mistakes, ...miscounted(right, 2)].map((value) => `${value} °C`),
});

export const mapScale: DrawnKind = {
  id: 'map-scale',
  difficulties: [2, 3, 5],
  draw(dice, difficulty) {
    const [kmPerCm, cm] = [dice.pick([2, 3, 4, 5, 10, 20]), dice.int(3, 12)];
    const km = kmPerCm * cm;
    if (difficulty === 3) {
      return {
        question: worded(
          'Xəritədə 1 sm {0} km məsafəni göstərir. Uzunluğu {1} km olan yol xəritədə nə qədər olar? | On a map 1 cm stands for {0} km. A road is {1} km long. How long is it on the map? | На карте в 1 см — {0} км. Какой длины на карте дорога в {1} км?',
          kmPerCm,
          km,
        ),
        ...amounts(cm, [km - kmPerCm, km, ...miscounted(cm)], UNITS.cm),
        explanation: worded(
          'Hər {0} km bir santimetr tutur: {1} : {0} = {2} sm. | Every {0} km takes one centimetre: {1} ÷ {0} = {2} cm. | Каждые {0} км занимают один сантиметр: {1} : {0} = {2} см.',
          kmPerCm,
          km,
          cm,
        ),
      };
    }
    const scale =
      difficulty === 2
        ? worded(
            'Xəritədə 1 sm {0} km məsafəni göstərir. | On a map 1 cm stands for {0} km. | На карте в 1 см — {0} км.',
            kmPerCm,
          )
        : worded(
            'Xəritənin miqyası: {0}. | A map has the scale {0}. | Масштаб карты — {0}.',
            `1 : ${(kmPerCm * 100_000).toLocaleString('en').replaceAll(',', '\u00a0')}`,
          );
    return {
      question: worded(
        '{0} İki kəndin arası xəritədə {1} sm-dir. Həqiqi məsafə nə qədərdir? | {0} Two villages are {1} cm apart on it. What is the real distance? | {0} Между двумя сёлами на ней {1} см. Каково настоящее расстояние?',
        scale,
        cm,
      ),
      ...amounts(km, [km * 10, kmPerCm + cm, km / 10, ...miscounted(km, kmPerCm)], UNITS.km),
      explanation: worded(
        'Xəritədəki 1 sm yerdə {0} km edir (1 km = 100 000 sm). {1} · {0} = {2} km. | 1 cm on the map is {0} km on the ground (1 km = 100 000 cm). {1} × {0} = {2} km. | 1 см на карте — это {0} км на местности (1 км = 100 000 см). {1} · {0} = {2} км.',
        kmPerCm,
        cm,
        km,
      ),
    };
  },
};

export const mountainAir: DrawnKind = {
  id: 'mountain-air',
  difficulties: [3, 5],
  draw(dice, difficulty) {
    const [foot, km] = [dice.int(8, 30), dice.int(2, 8) / 2];
    const drop = km * COOLING_PER_KM;
    // Every option stays at or above zero, as negative numbers are new at this age.
    if (foot < drop + COOLING_PER_KM) return null;
    const rule = worded(
      'Hər 1000 m qalxdıqda hava 6 °C soyuyur. | Air cools by 6 °C for every 1000 m of height. | С подъёмом на каждые 1000 м воздух холоднее на 6 °C.',
    );
    if (difficulty === 3) {
      return {
        question: worded(
          '{0} Dağın ətəyində {1} °C-dir. {2} m yuxarıda temperatur nə qədərdir? | {0} It is {1} °C at the foot of a mountain. What is the temperature {2} m higher? | {0} У подножия горы {1} °C. Какова температура на {2} м выше?',
          rule,
          foot,
          km * 1000,
        ),
        ...temperatures(foot - drop, [foot + drop, foot - COOLING_PER_KM, drop]),
        explanation: worded(
          'Hava {0} · 6 = {1} °C soyuyur: {2} − {1} = {3} °C. | The air cools by {0} × 6 = {1} °C: {2} − {1} = {3} °C. | Воздух остынет на {0} · 6 = {1} °C: {2} − {1} = {3} °C.',
          km,
          drop,
          foot,
          foot - drop,
        ),
      };
    }
    return {
      question: worded(
        '{0} Ətəkdə {1} °C, zirvədə {2} °C-dir. Zirvə ətəkdən nə qədər hündürdür? | {0} It is {1} °C at the foot and {2} °C at the summit. How far above the foot is the summit? | {0} У подножия {1} °C, на вершине {2} °C. На сколько вершина выше подножия?',
        rule,
        foot,
        foot - drop,
      ),
      ...amounts(km * 1000, [drop * 100, ...miscounted(km * 1000, 500)], UNITS.m),
      explanation: worded(
        'Fərq {0} °C-dir. {0} : 6 = {1} km, yəni {2} m. | The difference is {0} °C. {0} ÷ 6 = {1} km, or {2} m. | Разница — {0} °C. {0} : 6 = {1} км, то есть {2} м.',
        drop,
        km,
        km * 1000,
      ),
    };
  },
};

export const dailyTemperature: DrawnKind = {
  id: 'daily-temperature',
  difficulties: [2, 4],
  draw(dice, difficulty) {
    const [night, morning, noon, evening] = [
      dice.int(6, 12),
      dice.int(13, 17),
      dice.int(22, 30),
      dice.int(16, 21),
    ];
    const readings = [night, morning, noon, evening];
    const mean = sum(readings) / readings.length;
    if (!Number.isInteger(mean)) return null;
    const data = worded(
      'Sutka ərzində termometr göstərdi: {0}. | The readings over one day were {0}. | За сутки термометр показал: {0}.',
      readings.map((value) => `${value} °C`).join(', '),
    );
    return difficulty === 2
      ? {
          question: worded(
            '{0} Temperatur amplitudu nə qədərdir? | {0} What is the temperature range? | {0} Какова амплитуда температур?',
            data,
          ),
          ...temperatures(noon - night, [noon + night, evening - night, mean]),
          explanation: worded(
            'Ən yüksək temperaturdan ən alçağını çıxırıq: {0}. | Take the lowest reading from the highest: {0}. | Из наибольшей температуры вычитаем наименьшую: {0}.',
            `${noon} − ${night} = ${noon - night} °C`,
          ),
        }
      : {
          question: worded(
            '{0} Orta sutkalıq temperatur nə qədərdir? | {0} What is the mean temperature? | {0} Какова среднесуточная температура?',
            data,
          ),
          ...temperatures(mean, [noon - night, mean * 2]),
          explanation: worded(
            'Cəmi ölçmələrin sayına bölürük: {0} : 4 = {1} °C. | Divide the total by the number of readings: {0} ÷ 4 = {1} °C. | Сумму делим на число измерений: {0} : 4 = {1} °C.',
            sum(readings),
            mean,
          ),
        };
  },
};

export const localTime: DrawnKind = {
  id: 'local-time',
  difficulties: [2, 3, 4, 5],
  draw(dice, difficulty) {
    const [hours, now] = [dice.int(2, 6), dice.int(9, 14)];
    const degrees = hours * DEGREES_PER_HOUR;
    const turning = worded(
      'Yer saatda 15° dönür: {0} : 15 = {1} saat. | The Earth turns 15° an hour: {0} ÷ 15 = {1} hours. | Земля поворачивается на 15° в час: {0} : 15 = {1} ч.',
      degrees,
      hours,
    );
    if (difficulty === 2) {
      return {
        question: worded(
          'İki məntəqənin coğrafi uzunluq fərqi {0}° olarsa, yerli vaxt fərqi nə qədərdir? | Two places are {0}° of longitude apart. How much do their local times differ? | Разница долгот двух пунктов — {0}°. На сколько различается их местное время?',
          degrees,
        ),
        ...amounts(hours, [degrees / 10, ...miscounted(hours)], UNITS.hour),
        explanation: turning,
      };
    }
    const clocks = (right: number, mistakes: number[]) => ({
      right: `${right}:00`,
      wrong: [...mistakes, ...miscounted(right)]
        .filter((hour) => hour >= 0 && hour < 24)
        .map((hour) => `${hour}:00`),
    });
    if (difficulty === 5) {
      const [offset, flight] = [dice.pick([0, 1, 2, 3, 5, 6, 7, 8]), dice.int(4, 6)];
      const landing = now + flight + offset - 4;
      return landing > 23
        ? null
        : {
            question: worded(
              'Təyyarə Bakıdan (UTC+4) saat {0}:00 olanda qalxır və {1} saat uçur. UTC+{2} qurşağındakı şəhərə enəndə orada saat neçədir? | A plane leaves Baku (UTC+4) at {0}:00 and flies for {1} hours to a city at UTC+{2}. What is the time there when it lands? | Самолёт вылетает из Баку (UTC+4) в {0}:00 и летит {1} ч в город с поясом UTC+{2}. Который там час при посадке?',
              now,
              flight,
              offset,
            ),
            ...clocks(landing, [now + flight, now + flight - offset + 4, now + offset - 4]),
            explanation: worded(
              'Enəndə Bakıda saat {0}:00 olur. Qurşaq fərqi {1} saatdır, deməli, orada saat {2}:00 olur. | On landing it is {0}:00 in Baku. The zones differ by {1} h, so there it is {2}:00. | При посадке в Баку {0}:00. Разница поясов {1} ч, значит, там {2}:00.',
              now + flight,
              signed(offset - 4),
              landing,
            ),
          };
    }
    const shift = difficulty === 3 ? hours : -hours;
    const side = shift > 0 ? say('şərqdə', 'east', 'восточнее') : say('qərbdə', 'west', 'западнее');
    return {
      question: worded(
        'Bir şəhərdə yerli vaxt: {0}:00. Ondan {1}° {2} yerli vaxt neçədir? | The local solar time in a town is {0}:00. What is the local time {1}° further {2}? | Местное время в городе — {0}:00. Каково местное время на {1}° {2}?',
        now,
        degrees,
        side,
      ),
      ...clocks(now + shift, [now - shift, now]),
      explanation: worded(
        '{0} Şərqdə vaxt irəlidə, qərbdə geridədir. Cavab: {1}:00. | {0} Time is ahead in the east and behind in the west, so it is {1}:00. | {0} На востоке время больше, на западе меньше: {1}:00.',
        turning,
        now + shift,
      ),
    };
  },
};

export const airPressure: DrawnKind = {
  id: 'air-pressure',
  difficulties: [3, 4],
  draw(dice, difficulty) {
    const [foot, drop] = [dice.int(148, 152) * 5, dice.int(2, 9) * 10];
    const rule = worded(
      'Hər 10 m qalxdıqda təzyiq 1 mm c. süt. azalır. Ətəkdə təzyiq: {0} mm c. süt. | Pressure falls by 1 mmHg for every 10 m of height. At the foot of a hill it is {0} mmHg. | С подъёмом на 10 м давление падает на 1 мм рт. ст. У подножия оно равно {0} мм рт. ст.',
      foot,
    );
    const explanation = worded(
      '{0} m hündürlüyə {1} mm c. süt. fərq uyğundur: {2}. | A height of {0} m matches a fall of {1} mmHg: {2}. | Высоте {0} м соответствует падение на {1} мм рт. ст.: {2}.',
      drop * 10,
      drop,
      `${foot} − ${drop} = ${foot - drop}`,
    );
    return difficulty === 3
      ? {
          question: worded(
            '{0} {1} m yuxarıda təzyiq nə qədərdir? | {0} What is it {1} m higher? | {0} Каково оно на {1} м выше?',
            rule,
            drop * 10,
          ),
          ...amounts(
            foot - drop,
            [foot + drop, foot - drop / 10, ...miscounted(foot - drop, 10)],
            MM_OF_MERCURY,
          ),
          explanation,
        }
      : {
          question: worded(
            '{0} Zirvədə: {1} mm c. süt. Zirvə ətəkdən nə qədər hündürdür? | {0} At the top it is {1} mmHg. How far above the foot is the top? | {0} На вершине — {1} мм рт. ст. На сколько вершина выше подножия?',
            rule,
            foot - drop,
          ),
          ...amounts(drop * 10, [drop, ...misscaled(drop * 10)], UNITS.m),
          explanation,
        };
  },
};
