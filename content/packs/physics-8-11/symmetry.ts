import { say, tex } from '../../kit';
import { calculation } from '../../physics/calculation';
import { UNIT } from '../../physics/units';

export const SYMMETRY_PROBLEMS = [
  calculation('shortest-mirror', [1], UNIT.cm, ({ int }) => {
    const [height, distance] = [int(75, 92, 2), int(2, 4)];
    return {
      ask: say(
        `Boyu ${height} sm olan adam şaquli müstəvi güzgüdən ${distance} m aralıda durub. Özünü tam görməsi üçün güzgünün hündürlüyü ən azı nə qədər olmalıdır?`,
        `A person ${height} cm tall stands ${distance} m from an upright flat mirror. What is the least height of mirror that shows the whole person?`,
        `Человек ростом ${height} см стоит в ${distance} м от вертикального плоского зеркала. При какой наименьшей высоте зеркала он увидит себя целиком?`,
      ),
      why: say(
        'Güzgü gözlə xəyalın tən ortasındadır. O, təpəsi gözdə olan üçbucağın orta xəttidir, ona görə məsafənin rolu yoxdur',
        'The mirror is halfway between the eye and the image. It is the midline of the triangle from the eye to the image, so the distance plays no part',
        'Зеркало находится посередине между глазом и изображением. Оно служит средней линией треугольника с вершиной в глазу, и расстояние роли не играет',
      ),
      work: `${height} / 2`,
      slips: [height, height / 4, height / distance],
    };
  }),
  calculation('angled-mirrors', [2], UNIT.none, ({ pick }) => {
    const angle = pick([30, 36, 45, 60]);
    return {
      ask: say(
        `İki müstəvi güzgü ${angle}° bucaq əmələ gətirir. Şam bucağın tənböləni üzərindədir. Onun neçə xəyalı alınır?`,
        `Two flat mirrors meet at ${angle}°. A candle stands on the bisector between them. How many images does it have?`,
        `Два плоских зеркала образуют угол ${angle}°. Свеча стоит на его биссектрисе. Сколько у неё изображений?`,
      ),
      why: say(
        'Güzgülər və onların xəyalları çevrəni bərabər sektorlara bölür. Hər sektorda bir şam görünür, onlardan biri əsl şamdır',
        'The mirrors and their reflections cut the circle into equal sectors. Each shows one candle, and one of those is the real one',
        'Зеркала и их отражения делят круг на равные секторы. В каждом видна одна свеча, и одна из них настоящая',
      ),
      work: `360 / ${angle} - 1`,
      slips: [360 / angle, 180 / angle, 2],
    };
  }),
  calculation('balanced-bridge', [4], UNIT.ohm, ({ int }) => {
    const [first, second, times, bridge] = [int(1, 3, 2), int(2, 4, 4), int(2, 3), int(5, 9)];
    const [upper, lower] = [first + second, (first + second) * times];
    return {
      ask: say(
        `Rezistorlar: AC — ${first} Om, CB — ${second} Om, AD — ${first * times} Om, DB — ${second * times} Om, CD — ${bridge} Om. A və B arasındakı müqaviməti tap.`,
        `Resistors join four points: AC is ${first} Ω, CB ${second} Ω, AD ${first * times} Ω, DB ${second * times} Ω and CD ${bridge} Ω. Find the resistance between A and B.`,
        `Резисторы соединяют четыре точки: AC — ${first} Ом, CB — ${second} Ом, AD — ${first * times} Ом, DB — ${second * times} Ом, CD — ${bridge} Ом. Найди сопротивление между A и B.`,
      ),
      why: say(
        'İki budaq gərginliyi eyni nisbətdə bölür, ona görə C və D eyni potensialdadır və CD-dən cərəyan keçmir. İki paralel budaq qalır',
        'Both branches divide the voltage in the same ratio, so C and D are at one potential and CD carries no current. Two parallel branches remain',
        'Обе ветви делят напряжение в одном отношении, поэтому потенциалы C и D равны и ток по CD не идёт. Остаются две параллельные ветви',
      ),
      work: `${upper} * ${lower} / (${upper} + ${lower})`,
      slips: [(upper + lower) / 2, upper, (upper * lower) / (upper + lower) + bridge],
    };
  }),
  calculation('every-pair-joined', [4], UNIT.ohm, ({ int }) => {
    const points = int(5, 10);
    const resistance = int(2, 6, points);
    return {
      ask: say(
        `${points} nöqtənin hər cütü ${resistance} Om rezistorla birləşdirilib. İki nöqtə arasındakı müqaviməti tap.`,
        `Each pair of ${points} points is joined by a ${resistance} Ω resistor. Find the resistance between any two points.`,
        `Каждые две из ${points} точек соединены резистором ${resistance} Ом. Найди сопротивление между любыми двумя точками.`,
      ),
      why: say(
        `Simmetriyaya görə qalan nöqtələr eyni potensialdadır və aralarında cərəyan yoxdur. $R$ ilə paralel ${points - 2} ədəd $2R$ budağı qalır`,
        `By symmetry the other points share one potential, and no current flows among them. That leaves $R$ in parallel with ${points - 2} paths of $2R$`,
        `По симметрии остальные точки имеют один потенциал, и тока между ними нет. Остаётся $R$ и параллельные ему ветви по $2R$, их ${points - 2}`,
      ),
      work: `2 * ${resistance} / ${points}`,
      slips: [resistance / points, resistance / 2, resistance / (points - 1)],
    };
  }),
  calculation('wire-cube', [4], UNIT.ohm, ({ int }) => {
    const edge = int(1, 6, 12);
    return {
      ask: say(
        `Məftil kubun hər tilinin müqaviməti ${edge} Om-dur. Ən uzaq iki təpə arasındakı müqaviməti tap.`,
        `Each edge of a wire cube has a resistance of ${edge} Ω. Find the resistance between the two farthest corners.`,
        `Каждое ребро проволочного куба имеет сопротивление ${edge} Ом. Найди сопротивление между двумя самыми далёкими вершинами.`,
      ),
      why: say(
        'Eyni potensiallı təpələri birləşdiririk. Ardıcıl üç qrup alınır: 3, 6 və 3 paralel til',
        'Join the corners that share a potential. That gives three groups in series, of 3, 6 and 3 parallel edges',
        'Соединим вершины с равными потенциалами. Получатся три последовательные группы из 3, 6 и 3 параллельных рёбер',
      ),
      work: `${edge} / 3 + ${edge} / 6 + ${edge} / 3`,
      slips: [edge, (edge * 3) / 4, (edge * 7) / 12, edge / 2],
    };
  }),
  calculation('endless-ladder', [5], UNIT.ohm, ({ int }) => {
    const [series, times] = [int(2, 6), int(2, 4)];
    const shunt = series * times * (times - 1);
    return {
      ask: say(
        `Sonsuz zəncirin hər həlqəsi ardıcıl ${series} Om rezistordan və ondan sonra iki xətti birləşdirən ${shunt} Om rezistordan ibarətdir. Giriş müqavimətini tap.`,
        `Each link of an endless ladder is a ${series} Ω resistor in series, then a ${shunt} Ω resistor across the two lines. Find the input resistance.`,
        `Каждое звено бесконечной цепочки — последовательный резистор ${series} Ом, за которым две линии соединены резистором ${shunt} Ом. Найди входное сопротивление.`,
      ),
      why: say(
        'Bir həlqəni atsaq, zəncir dəyişmir. Deməli, $x = R_1 + R_2x/(R_2 + x)$. Bu kvadrat tənliyin müsbət kökü',
        'Removing one link leaves the same ladder, so $x = R_1 + R_2x/(R_2 + x)$. The positive root of this quadratic is',
        'Без первого звена цепочка остаётся той же, поэтому $x = R_1 + R_2x/(R_2 + x)$. Положительный корень этого квадратного уравнения',
      ),
      work: tex`(${series} + \sqrt{${series ** 2} + ${4 * series * shunt}}) / 2`,
      slips: [series + shunt, series, series * (times - 1)],
    };
  }),
];
