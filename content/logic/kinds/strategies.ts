import { span, sum, type Dice } from '../../kit';
import { atMost, joined, kind, nth, numeric, phrases, tri } from '../drafting';
import { someCount } from './queues';

const COLOURS = phrases(
  'qırmızı/red/красных',
  'mavi/blue/синих',
  'yaşıl/green/зелёных',
  'sarı/yellow/жёлтых',
);

function bagOfBalls(dice: Dice, level: number, grade: number) {
  const counts = span(1, level < 3 ? 2 : level < 5 || grade < 7 ? 3 : 4).map(() =>
    dice.int(2, 5 + grade),
  );
  const contents = joined(counts.map((count, i) => joined([count, nth(COLOURS, i)], ' ')));
  const ask = (
    goal: typeof contents,
  ) => tri`Torbada toplar var: ${contents}. Mütləq ${goal} çıxması üçün baxmadan ən azı neçə top götürmək lazımdır?
    A bag holds balls: ${contents}. What is the least number to take without looking, to be sure of ${goal}?
    В мешке шары: ${contents}. Какое наименьшее число шаров надо взять не глядя, чтобы наверняка вытащить ${goal}?`;
  return { counts, ask };
}

export const sureOfRed = kind('sure-of-red', (dice, level, grade) => {
  const { counts, ask } = bagOfBalls(dice, level, grade);
  const [wanted, others] = [level === 1 ? 1 : dice.int(2, nth(counts, 0)), sum(counts.slice(1))];
  return numeric(
    ask(tri`${wanted} qırmızı top
      ${wanted} red
      ${wanted} {красный шар|красных шара|красных шаров}`),
    others + wanted,
    [others, nth(counts, 0) + wanted],
    tri`Ən pis halda əvvəlcə qırmızı olmayan bütün toplar çıxır: ${others} + ${wanted} = ${others + wanted}.
      At worst, all the balls that are not red come first: ${others} + ${wanted} = ${others + wanted}.
      В худшем случае сначала попадутся все не красные шары: ${others} + ${wanted} = ${others + wanted}.`,
  );
});

export const sureOfEach = kind(
  'sure-of-each',
  (dice, level, grade) => {
    const { counts, ask } = bagOfBalls(dice, level, grade);
    const worst = sum(counts) - Math.min(...counts);
    return numeric(
      ask(tri`hər rəngdən top
      every colour
      шар каждого цвета`),
      worst + 1,
      [sum(counts) - Math.max(...counts) + 1, worst],
      tri`Ən pis halda ən az olan rəng sona qalır. Qalan ${worst} topdan sonra daha biri lazımdır: ${worst + 1}.
      At worst the rarest colour comes last. After the other ${worst} balls, one more is needed: ${worst + 1}.
      В худшем случае самый редкий цвет попадётся последним. Остальных шаров ${worst}, нужен ещё один: ${worst + 1}.`,
    );
  },
  [2, 3, 4, 5],
);

export const sureOfMatch = kind(
  'sure-of-match',
  (dice, level, grade) => {
    const { counts, ask } = bagOfBalls(dice, level, grade);
    const wanted = dice.int(level - 1, level + 2);
    if (wanted > Math.max(...counts)) return null;
    const worst = counts.map((count) => Math.min(count, wanted - 1));
    const work = `${worst.join(' + ')} + 1 = ${sum(worst) + 1}`;
    return numeric(
      ask(tri`eyni rəngli ${wanted} top
      ${wanted} of one colour
      ${wanted} {шар|шара|шаров} одного цвета`),
      sum(worst) + 1,
      [sum(worst), counts.length * (wanted - 1) + 1],
      tri`Ən pis halda hər rəngdən ən çoxu ${wanted - 1} top çıxır, növbəti top işi həll edir: ${work}.
      At worst you hold up to ${wanted - 1} of each colour, and the next ball settles it: ${work}.
      В худшем случае шаров каждого цвета не больше ${wanted - 1}, а следующий решает дело: ${work}.`,
    );
  },
  [3, 4, 5],
);

export const heavyCoin = kind('heavy-coin', (dice, level) => {
  const weighings = dice.int(level < 3 ? 2 : 3, level + 2);
  const [below, reach] = [3 ** (weighings - 1), 3 ** weighings];
  const coins = dice.int(below + 1, reach);
  return numeric(
    tri`${coins} sikkədən biri digərlərindən ağırdır. Onu çəki daşı olmayan gözlü tərəzidə mütləq tapmaq üçün ən azı neçə çəkmə lazımdır?
      One of ${coins} coins is heavier than the rest. What is the least number of weighings on a two-pan balance that is sure to find it?
      Монет ${coins}, одна из них тяжелее остальных. За какое наименьшее число взвешиваний на чашечных весах её точно можно найти?`,
    weighings,
    [Math.ceil(Math.log2(coins))],
    tri`Hər çəkmədə sikkələri üç qrupa bölürük. ${weighings - 1} çəkmə ${below}, ${weighings} çəkmə isə ${reach} sikkəyə çatır.
      Each weighing picks one of three groups. With ${weighings - 1} you can handle ${below} coins, and with ${weighings} up to ${reach}.
      Каждое взвешивание выбирает одну из трёх групп. За ${weighings - 1} {взвешивание|взвешивания|взвешиваний} можно проверить не больше ${below} монет, а за ${weighings} — до ${reach}.`,
  );
});

