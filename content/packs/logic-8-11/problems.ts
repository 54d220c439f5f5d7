import { gcd, span, sum } from '../../kit';
import { nth, numeric, problem, tri } from '../../logic/drafting';
import { ISLAND } from '../../logic/kinds/liars';

const DERANGEMENTS = [1, 0, 1, 2, 9, 44];

export const PROBLEMS = [
  problem('q-chained-switches', 1, (dice) => {
    const lamps = dice.int(5, 10);
    return numeric(
      tri`Cərgədə ${lamps} lampa var. Lampa yanırsa, sağ qonşusu da (varsa) yanır. Neçə fərqli vəziyyət mümkündür?
        There are ${lamps} lamps in a row. If a lamp is on, so is its right neighbour, if it has one. How many different states are possible?
        В ряду ${lamps} ламп. Если лампа горит, то горит и соседняя справа, если она есть. Сколько разных состояний возможно?`,
      lamps + 1,
      [lamps, 2 * lamps],
      tri`Vəziyyəti ən soldakı yanan lampa müəyyən edir: ${lamps} seçim. Hamısının sönük olması daha bir haldır: ${lamps + 1}.
        The leftmost lit lamp settles everything: ${lamps} choices. All off is one more: ${lamps + 1}.
        Всё определяет самая левая горящая лампа: ${lamps} вариантов. Ещё один — все погашены: ${lamps + 1}.`,
    );
  }),
  problem('q-who-played-whom', 1, (dice) => {
    const [a, b, c] = [dice.int(8, 14), dice.int(8, 14), dice.int(8, 14)];
    const games = (a + b + c) / 2;
    if (!Number.isInteger(games) || games - c < 3 || Math.min(a, b, c) * 2 < games) return null;
    return numeric(
      tri`Üç dost təkbətək tennis oynadı. Birinci ${a}, ikinci ${b}, üçüncü ${c} oyun oynadı. Birinci ilə ikinci neçə dəfə qarşılaşdı?
        Three friends played singles tennis. The first played ${a} games, the second ${b} and the third ${c}. How many times did the first play the second?
        Трое играли в теннис один на один. Первый сыграл ${a} партий, второй ${b}, третий ${c}. Сколько партий первый сыграл со вторым?`,
      games - c,
      [],
      tri`Hər oyun iki dəfə sayılıb, cəmi ${games} oyun olub. Üçüncünün oynamadığı oyunlar: ${games} − ${c} = ${games - c}.
        Each game was counted twice, so there were ${games}. Those without the third: ${games} − ${c} = ${games - c}.
        Каждая партия учтена дважды, всего их ${games}. Без третьего сыграно ${games} − ${c} = ${games - c}.`,
    );
  }),
  problem('q-mixed-neighbours', 2, (dice) => {
    const third = dice.int(3, 5);
    return numeric(
      tri`${ISLAND} Dairədəki ${3 * third} nəfərin hər biri deyir: «Qonşularımdan düz biri yalançıdır». Hamısı yalançı deyil. Neçə cəngavər var?
        ${ISLAND} Each of ${3 * third} people in a circle says: "Exactly one of my neighbours is a liar." Not all are liars. How many are knights?
        ${ISLAND} Каждый из ${3 * third} человек в кругу говорит: «Ровно один мой сосед — лжец». Не все они лжецы. Сколько рыцарей?`,
      2 * third,
      [third],
      tri`Cəngavərin bir qonşusu cəngavər, digəri yalançıdır; o yalançının o biri qonşusu da cəngavərdir. «İki cəngavər, bir yalançı» təkrarlanır: ${2 * third}.
        A knight has a knight on one side and a liar on the other, and that liar's other neighbour is a knight. So two knights and a liar repeat: ${2 * third}.
        Рядом с рыцарем — рыцарь и лжец, а второй сосед этого лжеца тоже рыцарь. Повторяется «два рыцаря, лжец»: ${2 * third}.`,
    );
  }),
  problem('q-ants-on-stick', 2, (dice) => {
    const [left, right] = [dice.int(3, 7), dice.int(4, 8)];
    return numeric(
      tri`Çubuqda soldan ${left}, sağdan ${right} qarışqa eyni sürətlə qarşı-qarşıya gəlir. Toqquşanlar geri dönür, uca çatan düşür. Neçə toqquşma olacaq?
        On a stick, ${left} ants from the left and ${right} from the right walk towards each other at one speed. Ants that bump turn back, and fall off at the ends. How many bumps happen?
        По палке навстречу с одной скоростью ползут муравьи: ${left} слева и ${right} справа. Столкнувшись, они разворачиваются, а с концов падают. Сколько будет столкновений?`,
      left * right,
      [left + right, left * right + left, left * right - right],
      tri`Geri dönmək bir-birinin içindən keçməklə eyni mənzərəni verir. Onda hər sol qarışqa hər sağ qarışqa ilə görüşür: ${left} × ${right} = ${left * right}.
        Turning back looks just like passing through. Then each left ant meets each right ant: ${left} × ${right} = ${left * right}.
        Разворот выглядит так же, как проход насквозь. Тогда каждый левый встретит каждого правого: ${left} × ${right} = ${left * right}.`,
    );
  }),
  problem('q-all-differences', 2, (dice) => {
    const [unit, a, b] = [dice.int(3, 7), dice.int(4, 8), dice.int(9, 14)];
    if (gcd(a, b) > 1) return null;
    return numeric(
      tri`Lövhədə ${a * unit} və ${b * unit} yazılıb. Hər gedişdə iki ədədin lövhədə olmayan müsbət fərqi əlavə olunur. Gediş qalmayanda lövhədə neçə ədəd olacaq?
        A board shows ${a * unit} and ${b * unit}. Each move adds a positive difference of two of its numbers that is not yet there. How many numbers are there when no move is left?
        На доске числа ${a * unit} и ${b * unit}. За ход дописывают положительную разность двух чисел, которой ещё нет. Сколько чисел будет, когда ходы закончатся?`,
      b,
      [a],
      tri`Bütün fərqlər ƏBOB-a, yəni ${unit} ədədinə bölünür. Evklid alqoritmi onun özünü, sonra bütün misillərini verir: ${b * unit} ÷ ${unit} = ${b}.
        Every difference is a multiple of the greatest common divisor, ${unit}. Euclid's algorithm yields it, and then all its multiples: ${b * unit} ÷ ${unit} = ${b}.
        Все разности кратны НОД, то есть ${unit}. Алгоритм Евклида даст само это число, а затем все кратные: ${b * unit} ÷ ${unit} = ${b}.`,
    );
  }),
  problem('q-wrong-hats', 3, (dice) => {
    const [guests, own] = [dice.int(4, 6), dice.int(1, 2)];
    const [ways, rest] = [
      own === 1 ? guests : (guests * (guests - 1)) / 2,
      nth(DERANGEMENTS, guests - own),
    ];
    return numeric(
      tri`${guests} qonağın papaqları qarışıb, hərə birini götürür. Neçə halda düz ${own} nəfərə öz papağı düşür?
        ${guests} guests mix up their hats and take one each. In how many ways can exactly ${own} of them get the right hat?
        ${guests} {гость|гостя|гостей} разбирают свои шапки, по одной на каждого. Сколько есть способов, при которых своя шапка достаётся ровно ${own} из них?`,
      ways * rest,
      [ways, ways * (rest + 1), ways * (rest - 1), 2 * ways * rest],
      tri`Öz papağını alanları ${ways} üsulla seçirik. Qalan ${guests - own} nəfərin hamısı ${rest} üsulla səhv sala bilər: ${ways} × ${rest} = ${ways * rest}.
        Choose the lucky ones in ${ways} ways. The other ${guests - own} can all be wrong in ${rest} {way|ways}: ${ways} × ${rest} = ${ways * rest}.
        Выбор тех, кому повезло: ${ways}. Число способов, при которых остальные ${guests - own} все ошиблись: ${rest}. Итого ${ways} × ${rest} = ${ways * rest}.`,
    );
  }),
  problem('q-unpayable-sum', 3, (dice) => {
    const [a, b] = [dice.int(4, 7), dice.int(8, 11)];
    const right = a * b - a - b;
    if (gcd(a, b) > 1) return null;
    return numeric(
      tri`Oyunda yalnız ${a} və ${b} xallıq fişkalar var. Onlarla yığıla bilməyən ən böyük tam məbləğ hansıdır?
        A game has only tokens worth ${a} and ${b}. What is the largest whole amount that they cannot make?
        В игре есть только фишки по ${a} и ${b} очков. Какую наибольшую целую сумму нельзя ими набрать?`,
      right,
      [a * b - 1, right - a, right + a],
      tri`${a} ədədinə bölmədə hər qalıq ilk dəfə 0, ${b}, …, ${(a - 1) * b} məbləğlərindən birində alınır. Sonuncudan bir addım əvvəlki alınmır: ${(a - 1) * b} − ${a} = ${right}.
        Each remainder on division by ${a} is first reached at one of 0, ${b}, …, ${(a - 1) * b}. One step before the last is out of reach: ${(a - 1) * b} − ${a} = ${right}.
        Каждый остаток от деления на ${a} впервые достигается на одной из сумм 0, ${b}, …, ${(a - 1) * b}. Шагом раньше последней набрать нельзя: ${(a - 1) * b} − ${a} = ${right}.`,
    );
  }),
  problem('q-split-scores', 3, (dice) => {
    const stones = dice.int(8, 16);
    const right = (stones * (stones - 1)) / 2;
    return numeric(
      tri`${stones} daşlıq topanı tək daşlar qalana qədər bölürlər. Hər gedişdə bir topa ikiyə bölünür və hissələrin hasili qədər xal verilir. Ən çoxu neçə xal yığmaq olar?
        A pile of ${stones} stones is split until only single stones are left. Each split of a pile in two scores the product of the parts. What is the highest total?
        Кучу из ${stones} камней делят, пока не останутся одиночные. За деление кучи на две начисляют произведение частей. Какова наибольшая сумма очков?`,
      right,
      [right + stones, right - stones + 1, 2 * right],
      tri`Hasil bu gedişdə ayrılan daş cütlərinin sayıdır. Hər cüt düz bir dəfə ayrılır, cəm həmişə eynidir: ${stones} × ${stones - 1} ÷ 2 = ${right}.
        The product counts the pairs of stones parted by that split. Each pair is parted once, so the total is always ${stones} × ${stones - 1} ÷ 2 = ${right}.
        Произведение — это число пар камней, разлучённых ходом. Каждую пару разлучают один раз, и сумма всегда ${stones} × ${stones - 1} ÷ 2 = ${right}.`,
    );
  }),
  problem('q-no-doubles', 3, (dice) => {
    const top = dice.int(18, 40);
    const bands = [1, 4, 16].map((part) => Math.floor(top / part) - Math.floor(top / part / 2));
    return numeric(
      tri`1–${top} tam ədədlərindən ən çoxu neçəsini seçmək olar ki, heç biri digərindən iki dəfə böyük olmasın?
        At most how many of the whole numbers 1–${top} can be chosen so that none is twice another?
        Какое наибольшее количество целых чисел от 1 до ${top} можно выбрать, чтобы ни одно не было вдвое больше другого?`,
      sum(bands),
      [Math.ceil(top / 2)],
      tri`Hər x, 2x, 4x, … zəncirində ən böyükdən başlayıb birini götürür, birini buraxırıq. Yuxarı yarını götür, növbəti yarını burax və s.: ${bands.join(' + ')} = ${sum(bands)}.
        In each chain x, 2x, 4x, … take every other number from the top. That takes the upper half, skips the next half, and so on: ${bands.join(' + ')} = ${sum(bands)}.
        В каждой цепочке x, 2x, 4x, … берём числа через одно, начиная с большего. Верхнюю половину берём, следующую пропускаем и так далее: ${bands.join(' + ')} = ${sum(bands)}.`,
    );
  }),
  problem('q-muddy-faces', 4, (dice) => {
    const [muddy, clean] = [dice.int(3, 6), dice.int(2, 3)];
    return numeric(
      tri`${muddy + clean} məntiqçidən ${muddy} nəfərin alnı ləkəlidir; hərə yalnız başqalarını görür. Hamıya «ləkəli var» deyilir. Hər zəngdə ləkəli olduğuna əmin olanlar eyni anda qalxır. İlk dəfə neçənci zəngdə qalxacaqlar?
        Of ${muddy + clean} logicians, ${muddy} have a smudge; each sees only the others. All are told that someone has one. At each bell, those sure of their own smudge stand up together. At which bell does that first happen?
        Из ${muddy + clean} логиков у ${muddy} испачкан лоб; каждый видит только других. Всем объявили, что испачканные есть. По каждому звонку одновременно встают те, кто уверен, что испачкан. На каком звонке это случится впервые?`,
      muddy,
      [muddy + clean],
      tri`Tək ləkəli birinci zəngdə, iki ləkəli ikincidə qalxardı və s. Hər ləkəli ${muddy - 1} ləkə görür; o qədər zəngdə heç kim qalxmayanda özünü anlayır. Cavab: ${muddy}.
        One alone would stand at the first bell, two at the second, and so on. Each smudged one sees ${muddy - 1}, and knows once that many bells pass quietly. The answer is ${muddy}.
        Один встал бы по первому звонку, двое — по второму и так далее. Каждый испачканный видит ${muddy - 1} и всё понимает, когда столько звонков прошло впустую. Ответ: ${muddy}.`,
    );
  }),
  problem('q-no-triangles', 4, (dice) => {
    const towns = dice.int(4, 6);
    const [a, b] = [Math.floor(towns / 2), Math.ceil(towns / 2)];
    return numeric(
      tri`${towns} şəhərin bəzi cütləri bir yolla birləşir. Heç bir üç şəhər cüt-cüt birləşməyib. Ən çoxu neçə yol ola bilər?
        Some pairs of ${towns} towns are joined by one road each. No three towns are all joined to each other. At most how many roads are there?
        Некоторые пары из ${towns} городов соединены одной дорогой. Никакие три города не соединены попарно. Каково наибольшее число дорог?`,
      a * b,
      [towns],
      tri`Ən çox yolu olan şəhərin d qonşusu bir-birinə bağlı deyil, ona görə yollar ən çoxu d(${towns} − d) olur. İki qrupu tam birləşdirmək ən yaxşısıdır: ${a} × ${b} = ${a * b}.
        The d neighbours of the busiest town have no roads among them, so there are at most d(${towns} − d) roads. Two fully joined groups reach the best: ${a} × ${b} = ${a * b}.
        У города с наибольшим числом дорог d соседи не связаны между собой, поэтому дорог не больше d(${towns} − d). Максимум дают две полностью соединённые группы: ${a} × ${b} = ${a * b}.`,
    );
  }),
  problem('q-spoiled-barrel', 4, (dice) => {
    const [strips, days] = [dice.int(2, 4), dice.int(2, 3)];
    const right = (days + 1) ** strips;
    return numeric(
      tri`Çəlləklərdən düz biri xarabdır. ${strips} test zolağının hərəsinə gündə bir dəfə istənilən qarışığı damcılatmaq olar; xarab şirədən zolaq axşam həmişəlik qaralır. ${days} günə ən çoxu neçə çəllək arasından onu tapmaq olar?
        Exactly one barrel is spoiled. Each of ${strips} test strips can take any mixture once a day, and spoiled juice blackens it for good by evening. Among at most how many barrels can it be found in ${days} days?
        Ровно одна бочка испорчена. На каждую из ${strips} полосок раз в день можно капнуть любую смесь; от плохого сока полоска к вечеру навсегда чернеет. Среди какого наибольшего числа бочек её можно найти за ${days} дня?`,
      right,
      [2 ** strips, 2 ** (strips * days), right - 1, right + 1],
      tri`Hər zolağın ${days + 1} nəticəsi var: günlərdən birində qaralır və ya heç qaralmır. Hər çəlləyə öz nəticələr dəstini veririk: ${Array(
        strips,
      )
        .fill(days + 1)
        .join(' × ')} = ${right}.
        A strip has ${days + 1} outcomes: it blackens on one of the days, or never. Give each barrel its own set of outcomes: ${Array(
          strips,
        )
          .fill(days + 1)
          .join(' × ')} = ${right}.
        У полоски ${days + 1} исхода: чернеет в один из дней или никогда. Каждой бочке дадим свой набор исходов: ${Array(
          strips,
        )
          .fill(days + 1)
          .join(' × ')} = ${right}.`,
    );
  }),
  problem('q-both-pans', 4, (dice) => {
    const weights = span(0, dice.int(1, 3)).map((power) => 3 ** power);
    const [reach, next] = [sum(weights), 2 * sum(weights) + 1];
    return numeric(
      tri`Çəki daşları: ${weights.join(', ')} q; hər iki gözə qoymaq olar. Bir daş da alırıq ki, bir qramdan başlayaraq mümkün qədər çox ardıcıl tam kütləni çəkək. O neçə qram olmalıdır?
        We have weights of ${weights.join(', ')} g, usable on either pan. One more is bought, to weigh as long a run of whole masses from one gram up as possible. How many grams should it be?
        Есть гири ${weights.join(', ')} г, их можно класть на обе чаши. Докупают ещё одну, чтобы взвешивать как можно больше целых масс подряд, начиная с грамма. Сколько граммов она должна весить?`,
      next,
      [reach + 1, next + reach, next - 1],
      tri`İndi ${reach} qrama qədər çəkirik. Yeni daşdan bütün köhnələri çıxanda ${reach + 1} alınmalıdır: ${reach + 1} + ${reach} = ${next}.
        We can now weigh up to ${reach} g. The new weight less all the old ones should give ${reach + 1}: ${reach + 1} + ${reach} = ${next}.
        Сейчас можно взвесить до ${reach} г. Новая гиря без всех старых должна давать ${reach + 1}: ${reach + 1} + ${reach} = ${next}.`,
    );
  }),
  problem('q-pirate-gold', 5, (dice) => {
    const [pirates, coins] = [dice.int(5, 9), dice.int(4, 10) * 5];
    const bribes = Math.floor((pirates - 1) / 2);
    return numeric(
      tri`${pirates} quldur ${coins} sikkəni bölür. Böyük bölgü təklif edir; özü daxil ən azı yarısı razı olmasa, qovulur və növbəti təklif edir. Hamı məntiqlidir və yalnız daha çox qazananda razı olur. Böyük ən çoxu neçə sikkə saxlaya bilər?
        ${pirates} pirates share ${coins} coins. The eldest proposes a split; unless at least half agree, himself included, he is sent away and the next proposes. All are logical and agree only if they gain by it. At most how many can the eldest keep?
        ${pirates} пиратов делят ${coins} монет. Старший предлагает делёж; если согласны меньше половины, считая его, он выбывает и предлагает следующий. Все логичны и соглашаются, лишь когда это выгоднее. Сколько самое большее оставит себе старший?`,
      coins - bribes,
      [coins - pirates + 1],
      tri`İki quldurdan başlayıb geriyə düşünürük: növbəti bölgüdə heç nə almayacaq quldura bir sikkə bəsdir. ${bribes} səs lazımdır: ${coins} − ${bribes} = ${coins - bribes}.
        Reason back from two pirates: one coin buys anyone who would get nothing in the next split. He needs ${bribes} more votes: ${coins} − ${bribes} = ${coins - bribes}.
        Рассуждаем с конца, от двух пиратов: одной монеты хватит тому, кто при следующем дележе не получит ничего. Нужно ещё ${bribes} голоса: ${coins} − ${bribes} = ${coins - bribes}.`,
    );
  }),
  problem('q-queen-home', 5, (dice) => {
    const losing = ['0–0', '1–2', '3–5', '4–7', '6–10', '8–13', '9–15'];
    const place = dice.int(3, 6);
    const [small = 0, big = 0] = nth(losing, place).split('–').map(Number);
    return numeric(
      tri`İki topa var. Gedişdə birindən istənilən qədər və ya hər ikisindən bərabər daş götürülür; son daşı götürən udur. Bir topada ${small} daş var. O birində neçə daş olsa, ikinci oyunçu udar?
        A move takes any number of stones from one of two piles, or equally many from both; the last stone wins. One pile has ${small}. How many in the other let the second player win?
        За ход берут сколько угодно камней из одной из двух куч или поровну из обеих; взявший последний выигрывает. В одной куче ${small}. При каком числе в другой выигрывает второй игрок?`,
      big,
      [small, 2 * small],
      tri`Uduzan mövqelərdə nə ədəd, nə də fərq təkrarlana bilər. Hər dəfə ən kiçik yeni ədədi və növbəti fərqi götürürük: ${losing.slice(0, place + 1).join(', ')}.
        Losing positions can share neither a number nor a difference. Take the least unused number and the next difference each time: ${losing.slice(0, place + 1).join(', ')}.
        У проигрышных позиций не повторяются ни числа, ни разности. Каждый раз берём наименьшее новое число и следующую разность: ${losing.slice(0, place + 1).join(', ')}.`,
    );
  }),
  problem('q-many-winners', 5, (dice) => {
    const [teams, losses] = [dice.int(12, 16), dice.int(2, 4)];
    const [wins, right] = [teams - 1 - losses, 2 * losses + 1];
    return numeric(
      tri`${teams} komanda bir-biri ilə bir dəfə, heç-heçəsiz oynadı. Ən çoxu neçə komanda ən azı ${wins} qələbə qazana bilər?
        ${teams} teams played each other once, with no draws. At most how many could have ${wins} wins or more?
        ${teams} команд сыграли друг с другом по разу без ничьих. Какое наибольшее число команд могло одержать не меньше ${wins} побед?`,
      right,
      [losses + 1],
      tri`Belə k komandanın hərəsi ən çoxu ${losses} dəfə uduzub, öz aralarında isə orta hesabla (k − 1) ÷ 2 dəfə uduzurlar: k ≤ ${right}. Dairədə hərə növbəti ${losses} komandanı və dairədən kənardakıları udsa, bu alınır.
        Each of k such teams lost at most ${losses}, yet among themselves they average (k − 1) ÷ 2 losses, so k ≤ ${right}. It works if, in a circle, each beats the next ${losses} and all outsiders.
        У каждой из k таких команд поражений не больше ${losses}, а между собой их в среднем (k − 1) ÷ 2, поэтому k ≤ ${right}. Пример: по кругу каждая побеждает ${losses} следующие и всех остальных вне круга.`,
    );
  }),
];
