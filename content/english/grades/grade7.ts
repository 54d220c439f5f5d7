import { dialogues, gaps, meanings, phrasalVerbs, reading, rule, topic } from '../builders';

export const GRADE_7 = [
  topic(
    1,
    'present-perfect',
    ['Present Perfect', 'The present perfect', 'Present Perfect'],
    gaps(
      'present-perfect-forms',
      rule(
        'Present Perfect have və ya has + feilin üçüncü forması ilə düzəlir.',
        'The present perfect is have or has + the past participle.',
        'Present Perfect — это have или has + третья форма глагола.',
        `
1 [I] {have/has/is/do} finished my homework.
1 [She] {has/have/is/does} lost her keys.
1 We [have] {cleaned/clean/cleaning/cleans} the room.
2 [Have] you ever {seen/saw/see/seeing} a whale?
2 He [has] {written/wrote/write/writing} three letters.
2 – [Has] Aysel arrived? // – No, she {hasn't/didn't/isn't/haven't}.
3 Someone [has] {eaten/ate/eat/eated} my sandwich!
3 They {haven't/didn't/hasn't/don't} [done] the task yet.
3 I [have] never {flown/flew/flied/flowed} in a helicopter.
4 The lesson [has] already {begun/began/begin/beginned}.
4 [Have] you {chosen/chose/choose/choosed} a present?
5 The wind [has] {blown/blew/blow/blowing} my hat away.
5 Prices [have] {risen/rose/rise/rised} again.`,
      ),
    ),
    gaps(
      'perfect-time-words',
      rule(
        'For müddəti, since isə başlanğıc anını bildirir.',
        'For gives a length of time, and since gives the starting point.',
        'For указывает на отрезок времени, since — на начальный момент.',
        `
1 I have lived here {for} [five years].
1 We have been friends {since} [2020].
2 It has rained {since} [Monday].
2 She has been ill {for} [a week].
3 I haven't seen him {since} [last summer].
4 I haven't been to the cinema {for} [ages].
5 He has played the tar {since} [he was six].`,
        'for/since/ago/at',
      ),
      rule(
        'Bu zərflər çox vaxt Present Perfect ilə işlənir.',
        'These adverbs often go with the present perfect.',
        'Эти наречия часто стоят с Present Perfect.',
        `
2 Have you [{ever/still/last/ago}] been to London?|heç|at any time|когда-нибудь
2 I haven't finished [{yet/just/ago/never}].|hələ|up to now|ещё
3 I have [{never/ever/yet/ago}] eaten sushi, but I want to try it.|heç vaxt|at no time|никогда
3 The floor is wet because Dad has [{just/yet/ever/ago}] washed it.|indicə|a moment ago|только что
4 No lunch for me, thanks. I have [{already/yet/ever/still}] eaten.|artıq|before now|уже
4 This is the best film I have [{ever/never/still/ago}] seen.|indiyədək|in all my life|когда-либо
5 I wrote a month ago, and she [{still/ever/since/never}] hasn't replied.|hələ də|even now|всё ещё`,
      ),
    ),
  ),
  topic(
    1,
    'verb-patterns',
    ['Feildən sonra -ing və ya to', 'Verbs with -ing or to', 'Глаголы с -ing и to'],
    gaps(
      'ing-or-to',
      rule(
        'Enjoy, finish, mind, keep feillərindən və sözönlərindən sonra -ing forması gəlir.',
        'The -ing form follows enjoy, finish, mind, keep and any preposition.',
        'После enjoy, finish, mind, keep и предлогов нужна форма на -ing.',
        `
1 I [enjoy] {reading/to read/read/reads} comics.
2 Have you [finished] {painting/to paint/paint/painted} the door?
3 Do you [mind] {waiting/to wait/wait/waited} a minute?
3 Thank you [for] {helping/to help/help/helped} me.
4 She left [without] {saying/to say/say/said} goodbye.
4 He [keeps] {losing/to lose/lose/to losing} his gloves.`,
      ),
      rule(
        'Want, decide, hope, promise, would like özündən sonra to + feil tələb edir.',
        'To + verb follows want, decide, hope, promise and would like.',
        'После want, decide, hope, promise и would like нужно to + глагол.',
        `
1 I [want] {to be/being/be/to being} a pilot.
1 [Would you like] {to come/coming/come/comes} with us?
2 We [decided] {to stay/staying/stay/stayed} at home.
2 She [hopes] {to win/winning/win/will winning} a medal.
4 He [promised] {not to tell/not telling/don't tell/not tell} anyone.`,
      ),
      rule(
        'Let və make feillərindən sonra feil to olmadan gəlir.',
        'After let and make, the verb has no to.',
        'После let и make глагол стоит без to.',
        `
5 My parents [let] me {stay/to stay/staying/stayed} up late on Fridays.
5 The film [made] us {laugh/to laugh/laughing/laughed}.`,
      ),
    ),
    gaps(
      'too-and-enough',
      rule(
        'Too “həddindən artıq” deməkdir və sifətdən əvvəl gəlir. Enough sifətdən sonra, isimdən əvvəl gəlir.',
        'Too means more than is good and comes before an adjective. Enough comes after an adjective but before a noun.',
        'Too значит «слишком» и стоит перед прилагательным. Enough стоит после прилагательного, но перед существительным.',
        `
1 This tea is {too/enough/much/such} [hot to drink].
1 He isn't [old] {enough/too/very/so} to drive.
2 We don't have {enough/too/very/so} [chairs] for everyone.
2 These shoes are {too small/small enough/enough small/too much small}. [I can't wear them].
3 The sea isn't {warm enough/enough warm/warm too/such warm} [for swimming].
3 There are {too many/too much/enough of/too} [cars] in the city.
4 The box was [too heavy] {to lift/lifting/for lift/that lift}.`,
      ),
      rule(
        '-ed ilə bitən sifət hissi, -ing ilə bitən isə həmin hissin səbəbini bildirir.',
        'An -ed adjective names a feeling, and an -ing adjective describes what causes it.',
        'Прилагательное на -ed называет чувство, на -ing — то, что его вызывает.',
        `
2 [The film] was so {boring/bored/bore/boredom} that I fell asleep.
3 [We] are {excited/exciting/excite/excitement} about the trip.
3 It was a long and {tiring/tire/tiredly/tiredness} [journey].
4 [I] was {surprised/surprising/surprise/surprisingly} to see him there.
4 [Your instructions] are very {confusing/confuse/confusion/confusingly}.
5 [Nigar] felt {embarrassed/embarrassing/embarrass/embarrassment} about her mistake.
5 [The results] were {disappointing/disappointed/disappoint/disappointment}.`,
      ),
    ),
  ),
  topic(
    1,
    'travel',
    ['Səyahət', 'Travel', 'Путешествия'],
    meanings(
      'travel-words',
      `
1 ticket|bilet|билет|You buy it to travel on a train.
1 passport|pasport|паспорт|A document with your photo for going abroad.
1 island|ada|остров|Land with water all around it.
2 suitcase|çamadan|чемодан|You pack your clothes in it.
2 guide|bələdçi|гид|A person who shows tourists around.
2 passenger|sərnişin|пассажир|Anyone who rides in a bus but does not drive it.
3 flight|uçuş|полёт|A journey by plane.
3 border|sərhəd|граница|The line between two countries.
3 ferry|bərə|паром|A boat that carries cars and people across water.
4 delay|gecikmə|задержка|The extra wait when a train is late.
4 currency|valyuta|валюта|The money that a country uses.
5 destination|təyinat yeri|пункт назначения|The place where your journey ends.
5 customs|gömrük|таможня|Officers here check goods that enter a country.`,
    ),
    dialogues(
      'travel-talk',
      `
1 – [{excuse/sorry/please/thank} me], where is the metro? // – Over there.|bağışlayın|a polite way to get attention|извините
1 – Where is the bank? // – [{turn/make/do/give} left] at the corner.|sola dönün|go to the left|поверните налево
1 – I am off to Gabala. // – [{have/do/make/give} a nice trip]!|yaxşı yol|a wish for a traveller|счастливого пути
2 – [How do I {get/reach/arrive/find} to] the station? // – Take the bus.|necə gedə bilərəm|it asks the way|как добраться до
2 – Should I turn here? // – No, [go {straight/strong/flat/even} ahead].|düz gedin|do not turn|идите прямо
2 – Did you drive? // – No, we came [{on/with/in/at} foot].|piyada|by walking|пешком
3 – [How long does it {take/make/pass/spend}]? // – About an hour.|nə qədər vaxt aparır|it asks about the time needed|сколько это занимает
3 – Why are you late? // – I [{missed/lost/failed/dropped} the bus].|avtobusa gecikdim|came after it had left|опоздал на автобус
3 – [{shall/are/does/am} we] go by train? // – Good idea!|gəlin edək|it makes a suggestion|давай
4 – [How {about/for/if/to}] visiting the castle? // – Great!|necə olar|it makes a suggestion|как насчёт
4 – I'd like to [{book/write/spell/sign} a room]. // – For how many nights?|otaq bron etmək|reserve a room|забронировать номер
4 – Is this seat [{taken/given/done/put}]? // – No, it's free.|tutulub|being used by someone|занято
5 – Sorry, I've lost your map. // – [Never {mind/matter/head/problem}].|eybi yoxdur|it is not important|ничего страшного
5 – Would you mind moving your bag? // – [Not at {all/once/last/least}].|əlbəttə, etirazım yoxdur|I do not mind|конечно, я не против`,
    ),
  ),
  topic(
    2,
    'conditions-and-tags',
    [
      'Şərt cümlələri və ayırıcı suallar',
      'If-sentences and question tags',
      'Условия и разделительные вопросы',
    ],
    gaps(
      'first-conditional',
      rule(
        'Gələcəyə aid if, when, unless, as soon as hissəsində will yox, Present Simple işlənir.',
        'After if, when, unless or as soon as, use the present simple for the future, not will.',
        'После if, when, unless, as soon as о будущем говорят в Present Simple, без will.',
        `
1 [If] it {rains/will rain/rain/rained}, we will stay at home.
2 [If] you {study/will study/studies/studied} hard, you will pass.
2 I will call you [when] I {get/will get/got/getting} home.
3 If she {doesn't/hasn't/don't/isn't} [hurry], she will be late.
4 We will start [as soon as] Murad {arrives/will arrive/arrive/arrived}.
5 You won't get in [unless] you {have/don't have/will have/won't have} a ticket.`,
      ),
      rule(
        'Real şərtin gələcəkdəki nəticəsi will ilə deyilir.',
        'The future result of a real condition takes will.',
        'Будущий результат реального условия выражают через will.',
        `
1 [If I have] time tomorrow, I {will help/helped/helping/would helped} you.
2 [If we leave] now, we {won't/didn't/aren't/haven't} miss the train.
3 What {will/did/are/have} you do [if you lose] your key?
4 [If you don't water] the plant, it {will die/died/die/would died}.`,
      ),
      rule(
        'Həmişə doğru olan faktda hər iki hissə Present Simple ilə deyilir.',
        'For something always true, both parts take the present simple.',
        'Если что-то верно всегда, обе части стоят в Present Simple.',
        `
3 [If you heat] ice, it {melts/melt/melted/melting}.
4 [If you mix] blue and yellow, you {get/got/gets/getting} green.`,
      ),
      rule(
        'Unless “əgər ... olmasa” deməkdir.',
        'Unless means if not.',
        'Unless значит «если не».',
        `
5 [You will be cold] {unless/because/if/when} you wear a warm coat, so put it on.`,
      ),
    ),
    gaps(
      'question-tags',
      rule(
        'Ayırıcı sualda köməkçi feil təkrarlanır: təsdiqdən sonra inkarda, inkardan sonra təsdiqdə.',
        'A tag repeats the helping verb: negative after a positive sentence, and positive after a negative one.',
        'В «хвостике» повторяется вспомогательный глагол: после утверждения — с отрицанием, после отрицания — без него.',
        `
1 [It is] cold, {isn't/doesn't/wasn't/hasn't} it?
1 [You are] from Baku, {aren't/don't/isn't/won't} you?
2 [She can] swim, {can't/doesn't/isn't/hasn't} she?
2 [They aren't] ready, {are/aren't/do/don't} they?
2 [You like] jazz, {don't/aren't/doesn't/haven't} you?
3 [Rauf plays] chess, {doesn't he/isn't he/don't he/plays he}?
3 [You didn't] call, {did/didn't/do/were} you?
3 [They have] left, {haven't/don't/didn't/aren't} they?
4 [Sevda went] home, {didn't/wasn't/doesn't/hasn't} she?
4 [You won't] forget, {will/won't/do/are} you?
4 [There is] a test today, {isn't there/isn't it/doesn't it/is it}?
5 [He never] eats meat, {does/doesn't/is/isn't} he?`,
      ),
      rule(
        "Xüsusi hallar: I am → aren't I; Let's → shall we.",
        "Special cases: I am → aren't I; Let's → shall we.",
        "Особые случаи: I am → aren't I; Let's → shall we.",
        `
5 [I am] right, {aren't/don't/isn't/haven't} I?
5 [Let's] go out, {shall/do/don't/are} we?`,
      ),
    ),
  ),
  topic(
    3,
    'word-building',
    [
      'Söz yaradıcılığı və frazeoloji feillər',
      'Word building and phrasal verbs',
      'Словообразование и фразовые глаголы',
    ],
    gaps(
      'first-suffixes',
      rule(
        'İş görən şəxsin adı -er, -or, -ist və ya -ian ilə düzəlir.',
        'Names of people who do things end in -er, -or, -ist or -ian.',
        'Название деятеля образуют суффиксы -er, -or, -ist, -ian.',
        `
1 A person who [paints] is a {painter/paintist/paintor/painting}.
1 A person who [visits] is a {visitor/visitist/visitian/visiting}.
2 A person who plays the [piano] is a {pianist/pianer/pianor/pianoman}.
3 A person who plays [music] is a {musician/musicer/musicor/musically}.`,
      ),
      rule(
        'İsmin əlamətini sifət bildirir: -y, -ful, -ous “olan”, -less isə “olmayan” mənası verir.',
        'Adjectives describe nouns: -y, -ful and -ous mean having something, and -less means without it.',
        'Прилагательное называет признак: -y, -ful, -ous значат «с чем-то», -less — «без».',
        `
1 It is a warm and {sunny/sun/sunned/sunning} [day].
2 Be {careful/careless/care/carefully}! [The floor is wet].
2 Climbing without a rope is [very] {dangerous/danger/dangerously/endanger}.
3 This pen [doesn't write]. It is {useless/useful/usefully/usage}.
4 The dog [won't hurt you]. It is {harmless/harmful/harm/harmfully}.`,
      ),
      rule(
        'Un-, im-, in-, dis- ön şəkilçiləri əks məna yaradır; hər sözün öz şəkilçisi var.',
        'The prefixes un-, im-, in- and dis- make opposites; each word has its own.',
        'Приставки un-, im-, in-, dis- дают противоположное значение; у каждого слова своя.',
        `
2 He is [not happy]. He is {unhappy/dishappy/inhappy/imhappy}.
3 It is [not possible]. It is {impossible/unpossible/dispossible/inpossible}.
4 I do [not agree]. I {disagree/unagree/inagree/misagree}.
5 It is [not visible]. It is {invisible/unvisible/imvisible/disvisible}.`,
      ),
    ),
    phrasalVerbs(
      'first-phrasal-verbs',
      `
1 It is cold. [Put {on/off/out/up}] your coat.|geyinmək|dress in|надеть
1 I [wake {up/on/off/over}] at seven every morning.|oyanmaq|stop sleeping|просыпаться
1 It is dark. Please [turn {on/off/down/over}] the light.|yandırmaq|make it start working|включить
2 [Take {off/on/up/after}] your shoes at the door.|çıxarmaq|remove|снять
2 I am [looking {for/after/up/like}] my keys. Have you seen them?|axtarmaq|trying to find|искать
2 We [get {off/up/over/away}] the bus at the next stop.|düşmək|leave a bus or train|выйти из транспорта
3 Can you [look {after/up/out/like}] my cat while I am away?|qayğısına qalmaq|take care of|присматривать
3 Don't [give {up/on/to/at}]! Try again.|təslim olmaq|stop trying|сдаваться
3 What will you be when you [{grow/get/stand/go} up]?|böyümək|become an adult|вырасти
4 [Look {up/after/out/on}] the word in a dictionary.|lüğətdə axtarmaq|search for it in a book|найти в словаре
4 The plane will [take {off/up/out/away}] in ten minutes.|havaya qalxmaq|leave the ground|взлететь
4 I want to [{find/look/know/see} out] what happened.|öyrənmək|discover|выяснить
5 We have [run {out/off/away/down} of] milk.|qurtarmaq, tükənmək|used all of|израсходовать
5 Our car [broke {down/in/off/out}] on the way to Quba.|xarab olmaq|stopped working|сломаться`,
    ),
  ),
  topic(
    4,
    'our-planet',
    ['Planetimiz', 'Our planet', 'Наша планета'],
    meanings(
      'planet-words',
      `
1 forest|meşə|лес|A large area covered with trees.
1 desert|səhra|пустыня|A very dry land, often sandy.
1 ocean|okean|океан|A huge body of salt water.
2 volcano|vulkan|вулкан|A mountain that throws out lava.
2 waterfall|şəlalə|водопад|A river drops over a cliff here.
2 cave|mağara|пещера|A large natural hole in a rock.
3 earthquake|zəlzələ|землетрясение|A sudden shaking of the ground.
3 pollution|çirklənmə|загрязнение|Dirt and harmful chemicals in air or water.
3 flood|daşqın|наводнение|Water covers streets and fields in this disaster.
4 valley|vadi|долина|Low land between hills.
4 climate|iqlim|климат|The usual weather of a region.
5 drought|quraqlıq|засуха|An unusually long time without rain.
5 glacier|buzlaq|ледник|A huge, slowly moving mass of ice.`,
    ),
    reading(
      'reading-beach-clean-up',
      'Last spring Fidan noticed that the beach near her village was covered in plastic. She asked her classmates for help, but only three came. They filled twelve bags and posted photos online. A week later, over fifty people joined them. Since then, the group has met every month, and a local café has given them free tea.',
      `
1 What was the problem? {plastic on a beach/oil in the sea/smoke in the air/noise in a village}|the beach near her village was covered in plastic
2 How many classmates came at first? {three/twelve/fifty/none}|only three came
2 How often does the group meet? {monthly/weekly/daily/yearly}|the group has met every month
3 How does the café help? {it gives drinks/it gives bags/it pays them/it takes photos}|a local café has given them free tea
4 What probably brought more people? {the photos/the free tea/the teacher/the weather}|posted photos online. A week later, over fifty people joined them
4 In “joined them”, who is “them”? {Fidan and her helpers/the café workers/the fifty new people/Fidan's parents and sisters}|only three came. They filled twelve bags
5 Which title fits best? {A small start grows/A holiday by the sea/How plastic is made/A new café opens}|only three came. They filled twelve bags and posted photos online. A week later, over fifty people joined them`,
    ),
    reading(
      'reading-caspian-seal',
      'The Caspian seal lives only in the Caspian Sea. In winter most seals swim north, where their pups are born on the ice. A century ago there were about a million of them, but now there are far fewer. Many get caught in fishing nets. Warmer winters are another danger, since there is less ice.',
      `
1 Where are most pups born? {on the ice/on the sand/in rivers/in deep water}|their pups are born on the ice
2 When do the seals swim north? {in winter/in summer/in spring/every night}|In winter most seals swim north
2 What are “pups”? {baby seals/small fish/old seals/sea birds}|their pups are born
3 How has their number changed? {it has fallen/it has grown/it has doubled/it is the same}|now there are far fewer
3 Which danger does the text name? {nets/sharks/storms/tourists}|Many get caught in fishing nets
4 What does “since” mean here? {because/after/although/until}|another danger, since there is less ice
5 Why are warm winters bad for seals? {pups need ice/fish swim away/nets get bigger/adults get too hot}|pups are born on the ice`,
    ),
  ),
];
