import { ASK, glossary, groups, puzzles, roles } from '../builders';

export const MEASURING = [
  ...roles(
    'instruments',
    1,
    ASK.instrument,
    `
termometr | a thermometer | термометр
temperaturu ölçür | measures temperature | измеряет температуру
İçindəki maye qızanda genişlənib qalxır. | The liquid in it expands and rises when warmed. | Жидкость в нём при нагревании расширяется и поднимается.

ruletka | a tape measure | рулетка
uzunluğu ölçür | measures length | измеряет длину
Nəticə santimetr və ya metrlə yazılır. | The result is in centimetres or metres. | Результат записывают в сантиметрах или метрах.

kompas | a compass | компас
üfüqün cəhətlərini göstərir | shows north and south | показывает стороны горизонта
Onun maqnit əqrəbi şimala yönəlir. | Its magnetic needle points north. | Его магнитная стрелка указывает на север.

mikroskop | a microscope | микроскоп
mikrobları görməyə imkan verir | lets us see germs | позволяет увидеть микробы
Linzaları təsviri yüzlərlə dəfə böyüdür. | Its lenses magnify hundreds of times. | Его линзы увеличивают в сотни раз.

teleskop | a telescope | телескоп
uzaq planetləri yaxın göstərir | makes far planets look closer | приближает далёкие планеты
O, gözdən qat-qat çox işıq toplayır. | It gathers far more light than the eye. | Он собирает гораздо больше света, чем глаз.

saniyəölçən | a stopwatch | секундомер
vaxtı ölçür | measures time | измеряет время
Onu başlanğıcda işə salıb sonda dayandırırlar. | It is started and stopped with the event. | Его включают в начале и останавливают в конце.

menzurka | a measuring cylinder | мерный цилиндр
mayenin həcmini ölçür | measures the volume of a liquid | измеряет объём жидкости
Bölgüləri millilitri göstərir. | Its marks show millilitres. | Его деления показывают миллилитры.
`,
  ),
];

export const ENQUIRY = [
  ...glossary(
    'enquiry',
    2,
    `
fərziyyə | a hypothesis | гипотеза
hələ yoxlanmamış ehtimal | an idea that has yet to be tested | ещё не проверенное предположение
Təcrübə onu təsdiq və ya təkzib edir. | Evidence can support it or prove it wrong. | Опыт может её подтвердить или опровергнуть.

təcrübə | an experiment | эксперимент
xüsusi yaradılmış şəraitdə sınaq | a test under conditions that we set | проверка в специально созданных условиях
Hər dəfə yalnız bir şərti dəyişirlər. | Only one condition is changed at a time. | Каждый раз меняют только одно условие.

müşahidə | observation | наблюдение
hadisəni ona qarışmadan izləmək | watching without interfering | слежение за явлением без вмешательства
Quşların davranışını belə öyrənirlər. | Bird behaviour is studied this way. | Так изучают поведение птиц.

ölçmə | measurement | измерение
kəmiyyəti vahidlə müqayisə etmək | comparing a quantity with a unit | сравнение величины с единицей
Nəticə ədəd və vahiddən ibarətdir. | It gives a number with a unit. | Получается число с единицей.

model | a model | модель
obyektin sadələşdirilmiş surəti | a simplified copy of an object | упрощённая копия объекта
Məsələn, qlobus Yeri təsvir edir. | A globe, for example, stands for the Earth. | Например, глобус изображает Землю.
`,
  ),
  ...puzzles(
    'fair-tests',
    5,
    `
İşığın bitkiyə təsirini yoxlayırsan. İki dibçəkdə nə fərqli olmalıdır? | You are testing how light affects a plant. What should differ between the two pots? | Ты проверяешь, как свет влияет на растение. Чем должны различаться два горшка?
yalnız işıq; işıq və su; yalnız torpaq; heç nə | only the light; light and water; only the soil; nothing | только светом; светом и поливом; только почвой; ничем
İki şərt dəyişsə, nəticəyə hansının səbəb olduğunu bilmək olmaz. | If two conditions change, you cannot tell which caused the result. | Если изменить два условия, не узнать, какое из них повлияло.

Qum və duz qarışığını hansı ardıcıllıqla ayırmaq olar? | In which order can a mixture of sand and salt be separated? | В каком порядке можно разделить смесь песка и соли?
həll et, süz, buxarlandır; süz, həll et, buxarlandır; həll et, buxarlandır, süz; buxarlandır, süz, həll et | dissolve, filter, evaporate; filter, dissolve, evaporate; dissolve, evaporate, filter; evaporate, filter, dissolve | растворить, отфильтровать, выпарить; отфильтровать, растворить, выпарить; растворить, выпарить, отфильтровать; выпарить, отфильтровать, растворить
Duz suda həll olur, qum süzgəcdə qalır, su buxarlananda isə duz ayrılır. | Salt dissolves, the filter holds back the sand, and evaporation leaves the salt. | Соль растворяется, песок остаётся на фильтре, а после выпаривания остаётся соль.

Gübrənin təsirini yoxlayanda bir ləki niyə gübrəsiz saxlayırlar? | In a test of a fertiliser, why is one bed left without any? | Зачем при проверке удобрения одну грядку оставляют без него?
müqayisə etmək üçün; gübrəyə qənaət üçün; torpaq dincəlsin deyə; toxum almaq üçün | to compare with; to save fertiliser; to rest the soil; to get seeds | для сравнения; для экономии; для отдыха почвы; ради семян
Gübrəsiz lək bitkilərin onsuz necə böyüdüyünü göstərir. Fərq gübrənin təsiridir. | That bed shows how the plants grow anyway. Any difference is the fertiliser’s effect. | Такая грядка показывает, как растения растут сами. Разница и есть действие удобрения.
`,
  ),
  ...puzzles(
    'measuring-puzzles',
    4,
    `
Menzurkada 50 ml su var. Daş tam batanda səviyyə 65 ml oldu. Daşın həcmi nə qədərdir? | A cylinder holds 50 ml of water. With a stone fully under, it reads 65 ml. What is the stone’s volume? | В мерном цилиндре 50 мл воды. Когда камень утонул, стало 65 мл. Каков объём камня?
15 ml; 65 ml; 115 ml; 5 ml | 15 ml; 65 ml; 115 ml; 5 ml | 15 мл; 65 мл; 115 мл; 5 мл
Daş öz həcmi qədər suyu sıxışdırır: 65 − 50 = 15 ml. | The stone pushes aside its own volume of water: 65 − 50 = 15 ml. | Камень вытесняет столько воды, каков его объём: 65 − 50 = 15 мл.
`,
  ),
];

