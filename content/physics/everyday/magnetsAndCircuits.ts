import { ruForm, say, type DrawnKind } from '../../kit';
import { calculation } from '../calculation';
import { contest, phrases, sorting } from '../reasoning';
import { UNIT } from '../units';

const POLES = phrases(`şimal | north | северный
cənub | south | южный`);
const ENDS = phrases(`Hər ikisi şimal | Both north | Оба северные
Hər ikisi cənub | Both south | Оба южные
Sol şimal, sağ cənub | Left north, right south | Слева северный, справа южный
Sol cənub, sağ şimal | Left south, right north | Слева южный, справа северный`);

const magnetRow: DrawnKind = {
  id: 'magnet-row',
  difficulties: [5],
  draw(dice, _level, grade) {
    const [count, isNorth] = [dice.int(2, grade + 2), dice.chance()];
    const pole = POLES[isNorth ? 0 : 1];
    return pole
      ? {
          question: say(
            `${count} maqnit uc-uca yapışıb. Birincinin sol ucu ${pole.az} qütbüdür. Sonuncunun ucları hansı qütblərdir?`,
            `${count} bar magnets stick end to end. The left end of the first is ${pole.en}. What are the ends of the last one?`,
            `Магниты притянулись в ряд концами, всего их ${count}. Левый полюс первого — ${pole.ru}. Какие полюсы у последнего?`,
          ),
          right: ENDS[isNorth ? 2 : 3] ?? '',
          wrong: ENDS,
          explanation: say(
            `Fərqli qütblər bir-birini çəkir, ona görə hər maqnitin sol ucu ${pole.az} qütbüdür.`,
            `Unlike poles attract, so the left end of every magnet is ${pole.en}.`,
            `Притягиваются разные полюсы, поэтому левый полюс каждого магнита — ${pole.ru}.`,
          ),
        }
      : null;
  },
};

