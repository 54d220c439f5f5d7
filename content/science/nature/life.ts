import { glossary, groups, puzzles, roles, sequences } from '../builders';

export const KINGDOMS = [
  ...groups(
    'kingdoms',
    2,
    `
Bitkilər | Plants | Растения
mamır; qıjı; kaktus; qamış | moss; fern; cactus; reed | мох; папоротник; кактус; тростник
Bitkilər işıqda öz qidasını hazırlayır. | Plants make their own food in light. | Растения сами создают пищу на свету.

Heyvanlar | Animals | Животные
mərcan polipi; meduza; dəniz ulduzu; soxulcan | coral polyp; jellyfish; starfish; earthworm | коралловый полип; медуза; морская звезда; дождевой червь
Heyvanlar hazır qidanı tutur və udur. | Animals catch and swallow ready-made food. | Животные добывают и заглатывают готовую пищу.

Göbələklər | Fungi | Грибы
maya; çörək kifi; şampinyon; trüfel | yeast; bread mould; champignon; truffle | дрожжи; хлебная плесень; шампиньон; трюфель
Onlarda xlorofil yoxdur, hazır qidanı sorurlar. | They have no chlorophyll and absorb ready-made food. | У них нет хлорофилла, они всасывают готовую пищу.

Bakteriyalar | Bacteria | Бактерии
vərəm çöpü; streptokok; salmonella | tuberculosis bacillus; streptococcus; salmonella | туберкулёзная палочка; стрептококк; сальмонелла
Onlar nüvəsi olmayan tək hüceyrələrdir. | They are single cells without a nucleus. | Это одиночные клетки без ядра.
`,
  ),
  ...glossary(
    'life-processes',
    1,
    `
çoxalma | reproduction | размножение
özünə oxşar nəsil vermək | producing offspring | появление потомства
Bunun sayəsində növ yox olmur. | It keeps a species from dying out. | Благодаря ему вид не исчезает.

tənəffüs | respiration | дыхание
oksigenlə qidadan enerji almaq | releasing energy from food with oxygen | получение энергии из пищи с помощью кислорода
Bitkilər də gecə-gündüz tənəffüs edir. | Plants respire day and night too. | Растения тоже дышат днём и ночью.

ifrazat | excretion | выделение
tullantıların bədəndən çıxarılması | getting rid of the body’s waste | удаление ненужных веществ из тела
Yığılan tullantılar orqanizmi zəhərləyər. | Waste would poison the body if it built up. | Накопившись, они отравили бы организм.

böyümə | growth | рост
ölçünün və kütlənin artması | an increase in size and mass | увеличение размеров и массы
Hüceyrələr bölünür və sayı artır. | Cells divide and become more numerous. | Клетки делятся, и их становится больше.

qıcıqlanma | sensitivity | раздражимость
mühitin təsirinə cavab vermək | responding to the surroundings | ответ на воздействие среды
Məsələn, cücərti işığa doğru əyilir. | A seedling bends towards light, for example. | Например, росток тянется к свету.
`,
  ),
  ...puzzles(
    'kingdom-puzzles',
    4,
    `
Göbələk niyə qaranlıq zirzəmidə böyüyə bilir, buğda isə yox? | Why can mushrooms thrive in a dark cellar, while wheat cannot? | Почему грибы хорошо растут в тёмном подвале, а пшеница нет?
o, hazır qida sorur; ona qida lazım deyil; ona su lazım deyil; o, özü işıq saçır | they absorb ready food; they need no food at all; they need no water; they make their own light | они всасывают готовую пищу; им совсем не нужна пища; им не нужна вода; они сами дают себе свет
Buğda qidasını işıqda hazırlayır. Göbələk isə onu çürüyən qalıqlardan alır. | Wheat makes its food in light. A fungus takes its food from rotting remains. | Пшеница создаёт пищу на свету. А гриб получает её из гниющих остатков.

Süd soyuducuda niyə gec turşuyur? | Why does milk turn sour more slowly in a fridge? | Почему в холодильнике молоко скисает медленнее?
bakteriyalar ləng çoxalır; bütün bakteriyalar ölür; orada hava olmur; südün içindəki şəkər yox olur | bacteria multiply slowly; all the bacteria are killed; there is no air inside; its sugar disappears | бактерии медленнее делятся; все бактерии сразу погибают; там совсем нет воздуха; из молока исчезает сахар
Soyuq bakteriyaları öldürmür, yalnız ləngidir. Ona görə süd orada da axırda turşuyur. | Cold does not kill bacteria, it only slows them. So the milk does sour in the end. | Холод не убивает бактерии, а лишь замедляет их. Поэтому молоко всё же скисает.
`,
  ),
];

