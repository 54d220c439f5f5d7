import { say, tex } from '../../kit';
import { calculation } from '../calculation';
import { UNIT } from '../units';
import { FREE_FALL, given } from './constants';

const netAcceleration = calculation('net-acceleration', [1, 2], UNIT.mPerS2, ({ int }) => {
  const [mass, drag] = [int(2, 12), int(2, 15)];
  const pull = drag + int(2, 8, mass);
  return {
    ask: say(
      `Kütləsi ${mass} kq olan arabacığı ${pull} N qüvvə dartır, müqavimət qüvvəsi ${drag} N-dur. Təcili tap.`,
      `A ${mass} kg cart is pulled with ${pull} N against a resistance of ${drag} N. Find its acceleration.`,
      `Тележку массой ${mass} кг тянут с силой ${pull} Н, сила сопротивления ${drag} Н. Найди ускорение.`,
    ),
    why: say(
      'Əvəzləyici qüvvəni kütləyə bölürük',
      'Divide the net force by the mass',
      'Делим равнодействующую на массу',
    ),
    work: `(${pull} - ${drag}) / ${mass}`,
    slips: [pull / mass, (pull + drag) / mass, pull - drag],
  };
});

const liftWeight = calculation('lift-weight', [3, 4], UNIT.newton, ({ int, level }) => {
  const [mass, rate] = [int(8, 18, 5), int(1, 6, 0.5)];
  const isBraking = level === 4;
  const change = isBraking
    ? say('yavaşıyır', 'slows down', 'тормозит')
    : say('sürətlənir', 'speeds up', 'разгоняется');
  return {
    ask: given(
      say(
        `Kütləsi ${mass} kq olan adam liftdədir. Lift yuxarı qalxarkən ${rate} m/san² təcillə ${change.az}. Adam döşəməyə hansı qüvvə ilə təsir edir?`,
        `A ${mass} kg person is in a rising lift that ${change.en} at ${rate} m/s². With what force does the person press on the floor?`,
        `Человек массой ${mass} кг стоит в лифте, который при подъёме ${change.ru} с ускорением ${rate} м/с². С какой силой он давит на пол?`,
      ),
      FREE_FALL,
    ),
    why: isBraking
      ? say(
          'Təcil aşağı yönəlib, ona görə çəki azalır',
          'The acceleration points down, so the force is less',
          'Ускорение направлено вниз, поэтому вес меньше',
        )
      : say(
          'Təcil yuxarı yönəlib, ona görə çəki artır',
          'The acceleration points up, so the force is greater',
          'Ускорение направлено вверх, поэтому вес больше',
        ),
    work: `${mass} * (10 ${isBraking ? '-' : '+'} ${rate})`,
    slips: [mass * (10 + rate), mass * (10 - rate), mass * 10, mass * rate],
  };
});

const slidingFriction = calculation('sliding-friction', [1, 2], UNIT.newton, ({ int }) => {
  const [mass, friction] = [int(2, 30), int(1, 6, 0.1)];
  return {
    ask: given(
      say(
        `${mass} kq kütləli qutu üfüqi döşəmədə sürüşür. Sürtünmə əmsalı: ${friction}. Sürtünmə qüvvəsini tap.`,
        `A ${mass} kg box slides on a level floor with a friction coefficient of ${friction}. Find the friction force.`,
        `Ящик массой ${mass} кг скользит по горизонтальному полу, коэффициент трения ${friction}. Найди силу трения.`,
      ),
      FREE_FALL,
    ),
    why: say(tex`$F = \mu mg$ düsturuna görə`, tex`By $F = \mu mg$`, tex`По формуле $F = \mu mg$`),
    work: `${friction} * ${mass} * 10`,
    slips: [friction * mass, mass * 10, mass / friction],
  };
});