export const falseBag = kind(
  'false-bag',
  (dice, level) => {
    const [bags, weight, loss] = [
      dice.int(5, 6 + level),
      dice.int(2, 4) * 5,
      level < 3 ? 1 : dice.int(2, 3),
    ];
    const [bag, full] = [dice.int(2, bags - 1), (weight * bags * (bags + 1)) / 2];
    const total = full - bag * loss;
    const draft = numeric(
      tri`${bags} kisədən birində sikkələr ${weight - loss} q, qalanlarında ${weight} q gəlir. Hər kisədən nömrəsi qədər (1, 2, …) sikkə götürdülər: cəmi ${total} q. Yüngül sikkələr hansı kisədədir?
      Of ${bags} bags, one has ${weight - loss} g coins and the rest ${weight} g coins. From each bag we take as many coins as its number (1, 2, …): ${total} g in all. Which bag is light?
      В одном из ${bags} мешков монеты по ${weight - loss} г, в остальных — по ${weight} г. Из каждого взяли столько монет, каков его номер (1, 2, …): всего ${total} г. В каком мешке лёгкие монеты?`,
      bag,
      [bags + 1 - bag],
      tri`Hamısı ağır olsaydı, ${full} q edərdi. Yüngül sikkələrin sayı kisənin nömrəsidir: (${full} − ${total}) ÷ ${loss} = ${bag}.
      All full-weight coins would make ${full} g. The number of light coins names the bag: (${full} − ${total}) ÷ ${loss} = ${bag}.
      Без лёгких монет вышло бы ${full} г. Число лёгких монет и есть номер мешка: (${full} − ${total}) ÷ ${loss} = ${bag}.`,
    );
    return atMost(bags, draft);
  },
  [2, 3, 4, 5],
);

export const winningTake = kind('winning-take', (dice, level, grade) => {
  const [most, spare] = [dice.int(4, 5 + level), level > 3 ? 1 : 0];
  const take = dice.int(1, most);
  const left = (most + 1) * dice.int(1, level < 2 ? 2 : level + grade - 3) + spare;
  const draft = numeric(
    tri`Masada ${left + take} daş var. İki oyunçu növbə ilə 1–${most} daş götürür. Son daşı götürən ${spare ? 'uduzur' : 'udur'}. Birinci oyunçu mütləq udmaq üçün əvvəlcə neçə daş götürməlidir?
      There are ${left + take} stones. Two players take turns to take 1–${most}. Whoever takes the last one ${spare ? 'loses' : 'wins'}. How many should the first player take to be sure of winning?
      На столе ${left + take} {камень|камня|камней}. Двое по очереди берут от 1 до ${most}. Взявший последний ${spare ? 'проигрывает' : 'выигрывает'}. Сколько надо взять первым ходом, чтобы точно выиграть?`,
    take,
    span(1, most),
    tri`${take} daş götürüb ${left} saxla. Sonra rəqibin hər gedişini ${most + 1} daşa tamamla: son daş ${spare ? 'ona' : 'sənə'} qalacaq.
      Take ${take} and leave ${left}. Then top up each of the rival's moves to ${most + 1}, and the last stone is ${spare ? "the rival's" : 'yours'}.
      Возьми ${take} и оставь ${left}. Затем дополняй каждый ход соперника до ${most + 1}: последний камень достанется ${spare ? 'ему' : 'тебе'}.`,
  );
  return atMost(most, draft);
});