export const CELLS = [
  ...roles(
    'cell-parts',
    2,
    'Hüceyrənin hansı hissəsi {1}? | Which part of a cell {1}? | Какая часть клетки {1}?',
    `
nüvə | the nucleus | ядро
xromosomları saxlayır | holds the chromosomes | хранит хромосомы
Onlarda irsi məlumat yazılıb. | They carry the inherited instructions. | В них записана наследственная информация.

membran | the membrane | мембрана
maddələri seçərək hüceyrəyə buraxır | chooses what enters the cell | выборочно пропускает вещества в клетку
Bu nazik pərdə bütün hüceyrələrdə var. | Every cell has this thin film. | Эта тонкая плёнка есть у всех клеток.

xloroplast | a chloroplast | хлоропласт
işıq enerjisini tutur | captures the energy of light | улавливает энергию света
Ondakı xlorofil yarpağa yaşıl rəng verir. | Its chlorophyll makes leaves green. | Его хлорофилл делает листья зелёными.

vakuol | the vacuole | вакуоль
hüceyrə şirəsini toplayır | stores cell sap | накапливает клеточный сок
Meyvənin şirəsi də orada olur. | The juice of a fruit is kept there. | Там находится и сок плодов.

hüceyrə divarı | the cell wall | клеточная стенка
möhkəm sellülozadan ibarətdir | is made of tough cellulose | состоит из прочной целлюлозы
O, bitki hüceyrəsinin formasını saxlayır. | It keeps a plant cell in shape. | Она поддерживает форму клетки растения.

mitoxondri | a mitochondrion | митохондрия
qidadan enerji ayırır | releases energy from food | высвобождает энергию из пищи
Çox işləyən əzələlərdə onlar çoxdur. | Hard-working muscles have many. | Их много в активно работающих мышцах.

sitoplazma | the cytoplasm | цитоплазма
orqanoidlərin arasını doldurur | fills the space between organelles | заполняет место между органоидами
O, yarımmaye daxili mühitdir. | It is the cell’s jelly-like interior. | Это полужидкая внутренняя среда.
`,
  ),
  ...groups(
    'body-levels',
    2,
    `
Hüceyrələr | Cells | Клетки
neyron; eritrosit; leykosit | neuron; erythrocyte; leucocyte | нейрон; эритроцит; лейкоцит
Hüceyrə canlının ən kiçik quruluş vahididir. | A cell is the smallest unit of a living thing. | Клетка — наименьшая единица живого.

Orqanlar | Organs | Органы
qaraciyər; yarpaq; böyrək; mədə | liver; leaf; kidney; stomach | печень; лист; почка; желудок
Orqan bir neçə toxumadan qurulur və müəyyən iş görür. | An organ is built of several tissues and has its own job. | Орган состоит из нескольких тканей и выполняет свою работу.

Bütöv orqanizmlər | Whole organisms | Целые организмы
palıd; qarışqa; sərçə; qurbağa | oak; ant; sparrow; frog | дуб; муравей; воробей; лягушка
Orqanizm müstəqil yaşayan canlıdır. | An organism is a complete living thing. | Организм — самостоятельное живое существо.
`,
  ),
  ...sequences(
    'levels',
    3,
    `
Sadədən mürəkkəbə | From simple to complex | От простого к сложному
hüceyrə; toxuma; orqan; orqanlar sistemi; orqanizm | cell; tissue; organ; organ system; organism | клетка; ткань; орган; система органов; организм
Hər səviyyə özündən əvvəlkindən qurulur. | Each level is built from the one before. | Каждый уровень строится из предыдущего.
`,
  ),
  ...puzzles(
    'cell-clues',
    5,
    `
Hüceyrənin divarı və nüvəsi var, xloroplastı yoxdur. O haradan götürülə bilərdi? | A cell has a wall and a nucleus, but no chloroplasts. Where could it be from? | У клетки есть стенка и ядро, но нет хлоропластов. Откуда она может быть?
soğanın kökündən; insanın dərisindən; balığın əzələsindən; bakteriya koloniyasından | an onion root; human skin; a fish muscle; a colony of bacteria | из корня лука; из кожи человека; из мышцы рыбы; из колонии бактерий
Heyvan hüceyrəsində divar, bakteriyada nüvə olmur. Kök isə qaranlıqdadır, ona xloroplast lazım deyil. | Animal cells have no wall, and bacteria no nucleus. A root is in the dark and needs no chloroplasts. | У клеток животных нет стенки, у бактерий — ядра. А корню в темноте хлоропласты не нужны.

Fil niyə siçandan bu qədər böyükdür? | Why is an elephant so much bigger than a mouse? | Почему слон настолько больше мыши?
hüceyrələri daha çoxdur; hüceyrələri nəhəngdir; hüceyrələri divarlıdır; hüceyrələrinin içi boşdur | it has more cells; it has giant cells; its cells have walls; its cells are hollow | у него больше клеток; у него гигантские клетки; у его клеток есть стенки; его клетки полые
Onların hüceyrələri təxminən eyni ölçüdədir. Fərq hüceyrələrin sayındadır. | Their cells are about the same size. The difference is in how many there are. | Их клетки примерно одного размера. Разница — в числе клеток.
`,
  ),
  ...puzzles(
    'wilting-puzzles',
    4,
    `
Solmuş bitki sulanandan sonra dikəldi. Hüceyrənin hansı hissəsi su ilə doldu? | A wilted plant stands up again after watering. Which part of its cells filled with water? | Увядшее растение после полива выпрямилось. Какая часть клеток наполнилась водой?
vakuol; nüvə; xloroplast; mitoxondri | the vacuole; the nucleus; the chloroplast; the mitochondrion | вакуоль; ядро; хлоропласт; митохондрия
Dolu vakuol hüceyrə divarını içəridən sıxır və hüceyrə gərilir. | A full vacuole presses on the cell wall from inside and makes the cell firm. | Полная вакуоль давит на стенку изнутри, и клетка становится упругой.
`,
  ),
];