const towedBlocks = calculation('towed-blocks', [5], UNIT.newton, ({ int }) => {
  const [front, back] = [int(1, 9), int(2, 9)];
  const force = int(2, 6, front + back);
  return {
    ask: say(
      `${front} kq və ${back} kq kütləli tirciklər yüngül iplə bağlanıb. Birincini hamar masada ${force} N üfüqi qüvvə dartır. İpin gərilmə qüvvəsini tap.`,
      `Blocks of ${front} kg and ${back} kg are tied by a light string on a smooth table. The first is pulled along with ${force} N. Find the string’s tension.`,
      `Бруски ${front} кг и ${back} кг связаны лёгкой нитью. Первый тянут вдоль гладкого стола с силой ${force} Н. Найди натяжение нити.`,
    ),
    why: say(
      'İp yalnız ikinci tirciyə ümumi təcili verir',
      'The string gives the common acceleration to the second block alone',
      'Нить сообщает общее ускорение только второму бруску',
    ),
    work: `${force} / (${front} + ${back}) * ${back}`,
    slips: [(force * front) / (front + back), force, force / 2],
  };
});

export const NEWTON_KINDS = [
  netAcceleration,
  slidingFriction,
  liftWeight,
  towedBlocks,
  calculation('gravity-at-height', [3, 4], UNIT.newton, ({ int }) => {
    const radii = int(2, 4);
    const weight = int(1, 12, 10 * (radii + 1) ** 2);
    return {
      ask: say(
        `Yer səthində cismə ${weight} N cazibə qüvvəsi təsir edir. Səthdən ${radii} Yer radiusu hündürlükdə bu qüvvə nə qədər olar?`,
        `Gravity pulls a probe with ${weight} N at the Earth’s surface. What is the pull ${radii} Earth radii above the surface?`,
        `У поверхности Земля притягивает зонд с силой ${weight} Н. Какова эта сила на высоте, равной ${radii} радиусам Земли?`,
      ),
      why: say(
        'Qüvvə Yerin mərkəzindən məsafənin kvadratı ilə tərs mütənasibdir',
        'The force falls with the square of the distance from the Earth’s centre',
        'Сила обратно пропорциональна квадрату расстояния от центра Земли',
      ),
      work: `${weight} / (${radii} + 1)^{2}`,
      slips: [weight / radii ** 2, weight / (radii + 1), weight / radii],
    };
  }),
];

export const APPLIED_DYNAMICS_KINDS = [
  netAcceleration,
  slidingFriction,
  liftWeight,
  towedBlocks,
  calculation('humped-bridge', [3, 4], UNIT.newton, ({ int, pick }) => {
    const [mass, speed, radius] = [int(8, 20, 100), int(2, 4, 5), pick([50, 100, 125, 200])];
    const turning = (mass * speed ** 2) / radius;
    return {
      ask: given(
        say(
          `${mass} kq kütləli avtomobil ${speed} m/san sürətlə radiusu ${radius} m olan qabarıq körpünün zirvəsindən keçir. Körpüyə təzyiq qüvvəsini tap.`,
          `A ${mass} kg car at ${speed} m/s crosses the top of a humped bridge of radius ${radius} m. Find its force on the bridge.`,
          `Автомобиль массой ${mass} кг на скорости ${speed} м/с проходит вершину выпуклого моста радиусом ${radius} м. Найди силу давления на мост.`,
        ),
        FREE_FALL,
      ),
      why: say(
        'Mərkəzəqaçma təcili aşağı yönəlib, $N = m(g - v^2/R)$',
        'The centripetal acceleration points down, so $N = m(g - v^2/R)$',
        'Центростремительное ускорение направлено вниз, поэтому $N = m(g - v^2/R)$',
      ),
      work: `${mass} * (10 - ${speed}^{2} / ${radius})`,
      slips: [mass * 10 + turning, mass * 10, turning],
    };
  }),
  calculation('rough-incline', [4, 5], UNIT.mPerS2, ({ int, pick }) => {
    const [[sine, cosine], friction] = [
      pick([
        [0.6, 0.8],
        [0.8, 0.6],
      ] as const),
      int(2, 14, 0.05),
    ];
    return {
      ask: given(
        say(
          tex`Tircik mail müstəvi üzrə aşağı sürüşür: $\sin\alpha = ${sine}$, $\cos\alpha = ${cosine}$, $\mu = ${friction}$. Təcili tap.`,
          tex`A block slides down an incline with $\sin\alpha = ${sine}$, $\cos\alpha = ${cosine}$ and $\mu = ${friction}$. Find its acceleration.`,
          tex`Брусок соскальзывает с наклонной плоскости: $\sin\alpha = ${sine}$, $\cos\alpha = ${cosine}$, $\mu = ${friction}$. Найди ускорение.`,
        ),
        FREE_FALL,
      ),
      why: say(
        tex`Sürtünmə hərəkətə mane olur, $a = g(\sin\alpha - \mu\cos\alpha)$`,
        tex`Friction opposes the slide, so $a = g(\sin\alpha - \mu\cos\alpha)$`,
        tex`Трение мешает скольжению, поэтому $a = g(\sin\alpha - \mu\cos\alpha)$`,
      ),
      work: `10 * (${sine} - ${friction} * ${cosine})`,
      slips: [10 * sine, 10 * (sine - friction), 10 * (sine + friction * cosine)],
    };
  }),
];

