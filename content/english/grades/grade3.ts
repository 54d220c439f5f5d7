import { dialogues, gaps, meaningsAndSpelling, reading, rule, topic } from '../builders';

export const GRADE_3 = [
  topic(
    1,
    'this-and-my',
    ['This, these; my, your', 'This, these; my, your', 'This, these; my, your'],
    gaps(
      'this-these-a-an',
      rule(
        'This və that bir əşya, these və those bir neçə əşya üçündür.',
        'This and that are for one thing; these and those are for several.',
        'This и that — об одном предмете, these и those — о нескольких.',
        `
1 {this/these/those/they} [is] my desk.
1 {these/this/that/it} [are] my books.
2 Look at {that/those/these/they} [bird]!
2 I like {those/that/this/it} [shoes].
3 [Is] {this/these/those/they} your pencil?
4 [Are] {those/that/this/it} your gloves?
5 Who are {these/this/that/they} [children]?`,
      ),
      rule(
        'Bir əşya haqqında danışanda samit səsdən əvvəl a, sait səsdən əvvəl an işlənir.',
        'For one thing, use a before a consonant sound and an before a vowel sound.',
        'Для одного предмета перед согласным звуком ставим a, перед гласным — an.',
        `
1 I have {a/an/two/many} [dog].
1 This is {an/a/two/many} [apple].
2 I can see {an/a/these/three} [elephant].
3 She has {an/a/those/many} [orange] bag.
4 It is {a/an/these/two} [big] umbrella.
4 He is {an/a/those/many} [old] man.
5 We play for {an/a/two/many} [hour].`,
      ),
    ),
    gaps(
      'possessive-adjectives',
      rule(
        'Kimin? I → my, you → your, he → his, she → her, it → its, we → our, they → their.',
        'Whose? I → my, you → your, he → his, she → her, it → its, we → our, they → their.',
        'Чей? I → my, you → your, he → his, she → her, it → its, we → our, they → their.',
        `
1 [I] am a pupil. {my/I/me/he} name is Elvin.
1 What is {your/you/he/she} [name]?
2 This is my [sister]. {her/his/she/their} name is Sevda.
2 This is my [brother]. {his/her/he/our} name is Rauf.
2 [We] love {our/we/us/they} school.
3 [They] are in {their/they/them/there} room.
3 [She] is with {her/she/he/hers} mother.
3 [He] has a bike. {his/he/him/she} bike is red.
4 [The boys] have a dog. {their/they/there/them} dog is big.
4 [Fidan and I] have a cat. {our/we/us/ours} cat is small.
5 [The tree] is old. {its/it/it's/their} leaves are yellow.
4 [You] have a kite. Is {your/you/you're/yours} kite new?
5 Leyla has a [brother]. {his/her/he/she} name is Tural.`,
      ),
    ),
  ),
  topic(
    1,
    'calendar',
    ['Günlər, aylar və fəsillər', 'Days, months and seasons', 'Дни, месяцы и времена года'],
    gaps(
      'weekdays',
      rule(
        'Həftənin günləri bazar ertəsindən: Monday, Tuesday, Wednesday, Thursday, Friday, Saturday, Sunday.',
        'The days go: Monday, Tuesday, Wednesday, Thursday, Friday, Saturday, Sunday.',
        'Дни недели с понедельника: Monday, Tuesday, Wednesday, Thursday, Friday, Saturday, Sunday.',
        `
1 Monday, {Tuesday}, Wednesday
1 Friday, Saturday, {Sunday}
2 Wednesday, {Thursday}, Friday
2 The day [after Sunday] is {Monday}.
3 The day [before Saturday] is {Friday}.
3 Today is Tuesday. [Tomorrow] is {Wednesday}.
4 Today is Sunday. [Yesterday] was {Saturday}.
5 [Tomorrow is Friday]. Today is {Thursday}.`,
        'Tuesday/Thursday/Monday/Saturday/Friday/Sunday/Wednesday',
      ),
      rule(
        'Fəsillər belə gəlir: spring (yaz), summer (yay), autumn (payız), winter (qış).',
        'The seasons go: spring, summer, autumn, winter.',
        'Времена года: spring (весна), summer (лето), autumn (осень), winter (зима).',
        `
1 The [coldest] season is {winter}.
1 The [hottest] season is {summer}.
2 We celebrate [Novruz] in {spring}.
3 The season [after summer] is {autumn}.
4 The season [before summer] is {spring}.`,
        'spring/summer/autumn/winter',
      ),
    ),
    gaps(
      'months',
      rule(
        'Ayların sırası: January, February, March, April, May, June, July, August, September, October, November, December.',
        'The months go: January, February, March, April, May, June, July, August, September, October, November, December.',
        'Месяцы по порядку: January, February, March, April, May, June, July, August, September, October, November, December.',
        `
1 January, {February/December/September/May}, March, April
1 March, {April/August/July/October}, May
2 May, {June/August/March/January}, July
2 September, {October/August/December/April}, November
2 The [first] month of the year is {January/June/December/September}.
3 The [last] month of the year is {December/November/January/September}.
3 The month [after July] is {August/April/June/September}.
3 The month [after February] is {March/May/January/April}.
4 The month [before June] is {May/July/March/April}.
4 The month [before December] is {November/January/October/September}.
4 The month [between August and October] is {September/November/July/December}.
5 The [seventh] month of the year is {July/June/August/May}.
5 [Next month is May]. Now it is {April/June/March/July}.`,
      ),
    ),
  ),
  topic(
    1,
    'wild-animals',
    ['Vəhşi heyvanlar', 'Wild animals', 'Дикие животные'],
    ...meaningsAndSpelling(
      'wild-animal',
      `
1 lion|şir|лев|A big cat with a mane.
1 monkey|meymun|обезьяна|It swings in trees and loves bananas.
1 bear|ayı|медведь|It is big and brown and loves honey.
2 tiger|pələng|тигр|A big orange cat with black stripes.
2 elephant|fil|слон|It has a long trunk.
2 snake|ilan|змея|It has no legs and it hisses.
2 wolf|canavar|волк|It looks like a dog and howls.
3 giraffe|zürafə|жираф|The tallest animal.
3 camel|dəvə|верблюд|It has a hump and lives in the desert.
3 parrot|tutuquşu|попугай|A bright bird that can copy words.
4 turtle|tısbağa|черепаха|It has a hard shell.
4 whale|balina|кит|The biggest animal in the sea.
5 hedgehog|kirpi|ёж|It is small and has sharp spines.
5 squirrel|dələ|белка|It has a bushy tail and hides nuts.`,
    ),
  ),
  topic(
    2,
    'where-things-are',
    ['Əşyaların yeri', 'Where things are', 'Где что находится'],
    gaps(
      'there-is-are',
      rule(
        'Bir əşya və sayılmayan şey üçün there is, bir neçə əşya üçün there are işlənir.',
        'Use there is for one thing or something you cannot count, and there are for several.',
        'There is — об одном предмете или о том, что нельзя сосчитать, there are — о нескольких.',
        `
1 There {is} [a lamp] on the desk.
1 There {are} [two beds] in the room.
2 There {are} [many trees] in the park.
2 There {is} [an egg] on the plate.
3 {is} there [a TV] in your room?
3 {are} there [any books] in the bag?
4 How many [chairs] {are} there?
5 There {is} [some milk] in the cup.
5 There {are} [three mice] in the box.`,
        'is/are/am/be',
      ),
      rule(
        'Qısa cavabda sualdakı there is və ya there are təkrarlanır.',
        'A short answer repeats there is or there are from the question.',
        'В кратком ответе повторяем there is или there are из вопроса.',
        `
3 – [Is there] a sofa? // – Yes, there {is}.
4 – [Is there] a garden? // – [No], there {isn't}.
4 – [Are there] any apples? // – [No], there {aren't}.
3 – [Are there] any toys? // – Yes, there {are}.`,
        "is/are/isn't/aren't",
      ),
    ),
    gaps(
      'place-prepositions',
      rule(
        'Sözönü əşyanın yerini göstərir.',
        'A preposition shows where something is.',
        'Предлог показывает, где находится предмет.',
        `
1 The milk is [{in/to/of/at}] the fridge.|içində|inside|внутри
1 The picture is [{on/to/of/between}] the wall.|üzərində|touching its surface|на
2 Fish swim [{in/at/of/between}] the sea.|içində|inside|в
2 It is raining. Stand [{under/on/of/between}] my umbrella.|altında|below|под
2 Put your hat [{on/in/under/at}] your head.|üstündə|on top of|на
3 Aysel sits [{next/behind/under/between} to] me.|yanında|beside|рядом с
3 The letter B is [{between/under/behind/in}] A and C.|arasında|in the middle of two|между
3 The teacher stands [in {front/next/behind/near} of] the class.|qarşısında|facing it|перед
4 We can't see the sun. It is [{behind/between/on/at}] a cloud.|arxasında|at the back of|за
4 I walk to school. It is [{near/next/between/front}] my house.|yaxınlığında|not far from|недалеко от
4 The box is on the book, so the book is [{under/on/in/above}] the box.|altında|below|под
5 Rauf is in front of me, so I am [{behind/above/between/under}] him.|arxasında|at the back of|позади
5 The plane is flying high [{above/between/into/at}] the city.|yuxarısında|higher than|над`,
      ),
    ),
  ),
  topic(
    3,
    'happening-now',
    ['İndi baş verənlər', 'What is happening now', 'Что происходит сейчас'],
    gaps(
      'present-continuous',
      rule(
        'İndi baş verən hərəkət: am, is və ya are + -ing şəkilçili feil.',
        'For an action happening now, use am, is or are with a verb in -ing.',
        'Действие происходит сейчас: am, is или are + глагол с -ing.',
        `
1 I [am] {reading/read/reads/to read} a book now.
1 She [is] {playing/play/plays/to play} tennis now.
2 [They] {are/is/am/do} watching TV.
2 [He] {is/are/am/does} drinking tea.
2 [I] {am/is/are/do} drawing a horse.
3 [Look]! The baby {is sleeping/are sleeping/am sleeping/sleeping}.
3 [Listen]! The birds {are singing/is singing/am singing/singing}.
3 What {are/is/do/does} [you doing]?
4 {is/are/does/do} [Kamran eating] now?
4 [We] {aren't/isn't/don't/doesn't} running. We are walking.
4 [My dad] {isn't/aren't/doesn't/don't} working today.
5 – [Are you] writing? // – Yes, I {am/do/is/are}.
5 [Mum and Dad] {are cooking/is cooking/cooks/are cook} dinner now.`,
      ),
    ),
    dialogues(
      'classroom-talk',
      `
1 – [{what/who/where/when} colour] is it? // – It is green.|hansı rəng|it asks about colour|какого цвета
1 – [{where/what/who/when}] is my bag? // – On the chair.|harada|it asks about a place|где
2 – [{who/where/when/how}] is that boy? // – He is my cousin.|kim|it asks about a person|кто
2 – [Happy {birthday/morning/night/please}]! // – Thanks! I am nine today.|ad günün mübarək|a wish on the day you were born|с днём рождения
2 – [Where are you {from/of/on/for}]? // – Azerbaijan.|haralısan|it asks about your home country|откуда ты
3 – [How {many/much/old/long}] pens are there? // – Six.|neçə|it asks about a number|сколько
3 – [{may/am/have/does} I come in]? // – Yes, please do.|içəri girə bilərəmmi|a polite way to ask to enter|можно войти
3 – [What {time/clock/day/month} is it]? // – It is five o'clock.|saat neçədir|it asks about the hour|который час
3 – You are late. // – [I am {sorry/welcome/please/thanks}].|bağışlayın|we say it to apologise|извините
4 – [How {much/many/old/long}] is the ball? // – Five manats.|neçəyədir|it asks about the price|сколько стоит
4 – [{why/who/where/what}] are you sad? // – Because I am ill.|niyə|it asks for a reason|почему
4 – Can I have your ruler? // – [{here/where/what/who} you are].|buyur|we say it when we give something|вот, возьми
5 – [{whose/who/where/who's}] coat is this? // – It is Fidan's.|kimin|it asks about the owner|чей
5 – [What is the weather {like/look/is/do}]? // – It is sunny.|hava necədir|it asks about the weather|какая погода`,
    ),
  ),
  topic(
    4,
    'weather-and-nature',
    ['Hava və təbiət', 'Weather and nature', 'Погода и природа'],
    ...meaningsAndSpelling(
      'nature',
      `
1 sun|günəş|солнце|It shines in the day and warms us.
1 snow|qar|снег|It is white and falls in winter.
1 rain|yağış|дождь|Drops of water falling from the sky.
2 tree|ağac|дерево|It has a trunk and branches.
2 wind|külək|ветер|Moving air.
3 cloud|bulud|облако|It is white and floats in the sky.
3 river|çay|река|Water that flows between two banks.
4 mountain|dağ|гора|A very high hill.
4 rainbow|göy qurşağı|радуга|Seven colours in the sky.
5 lightning|şimşək|молния|A bright flash in a storm.`,
    ),
    reading(
      'reading-in-the-park',
      'It is Sunday. It is warm and windy. Tural is flying a kite in the park. His sister Zahra is feeding the ducks. Their dad is reading under a tree. Their mum is at work.',
      `
1 What day is it? {Sunday/Monday/Saturday/Friday}|It is Sunday
2 What is the weather like? {warm and windy/cold and windy/warm and rainy/cold and snowy}|It is warm and windy
2 What is Tural doing? {flying a kite/feeding ducks/reading a book/riding a bike}|Tural is flying a kite
3 Who is Zahra? {Tural's sister/Tural's mum/Tural's friend/Tural's teacher}|His sister Zahra
3 Where is their dad? {under a tree/at work/in a boat/in the kitchen}|Their dad is reading under a tree
4 Who is giving food to birds? {Zahra/Tural/Dad/Mum}|Zahra is feeding the ducks
5 Who is not in the park? {Mum/Dad/Zahra/Tural}|Their mum is at work`,
    ),
  ),
];
