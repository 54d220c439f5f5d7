import { gaps, meanings, reading, rule, setPhrases, topic } from '../builders';

export const GRADE_6 = [
  topic(
    1,
    'adjectives-and-adverbs',
    ['Sifət və zərf', 'Adjectives and adverbs', 'Прилагательные и наречия'],
    gaps(
      'degrees-of-comparison',
      rule(
        'Uzun sifətlərin müqayisə dərəcəsi more, üstünlük dərəcəsi the most ilə düzəlir.',
        'Long adjectives compare with more, and take the most for the top of a group.',
        'Длинные прилагательные сравниваем с помощью more, а превосходную степень образуем с the most.',
        `
1 Gold is {more/most/much/very} expensive [than] silver.
1 It is [the] {most/more/much/many} beautiful park in the city.
2 This book is {more interesting/interestinger/most interesting/as interesting} [than] that one.
2 Chess is {the most/more/the more/much} difficult game [of all].
3 Who is [the most] famous singer {in/than/as/to} the world?`,
      ),
      rule(
        'Bərabərlik as + sifətin adi forması + as ilə bildirilir.',
        'To show that things are equal, use as + the plain adjective + as.',
        'Равенство выражают так: as + прилагательное в обычной форме + as.',
        `
2 Murad is [as tall] {as/than/that/like} his father.
3 My bag isn't [as] {heavy/heavier/heaviest/more heavy} [as] yours.
4 Your phone is [the same] {as/than/that/with} mine.`,
      ),
      rule(
        'Than ilə müqayisə dərəcəsi işlənir. Onu much gücləndirir, less isə “daha az” deməkdir.',
        'Than needs a comparative. Much makes it stronger, and less turns it round.',
        'С than нужна сравнительная степень. Much её усиливает, а less значит «менее».',
        `
3 Ganja is {farther/far/farthest/the farther} from Baku [than] Shamakhi is.
4 A plane is {much/very/more/many} [faster than] a train.
4 Buses are {less/least/fewer/little} comfortable [than] taxis.
5 I feel even {worse/worst/badly/more bad} [than] yesterday.
5 I made {fewer/few/fewest/little} mistakes [than] last time.`,
      ),
    ),
    gaps(
      'adjective-or-adverb',
      rule(
        'Hərəkətin necə edildiyini zərf bildirir; o, adətən -ly ilə düzəlir. Good sözünün zərfi well olur.',
        'An adverb says how something is done and usually ends in -ly. The adverb of good is well.',
        'Как совершается действие, показывает наречие, обычно на -ly. Наречие от good — well.',
        `
1 Please [speak] {clearly/clearness/cleared/clearing}.
1 She [sings] {beautifully/beautiful/beauty/more beautiful}.
2 My uncle [drives] {carefully/careful/care/carefulness}.
2 The children [played] {happily/happy/happyly/happiness}.
3 Aysel [speaks] English very {well/good/goodly/better}.
3 He [answered] the question {correctly/correction/corrected/correcting}.`,
      ),
      rule(
        'İsmi sifət təsvir edir; look, smell, taste kimi feillərdən sonra da sifət gəlir.',
        'An adjective describes a noun, and also follows look, smell and taste.',
        'Прилагательное описывает существительное, а также стоит после look, smell, taste.',
        `
1 He is a {slow/slowly/slowness/slows} [runner].
2 It was an {easy/easily/easiest/easiness} [test].
4 This soup [smells] {delicious/deliciously/tastily/nicely}.
4 You [look] {sad/sadly/sadness/unhappily} today.`,
      ),
      rule(
        'Fast, hard və late zərf kimi dəyişmir. Hardly “demək olar ki, yox”, lately “son vaxtlar” deməkdir.',
        'Fast, hard and late are adverbs as they stand. Hardly means almost not, and lately means recently.',
        'Fast, hard и late как наречия не меняются. Hardly значит «едва», lately — «в последнее время».',
        `
3 Cheetahs [run] very {fast/fastly/faster/fastest}.
5 She [works] very {hard/hardly/harder/hardest} and gets top marks.
5 The bus [arrived] ten minutes {late/lately/latest/lateness}.
5 It was so dark that I [could] {hardly/hard/harder/hardest} see.`,
      ),
    ),
  ),
  topic(
    1,
    'future-plans',
    ['Gələcək zaman', 'Talking about the future', 'Будущее время'],
    gaps(
      'will-and-going-to',
      rule(
        "Proqnoz, vəd və ani qərar will + feilin ilkin forması ilə deyilir. İnkarı won't olur.",
        "Predictions, promises and quick decisions use will + the base verb. The negative is won't.",
        "Прогноз, обещание и быстрое решение выражают так: will + начальная форма глагола. Отрицание — won't.",
        `
1 I think it {will/is/does/was} rain [tomorrow].
1 She [will] {be/is/being/to be} twelve next month.
2 [I promise] I {won't/don't/am not/haven't} be late tomorrow.
2 – [Will] you help me? // – Yes, I {will/do/am/did}.
3 – The phone is ringing. // – OK, {I'll answer/I answering/I'll to answer/I'm answer} it.
4 [One day] people {will live/lived/will living/are live} on Mars.
5 [Next year] I {will be able to/will can/can to/will able to} swim well.`,
      ),
      rule(
        'Plan və əlaməti görünən hadisə am, is, are + going to + feil ilə deyilir.',
        'Plans, and things we can see coming, use am, is or are + going to + verb.',
        'Планы и то, что вот-вот случится, выражают так: am, is, are + going to + глагол.',
        `
1 We [are] {going/go/will/goes} to visit Lankaran.
2 Elvin {is/will/are/does} [going to] buy a bike.
3 What [are you going] {to do/do/doing/to doing} tonight?
3 {are/will/do/is} they [going to] play tomorrow?
4 [Look at those clouds]! It {is going to/going to/goes to/will to} rain.
4 I {am not/don't/won't/not} [going to] watch that film.`,
      ),
    ),
    gaps(
      'must-and-should',
      rule(
        "Must vacibliyi, mustn't qadağanı, should məsləhəti bildirir. Onlardan sonra to işlənmir.",
        "Must shows a duty, mustn't a ban, and should gives advice. No to follows them.",
        "Must — обязанность, mustn't — запрет, should — совет. После них нет to.",
        `
1 You [must] {stop/to stop/stops/stopping} at a red light.
1 You look [ill]. You {should/shouldn't/have/are} see a doctor.
2 You {mustn't/must/should/have to} play with fire. [It is dangerous].
2 You {shouldn't/should/must/have to} eat so much sugar. [It is bad for you].
2 He [should] {go/goes/to go/going} to bed earlier.
3 I have [toothache]. What {should I/I should/do I should/should I to} do?
4 [It is a secret]. You {mustn't/don't have/haven't/aren't} tell anyone.`,
      ),
      rule(
        "Have to məcburiyyəti, don't have to isə ehtiyacın olmadığını bildirir. Keçmişdə had to işlənir.",
        "Have to shows what is needed, and don't have to what is not needed. The past is had to.",
        "Have to — необходимость, don't have to — её отсутствие. В прошедшем времени — had to.",
        `
2 We {have/must/should/can} [to] wear a uniform.
3 [My mum] {has to/have to/must to/having to} work on Saturdays.
3 {do/must/are/should} you [have to] get up early?
4 The museum is [free], so you {don't have to/have to/must/haven't} pay.
5 [Yesterday] I {had to/must/have to/should} walk home.
5 Rauf can come [if he wants], but he {doesn't have to/mustn't/don't have to/hasn't have to}.`,
      ),
    ),
  ),
  topic(
    1,
    'free-time',
    ['Asudə vaxt və idman', 'Free time and sport', 'Досуг и спорт'],
    setPhrases(
      'everyday-collocations',
      `
1 I [{do/make/play/go} my homework] after lunch.|ev tapşırığını etmək|complete school tasks|делать уроки
1 Let's [{play/make/go/take} chess].|şahmat oynamaq|have a game of chess|играть в шахматы
1 We [{go/play/make/take} swimming] on Fridays.|üzməyə getmək|visit a pool or the sea|ходить плавать
2 I like to [listen {to/at/on/of}] music.|qulaq asmaq|pay attention to a sound|слушать
2 Can you [{take/do/put/give} a photo] of us?|şəkil çəkmək|use a camera|сфотографировать
2 Everyone can [{make/do/take/put} a mistake].|səhv etmək|get something wrong|ошибиться
3 Fidan is [good {at/on/to/of}] drawing.|bacarıqlı|able to do it well|силён в чём-то
3 Grandma, please [{tell/say/speak/talk} us a story].|nağıl danışmaq|narrate a tale|рассказать историю
3 We always [{have/do/play/take} fun] at the beach.|əylənmək|enjoy ourselves|веселиться
4 Tural is [interested {in/at/on/for}] space.|maraqlanan|wanting to know more about|интересуется
4 It is easy to [{make/do/take/put} friends] at camp.|dostlaşmaq|get to know and like people|заводить друзей
4 I [{spend/pay/do/put} my free time] outdoors.|boş vaxtı keçirmək|use my spare hours|проводить свободное время
5 Our class will [take {part/place/care/turn} in] the race.|iştirak etmək|join in|участвовать
5 We hope to [{beat/win/gain/earn} the other team].|rəqibi məğlub etmək|defeat them|обыграть соперника`,
    ),
    meanings(
      'sport-words',
      `
1 team|komanda|команда|A group of players on one side.
1 goal|qol|гол|You score it in football.
1 stadium|stadion|стадион|A huge sports ground with many seats.
2 winner|qalib|победитель|The person who comes first.
2 pool|hovuz|бассейн|A place built for swimming.
2 tent|çadır|палатка|You sleep in it when you go camping.
3 coach|məşqçi|тренер|A person who trains players.
3 skates|konki|коньки|Boots with blades for the ice.
3 prize|mükafat|приз|Something that you get for coming first.
4 wrestling|güləş|борьба|A sport where you throw the other person onto a mat.
4 helmet|dəbilqə|шлем|It protects your head.
5 referee|idman hakimi|судья|The neutral person who judges a match.
5 spectator|tamaşaçı|зритель|A person who comes only to watch.`,
    ),
  ),
  topic(
    2,
    'past-stories',
    [
      'Past Continuous və bağlayıcılar',
      'Past continuous and linking words',
      'Past Continuous и союзы',
    ],
    gaps(
      'past-continuous',
      rule(
        'Keçmişin müəyyən anında davam edən hərəkət was, were + -ing ilə deyilir.',
        'An action in progress at a past moment takes was or were + -ing.',
        'Действие, длившееся в момент прошлого, выражают так: was, were + -ing.',
        `
1 [At six yesterday] I {was/were/am/did} reading.
1 They [were] {playing/play/played/plays} outside.
2 [We] {were/was/are/did} having dinner when you called.
2 It {was raining/is raining/rains/were raining} [when I left] home.
2 What {were/was/did/are} [you doing] at noon yesterday?
3 Sorry, I {wasn't/didn't/weren't/don't} [listening].
3 [While] Mum {was cooking/is cooking/cooks/were cooking}, Dad was cleaning.
4 [This time last week] we {were flying/are flying/fly/was flying} to Istanbul.
5 [The police] {were/did/is/has} looking for the thief all night.`,
      ),
      rule(
        'Uzun hərəkəti kəsən qısa hadisə Past Simple ilə deyilir.',
        'The short event that interrupts a longer one takes the past simple.',
        'Короткое событие, прервавшее долгое действие, стоит в Past Simple.',
        `
3 I [was sleeping] when the phone {rang/rings/ringing/rung}.
4 She {broke/breaks/broken/is breaking} her leg [while she was skiing].
4 [While we were walking], we {found/were finding/find/founded} a coin.
5 He [was running] when he suddenly {fell/falls/felt/fallen} over.`,
      ),
    ),
    gaps(
      'basic-linkers',
      rule(
        'Bağlayıcı fikirlər arasındakı əlaqəni göstərir.',
        'A linking word shows how two ideas are related.',
        'Союз показывает, как связаны две мысли.',
        `
1 The bag is small, [{but/during/or/than}] it is very heavy.|amma|it shows a contrast|но
1 Is your bag red [{or/but/so/because}] blue?|yoxsa|it offers a choice|или
2 I stayed at home [{because/or/during/than}] I was ill.|çünki|it gives the reason|потому что
2 It was cold, [{so/or/because of/than}] I put on my coat.|buna görə|it gives the result|поэтому
2 Wash your hands [{before/during/than/but}] you eat.|əvvəl|earlier than|перед тем как
3 [{when/during/so/but}] I was five, I lived in Ganja.|o zaman ki|at the time that|когда
3 I went to the shop [{to/for/so/because}] buy bread.|üçün|it gives the purpose|чтобы
3 Hurry up, [{or/than/if/during}] you will miss the bus!|yoxsa|if you do not|иначе
4 Wait here [{until/during/by/than}] I come back.|o vaxta qədər ki|up to the time that|пока не
4 He fell asleep [{during/while/when/as}] the film.|zamanı|it comes before a noun|во время
4 Someone knocked [{while/during/for/since}] I was cooking.|o müddətdə ki|it comes before a subject and verb|в то время как
5 [{although/but/because of/during}] it was raining, we went for a walk.|baxmayaraq ki|it shows a surprising contrast|хотя
5 The match stopped [{because of/because/so/although}] the storm.|səbəbindən|it gives a noun as the reason|из-за
5 [{both/either/all/each} Leyla and] Nigar play the piano.|həm o, həm də bu|the two of them|и та, и другая`,
      ),
    ),
  ),
  topic(
    3,
    'articles-and-pronouns',
    [
      'Artikl və qeyri-müəyyən əvəzliklər',
      'Articles, someone and anyone',
      'Артикли и неопределённые местоимения',
    ],
    gaps(
      'articles',
      rule(
        'İlk dəfə adı çəkilən şey və peşə ilə a, sait səsdən əvvəl isə an işlənir. Hərfə yox, səsə bax.',
        'Use a for a job or something new, and an before a vowel sound. Go by the sound, not the letter.',
        'С профессией или новым предметом нужно a, перед гласным звуком — an. Важен звук, а не буква.',
        `
1 My mother works as {a/an/any/many} [nurse].
1 I want to be {an/a/any/these} [engineer].
3 What {a/an/the/some} [lovely] day!
4 It is {a/an/these/many} [useful] book.
5 He is {an/a/any/those} [honest] man.
5 France is {a/an/any/those} [European] country.`,
      ),
      rule(
        'Məlum və ya yeganə şeylə, üstünlük dərəcəsi ilə, dəniz və çay adları ilə the işlənir.',
        'Use the for something known or unique, with superlatives, and with seas and rivers.',
        'The нужен с известным или единственным предметом, с превосходной степенью, с морями и реками.',
        `
1 The Earth goes round {the} [Sun].
2 I have a cat and a dog. {the} [dog] is older than the cat.
2 Baku is {the} [capital of Azerbaijan].
2 It was {the} [best] day of my life.
3 We swam in {the} [Caspian Sea].
3 They live on {the} [top] floor of our building.
4 {the} [Kura] flows through Mingachevir.`,
        'the/a/an/any',
      ),
    ),
    gaps(
      'indefinite-pronouns',
      rule(
        '-body insan, -thing əşya, -where yer bildirir. Təsdiqdə some- və every-, inkardan sonra any- gəlir; no- özü inkardır.',
        '-body is for people, -thing for things and -where for places. Some- and every- suit positive sentences, any- follows a negative, and no- is negative itself.',
        '-body — о людях, -thing — о предметах, -where — о местах. Some- и every- стоят в утверждении, any- — после отрицания, no- само отрицает.',
        `
1 Listen! {somebody/anywhere/somewhere/anything} is [singing].
1 I am hungry. Give me {something/somebody/anybody/anywhere} [to eat].
2 It is dark. I [can't] see {anything/nothing/nobody/nowhere}.
2 The room is [empty]. There is {nobody/anybody/everybody/somebody} here.
2 Does {anybody/anything/anywhere/somewhere} [know] the answer?
3 I [looked] {everywhere/everybody/everything/anybody} for my keys.
3 We [didn't go] {anywhere/nowhere/anybody/nothing} last summer.
3 Let's [go] {somewhere/something/somebody/anything} warm.
4 I am [bored]. I have {nothing/anything/nobody/anywhere} to do.
4 [Don't] tell {anybody/nobody/anywhere/nothing} my secret.
4 The bus was [full], so there was {nowhere/anywhere/everywhere/nothing} to sit.
5 He left [without] saying {anything/nothing/anybody/nowhere}.`,
      ),
      rule(
        'Everybody və everything təkdə olan feillə işlənir.',
        'Everybody and everything take a singular verb.',
        'С everybody и everything глагол стоит в единственном числе.',
        `
4 [Everything] {is/are/be/were} ready for the party.
5 [Everybody] in our class {has/have/are/having} a dictionary.`,
      ),
    ),
  ),
  topic(
    4,
    'health',
    ['Sağlamlıq', 'Health', 'Здоровье'],
    meanings(
      'health-words',
      `
1 medicine|dərman|лекарство|You take it to get better.
1 nurse|tibb bacısı|медсестра|This person helps a doctor to care for sick people.
1 headache|baş ağrısı|головная боль|A pain above your eyes.
2 heart|ürək|сердце|It pumps your blood.
2 healthy|sağlam|здоровый|Well and not ill.
2 ambulance|təcili yardım maşını|машина скорой помощи|It rushes people to hospital.
3 cough|öskürək|кашель|A loud, rough sound that you make when you are ill.
3 stomach|mədə|желудок|Your food goes here and is digested.
3 fever|qızdırma|жар|A high body temperature.
4 throat|boğaz|горло|The inside of your neck.
4 bandage|sarğı|бинт|A strip of cloth around a wound.
5 ankle|topuq|лодыжка|The joint between the leg and the foot.
5 prescription|həkim resepti|рецепт врача|A doctor's note that you take to a pharmacy.`,
    ),
    reading(
      'reading-a-fall',
      'On Tuesday Orkhan was cycling to school when a cat ran across the road. He stopped too quickly and fell. Luckily, he was wearing a helmet, so he only hurt his arm. A neighbour drove him to hospital. The doctor said that nothing was broken, but he must not ride for a week.',
      `
1 Where was Orkhan going? {to school/to hospital/to a shop/to the park}|cycling to school
1 What did he hurt? {his arm/his head/his leg/his back}|he only hurt his arm
2 Who took him to hospital? {a neighbour/his father/a doctor/his teacher}|A neighbour drove him
3 Why did he fall? {he stopped suddenly/a car hit him/the road was wet/his bike was broken}|He stopped too quickly and fell
3 What protected him? {a helmet/a coat/his gloves/his bag}|he was wearing a helmet
4 What was the good news? {no bones were broken/he could ride at once/the cat was found/school was closed that day}|nothing was broken
5 What will he have to do? {stay off his bike/stay in hospital/buy a new helmet/miss school}|he must not ride for a week`,
    ),
    reading(
      'reading-sleep-advice',
      'Do you feel tired in lessons? Perhaps you sleep too little. Children of your age need at least nine hours a night. Go to bed at the same time every day, even on holiday. Put your phone away an hour before bed, because its light keeps you awake. Read a paper book instead.',
      `
1 What is the text about? {sleep/food/sport/holidays}|Perhaps you sleep too little
2 What should you do before bed? {read a book/use a phone/watch a film/go running}|Read a paper book instead
2 Who is the text for? {pupils/doctors/drivers/parents}|Do you feel tired in lessons?
3 Why is a phone a problem? {its light stops sleep/it is too noisy/it costs a lot of money/it can get too hot}|its light keeps you awake
4 How much sleep is enough? {nine hours or more/less than nine hours/seven or eight hours/about six hours}|at least nine hours
4 What should you do on holiday? {keep the same bedtime/go to bed much later/get up an hour earlier/sleep in the daytime}|at the same time every day, even on holiday
5 You go to bed at ten. By when should your phone be away? {nine/ten/eleven/half past nine}|an hour before bed`,
    ),
  ),
];
