import { ruForm, say, span, tex } from '../../kit';
import { calculation } from '../../physics/calculation';
import { FREE_FALL, given, ICE_MELTING, WATER_HEAT } from '../../physics/school/constants';
import { UNIT } from '../../physics/units';

export const BALANCE_PROBLEMS = [
  calculation('unequal-arms', [2], UNIT.g, ({ int }) => {
    const [short, scale] = [int(2, 4), int(2, 5, 10)];
    const [first, second] = [scale * short ** 2, scale * (short + 1) ** 2];
    return {
      ask: say(
        `Qolları bərabər olmayan yüngül tərəzidə cisim sol gözdə ${first} q, sağ gözdə ${second} q ilə tarazlaşır. Onun əsl kütləsini tap.`,
        `On a light balance with unequal arms, a body balances ${first} g from the left pan and ${second} g from the right pan. Find its true mass.`,
        `На лёгких неравноплечих весах тело на левой чаше уравновешивают ${first} г, а на правой — ${second} г. Найди его истинную массу.`,
      ),
      why: say(
        'Tarazlıq şərtləri $ma = m_1b$ və $mb = m_2a$ olur. Onları vurduqda naməlum qollar ixtisar olunur',
        'The two balances give $ma = m_1b$ and $mb = m_2a$. Multiply them, and the unknown arms cancel',
        'Условия равновесия: $ma = m_1b$ и $mb = m_2a$. Если их перемножить, неизвестные плечи сократятся',
      ),
      work: tex`\sqrt{${first} * ${second}}`,
      slips: [(first + second) / 2, second - first],
    };
  }),
  calculation('walk-in-boat', [3], UNIT.m, ({ int }) => {
    const [person, length, boat] = [int(4, 8, 10), int(3, 6), int(5, 12, 20)];
    return {
      ask: say(
        `${person} kq kütləli adam sükunətdəki ${length} m uzunluqda, ${boat} kq kütləli qayığın bir ucundan o birinə keçir. Suyun müqaviməti yoxdursa, qayıq nə qədər yerini dəyişər?`,
        `A ${person} kg person walks the whole ${length} m of a ${boat} kg boat that was at rest. With no water resistance, how far does the boat move?`,
        `Человек массой ${person} кг проходит всю длину ${length} м покоившейся лодки массой ${boat} кг. На сколько сместится лодка, если сопротивления воды нет?`,
      ),
      why: say(
        'Xarici üfüqi qüvvə yoxdur, kütlə mərkəzi yerində qalır. Qayıq $x$, adam $L - x$ qədər yerini dəyişir və $Mx = m(L - x)$',
        'With no outside horizontal force, the centre of mass stays put. The boat moves $x$ and the person $L - x$, so $Mx = m(L - x)$',
        'Внешних горизонтальных сил нет, и центр масс остаётся на месте. Лодка смещается на $x$, человек — на $L - x$, поэтому $Mx = m(L - x)$',
      ),
      work: `${person} * ${length} / (${person} + ${boat})`,
      slips: [(person * length) / boat, (boat * length) / (person + boat), length / 2],
    };
  }),
  calculation('overhanging-books', [5], UNIT.cm, ({ int }) => {
    const [count, length] = [int(3, 4), int(2, 4, 12)];
    return {
      ask: say(
        `Uzunluğu ${length} sm olan ${count} eyni bircins lövhə masanın kənarında bir-birinin üstünə, hər qatda biri olmaqla qoyulur. Üstdəki lövhə masadan ən çoxu nə qədər çıxa bilər? Hər lövhə altdakından irəli çıxır.`,
        `Identical uniform ${length} cm boards, ${count} in all, are stacked one per layer at a table’s edge, each jutting past the one below. How far at most can the top one reach past the edge?`,
        `Одинаковые однородные доски длиной ${length} см (всего ${count}) кладут стопкой на край стола, по одной в слое, и каждая выступает над нижней. На сколько самое большее верхняя выйдет за край?`,
      ),
      why: say(
        'Yuxarıdan başlayırıq: üstdəki $k$ lövhənin kütlə mərkəzi dayağın düz kənarında olmalıdır. Bu, hər dəfə $L/(2k)$ qədər çıxıntı verir',
        'Work from the top: the centre of mass of the top $k$ boards must lie right on the edge below them. That step adds $L/(2k)$',
        'Идём сверху: центр масс верхних $k$ досок должен лежать точно над краем опоры. Такой шаг добавляет $L/(2k)$',
      ),
      work: span(1, count)
        .map((boards) => `${length} / ${2 * boards}`)
        .join(' + '),
      slips: [length * (1 - 0.5 ** count), length / 2, length, (length * count) / 2],
    };
  }),
  calculation('hanging-chain', [3], UNIT.joule, ({ int }) => {
    const [length, hanging] = [int(4, 6), int(1, 3)];
    const mass = int(2, 4, length);
    if (hanging === 1) return null;
    return {
      ask: given(
        say(
          `Uzunluğu ${length} m, kütləsi ${mass} kq olan bircins zəncirin ${hanging} m hissəsi hamar meydançadan sallanır. Onu tam yuxarı çəkmək üçün ən azı nə qədər iş lazımdır?`,
          `A uniform chain is ${length} m long with a mass of ${mass} kg, and ${hanging} m of it hangs off a smooth platform. What is the least work that pulls it all up?`,
          `Однородная цепь длиной ${length} м и массой ${mass} кг свисает с гладкой площадки на ${hanging} м. Какая наименьшая работа нужна, чтобы втянуть её целиком?`,
        ),
        FREE_FALL,
      ),
      why: say(
        `Qüvvə dəyişir, ona görə enerjidən istifadə edirik. Yalnız sallanan ${(mass * hanging) / length} kq qalxır, onun kütlə mərkəzi isə sallanan hissənin ortasındadır`,
        `The force varies, so use energy. Only the hanging ${(mass * hanging) / length} kg rises, and its centre of mass is halfway down the hanging part`,
        `Сила меняется, поэтому считаем через энергию. Поднимаются только свисающие ${(mass * hanging) / length} кг, а их центр масс находится посередине свисающей части`,
      ),
      work: `${(mass * hanging) / length} * 10 * ${hanging / 2}`,
      slips: [(mass * 10 * hanging ** 2) / length, mass * 5 * hanging, mass * 10 * hanging],
    };
  }),
  calculation('weight-overboard', [4], UNIT.mm, ({ int, pick }) => {
    const [area, mass, density] = [pick([0.2, 0.25, 0.5]), int(1, 4, 4), pick([2, 4, 8])];
    return {
      ask: say(
        `Sahəsi ${area} m² olan şaquli divarlı çəndə qayıq üzür. Ondakı ${mass} kq kütləli, sudan ${density} dəfə sıx yükü suya atdılar. Səviyyə nə qədər enər? Suyun sıxlığı 1000 kq/m³-dir.`,
        `A toy boat floats in a straight-sided tank of area ${area} m². Its ${mass} kg load, ${density} times as dense as water, is dropped overboard. How far does the level fall? Water’s density is 1000 kg/m³.`,
        `В баке с вертикальными стенками площадью ${area} м² плавает лодочка. Её груз массой ${mass} кг, который в ${density} ${ruForm(density, 'раз', 'раза', 'раз')} плотнее воды, бросили в воду. На сколько опустится уровень? Плотность воды 1000 кг/м³.`,
      ),
      why: say(
        `Qayıqda yük öz kütləsi qədər (${mass} l), dibdə isə yalnız öz həcmi qədər (${mass / density} l) su sıxışdırır. Bir kvadrat metrə bir litr bir millimetr edir`,
        `Afloat, the load displaces its mass of water (${mass} L); sunk, only its volume (${mass / density} L). A litre over a square metre is a millimetre`,
        `В лодке груз вытесняет воду по своей массе (${mass} л), а на дне — лишь по объёму (${mass / density} л). Литр на квадратный метр даёт миллиметр`,
      ),
      work: `(${mass} - ${mass / density}) / ${area}`,
      slips: [mass / area, mass / density / area, (mass + mass / density) / area],
    };
  }),
  calculation('ice-left-over', [3], UNIT.g, ({ int }) => {
    const [ice, water, warmth] = [int(5, 9, 100), int(1, 3, 550), int(1, 3, 10)];
    const melted = Math.round((water * 4.2 * warmth) / 330);
    return {
      ask: given(
        say(
          `Termosa ərimə temperaturunda ${ice} q buz və ${water} q su (${warmth} °C) qoyuldu. Tarazlıqda nə qədər buz qalar?`,
          `${ice} g of ice at its melting point and ${water} g of water at ${warmth} °C are put in a flask that loses no heat. How much ice is left in the end?`,
          `В термос поместили ${ice} г льда при температуре плавления и ${water} г воды при ${warmth} °C. Сколько льда останется в равновесии?`,
        ),
        WATER_HEAT,
        ICE_MELTING,
      ),
      why: say(
        `Buz qaldıqca son temperatur sıfırdır. Su sıfıradək soyuyaraq yalnız ${melted} q buzu əridə bilir`,
        `While ice remains, the final temperature is zero. Cooling to zero, the water can melt only ${melted} g`,
        `Пока остаётся лёд, конечная температура равна нулю. Остывая до нуля, вода может растопить лишь ${melted} г`,
      ),
      work: `${ice} - ${water} * 4.2 * ${warmth} / 330`,
      slips: [melted, ice],
      atMost: ice,
    };
  }),
];
