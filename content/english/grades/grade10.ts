import {
  gaps,
  meanings,
  phrasalVerbs,
  reading,
  rewordings,
  rule,
  setPhrases,
  topic,
} from '../builders';

export const GRADE_10 = [
  topic(
    1,
    'advanced-passive',
    [
      'Məchul növ və have something done',
      'Passives and have something done',
      'Пассив и have something done',
    ],
    gaps(
      'passive-tenses',
      rule(
        'Davam edən hərəkətin məchul növü be + being + üçüncü forma ilə düzəlir.',
        'The passive of an action in progress is be + being + participle.',
        'Пассив длящегося действия — be + being + третья форма.',
        `
1 The road [is being] {repaired/repair/repairing/repairs}.
2 A new school is {being/been/be/to being} built [at the moment].
3 The room {was being/is being/has been/was been} painted [when I arrived].
5 I turned round because I [felt] that I {was being followed/have followed/am following/had following}.`,
      ),
      rule(
        'Bitmiş zamanların məchul növü have, has, had + been + üçüncü forma ilə düzəlir.',
        'The passive of perfect tenses is have, has or had + been + participle.',
        'Пассив перфектных времён — have, has, had + been + третья форма.',
        `
1 The tickets [have] {been/being/be/was} sold.
2 [The flight] {has been/has/have been/is been} cancelled by the airline.
3 [By the time we came], the food {had been/has been/had/was been} eaten.
4 {has/have/is/did} [the parcel been] delivered yet?`,
      ),
      rule(
        'Modal feildən və to hissəciyindən sonra be + üçüncü forma, -ing tələb olunanda being + üçüncü forma gəlir.',
        'After a modal or to, use be + participle; where -ing is needed, use being + participle.',
        'После модального глагола и to нужно be + третья форма, а там, где требуется -ing, — being + третья форма.',
        `
1 This medicine [should] {be/been/being/is} kept in a fridge.
2 The problem [can't] {be solved/solve/solved/been solved} in a day.
3 She [hopes] {to be chosen/to choose/being chosen/be chosen} for the team by the coach.
4 Nobody [enjoys] {being laughed/to be laughed/laughed/be laughing} at.
5 He entered [without] {being seen/to be seen/been seen/be seen} by anyone.`,
      ),
    ),
    gaps(
      'have-something-done',
      rule(
        'İşi bizim üçün başqası görəndə have və ya get + əşya + üçüncü forma işlənir.',
        'When someone does a job for us, use have or get + the thing + participle.',
        'Если работу для нас делает кто-то другой, нужно have или get + предмет + третья форма.',
        `
1 I [had my hair] {cut/cutting/to cut/cuts} yesterday.
1 We [had our car] {washed/wash/washing/to wash} at the garage.
2 She {had/did/was/took} [her photo taken] for a passport.
2 You should [get your eyes] {tested/test/testing/to test}.
2 They are {having/doing/being/letting} [their kitchen painted].
3 Where did you [have] {your suit made/made your suit/your suit make/make your suit}?
3 I need to {get/do/be/put} [my laptop fixed].
4 He [had his wallet] {stolen/stole/steal/stealing} on the train.
4 How often {do you have/you have/are you/do you make} [your teeth checked]?`,
      ),
      rule(
        'İşi görən şəxs deyiləndə have və ya make + şəxs + feil, amma get + şəxs + to + feil işlənir. Məchul be made özündən sonra to tələb edir.',
        'To name the doer, use have or make + person + verb, but get + person + to + verb. The passive be made takes to.',
        'Если исполнитель назван: have или make + человек + глагол, но get + человек + to + глагол. После пассивного be made нужно to.',
        `
4 I'll [get my brother] {to help/help/helped/helps} us.
5 I'll [have the porter] {bring/to bring/brought/brings} up your bags.
5 We [were made] {to wait/wait/waiting/waited} for an hour.
3 She finally [got the children] {to go/go/went/gone} to bed.
3 The coach [made us] {run/to run/running/ran} five laps.`,
      ),
    ),
  ),
  topic(
    1,
    'past-modals',
    [
      'Keçmişə aid modal feillər və feil formaları',
      'Past modals and verb patterns',
      'Модальные глаголы о прошлом, -ing и to',
    ],
    gaps(
      'modal-perfects',
      rule(
        "Keçmiş haqqında ehtimal: must have “yəqin ki”, can't have “ola bilməz”, might have “bəlkə” + üçüncü forma.",
        "To guess about the past, use must have (surely), can't have (impossible) or might have (perhaps) + participle.",
        "Догадка о прошлом: must have — «наверняка», can't have — «не может быть», might have — «возможно» + третья форма.",
        `
1 The streets are wet. It [must have] {rained/rain/raining/rains}.
1 She isn't here. She [may] {have/has/had/is} missed the bus.
2 [The cake is gone]. Someone {must/can't/needn't/mustn't} have eaten it.
2 He {can't/must/should/ought to} have seen me. [I was not even there].
3 [I'm not sure], but I {might/can/need/shall} have left it at school.
4 [You didn't hear the bell]? You must {have been/be/had been/been} sleeping.
5 She {couldn't/must/should/needn't} have written this: [she doesn't know a word of French].`,
      ),
      rule(
        "Should have edilməmiş düzgün işi, shouldn't have səhvi, could have buraxılmış imkanı, needn't have lazımsız görülmüş işi bildirir.",
        "Should have is for a right thing not done, shouldn't have for a mistake, could have for a missed chance, and needn't have for wasted effort.",
        "Should have — надо было сделать, shouldn't have — не следовало, could have — упущенная возможность, needn't have — сделано зря.",
        `
1 You [should have] {told/tell/telling/to tell} me earlier.
2 [I failed]. I {should/must/can/will} have studied harder, but I was lazy.
3 [I feel sick]. I {shouldn't/mustn't/can't/won't} have eaten all that cake.
3 You [ought] {to have/have/to had/having} apologised yesterday.
4 [Why did you walk]? You {could/can/must/will} have taken my bike.
4 That was careless! You {could/can/need/shall} have been hurt, [but luckily you weren't].
5 [I took an umbrella, but it stayed dry]. I {needn't/mustn't/can't/couldn't} have taken it.`,
      ),
    ),
    gaps(
      'ing-or-to-meaning',
      rule(
        'Remember, forget, stop, regret feillərindən sonra to görüləcək işi, -ing isə artıq görülmüş və ya gedən işi bildirir.',
        'After remember, forget, stop and regret, to points to a later action, and -ing to an earlier or ongoing one.',
        'После remember, forget, stop, regret форма с to указывает на предстоящее действие, а -ing — на прошлое или идущее.',
        `
1 [Don't forget] {to lock/locking/lock/locked} the door when you leave.
1 [Please stop] {shouting/to shout/shout/shouted}! My head hurts.
2 [Remember] {to buy/buying/buy/bought} some bread on your way home.
3 I clearly [remember] {meeting/to meet/meet/met} her last year.
3 We were thirsty, so we [stopped] {to have/having/have/had} a drink.
4 I'll [never forget] {seeing/to see/see/saw} the sea for the first time.
5 We [regret] {to inform/inform/informed/to informing} you that the flight is cancelled.`,
      ),
      rule(
        'Avoid, suggest, be worth, be used to və look forward to özündən sonra -ing tələb edir; manage, refuse, afford isə to + feil.',
        'Avoid, suggest, be worth, be used to and look forward to take -ing; manage, refuse and afford take to + verb.',
        'После avoid, suggest, be worth, be used to, look forward to нужна форма на -ing; после manage, refuse, afford — to + глагол.',
        `
2 Try to [avoid] {making/to make/make/made} the same mistake.
2 We can't [afford] {to buy/buying/buy/bought} a new car.
3 He [refused] {to answer/answering/answer/to answering} the question.
4 She [suggested] {taking/to take/take/us to take} a taxi.
4 I [look forward to] {hearing/hear/heard/be heard} from you.
5 I [am used to] {getting/get/got/be getting} up early.`,
      ),
    ),
  ),
  topic(
    1,
    'society',
    ['Cəmiyyət və qanun', 'Society and the law', 'Общество и закон'],
    meanings(
      'society-words',
      `
1 thief|oğru|вор|A person who steals.
1 prison|həbsxana|тюрьма|Criminals are locked up here.
1 government|hökumət|правительство|The ministers who run a country.
2 election|seçki|выборы|An event in which people vote.
2 judge|hakim|судья|The person who decides a case in court.
2 population|əhali|население|All the people who live in a country.
3 witness|şahid|свидетель|A person who saw a crime happen.
3 volunteer|könüllü|волонтёр|A person who chooses to work without pay.
3 poverty|yoxsulluq|бедность|The state of having very little money.
4 evidence|sübut|доказательство|Facts or objects that prove something.
4 innocent|günahsız|невиновный|Not guilty.
5 fraud|dələduzluq|мошенничество|The crime of getting money by deceiving people.
5 verdict|hökm|приговор|The decision at the end of a trial.`,
    ),
    gaps(
      'confusable-words',
      rule(
        'Bu sözləri tez-tez qarışdırırlar, mənasına diqqət et.',
        'These words are often mixed up, so check the meaning.',
        'Эти слова часто путают, следи за значением.',
        `
1 Can I [{borrow/lend/owe/spend}] your pen for a minute?|borc almaq|take and give back later|взять на время
1 Always [{tell/say/talk/inform} the truth].|doğrunu demək|be honest|говорить правду
2 Could you [{lend/borrow/hire/take}] me five manats?|borc vermək|give for a while|дать взаймы
2 Let me give you some [{advice/advise/advices/adviser}].|məsləhət (sayılmayan isim)|an uncountable noun|совет (неисчисляемое)
2 Be careful not to [{lose/loose/loss/lost}] your ID card.|itirmək|stop having|потерять
3 Please [{remind/remember/memorise/recall}] me to pay the bill.|xatırlatmaq|help someone remember|напомнить
3 Two men [{robbed/stole/kidnapped/shoplifted}] the bank of all its cash.|soydular (yeri və ya şəxsi)|took from a place or person|ограбили (место или человека)
3 Everyone came [{except/accept/expect/beside}] Tural, who was ill.|başqa, savayı|but not|кроме
4 The new law will [{affect/effect/infect/afford}] every driver.|təsir etmək|have an influence on|повлиять
4 The council plans to [{raise/rise/arise/arouse}] taxes.|qaldırmaq|make higher|повысить
4 It is [{sensible/sensitive/senseless/sensory}] to save money: you may need it.|ağlabatan|wise|разумно
5 This small car is very [{economical/economic/economics/economist}]: it uses little fuel.|qənaətcil|cheap to run|экономичный
5 He [{denied/refused/objected/disagreed}] taking the money.|inkar etdi|said it was not true|отрицал
5 She won't lie; it is against her [{principles/principals/principally/princes}].|prinsiplər|moral rules|принципы`,
      ),
    ),
  ),
  topic(
    2,
    'linking-ideas',
    ['Fikirləri əlaqələndirmək', 'Linking ideas', 'Связь мыслей'],
    gaps(
      'contrast-and-purpose',
      rule(
        'Although və whereas özündən sonra cümlə, despite və in spite of isə isim və ya -ing tələb edir. However yeni cümləni başlayır.',
        'Although and whereas take a clause; despite and in spite of take a noun or -ing. However opens a new sentence.',
        'После although и whereas идёт предложение, после despite и in spite of — существительное или -ing. However начинает новое предложение.',
        `
1 {although/despite/however/in spite} [he was ill], he went to work.
1 We went out {despite/although/even though/however} [the rain].
2 [In spite] {of/that/to/from} the noise, I slept well.
2 [The hotel was cheap]. {however/although/despite/whereas}, it was very clean.
3 She passed [despite] {being/she was/to be/of being} nervous.
4 I love the city, {whereas/despite/in spite of/because of} [my brother prefers] the country.
5 He went on running [despite the] {fact/reason/thing/case} that his leg hurt.`,
      ),
      rule(
        'Bu ifadə səbəb, məqsəd və ya şərt bildirir.',
        'This phrase gives a reason, a purpose or a condition.',
        'Это выражение передаёт причину, цель или условие.',
        `
2 I got up early [in {order/case/spite/aim} to] catch the train.|üçün|with the aim of|для того чтобы
3 The flight was late [{due/because/as/since} to] fog.|səbəbindən|because of|из-за
3 Speak up [{so/as/for/to} that] everyone can hear.|bu məqsədlə ki|with the aim that|чтобы
4 Take a coat [in {case/order/spite/event}] it gets cold.|ehtiyat üçün|because it may happen|на случай, если
4 You can go out [as {long/much/well/far} as] you are back by nine.|bu şərtlə ki|only if|при условии, что
5 Leave now; [{otherwise/unless/whereas/moreover}] you will miss the last bus.|əks halda|if you do not|иначе`,
      ),
    ),
    rewordings(
      'rewording-sentences',
      rule(
        'So sifətdən, such isə isimli birləşmədən əvvəl gəlir. Too və not ... enough əks sifətlərlə eyni mənanı verir.',
        'So comes before an adjective, and such before a noun phrase. Too and not ... enough match when the adjectives are opposites.',
        'So стоит перед прилагательным, such — перед сочетанием с существительным. Too и not ... enough равнозначны при антонимах.',
        `
1 The film was so good. // It was {such/so/too/very} [a good film].
1 He is too young to vote. // He isn't {old enough/young enough/too old/enough old} to vote.
2 It was such a hard test. // The test was {so/such/such a/enough} [hard].
3 The box is so heavy that I can't lift it. // The box is {too/so/such/enough} heavy [for me to lift].`,
      ),
      rule(
        'Eyni müqayisəni not as ... as, müqayisə və ya üstünlük dərəcəsi ilə demək olar.',
        'One comparison can be made with not as ... as, a comparative or a superlative.',
        'Одно и то же сравнение можно выразить через not as ... as, сравнительную или превосходную степень.',
        `
2 Rauf is [taller than] Elvin. // Elvin isn't {as tall as/as short as/shorter than/so short as} Rauf.
3 I have [never] read a [better] book. // It is the {best/better/worst/least good} book I have ever read.
4 The bus is [cheaper] than the train. // The bus is {less/more/as/least} expensive than the train.
5 If you practise [more], you get [better]. // The more you practise, {the better/better/the best/the more good} you get.`,
      ),
      rule(
        'Vaxt ifadəsi dəyişəndə zaman da dəyişir: ago və last Past Simple, for və since Present Perfect ilə işlənir.',
        'The tense changes with the time phrase: ago and last go with the past simple, for and since with the present perfect.',
        'Время глагола зависит от выражения: ago и last — с Past Simple, for и since — с Present Perfect.',
        `
2 I moved here two years [ago]. // I have lived here {for/since/during/from} two years.
3 I [last saw] her in May. // I {haven't seen/didn't see/have seen/don't see} her since May.
4 I [haven't flown] for a year. // It is a year since I last {flew/fly/haven't flown/didn't fly}.
4 [When did you start] learning English? // How long {have you been/did you/are you been/had you} learning English?`,
      ),
      rule(
        'Unless “if not”, would rather isə “prefer” mənasını verir.',
        'Unless means if not, and would rather means would prefer.',
        'Unless значит то же, что if not, а would rather — то же, что would prefer.',
        `
3 [If you don't] hurry, we'll be late. // We'll be late {unless/if/when/because} you hurry.
5 I would [prefer] to stay in. // I would {rather/better/like/prefer} stay in.`,
      ),
    ),
  ),
  topic(
    3,
    'prefixes-and-phrasal-verbs',
    [
      'Ön şəkilçilər və frazeoloji feillər',
      'Prefixes and phrasal verbs',
      'Приставки и фразовые глаголы',
    ],
    gaps(
      'prefixes',
      rule(
        'İnkar ön şəkilçisi sözdən asılıdır: çox vaxt l hərfindən əvvəl il-, r hərfindən əvvəl ir-, m və p hərflərindən əvvəl im- olur; digərləri un-, in- və ya dis- alır.',
        'The negative prefix depends on the word: often il- before l, ir- before r, im- before m or p; others take un-, in- or dis-.',
        'Отрицательная приставка зависит от слова: часто il- перед l, ir- перед r, im- перед m и p; в других случаях un-, in- или dis-.',
        `
1 It is [against the law]. It is {illegal/unlegal/inlegal/dislegal}.
1 He [hates waiting]. He is {impatient/unpatient/inpatient/dispatient}.
2 She [tells lies]. She is {dishonest/inhonest/imhonest/mishonest}.
2 “Go” is an {irregular/unregular/inregular/disregular} verb: its past is [went].
3 The figures are [full of errors]. They are {inaccurate/disaccurate/imaccurate/misaccurate}.
4 He [acts like a child]. He is {immature/inmature/dismature/mismature}.
4 That [has nothing to do with] our topic. It is {irrelevant/inrelevant/disrelevant/misrelevant}.`,
      ),
      rule(
        'Re- “yenidən”, mis- “səhv”, over- “həddindən çox”, under- “az”, out- “üstün” mənası verir.',
        'Re- means again, mis- wrongly, over- too much, under- too little, and out- more than.',
        'Re- значит «заново», mis- — «неверно», over- — «слишком», under- — «недостаточно», out- — «превзойти».',
        `
2 The essay is weak, so write it [again]: {rewrite/miswrite/underwrite/unwrite} it.
3 I [got the wrong idea]. I {misunderstood/understood/overstood/withstood} you.
3 I [woke up too late] because I {overslept/underslept/outslept/reslept}.
4 The nurses [earn too little]. They are {underpaid/overpaid/repaid/prepaid}.
5 It was [harder than I thought]. I {underestimated/overestimated/re-estimated/outestimated} the difficulty.
5 There are [more girls than boys]. The girls {outnumber/overnumber/renumber/misnumber} the boys.`,
      ),
    ),
    phrasalVerbs(
      'everyday-phrasal-verbs',
      `
1 [Slow {down/off/out/in}]! You are driving too fast.|sürəti azaltmaq|go less fast|сбавить скорость
1 We must [check {in/on/up/off}] two hours before the flight.|qeydiyyatdan keçmək|register|зарегистрироваться
2 Firefighters [put {out/off/on/up}] the fire.|söndürdülər|stopped it burning|потушили
2 We [set {off/up/down/in}] for the coast at dawn.|yola düşdük|began a journey|отправились
2 Thieves [broke {into/down/off/up}] the shop through a window.|zorla girdilər|entered by force|вломились
3 It took her weeks to [get {over/off/by/away}] the flu.|sağalmaq|recover from|оправиться
3 The police are [looking {into/after/like/out}] the cause of the crash.|araşdırır|investigating|расследует
3 The story isn't true. He [made it {up/out/off/over}].|uydurdu|invented it|выдумал
3 My alarm didn't [go {off/out/up/over}], so I woke late.|çalmaq|ring|сработать
4 You should [cut {down/off/up/in} on] sugar.|azaltmaq|have less|сократить
4 I [came {across/along/over/through}] this photo by chance in a drawer.|təsadüfən tapdım|found by chance|наткнулся
4 The rumour [turned {out/up/over/down}] to be false.|məlum oldu|proved|оказался
5 He cheated and [got {away/along/over/up} with] it: nobody noticed.|cəzasız qaldı|escaped punishment for|остался безнаказанным
5 The deal [fell {through/out/under/behind}], so nothing was signed.|baş tutmadı|failed to happen|сорвалась`,
    ),
  ),
  topic(
    4,
    'science-reading',
    ['Elm haqqında mətnlər', 'Reading about science', 'Тексты о науке'],
    setPhrases(
      'science-collocations',
      `
1 We need to [{solve/respond/untie/reply} this problem].|problemi həll etmək|find a solution|решить проблему
1 Turn off the lights to [{save/rescue/hold/guard} energy].|enerjiyə qənaət etmək|use less power|экономить энергию
2 [{heavy/wide/fat/large} rain] caused floods.|güclü yağış|a lot of rain|сильный дождь
2 Fleming [{made/did/took/put} a discovery] by accident.|kəşf etdi|found something new|сделал открытие
2 Forests [{play/do/make/give} a role] in cooling the planet.|rol oynamaq|have a part|играть роль
3 Smoking [{does/makes/gives/puts} harm] to the lungs.|zərər vurur|damages|наносит вред
3 The team [carried {out/off/over/away} an experiment].|təcrübə apardı|performed a test|провела опыт
3 Sleep [has an effect {on/to/at/for}] memory.|təsir edir|influences|влияет на
4 It is too early to [{draw/pull/paint/drag} conclusions].|nəticə çıxarmaq|decide what the facts mean|делать выводы
4 Many species are [at {risk/danger/threat/harm}].|təhlükə altında|in danger|под угрозой
4 We must [take the cost into {account/count/mind/thought}].|xərci nəzərə almaq|consider the cost|учесть стоимость
5 The study [{sheds/drops/pours/spills} light on] how birds find their way.|aydınlıq gətirir|helps to explain|проливает свет на
5 Plastic [{poses/puts/sets/lays} a threat] to sea life.|təhlükə yaradır|is a danger|представляет угрозу`,
    ),
    reading(
      'reading-music-and-study',
      'Does music help you study? A school science club asked sixty pupils to learn a list of words. One group worked in silence, one heard piano music and one heard songs. The first two groups did equally well, while the third remembered far less. Oddly, that group was the most confident about its results. The club admits that its sample was small and plans to repeat the test with maths problems, where lyrics may matter less.',
      `
1 What did the pupils have to do? {learn words/solve equations/write songs/play the piano}|to learn a list of words
2 How many groups were there? {three/two/four/sixty}|One group worked in silence, one heard piano music and one heard songs
2 Who did worst? {those who heard songs/those who heard the piano/those in silence/the club members}|the third remembered far less
3 What weakness does the club accept? {too few pupils/too many words/music that was too loud/too little time}|its sample was small
4 Why does the writer say “oddly”? {the weakest group felt surest/silence gave the best results/nobody enjoyed the piano music/all three groups did equally well}|that group was the most confident about its results
4 What did piano music do, compared with silence? {made no difference/improved the results/lowered the results/made pupils sleepy}|The first two groups did equally well
5 What does the club seem to suspect? {sung words disturb word learning/all music is harmful to memory/maths is easier than languages/confident pupils always do better}|with maths problems, where lyrics may matter less`,
    ),
    reading(
      'reading-green-roofs',
      'Cities are often several degrees warmer than the countryside, as concrete stores heat by day and releases it at night. One remedy is to cover roofs with plants. Green roofs cool the rooms below and soak up rain that would otherwise flood the drains. They are no cure-all, however. Wet soil is heavy, so many older buildings cannot bear it, and in dry climates the watering may outweigh the benefit. There, simply painting roofs white is often wiser.',
      `
1 What is a green roof covered with? {plants/green paint/glass/concrete}|cover roofs with plants
2 Why are cities warmer? {concrete holds heat/they get less rain/they have white roofs/drains are blocked}|concrete stores heat by day
3 What else do green roofs reduce? {flooding/traffic/building costs/the weight of roofs}|soak up rain that would otherwise flood the drains
3 Why are they unsuitable for many old buildings? {they weigh too much/they look too modern/they attract insects/they block the light}|Wet soil is heavy
4 What does “no cure-all” mean? {not a complete answer/bad for people's health/of no use anywhere/not yet tested}|They are no cure-all, however
4 What does “There” refer to? {dry climates/the countryside/the drains/the rooms below}|in dry climates the watering may outweigh the benefit. There
5 What is the writer's view? {the best choice depends on the place/every city roof should be planted soon/white roofs are always the better choice/nothing can make cities cooler}|There, simply painting roofs white is often wiser`,
    ),
  ),
];