export const MAGNET_KINDS = [
  magnetRow,
  sorting(
    'magnetic-things',
    1,
    {
      ask: say('Maqnit hansını çəkir?', 'Which one does a magnet attract?', 'Что притянет магнит?'),
      why: say(
        'Maqnit dəmiri və poladı çəkir.',
        'A magnet attracts iron and steel.',
        'Магнит притягивает железо и сталь.',
      ),
      items: phrases(`Dəmir mismar | An iron nail | Железный гвоздь
Polad iynə | A steel needle | Стальная игла
Dəmir nal | An iron horseshoe | Железная подкова
Polad sancaq | A steel pin | Стальная булавка
Dəmir qarmaq | An iron hook | Железный крюк`),
    },
    {
      ask: say(
        'Maqnit hansını çəkmir?',
        'Which one does a magnet not attract?',
        'Что магнит не притянет?',
      ),
      why: say(
        'Onda dəmir yoxdur, maqnit onu çəkmir.',
        'It has no iron in it, so a magnet does not pull it.',
        'В этом предмете нет железа, и магнит его не притянет.',
      ),
      items: phrases(`Taxta qaşıq | A wooden spoon | Деревянная ложка
Mis məftil | A copper wire | Медный провод
Rezin top | A rubber ball | Резиновый мяч
Şüşə stəkan | A glass jar | Стеклянная банка
Plastik düymə | A plastic button | Пластиковая пуговица`),
    },
  ),
  contest('magnet-strength', [1], {
    unit: null,
    range: [2, 15],
    setting: say(
      'Uşaqların maqnitləri bu qədər sancaq qaldırdı:',
      'The children’s magnets lifted this many pins:',
      'Магниты детей подняли столько булавок:',
    ),
    least: say(
      'Kimin maqniti ən zəifdir?',
      'Whose magnet is the weakest?',
      'Чей магнит самый слабый?',
    ),
    most: say(
      'Kimin maqniti ən güclüdür?',
      'Whose magnet is the strongest?',
      'Чей магнит самый сильный?',
    ),
    why: say(
      'Maqnit güclü olduqca daha çox sancaq qaldırır.',
      'A stronger magnet lifts more pins.',
      'Чем сильнее магнит, тем больше булавок он поднимет.',
    ),
  }),
  calculation('magnet-catch', [2, 3], UNIT.none, ({ int, top }) => {
    const [nails, buttons, pins] = [int(2, top * 0.4), int(2, top * 0.4), int(2, top * 0.4)];
    return {
      ask: say(
        `Qutuda ${nails} dəmir mismar, ${buttons} plastik düymə və ${pins} polad sancaq var. Maqnit neçə əşyanı çəkər?`,
        `A box has ${nails} iron nails, ${buttons} plastic buttons and ${pins} steel pins. How many will a magnet attract?`,
        `В коробке железные гвозди (${nails}), пластиковые пуговицы (${buttons}) и стальные булавки (${pins}). Сколько предметов притянет магнит?`,
      ),
      why: say(
        'Maqnit dəmiri və poladı çəkir, plastiki isə yox',
        'A magnet attracts iron and steel, but not plastic',
        'Магнит притягивает железо и сталь, но не пластик',
      ),
      work: `${nails} + ${pins}`,
      slips: [nails + buttons + pins, nails, nails + buttons],
    };
  }),
  calculation('magnet-leftovers', [4, 5], UNIT.none, ({ int, top }) => {
    const [total, left, nails] = [int(top * 0.6, top), int(2, top / 4), int(2, top / 4)];
    return {
      ask: say(
        `Dəmir mismar, polad sancaq və taxta muncuq cəmi ${total} dənədir. Maqnit ${left} dənəsini çəkmədi. Mismar ${nails} dənədirsə, neçə sancaq var?`,
        `There are ${total} things: iron nails, steel pins and wooden beads. A magnet leaves ${left} behind. If ${nails} are nails, how many are pins?`,
        `Железных гвоздей, стальных булавок и деревянных бусин всего ${total}. Из них магнит не притянул ${left}. Гвоздей ${nails}. Сколько булавок?`,
      ),
      why: say(
        'Maqnitin çəkmədiyi muncuqlardır. Onları və mismarları çıxırıq',
        'The magnet leaves the beads. Take away the beads and the nails',
        'Магнит не притянул бусины. Вычитаем их и гвозди',
      ),
      work: `${total} - ${left} - ${nails}`,
      slips: [total - left, total - nails, left],
    };
  }),
];

export const conductors = sorting(
  'conductors',
  1,
  {
    ask: say(
      'Dövrədəki boşluğa hansını qoşsaq, lampa yanar?',
      'Which one will light the bulb if it closes a gap in the circuit?',
      'Чем замкнуть разрыв цепи, чтобы лампочка загорелась?',
    ),
    why: say(
      'Metallar cərəyanı keçirir.',
      'Metals conduct electric current.',
      'Металлы проводят ток.',
    ),
    items: phrases(`Mis məftil | A copper wire | Медная проволока
Dəmir mismar | An iron nail | Железный гвоздь
Alüminium folqa | Aluminium foil | Алюминиевая фольга
Gümüş üzük | A silver ring | Серебряное кольцо
Polad açar | A steel key | Стальной ключ`),
  },
  {
    ask: say(
      'Hansı elektrik cərəyanını keçirmir?',
      'Which one does not conduct electric current?',
      'Что не проводит электрический ток?',
    ),
    why: say(
      'Bu material izolyatordur, metallar isə cərəyanı keçirir.',
      'This material is an insulator, while metals conduct.',
      'Этот материал — изолятор, а металлы ток проводят.',
    ),
    items: phrases(`Rezin pozan | A rubber eraser | Резиновый ластик
Şüşə çubuq | A glass rod | Стеклянная палочка
Plastik xətkeş | A plastic ruler | Пластиковая линейка
Quru kağız | Dry paper | Сухая бумага
Quru ipək sap | Dry silk thread | Сухая шёлковая нить`),
  },
);

