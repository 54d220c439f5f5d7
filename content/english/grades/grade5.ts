import { dialogues, gaps, meanings, opposites, reading, rule, topic } from '../builders';

export const GRADE_5 = [
  topic(
    1,
    'present-tenses',
    ['İndiki zamanlar', 'Present tenses', 'Настоящие времена'],
    gaps(
      'simple-or-continuous',
      rule(
        'Vərdişlər və ümumi faktlar Present Simple ilə deyilir.',
        'Habits and general facts take the present simple.',
        'Привычки и общие факты выражают через Present Simple.',
        `
1 Leyla [usually] {walks/walk/walking/are walking} to school.
1 We {visit/visits/visiting/is visiting} Grandma [every Sunday].
2 [The sun] {rises/rise/rising/are rising} in the east.
3 [How often] {do you go/you go/does you go/are you go} swimming?
3 He [never] {eats/doesn't eat/eat/isn't eating} fish.
4 [Penguins] {don't fly/doesn't fly/aren't fly/not fly}, but they swim well.`,
      ),
      rule(
        'Danışıq anında gedən hərəkət Present Continuous ilə deyilir: am, is, are + -ing.',
        'An action in progress now takes the present continuous: am, is or are + -ing.',
        'Действие в момент речи выражают через Present Continuous: am, is, are + -ing.',
        `
1 [Look]! It {is snowing/snows/snow/are snowing}.
2 Be quiet! The baby {is sleeping/sleeps/sleep/are sleeping} [now].
2 I can't talk. I {am having/have/has/is having} lunch [at the moment].
3 Why {are you crying/do you crying/you cry/is you crying} [now]?
4 – [Where is Dad]? // – He {is washing/washes/wash/does washing} the car.`,
      ),
      rule(
        'Know, want, need kimi hal feilləri adətən Continuous zamanlarında işlənmir.',
        'State verbs such as know, want and need do not usually take -ing.',
        'Глаголы состояния, например know, want, need, обычно не стоят в Continuous.',
        `
4 I {know/am knowing/knows/knowing} the answer now.
5 This bag {belongs/is belonging/belong/belonging} to Aysel.
5 What {does this word mean/is this word meaning/do this word mean/does this word means}?`,
      ),
    ),
    gaps(
      'question-words',
      rule(
        'Sual sözünü cavaba görə seç.',
        'The answer shows which question word is needed.',
        'Вопросительное слово выбираем по ответу.',
        `
1 – [{where/when/who/why}] do you live? // – In Sumgait.|harada|it asks about a place|где
1 – [{when/where/who/why}] is your birthday? // – In May.|nə vaxt|it asks about a time|когда
1 – [{who/where/when/why}] is your best friend? // – Nigar.|kim|it asks about a person|кто
2 – [{why/what/where/who}] do you like summer? // – Because it is hot.|niyə|it asks for a reason|почему
2 – [{how/what/where/who}] do you go to school? // – By metro.|necə|it asks about the way|как
2 – [{what/who/how/where}] is in the box? // – Some old coins.|nə|it asks about a thing|что
3 – [{whose/who/who's/where}] phone is ringing? // – Mine.|kimin|it asks about the owner|чей
3 – [How {often/long/many/far}] do you swim? // – Twice a week.|nə qədər tez-tez|it asks how many times|как часто
3 – [How {tall/long/heavy/old}] is your brother? // – 150 cm.|boyu nə qədərdir|it asks about height|какого роста
4 – [How {long/often/far/many}] is the film? // – Two hours.|nə qədər çəkir|it asks about length of time|сколько длится
4 – [{which/who/whose/how}] do you prefer, tea or juice? // – Tea.|hansı|it offers a choice|который из
5 – [How {far/much/often/many}] is the beach from here? // – Two kilometres.|nə qədər uzaq|it asks about distance|как далеко
5 – [What does she look {like/at/for/as}]? // – She is tall and slim.|o necə görünür|it asks about appearance|как она выглядит`,
      ),
    ),
  ),
  topic(
    1,
    'pronouns',
    ['Əvəzliklər və yiyəlik', 'Pronouns and possession', 'Местоимения и принадлежность'],
    gaps(
      'object-pronouns',
      rule(
        'Feildən və sözönündən sonra me, you, him, her, it, us, them işlənir.',
        'After a verb or a preposition, use me, you, him, her, it, us or them.',
        'После глагола или предлога нужны me, you, him, her, it, us, them.',
        `
1 [I] can't do it. Please help {me/I/my/mine}.
1 That is [Rauf]. Do you know {him/he/his/them}?
1 This is [my aunt]. I love {her/she/hers/him}.
2 Where are my [keys]? I can't find {them/it/they/their}.
2 [We] are going out. Come with {us/we/our/ours}!
2 I have a new [bike]. I ride {it/its/them/they} every day.
3 [Grandpa] is thirsty. Give {him/he/his/it} some water.
3 [Sevda] is singing. Listen to {her/she/hers/his}.
3 These [apples] are sweet. Try {them/it/they/theirs}!
4 [Murad and I] are late. Wait for {us/we/our/ours}.
4 The [news] is good. Tell {it/they/its/their} to Mum.
5 This secret is [between] you and {me/my/mine/we}.
5 Those [people] are lost. Let's help {them/him/it/they}.`,
      ),
    ),
    gaps(
      'whose-is-it',
      rule(
        'Ardınca isim gəlmirsə, mine, yours, his, hers, ours, theirs işlənir.',
        'With no noun after it, use mine, yours, his, hers, ours or theirs.',
        'Без существительного нужны mine, yours, his, hers, ours, theirs.',
        `
1 This is [my] pen. It is {mine/my/me/I}.
2 This is [your] seat. It is {yours/your/you're/your's}.
2 It is [her] scarf. The scarf is {hers/she/her's/she's}.
3 That is [our] car. That car is {ours/our/us/we}.
3 It is [their] ball. The ball is {theirs/their/them/there}.
4 My bag is new, but {his/him/he's/their} is old.
5 Tural is [a friend of] {mine/my/I/me's}.`,
      ),
      rule(
        "Yiyəlik üçün ismə 's artırılır; -s ilə bitən cəm ismə yalnız apostrof artırılır.",
        "Add 's to show the owner; a plural that ends in -s takes only the apostrophe.",
        "Принадлежность показывает 's; к множественному числу на -s добавляют только апостроф.",
        `
1 This is {Leyla's/Leyla/Leylas/of Leyla} [book].
2 My {father's/father/fathers/of father} [name] is Kamran.
3 I have [one] cat. My {cat's/cats'/cats/cat} tail is long.
4 I have [two] sisters. My {sisters'/sister's/sisters/sister} names are Aysel and Fidan.
4 The {children's/childrens'/childrens/childs'} [toys] are on the floor.
5 My {parents'/parent's/parents/parents's} [names] are Rauf and Sevda.`,
      ),
    ),
  ),
  topic(
    1,
    'school-life',
    ['Məktəb həyatı', 'School life', 'Школьная жизнь'],
    meanings(
      'school-life-words',
      `
1 music|musiqi|музыка|The subject where you sing and play instruments.
1 homework|ev tapşırığı|домашнее задание|Tasks that you do after school.
1 map|xəritə|карта|A flat picture of countries and seas.
2 history|tarix|история|The subject about the past.
2 uniform|məktəbli forması|школьная форма|The same clothes for all pupils.
2 break|tənəffüs|перемена|A short rest between lessons.
3 dictionary|lüğət|словарь|A book that explains words.
3 geography|coğrafiya|география|The subject about rivers, climates and continents.
3 classmate|sinif yoldaşı|одноклассник|A pupil who has lessons with you.
3 mistake|səhv|ошибка|Something that you did wrong.
4 timetable|dərs cədvəli|расписание|A list of lessons and when they start.
4 scissors|qayçı|ножницы|You cut paper with this tool.
5 canteen|yeməkxana|столовая|The room where pupils have lunch.
5 knowledge|bilik|знания|All the facts that you have learned.`,
    ),
    gaps(
      'time-prepositions',
      rule(
        'Saatla at, gün və tarixlə on, ay, fəsil və illə in işlənir.',
        'Use at with clock times, on with days and dates, and in with months, seasons and years.',
        'At — со временем на часах, on — с днями и датами, in — с месяцами, временами года и годами.',
        `
1 Lessons start {at} [eight o'clock].
1 We have music {on} [Monday].
1 School starts {in} [September].
2 We don't go to school {in} [summer].
2 The bell rings {at} [half past nine].
3 My brother was born {in} [2015].
3 The test is {on} [12 May].
4 We have a party {on} [New Year's Day].
5 The match is {on} [Friday evening].`,
        'at/on/in/to',
      ),
      rule(
        'Yadda saxla: in the morning, in the evening, amma at night, at noon, at midnight.',
        'Remember: in the morning and in the evening, but at night, at noon and at midnight.',
        'Запомни: in the morning, in the evening, но at night, at noon, at midnight.',
        `
2 I brush my teeth {in} [the morning].
3 Owls hunt {at} [night].
4 We have lunch {at} [noon].
4 The new year begins {at} [midnight].`,
        'at/on/in/of',
      ),
    ),
  ),
  topic(
    2,
    'past-simple',
    ['Past Simple', 'The past simple', 'Past Simple'],
    gaps(
      'irregular-past',
      rule(
        'Qaydasız feillərin keçmiş zamanı -ed ilə düzəlmir, xüsusi forması olur.',
        'Irregular verbs have their own past forms, without -ed.',
        'У неправильных глаголов особая форма прошедшего времени, без -ed.',
        `
1 We {went/go/goed/gone} to the beach [yesterday].
1 I {had/have/haved/has} a cold [last week].
1 She {saw/sees/seed/seen} a fox [yesterday].
2 He {ate/eats/eated/eaten} two eggs [an hour ago].
2 They {came/come/comed/coming} home late [last night].
2 Mum {made/makes/maked/making} pakhlava [last Novruz].
3 I {bought/buy/buyed/buying} this bag [last month].
3 Fidan {wrote/writes/writed/written} a poem [yesterday].
3 We {took/take/taked/taken} a lot of photos [last summer].
4 Grandpa {caught/catches/catched/cought} a big fish [on our last trip].
4 The birds {flew/fly/flowed/flown} south [a month ago].
5 Aunt Sevda {taught/teaches/thought/teached} me to swim [last year].
5 He {fell/felt/fallen/falled} off his bike [yesterday].
4 [Yesterday] I {put/putted/puts/puted} the keys on the shelf.`,
      ),
    ),
    gaps(
      'past-questions',
      rule(
        "Past Simple sualı did, inkarı didn't ilə düzəlir, feil ilkin formada qalır.",
        "Past simple questions use did and negatives use didn't, with the base verb.",
        "В Past Simple вопрос строится с did, отрицание — с didn't, глагол стоит в начальной форме.",
        `
1 {did/do/was/were} you [see] the match [yesterday]?
2 I [didn't] {go/went/gone/going} out last night.
2 [Did] she {buy/bought/buys/buying} any bread?
2 – [Did] they win? // – Yes, they {did/do/were/does}.
3 Where {did you go/you went/did you went/were you go} [last summer]?
3 He {didn't know/didn't knew/not knew/wasn't know} the answer [yesterday].
4 What time {did the film end/the film ended/did the film ended/was the film end} [last night]?
4 We [didn't] {have/had/has/having} time for lunch.
5 What [did] you {do/did/done/does} after school?`,
      ),
      rule(
        'Was və were olan cümlədə did işlənmir.',
        'Sentences with was or were need no did.',
        'В предложениях с was и were слово did не нужно.',
        `
3 {were/did/was/do} you [tired] after the trip?
4 The test {wasn't/didn't/weren't/doesn't} [difficult].
4 Why {was/did/were/does} Elvin [late] yesterday?`,
      ),
      rule(
        'Who mübtəda olanda sualda did lazım deyil.',
        'When who is the subject, the question needs no did.',
        'Если who — подлежащее, did в вопросе не нужен.',
        `
5 [Who] {broke/did broke/broken/was break} the window?`,
      ),
    ),
  ),
  topic(
    3,
    'food-and-shopping',
    ['Ərzaq və alış-veriş', 'Food and shopping', 'Продукты и покупки'],
    gaps(
      'some-any-much-many',
      rule(
        'Sayılan isimlərlə many və a few, sayılmayanlarla much və a little işlənir.',
        'Use many and a few with things you can count, and much and a little with things you cannot.',
        'С исчисляемыми нужны many и a few, с неисчисляемыми — much и a little.',
        `
1 How {many/much/any/some} [eggs] do we need?
1 How {much/many/any/few} [sugar] do you want?
2 I don't have {much/many/a few/a} [money].
2 There aren't {many/much/a little/a} [tomatoes] left.
3 Add {a little/a few/many/an} [salt] to the soup.
3 We bought {a few/a little/much/a} [lemons].
4 You drink too {much/many/few/a lot} [cola].
5 Only {a few/a little/much/any} [people] came to the market.`,
      ),
      rule(
        'Təsdiqdə some, inkarda any işlənir; no isə özü inkar bildirir.',
        'Use some in positive sentences and any after a negative; no is a negative itself.',
        'В утверждении нужно some, после отрицания — any, а no само выражает отрицание.',
        `
2 [There are] {some/any/a/much} pears in the bowl.
2 There [isn't] {any/some/no/many} milk in the fridge.
3 [I'd like] {some/any/many/a few} rice, please.
4 The plate is empty. [There is] {no/any/many/none} bread on it.
5 We [never] buy {any/no/none/not} fizzy drinks.`,
      ),
    ),
    dialogues(
      'shop-and-cafe',
      `
1 – Can I help you? // – [A {bottle/slice/loaf/bar} of] water, please.|bir şüşə|a container for drinks|бутылка
1 – What would you like? // – [A {cup/plate/slice/loaf} of] tea, please.|bir fincan|a small container for hot drinks|чашка
2 – Let's have lunch. // – Good idea. [I am {hungry/angry/full/thirsty}]. I need food!|acam|I want to eat|я голоден
2 – [How much {is/are/do/does} it]? // – Three manats.|neçəyədir|it asks about the price|сколько это стоит
2 – [{would/do/are/have} you like] some cake? // – Yes, please.|istəyirsənmi|a polite offer|не хочешь ли
3 – What do we need? // – [A {loaf/glass/jar/cup} of bread].|bir bütöv çörək|bread baked in one piece|буханка хлеба
3 – Anything sweet? // – [A {bar/loaf/head/sheet} of chocolate].|bir plitka şokolad|a flat block of chocolate|плитка шоколада
3 – [Anything {else/other/too/again}]? // – No, that's all.|başqa bir şey|it asks if you want more|что-нибудь ещё
4 – I like this coat. Can I [{try/look/dress/see} it on]? // – Of course.|geyinib yoxlamaq|put it on to check the size|примерить
4 – [What {size/large/long/measure}] are you? // – Medium.|hansı ölçü|it asks how big your clothes are|какой размер
4 – These grapes look good. // – Let's buy [a {bunch/loaf/bar/slice}].|bir salxım|a group growing together|гроздь
5 – Here is ten manats. // – And here is [your {change/rest/price/cost}], two manats.|pulun qalığı|the money that you get back|сдача
5 – May I take a biscuit? // – Sure, [{help/give/take/eat} yourself].|buyur, götür|take what you want|угощайся
5 – How would you like to pay? // – [{by/at/for/to} card].|kartla|using a bank card|картой`,
    ),
  ),
  topic(
    4,
    'people-and-holidays',
    ['İnsanlar və tətil', 'People and holidays', 'Люди и каникулы'],
    opposites(
      'adjective-opposites',
      `
1 easy ↔ [{difficult/simple/light/quick}]|çətin|not easy|трудный
1 rich ↔ [{poor/famous/old/lucky}]|kasıb|with little money|бедный
1 early ↔ [{late/soon/fast/first}]|gec|after the right time|поздно
2 cheap ↔ [{expensive/free/beautiful/small}]|bahalı|costing a lot|дорогой
2 wet ↔ [{dry/rainy/cold/warm}]|quru|with no water|сухой
2 noisy ↔ [{quiet/loud/crowded/funny}]|sakit|with little noise|тихий
3 safe ↔ [{dangerous/careful/comfortable/calm}]|təhlükəli|able to hurt you|опасный
3 interesting ↔ [{boring/exciting/useful/long}]|darıxdırıcı|not interesting|скучный
3 hard-working ↔ [{lazy/busy/clever/tired}]|tənbəl|not wanting to work|ленивый
4 polite ↔ [{rude/shy/friendly/honest}]|kobud|with bad manners|грубый
4 wide ↔ [{narrow/broad/deep/thick}]|ensiz|small from side to side|узкий
5 deep ↔ [{shallow/steep/smooth/dark}]|dayaz|not deep|мелкий
5 ancient ↔ [{modern/historic/ruined/huge}]|müasir|of the present time|современный`,
    ),
    reading(
      'reading-holiday-in-sheki',
      'Last July Zahra and her parents went to Sheki by train. They stayed with her aunt for five days. On the first day it rained, so they visited a museum. The next day they saw the Khan’s Palace. Zahra liked its windows best. She bought some halva for her friend Nigar.',
      `
1 How did they travel? {by train/by bus/by car/by plane}|went to Sheki by train
1 When was the trip? {in July/in June/in May/in August}|Last July
2 Where did they stay? {with a relative/in a hotel/with a friend/in a tent}|They stayed with her aunt
3 Why did they visit a museum? {it was raining/it was very hot/the palace was shut/it was free}|it rained, so they visited a museum
3 Who was the halva for? {her friend/her aunt/her mother/her teacher}|for her friend Nigar
4 When did they see the palace? {on the second day/on the first day/on the fifth day/on the third day}|The next day they saw the Khan’s Palace
5 In “its windows”, what does “its” point to? {the palace/the museum/the train/the aunt's house}|the Khan’s Palace. Zahra liked its windows`,
    ),
    reading(
      'reading-my-grandfather',
      'My grandfather was a sailor for thirty years. Now he lives in a village and keeps bees. He gets up before anyone else in the house. He sells half of his honey and gives the rest to his family. He never watches TV, but he loves telling stories about the sea.',
      `
1 Where does he live now? {in a village/on a ship/in a city/on an island}|Now he lives in a village
2 What was his job? {sailor/teacher/driver/writer}|was a sailor
2 What does he love doing? {telling stories/watching TV/sleeping late/catching fish}|he loves telling stories
3 What are his stories about? {the sea/his bees/the village/his family}|stories about the sea
4 Who wakes first in the house? {the grandfather/the writer/the grandmother/the writer's dad}|He gets up before anyone else
4 How much honey does his family get? {half of it/all of it/none of it/a third of it}|He sells half of his honey and gives the rest to his family
5 Which is true? {He earns money from honey/He still works at sea/He buys honey for his family/He often watches films on TV}|He sells half of his honey`,
    ),
  ),
];
