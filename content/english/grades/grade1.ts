import { say } from '../../kit';
import {
  dialogues,
  gaps,
  instructed,
  letterOrder,
  meaningsAndSpelling,
  rule,
  smallLetters,
  topic,
} from '../builders';

export const GRADE_1 = [
  topic(
    1,
    'alphabet',
    ['Əlifba', 'The alphabet', 'Алфавит'],
    smallLetters(
      'small-letters',
      `
1 {a/o/e/d}
1 {m/n/w/h}
1 {k/x/h/f}
1 {t/f/l/j}
1 {e/a/c/o}
2 {f/t/e/r}
2 {n/h/m/u}
2 {r/p/n/k}
2 {h/n/b/k}
2 {y/v/u/g}
3 {b/d/p/q}
3 {d/b/q/p}
3 {g/q/j/c}
3 {l/i/j/t}
4 {q/g/p/o}`,
    ),
    letterOrder(
      'letter-order',
      `
1 A, B, {C}
1 B, C, {D}
2 D, {E}, F
2 E, F, {G}
3 G, {H}, I
3 I, J, {K}
2 L, {M}, N
3 N, O, {P}
4 P, {Q}, R
3 R, S, {T}
4 U, V, {W}
4 X, {Y}, Z
5 {J}, K, L
5 {U}, V, W`,
    ),
  ),
  topic(
    1,
    'numbers-to-ten',
    ['Ona qədər saylar', 'Numbers to ten', 'Числа до десяти'],
    instructed(
      'count-shapes',
      say('Fiqurları say və sözü seç.', 'Count and choose the word.', 'Сосчитай и выбери слово.'),
      rule(
        'İngiliscə belə sayırıq: one (1), two (2), three (3), four (4), five (5).',
        'We count: one (1), two (2), three (3), four (4), five (5).',
        'Считаем по-английски: one (1), two (2), three (3), four (4), five (5).',
        `
1 ★ = {one}
1 ● ● = {two}
1 ▲ ▲ ▲ = {three}
2 ■ ■ ■ ■ = {four}
2 ★ ★ ★ ★ ★ = {five}`,
        'one/two/three/four/five',
      ),
      rule(
        'Beşdən sonra belə sayırıq: six (6), seven (7), eight (8), nine (9), ten (10).',
        'After five we count: six (6), seven (7), eight (8), nine (9), ten (10).',
        'После пяти считаем так: six (6), seven (7), eight (8), nine (9), ten (10).',
        `
2 ●●● ●●● = {six}
3 ▲▲▲▲ ▲▲▲ = {seven}
3 ■■■■ ■■■■ = {eight}
3 ★★★ ★★★ ★★★ = {nine}
3 ●●●●● ●●●●● = {ten}`,
        'six/seven/eight/nine/ten',
      ),
    ),
    gaps(
      'number-rows',
      rule(
        'Sayların sırası: one, two, three, four, five, six, seven, eight, nine, ten.',
        'Numbers go: one, two, three, four, five, six, seven, eight, nine, ten.',
        'Числа идут так: one, two, three, four, five, six, seven, eight, nine, ten.',
        `
1 one, two, {three/five/seven/ten}
2 two, three, {four/five/one/eight}
2 three, four, {five/nine/six/seven}
3 five, {six/four/ten/two}, seven
3 six, seven, {eight/nine/three/five}
3 eight, {nine/seven/five/one}, ten
5 ten, nine, {eight/seven/six/four}
5 four, three, {two/five/one/six}`,
      ),
      rule(
        'Sözləri ədəd kimi oxu: one 1, two 2, three 3, four 4, five 5, six 6, seven 7.',
        'Read the words as numbers: one 1, two 2, three 3, four 4, five 5, six 6, seven 7.',
        'Прочитай слова как числа: one 1, two 2, three 3, four 4, five 5, six 6, seven 7.',
        `
3 one + one = {two}
4 two + two = {four}
4 two + one = {three}
4 three + two = {five}
5 three + three = {six}
5 five + two = {seven}
5 five − four = {one}`,
        'one/two/three/four/five/six/seven',
      ),
    ),
  ),
  topic(
    1,
    'colours',
    ['Rənglər', 'Colours', 'Цвета'],
    ...meaningsAndSpelling(
      'colour',
      `
1 red|qırmızı|красный|The colour of a strawberry.
1 blue|mavi|голубой|The colour of the sky on a sunny day.
1 green|yaşıl|зелёный|The colour of grass.
2 yellow|sarı|жёлтый|The colour of a lemon.
2 black|qara|чёрный|The darkest colour.
2 white|ağ|белый|The colour of snow.
3 pink|çəhrayı|розовый|Red and white make this colour.
3 brown|qəhvəyi|коричневый|The colour of milk chocolate.
3 orange|narıncı|оранжевый|The colour of a carrot.
4 purple|bənövşəyi|фиолетовый|Red and blue make this colour.`,
    ),
  ),
  topic(
    1,
    'school-things',
    ['Məktəb əşyaları', 'School things', 'Школьные вещи'],
    ...meaningsAndSpelling(
      'school',
      `
1 pen|diyircəkli qələm|ручка|It has ink in it.
1 book|kitab|книга|It has pages to read.
1 bag|çanta|сумка|You carry your things in it.
2 desk|parta|парта|A table for a pupil.
2 pencil|karandaş|карандаш|You sharpen it and draw.
2 door|qapı|дверь|You open it to come in.
3 ruler|xətkeş|линейка|You measure lines with it.
3 chair|stul|стул|A seat with a back.
4 eraser|pozan|ластик|It rubs out mistakes.
4 window|pəncərə|окно|You look out through its glass.
4 board|lövhə|доска|The teacher writes on it with chalk.`,
    ),
  ),
  topic(
    1,
    'greetings',
    ['Salamlaşma', 'Greetings', 'Приветствия'],
    dialogues(
      'first-phrases',
      `
1 – Hello! // – [{hi/bye/no/sorry}]!|salam|we say it when we meet|привет
2 – Goodbye! // – [{bye/hello/yes/red}]!|hələlik|we say it when we leave|пока
2 – Here you are. // – [{thank/good/please/hello} you]!|sağ ol|we say it when we get something|спасибо
3 – [What is your {name/fine/old/bag}]? // – I am Leyla.|adın nədir|it asks who you are|как тебя зовут
3 – How are you? // – [I am {fine/name/pen/hello}], thanks.|yaxşıyam|it means I am well|у меня всё хорошо
4 – [How {old/name/many/fine} are you]? // – I am six.|neçə yaşın var|it asks about your age|сколько тебе лет
4 – Time for bed! // – [Good {night/morning/day/afternoon}], Mum!|gecən xeyrə qalsın|we say it before we sleep|спокойной ночи
5 – I am Murad. // – [Nice to {meet/name/thank/stand} you]!|tanış olmağıma şadam|we say it to someone new|приятно познакомиться
5 – Thank you! // – [You are {welcome/please/morning/goodbye}].|dəyməz|we say it after thanks|не за что`,
    ),
  ),
  topic(
    2,
    'family',
    ['Ailə', 'Family', 'Семья'],
    ...meaningsAndSpelling(
      'family',
      `
1 mother|ana|мама|Another word for mum.
1 father|ata|папа|Another word for dad.
2 sister|bacı|сестра|A girl with the same mum and dad as you.
2 brother|qardaş|брат|A boy with the same mum and dad as you.
1 baby|körpə|младенец|A very, very young child.
3 grandma|nənə|бабушка|Your mum's mum.
3 grandpa|baba|дедушка|Your dad's dad.
3 family|ailə|семья|Mum, dad and children together.
4 friend|dost|друг|A child you meet at school and like.
5 uncle|əmi, dayı|дядя|Your dad's brother.
5 aunt|xala, bibi|тётя|Your mum's sister.`,
    ),
  ),
  topic(
    2,
    'toys',
    ['Oyuncaqlar', 'Toys', 'Игрушки'],
    ...meaningsAndSpelling(
      'toy',
      `
1 ball|top|мяч|It is round. You kick it.
1 doll|gəlincik|кукла|A toy that looks like a little girl.
1 car|maşın|машина|It has four wheels and goes on roads.
2 kite|çərpələng|воздушный змей|It flies on a string in the wind.
2 train|qatar|поезд|It goes on rails.
3 plane|təyyarə|самолёт|It has wings and a pilot.
3 drum|təbil|барабан|You hit it to make music.
3 boat|qayıq|лодка|It goes on water.
4 bike|velosiped|велосипед|It has two wheels and pedals.
4 puzzle|pazl|пазл|You make a picture from its pieces.`,
    ),
  ),
  topic(
    3,
    'animals',
    ['Heyvanlar', 'Animals', 'Животные'],
    ...meaningsAndSpelling(
      'animal',
      `
1 cat|pişik|кошка|It says “meow”.
1 dog|it|собака|It says “woof”.
1 fish|balıq|рыба|It has fins and swims.
2 cow|inək|корова|It says “moo”.
2 duck|ördək|утка|It says “quack”.
2 hen|toyuq|курица|It says “cluck” and gives us eggs.
3 frog|qurbağa|лягушка|It is green and jumps.
3 horse|at|лошадь|It says “neigh”. You can ride it.
3 sheep|qoyun|овца|It says “baa” and gives us wool.
4 rabbit|dovşan|кролик|It has long ears and hops.
4 mouse|siçan|мышь|It is tiny and has a long, thin tail.
5 donkey|eşşək|осёл|It says “hee-haw”.`,
    ),
  ),
  topic(
    3,
    'body',
    ['Bədən üzvləri', 'The body', 'Части тела'],
    ...meaningsAndSpelling(
      'body',
      `
1 nose|burun|нос|You smell with it.
1 hand|əl|рука|It has five fingers.
2 eye|göz|глаз|You see with it.
2 ear|qulaq|ухо|You hear with it.
2 head|baş|голова|It is on top of your neck.
3 mouth|ağız|рот|You put food in it.
3 hair|saç|волосы|It grows long, and you cut it.
4 tooth|diş|зуб|It is white and hard.
4 knee|diz|колено|Your leg bends here.`,
    ),
  ),
  topic(
    4,
    'food',
    ['Yeməklər', 'Food', 'Еда'],
    ...meaningsAndSpelling(
      'food',
      `
1 apple|alma|яблоко|A round fruit, red or green.
1 milk|süd|молоко|A white drink from a cow.
1 egg|yumurta|яйцо|A hen lays it.
2 cake|tort|торт|It has candles on your birthday.
2 tea|çay|чай|A hot drink made from leaves.
2 banana|banan|банан|A long yellow fruit.
3 bread|çörək|хлеб|We make toast from it.
3 water|su|вода|Rain is made of it.
4 cheese|pendir|сыр|It is made from milk and melts on pizza.
4 carrot|yerkökü|морковь|A long orange vegetable.
5 honey|bal|мёд|Bees make it.`,
    ),
  ),
];
