import { CHARACTERS, counted, MANAT, ruDid, say, UNITS } from '../../kit';
import { amount } from './answers';
import { differentRolls, kind, math, nth, worked } from './drafting';

export const shoppingChange = kind('shopping-change', [1, 3], (dice, level) => {
  const who = dice.pick(CHARACTERS);
  const [kilos, price, more, other] = differentRolls(dice, 2, 9);
  const cost = kilos * price + (level > 1 ? more * other : 0);
  const note = cost < 20 ? 20 : cost < 50 ? 50 : 100;
  if (cost >= note) return null;
  const [each, second, paid] = [counted(price, MANAT), counted(other, MANAT), counted(note, MANAT)];
  const also =
    level > 1
      ? say(
          ` və kiloqramı ${second.az} olan ${more} kq üzüm`,
          ` and ${more} kg of grapes at ${second.en} a kilogram`,
          ` и ${more} кг винограда по цене ${second.ru}`,
        )
      : say('', '', '');
  const spent =
    level > 1
      ? math`${kilos} \times ${price} + ${more} \times ${other} = ${cost}`
      : math`${kilos} \times ${price} = ${cost}`;
  return {
    question: say(
      `${who.az} kiloqramı ${each.az} olan ${kilos} kq nar${also.az} aldı və satıcıya ${paid.az} verdi. Satıcı nə qədər pul qaytarmalıdır?`,
      `${who.en} bought ${kilos} kg of pomegranates at ${each.en} a kilogram${also.en}, and handed over ${paid.en}. What is the change?`,
      `${who.ru} ${ruDid(who, 'купил')} ${kilos} кг гранатов по цене ${each.ru} за килограмм${also.ru} и ${ruDid(who, 'дал')} продавцу ${paid.ru}. Какой будет сдача?`,
    ),
    ...amount(note - cost, [cost, note - kilos * price, note - price, note - cost + 10], MANAT),
    explanation: worked(
      'Alışın dəyərini tap və verilən puldan çıx',
      'Find the cost and take it from the money paid',
      'Найди стоимость покупки и вычти её из отданной суммы',
      spent,
      math`${note} - ${cost} = ${note - cost}`,
    ),
  };
});

export const steadySpeed = kind('steady-speed', [1, 3], (dice, level) => {
  const [speed, [hours, later]] = [dice.int(45, 95), differentRolls(dice, 2, 7)];
  const far = speed * hours;
  if (level === 1) {
    return {
      question: say(
        `Qatar ${speed} km/saat sürətlə ${hours} saata neçə kilometr yol gedər?`,
        `How far does a train go in ${hours} hours at ${speed} km/h?`,
        `Какой путь пройдёт поезд за ${hours} ч при скорости ${speed} км/ч?`,
      ),
      ...amount(far, [speed + hours, far + speed, far - speed, far + 10], UNITS.km),
      explanation: worked(
        'Yol sürətlə zamanın hasilidir',
        'Distance is speed times time',
        'Путь равен произведению скорости и времени',
        math`${speed} \times ${hours} = ${far}`,
      ),
    };
  }
  const faster = level === 3 ? 5 * dice.int(1, 3) : 0;
  const pace = faster
    ? say(
        `Sürətini ${faster} km/saat artırsa,`,
        `going ${faster} km/h faster`,
        `увеличив скорость на ${faster} км/ч`,
      )
    : say('Eyni sürətlə', 'at the same speed', 'двигаясь с той же скоростью');
  const right = (speed + faster) * later;
  return {
    question: say(
      `Avtomobil ${hours} saata ${far} km yol getdi. ${pace.az} ${later} saata nə qədər yol gedər?`,
      `A car covered ${far} km in ${hours} hours. How far will it get in ${later} hours ${pace.en}?`,
      `Автомобиль проехал ${far} км за ${hours} ч. Сколько он проедет за ${later} ч, ${pace.ru}?`,
    ),
    ...amount(right, [speed * later + faster, right + speed, right - speed, far + right], UNITS.km),
    explanation: worked(
      'Əvvəlcə sürəti, sonra yolu tap',
      'Find the speed first, then the distance',
      'Сначала найди скорость, затем путь',
      math`${far} \div ${hours} = ${speed}`,
      math`${faster ? `(${speed} + ${faster})` : speed} \times ${later} = ${right}`,
    ),
  };
});

