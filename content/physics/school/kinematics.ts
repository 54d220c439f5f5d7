import { azOrdinal, enOrdinal, say, tex, tidy } from '../../kit';
import { calculation } from '../calculation';
import { UNIT } from '../units';
import { FREE_FALL, given } from './constants';

export const ACCELERATION_KINDS = [
  calculation('acceleration', [1], UNIT.mPerS2, ({ int }) => {
    const [from, time] = [int(2, 12), int(2, 8)];
    const to = from + int(1, 8, time / 2);
    return {
      ask: say(
        `Avtomobilin sürəti ${from} m/san idi və bərabər artaraq ${to} m/san oldu. Bu, ${time} san çəkdi. Təcili tap.`,
        `A car speeds up steadily from ${from} m/s to ${to} m/s in ${time} s. Find its acceleration.`,
        `Автомобиль равноускоренно разогнался с ${from} м/с до ${to} м/с за ${time} с. Найди ускорение.`,
      ),
      why: say(
        'Sürətin dəyişməsini zamana bölürük',
        'Divide the change in speed by the time',
        'Делим изменение скорости на время',
      ),
      work: `(${to} - ${from}) / ${time}`,
      slips: [to / time, (to + from) / time, to - from],
    };
  }),
  calculation('accelerated-distance', [2, 3], UNIT.m, ({ int }) => {
    const [speed, rate, time] = [int(2, 12), int(1, 4), int(3, 8)];
    return {
      ask: say(
        `Başlanğıc sürəti ${speed} m/san olan cisim ${rate} m/san² təcillə sürətlənir. O, ${time} saniyədə nə qədər yol gedər?`,
        `A body starts at ${speed} m/s and speeds up at ${rate} m/s². How far does it go in ${time} s?`,
        `Тело с начальной скоростью ${speed} м/с разгоняется с ускорением ${rate} м/с². Какой путь оно пройдёт за ${time} с?`,
      ),
      why: say(
        '$s = v_0t + at^2/2$ düsturuna görə',
        'By $s = v_0t + at^2/2$',
        'По формуле $s = v_0t + at^2/2$',
      ),
      work: `${speed} * ${time} + ${rate} * ${time}^{2} / 2`,
      slips: [speed * time + rate * time ** 2, speed * time, (rate * time ** 2) / 2],
    };
  }),
  calculation('velocity-from-equation', [2, 3], UNIT.mPerS, ({ int }) => {
    const [start, speed, half, time] = [int(2, 20), int(2, 9), int(2, 5), int(2, 6)];
    const motion = `$x = ${start} + ${speed}t + ${half}t^{2}$`;
    return {
      ask: say(
        `Cismin hərəkət tənliyi (BS-də): ${motion}. $t = ${time}$ san anında sürəti tap.`,
        `A body moves by ${motion} (SI units). Find its speed at $t = ${time}$ s.`,
        `Тело движется по закону ${motion} (в СИ). Найди скорость при $t = ${time}$ с.`,
      ),
      why: say(
        'Təcil $t^2$ əmsalının iki mislidir və $v = v_0 + at$',
        'The acceleration is twice the coefficient of $t^2$, and $v = v_0 + at$',
        'Ускорение вдвое больше коэффициента при $t^2$, и $v = v_0 + at$',
      ),
      work: `${speed} + ${2 * half} * ${time}`,
      slips: [speed + half * time, start + speed * time + half * time ** 2, 2 * half * time],
    };
  }),
  calculation('stopping-distance', [4], UNIT.m, ({ int, pick }) => {
    const [speed, delay, rate] = [int(5, 15, 2), pick([0.5, 1, 1.5]), int(2, 8)];
    return {
      ask: say(
        `Avtomobilin sürəti ${speed} m/san-dir. Sürücü maneəni görəndən ${delay} san sonra ${rate} m/san² təcillə tormozlayır. Maneə görünəndən dayananadək gedilən yolu tap.`,
        `A car moves at ${speed} m/s. The driver sees a hazard, reacts in ${delay} s and then brakes at ${rate} m/s². Find the whole stopping distance.`,
        `Скорость автомобиля ${speed} м/с. Заметив помеху, водитель через ${delay} с начинает тормозить с ускорением ${rate} м/с². Найди весь остановочный путь.`,
      ),
      why: say(
        'Reaksiya müddətindəki yola $v^2/(2a)$ tormoz yolunu əlavə edirik',
        'Add the braking distance $v^2/(2a)$ to the reaction distance',
        'К пути за время реакции прибавляем тормозной путь $v^2/(2a)$',
      ),
      work: `${speed} * ${delay} + ${speed}^{2} / ${2 * rate}`,
      slips: [speed ** 2 / (2 * rate), speed * delay + speed ** 2 / rate],
    };
  }),
  calculation('nth-second', [4, 5], UNIT.m, ({ int }) => {
    const [rate, second] = [int(1, 8), int(3, 10)];
    return {
      ask: say(
        `Cisim sükunətdən ${rate} m/san² təcillə hərəkətə başlayır. O, yalnız ${azOrdinal(second)} saniyə ərzində nə qədər yol gedir?`,
        `A body starts from rest at ${rate} m/s². How far does it go during the ${enOrdinal(second)} second alone?`,
        `Тело трогается с места с ускорением ${rate} м/с². Какой путь оно проходит только за ${second}-ю секунду?`,
      ),
      why: say(
        'Bu saniyənin sonunadək və əvvəlinədək gedilən yolların fərqini tapırıq',
        'Subtract the distance at the start of that second from the distance at its end',
        'Из пути к концу этой секунды вычитаем путь к её началу',
      ),
      work: `${rate} * (${second}^{2} - ${second - 1}^{2}) / 2`,
      slips: [(rate * second ** 2) / 2, rate * second, rate * (second - 1)],
    };
  }),
];