export const MOMENTUM_KINDS = [
  calculation('momentum', [1], UNIT.momentum, ({ int }) => {
    const [mass, speed] = [int(2, 15), int(3, 12)];
    return {
      ask: say(
        `Kütləsi ${mass} kq olan cisim ${speed} m/san sürətlə hərəkət edir. İmpulsunu tap.`,
        `A ${mass} kg body moves at ${speed} m/s. Find its momentum.`,
        `Тело массой ${mass} кг движется со скоростью ${speed} м/с. Найди его импульс.`,
      ),
      why: say(
        'İmpuls kütlə ilə sürətin hasilidir',
        'Momentum is mass times velocity',
        'Импульс равен произведению массы на скорость',
      ),
      work: `${mass} * ${speed}`,
      slips: [(mass * speed ** 2) / 2, (mass * speed) / 2, mass + speed],
    };
  }),
  calculation('sticking-carts', [2, 3], UNIT.mPerS, ({ int }) => {
    const [first, speed, second] = [int(1, 8), int(2, 12), int(2, 9)];
    return {
      ask: say(
        `${first} kq kütləli arabacıq ${speed} m/san sürətlə sükunətdəki ${second} kq kütləli arabacığa dəyib ona ilişir. Onların sürətini tap.`,
        `A ${first} kg cart at ${speed} m/s couples to a ${second} kg cart at rest. Find their common speed.`,
        `Тележка массой ${first} кг на скорости ${speed} м/с сцепляется с неподвижной тележкой массой ${second} кг. Найди их общую скорость.`,
      ),
      why: say(
        'İmpuls saxlanır, kütlələr toplanır',
        'Momentum is conserved and the masses add',
        'Импульс сохраняется, а массы складываются',
      ),
      work: `${first} * ${speed} / (${first} + ${second})`,
      slips: [speed / 2, (first * speed) / second, (second * speed) / (first + second)],
    };
  }),
  calculation('bounce-force', [4, 5], UNIT.newton, ({ int, pick }) => {
    const [mass, before, after, time] = [
      int(1, 6, 0.1),
      int(10, 20),
      int(4, 9),
      pick([0.01, 0.02, 0.05]),
    ];
    return {
      ask: say(
        `${mass} kq kütləli top divara ${before} m/san sürətlə perpendikulyar dəyib ${after} m/san sürətlə geri qayıdır. Zərbə ${time} san çəkir. Orta qüvvəni tap.`,
        `A ${mass} kg ball hits a wall head-on at ${before} m/s and bounces back at ${after} m/s. Contact lasts ${time} s. Find the average force.`,
        `Мяч массой ${mass} кг летит перпендикулярно стене со скоростью ${before} м/с и отскакивает со скоростью ${after} м/с. Удар длится ${time} с. Найди среднюю силу.`,
      ),
      why: say(
        'İstiqamət dəyişir, ona görə impulsun dəyişməsində sürətlər toplanır',
        'The direction reverses, so the speeds add in the change of momentum',
        'Направление меняется, поэтому в изменении импульса скорости складываются',
      ),
      work: `${mass} * (${before} + ${after}) / ${time}`,
      slips: [(mass * (before - after)) / time, (mass * before) / time, (2 * mass * before) / time],
    };
  }),
];