export const SIMPLE_CIRCUIT_KINDS = [
  conductors,
  calculation('batteries-in-series', [1, 2], UNIT.volt, ({ int, pick }) => {
    const [count, volts] = [int(2, 9), pick([2, 3, 4, 6, 9, 12])];
    return {
      ask: say(
        `Hər biri ${volts} V olan ${count} batareya ardıcıl (müsbət uc mənfi uca) birləşdirilib. Ümumi gərginlik nə qədərdir?`,
        `${count} batteries of ${volts} V each are joined in a row, plus to minus. What is the total voltage?`,
        `Батарейки по ${volts} В соединили в ряд, плюс к минусу. Всего их ${count}. Каково общее напряжение?`,
      ),
      why: say(
        'Ardıcıl birləşmədə gərginliklər toplanır',
        'Voltages in a row add up',
        'Напряжения соединённых в ряд батареек складываются',
      ),
      work: `${count} * ${volts}`,
      slips: [count + volts, volts, (count - 1) * volts],
    };
  }),
  calculation('garland-voltage', [2, 3], UNIT.volt, ({ int }) => {
    const count = int(5, 20);
    const volts = int(2, 12, count);
    return {
      ask: say(
        `Ardıcıl birləşmiş ${count} eyni lampaya ${volts} V gərginlik verilib. Bir lampaya nə qədər düşür?`,
        `A string of ${count} equal bulbs in one loop gets ${volts} V. How much does each bulb get?`,
        `На гирлянду из ${count} одинаковых лампочек, соединённых одна за другой, подали ${volts} В. Сколько приходится на каждую?`,
      ),
      why: say(
        'Eyni lampalar gərginliyi bərabər bölüşür',
        'Equal bulbs share the voltage equally',
        'Одинаковые лампочки делят напряжение поровну',
      ),
      work: `${volts} / ${count}`,
      slips: [volts, volts - count, count],
    };
  }),
  calculation('burnt-out-bulb', [4], UNIT.none, ({ int }) => {
    const [branches, bulbs] = [int(3, 8), int(3, 9)];
    return {
      ask: say(
        `Batareyaya ${branches} ayrı budaq qoşulub, hər birində ardıcıl ${bulbs} lampa var. Bir lampanı açıb çıxardılar. Neçə lampa işıq verir?`,
        `${branches} separate branches are joined to a battery, each with ${bulbs} bulbs in a row. One bulb is taken out. How many stay lit?`,
        `К батарее подключено ${branches} ${ruForm(branches, 'ветвь', 'ветви', 'ветвей')}, в каждой по ${bulbs} ${ruForm(bulbs, 'лампочке', 'лампочки', 'лампочек')} одна за другой. Одну лампочку выкрутили. Сколько лампочек горит?`,
      ),
      why: say(
        'Qırılan budaq tam sönür, qalanları işləyir',
        'The broken branch goes dark, and the others still work',
        'Разорванная ветвь гаснет целиком, остальные работают',
      ),
      work: `(${branches} - 1) * ${bulbs}`,
      slips: [branches * bulbs - 1, branches * (bulbs - 1), branches * bulbs],
    };
  }),
  calculation('reversed-battery', [5], UNIT.volt, ({ int, pick }) => {
    const [count, volts] = [int(4, 10), pick([2, 3, 4, 6, 9, 12])];
    return {
      ask: say(
        `Hər biri ${volts} V olan ${count} batareya ardıcıl düzülüb, amma biri tərs qoyulub. Ümumi gərginlik nə qədərdir?`,
        `${count} batteries of ${volts} V each are in a row, but one is put in backwards. What is the total voltage?`,
        `Батарейки по ${volts} В соединили в ряд. Всего их ${count}, но одну вставили наоборот. Каково общее напряжение?`,
      ),
      why: say(
        'Tərs batareyanın gərginliyi qalanların cəmindən çıxılır',
        'The backwards battery works against the rest',
        'Перевёрнутая батарейка действует против остальных',
      ),
      work: `${count - 1} * ${volts} - ${volts}`,
      slips: [(count - 1) * volts, count * volts, (count - 3) * volts],
    };
  }),
];
