import { animalGroups, ASK, groups, puzzles, roles, sequences } from '../builders';

export const PLANT_LIFE = [
  ...roles(
    'plant-organs',
    2,
    'Bitkinin hansı hissəsi {1}? | Which part of a plant {1}? | Какая часть растения {1}?',
    `
erkəkcik | the stamen | тычинка
tozcuq əmələ gətirir | produces pollen | образует пыльцу
Tozcuq onun tozluğunda yetişir. | Pollen ripens in its anther. | Пыльца созревает в её пыльнике.

yumurtalıq | the ovary | завязь
meyvəyə çevrilir | develops into the fruit | превращается в плод
İçindəki yumurtacıqlar toxum olur. | The ovules inside become seeds. | Семязачатки внутри становятся семенами.

ağızcıq | a stoma | устьице
yarpaqda qaz mübadiləsini tənzimləyir | controls gas exchange in a leaf | регулирует газообмен листа
İki qapayıcı hüceyrə onu açıb-bağlayır. | Two guard cells open and close it. | Его открывают и закрывают две замыкающие клетки.

ksilema | the xylem | ксилема
suyu gövdə ilə yuxarı daşıyır | carries water up the stem | проводит воду вверх по стеблю
Onun boruları oduncaqda yerləşir. | Its vessels lie in the wood. | Её сосуды лежат в древесине.

floema | the phloem | флоэма
şəkəri yarpaqdan daşıyır | carries sugar away from leaves | отводит сахар от листьев
Onun ələyəbənzər boruları qabıqdadır. | Its sieve tubes lie in the inner bark. | Её ситовидные трубки лежат в лубе.

kambi | the cambium | камбий
gövdəni yoğunlaşdırır | makes the stem grow thicker | обеспечивает рост стебля в толщину
Onun bölünməsindən illik halqalar yaranır. | Its dividing cells leave annual rings. | Деление его клеток даёт годичные кольца.

əmici tel | a root hair | корневой волосок
torpaqdan məhlulları sorur | absorbs minerals from the soil | всасывает растворы из почвы
Belə tellər kökün səthini xeyli artırır. | Such hairs greatly increase the root’s surface. | Волоски во много раз увеличивают поверхность корня.
`,
  ),
  ...groups(
    'plant-divisions',
    2,
    `
Yosunlar | Algae | Водоросли
xlorella; laminariya; spirogira | chlorella; kelp; spirogyra | хлорелла; ламинария; спирогира
Onların kökü, gövdəsi və yarpağı yoxdur. | They have no roots, stems or leaves. | У них нет корней, стеблей и листьев.

Sporlu ali bitkilər | Seedless land plants | Высшие споровые
qıjı; qatırquyruğu; sfaqnum | fern; horsetail; sphagnum | папоротник; хвощ; сфагнум
Onların gövdəsi və yarpağı var, toxumu yoxdur. | They have stems and leaves but no seeds. | У них есть стебли и листья, но нет семян.

Çılpaqtoxumlular | Gymnosperms | Голосеменные
Eldar şamı; sərv; ardıc | Eldar pine; cypress; juniper | эльдарская сосна; кипарис; можжевельник
Onların toxumu qozada yetişir, meyvəsi olmur. | Their seeds ripen in cones, with no fruit. | Их семена зреют в шишках, плодов нет.

Çiçəkli bitkilər | Flowering plants | Цветковые
buğda; palıd; pambıq; zəfəran | wheat; oak; cotton; saffron | пшеница; дуб; хлопчатник; шафран
Onların toxumu çiçəkdən yaranan meyvənin içindədir. | Their seeds lie in a fruit that forms from a flower. | Их семена лежат в плоде, который образуется из цветка.
`,
  ),
  ...puzzles(
    'plant-life-puzzles',
    5,
    `
Kartof yumrusunun şəklini dəyişmiş zoğ olduğunu nə sübut edir? | What shows that a potato tuber is a modified shoot? | Что доказывает, что клубень картофеля — видоизменённый побег?
tumurcuqlarının olması; nişasta toplaması; torpaqda böyüməsi; qabığının olması | it has buds; it stores starch; it grows in soil; it has a skin | на нём есть почки; он запасает крахмал; он растёт в почве; у него есть кожура
Yumrunun gözcükləri tumurcuqlardır. Nişastanı isə köklər də toplaya bilir. | Its eyes are buds, as on any shoot. Roots can store starch too. | Глазки клубня — это почки. А крахмал могут запасать и корни.

Ağacın gövdəsindən qabığı halqa şəklində soydular, oduncaq salamat qaldı. Əvvəlcə nə pozular? | A ring of bark is cut from a trunk, leaving the wood unharmed. What stops first? | Со ствола кольцом сняли кору, не задев древесину. Что прекратится первым?
kökə şəkərin getməsi; yarpağa suyun qalxması; yarpaqda fotosintez; yarpaqdan su buxarlanması | sugar going to the roots; water rising to the leaves; photosynthesis in leaves; water loss from leaves | отток сахара к корням; подъём воды к листьям; фотосинтез в листьях; испарение воды листьями
Şəkəri daşıyan floema qabıqdadır. Su isə oduncaqla qalxmağa davam edir. | The phloem, which carries sugar, lies in the bark. Water goes on rising through the wood. | Флоэма, несущая сахар, лежит в коре. А вода по-прежнему поднимается по древесине.

Su zanbağının üzən yarpağında ağızcıqlar harada olmalıdır? | Where should the stomata be on a water lily’s floating leaf? | Где должны быть устьица у плавающего листа кувшинки?
üst tərəfdə; alt tərəfdə; yalnız saplaqda; damarların içində | on the top side; on the underside; on the stalk only; in the veins | на верхней стороне; на нижней стороне; только на черешке; внутри жилок листа
Ağızcıqlar hava ilə qaz mübadiləsi aparır, hava isə yarpağın yalnız üstünə dəyir. | Stomata exchange gases with the air, and only the top of this leaf touches air. | Устьица обмениваются газами с воздухом, а он касается только верха листа.
`,
  ),
  ...puzzles(
    'flower-puzzles',
    4,
    `
Çiçəklər xırda və ətirsizdir, tozcuğu yüngül və boldur. Onları, çox güman, nə tozlandırır? | A plant has small, scentless flowers and masses of light pollen. What most likely pollinates it? | Цветки мелкие, без запаха, а пыльца лёгкая и обильная. Как они, скорее всего, опыляются?
külək; arılar; kəpənəklər; quşlar | wind; bees; butterflies; birds | ветром; пчёлами; бабочками; птицами
Küləyi cəlb etmək lazım deyil. Amma o, tozcuğun çoxunu itirir, ona görə tozcuq bol olur. | Wind need not be attracted. But it wastes most of the pollen, so there has to be plenty. | Ветер не нужно привлекать. Но он теряет почти всю пыльцу, поэтому её должно быть много.
`,
  ),
];