export const levelThePiles = kind(
  'level-the-piles',
  (dice, level) => {
    const [small, third] = [dice.int(2, 8 + level * 2), level > 3 ? dice.int(2, 11) : 0];
    const [balanced, take] = [small ^ third, dice.int(2, 9)];
    const big = balanced + take;
    if (big <= Math.max(small, third) || balanced === 0) return null;
    const piles = [third, small, big].filter(Boolean).join(', ');
    const idea = third
      ? tri`Topaları ikinin qüvvətlərinə ayır: hər qüvvət cüt sayda qalmalıdır.
      Split the piles into powers of two: each power must be left an even number of times.
      Разложи кучки по степеням двойки: каждая степень должна остаться чётное число раз.`
      : tri`Topaları bərabərləşdir, sonra rəqibin gedişlərini təkrarla.
      Make the piles equal, then copy the rival's moves.
      Уравняй кучки, а потом повторяй ходы соперника.`;
    const draft = numeric(
      tri`Daş topaları: ${piles}. İki oyunçu növbə ilə bir topadan istədiyi qədər daş götürür; son daşı götürən udur. Mütləq udmaq üçün ən böyük topadan neçə daş götürməlisən?
      Piles of stones: ${piles}. Two players take turns to take any number from one pile; the last stone wins. How many should you take from the largest to be sure of winning?
      Кучки камней: ${piles}. Двое по очереди берут сколько угодно из одной кучки; взявший последний выигрывает. Сколько взять из самой большой, чтобы точно выиграть?`,
      take,
      [big - small],
      tri`${idea} Bunun üçün ${big} − ${balanced} = ${take} daş götür.
      ${idea} To do so, take ${big} − ${balanced} = ${take}.
      ${idea} Для этого возьми ${big} − ${balanced} = ${take}.`,
    );
    return atMost(big, draft);
  },
  [2, 3, 4, 5],
);

export const roundRobin = kind('round-robin', (dice, level, grade) => {
  const [teams, rounds] = [someCount(dice, level, grade) + 2, level === 3 || level === 5 ? 2 : 1];
  const games = (rounds * teams * (teams - 1)) / 2;
  const [work, isReverse] = [
    `${teams} × ${teams - 1}${rounds > 1 ? '' : ' ÷ 2'} = ${games}`,
    level > 3,
  ];
  return numeric(
    tri`Hər komanda digərlərinin hər biri ilə ${rounds > 1 ? 'iki' : 'bir'} dəfə oynadı. ${isReverse ? `${games} oyun oldu. Neçə komanda var idi` : `${teams} komanda var idi. Neçə oyun oldu`}?
      Every team played every other ${rounds > 1 ? 'twice' : 'once'}. There were ${isReverse ? `${games} games. How many teams` : `${teams} teams. How many games`} were there?
      Каждая команда сыграла с каждой ${rounds > 1 ? 'два раза' : 'один раз'}. ${isReverse ? `Игр было ${games}. Сколько было команд` : `Команд было ${teams}. Сколько было игр`}?`,
    isReverse ? teams : games,
    isReverse ? [] : [games * 2, games / 2, games + teams, games - teams + 1],
    tri`Hər komandanın ${teams - 1} rəqibi var, hər oyunda isə iki komanda oynayır: ${work}.
      Each team has ${teams - 1} rivals, and each game involves two teams: ${work}.
      У каждой команды соперников ${teams - 1}, а в каждой игре участвуют две: ${work}.`,
  );
});

export const knockout = kind(
  'knockout',
  (dice, level, grade) => {
    const [teams, left] = [dice.int(8, 12 + grade * 4), level === 1 ? 1 : dice.int(2, 5)];
    return numeric(
      tri`Kubokda ${teams} komanda var. Hər oyunda uduzan çıxır. Neçə oyundan sonra ${left} komanda qalar?
      A cup has ${teams} teams, and the loser of each game is out. After how many games will ${left} be left?
      В кубке ${teams} {команда|команды|команд}, проигравший выбывает. После скольких игр останется ${left}?`,
      teams - left,
      [teams, Math.floor(teams / 2)],
      tri`Hər oyun bir komandanı çıxarır: ${teams} − ${left} = ${teams - left}.
      Each game removes one team: ${teams} − ${left} = ${teams - left}.
      Каждая игра убирает одну команду: ${teams} − ${left} = ${teams - left}.`,
    );
  },
  [1, 2],
);

export const drawsFromPoints = kind(
  'draws-from-points',
  (dice, level) => {
    const teams = dice.int(level + 1, level + 5);
    const games = (teams * (teams - 1)) / 2;
    const draws = dice.int(2, games - 1);
    const points = 3 * games - draws;
    return numeric(
      tri`${teams} komanda bir-biri ilə bir dəfə oynayıb cəmi ${points} xal topladı. Qələbə 3, heç-heçə 1, məğlubiyyət 0 xaldır. Neçə oyun heç-heçə bitib?
      ${teams} teams played each other once and scored ${points} points in all. A win gives 3, a draw 1 and a loss 0. How many games were drawn?
      ${teams} {команда|команды|команд} сыграли друг с другом по разу и набрали в сумме ${points} {очко|очка|очков}. Победа даёт 3, ничья 1, поражение 0. Сколько было ничьих?`,
      draws,
      [games - draws],
      tri`${games} oyun olub. Qələbəli oyun cəmə 3, heç-heçə 2 xal verir: ${3 * games} − ${points} = ${draws}.
      There were ${games} games. A won game adds 3 points to the total and a draw only 2: ${3 * games} − ${points} = ${draws}.
      Игр было ${games}. Победа добавляет к сумме 3 очка, а ничья только 2: ${3 * games} − ${points} = ${draws}.`,
    );
  },
  [3, 4, 5],
);
