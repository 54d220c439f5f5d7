import { say } from '../../kit';
import { calculation } from '../../physics/calculation';
import { UNIT } from '../../physics/units';

export const MOTION_PROBLEMS = [
  calculation('half-the-way', [1], UNIT.kmPerH, ({ int }) => {
    const [slow, fast] = [int(2, 5, 10), int(6, 12, 10)];
    return {
      ask: say(
        `Avtomobil ${slow} km/saat sürətlə gedib, həmin yolla ${fast} km/saat sürətlə dərhal geri qayıtdı. Orta yol sürətini tap.`,
        `A car drives out at ${slow} km/h and at once returns the same way at ${fast} km/h. Find its average speed.`,
        `Автомобиль ехал туда со скоростью ${slow} км/ч и сразу вернулся той же дорогой со скоростью ${fast} км/ч. Найди среднюю путевую скорость.`,
      ),
      why: say(
        'Yavaş hissə daha uzun çəkir, ona görə ədədi orta yaramır. $2s$ yolunu $s/v_1 + s/v_2$ zamanına böldükdə $s$ ixtisar olunur',
        'The slow leg lasts longer, so the plain mean is wrong. Divide the distance $2s$ by the time $s/v_1 + s/v_2$, and $s$ cancels',
        'Медленный участок длится дольше, поэтому среднее арифметическое не годится. Делим путь $2s$ на время $s/v_1 + s/v_2$, и $s$ сокращается',
      ),
      work: `2 * ${slow} * ${fast} / (${slow} + ${fast})`,
      slips: [(slow + fast) / 2, (slow * fast) / (slow + fast)],
    };
  }),
  calculation('shuttling-bird', [2], UNIT.km, ({ int }) => {
    const [first, second, bird] = [int(10, 15), int(16, 20), int(7, 10, 5)];
    const gap = int(2, 3, first + second);
    return {
      ask: say(
        `Aralarında ${gap} km olan velosipedçilər ${first} km/saat və ${second} km/saat sürətlə qarşı-qarşıya gedir. Quş onlar görüşənədək ${bird} km/saat sürətlə birindən o birinə uçub qayıdır. Quş nə qədər yol uçur?`,
        `Cyclists ${gap} km apart ride towards each other at ${first} km/h and ${second} km/h. A bird flies to and fro between them at ${bird} km/h until they meet. How far does it fly?`,
        `Между велосипедистами ${gap} км, они едут навстречу со скоростями ${first} км/ч и ${second} км/ч. До их встречи птица летает от одного к другому со скоростью ${bird} км/ч. Какой путь она пролетит?`,
      ),
      why: say(
        'Ayrı-ayrı uçuşları toplamaq lazım deyil. Quş düz görüş anınadək sabit sürətlə uçur, ona görə bu müddəti onun sürətinə vururuq',
        'There is no need to add up the trips. The bird flies at one speed until the meeting, so multiply that time by its speed',
        'Складывать перелёты не нужно. Птица летит с постоянной скоростью до самой встречи, поэтому умножаем это время на её скорость',
      ),
      work: `${gap} / (${first} + ${second}) * ${bird}`,
      slips: [gap, 2 * gap, (gap * bird) / first],
    };
  }),
  calculation('lost-float', [3], UNIT.kmPerH, ({ int, pick }) => {
    const minutes = pick([15, 30, 45]);
    const drift = int(2, 5, minutes / 30);
    return {
      ask: say(
        `Axına qarşı gedən qayıqdan körpünün altında top düşdü. ${minutes} dəq sonra qayıq döndü və topa körpüdən ${drift} km aşağıda çatdı. Qayığın suya nəzərən sürəti sabitdir. Axının sürətini tap.`,
        `A boat going upstream drops a ball under a bridge. It turns after ${minutes} min and reaches the ball ${drift} km below the bridge. Its speed through the water is constant. Find the river’s speed.`,
        `С лодки, идущей против течения, под мостом упал мяч. Через ${minutes} мин лодка развернулась и догнала его в ${drift} км ниже моста. Её скорость относительно воды постоянна. Найди скорость течения.`,
      ),
      why: say(
        'Suya nəzərən top yerində durur, ona görə qayıq uzaqlaşdığı qədər vaxta da qayıdır. Deməli, top verilən müddətin iki misli qədər üzüb',
        'Seen from the water the ball is at rest, so the boat returns in the same time that it spent leaving. The ball thus drifted for twice the given time',
        'Относительно воды мяч покоится, поэтому лодка возвращается столько же, сколько удалялась. Значит, мяч плыл вдвое дольше указанного времени',
      ),
      work: `${drift} / (2 * ${minutes / 60})`,
      slips: [(drift * 60) / minutes, (drift * 15) / minutes],
    };
  }),
  calculation('escalator', [2], UNIT.second, ({ int }) => {
    const [standing, walking] = [int(4, 12, 10), int(6, 18, 10)];
    if (standing >= walking) return null;
    return {
      ask: say(
        `Eskalator dayanmış sərnişini ${standing} saniyəyə qaldırır. Sərnişin dayanmış eskalatorla ${walking} saniyəyə çıxır. İşləyən eskalatorda eyni templə getsə, nə qədər vaxta çıxar?`,
        `An escalator lifts a standing rider in ${standing} s. Walking up the stopped escalator takes ${walking} s. How long does it take to walk up the moving one at the same pace?`,
        `Эскалатор поднимает стоящего пассажира за ${standing} с. По неподвижному эскалатору тот поднимается за ${walking} с. За сколько он поднимется, шагая так же по движущемуся?`,
      ),
      why: say(
        'Zamanlar deyil, sürətlər toplanır. Hər saniyə yolun $1/t_1 + 1/t_2$ hissəsi gedilir, zaman isə bunun tərsidir',
        'Speeds add, not times. Each second covers $1/t_1 + 1/t_2$ of the way, and the time is the reciprocal of that',
        'Складываются скорости, а не времена. За секунду проходится $1/t_1 + 1/t_2$ всего пути, а время — обратная величина',
      ),
      work: `${standing} * ${walking} / (${standing} + ${walking})`,
      slips: [walking - standing, (walking + standing) / 2, (walking + standing) / 4],
    };
  }),
  calculation('bouncing-ball', [3], UNIT.m, ({ int, pick }) => {
    const [height, share] = [int(2, 9), pick([50, 60, 75, 80])];
    return {
      ask: say(
        `Top ${height} m hündürlükdən düşür və hər dəfə əvvəlki hündürlüyün ${share} faizi qədər qalxır. Dayananadək o nə qədər yol gedir?`,
        `A ball is dropped from ${height} m, and each bounce reaches ${share}% of the height before. What total distance does it travel?`,
        `Мяч падает с высоты ${height} м и каждый раз подскакивает на ${share}% прежней высоты. Какой путь он пройдёт до остановки?`,
      ),
      why: say(
        'Hündürlüklər cəmi $h/(1 - q)$ olan həndəsi silsilədir. Birincidən başqa hər hündürlük iki dəfə keçilir',
        'The heights form a geometric series with sum $h/(1 - q)$. Each height but the first is covered twice',
        'Высоты образуют геометрическую прогрессию с суммой $h/(1 - q)$. Каждая высота, кроме первой, проходится дважды',
      ),
      work: `2 * ${height} / (1 - ${share / 100}) - ${height}`,
      slips: [(100 * height) / (100 - share), (200 * height) / (100 - share)],
    };
  }),
  calculation('closest-approach', [5], UNIT.km, ({ int }) => {
    const [gap, scale] = [int(3, 12, 5), int(3, 8)];
    const [east, north] = [3 * scale, 4 * scale];
    return {
      ask: say(
        `Bir gəmi digərindən ${gap} km qərbdədir və ${east} km/saat sürətlə şərqə üzür. İkinci gəmi ${north} km/saat sürətlə şimala üzür. Aralarındakı ən kiçik məsafəni tap.`,
        `One ship is ${gap} km west of another and sails east at ${east} km/h. The other sails north at ${north} km/h. Find their least distance apart.`,
        `Один корабль находится в ${gap} км к западу от другого и идёт на восток со скоростью ${east} км/ч. Другой идёт на север со скоростью ${north} км/ч. Найди наименьшее расстояние между ними.`,
      ),
      why: say(
        `İkinci gəmiyə nəzərən birinci ${5 * scale} km/saat sürətlə düz xətt üzrə gedir. Ən kiçik məsafə bu xəttə endirilən perpendikulyardır. Üçbucaqların oxşarlığından`,
        `Seen from the second ship, the first moves in a straight line at ${5 * scale} km/h. The least distance is the perpendicular to that line. By similar triangles`,
        `Относительно второго корабля первый идёт по прямой со скоростью ${5 * scale} км/ч. Наименьшее расстояние — перпендикуляр к этой прямой. Из подобия треугольников`,
      ),
      work: `${gap} * ${north} / ${5 * scale}`,
      slips: [gap * 0.6, gap, (gap * 4) / 3],
    };
  }),
];