export const ECOSYSTEMS = [
  ...groups(
    'feeding-roles',
    2,
    `
İstehsalçılar | Producers | Производители
yonca; yaşıl yosun; fıstıq ağacı; günəbaxan | clover; green alga; beech; sunflower | клевер; зелёная водоросль; бук; подсолнечник
Onlar fotosintezlə üzvi maddə yaradır. | They make food by photosynthesis. | Они создают пищу путём фотосинтеза.

İstehlakçılar | Consumers | Потребители
çəyirtkə; çaqqal; durnabalığı; cüyür | grasshopper; jackal; pike; roe deer | кузнечик; шакал; щука; косуля
Onlar başqa canlıları yeyir. | They eat other living things. | Они поедают других живых существ.

Parçalayıcılar | Decomposers | Разрушители
kif göbələyi; çürümə bakteriyası; peyin göbələyi | mould; decay bacterium; dung fungus | плесень; бактерия гниения; гриб навозник
Onlar qalıqları mineral maddələrə çevirir. | They turn dead remains into minerals. | Они превращают остатки в минеральные вещества.
`,
  ),
  ...glossary(
    'plant-processes',
    1,
    `
fotosintez | photosynthesis | фотосинтез
işıqda qida maddəsinin yaranması | making food with light | образование пищи на свету
Bitki su və karbon qazı alır, oksigen buraxır. | A plant takes in water and carbon dioxide and gives off oxygen. | Растение берёт воду и углекислый газ, а выделяет кислород.

tozlanma | pollination | опыление
tozcuğun dişiciyə düşməsi | the transfer of pollen to a stigma | перенос пыльцы на пестик
Bunu həşəratlar və ya külək edir. | Insects or the wind do the carrying. | Её переносят насекомые или ветер.

cücərmə | germination | прорастание
toxumdan bitkinin çıxması | the sprouting of a seed | появление ростка из семени
Bunun üçün su, hava və istilik lazımdır. | It needs water, air and warmth. | Для него нужны вода, воздух и тепло.

transpirasiya | transpiration | транспирация
yarpaqdan suyun buxarlanması | the loss of water vapour from leaves | испарение воды листьями
O, bitkini sərinlədir və suyu yuxarı çəkir. | It cools the plant and draws water upwards. | Она охлаждает растение и тянет воду вверх.

xəzan | leaf fall | листопад
ağacın payızda çılpaqlaşması | the baring of trees in autumn | осеннее оголение деревьев
Beləcə ağac qışda su itirmir. | It saves the tree water in winter. | Так дерево бережёт воду зимой.
`,
  ),
  ...puzzles(
    'ecosystem-puzzles',
    5,
    `
Yaşıl bitki tam qaranlıqda hansı qazı udur? | Which gas does a green plant use up in total darkness? | Какой газ расходует зелёное растение в полной темноте?
oksigen; karbon qazı; azot; hidrogen | oxygen; carbon dioxide; nitrogen; hydrogen | кислород; углекислый газ; азот; водород
Qaranlıqda fotosintez dayanır, tənəffüs isə davam edir. | Photosynthesis stops in the dark, but respiration goes on. | В темноте фотосинтез прекращается, а дыхание продолжается.

Yarpağın yarısını folqa ilə örtüb bitkini bir neçə gün işıqda saxladılar. Nişasta harada olacaq? | Half a leaf is covered with foil, and the plant stands in light for several days. Where will there be starch? | Половину листа закрыли фольгой, и растение несколько дней стояло на свету. Где будет крахмал?
açıq yarıda; örtülü yarıda; hər iki yarıda bərabər; heç birində | in the bare half; in the covered half; equally in both; in neither | в открытой половине; в закрытой половине; в обеих поровну; нигде
Nişasta fotosintezlə yaranır, fotosintez isə yalnız işıq düşən yerdə gedir. | Starch comes from photosynthesis, which happens only where light falls. | Крахмал образуется при фотосинтезе, а он идёт только там, куда падает свет.

Yarpaq → tırtıl → sərçə → qırğı. Qırğılar çoxalsa, əvvəlcə nə gözlənilir? | Leaves → caterpillars → sparrows → hawks. If hawks multiply, what is likely to follow? | Листья → гусеницы → воробьи → ястребы. Что вероятнее, если ястребов станет больше?
tırtıllar çoxalar; tırtıllar azalar; sərçələr çoxalar; yarpaqlar çoxalar | more caterpillars; fewer caterpillars; more sparrows; more leaves | больше гусениц; меньше гусениц; больше воробьёв; больше листьев
Qırğılar sərçələri azaldır, onda tırtılları yeyən az olur. | More hawks leave fewer sparrows, so fewer caterpillars get eaten. | Ястребы сократят число воробьёв, и те съедят меньше гусениц.
`,
  ),
];