export const MIXTURES = [
  ...groups(
    'mixtures',
    2,
    `
Saf maddələr | Pure substances | Чистые вещества
distillə suyu; oksigen; mis; karbon qazı; gümüş | distilled water; oxygen; copper; carbon dioxide; silver | дистиллированная вода; кислород; медь; углекислый газ; серебро
Saf maddənin bütün hissəcikləri eyni növdəndir. | A pure substance has particles of one kind only. | Чистое вещество состоит из частиц одного вида.

Qarışıqlar | Mixtures | Смеси
hava; dəniz suyu; torpaq; süd; şirin çay | air; seawater; soil; milk; sweet tea | воздух; морская вода; почва; молоко; сладкий чай
Qarışıqda bir neçə maddə olur və onları ayırmaq mümkündür. | A mixture holds several substances that can be separated. | В смеси несколько веществ, и их можно разделить.
`,
  ),
  ...roles(
    'separation',
    3,
    'Hansı üsul {1}? | Which method {1}? | Какой способ {1}?',
    `
süzmə | filtering | фильтрование
suyu təbaşir tozundan kağızla təmizləyir | traps chalk dust from water on paper | задерживает мел из воды на бумаге
Həll olmayan hissəciklər məsamələrdən keçmir. | Undissolved grains cannot pass through the pores. | Нерастворённые частицы не проходят через поры.

buxarlandırma | evaporating | выпаривание
açıq qabda məhluldan duzu ayırır | leaves salt from brine in an open dish | выделяет соль из раствора в открытой чашке
Su uçub gedir, duz qalır. | The water escapes and the salt stays. | Вода улетучивается, а соль остаётся.

maqnitlə ayırma | using a magnet | действие магнитом
dəmir tozunu qumdan çıxarır | pulls iron filings out of sand | извлекает железные опилки из песка
Dəmir cəzb olunur, qum isə yox. | Iron is attracted and sand is not. | Железо притягивается, а песок нет.

distillə | distilling | перегонка
dəniz suyundan içməli su alır | collects fresh water from seawater | даёт пресную воду из морской
Buxarı soyudub yenidən mayeyə çevirirlər. | The vapour is cooled back into a liquid. | Пар охлаждают и снова получают жидкость.

durultma | letting it settle | отстаивание
yağı və suyu iki qata ayırır | parts oil and water into layers | делит масло и воду на два слоя
Yağın sıxlığı azdır, o üzə çıxır. | Oil is less dense, so it rises. | Масло менее плотное и всплывает.
`,
  ),
  ...puzzles(
    'mixture-puzzles',
    5,
    `
Şəkərli suyu kağız süzgəcdən keçirdilər. Süzgəcdən nə keçdi? | Sugary water is poured through filter paper. What comes through? | Сладкую воду пропустили через бумажный фильтр. Что прошло сквозь него?
şirin su; təmiz su; quru şəkər; heç nə | sweet water; pure water; dry sugar only; nothing at all | сладкая вода; чистая вода; только сухой сахар; ничего
Həll olmuş şəkərin hissəcikləri çox xırdadır və su ilə birlikdə məsamələrdən keçir. | Dissolved sugar is in particles so small that they pass through the pores with the water. | Частицы растворённого сахара так малы, что проходят через поры вместе с водой.

200 q suda 20 q duz həll etdilər. Məhlulun kütləsi nə qədərdir? | 20 g of salt is dissolved in 200 g of water. What is the mass of the solution? | В 200 г воды растворили 20 г соли. Какова масса раствора?
220 q; 200 q; 180 q; 240 q | 220 g; 200 g; 180 g; 240 g | 220 г; 200 г; 180 г; 240 г
Duz görünməsə də, yox olmur: 200 + 20 = 220 q. | The salt cannot be seen, but it is all still there: 200 + 20 = 220 g. | Соли не видно, но она никуда не делась: 200 + 20 = 220 г.
`,
  ),
];

