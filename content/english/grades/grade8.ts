import { gaps, meanings, phrasalVerbs, reading, rule, setPhrases, topic } from '../builders';

export const GRADE_8 = [
  topic(
    1,
    'past-and-perfect',
    ['Keçmiş və bitmiş zamanlar', 'Past and perfect tenses', 'Прошедшие и перфектные времена'],
    gaps(
      'perfect-or-past',
      rule(
        'Keçmişdə bitmiş vaxt göstərilirsə, Past Simple işlənir.',
        'With a finished time, use the past simple.',
        'Если названо закончившееся время, нужен Past Simple.',
        `
1 I {saw/have seen/see/seen} that film [last week].
1 We {moved/have moved/move/are moved} to Baku [in 2019].
2 She {left/has left/leaves/is leaving} [five minutes ago].
3 [When] {did you buy/have you bought/you bought/did you bought} this phone?
4 [Nizami Ganjavi] {wrote/has written/has wrote/was written} five long poems in the Middle Ages.
5 I have been to Rome. I {went/have gone/have been/go} there [when I was ten].`,
      ),
      rule(
        'Keçmişdə başlayıb indiyə qədər davam edən vəziyyət üçün Present Perfect işlənir.',
        'For a time that runs from the past up to now, use the present perfect.',
        'Если время тянется из прошлого до настоящего, нужен Present Perfect.',
        `
1 I {have known/know/knew/am knowing} Elvin [since 2018].
2 He {has worked/works/is working/work} here [since May].
2 We {have had/have/are having/has had} this car [since I was born].
3 [How long] {have you been/are you/do you be/has you been} ill? You still look pale.
3 [So far] this year she {has read/reads/is reading/have read} ten books.
4 [This is the first time] I {have ridden/ride/have rode/am ridden} a horse.
5 Nothing {has changed/changes/is changing/have changed} [since you left].`,
      ),
    ),
    gaps(
      'used-to',
      rule(
        'Used to + feil keçmişdə olan, indi isə olmayan vərdişi bildirir. Did ilə use to yazılır.',
        'Used to + verb is for a past habit that has stopped. After did, write use to.',
        'Used to + глагол — привычка в прошлом, которой больше нет. После did пишем use to.',
        `
1 I {used/use/am used/using} to play with dolls [when I was small].
1 We [used to] {live/lived/living/lives} in a village.
2 There [used] {to be/be/being/to being} a cinema here.
2 [Did] you {use to/use/using to/uses to} walk to school?
3 He {didn't use/doesn't use/wasn't use/not used} to like fish, [but now he does].
3 Dad {used to have/uses to have/used to having/was used have} long hair [years ago].
4 [These days] I {usually get/use to get/used to get/am used get} up at seven.`,
      ),
      rule(
        'Keçmişdəki hadisədən daha əvvəl baş vermiş hərəkət had + üçüncü forma ilə deyilir.',
        'For an action before another past event, use had + the past participle.',
        'Действие, случившееся раньше другого в прошлом, выражают так: had + третья форма.',
        `
2 [When we arrived], the film {had/has/have/is} already started.
3 I [couldn't pay] because I {had lost/has lost/had losed/am losing} my wallet.
3 She [had] never {seen/saw/see/seeing} snow before that day.
4 [By the time he came], we {had eaten/have eaten/eat/had ate} everything.
4 He [was tired] because he {hadn't/hasn't/didn't/wasn't} slept.
5 {had/have/did/were} you met her [before you moved] here in 2020?
5 I [knew] the town well, as I {had been/was been/am/would be} there twice before.`,
      ),
    ),
  ),
  topic(
    1,
    'relative-clauses',
    [
      'Təyin budaq cümlələri və əvəzliklər',
      'Relative clauses and pronouns',
      'Придаточные и местоимения',
    ],
    gaps(
      'relative-pronouns',
      rule(
        'İnsan üçün who, əşya üçün which, yer üçün where, vaxt üçün when, yiyəlik üçün whose, səbəb üçün why işlənir. That çox vaxt who və which sözlərini əvəz edir.',
        'Use who for people, which for things, where for places, when for times, whose for owners and why for reasons. That often replaces who or which.',
        'Who — о людях, which — о предметах, where — о месте, when — о времени, whose — о владельце, why — о причине. That часто заменяет who и which.',
        `
1 That is the [girl] {who/which/where/whose} won the prize.
1 This is the [book] {which/who/where/what} I told you about.
1 A vet is a [person] {who/which/whose/what} treats animals.
2 This is the [town] {where/which/who/what} I was born.
2 I remember the [day] {when/who/what/whose} we first met.
2 I lost the [watch] {that/what/who/where} Dad gave me.
3 I know a [boy] {whose/who/who's/which} [father] is a pilot.
3 The [people] {who/which/whose/they} live next door are kind.
3 That is the café {where/which/that/what} [we had lunch].
4 Sheki is a town {which/where/who/what} [is famous] for its silk.
4 Tell me the [reason] {why/which/what/whose} you were late.
5 The museum {which/where/what/when} [we visited] was closed the next day.
5 It is a [country] {whose/which/who's/its} [history] is very long.`,
      ),
    ),
    gaps(
      'reflexive-pronouns',
      rule(
        'Hərəkət onu edənin özünə yönələndə və ya “özü” demək istəyəndə -self, cəmdə -selves işlənir.',
        'Use -self, or -selves in the plural, when the doer also receives the action or does it alone.',
        'Если действие направлено на самого деятеля или он делает его сам, нужно -self, во множественном числе -selves.',
        `
1 [I] made this cake {myself/me/mine/itself}.
1 [He] looked at {himself/hisself/his/he} in the mirror.
2 [She] taught {herself/hers/she/himself} to play the guitar.
2 [We] enjoyed {ourselves/us/ourself/our} at the party.
2 [The cat] is washing {itself/it's/its/themselves}.
3 [They] built the house {themselves/theirselves/them/their}.
4 [Children], help {yourselves/yourself/you/yours} to the fruit!
4 [My grandmother] lives by {herself/her own/hers/she}.`,
      ),
      rule(
        'Both “hər ikisi”, neither “ikisindən heç biri”, none “heç biri”, each other “bir-birini” deməkdir. Either ilə or, neither ilə nor işlənir.',
        'Both is the two, neither is not one of two, none is not one of many, and each other works in two directions. Either goes with or, and neither with nor.',
        'Both — «оба», neither — «ни один из двух», none — «ни один из многих», each other — «друг друга». С either нужно or, с neither — nor.',
        `
3 I have [two] brothers, and {both/every/each one/either} are students.
3 Leyla calls Nigar, and Nigar calls Leyla. They call {each other/themselves/herself/one other}.
3 You can have {either/neither/both/none} tea [or] juice.
4 {neither/either/both/none} Murad [nor] Tural knew the way.
5 I tried [five] keys, but {none/neither/no/nothing} of them fitted.
5 I asked [two] people, but {neither/either/every/no} of them could help.`,
      ),
    ),
  ),
  topic(
    1,
    'technology',
    ['Texnologiya', 'Technology', 'Технологии'],
    meanings(
      'technology-words',
      `
1 screen|ekran|экран|The part of a phone that shows pictures.
1 password|şifrə|пароль|A secret word that lets you sign in.
1 keyboard|klaviatura|клавиатура|You type on it.
2 headphones|qulaqlıq|наушники|You wear them to listen privately.
2 delete|silmək|удалить|To remove a file.
2 charger|şarj cihazı|зарядное устройство|You plug it in to fill a battery.
3 invention|ixtira|изобретение|Something that nobody has made before.
3 folder|qovluq|папка|It keeps a group of files together.
3 search|axtarmaq|искать|To look for information.
4 attach|məktuba qoşmaq|прикрепить|To add a file to an e-mail.
4 wireless|simsiz|беспроводной|Working without cables.
5 backup|ehtiyat nüsxə|резервная копия|A spare copy in case data is lost.
5 reliable|etibarlı|надёжный|Always working when you need it.`,
    ),
    setPhrases(
      'dependent-prepositions',
      `
1 I am [waiting {for/to/at/of}] your message.|gözləmək|staying until it comes|ждать
1 Many people are [afraid {of/from/at/on}] robots.|qorxan|scared by|бояться
2 This tablet [belongs {to/for/with/at}] my sister.|məxsusdur|is owned by|принадлежит
2 Who will [pay {for/on/at/about}] the repair?|pulunu ödəmək|give money to get|платить за
2 I don't [agree {with/for/at/from}] you.|razılaşmaq|share the opinion of|соглашаться с
3 The price [depends {on/of/from/at}] the model.|asılıdır|is decided by|зависит от
3 She is [proud {of/with/for/on}] her first website.|fəxr edən|pleased about achieving|гордиться
3 The city is [famous {for/with/of/by}] its inventors.|ilə məşhur|well known because of|известен чем-то
3 He [spends too much {on/to/of/by}] games.|çox xərcləyir|uses too much money for|слишком много тратит на
4 Your phone is [similar {to/with/as/from}] mine.|oxşar|almost the same as|похож на
4 Who is [responsible {for/of/about/on}] this mess?|cavabdeh|to blame for|отвечает за
4 The course [consists {of/from/on/with}] ten lessons.|ibarətdir|is made up of|состоит из
5 They [succeeded {in/on/to/for}] fixing the server.|nail oldular|managed|сумели
5 A password [prevents others {from/of/to/against}] reading your mail.|başqalarına mane olur|stops them|не даёт другим`,
    ),
  ),
  topic(
    2,
    'passive-voice',
    ['Məchul növ', 'The passive', 'Страдательный залог'],
    gaps(
      'simple-passive',
      rule(
        'Məchul növ be + feilin üçüncü forması ilə düzəlir: indi am, is, are; keçmişdə was, were; gələcəkdə will be.',
        'The passive is be + the past participle: am, is or are now, was or were in the past, will be in the future.',
        'Страдательный залог — be + третья форма: am, is, are в настоящем, was, were в прошлом, will be в будущем.',
        `
1 [English] {is/are/does/has} spoken in many countries.
1 [These carpets] {are/is/do/have} made in Quba.
1 The bridge [was] {built/build/building/builds} in 1990.
2 My bike {was/is/were/has} stolen [last night].
2 [The letters] {were/was/are/did} sent [yesterday].
2 Tea [is] {grown/grew/grow/grows} in Lankaran.
3 The results {will be/will/were/have} announced [tomorrow].
3 [When] {was/did/has/were} the telephone invented?
3 We {weren't/didn't/wasn't/haven't} invited to [last week's] party.
4 How [is] this word {pronounced/pronounce/pronouncing/pronounces}?
4 Phones [must] {be switched/switched/be switch/being switched} off.
5 The thief [was] {caught/catched/catching/catch} and taken away.`,
      ),
      rule(
        'Məchul növdə işi görən by ilə göstərilir.',
        'In the passive, by names the doer.',
        'В страдательном залоге деятеля вводит by.',
        `
2 “Koroghlu” was composed {by/from/of/with} [Uzeyir Hajibeyli].`,
      ),
    ),
    gaps(
      'active-or-passive',
      rule(
        'Mübtəda işi özü görmürsə, məchul növ lazımdır.',
        'When the subject receives the action, use the passive.',
        'Если действие совершают над подлежащим, нужен страдательный залог.',
        `
1 [The classroom] {is cleaned/cleans/clean/is cleaning} every day.
2 [This photo] {was taken/took/has taken/was taking} by my uncle.
2 [Cheese] {is made/makes/made/is making} from milk.
3 [Two people] {were hurt/hurted/was hurt/are hurting} in yesterday's crash.
4 [I] {was given/gave/was giving/have given} this watch by my aunt.
4 [The winner] {will be chosen/will choose/is choosing/will chosen} by a jury.
5 [The children] {were told/told/were said/said} to wait outside by the guard.`,
      ),
      rule(
        'Mübtəda işi özü görürsə, məlum növ lazımdır. Happen, arrive, disappear məchul növdə işlənmir.',
        'When the subject does the action, use the active. Happen, arrive and disappear have no passive.',
        'Если подлежащее действует само, нужен действительный залог. У happen, arrive, disappear нет страдательного.',
        `
1 [Bees] {make/are made/is made/makes} honey.
2 [Shakespeare] {wrote/was written/written/is written} “Hamlet”.
3 [The storm] {damaged/was damaged/is damaged/damage} our roof.
3 [Somebody] {has broken/was broken/is broken/has broke} my ruler.
4 [The accident] {happened/was happened/is happened/happen} at night.
5 [The parcel] {arrived/was arrived/has been arrived/arrive} this morning.
5 [My keys] {have disappeared/are disappear/was disappeared/has disappeared} again.`,
      ),
    ),
  ),
  topic(
    3,
    'imagining',
    ['Xəyali şərt və ehtimal', 'Imagining and guessing', 'Нереальное условие и догадки'],
    gaps(
      'second-conditional',
      rule(
        'İndiki xəyali şərtdə if hissəsində Past Simple, nəticədə would + feil işlənir.',
        'For an imagined present, use the past simple after if and would + verb in the result.',
        'В нереальном условии о настоящем после if стоит Past Simple, а в главной части — would + глагол.',
        `
1 [If I had] wings, I {would/will/am/did} fly.
1 If I were rich, I [would] {buy/bought/buying/to buy} a boat.
2 If I {had/have/will have/having} more time, I [would learn] Spanish.
2 If I {were/am/will be/be} you, I [would] say sorry.
2 What {would/will/do/did} you do [if you found] a wallet?
3 She [would come] if you {asked/ask/will ask/asks} her.
3 [If he lived] nearer, he {wouldn't/won't/doesn't/isn't} need a car.
3 We [would go] out if it {weren't/isn't/won't be/doesn't} so cold.
4 If I {knew/know/would knew/have known} her number, I [would tell] you.
4 If we {didn't have/don't have/won't have/haven't} a test tomorrow, I [would go] out.
4 [If you spoke] more slowly, I {could/can/will/am able to} understand you.
5 Where {would you live/will you live/you would live/did you lived} [if you could] choose?
5 I [would help] you if I {could/can/will/would can}, but I can't.`,
      ),
    ),
    gaps(
      'present-deduction',
      rule(
        "Əminliklə “yəqin ki” must, “ola bilməz” can't, “bəlkə” isə might və ya may ilə deyilir.",
        "Must says we are sure it is so, can't that it is impossible, and might or may that it is possible.",
        "Must — «наверняка», can't — «не может быть», might или may — «возможно».",
        `
1 [You haven't eaten all day]. You {must/can't/mustn't/needn't} be hungry.
1 Take an umbrella. It {might/can't/has/is} rain, [who knows]?
2 That {can't/must/should/has to} be Rauf. [He is in London] this week.
2 [I'm not sure] where she is. She {may/maybe/has/ought} be at the library.
2 He [might] {know/knows/to know/knowing} the answer.
3 [They own three hotels]. They {must/can't/mustn't/needn't} be rich.
3 [You have just had lunch]. You {can't/must/have to/ought} be hungry already!
4 [I can hear snoring]. He must {be sleeping/sleeping/to sleep/sleeps}.
4 I {might not/mustn't to/don't might/not may} come. [I haven't decided].
5 She {can't/must/has to/ought to} be his mother. [She is younger than him]!`,
      ),
      rule(
        'Ought sözündən sonra to gəlir, had better və would rather isə to olmadan işlənir.',
        'Ought is followed by to, but had better and would rather are not.',
        'После ought нужно to, а после had better и would rather — нет.',
        `
3 You {ought/should/must/might} [to] see a dentist.
4 It is late. We [had better] {go/to go/going/went} home.
5 I [would rather] {walk/to walk/walking/to walking} than wait.
5 You [had] {better not/not better/better don't/better to not} touch that wire.`,
      ),
    ),
  ),
  topic(
    4,
    'friends-and-family',
    ['Dostlar və ailə', 'Friends and family', 'Друзья и семья'],
    phrasalVerbs(
      'people-phrasal-verbs',
      `
1 [Come {in/for/of/at}] and sit down!|içəri girmək|enter|входить
1 [Hurry {up/of/at/with}]! Everyone is waiting.|tələsmək|be quick|поторопиться
2 [Calm {down/up/off/out}] and tell me what happened.|sakitləşmək|stop being upset|успокоиться
2 Dad will [pick us {up/on/at/over}] after the concert.|gəlib götürmək|collect us|забрать
2 [Cheer {up/off/down/over}]! It isn't that bad.|ruhdan düşməmək|be happier|приободриться
3 We often [hang {out/up/off/down}] in the park.|vaxt keçirmək|spend free time|проводить время
3 I [{get/do/take/make} along] well with my cousins.|yola getmək|have a friendly relationship|ладить
3 She was [brought {up/on/off/about}] by her grandparents.|böyüdülmüş|raised|воспитана
4 You promised to help. Don't [let me {down/off/out/up}].|ümidimi puç etmək|disappoint me|подвести меня
4 Murad [takes {after/off/up/over}] his father: both are shy.|oxşayır|is like|похож на
4 I [ran {into/out/up/off}] an old friend at the market.|təsadüfən rastlaşdım|met by chance|случайно встретил
5 They [fell {out/off/down/through}] over money and stopped speaking.|küsüşdülər|quarrelled|поссорились
5 I have always [looked {up/down/out/after} to] my brave sister.|hörmət etmək|admired|уважать`,
    ),
    reading(
      'reading-a-week-offline',
      'When Aysel’s phone broke, the repair shop said it would take a week. At first she kept reaching into her empty pocket. By Wednesday, however, she had finished a novel and started playing backgammon with her grandfather. She did miss one party, as the invitation was sent by text. Now that the phone is back, she switches it off every Sunday.',
      `
1 Why was Aysel without a phone? {it was broken/it was stolen/she sold it/she lost it}|When Aysel’s phone broke
2 Who did she play with? {her grandfather/her grandmother/her cousin/her best friend}|playing backgammon with her grandfather
2 What had she done by Wednesday? {read a book/written a story/been to a party/bought a new phone}|she had finished a novel
3 Why did she miss a party? {she didn't get the message/she wasn't invited by anyone/she was busy reading/her family said no}|the invitation was sent by text
4 Why did she reach into her pocket? {out of habit/to find money/to get warm/to look for keys}|At first she kept reaching into her empty pocket
4 What has changed? {she takes regular breaks from it/she has given her phone away/she no longer goes to any parties/she only uses it on Sundays}|she switches it off every Sunday
5 How was the week overall? {mostly good for her/a complete disaster/the same as any other/lonely from start to end}|she had finished a novel and started playing backgammon`,
    ),
    reading(
      'reading-the-new-boy',
      'Kamran joined our class in November and hardly said a word. Most of us decided he was proud. Then I was paired with him for a science project, and I found out that he had changed schools four times. “Why make friends if you have to leave them?” he said. Our model volcano won no prize, but Kamran and I still talk every day, although he now lives in Ganja.',
      `
1 What did the two pupils make? {a model volcano/a model plane/a class website/a short film}|Our model volcano
2 How did Kamran behave at first? {he was quiet/he was noisy/he was funny/he was helpful}|hardly said a word
3 What did most pupils think of him? {he was proud/he was ill/he was lazy/he was clever}|Most of us decided he was proud
3 What does “paired with” mean? {put to work with/compared with/angry with/mixed up with}|I was paired with him for a science project
4 Why did he avoid making friends? {he expected to move again/he disliked the other pupils/he had too much homework/he had enough friends}|Why make friends if you have to leave them?
4 What happened after the project? {he moved away/he won a prize/they stopped talking/the writer left}|he now lives in Ganja
5 What is the story's message? {first opinions can be wrong/winning matters most of all/friendships end with distance/science is best done alone}|Most of us decided he was proud. Then I was paired with him`,
    ),
  ),
];