export const NUTRITION = [
  ...groups(
    'nutrients',
    2,
    `
Zülalla zəngin | Rich in protein | Богато белками
toyuq döşü; yumurta ağı; yağsız kəsmik; sıf balığı | chicken breast; egg white; low-fat curds; pike-perch | куриная грудка; яичный белок; нежирный творог; судак
Zülallar bədənin tikinti materialıdır. | Proteins are the body’s building material. | Белки — строительный материал тела.

Karbohidratla zəngin | Rich in carbohydrate | Богато углеводами
bal; kartof; düyü; mürəbbə | honey; potato; rice; jam | мёд; картофель; рис; варенье
Şəkər və nişasta tez enerji verir. | Sugar and starch give quick energy. | Сахар и крахмал быстро дают энергию.

Yağla zəngin | Rich in fat | Богато жирами
kərə yağı; zeytun yağı; mayonez | butter; olive oil; mayonnaise | сливочное масло; оливковое масло; майонез
Yağlar ən çox enerji verən qida maddəsidir. | Fats hold the most energy per gram. | Жиры дают больше всего энергии на грамм.
`,
  ),
];

export const SOIL = [
  ...glossary(
    'soil',
    2,
    `
humus | humus | перегной
torpağın çürümüş üzvi hissəsi | the decayed organic part of soil | перегнившая органическая часть почвы
O nə qədər çoxdursa, torpaq o qədər tünd olur. | The more there is, the darker the soil. | Чем его больше, тем темнее почва.

münbitlik | fertility | плодородие
torpağın bitkini qidalandırmaq qabiliyyəti | a soil’s ability to feed plants | способность почвы питать растения
Məhsul ondan asılıdır. | The harvest depends on it. | От него зависит урожай.

eroziya | erosion | эрозия
torpağı su və küləyin aparması | the removal of soil by water and wind | снос почвы водой и ветром
Bitki kökləri bunun qarşısını alır. | Plant roots hold it back. | Её сдерживают корни растений.

aşınma | weathering | выветривание
süxurun yerindəcə ovulub dağılması | the crumbling of rock where it lies | разрушение горной породы на месте
Çatlarda donan su daşı parçalayır. | Water freezing in cracks splits stone. | Вода, замерзая в трещинах, раскалывает камень.

suvarma | irrigation | орошение
tarlaya süni yolla su verilməsi | the artificial watering of fields | искусственный полив полей
Quraq Kür-Araz ovalığında onsuz əkin çətindir. | The dry Kura-Araz lowland depends on it. | Без него трудно в сухой Кура-Аразской низменности.

növbəli əkin | crop rotation | севооборот
tarlada bitkilərin ildən-ilə dəyişdirilməsi | changing a field’s crop from year to year | чередование культур на поле по годам
Beləcə torpaq gücdən düşmür. | It keeps the soil from wearing out. | Так почва не истощается.
`,
  ),
  ...puzzles(
    'soil-puzzles',
    5,
    `
Quru torpaq parçasını suya atdılar, qabarcıqlar çıxdı. Bu, torpaqda nəyin olduğunu göstərir? | A dry lump of soil gives off bubbles in water. What does this show it contains? | Сухой комок почвы бросили в воду, и пошли пузырьки. Что, судя по этому, есть в почве?
hava; duz; qum; gil | air; salt; sand; clay | воздух; соль; песок; глина
Su torpağın məsamələrinə dolur və oradakı havanı çıxarır. | Water fills the pores of the soil and pushes the air out. | Вода заполняет поры почвы и вытесняет из них воздух.

Mikroorqanizmlər qalıqları parçalamasa, torpaqda nə azalar? | If microbes stopped breaking down remains, what would the soil run short of? | Если микробы перестанут разлагать остатки, чего станет меньше в почве?
mineral duzlar; ölü yarpaqlar; qum dənələri; xırda daşlar | mineral salts; dead leaves; grains of sand; small stones | минеральных солей; опавших листьев; песчинок; мелких камней
Bitkilərin götürdüyü duzlar torpağa çürümə ilə qayıdır. | The salts that plants take up return to the soil through decay. | Соли, взятые растениями, возвращаются в почву при разложении.
`,
  ),
];