export const ENERGY_SOURCES = [
  ...groups(
    'energy-sources',
    2,
    `
Bərpa olunan mənbələr | Renewable sources | Возобновляемые источники
günəş işığı; külək; çay axını; dəniz dalğaları; qabarma | sunlight; wind; river flow; sea waves; tides | солнечный свет; ветер; течение рек; морские волны; приливы
Təbiət onları daim yeniləyir. | Nature keeps replacing them. | Природа постоянно их восполняет.

Bərpa olunmayan mənbələr | Non-renewable sources | Невозобновляемые источники
neft; daş kömür; təbii qaz; uran; yanar şist | oil; coal; natural gas; uranium; oil shale | нефть; каменный уголь; природный газ; уран; горючие сланцы
Yerin təkində onların ehtiyatı məhduddur. | The ground holds only a limited store of them. | Их запасы в недрах ограничены.
`,
  ),
  ...puzzles(
    'energy-puzzles',
    5,
    `
Daş kömürdəki enerji əvvəlcə haradan gəlib? | Where did the energy in coal first come from? | Откуда изначально взялась энергия каменного угля?
Günəşdən; küləkdən; Aydan; vulkanlardan | the Sun; the wind; the Moon; volcanoes | от Солнца; от ветра; от Луны; от вулканов
Kömür qədim bitkilərdən yaranıb, onlar isə Günəş işığının enerjisini toplamışdı. | Coal formed from ancient plants, which had stored the energy of sunlight. | Уголь образовался из древних растений, а они запасли энергию солнечного света.

Küləksiz gecədə hansı qurğu elektrik verə bilər? | Which can make electricity on a windless night? | Что может давать электричество в безветренную ночь?
su turbini; külək turbini; günəş paneli; heç biri | a river turbine; a wind turbine; a solar panel; none of the three | речная турбина; ветряная турбина; солнечная панель; ничто из этого
Panelə işıq, külək turbininə külək lazımdır. Çay isə gecə də axır. | A panel needs light and a wind turbine needs wind. A river flows at night too. | Панели нужен свет, ветряку — ветер. А река течёт и ночью.
`,
  ),
];