export const CURVED_MOTION_KINDS = [
  calculation('centripetal', [1, 2], UNIT.mPerS2, ({ int }) => {
    const [speed, radius] = [int(2, 12, 2), int(2, 20, 5)];
    if (speed ** 2 > 8 * radius) return null;
    return {
      ask: say(
        `Avtomobil ${speed} m/san sürətlə radiusu ${radius} m olan döngəni keçir. Mərkəzəqaçma təcilini tap.`,
        `A car at ${speed} m/s takes a bend of radius ${radius} m. Find its centripetal acceleration.`,
        `Автомобиль на скорости ${speed} м/с проходит поворот радиусом ${radius} м. Найди центростремительное ускорение.`,
      ),
      why: say('$a = v^2/R$ düsturuna görə', 'By $a = v^2/R$', 'По формуле $a = v^2/R$'),
      work: `${speed}^{2} / ${radius}`,
      slips: [speed / radius, speed ** 2 / (2 * radius), radius / speed],
    };
  }),
  calculation('horizontal-throw', [3, 4], UNIT.m, ({ int }) => {
    const [time, speed] = [int(2, 5), int(4, 25)];
    const height = 5 * time ** 2;
    return {
      ask: given(
        say(
          `Daş ${height} m hündürlükdən ${speed} m/san sürətlə üfüqi atılıb. Uçuş məsafəsini tap. Havanın müqaviməti yoxdur.`,
          `A stone is thrown horizontally from a height of ${height} m at ${speed} m/s. Find its range, ignoring air resistance.`,
          `Камень брошен горизонтально с высоты ${height} м со скоростью ${speed} м/с. Найди дальность полёта без учёта сопротивления воздуха.`,
        ),
        FREE_FALL,
      ),
      why: say(
        tex`Üfüqi sürəti $\sqrt{2h/g}$ düşmə müddətinə vururuq`,
        tex`Multiply the horizontal speed by the fall time $\sqrt{2h/g}$`,
        tex`Умножаем горизонтальную скорость на время падения $\sqrt{2h/g}$`,
      ),
      work: tex`${speed} * \sqrt{${2 * height} / 10}`,
      slips: [speed * time ** 2, height, (speed * height) / 10],
    };
  }),
  calculation('projectile-range', [5], UNIT.m, ({ int }) => {
    const [speed, rising] = [int(2, 10, 5), int(0, 1) === 1];
    const [sine, cosine] = rising ? [0.8, 0.6] : [0.6, 0.8];
    const [up, along] = [tidy(speed * sine), tidy(speed * cosine)];
    return {
      ask: given(
        say(
          tex`Top yerdən ${speed} m/san sürətlə üfüqə $\alpha$ bucağı altında atılıb, $\sin\alpha = ${sine}$. Uçuş məsafəsini tap. Havanın müqaviməti yoxdur.`,
          tex`A ball leaves level ground at ${speed} m/s at an angle $\alpha$ above it, with $\sin\alpha = ${sine}$. Find its range, ignoring air resistance.`,
          tex`Мяч брошен с земли со скоростью ${speed} м/с под углом $\alpha$ к горизонту, $\sin\alpha = ${sine}$. Найди дальность полёта без учёта сопротивления воздуха.`,
        ),
        FREE_FALL,
      ),
      why: say(
        `Sürətin üfüqi toplananı ${along} m/san, şaquli toplananı ${up} m/san, uçuş müddəti $2v_y/g$ olur`,
        `The components are ${along} m/s along and ${up} m/s up, and the flight lasts $2v_y/g$`,
        `Проекции скорости: ${along} м/с по горизонтали и ${up} м/с по вертикали, время полёта $2v_y/g$`,
      ),
      work: `${along} * 2 * ${up} / 10`,
      slips: [(along * up) / 10, (speed * up) / 5, up ** 2 / 20],
    };
  }),
];

