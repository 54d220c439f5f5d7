import { gaps, meanings, meaningsAndSpelling, reading, rule, topic } from '../builders';

export const GRADE_4 = [
  topic(
    1,
    'daily-routine',
    ['Gün rejimi: Present Simple', 'Daily life: present simple', 'Распорядок дня: Present Simple'],
    gaps(
      'present-simple',
      rule(
        'Present Simple zamanında he, she, it ilə feilə -s və ya -es artırılır, qalanları ilə feil dəyişmir.',
        'In the present simple the verb takes -s or -es with he, she or it, and no ending otherwise.',
        'В Present Simple с he, she, it глагол получает -s или -es, в остальных случаях окончания нет.',
        `
1 [I] {get/gets/getting/am get} up at seven every day.
1 [She] {likes/like/liking/is like} apples.
1 [We] {live/lives/living/to live} in Baku.
2 [My dad] {works/work/working/are work} in a bank.
2 [They] {play/plays/playing/is play} chess on Sundays.
2 [He] {goes/go/going/gos} to school by bus.
3 [Aysel] {watches/watch/watchs/watching} TV in the evening.
3 [Cats] {drink/drinks/drinking/is drink} milk.
3 [Rauf] {has/have/haves/having} lunch at one.
4 [My sister] {studies/studys/study/studying} English.
4 [Elvin] {does/do/dos/doing} his homework after dinner.
5 [My friend's parents] {speak/speaks/speaking/is speak} Russian.
5 [Everybody] {loves/love/loving/are love} holidays.`,
      ),
    ),
    gaps(
      'do-does',
      rule(
        'Sual və inkarda he, she, it ilə does, qalanları ilə do işlənir.',
        'In questions and negatives, use does with he, she or it, and do otherwise.',
        'В вопросах и отрицаниях с he, she, it нужно does, в остальных случаях — do.',
        `
1 {do/does/is/are} [you] like milk?
1 [I] {don't/doesn't/isn't/am not} eat meat.
2 {does/do/is/are} [she] play the piano?
2 [He] {doesn't/don't/isn't/aren't} know my name.
2 Where {do/does/is/are} [they] live?
3 What time {does/do/is/has} [the lesson] start?
3 [We] {don't/doesn't/aren't/isn't} go to school on Sunday.
3 – [Does he] swim? // – Yes, he {does/do/is/swim}.
4 – [Do they] walk to school? // – No, they {don't/doesn't/aren't/do}.
5 {do/does/is/are} [your children] read every day?`,
      ),
      rule(
        "Does və doesn't sözlərindən sonra feil şəkilçisiz gəlir.",
        "After does or doesn't, the verb has no ending.",
        "После does и doesn't глагол стоит без окончания.",
        `
4 [Does] Nigar {want/wants/wanting/to want} some tea?
4 Murad [doesn't] {like/likes/liking/liked} onions.
5 My uncle [doesn't] {have/has/having/had} a car.`,
      ),
    ),
  ),
  topic(
    1,
    'time-and-numbers',
    ['Saat və saylar', 'Time and numbers', 'Время и числа'],
    gaps(
      'clock-times',
      rule(
        "O'clock tam saatdır; past saatdan sonrakı, to növbəti saata qalan vaxtı bildirir. Half 30, quarter 15 dəqiqədir.",
        "O'clock is the full hour, past is after it, and to is before the next one. Half is 30 minutes and a quarter is 15.",
        "O'clock — ровный час, past — после часа, to — до следующего. Half — 30 минут, quarter — 15.",
        `
1 [3:00] // It is three {o'clock/past/half/quarter}.
1 [8:00] // It is {eight/eighteen/eighty/six} o'clock.
2 [4:30] // It is {half/quarter/ten/twenty} past four.
2 [7:15] // It is a quarter {past/to/at/before} seven.
2 [9:30] // It is half past {nine/ten/eight/three}.
3 [6:10] // It is {ten past/ten to/half past/five to} six.
3 [2:20] // It is {twenty/twelve/two/twenty-five} past two.
3 [5:45] // It is a quarter {to/past/at/after} six.
4 [10:45] // It is a quarter to {eleven/ten/nine/twelve}.
4 [1:55] // It is {five to/five past/ten to/half past} two.
4 [11:05] // It is five past {eleven/twelve/five/ten}.
5 [8:40] // It is {twenty to/twenty past/ten to/half past} nine.
5 [12:50] // It is ten to {one/twelve/eleven/two}.`,
      ),
    ),
    gaps(
      'tens-and-ordinals',
      rule(
        'Onluqlar -ty ilə bitir, təklik onlardan sonra gəlir. Hundred yüz deməkdir.',
        'Tens end in -ty, and the units follow them. Ten tens make a hundred.',
        'Десятки кончаются на -ty, единицы идут после них. Hundred — это сто.',
        `
1 30 = {thirty/thirteen/three/twenty}
1 50 = {fifty/fifteen/five/sixty}
1 100 = one {hundred/thousand/million/ten}
2 48 = {forty-eight/eighty-four/forty-six/fourteen}
2 76 = {seventy-six/sixty-seven/seventeen/seventy-seven}
4 forty + fifty = {ninety/nineteen/eighty/seventy}`,
      ),
      rule(
        'Sıra sayları: first, second, third; sonrakıların çoxu -th ilə bitir.',
        'To show order we say first, second, third; most later ones end in -th.',
        'Порядковые числительные: first, second, third; дальше почти все кончаются на -th.',
        `
2 [A] is the {first/one/second/last} letter of the alphabet.
3 [February] is the {second/two/third/twelfth} month of the year.
3 [C] is the {third/three/thirty/fourth} letter of the alphabet.
3 [May] is the {fifth/five/fifteenth/fourth} month of the year.
4 [September] is the {ninth/nine/nineteenth/tenth} month of the year.
5 [December] is the {twelfth/twelve/twentieth/eleventh} month of the year.
5 Sevda is [21] today. It is her {twenty-first/twenty-one/twentieth-one/twenty-oneth} birthday.`,
      ),
    ),
  ),
  topic(
    1,
    'jobs',
    ['Peşələr', 'Jobs', 'Профессии'],
    ...meaningsAndSpelling(
      'job',
      `
1 teacher|müəllim|учитель|This person gives lessons at school.
1 doctor|həkim|врач|You see this person when you have a fever.
1 driver|sürücü|водитель|This person sits at the wheel of a bus.
2 farmer|fermer|фермер|This person grows wheat and keeps cows.
2 singer|müğənni|певец|This person performs songs.
2 cook|aşpaz|повар|This person makes soup in a restaurant.
2 pilot|təyyarəçi|лётчик|This person flies a plane.
3 dentist|diş həkimi|стоматолог|This person looks after your teeth only.
3 builder|inşaatçı|строитель|This person makes houses from bricks.
3 artist|rəssam|художник|This person paints pictures.
4 waiter|ofisiant|официант|This person brings food to your table.
4 firefighter|yanğınsöndürən|пожарный|This person puts out flames.
5 tailor|dərzi|портной|This person sews suits.
5 scientist|alim|учёный|This person does experiments in a lab.`,
    ),
  ),
  topic(
    2,
    'comparing',
    ['Müqayisə', 'Comparing things', 'Сравнение'],
    gaps(
      'short-comparatives',
      rule(
        'İki şeyi müqayisə edəndə qısa sifətə -er artırılır, sonra than gəlir.',
        'To compare two things, add -er to a short adjective and follow it with than.',
        'Сравнивая два предмета, добавляем к короткому прилагательному -er, а затем than.',
        `
1 A giraffe is {taller/tall/tallest/the tallest} [than] a horse.
1 A car is {faster/fast/fastest/more fast} [than] a bike.
2 Winter is [colder] {than/then/that/as} summer.
2 My sister is {older/old/oldest/the oldest} [than] me.
3 An elephant is {bigger/biger/biggest/big} [than] a cow.
4 This bag is {heavier/heavyer/heaviest/heavy} [than] that one.
4 July is {hotter/hoter/hottest/more hot} [than] May.`,
      ),
      rule(
        'Hamıdan üstün olanı the və -est ilə bildiririk.',
        'For the top one of a group, use the and -est.',
        'Самый-самый в группе: the и окончание -est.',
        `
2 Murad is [the] {tallest/taller/tall/most tall} boy of all.
3 February is [the] {shortest/shorter/short/most short} month of the year.
3 The blue whale is {the biggest/bigger/the bigger/most biggest} animal [in the world].
4 This is [the] {easiest/easyest/easier/most easier} task of all.`,
      ),
      rule(
        'İstisnalar: good → better → the best, bad → worse → the worst.',
        'Two exceptions: good → better → the best, bad → worse → the worst.',
        'Исключения: good → better → the best, bad → worse → the worst.',
        `
4 My English is {better/gooder/best/more good} [than] last year.
5 Today the weather is {worse/bad/worst/more worse} [than] yesterday.
5 She is [the] {best/goodest/better/most good} singer of all.`,
      ),
    ),
    gaps(
      'irregular-plurals',
      rule(
        'Bəzi isimlərin cəmi -s ilə düzəlmir, onları yadda saxla.',
        'Some nouns do not take -s in the plural, so learn them by heart.',
        'Некоторые слова образуют множественное число без -s, их надо запомнить.',
        `
1 one man, two {men/mans/mens/man}
2 one child, three {children/childs/childrens/child}
2 one woman, two {women/womans/womens/woman}
2 one foot, two {feet/foots/feets/foot}
3 one tooth, ten {teeth/tooths/teeths/tooth}
3 one mouse, four {mice/mices/mouse/mousees}
4 one sheep, six {sheep/sheeps/sheepes/sheepies}
5 one goose, five {geese/gooses/geeses/goose}`,
      ),
      rule(
        'Samitdən sonrakı -y cəmdə -ies olur; -f və -fe çox vaxt -ves olur.',
        'After a consonant, -y becomes -ies; -f and -fe often become -ves.',
        'После согласной -y меняется на -ies; -f и -fe часто меняются на -ves.',
        `
2 one baby, two {babies/babys/babyes/baby}
3 one city, three {cities/citys/cityes/cites}
4 one leaf, many {leaves/leafes/leavs/leafies}
4 one knife, six {knives/knifs/knivs/knifies}
5 one wolf, two {wolves/wolfes/wolvs/wolfies}`,
      ),
    ),
  ),
  topic(
    3,
    'yesterday',
    ['Keçmiş zaman: ilk addımlar', 'First steps in the past', 'Прошедшее время: первые шаги'],
    gaps(
      'was-were',
      rule(
        'Keçmişdə I, he, she, it ilə was; you, we, they ilə were işlənir.',
        'In the past, use was with I, he, she or it, and were with you, we or they.',
        'В прошедшем времени с I, he, she, it нужно was, с you, we, they — were.',
        `
1 [I] {was/were/am/are} at home [yesterday].
1 [They] {were/was/are/is} in Ganja [last week].
2 [It] {was/were/is/did} cold [last night].
2 [We] {were/was/are/did} at the zoo [two days ago].
2 [My grandma] {was/were/is/be} a teacher [long ago].
3 Where {were/was/are/did} [you] [yesterday]?
3 {was/were/is/did} [Orkhan] at school [yesterday]?
3 [The shops] {weren't/wasn't/aren't/didn't} open [yesterday].
4 [She] {wasn't/weren't/isn't/didn't} ill [last Monday].
4 – [Were you] tired, Leyla? // – Yes, I {was/were/am/did}.
4 There {were/was/are/is} [ten cakes] here [an hour ago].
5 [I] {was/were/am/did} born in Baku.
5 [The people] {were/was/are/did} very kind [last summer].`,
      ),
    ),
    gaps(
      'regular-past',
      rule(
        'Keçmişdə bitmiş hərəkət üçün qaydalı feilə -ed artırılır.',
        'For a finished past action, a regular verb ends in -ed.',
        'Для законченного действия в прошлом правильный глагол получает -ed.',
        `
1 We {played/play/plays/playing} football [yesterday].
1 I {watched/watch/watches/watching} a cartoon [last night].
2 She {helped/helps/help/is helping} her mum [yesterday].
2 They {visited/visit/visits/are visiting} Sheki [last summer].
2 Dad {cooked/cooks/cook/is cooking} plov [last Sunday].
3 The lesson {started/starts/start/is starting} [ten minutes ago].
3 We {lived/live/liveed/living} in Quba [two years ago].
4 The baby {cried/cryed/cries/crying} [last night].
4 The bus {stopped/stoped/stops/stopping} here [a minute ago].`,
      ),
      rule(
        "Keçmişdə sual did, inkar didn't ilə düzəlir, feil isə şəkilçisiz qalır.",
        "Past questions use did and negatives use didn't; the verb has no ending.",
        "В прошедшем времени вопрос строится с did, отрицание — с didn't, а глагол стоит без окончания.",
        `
3 {did/do/does/were} you clean your room [yesterday]?
4 I {didn't/don't/wasn't/doesn't} walk to school [yesterday].
5 He [didn't] {open/opened/opens/opening} the door.
5 [Did] she {dance/danced/dances/dancing} at the party?`,
      ),
    ),
  ),
  topic(
    4,
    'in-town',
    ['Şəhərdə', 'In town', 'В городе'],
    meanings(
      'town-places',
      `
1 school|məktəb|школа|Children have lessons here every weekday.
1 zoo|zoopark|зоопарк|You can see live lions and monkeys here.
1 hospital|xəstəxana|больница|Doctors and nurses work here.
2 cinema|kinoteatr|кинотеатр|You watch films on a big screen here.
2 airport|hava limanı|аэропорт|Planes land here.
2 museum|muzey|музей|You look at very old things here.
3 library|kitabxana|библиотека|You borrow books here.
3 bridge|körpü|мост|It takes a road over a river.
3 station|vağzal|вокзал|You catch a train here.
3 hotel|mehmanxana|гостиница|Tourists pay to sleep here.
4 bakery|çörək dükanı|булочная|You buy fresh bread here.
4 factory|zavod|завод|Workers make cars or machines here.
5 pharmacy|aptek|аптека|A shop that sells medicine.
5 fountain|fəvvarə|фонтан|It sends water up into the air.`,
    ),
    reading(
      'reading-saturday-in-town',
      'On Saturdays Kamran gets up at eight. He takes the bus to the pool with his cousin Elvin. After swimming they have lunch in a café. Kamran always has soup, but Elvin likes pizza. They walk home at three.',
      `
1 When does Kamran get up on Saturdays? {at eight/at three/at seven/at nine}|gets up at eight
2 Who is Elvin? {his cousin/his brother/his uncle/his teacher}|his cousin Elvin
2 How do they get to the pool? {by bus/by car/on foot/by train}|He takes the bus to the pool
3 What does Kamran eat? {soup/pizza/rice/salad}|Kamran always has soup
4 What do they do before lunch? {they swim/they shop/they cook/they walk home}|After swimming they have lunch
5 How do they get home? {on foot/by bus/by taxi/by bike}|They walk home`,
    ),
    reading(
      'reading-the-library',
      'The library is between the bank and the park. It opens at nine and closes at six. It is closed on Mondays. Children can borrow three books for two weeks. You must not eat there.',
      `
1 What time does the library open? {at nine/at six/at three/at two}|It opens at nine
2 How many books can a child borrow? {three/two/six/nine}|Children can borrow three books
3 What is next to the library? {a bank/a café/a school/a zoo}|between the bank and the park
3 What is against the rules? {eating/reading/writing/sitting}|You must not eat there
4 When can you go in? {Friday at ten/Monday at ten/Friday at eight/Monday at five}|It opens at nine and closes at six. It is closed on Mondays
5 How long can a child keep a book? {fourteen days/seven days/three weeks/two months}|for two weeks`,
    ),
  ),
];