export const twoCyclists = kind('two-cyclists', [3, 5], (dice, level) => {
  const [slow, gain, hours] = [dice.int(8, 15), dice.int(2, 7), dice.int(2, 6)];
  const fast = slow + gain;
  const far = (slow + fast) * hours;
  if (level === 3) {
    return {
      question: say(
        `Aralarında ${far} km olan iki velosipedçi eyni anda qarşı-qarşıya yola düşdü. Sürətləri ${slow} km/saat və ${fast} km/saatdır. Onlar nə qədər vaxtdan sonra görüşəcək?`,
        `Two cyclists ${far} km apart set off towards each other at ${slow} km/h and ${fast} km/h. After how long do they meet?`,
        `Два велосипедиста, между которыми ${far} км, одновременно выехали навстречу друг другу со скоростями ${slow} км/ч и ${fast} км/ч. Через какое время они встретятся?`,
      ),
      ...amount(hours, [2 * hours], UNITS.hour),
      explanation: worked(
        'Qarşı-qarşıya hərəkətdə sürətlər toplanır',
        'When they ride towards each other, their speeds add',
        'При встречном движении скорости складываются',
        math`${far} \div (${slow} + ${fast}) = ${hours}`,
      ),
    };
  }
  if (level === 4) {
    return {
      question: say(
        `Aralarında ${far} km olan iki velosipedçi eyni anda qarşı-qarşıya yola düşdü və ${hours} saatdan sonra görüşdü. Birinin sürəti ${slow} km/saatdır. Digərinin sürətini tap.`,
        `Two cyclists ${far} km apart set off towards each other and meet after ${hours} hours. One rides at ${slow} km/h. How fast is the other?`,
        `Два велосипедиста, между которыми ${far} км, одновременно выехали навстречу друг другу и встретились через ${hours} ч. Скорость одного ${slow} км/ч. Найди скорость другого.`,
      ),
      ...amount(fast, [slow + fast, gain, slow], UNITS.kmPerH),
      explanation: worked(
        'Yaxınlaşma sürətindən məlum sürəti çıx',
        'Take the known speed from the speed at which the gap closes',
        'Из скорости сближения вычти известную скорость',
        math`${far} \div ${hours} - ${slow} = ${fast}`,
      ),
    };
  }
  const [walk, start, chase] = [dice.int(3, 6), dice.int(2, 6), dice.int(1, 3)];
  const ride = walk + (walk * start) / chase;
  if (!Number.isInteger(ride) || ride < 8 || ride > 24) return null;
  return {
    question: say(
      `Turist kənddən ${walk} km/saat sürətlə yola düşdü. ${start} saat sonra onun ardınca ${ride} km/saat sürətlə velosipedçi çıxdı. O, turistə kənddən hansı məsafədə çatacaq?`,
      `A hiker leaves a village at ${walk} km/h. After ${start} hours a cyclist follows at ${ride} km/h. How far from the village does the cyclist catch up?`,
      `Турист вышел из села со скоростью ${walk} км/ч. Через ${start} ч вслед за ним выехал велосипедист со скоростью ${ride} км/ч. На каком расстоянии от села он догонит туриста?`,
    ),
    ...amount(
      ride * chase,
      [walk * start, ride * start, walk * chase, ride * (chase + 1)],
      UNITS.km,
    ),
    explanation: worked(
      `Turist ${walk * start} km irəlidədir, bu məsafə hər saat ${ride - walk} km azalır`,
      `The hiker is ${walk * start} km ahead, and the gap shrinks by ${ride - walk} km each hour`,
      `Турист впереди на ${walk * start} км, и каждый час разрыв сокращается на ${ride - walk} км`,
      math`${walk * start} \div ${ride - walk} = ${chase}`,
      math`${ride} \times ${chase} = ${ride * chase}`,
    ),
  };
});

export const riverBoat = kind('river-boat', [2, 5], (dice, level) => {
  const [own, flow, [down, up]] = [dice.int(11, 26), dice.int(2, 5), differentRolls(dice, 2, 6)];
  const [withFlow, against] = [own + flow, own - flow];
  if (level === 5) {
    return {
      question: say(
        `Kater axın istiqamətində ${down} saata ${withFlow * down} km, axına qarşı isə ${up} saata ${against * up} km getdi. Axının sürətini tap.`,
        `A boat goes ${withFlow * down} km downstream in ${down} hours and ${against * up} km upstream in ${up} hours. Find the speed of the current.`,
        `Катер прошёл ${withFlow * down} км по течению за ${down} ч и ${against * up} км против течения за ${up} ч. Найди скорость течения.`,
      ),
      ...amount(flow, [2 * flow, own], UNITS.kmPerH),
      explanation: worked(
        `Sürətlər ${withFlow} və ${against} km/saatdır. Onların fərqi axının sürətindən iki dəfə çoxdur`,
        `The two speeds are ${withFlow} and ${against} km/h. They differ by twice the current`,
        `Скорости равны ${withFlow} и ${against} км/ч. Их разность вдвое больше скорости течения`,
        math`(${withFlow} - ${against}) \div 2 = ${flow}`,
      ),
    };
  }
  const [trip, hoursDown, hoursUp] = nth(
    [
      [
        say(
          `axın istiqamətində ${down} saata`,
          `in ${down} hours downstream`,
          `за ${down} ч по течению`,
        ),
        down,
        0,
      ],
      [
        say(`axına qarşı ${up} saata`, `in ${up} hours upstream`, `за ${up} ч против течения`),
        0,
        up,
      ],
      [
        say(
          `${down} saat axın istiqamətində, ${up} saat axına qarşı üzsə, cəmi`,
          `in ${down} hours downstream and ${up} hours upstream`,
          `за ${down} ч по течению и ${up} ч против течения`,
        ),
        down,
        up,
      ],
    ] as const,
    level - 2,
  );
  const far = withFlow * hoursDown + against * hoursUp;
  const legs = [
    hoursDown && `(${own} + ${flow}) \\times ${down}`,
    hoursUp && `(${own} - ${flow}) \\times ${up}`,
  ];
  return {
    question: say(
      `Katerin durğun suda sürəti ${own} km/saat, çayın axın sürəti ${flow} km/saatdır. Kater ${trip.az} nə qədər yol gedər?`,
      `A boat does ${own} km/h in still water, and the river flows at ${flow} km/h. How far does it go ${trip.en}?`,
      `Собственная скорость катера ${own} км/ч, скорость течения ${flow} км/ч. Какой путь он пройдёт ${trip.ru}?`,
    ),
    ...amount(
      far,
      [
        own * (hoursDown + hoursUp),
        against * hoursDown + withFlow * hoursUp,
        far + flow,
        far - flow,
      ],
      UNITS.km,
    ),
    explanation: worked(
      'Axın istiqamətində axının sürəti əlavə olunur, axına qarşı isə çıxılır',
      'The current adds to the speed downstream and takes from it upstream',
      'Скорость течения прибавляют на пути по течению и вычитают на пути против него',
      math`${legs.filter(Boolean).join(' + ')} = ${far}`,
    ),
  };
});