export const WAVE_KINDS = [
  calculation('frequency', [1], UNIT.hertz, ({ int }) => {
    const time = int(2, 8, 5);
    const count = int(1, 12, 2 * time);
    return {
      ask: say(
        `Cisim ${time} saniyədə ${count} tam rəqs edir. Rəqs tezliyini tap.`,
        `In ${time} s a body makes ${count} full oscillations. Find the frequency.`,
        `За ${time} с тело совершает ${count} полных колебаний. Найди частоту.`,
      ),
      why: say(
        'Tezlik bir saniyədəki rəqslərin sayıdır',
        'Frequency is the number of oscillations per second',
        'Частота — это число колебаний за секунду',
      ),
      work: `${count} / ${time}`,
      slips: [time / count, count - time, (2 * count) / time],
    };
  }),
  calculation('wave-speed', [2, 3], UNIT.mPerS, ({ int }) => {
    const [wavelength, period] = [int(3, 30), int(2, 6)];
    if (wavelength < period || wavelength > 1.5 * period ** 2) return null;
    return {
      ask: say(
        `Xəzərdə qonşu dalğa təpələri arasında məsafə ${wavelength} m, rəqs periodu ${period} san-dir. Dalğanın sürətini tap.`,
        `On the Caspian, neighbouring wave crests are ${wavelength} m apart and the period is ${period} s. Find the wave speed.`,
        `На Каспии расстояние между соседними гребнями волн ${wavelength} м, период — ${period} с. Найди скорость волны.`,
      ),
      why: say(
        'Dalğa bir periodda bir dalğa uzunluğu qədər yol gedir',
        'A wave travels one wavelength in one period',
        'За период волна проходит одну длину волны',
      ),
      work: `${wavelength} / ${period}`,
      slips: [wavelength * period, period / wavelength, (2 * wavelength) / period],
    };
  }),
  calculation('oscillation-path', [3, 4], UNIT.cm, ({ int }) => {
    const [amplitude, period, count] = [int(2, 12), int(2, 4), int(3, 10)];
    return {
      ask: say(
        `Yük ${amplitude} sm amplitud və ${period} san periodla rəqs edir. O, ${period * count} saniyədə nə qədər yol gedir?`,
        `A load oscillates with an amplitude of ${amplitude} cm and a period of ${period} s. What distance does it cover in ${period * count} s?`,
        `Груз колеблется с амплитудой ${amplitude} см и периодом ${period} с. Какой путь он проходит за ${period * count} с?`,
      ),
      why: say(
        'Hər periodda dörd amplitud qədər yol gedilir',
        'Each period covers four amplitudes',
        'За каждый период груз проходит четыре амплитуды',
      ),
      work: `4 * ${amplitude} * ${period * count} / ${period}`,
      slips: [2 * amplitude * count, amplitude * count, 4 * amplitude * count * period],
    };
  }),
  calculation('pendulum-length', [5], UNIT.cm, ({ int }) => {
    const [slow, fast, scale, size] = [int(1, 3), int(2, 5), int(1, 4, 10), int(2, 9)];
    const length = size * slow ** 2;
    if (slow >= fast || length < 8) return null;
    return {
      ask: say(
        `Uzunluğu ${length} sm olan riyazi rəqqas ${fast * scale} rəqs edən müddətdə ikinci rəqqas ${slow * scale} rəqs edir. İkincinin uzunluğunu tap.`,
        `While a ${length} cm simple pendulum makes ${fast * scale} swings, another makes ${slow * scale}. Find the other’s length.`,
        `Пока математический маятник длиной ${length} см совершает ${fast * scale} колебаний, другой совершает ${slow * scale}. Найди длину второго.`,
      ),
      why: say(
        'Uzunluq periodun kvadratı ilə mütənasibdir',
        'Length is proportional to the period squared',
        'Длина пропорциональна квадрату периода',
      ),
      work: `${length} * (${fast * scale} / ${slow * scale})^{2}`,
      slips: [(length * fast) / slow, (length * slow) / fast, (2 * length * fast) / slow],
    };
  }),
];