export const INVERTEBRATES = [
  ...animalGroups(
    'invertebrates',
    1,
    `
Həşəratlar | Insects | Насекомые
iynəcə; tarakan; birə; ipəkqurdu | dragonfly; cockroach; flea; silkworm | стрекоза; таракан; блоха; тутовый шелкопряд
Yetkin həşəratın üç cüt ayağı olur. | An adult insect has three pairs of legs. | У взрослого насекомого три пары ног.

Hörümçəkkimilər | Arachnids | Паукообразные
əqrəb; gənə; tarantul | scorpion; tick; tarantula | скорпион; клещ; тарантул
Onların dörd cüt ayağı var, bığcığı yoxdur. | They have four pairs of legs and no antennae. | У них четыре пары ног и нет усиков.

Xərçəngkimilər | Crustaceans | Ракообразные
yengəc; krevet; dafniya | crab; shrimp; daphnia | краб; креветка; дафния
Onlar iki cüt bığcığı olan buğumayaqlılardır. | They are arthropods with two pairs of antennae. | Это членистоногие с двумя парами усиков.

Molyusklar | Molluscs | Моллюски
səkkizayaq; ilbiz; midiya; kalmar | octopus; snail; mussel; squid | осьминог; улитка; мидия; кальмар
Onların yumşaq, buğumsuz bədəni mantiya ilə örtülüdür. | Their soft, unsegmented body is wrapped in a mantle. | Их мягкое нечленистое тело покрыто мантией.
`,
  ),
  ...puzzles(
    'invertebrate-puzzles',
    4,
    `
Çay xərçəngi böyüyərkən niyə qabığını dəyişir? | Why does a crayfish shed its shell as it grows? | Почему речной рак линяет, когда растёт?
qabıq dartılmır; qabıq suda əriyir; qabıq çox qızır; qabıq işıq keçirir | it cannot stretch; it dissolves in water; it gets too warm; it lets in light | панцирь не растягивается; панцирь растворяется в воде; панцирь перегревается; панцирь пропускает свет
Xitin örtük bərkdir. Xərçəng yalnız təzə örtük yumşaq olanda böyüyə bilir. | The chitin shell is rigid. The animal can grow only while its new one is still soft. | Хитиновый покров жёсткий. Рак может расти, только пока новый покров ещё мягкий.

Soxulcan dərisi quruyanda niyə ölür? | Why does an earthworm die if its skin dries out? | Почему дождевой червь гибнет, если его кожа высохнет?
nəfəs ala bilmir; görə bilmir; qida uda bilmir; qabıq dəyişə bilmir | it cannot breathe; it cannot see; it cannot swallow; it cannot moult | он не может дышать; он не может видеть; он не может глотать; он не может линять
Onun ağciyəri yoxdur. Oksigen bədənə yalnız nəm dəridən keçir. | It has no lungs. Oxygen gets in only through moist skin. | Лёгких у него нет. Кислород проходит только через влажную кожу.
`,
  ),
  ...puzzles(
    'arthropod-clues',
    5,
    `
Çəyirtkənin yalnız başı suyun altındadır. O niyə boğulmur? | Only a grasshopper’s head is under water. Why does it not drown? | Под водой только голова кузнечика. Почему он не задыхается?
hava qarıncıqdan daxil olur; başında qəlsəmələri var; ona oksigen lazım deyil; ağciyərlərində hava ehtiyatı var | air enters along its body; it has gills on its head; it does not need oxygen; its lungs store a lot of air | воздух входит через брюшко; у него на голове есть жабры; ему не нужен кислород; в его лёгких запас воздуха
Həşərat ağızla yox, döşün və qarıncığın yanlarındakı dəliklərlə nəfəs alır. | An insect breathes through holes along its thorax and abdomen, not through its mouth. | Насекомое дышит не ртом, а через отверстия по бокам груди и брюшка.
`,
  ),
];

