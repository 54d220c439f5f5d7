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

export const GRADE_11 = [
  topic(
    1,
    'unreal-past',
    [
      'Qarışıq şərt və xəyali keçmiş',
      'Mixed conditionals and the unreal past',
      'Смешанные условия и нереальное прошлое',
    ],
    gaps(
      'mixed-conditionals',
      rule(
        'Keçmiş şərtin indiki nəticəsi: if + had + üçüncü forma, sonra would + feil.',
        'A past condition with a present result: if + had + participle, then would + verb.',
        'Условие в прошлом, результат сейчас: if + had + третья форма, затем would + глагол.',
        `
1 If I had slept well, I [wouldn't] {be/been/being/was} tired now.
2 If she {had taken/takes/has taken/would take} the job [last year], she would be in Paris now.
2 If we had brought a map, we {wouldn't be/won't be/aren't/hadn't been} lost [now].
3 If he hadn't missed the train, he {would be/will be/had been/is} here [now].
4 I [would speak] German today if my family {hadn't left/doesn't leave/hasn't left/wouldn't leave} Berlin [in 2010].`,
      ),
      rule(
        'Daimi vəziyyətin keçmişdəki nəticəsi: if + Past Simple, sonra would have + üçüncü forma.',
        'A lasting state with a past result: if + past simple, then would have + participle.',
        'Постоянное условие, результат в прошлом: if + Past Simple, затем would have + третья форма.',
        `
3 If I {weren't/am not/won't be/haven't been} afraid of heights, I [would have climbed] with you.
4 If he were more careful, he {wouldn't have lost/won't lose/hadn't lost/doesn't lose} his passport [yesterday].`,
      ),
      rule(
        'Rəsmi üslubda if düşə bilər, onda had, were və ya should mübtədadan əvvələ keçir.',
        'In formal style, if can be dropped, and had, were or should moves before the subject.',
        'В официальном стиле if опускают, а had, were или should ставят перед подлежащим.',
        `
3 {had/have/if/would} [I known], I would have told you.
4 {should/would/had/unless} [you need] any help, please call us.
5 {were/had/should/did} [it not for] the rain, we would be outside.
5 [Had] {it not been/not it been/it been not/it not be} for you, I would have given up.`,
      ),
      rule(
        'Provided “bu şərtlə ki”, but for isə “olmasaydı” deməkdir.',
        'Provided means only if, and but for means without.',
        'Provided значит «при условии», but for — «если бы не».',
        `
1 You may borrow it {provided/unless/despite/otherwise} [that] you return it.
4 {but/yet/if/unless} [for your help], I would have failed.`,
      ),
    ),
    gaps(
      'unreal-past',
      rule(
        "It's time, would rather + şəxs, as if və suppose ifadələrindən sonra xəyali vəziyyət üçün keçmiş zaman işlənir.",
        "A past form shows an unreal situation after it's time, would rather + person, as if and suppose.",
        "После it's time, would rather + человек, as if и suppose нереальную ситуацию выражают через прошедшее время.",
        `
1 [It's time] we {went/gone/will go/going} home.
2 [It's high time] you {found/finding/will find/to find} a job.
2 [I'd rather you] {didn't/won't/aren't/not to} smoke here.
3 He acts [as if] he {owned/own/owning/will owning} the place.
3 [Suppose] you {won/winning/will won/have win} a million, what would you do?
4 [I'd rather you] {had told/tell/have told/would tell} me [yesterday].
5 She went pale, [as though] she {had seen/sees/has seen/will see} a ghost.`,
      ),
      rule(
        "Şəxs deyilməyəndə it's time ilə to + feil, would rather ilə to olmadan feil gəlir. Prefer ilə müqayisə to vasitəsilə qurulur.",
        "With no new subject, it's time takes to + verb, and would rather takes the bare verb. Prefer compares with to.",
        "Без нового подлежащего после it's time нужно to + глагол, после would rather — глагол без to. Prefer сравнивает с помощью to.",
        `
1 [It's time] {to leave/leave/left/leaving}.
2 I [prefer] reading {to/than/from/that} watching TV.
3 [I'd rather] {not go/not to go/don't go/not going} out tonight.`,
      ),
      rule(
        'Demand, insist, recommend, essential sözlərindən sonra that hissəsində feil ilkin formada və ya should ilə işlənir.',
        'After demand, insist, recommend or essential, the that-clause takes the base verb, or should + verb.',
        'После demand, insist, recommend, essential в придаточном стоит начальная форма глагола или should + глагол.',
        `
3 The doctor [recommended that] he {rest/to rest/resting/to resting} for a week.
4 It is [essential that] everyone {be/being/to be/been} on time.
4 They [demanded that] the law {be changed/to change/being changed/changing}.
5 She [insisted that] he {not drive/not to drive/not driving/no drive} in the fog.`,
      ),
    ),
  ),
  topic(
    1,
    'emphasis',
    [
      'İnversiya və feili sifət tərkibləri',
      'Inversion and participle clauses',
      'Инверсия и причастные обороты',
    ],
    gaps(
      'inversion',
      rule(
        'Cümlə inkar və ya məhdudlaşdırıcı zərflə başlayanda köməkçi feil mübtədadan əvvəl gəlir.',
        'After an opening negative or limiting adverb, the helping verb comes before the subject.',
        'После отрицательного или ограничительного наречия в начале вспомогательный глагол стоит перед подлежащим.',
        `
1 [Never] {have I/I have/I had/did I} seen such a view.
2 [Rarely] {does he/he does/is he/do he} complain.
2 [Not only] {did she/she did/she has/was she} win, but she also broke the record.
3 [Under no circumstances] {should you/you should/you shouldn't/shouldn't you} open this door.
3 [Only then] {did I/I did/I had/was I} understand the truth.
4 [Little] {did they/they did/they had/were they} know what lay ahead.
5 [Not until he left] {did I notice/I noticed/I did notice/noticed I} the note.`,
      ),
      rule(
        'Bu cütləri yadda saxla: no sooner ... than, hardly ... when.',
        'Remember the pairs no sooner ... than and hardly ... when.',
        'Запомни пары: no sooner ... than, hardly ... when.',
        `
4 [No sooner] had we sat down {than/then/that/as} the lights went out.
5 [Hardly] had I closed my eyes {when/then/that/while} the phone rang.`,
      ),
      rule(
        'Razılıq təsdiqə so, inkara neither ilə bildirilir, sonra köməkçi feil və mübtəda gəlir.',
        'Agree with so after a positive and neither after a negative, then the helping verb and subject.',
        'Согласие с утверждением выражают через so, с отрицанием — neither, затем идут вспомогательный глагол и подлежащее.',
        `
1 – I [love] jazz. // – So {do I/am I/I love/have I}.
2 – I [haven't] finished. // – {neither/so/either/too} have I.`,
      ),
      rule(
        'Fikri vurğulamaq üçün It was ... that və ya What ... is quruluşu işlənir.',
        'It was ... that and What ... is put the stress on one part of a sentence.',
        'Часть предложения выделяют конструкции It was ... that и What ... is.',
        `
3 {what/that/which/it} [I need is] a long holiday.
4 [It was] in 1969 {that/which/what/then} people first walked on the Moon.`,
      ),
    ),
    gaps(
      'participle-clauses',
      rule(
        'Mübtəda işi özü görürsə -ing, iş onun üzərində görülürsə üçüncü forma işlənir.',
        'Use -ing when the noun does the action, and the past participle when it receives it.',
        'Если предмет действует сам, нужна форма на -ing, если действуют на него — третья форма.',
        `
1 [The girl] {sitting/sits/is sitting/sit} by the window is my cousin.
1 [Cars] {made/making/make/are made} in Japan are popular here.
2 {feeling/felt/feel/to feel} tired, [I] went to bed.
2 {built/building/build/having built} long ago, [the tower] still stands.
3 [Anyone] {wishing/wished/wishes/is wishing} to join should sign here.
3 {seen/seeing/saw/having seen} from above, [the lake] looks like a heart.
4 {not knowing/not known/didn't know/no knowing} what to say, [he] kept silent.
5 [All things] {considered/considering/consider/to consider}, the trip was a success.`,
      ),
      rule(
        'Daha əvvəl bitmiş hərəkət having + üçüncü forma, məchul növdə having been + üçüncü forma ilə deyilir.',
        'For an earlier action, use having + participle, or having been + participle in the passive.',
        'Более раннее действие выражают так: having + третья форма, в пассиве — having been + третья форма.',
        `
2 [Having] {finished/finish/finishing/to finish} the test, she left.
3 {having/had/being/have} [lost his key], he couldn't get in.
4 {having been/having/had been/been} [warned] about the ice by the police, we drove slowly.
4 [After] {being shown/to be shown/shown/been shown} to our room, we unpacked.
5 {never having/having no/never had/not had} [flown before], Elvin was nervous.`,
      ),
    ),
  ),
  topic(
    1,
    'academic-words',
    ['Akademik lüğət', 'Academic vocabulary', 'Академическая лексика'],
    meanings(
      'academic-word-list',
      `
1 improve|yaxşılaşdırmaq|улучшать|To make better.
1 compare|müqayisə etmək|сравнивать|To look at how things are alike or different.
1 reduce|azaltmaq|сокращать|To make smaller in amount.
2 predict|proqnoz vermək|предсказывать|To say what will happen.
2 persuade|razı salmaq|убеждать|To talk someone into doing something.
2 achieve|nail olmaq|достигать|To reach a goal through effort.
3 emphasise|vurğulamaq|подчёркивать|To give special importance to a point.
3 exaggerate|şişirtmək|преувеличивать|To describe something as much greater than it is.
3 assume|fərz etmək|предполагать|To take as true without proof.
4 contradict|zidd olmaq|противоречить|To say the opposite of what another has said.
4 justify|əsaslandırmaq|обосновывать|To give good reasons for an action.
5 undermine|sarsıtmaq|подрывать|To weaken trust or authority gradually.
5 deteriorate|pisləşmək|ухудшаться|To become worse.`,
    ),
    gaps(
      'advanced-word-formation',
      rule(
        'Burada isim lazımdır; onun şəkilçisinə və mənasına diqqət et.',
        'A noun is needed here; check its suffix and its meaning.',
        'Здесь нужно существительное; обрати внимание на суффикс и значение.',
        `
1 The [rapid] {growth/grow/grown/grew} of cities causes problems.
1 She gave [a clear] {explanation/explain/explanatory/explained}.
2 We have [no] {proof/prove/proven/provable} that he lied.
3 [The] {maintenance/maintain/maintained/maintainable} of old roads is costly.
4 There is [a] {shortage/shortness/shorten/shortly} of clean water in the region.
5 There is [little] {likelihood/likeness/liking/likely} that prices will fall.`,
      ),
      rule(
        'Feili, sifəti və ya bütün cümləni zərf təyin edir.',
        'An adverb describes a verb, an adjective or a whole sentence.',
        'Наречие определяет глагол, прилагательное или всё предложение.',
        `
2 Prices have [risen] {significantly/significant/significance/signify}.
3 It is becoming {increasingly/increasing/increased/increase} [difficult] to park.
4 {surprisingly/surprising/surprised/surprise}, [nobody complained].`,
      ),
      rule(
        'Burada sifət lazımdır; şəkilçi onun mənasını dəyişir.',
        'An adjective is needed here, and its prefix or suffix changes the meaning.',
        'Здесь нужно прилагательное; приставка или суффикс меняет его значение.',
        `
2 He is [always late], so he is {unreliable/reliable/reliant/unreliably}.
3 The plan is {controversial/controversy/controversially/controvert}: [people argue about it].
4 We spent a {considerable/considerate/considering/considerably} [amount] of money.
5 Her help was {invaluable/valueless/unvalued/devalued}: [we couldn't have managed without it].
5 The team won on three {successive/success/succeeded/succession} days, [one after another].`,
      ),
    ),
  ),
  topic(
    2,
    'formal-reporting',
    ['Başqasının sözünü çatdırmaq', 'Reporting what others say', 'Передача чужих слов'],
    gaps(
      'reporting-verbs',
      rule(
        'Bu feillərdən sonra sözönü və -ing gəlir: accuse of, apologise for, insist on, congratulate on, blame for, warn against, object to.',
        'These verbs take a preposition and -ing: accuse of, apologise for, insist on, congratulate on, blame for, warn against, object to.',
        'После этих глаголов идут предлог и -ing: accuse of, apologise for, insist on, congratulate on, blame for, warn against, object to.',
        `
1 He [apologised] {for/of/on/at} being late.
2 They [accused] him {of/for/in/on} cheating.
2 She [insisted] {on/in/for/to} paying the bill.
3 We [congratulated] her {on/with/to/of} winning.
3 Don't [blame] me {for/of/in/at} losing the game.
4 The guide [warned] us {against/by/at/for} swimming there.
5 The residents [objected to] {paying/pay/paid/be paid} a new tax.`,
      ),
      rule(
        'Offer və threaten ilə to + feil; advise və remind ilə şəxs + to + feil; admit və deny ilə -ing işlənir.',
        'Offer and threaten take to + verb; advise and remind take a person + to + verb; admit and deny take -ing.',
        'После offer и threaten идёт to + глагол; после advise и remind — человек + to + глагол; после admit и deny — форма на -ing.',
        `
1 He [offered] {to carry/carrying/carry/me carry} my bag.
2 The doctor [advised me] {to rest/rest/resting/that rest}.
3 She [admitted] {breaking/to break/break/broke} the vase.
4 They [threatened] {to call/calling/call/us to call} the police.
4 Mum {reminded/suggested/insisted/explained} [me to] take my keys.
5 He [denied] {having seen/to have seen/to see/have seen} the letter.`,
      ),
    ),
    rewordings(
      'impersonal-passive',
      rule(
        'Ümumi rəy It is said that ... və ya mübtəda + is said + to + feil ilə çatdırılır.',
        'A general opinion is reported with It is said that ... or subject + is said + to + verb.',
        'Общее мнение передают через It is said that ... или подлежащее + is said + to + глагол.',
        `
1 [People say] that tea is healthy. // It {is said/says/is saying/has said} that tea is healthy.
1 People say that he [is] rich. // He is said {to be/being/be/that is} rich.
2 [Experts believe] that prices will fall. // {it/there/that/this} is believed that prices will fall.
2 We [expect] them to win. // They {are expected/expect/are expecting/have expected} to win.
3 People [thought] that the ship was safe. // The ship {was thought/thought/was thinking/has thought} to be safe.
4 They say that [there are] wolves here. // {there are/it is/they are/there is} said to be wolves here.
3 You [should] wear a tie; it is the rule. // You are {supposed/suggested/proposed/said} to wear a tie.`,
      ),
      rule(
        'Daha əvvəlki hadisə üçün to have + üçüncü forma, davam edən üçün to be + -ing, əvvəlki məchul üçün to have been + üçüncü forma işlənir.',
        'Use to have + participle for an earlier event, to be + -ing for one in progress, and to have been + participle for an earlier passive.',
        'Для более раннего события нужно to have + третья форма, для длящегося — to be + -ing, для раннего пассива — to have been + третья форма.',
        `
2 People think that she [has left]. // She is thought to {have left/leave/be leaving/has left}.
3 They believe he [is hiding] abroad. // He is believed to {be hiding/have hidden/hiding/have hid} abroad.
3 It seems that I [made] a mistake. // I seem to {have made/make/be making/had made} a mistake.
4 They say the painting [was stolen]. // The painting is said to {have been stolen/have stolen/be stealing/had been stolen}.
4 It is reported that the fire [started] at night. // The fire is reported {to have started/to start/starting/to be starting} at night.
5 They think he [was driving] too fast. // He is thought to {have been driving/be driving/have been driven/had driven} too fast.
5 It is known that she [did not sign] it. // She is known {not to have signed/not to be signed/to have been signed/not having signed} it.`,
      ),
    ),
  ),
  topic(
    3,
    'idioms',
    ['İdiomlar və frazeoloji feillər', 'Idioms and phrasal verbs', 'Идиомы и фразовые глаголы'],
    setPhrases(
      'common-idioms',
      `
1 The test was easy: [a piece of {cake/bread/cheese/sugar}].|çox asan iş|something very easy|проще простого
1 Can you [give me a {hand/foot/knee/thumb}] with these boxes?|mənə kömək etmək|help me|помочь мне
2 Let's [keep in {touch/hand/reach/talk}] after school ends.|əlaqə saxlamaq|go on communicating|оставаться на связи
2 I can't [make up my {mind/head/brain/heart}] which to buy.|qərara gəlmək|decide|решиться
2 He told a joke to [break the {ice/glass/snow/wall}].|gərginliyi aradan qaldırmaq|make strangers feel relaxed|разрядить обстановку
3 Please [keep an {eye/arm/elbow/ankle} on] my bag.|göz qoymaq|watch|присмотреть
3 I am feeling [under the {weather/rain/sky/wind}] today.|bir az xəstə|slightly ill|неважно себя чувствовать
3 We meet only [once in a blue {moon/sky/sea/star}].|ayda-ildə bir dəfə|very rarely|очень редко
3 The news came [out of the {blue/black/red/green}].|gözlənilmədən|with no warning|как гром среди ясного неба
4 Don't [take your friends for {granted/given/sure/free}].|dostların qədrini bilməmək|fail to value them|не ценить друзей
4 That name [rings a {bell/phone/clock/song}], but I can't place it.|tanış gəlir|sounds familiar|кажется знакомым
4 Losing my notes was [the last {straw/stick/leaf/stone}].|səbri daşıran son damla|the problem that finally makes it all too much|последняя капля
5 He boasts, so [take it with a grain of {salt/sugar/rice/sand}].|şübhə ilə yanaşmaq|do not fully believe it|отнестись с недоверием
5 The builders [cut {corners/edges/sides/angles}] to save money.|işi başdansovdu gördülər|did the job badly and cheaply|схалтурили`,
    ),
    phrasalVerbs(
      'advanced-phrasal-verbs',
      `
1 You can always [count {on/at/to/of}] me.|güvənmək|rely on|рассчитывать на
1 How do you [deal {with/on/at/about}] stress?|öhdəsindən gəlmək|handle|справляться с
2 What does UN [stand {for/by/out/up}]?|mənasını vermək|be short for|расшифровываться
2 She [pointed {out/off/over/away}] that the figures were old.|qeyd etdi|drew attention to the fact|отметила
2 We must [get {rid/gone/lost/thrown} of] this old sofa.|canını qurtarmaq|throw away|избавиться от
3 The internet has [brought {about/at/down/apart}] huge changes.|səbəb olub|caused|вызвал
3 He [dropped {out/off/down/away} of] university after a year.|yarımçıq qoydu|left without finishing|бросил учёбу
3 The painkiller is starting to [wear {off/out/on/down}].|təsiri keçmək|lose its effect|переставать действовать
4 The film didn't [{live/stay/grow/get} up to] my expectations.|doğrultmaq|be as good as|оправдать
4 The police can't [rule {out/off/over/up}] a crime yet.|istisna etmək|exclude|исключить
4 Nothing can [make up {for/to/with/of}] the lost time.|əvəzini çıxmaq|compensate for|возместить
5 It all [{boils/cooks/melts/burns} down to] money.|məğzi bundadır|has as its main point|сводится к
5 I need to [{brush/wash/sweep/wipe} up on] my French.|biliyi təzələmək|refresh my knowledge of|освежить знания`,
    ),
  ),
  topic(
    4,
    'reading-arguments',
    ['Mətni təhlil etmək', 'Reading between the lines', 'Анализ текста'],
    setPhrases(
      'essay-phrases',
      `
1 [In my {opinion/idea/sense/meaning}], exams are useful.|məncə|I think|по моему мнению
1 [On the other {hand/arm/foot/way}], they cause stress.|digər tərəfdən|from the opposite viewpoint|с другой стороны
2 [To sum {up/in/on/off}], both views have merit.|yekun olaraq|in short|подводя итог
2 He missed classes and, [as a {result/reason/cause/finish}], failed.|nəticədə|therefore|в результате
2 Let us weigh [the pros and {cons/nots/antis/bads}].|müsbət və mənfi cəhətlər|the points for and against|за и против
3 [As far as I am {concerned/regarded/related/thought}], the matter is closed.|mənə qalsa|in my view|что касается меня
3 I agree [to some {extent/length/size/amount}].|müəyyən dərəcədə|partly|в некоторой степени
3 [{bear/do/wear/make} in mind] that the data is old.|nəzərə al|remember|имей в виду
4 The rule applies to all, [{regardless/careless/despite/although} of] age.|asılı olmayaraq|whatever it may be|независимо от
4 I am writing [on {behalf/part/name/side} of] my class.|adından|as the representative of|от имени
4 [It goes without {saying/telling/speaking/talking}] that safety comes first.|sözsüz ki|it is obvious|само собой разумеется
5 The campaign aims to [{raise/rise/climb/arise} awareness].|məlumatlılığı artırmaq|make more people know|повысить осведомлённость
5 We must [{strike/kick/beat/knock} a balance] between work and rest.|tarazlıq tapmaq|find a fair middle way|найти баланс`,
    ),
    reading(
      'reading-the-gap-year',
      'Supporters of the gap year point out that students who take one tend to get better marks at university. The figures are real, but they should be treated with caution. Those who can afford twelve months of travel usually come from wealthier homes and might well have excelled anyway. This is not to dismiss the idea. A year spent working can show a young person what they do not want to do, and that lesson is cheaper before a degree than after it.',
      `
1 What do supporters claim? {marks improve/travel is cheap/degrees get shorter/jobs are easy to find}|tend to get better marks at university
2 How long is the break discussed? {a year/a term/a summer/two years}|twelve months of travel
3 What does “excelled” mean? {done very well/dropped out/travelled widely/saved money}|might well have excelled anyway
3 What does the writer say about the figures? {true but easy to misread/invented by supporters/too old to be of any use/final proof of the claim}|The figures are real, but they should be treated with caution
4 What else may explain the better marks? {family wealth/easier courses/older teachers/foreign languages}|usually come from wealthier homes
5 Why is the lesson “cheaper before a degree”? {you avoid studying the wrong subject/university fees rise every single year/young workers pay less tax/travel costs less for students}|show a young person what they do not want to do
4 What is the writer's attitude to gap years? {cautiously positive/strongly opposed/wildly enthusiastic/wholly indifferent}|This is not to dismiss the idea`,
    ),
    reading(
      'reading-wider-roads',
      'When a road is jammed, widening it seems the obvious answer. Yet the relief is usually short-lived. Faster journeys tempt people who once took the train, or stayed at home, to drive, and within a few years the queues are back. Planners call this induced demand. The reverse also appears to hold: when some cities closed major roads, the predicted chaos never came. Drivers, it seems, behave less like water, which must flow somewhere, than like shoppers responding to a price.',
      `
1 What is the text mainly about? {traffic/shopping/water supply/train fares}|When a road is jammed
2 What does “short-lived” mean? {temporary/dangerous/expensive/unexpected}|the relief is usually short-lived
3 Why do the queues return? {more people choose to drive/the new lanes wear out/trains become much faster/planners close other roads}|Faster journeys tempt people who once took the train, or stayed at home, to drive
3 What happened when roads were closed? {less trouble than expected/the chaos that was predicted/a fall in shop prices/serious flooding}|the predicted chaos never came
4 What is “induced demand”? {use created by new supply/a protest by local drivers/a charge for using a road/a shortage of road space}|Faster journeys tempt people
5 Why are drivers compared to shoppers? {they adapt when the cost changes/they mostly drive to the shops/they dislike standing in queues/they always follow the same route}|like shoppers responding to a price
5 Which claim would the writer accept? {more lanes rarely end jams for long/the amount of traffic never changes/closing a road always causes chaos/wider roads fill up the trains}|within a few years the queues are back`,
    ),
  ),
];