export const ENERGY_KINDS = [
  calculation('kinetic-energy', [1, 2], UNIT.joule, ({ int }) => {
    const [mass, speed] = [int(2, 12), int(3, 12)];
    return {
      ask: say(
        `Kütləsi ${mass} kq olan cismin sürəti ${speed} m/san-dir. Kinetik enerjisini tap.`,
        `A ${mass} kg body moves at ${speed} m/s. Find its kinetic energy.`,
        `Тело массой ${mass} кг движется со скоростью ${speed} м/с. Найди его кинетическую энергию.`,
      ),
      why: say('$E = mv^2/2$ düsturuna görə', 'By $E = mv^2/2$', 'По формуле $E = mv^2/2$'),
      work: `${mass} * ${speed}^{2} / 2`,
      slips: [mass * speed ** 2, mass * speed, (mass * speed) / 2],
    };
  }),
  calculation('height-at-speed', [3, 4], UNIT.m, ({ int }) => {
    const [start, now] = [int(6, 15, 2), int(1, 5, 2)];
    return {
      ask: given(
        say(
          `Top ${start} m/san sürətlə şaquli yuxarı atılıb. Nə qədər qalxanda sürəti ${now} m/san olar? Havanın müqaviməti yoxdur.`,
          `A ball is thrown straight up at ${start} m/s. How far has it risen when its speed is ${now} m/s? Ignore air resistance.`,
          `Мяч брошен вертикально вверх со скоростью ${start} м/с. На сколько он поднимется, когда скорость станет ${now} м/с? Сопротивления воздуха нет.`,
        ),
        FREE_FALL,
      ),
      why: say(
        'Kinetik enerjinin azalması $mgh$ qədərdir',
        'The kinetic energy lost equals $mgh$',
        'Убыль кинетической энергии равна $mgh$',
      ),
      work: `(${start}^{2} - ${now}^{2}) / 20`,
      slips: [(start - now) ** 2 / 20, start ** 2 / 20, (start ** 2 - now ** 2) / 10],
    };
  }),
  calculation('sledge-losses', [5], UNIT.joule, ({ int }) => {
    const [mass, height, speed] = [int(2, 6, 10), int(4, 12), int(4, 8)];
    return {
      ask: given(
        say(
          `${mass} kq kütləli kirşə sükunətdən ${height} m hündürlükdən sürüşür və aşağıda sürəti ${speed} m/san olur. Nə qədər mexaniki enerji itir?`,
          `A ${mass} kg sledge slides from rest down a hill ${height} m high and reaches ${speed} m/s at the foot. How much mechanical energy is lost?`,
          `Сани массой ${mass} кг съезжают из покоя с горки высотой ${height} м и внизу имеют скорость ${speed} м/с. Сколько механической энергии потеряно?`,
        ),
        FREE_FALL,
      ),
      why: say(
        'Yuxarıdakı potensial enerjidən aşağıdakı kinetik enerjini çıxırıq',
        'Take the kinetic energy at the foot from the potential energy at the top',
        'Из потенциальной энергии наверху вычитаем кинетическую внизу',
      ),
      work: `${mass * 10 * height} - ${(mass * speed ** 2) / 2}`,
      slips: [
        mass * 10 * height,
        (mass * speed ** 2) / 2,
        mass * 10 * height + (mass * speed ** 2) / 2,
      ],
    };
  }),
];