export const ANIMAL_LIFE = [
  ...roles(
    'animal-organs',
    2,
    ASK.organ,
    `
üzmə qovuğu | the swim bladder | плавательный пузырь
balığı lazımi dərinlikdə saxlayır | keeps a fish afloat at its depth | удерживает рыбу на нужной глубине
Ondakı qaz bədənin sıxlığını azaldır. | The gas in it lowers the body’s density. | Газ в нём снижает плотность тела.

yan xətt | the lateral line | боковая линия
suyun titrəyişini hiss edir | senses ripples in the water | улавливает колебания воды
Balıq qaranlıqda da maneələrdən yan keçir. | So a fish avoids obstacles even in the dark. | Так рыба обходит препятствия даже в темноте.

qəlsəmə | the gill | жабра
sudan oksigen alır | takes oxygen from water | поглощает кислород из воды
Onun nazik ləçəkləri kapilyarlarla zəngindir. | Its thin filaments are rich in capillaries. | Её тонкие лепестки богаты капиллярами.

çinədan | the crop | зоб
quşun udduğu dəni yumşaldır | stores and softens a bird’s food | хранит и размягчает корм птицы
O, qida borusunun genişlənmiş hissəsidir. | It is a widening of the gullet. | Это расширение пищевода.

til | the keel | киль
uçuş əzələlərinə dayaq olur | anchors the flight muscles | служит опорой летательным мышцам
O, döş sümüyünün çıxıntısıdır. | It is a ridge on the breastbone. | Это вырост грудины.

plasenta | the placenta | плацента
ana bətnində dölü qidalandırır | feeds the unborn young | питает зародыш в теле матери
Orada maddələr ananın qanından dölə keçir. | Substances cross it from the mother’s blood. | Через неё вещества поступают из крови матери.
`,
  ),
  ...animalGroups(
    'body-heat',
    2,
    `
İstiqanlılar | Warm-blooded | Теплокровные
balina; pinqvin; yarasa; qaranquş; suiti | whale; penguin; bat; swallow; seal | кит; пингвин; летучая мышь; ласточка; тюлень
Quşlar və məməlilər bədənini öz istiliyi ilə qızdırır. | Birds and mammals heat their bodies from within. | Птицы и млекопитающие сами поддерживают температуру тела.

Soyuqqanlılar | Cold-blooded | Холоднокровные
timsah; kütüm; salamandr; gürzə; tısbağa | crocodile; kutum; salamander; viper; turtle | крокодил; кутум; саламандра; гюрза; черепаха
Balıq, amfibiya və sürünənlərin temperaturu mühitdən asılıdır. | Fish, amphibians and reptiles take their temperature from their surroundings. | Температура рыб, земноводных и пресмыкающихся зависит от среды.
`,
  ),
  ...sequences(
    'taxa',
    3,
    `
Heyvanların təsnifatı, kiçik qrupdan böyüyə | Animal classification, from the smallest group up | Классификация животных, от меньшей группы к большей
növ; cins; fəsilə; dəstə; sinif; tip; aləm | species; genus; family; order; class; phylum; kingdom | вид; род; семейство; отряд; класс; тип; царство
Hər qrup özündən əvvəlki qohum qrupları birləşdirir. | Each rank unites related groups of the rank before. | Каждая группа объединяет родственные группы предыдущего ранга.
`,
  ),
  ...puzzles(
    'body-heat-puzzles',
    5,
    `
Kütlələri eyni olan pişiklə ilandan hansına daha çox qida lazımdır və niyə? | A cat and a snake have the same mass. Which needs more food, and why? | Кошка и змея одной массы. Кому нужно больше пищи и почему?
pişiyə: bədənini qızdırır; pişiyə: qidanı çeynəyir; ilana: bədəni daha uzundur; ilana: qanı soyuqdur | the cat: it heats its body; the cat: it chews its food; the snake: it is much longer; the snake: its blood is cold | кошке: она греет тело; кошке: она жуёт пищу; змее: она намного длиннее; змее: её кровь холодная
İstiqanlı heyvan qidanın enerjisinin çoxunu bədən temperaturunu saxlamağa sərf edir. | A warm-blooded animal spends most of its food energy on keeping its temperature up. | Теплокровное животное тратит большую часть энергии пищи на поддержание температуры.
`,
  ),
];