export const CHANGES = [
  ...groups(
    'changes',
    1,
    `
Fiziki hadisələr | Physical changes | Физические явления
buzun əriməsi; şüşənin sınması; suyun qaynaması; məftilin əyilməsi; şehin düşməsi; buğdanın üyüdülməsi | ice melting; glass breaking; water boiling; wire bending; dew forming; grinding wheat | таяние льда; дробление стекла; кипение воды; сгибание проволоки; выпадение росы; помол пшеницы
Forma və ya hal dəyişir, yeni maddə yaranmır. | The shape or state changes, but no new substance forms. | Меняется форма или состояние, а новое вещество не образуется.

Kimyəvi hadisələr | Chemical changes | Химические явления
dəmirin paslanması; odunun yanması; südün turşuması; yarpağın çürüməsi; şəkərin kömürləşməsi; şirənin qıcqırması | iron rusting; wood burning; milk turning sour; leaves rotting; sugar charring; juice fermenting | ржавление железа; горение дров; скисание молока; гниение листьев; обугливание сахара; брожение сока
Yeni maddə yaranır: rəng, iy və ya dad dəyişir. | A new substance forms, with a new colour, smell or taste. | Образуется новое вещество с другим цветом, запахом или вкусом.
`,
  ),
  ...glossary(
    'solution-words',
    3,
    `
diffuziya | diffusion | диффузия
maddələrin öz-özünə qarışması | the mixing of substances by themselves | самопроизвольное перемешивание веществ
Səbəb hissəciklərin fasiləsiz hərəkətidir. | It happens because particles never stop moving. | Причина — непрерывное движение частиц.

həlledici | a solvent | растворитель
başqa maddəni özündə həll edən maye | a liquid in which a substance dissolves | жидкость, в которой растворяют вещество
Şirin çayda bu, sudur. | In sweet tea it is the water. | В сладком чае это вода.

çöküntü | a precipitate | осадок
məhluldan ayrılan bərk maddə | a solid that comes out of a solution | твёрдое вещество, выпавшее из раствора
Onun yaranması çox vaxt reaksiyanın əlamətidir. | It is often a sign of a reaction. | Его появление — частый признак реакции.

sublimasiya | sublimation | возгонка
bərk haldan birbaşa qaza keçid | a change from solid straight to gas | переход из твёрдого состояния сразу в газ
Quru buz ərimədən yox olur. | Dry ice vanishes without melting. | Сухой лёд исчезает, не плавясь.

sıxlıq | density | плотность
vahid həcmin kütləsi | the mass of a unit of volume | масса единицы объёма
Onu tapmaq üçün kütləni həcmə bölürlər. | To find it, divide mass by volume. | Чтобы её найти, массу делят на объём.
`,
  ),
  ...puzzles(
    'change-puzzles',
    5,
    `
Yanan şamın üstünü banka ilə örtdülər. O niyə söndü? | A burning candle is covered with a jar. Why does it go out? | Горящую свечу накрыли банкой. Почему она погасла?
oksigen azaldı; azot azaldı; karbon qazı azaldı; mum soyudu | oxygen ran low; nitrogen ran low; carbon dioxide ran low; the wax cooled | стало мало кислорода; стало мало азота; стало мало углекислого газа; воск остыл
Yanma oksigen sərf edir, bankaya isə təzə hava girmir. | Burning uses up oxygen, and no fresh air gets into the jar. | Горение расходует кислород, а свежий воздух в банку не поступает.

Dəmir mismar harada daha tez paslanar? | Where will an iron nail rust fastest? | Где железный гвоздь заржавеет быстрее?
rütubətli havada; quru havada; yağın içində; havasız suda | in damp air; in dry air; under oil; in air-free water | во влажном воздухе; в сухом воздухе; в масле; в воде без воздуха
Paslanma üçün həm su, həm də oksigen lazımdır. | Rusting needs both water and oxygen. | Для ржавления нужны и вода, и кислород.

Mismar paslandı, pası tökülmədi. Onun kütləsi necə dəyişdi? | A nail rusts, and none of the rust falls off. How does its mass change? | Гвоздь заржавел, и ржавчина не осыпалась. Как изменилась его масса?
artdı; azaldı; dəyişmədi; əvvəl azaldı, sonra bərpa olundu | it goes up; it goes down; it stays the same; it falls, then recovers | выросла; уменьшилась; не изменилась; упала и вернулась
Dəmirə havanın oksigeni və su birləşir, onların kütləsi də əlavə olunur. | Oxygen and water from the air join the iron and add their mass to it. | К железу присоединяются кислород и вода из воздуха, и их масса добавляется.
`,
  ),
  ...puzzles(
    'change-clues',
    4,
    `
Çay dəmi niyə isti suda soyuq sudakından tez yayılır? | Why does the colour of tea spread faster in hot water than in cold? | Почему заварка расходится в горячей воде быстрее, чем в холодной?
hissəciklər tez hərəkət edir; hissəciklər ağırlaşır; hissəciklər böyüyür; hissəciklər tamamilə dayanır | particles move faster; particles get heavier; particles grow larger; particles stop moving | частицы движутся быстрее; частицы становятся тяжелее; частицы вырастают; частицы останавливаются
Temperatur artdıqca hissəciklər sürətlənir və maddələr daha tez qarışır. | The higher the temperature, the faster particles move and the sooner substances mix. | Чем выше температура, тем быстрее движутся частицы и перемешиваются вещества.

İki şəffaf, soyuq məhlulu qarışdırdılar. Hansı müşahidə yeni maddənin yarandığını göstərir? | Two clear, cold solutions are mixed. Which observation shows that a new substance formed? | Смешали два прозрачных холодных раствора. Что говорит о появлении нового вещества?
sarı çöküntü düşdü; mayenin səviyyəsi qalxdı; qab ağırlaşdı; maye dalğalandı | a yellow solid appears; the level of liquid rises; the beaker gets heavier; the liquid swirls | выпал жёлтый осадок; поднялся уровень жидкости; стакан стал тяжелее; жидкость закружилась
Qalanları istənilən mayeni tökəndə olur. Çöküntü isə əvvəl olmayan maddədir. | The rest happen whenever a liquid is poured in. The solid is a substance that was not there before. | Остальное бывает при доливании любой жидкости. А осадок — вещество, которого раньше не было.
`,
  ),
];
