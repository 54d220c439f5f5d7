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

export const GRADE_9 = [
  topic(
    1,
    'reported-speech',
    ['Vasitəli nitq', 'Reported speech', 'Косвенная речь'],
    rewordings(
      'reported-statements',
      rule(
        'Keçmişdə deyilən söz çatdırılanda zaman bir pillə geri çəkilir: am → was, will → would, can → could, must → had to, did və have done → had done.',
        'When we report past words, the tense steps back: am → was, will → would, can → could, must → had to, did and have done → had done.',
        'При передаче сказанного в прошлом время сдвигается назад: am → was, will → would, can → could, must → had to, did и have done → had done.',
        `
1 “I [am] tired.” // He said that he {was/be/am/has} tired.
1 “I [will] call.” // She said that she {would/had/was/did} call.
1 “I [can] swim.” // He said that he {could/would/should/must} swim.
2 “We [live] in Ganja.” // They said that they {lived/living/would live/lives} in Ganja.
2 “I [am reading].” // She said that she {was reading/had read/would read/were read}.
3 “I [have lost] my key.” // He said that he {had lost/was losing/would lose/have lost} his key.
3 “I [don't] know.” // She said that she {didn't/hadn't/wasn't/don't} know.
4 “I [didn't see] it.” // He said that he {hadn't seen/wouldn't see/doesn't see/wasn't seen} it.
4 “I [must] leave.” // She said that she {had to/must to/could/might} leave.`,
      ),
      rule(
        'Vasitəli nitqdə şəxs və vaxt sözləri də dəyişir: tomorrow → the next day, yesterday → the day before.',
        'Words for people and times change too: tomorrow → the next day, yesterday → the day before.',
        'В косвенной речи меняются и слова о лицах и времени: tomorrow → the next day, yesterday → the day before.',
        `
2 Leyla said, “[My] bag is new.” // Leyla said that {her/his/your/their} bag was new.
3 “I'll go [tomorrow].” // He said he would go {the next day/the day before/that day/the last day}.
4 “I came [yesterday].” // She said she had come {the day before/the next day/that same day/the following day}.
5 Rauf told me, “[I] will help [you].” // Rauf told me that {he would help me/I would help him/he would help you/you would help me}.`,
      ),
    ),
    gaps(
      'reported-questions',
      rule(
        'Vasitəli sualda söz sırası nəqli cümlədəki kimidir; “hə-yox” sualı if və ya whether ilə verilir.',
        'An indirect question has the word order of a statement; a yes-no question needs if or whether.',
        'В косвенном вопросе прямой порядок слов; общий вопрос вводят if или whether.',
        `
1 She [asked] me {if/that/what/did} I liked tea.
2 He [asked] me where {I lived/did I live/do I live/lived I}.
2 [Do you know] what time {it is/is it/does it/it does}?
3 [Could you tell me] where {the bank is/is the bank/does the bank/the bank does}?
3 They [asked] {whether/weather/that/what} we had booked a table.
4 I [wonder] why {she left/did she leave/left she/has she left} so early.
5 He [wanted to know] how much {it had cost/had it cost/did it cost/it had costed}.`,
      ),
      rule(
        'Tell sözündən sonra şəxs gəlir, say sözündən sonra yox. Əmr və xahiş to və ya not to ilə çatdırılır.',
        'Tell takes a person straight after it, but say does not. Orders and requests are reported with to or not to.',
        'После tell сразу называют человека, после say — нет. Приказ и просьбу передают через to или not to.',
        `
1 She {told/said/spoke/talked} [me] that she was busy.
2 He {said/told/talked/informed} [that] he was sorry.
2 The teacher [told us] {to sit/sit/sitting/sat} down.
3 Mum [told me] {not to be/don't be/not be/to not being} late.
4 He [asked me] {to lend/lend/lending/for lending} him a pen.
4 What did she {say/tell/ask/inform} [to you]?
5 The guide {warned/said/explained/suggested} [us not to] touch the walls.`,
      ),
    ),
  ),
  topic(
    1,
    'perfect-and-future',
    [
      'Davamedici və gələcək zamanlar',
      'Continuous and future tenses',
      'Длительные и будущие времена',
    ],
    gaps(
      'perfect-continuous',
      rule(
        'İndiyə qədər davam edən prosesi have, has + been + -ing bildirir.',
        'Have or has + been + -ing shows an activity going on up to now.',
        'Процесс, длящийся до настоящего момента, выражают так: have, has + been + -ing.',
        `
1 I [have been] {waiting/wait/waits/to wait} for an hour.
1 It [has] {been/being/be/was} snowing since morning.
2 [They] {have/has/are/were} been playing for two hours.
2 She {has been learning/is learning/learns/was learned} French [since 2021].
3 [How long] {have you been/are you been/do you/did you be} working here?
3 [Your eyes are red]. {have you been/did you/have you/do you} crying?
4 He {hasn't been/isn't been/didn't/doesn't} feeling well [lately].`,
      ),
      rule(
        'Nəticənin sayı və hal feilləri üçün Continuous yox, Present Perfect işlənir.',
        'For a number of results, and with state verbs, use the present perfect simple.',
        'Для числа результатов и с глаголами состояния нужен простой Present Perfect.',
        `
3 I {have written/have been writing/am written/write} [five] e-mails so far.
4 We {have known/have been knowing/are knowing/know} each other [for years].
4 She {has broken/has been breaking/is broken/breaks} her arm [twice] so far.`,
      ),
      rule(
        'Keçmişdəki ana qədər davam etmiş proses had been + -ing ilə deyilir.',
        'Had been + -ing shows an activity going on up to a past moment.',
        'Процесс, длившийся до момента в прошлом, выражают так: had been + -ing.',
        `
2 He [was] tired because he [had] been {running/run/ran/runs}.
5 We {had been/have been/are/has been} driving for hours [when the car broke down].
5 The ground [was] wet that morning. It {had been raining/has been raining/is raining/was rained} all night.`,
      ),
    ),
    gaps(
      'future-forms',
      rule(
        'Gələcəyin müəyyən anında davam edəcək hərəkət will be + -ing ilə deyilir.',
        'Will be + -ing shows an action in progress at a future moment.',
        'Действие, которое будет длиться в момент будущего, выражают так: will be + -ing.',
        `
1 [This time tomorrow] I will be {flying/fly/flew/flies} to Ankara.
2 Don't call [at eight]. We will {be having/having/be had/to have} dinner.
3 What {will you be/will you/you will be/do you be} doing [at noon tomorrow]?
4 [This time next week] they {will be lying/will lying/lay/have lain} on a beach.`,
      ),
      rule(
        'Gələcəkdəki ana qədər bitəcək hərəkət will have + üçüncü forma ilə deyilir.',
        'Will have + the past participle shows an action complete by a future moment.',
        'Действие, которое завершится к моменту будущего, выражают так: will have + третья форма.',
        `
2 [By Friday] I will have {finished/finish/finishing/finishes} the report.
3 [By next June] she {will have/has/had/will has} left school.
4 They will have built the bridge {by/until/since/for} [2035].
5 [By next month] we {will have been/has been/have been/will been} living here for ten years.
5 By the time you {arrive/will arrive/arrived/will have arrive}, we [will have eaten].`,
      ),
      rule(
        'Cədvəl Present Simple, razılaşdırılmış plan Present Continuous, çox yaxın hadisə be about to ilə deyilir.',
        'Timetables take the present simple, arrangements the present continuous, and the very near future be about to.',
        'Для расписания нужен Present Simple, для договорённости — Present Continuous, для ближайшего события — be about to.',
        `
1 [The train] {leaves/leave/leaving/left} at six tomorrow.
2 I {am meeting/meeting/met/have met} Sevda [tomorrow]; it is all arranged.
3 Sit down. The show is {about/near/soon/close} [to start].
3 [Are you] {doing/do/done/will do} anything tonight?`,
      ),
      rule(
        'Keçmişdə qurulmuş, amma baş tutmamış plan was, were + going to ilə deyilir.',
        'Was or were + going to shows a past plan that did not happen.',
        'О несбывшемся плане в прошлом говорят с помощью was, were + going to.',
        `
4 I [was] {going/gone/will/go} to call you, but I forgot.`,
      ),
    ),
  ),
  topic(
    1,
    'work-and-study',
    ['İş və təhsil', 'Work and study', 'Работа и учёба'],
    meanings(
      'work-words',
      `
1 salary|maaş|зарплата|The money that you are paid each month.
1 interview|müsahibə|собеседование|A meeting where you answer questions to get a job.
1 colleague|həmkar|коллега|Someone who works alongside you.
2 skill|bacarıq|навык|An ability that you gain by practice.
2 lawyer|hüquqşünas|юрист|A person who gives legal advice.
2 customer|müştəri|покупатель|A person who buys something.
3 employer|işəgötürən|работодатель|A person or firm that hires people.
3 unemployed|işsiz|безработный|Without a job but looking for one.
3 deadline|son tarix|крайний срок|The time by which work must be done.
4 scholarship|tələbə təqaüdü|стипендия|Money given to a student to pay for studies.
4 promotion|vəzifədə yüksəliş|повышение|A move to a higher job.
5 resign|istefa vermək|уволиться|To give up your job by choice.
5 apprentice|usta şagirdi|подмастерье|A beginner who learns a trade from a master.`,
    ),
    setPhrases(
      'study-collocations',
      `
1 I hope to [{pass/win/succeed/reach} the exam].|imtahandan keçmək|get a good enough result|сдать экзамен
1 Just [{do/make/take/put} your best].|əlindən gələni etmək|try as hard as you can|сделать всё возможное
1 Let's [{take/do/put/go} a break].|fasilə etmək|rest for a while|сделать перерыв
2 Please [{pay/put/make/do} attention].|diqqət etmək|listen carefully|обратить внимание
2 You must [{make/do/put/set} a decision] today.|qərar vermək|decide|принять решение
2 Could you [{do/make/give/take} me a favour]?|mənə yaxşılıq etmək|help me|оказать мне услугу
3 She is [{making/doing/taking/getting} progress] in physics.|irəliləmək|improving|делать успехи
3 He will [apply {for/on/at/with} a job] in a bank.|işə müraciət etmək|ask formally for work|подать заявление на работу
3 We learned the poem [by {heart/head/mind/brain}].|əzbər|so as to say it from memory|наизусть
4 Scientists [{do/make/put/give} research] in this lab.|tədqiqat aparmaq|study something closely|проводить исследования
4 She [{earns/wins/takes/does} a living] as a translator.|dolanışığını qazanır|gets money to live on|зарабатывает на жизнь
4 He is [in {charge/duty/head/lead} of] the project.|rəhbərlik edən|responsible for|руководит
5 We worked late to [{meet/catch/arrive/fill} the deadline].|vaxtında çatdırmaq|finish on time|уложиться в срок
5 [Take {advantage/profit/benefit/use} of] every chance to practise.|yararlanmaq|make good use of|воспользоваться`,
    ),
  ),
  topic(
    2,
    'regrets',
    ['Keçmiş şərt və arzular', 'Past conditions and wishes', 'Условия в прошлом и сожаления'],
    gaps(
      'third-conditional',
      rule(
        'Keçmişə aid xəyali şərtdə if hissəsində had + üçüncü forma, nəticədə would have + üçüncü forma işlənir.',
        'For an imagined past, use had + participle after if, and would have + participle in the result.',
        'В нереальном условии о прошлом после if стоит had + третья форма, в главной части — would have + третья форма.',
        `
1 If I {had/have/has/am} known, I [would have come].
1 If she had run, she [would have] {caught/catch/catching/catches} the bus.
2 [If we had left] earlier, we {would/will/had/did} have arrived on time.
2 If you [had] {told/tell/telling/tells} me, I would have helped.
2 [If he had studied], he would {have passed/had passed/passed/has passed}.
3 If it {hadn't/hasn't/didn't/wasn't} rained, we [would have played].
3 I {wouldn't have/won't have/hadn't/didn't have} got lost [if I had taken] a map.
3 They [would have won] if they {had played/play/have played/would play} better.
4 What {would you have/will you have/had you/did you have} done [if you had seen] the fire?
4 [If I had had] the money, I {could have/can have/could had/had could} bought it.
4 If she {had been/has been/is/would be} there yesterday, she [would have seen] it.
5 If I {had had/have had/have/would had} your number, I [would have called].
5 [If you hadn't reminded] me, I {might have/may had/will have/must} forgotten.`,
      ),
    ),
    gaps(
      'wishes',
      rule(
        'İndiki vəziyyətin başqa cür olmasını istəyəndə wish və if only ilə keçmiş zaman işlənir.',
        'To want the present to be different, use a past form after wish or if only.',
        'Желая изменить настоящее, после wish и if only ставим прошедшее время.',
        `
1 [I have no bike]. I wish I {had/have/has/will have} one.
1 [I can't sing]. I wish I {could/can/will/do}.
2 [I am short]. I wish I {were/am/will be/be} taller.
2 [We live far away]. If only we {lived/live/will live/are living} closer!
3 [It is raining]. I wish it {weren't/isn't/doesn't/won't} raining.
3 [I have to go]. I wish I {didn't/don't/won't/mustn't} have to.
4 [I don't know her name]. I wish I {did/do/am/have}.`,
      ),
      rule(
        'Keçmişə görə təəssüf wish + had + üçüncü forma ilə bildirilir.',
        'For a regret about the past, use wish + had + participle.',
        'Сожаление о прошлом выражают так: wish + had + третья форма.',
        `
2 [I failed]. I wish I had {studied/study/studying/studies} more.
3 [I missed the party]. I wish I {had gone/go/have gone/would go}.
4 [I ate too much]. If only I {hadn't/didn't/haven't/wouldn't} eaten so much!
5 [She sold her piano], and now she wishes she {hadn't/hasn't/doesn't/wouldn't}.`,
      ),
      rule(
        'Başqasının davranışından narazılıq wish + would ilə, real ümid isə hope ilə bildirilir.',
        'Wish + would complains about what someone does; hope is for something that may really happen.',
        'Wish + would выражает недовольство чужим поведением, а hope — реальную надежду.',
        `
4 [You keep interrupting]. I wish you {would/will/do/had} stop!
5 I {hope/wish/want/would like} [you pass] your exam tomorrow.
5 I wish the neighbours {wouldn't/won't/don't/aren't} play music [every night].`,
      ),
    ),
  ),
  topic(
    3,
    'word-formation',
    [
      'Söz yaradıcılığı və frazeoloji feillər',
      'Word formation and phrasal verbs',
      'Словообразование и фразовые глаголы',
    ],
    gaps(
      'parts-of-speech',
      rule(
        'Artikl, yiyəlik əvəzliyi və ya sifətdən sonra burada isim lazımdır: -tion, -ment, -ness, -ity, -ence.',
        'After an article, a possessive or an adjective, a noun is needed here: -tion, -ment, -ness, -ity, -ence.',
        'После артикля, притяжательного слова или прилагательного здесь нужно существительное: -tion, -ment, -ness, -ity, -ence.',
        `
1 Thank you for [your] {kindness/kind/kindly/kinder}.
1 We need [more] {information/inform/informative/informed} about the trip.
2 They reached [an] {agreement/agree/agreeable/agreed} at last.
2 What is [the] {difference/different/differ/differently} between them?
3 She has [the] {ability/able/ably/enable} to learn fast.
4 What is [the] {height/high/highly/heighten} of the tower?
5 We admired [his] {strength/strong/strengthen/strongly}.`,
      ),
      rule(
        'İsmi təyin etmək üçün sifət lazımdır: -ful, -al, -ive, -able.',
        'An adjective is needed to describe a noun: -ful, -al, -ive, -able.',
        'Чтобы описать существительное, нужно прилагательное: -ful, -al, -ive, -able.',
        `
2 She is a very {successful/success/succeed/successfully} [writer].
3 Plov is a {traditional/traditionally/traditions/traditionalism} [dish].
3 He is a very {creative/create/creativity/creatively} [person].
4 This is the most {suitable/suit/suitably/suitability} [place].`,
      ),
      rule(
        'Burada feil lazımdır; feil -en, en- və -ify ilə düzələ bilər.',
        'A verb is needed here; -en, en- and -ify make verbs.',
        'Здесь нужен глагол; глаголы образуют -en, en- и -ify.',
        `
4 They are going [to] {widen/wide/width/widely} the road.
5 [Can] you {simplify/simple/simply/simplicity} this sentence?`,
      ),
    ),
    phrasalVerbs(
      'study-phrasal-verbs',
      `
1 [Write {down/at/of/away}] the new words.|yazmaq|put on paper|записать
1 Please [fill {in/on/off/down}] the gaps.|doldurmaq|complete|заполнить
2 [Hand {in/of/for/at}] your essays by Friday.|təhvil vermək|give to the teacher|сдать
2 Sorry I interrupted. Please [{carry/bring/take/make} on].|davam etmək|continue|продолжать
2 [Throw {away/on/at/about}] those old notes; we don't need them.|tullamaq|get rid of|выбросить
3 The match was [called {off/up/in/out}] because of snow.|ləğv edildi|cancelled|отменён
3 Don't [put {off/on/out/up}] your revision until the last night.|təxirə salmaq|delay|откладывать
3 She [set {up/off/down/in}] her own company.|qurdu|started|основала
3 I can't [work {out/in/off/up}] how to solve this.|baş açmaq|find by thinking|разобраться
4 He has [taken {up/after/off/in}] photography as a hobby.|məşğul olmağa başlayıb|started doing|занялся
4 I was ill, so I must [{catch/reach/run/hold} up] with the class.|çatmaq|reach the same level|догнать
4 She [turned {down/over/off/into}] the offer because the pay was low.|rədd etdi|refused|отклонила
5 Who [came up {with/to/for/on}] this idea?|fikirləşib tapdı|thought of|придумал
5 I can't [{put/take/stand/hold} up with] this noise any longer.|dözmək|tolerate|терпеть`,
    ),
  ),
  topic(
    4,
    'culture',
    ['Mədəniyyət və media', 'Culture and media', 'Культура и СМИ'],
    meanings(
      'culture-words',
      `
1 author|müəllif|автор|The person who wrote a book.
1 stage|səhnə|сцена|The raised floor where actors perform.
1 advertisement|reklam|реклама|A notice that tries to sell something.
2 chapter|kitabın fəsli|глава|One numbered part of a book.
2 composer|bəstəkar|композитор|A person who writes music.
2 exhibition|sərgi|выставка|A public show of paintings.
3 audience|tamaşaçılar|зрители|The people watching a play.
3 headline|xəbər başlığı|заголовок|The title of a news story.
3 plot|süjet|сюжет|The events that make up a story.
4 review|resenziya|рецензия|An article that judges a new film or book.
4 rehearsal|tamaşanın məşqi|репетиция|A practice before a performance.
5 masterpiece|şah əsər|шедевр|An artist's greatest work.
5 heritage|irs|наследие|Traditions and buildings handed down from the past.`,
    ),
    reading(
      'reading-the-weaver',
      'Sevda learned to weave carpets from her grandmother, but she trained as a programmer because weaving paid so little. Years later she noticed that the old patterns were being forgotten, as few had ever been drawn on paper. She now travels to villages, photographs carpets and stores their designs in a free online library. Some weavers were suspicious at first, fearing that factories would copy their work. Most changed their minds once orders began to arrive from abroad.',
      `
1 Who taught Sevda to weave? {her grandmother/her mother/a village teacher/a factory worker}|from her grandmother
2 Why did she become a programmer? {for a better income/to please her family/to travel abroad/she disliked weaving}|because weaving paid so little
3 Why were patterns being lost? {few were recorded/they were too costly/factories hid them/they were thought ugly}|few had ever been drawn on paper
3 What did some weavers fear? {being copied/being photographed/paying a fee/getting too many orders}|fearing that factories would copy their work
4 What does “suspicious” mean here? {not trusting/not interested/very grateful/guilty}|suspicious at first, fearing that factories would copy
4 What won most weavers over? {new customers/free lessons/a new law/modern machines}|once orders began to arrive from abroad
5 What is the main idea? {technology can protect a craft/factories make better carpets/old crafts are not worth saving/programming is easy to learn}|stores their designs in a free online library`,
    ),
    reading(
      'reading-a-film-review',
      'I expected little from “The Last Ferry”, since the director’s earlier comedies left me cold. The first half hour is indeed slow, and the music is far too loud. Yet once the storm begins, it is impossible to look away. The real star is not the famous lead but a twelve-year-old newcomer who plays his daughter. Unlike the novel, the film ends happily, which may annoy some readers. See it on a big screen if you can.',
      `
1 What kind of text is this? {a film review/a news report/a letter of complaint/a weather warning}|See it on a big screen if you can
2 What does the writer criticise? {the music/the storm scene/the young actress/the ticket price}|the music is far too loud
2 When does the film get exciting? {when the storm starts/in the first minutes/only at the very end/when the music stops}|once the storm begins, it is impossible to look away
3 Who acts best? {a child/the famous lead/the director/the novelist}|a twelve-year-old newcomer
4 What does “left me cold” mean? {did not impress me/frightened me/made me feel ill/made me think deeply}|I expected little from “The Last Ferry”, since the director’s earlier comedies left me cold
5 What can we tell about the novel? {it does not end happily/it is a light comedy/it has no storm in it/it came out after the film}|Unlike the novel, the film ends happily
4 What is the overall opinion? {good despite faults/perfect in every way/not worth seeing/only for children}|Yet once the storm begins, it is impossible to look away`,
    ),
  ),
];
