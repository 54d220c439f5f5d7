import {
  byPythagoras,
  inCm,
  inDegrees,
  math,
  positive,
  rightTriangle,
  say,
  template,
  worked,
} from '../writing';
import { arcAndSector } from './angles';

const inscribedAngle = template('s-inscribed-angle', [1, 3], (dice, level) => {
  const angle = dice.int(16, 84);
  const half = (...steps: string[]) =>
    worked(
      'Daxilə çəkilmiş bucaq eyni qövsə söykənən mərkəzi bucağın yarısıdır',
      'An inscribed angle is half the central angle on the same arc',
      'Вписанный угол равен половине центрального угла, опирающегося на ту же дугу',
      ...steps,
    );
  if (level === 1) {
    return {
      question: say(
        `Mərkəzi bucaq ${2 * angle}°-dir. Eyni qövsə söykənən daxilə çəkilmiş bucağı tap.`,
        `A central angle is ${2 * angle}°. Find an inscribed angle on the same arc.`,
        `Центральный угол равен ${2 * angle}°. Найди вписанный угол, опирающийся на ту же дугу.`,
      ),
      ...positive(angle, [2 * angle, 180 - 2 * angle, 90 - angle, 180 - angle], inDegrees),
      explanation: half(math`${2 * angle}° \div 2 = ${angle}°`),
    };
  }
  const given = math`\angle ${level === 2 ? 'CAB' : 'OAB'} = ${90 - angle}°`;
  return {
    question:
      level === 2
        ? say(
            `$AB$ çevrənin diametridir, $C$ nöqtəsi çevrə üzərindədir. ${given} olarsa, $CBA$ bucağını tap.`,
            `$AB$ is a diameter of a circle, and $C$ lies on the circle. Given ${given}, find angle $CBA$.`,
            `$AB$ — диаметр окружности, точка $C$ лежит на окружности. Найди угол $CBA$, если ${given}.`,
          )
        : say(
            `$O$ itibucaqlı $ABC$ üçbucağının xaricinə çəkilmiş çevrənin mərkəzidir. ${given} olarsa, $ACB$ bucağını tap.`,
            `$O$ is the centre of the circle through the vertices of an acute triangle $ABC$. Given ${given}, find angle $ACB$.`,
            `$O$ — центр окружности, описанной около остроугольного треугольника $ABC$. Найди угол $ACB$, если ${given}.`,
          ),
    ...positive(angle, [90 - angle, 2 * angle, 90 + angle, 180 - 2 * angle], inDegrees),
    explanation:
      level === 2
        ? worked(
            'Diametrə söykənən $C$ bucağı düz bucaqdır',
            'Angle $C$ stands on a diameter, so it is a right angle',
            'Угол $C$ опирается на диаметр, поэтому он прямой',
            math`90° - ${90 - angle}° = ${angle}°`,
          )
        : half(
            math`\angle AOB = 180° - 2 \cdot ${90 - angle}° = ${2 * angle}°`,
            math`\angle ACB = ${angle}°`,
          ),
  };
});

const tangentLength = template('s-tangent-length', [1, 2], (dice, level) => {
  const [r, t, d] = rightTriangle(dice);
  return {
    question:
      level === 1
        ? say(
            `Nöqtə radiusu ${r} sm olan çevrənin mərkəzindən ${d} sm məsafədədir. Bu nöqtədən çəkilmiş toxunan parçasının uzunluğunu tap.`,
            `A circle has radius ${r} cm, and a point is ${d} cm from its centre. Find the length of the tangent from the point.`,
            `Радиус окружности равен ${r} см, точка удалена от её центра на ${d} см. Найди длину отрезка касательной из этой точки.`,
          )
        : say(
            `Radiusu ${d} sm olan çevrədə vətər mərkəzdən ${r} sm məsafədədir. Vətərin uzunluğunu tap.`,
            `In a circle of radius ${d} cm, a chord is ${r} cm from the centre. Find its length.`,
            `В окружности радиусом ${d} см хорда удалена от центра на ${r} см. Найди длину хорды.`,
          ),
    ...positive(level * t, [d - r, level === 1 ? 2 * t : t, d + r, 2 * (d - r)], inCm),
    explanation:
      level === 1
        ? worked(
            'Toxunan toxunma nöqtəsinə çəkilmiş radiusa perpendikulyardır',
            'A tangent is perpendicular to the radius at the point of contact',
            'Касательная перпендикулярна радиусу, проведённому в точку касания',
            math`\sqrt{${d}^{2} - ${r}^{2}} = ${t}`,
          )
        : worked(
            'Mərkəzdən çəkilmiş perpendikulyar vətəri yarıya bölür',
            'The perpendicular from the centre halves the chord',
            'Перпендикуляр из центра делит хорду пополам',
            math`2\sqrt{${d}^{2} - ${r}^{2}} = ${2 * t}`,
          ),
  };
});

