import { gaps, meaningsAndSpelling, opposites, reading, rule, topic } from '../builders';

export const GRADE_2 = [
  topic(
    1,
    'am-is-are',
    ['Am, is, are və əvəzliklər', 'Am, is, are and pronouns', 'Am, is, are и местоимения'],
    gaps(
      'am-is-are',
      rule(
        'I ilə am; bir şəxs və ya əşya ilə is; you və cəm ilə are işlənir.',
        'Use am with I, is with one person or thing, and are with you or with many.',
        'С I нужно am, с одним человеком или предметом — is, с you и когда их много — are.',
        `
1 [I] {am} a pupil.
1 [He] {is} my brother.
1 [It] {is} a red ball.
1 [We] {are} friends.
2 [You] {are} my teacher.
2 [They] {are} at school.
2 [My cat] {is} black.
3 [The books] {are} new.
3 {is} [she] your sister?
3 How old {are} [you]?
4 {am} [I] late?
4 [Leyla and Nigar] {are} sisters.
5 [Murad and I] {are} seven.
5 [The children] {are} happy.`,
        'am/is/are/be',
      ),
    ),
    gaps(
      'subject-pronouns',
      rule(
        'He oğlan və kişi, she qız və qadın, it isə əşya haqqında deyilir. They “onlar”, we “biz” deməkdir.',
        'He is for a boy or man, she for a girl or woman, it for a thing, they for many, and we for me with others.',
        'He — мальчик или мужчина, she — девочка или женщина, it — предмет, they — они, we — мы.',
        `
1 This is my [mother]. {she} is kind.
1 This is my [father]. {he} is tall.
1 This is my [pen]. {it} is blue.
2 Look at the [girl]. {she} is my friend.
2 Look at the [boy]. {he} is eight.
2 Look at my [toys]. {they} are new.
3 Where is my [bag]? {it} is here.
3 Where is [Grandpa]? {he} is at home.
3 I like [apples]. {they} are sweet.
4 Here is my [aunt]. {she} is a doctor.
4 Where are [Rauf and Elvin]? {they} are in the park.`,
        'he/she/it/they',
      ),
      rule(
        'Özün və başqası haqqında danışanda we (biz) de.',
        'Say we about yourself and someone else.',
        'О себе и о ком-то ещё говорят we (мы).',
        `
5 [Aysel and I] are sisters. {we/they/she/he} love our mum.
5 – Are [you two] brothers? // – Yes, {we/he/it/I} are.`,
      ),
    ),
  ),
  topic(
    1,
    'numbers-to-twenty',
    ['İyirmiyə qədər saylar', 'Numbers to twenty', 'Числа до двадцати'],
    gaps(
      'teen-numbers',
      rule(
        'Yadda saxla: eleven 11, twelve 12, twenty 20. Aradakı saylar -teen ilə bitir.',
        'Remember eleven 11, twelve 12 and twenty 20. The numbers between end in -teen.',
        'Запомни: eleven 11, twelve 12, twenty 20. Числа между ними кончаются на -teen.',
        `
1 11 = {eleven/twelve/seven/one}
1 12 = {twelve/twenty/two/thirteen}
2 13 = {thirteen/three/fourteen/seventeen}
1 14 = {fourteen/four/fifteen/nineteen}
2 15 = {fifteen/five/fourteen/sixteen}
1 16 = {sixteen/six/seventeen/eighteen}
2 18 = {eighteen/eight/eleven/seventeen}
2 20 = {twenty/twelve/eleven/nineteen}
3 fifteen, sixteen, {seventeen/eighteen/fourteen/seven}
3 eighteen, {nineteen/seventeen/nine/sixteen}, twenty
4 ten + two = {twelve/twenty/eleven/fourteen}
4 ten + ten = {twenty/twelve/eighteen/nineteen}
5 twenty − five = {fifteen/fourteen/sixteen/thirteen}
5 six + seven = {thirteen/fourteen/sixteen/seventeen}`,
      ),
    ),
    gaps(
      'simple-plurals',
      rule(
        'Əşya birdən çox olanda sözə -s artırılır, bir olanda artırılmır.',
        'Add -s for more than one thing, and nothing for just one.',
        'Если предметов больше одного, добавляем -s, если один — не добавляем.',
        `
1 I see [two] {cats/cat/a cat/a cats}.
2 Here are [five] {pens/pen/a pen/a pens}.
2 I have [one] {dog/dogs/a dog/a dogs}.
2 Look at the [three] {birds/bird/a bird/birdes}.
3 This is [a] {book/books/bookes/two books}.
3 I have [twelve] {toys/toy/toies/a toy}.
3 I see [an] {egg/eggs/egges/one egg}.`,
      ),
      rule(
        'Sonu s, x, sh, ch olan sözlərə cəmdə -es artırılır.',
        'After s, x, sh or ch, the plural ends in -es.',
        'После s, x, sh и ch во множественном числе добавляем -es.',
        `
4 I have [two] {boxes/boxs/box/boxies}.
4 I see [three] {buses/bus/buss/busies}.
4 Here are [four] {foxes/foxs/fox/a fox}.
5 Wash the [six] {dishes/dishs/dish/dishies}.
5 She has [two] {dresses/dress/dresss/a dress}.
5 I have [ten] {peaches/peachs/peach/a peach}.`,
      ),
    ),
  ),
  topic(
    1,
    'clothes',
    ['Geyimlər', 'Clothes', 'Одежда'],
    ...meaningsAndSpelling(
      'clothes',
      `
1 hat|şlyapa|шляпа|You wear it on your head.
1 dress|don|платье|A top and a skirt in one piece.
1 shoes|ayaqqabı|туфли|You wear them over your socks. They end below the ankle.
2 socks|corab|носки|They are soft and go inside your shoes.
2 coat|palto|пальто|It is long and warm. It goes over your clothes.
2 shirt|köynək|рубашка|A light top with a collar and buttons.
3 skirt|ətək|юбка|It hangs from a girl's waist and has no legs.
3 jeans|cins şalvar|джинсы|Long blue denim trousers.
3 scarf|şərf|шарф|You wrap it round your neck.
4 gloves|əlcək|перчатки|They keep your hands warm.
4 belt|kəmər|ремень|It has a buckle and holds up trousers.
4 pocket|cib|карман|A little place in clothes for keys.
5 button|düymə|пуговица|It is small and round and closes a shirt.
5 sleeve|paltarın qolu|рукав|The part of a shirt for your arm.`,
    ),
  ),
  topic(
    2,
    'home',
    ['Evimiz', 'My home', 'Мой дом'],
    ...meaningsAndSpelling(
      'home',
      `
1 bed|çarpayı|кровать|You sleep in it every night.
1 table|masa|стол|It has four legs. We put plates on it.
1 lamp|lampa|лампа|It gives light.
2 sofa|divan|диван|A long, soft seat for three people.
2 clock|divar saatı|настенные часы|It shows the time.
2 garden|bağ|сад|Trees and flowers grow here.
3 kitchen|mətbəx|кухня|The room where we cook.
3 bathroom|vanna otağı|ванная|The room with a shower.
3 carpet|xalça|ковёр|It is soft and covers the floor.
4 mirror|güzgü|зеркало|You see your face in it.
4 fridge|soyuducu|холодильник|It keeps food cold.
4 roof|dam|крыша|The top of a house.
5 stairs|pilləkən|лестница|Steps that go up to the next floor.
5 curtain|pərdə|штора|You pull it across a window.`,
    ),
  ),
  topic(
    3,
    'have-and-can',
    ['Have, has və can', 'Have, has and can', 'Have, has и can'],
    gaps(
      'have-has',
      rule(
        '“Var” demək üçün he, she, it ilə has, qalanları ilə have işlənir.',
        'Use has with he, she or it, and have with I, you, we or they.',
        '«Иметь»: с he, she, it нужно has, с I, you, we, they — have.',
        `
1 [I] {have/has/is/are} a kite.
1 [She] {has/have/am/are} a doll.
2 [We] {have/has/is/having} a big house.
2 [He] {has/have/are/having} got a bike.
2 [They] {have/has/are/is} got two cats.
3 [A dog] {has/have/are/am} four legs.
3 [My sister] {has/have/is/having} got long hair.
3 [You] {have/has/are/having} got a nice bag.
4 {have/has/are/is} [you] got a pet?
4 {has/have/is/does} [Tural] got a ball?
5 [Rabbits] {have/has/is/having} long ears.
5 [Leyla and Murad] {have/has/are/having} got a parrot.`,
      ),
    ),
    gaps(
      'can-actions',
      rule(
        'Can “bacarmaq” deməkdir, ondan sonra hərəkətin adı gəlir.',
        'Can says what someone is able to do.',
        'Can значит «уметь», после него называют действие.',
        `
1 A fish can [{swim/read/sing/write}].|üzmək|to move in water|плавать
1 A bird can [{fly/read/write/cook}].|uçmaq|to move in the air|летать
2 A frog can [{jump/draw/speak/read}].|tullanmaq|to push off the ground|прыгать
2 I can [{read/eat/swim/jump}] a book.|oxumaq|to understand written words|читать
2 I can [{sing/run/drink/sit}] a song.|mahnı oxumaq|to make music with your voice|петь
3 I can [{ride/drink/sing/swim}] a bike.|sürmək|to sit on it and go|кататься
3 I can [{draw/run/sleep/eat}] a picture.|şəkil çəkmək|to make a picture|рисовать
3 We can [{play/cook/sleep/open}] football.|oynamaq|to take part in a game|играть
4 A cat can [{climb/count/write/drive}] a tree.|dırmaşmaq|to go up|лазать
4 I can [{hear/smell/taste/see}] with my ears.|eşitmək|to notice sounds|слышать`,
      ),
      rule(
        'Can sözündən sonra feil to və şəkilçi olmadan gəlir.',
        'After can, the verb has no to and no ending.',
        'После can глагол стоит без to и без окончаний.',
        `
4 I [can] {run/runs/to run/running} fast.
5 She [can] {dance/dances/to dance/dancing} well.
5 [Can] he {cook/cooks/to cook/cooking}?`,
      ),
    ),
  ),
  topic(
    4,
    'describing',
    ['Əşyaları təsvir edirik', 'Describing things', 'Описываем предметы'],
    opposites(
      'first-opposites',
      `
1 big ↔ [{small/tall/red/happy}]|kiçik|not big|маленький
1 hot ↔ [{cold/warm/big/yellow}]|soyuq|not hot|холодный
2 happy ↔ [{sad/funny/nice/old}]|kədərli|not happy|грустный
2 long ↔ [{short/big/green/strong}]|qısa|not long|короткий
2 good ↔ [{bad/fine/new/kind}]|pis|not good|плохой
3 new ↔ [{old/young/clean/big}]|köhnə|not new|старый
3 fast ↔ [{slow/quick/long/hot}]|yavaş|not fast|медленный
3 up ↔ [{down/on/in/here}]|aşağı|to a lower place|вниз
4 clean ↔ [{dirty/white/pretty/little}]|çirkli|not clean|грязный
4 day ↔ [{night/sun/morning/week}]|gecə|the dark time|ночь
5 strong ↔ [{weak/tall/heavy/brave}]|zəif|not strong|слабый
5 full ↔ [{empty/heavy/round/open}]|boş|with nothing inside|пустой`,
    ),
    reading(
      'reading-my-cat',
      'I am Nigar. I am seven. My cat Mia is two. She is white. She likes fish.',
      `
1 How old is Nigar? {seven/two/six/eight}|I am seven
1 What pet has Nigar got? {a cat/a dog/a fish/a hen}|My cat Mia
2 What colour is the pet? {white/black/brown/red}|She is white
3 What does Mia like? {fish/milk/meat/cheese}|She likes fish
4 How old is the pet? {two/seven/three/ten}|My cat Mia is two`,
    ),
    reading(
      'reading-my-toys',
      'Murad has a red car and a blue ball. The car is on the bed. The ball is in the box. His kite is green.',
      `
2 What colour is the ball? {blue/red/green/white}|a blue ball
3 Where is the car? {on the bed/in the box/on the box/in the bag}|The car is on the bed
3 What is green? {the kite/the ball/the car/the box}|His kite is green
4 How many toys are in the text? {three/two/four/five}|a red car and a blue ball. The car is on the bed. The ball is in the box. His kite
5 Where is the blue toy? {in the box/on the bed/on the box/in the car}|a blue ball. The car is on the bed. The ball is in the box`,
    ),
  ),
];