const chordProducts = template('s-chord-products', [3, 4], (dice, level) => {
  const [a, b, c] = [dice.int(2, 16), dice.int(2, 18), dice.int(2, 12)];
  const d = level === 3 ? (a * b) / c : (a * a) / c - c;
  if (!Number.isInteger(d) || d < 2 || d > 40 || c === a || c === b) return null;
  const lengths = `$AM = ${a}$, $MB = ${b}$, $CM = ${c}$`;
  return level === 3
    ? {
        question: say(
          `$AB$ və $CD$ vətərləri $M$ nöqtəsində kəsişir. ${lengths} olarsa, $MD$ parçasını tap.`,
          `The chords $AB$ and $CD$ meet at $M$. Given ${lengths}, find $MD$.`,
          `Хорды $AB$ и $CD$ пересекаются в точке $M$. Найди $MD$, если ${lengths}.`,
        ),
        ...positive(d, [a + b - c, (a * c) / b, (b * c) / a, c + d]),
        explanation: worked(
          'Kəsişən vətərlərin parçalarının hasilləri bərabərdir',
          'The parts of crossing chords have equal products',
          'Произведения отрезков пересекающихся хорд равны',
          math`MD = \frac{${a} \cdot ${b}}{${c}} = ${d}`,
        ),
      }
    : {
        question: say(
          `Bir nöqtədən çevrəyə uzunluğu ${a} olan toxunan və kəsən çəkilib. Kəsənin xarici hissəsi ${c} olarsa, çevrənin daxilindəki hissəsini tap.`,
          `From one point, a tangent of length ${a} and a secant are drawn to a circle. The secant's outer part is ${c}. Find its part inside the circle.`,
          `Из одной точки к окружности проведены касательная длиной ${a} и секущая. Внешняя часть секущей равна ${c}. Найди её часть внутри окружности.`,
        ),
        ...positive(d, [d + c, a - c, 2 * a - c, a + c]),
        explanation: worked(
          'Toxunanın kvadratı bütün kəsənlə onun xarici hissəsinin hasilinə bərabərdir',
          'The square of the tangent equals the whole secant times its outer part',
          'Квадрат касательной равен произведению всей секущей на её внешнюю часть',
          math`${a * a} \div ${c} = ${c + d}`,
          math`${c + d} - ${c} = ${d}`,
        ),
      };
});

const anglesByArcs = template('s-angle-by-arcs', [4, 5], (dice, level) => {
  const [near, angle] = [2 * dice.int(10, 35), dice.int(15, 60)];
  const far = near + 2 * angle;
  return level === 4
    ? {
        question: say(
          `Çevrənin xaricindəki nöqtədən çəkilmiş iki kəsən arasında ${near}° və ${far}° qövslər qalır. Kəsənlər arasındakı bucağı tap.`,
          `Two secants from a point outside a circle cut off arcs of ${near}° and ${far}° between them. Find the angle between the secants.`,
          `Между двумя секущими, проведёнными из точки вне окружности, заключены дуги ${near}° и ${far}°. Найди угол между секущими.`,
        ),
        ...positive(angle, [near + angle, 2 * angle, near / 2, far / 2], inDegrees),
        explanation: worked(
          'Kəsənlər arasındakı bucaq qövslərin fərqinin yarısıdır',
          'The angle between secants is half the difference of the arcs',
          'Угол между секущими равен полуразности дуг',
          math`\frac{${far}° - ${near}°}{2} = ${angle}°`,
        ),
      }
    : {
        question: say(
          `$P$ nöqtəsindən çəkilmiş toxunanlar çevrəyə $A$ və $B$ nöqtələrində toxunur, aralarındakı bucaq ${2 * angle}°-dir. $C$ nöqtəsi kiçik $AB$ qövsü üzərindədir. $ACB$ bucağını tap.`,
          `The tangents from $P$ touch a circle at $A$ and $B$ and meet at ${2 * angle}°. $C$ lies on the minor arc $AB$. Find angle $ACB$.`,
          `Касательные из точки $P$ касаются окружности в точках $A$ и $B$, угол между ними равен ${2 * angle}°. Точка $C$ лежит на меньшей дуге $AB$. Найди угол $ACB$.`,
        ),
        ...positive(90 + angle, [90 - angle, 180 - 2 * angle, 180 - angle, 2 * angle], inDegrees),
        explanation: worked(
          `Kiçik qövs $180° - ${2 * angle}° = ${180 - 2 * angle}°$ olur, $ACB$ bucağı isə böyük qövsə söykənir`,
          `The minor arc is $180° - ${2 * angle}° = ${180 - 2 * angle}°$, and angle $ACB$ stands on the major arc`,
          `Меньшая дуга равна $180° - ${2 * angle}° = ${180 - 2 * angle}°$, а угол $ACB$ опирается на большую дугу`,
          math`\frac{360° - ${180 - 2 * angle}°}{2} = ${90 + angle}°`,
        ),
      };
});

const archRadius = template('s-arch-radius', [5, 5], (dice) => {
  const [half, below, r] = rightTriangle(dice);
  const h = r - below;
  return {
    question: say(
      `Körpünün tağı çevrə qövsü şəklindədir. Onun eni ${2 * half} m, ortadakı hündürlüyü ${h} m-dir. Çevrənin radiusu neçə metrdir?`,
      `The arch of a bridge is an arc of a circle, ${2 * half} m wide and ${h} m high in the middle. What is the circle's radius in metres?`,
      `Арка моста — дуга окружности шириной ${2 * half} м и высотой посередине ${h} м. Найди радиус окружности в метрах.`,
    ),
    ...positive(r, [2 * r, below, half, half + h]),
    explanation: byPythagoras(
      math`R^{2} = ${half}^{2} + (R - ${h})^{2}`,
      math`${2 * h}R = ${half * half + h * h}`,
      math`R = ${r}`,
    ),
  };
});

export const CIRCLE_KINDS = [
  inscribedAngle,
  tangentLength,
  chordProducts,
  anglesByArcs,
  archRadius,
  arcAndSector,
];
