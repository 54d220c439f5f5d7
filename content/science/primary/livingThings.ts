import { animalGroups, ASK, glossary, groups, puzzles, roles, sequences } from '../builders';

export const LIVING_AND_NOT = [
  ...groups(
    'living',
    1,
    `
Canlılar | Living things | Живая природа
pişik; ağac; kəpənək; balıq; göbələk | cat; tree; butterfly; fish; mushroom | кошка; дерево; бабочка; рыба; гриб
Canlılar qidalanır, böyüyür və çoxalır. | Living things feed, grow and have young. | Живое питается, растёт и размножается.

Cansız təbiət | Non-living nature | Неживая природа
daş; bulud; Günəş; qar; qum | stone; cloud; the Sun; snow; sand | камень; облако; Солнце; снег; песок
Bunlar canlı deyil və onları insan düzəltməyib. | These are not alive, and nobody made them. | Это не живое и не сделано человеком.

İnsanın düzəltdikləri | Made by people | Сделано человеком
masa; kitab; avtomobil; kukla; qaşıq | table; book; car; doll; spoon | стол; книга; машина; кукла; ложка
Bunlar təbiətdə öz-özünə yaranmır. | These do not appear in nature by themselves. | Такое не появляется в природе само.
`,
  ),
  ...puzzles(
    'living-puzzles',
    5,
    `
Robot gəzir və danışır. O niyə canlı deyil? | A robot walks and talks. Why is it not alive? | Робот ходит и говорит. Почему он не живой?
o böyümür; o uçmur; o çox ağırdır; o üzmür | it does not grow; it does not fly; it is very heavy; it does not swim | он не растёт; он не летает; он очень тяжёлый; он не плавает
Təkcə hərəkət kifayət deyil. Canlılar böyüyür və çoxalır. | Moving is not enough. Living things grow and have young. | Одного движения мало. Живое растёт и размножается.

Həm pişiyə, həm də gülə nə lazımdır? | What do both a cat and a flower need? | Что нужно и кошке, и цветку?
su; süd; dibçək; oyuncaq | water; milk; a pot; a toy | вода; молоко; горшок; игрушка
İkisi də canlıdır. Canlılar susuz yaşaya bilmir. | Both are alive, and living things cannot do without water. | Оба живые, а живое не может без воды.

Hansı əşya əvvəllər canlının bir hissəsi olub? | Which was once part of a living thing? | Что раньше было частью живого?
taxta qaşıq; şüşə stəkan; dəmir mismar; daş pillə | a wooden spoon; a glass cup; an iron nail; a stone doorstep | деревянная ложка; стеклянная банка; железный гвоздь; каменная ступенька
Taxtanı ağacdan alırlar, ağac isə canlıdır. | Wood comes from a tree, and a tree is alive. | Древесину дают деревья, а дерево — живое.

Bulud hərəkət edir. Bəs o niyə canlı deyil? | A cloud moves. So why is it not alive? | Облако движется. Почему же оно не живое?
o qidalanmır; o danışmır; onun ayağı yoxdur; onun gözü yoxdur | it does not feed; it does not talk; it has no legs; it has no eyes | оно не питается; оно не говорит; у него нет ног; у него нет глаз
Ağac da danışmır, onun da ayağı və gözü yoxdur. Amma bütün canlılar qidalanır. | A tree has no voice, legs or eyes either. But every living thing feeds. | У дерева тоже нет голоса, ног и глаз. Но всё живое питается.
`,
  ),
  ...puzzles(
    'living-riddles',
    4,
    `
Hansı yerimir, amma canlıdır? | Which cannot walk, but is alive? | Что не ходит, но живое?
qızılgül kolu; çay daşı; qar adamı; oyuncaq ayı | a rose bush; a pebble; a snowman; a teddy bear | куст розы; речной камень; снеговик; плюшевый мишка
Bitkilər yerimir, amma su içir və böyüyür. | Plants do not walk, but they take in water and grow. | Растения не ходят, но пьют воду и растут.

Hansı bir ildən sonra daha böyük olacaq? | Which will be bigger in a year? | Кто или что через год станет больше?
pişik balası; oyuncaq pişik; rezin top; kərpic | a kitten; a toy cat; a ball; a brick | котёнок; плюшевый кот; мяч; кирпич
Pişik balası canlıdır, ona görə böyüyür. | A kitten is alive, so it grows. | Котёнок живой, поэтому он растёт.
`,
  ),
];

export const FAMILIAR_ANIMALS = [
  ...animalGroups(
    'tame',
    1,
    `
Ev heyvanları | Farm animals | Домашние животные
inək; qoyun; at; toyuq; keçi; eşşək | cow; sheep; horse; hen; goat; donkey | корова; овца; лошадь; курица; коза; осёл
Onları insanlar saxlayır və yemləyir. | People keep them and feed them. | Их держат и кормят люди.

Vəhşi heyvanlar | Wild animals | Дикие животные
canavar; tülkü; ayı; kirpi; sincab; şir | wolf; fox; bear; hedgehog; squirrel; lion | волк; лиса; медведь; ёж; белка; лев
Onlar yemi və yuvanı özləri tapır. | They find their own food and shelter. | Они сами находят еду и жильё.
`,
  ),
  ...roles(
    'animal-habits',
    2,
    ASK.animal,
    `
arı | a bee | пчела
bal hazırlayır | makes honey | делает мёд
Bunun üçün çiçəklərdən şirə yığır. | It gathers sweet nectar from flowers. | Для этого она собирает нектар с цветов.

hörümçək | a spider | паук
tor qurur | spins a web | плетёт паутину
Torla milçək tutur. | The web catches flies. | В паутину попадают мухи.

fil | an elephant | слон
xortumla su götürür | takes up water with a trunk | набирает воду хоботом
Xortum onun uzun burnudur. | The trunk is its long nose. | Хобот — его длинный нос.

tısbağa | a tortoise | черепаха
çanağında gizlənir | hides in its shell | прячется в панцирь
Bərk çanaq onu qoruyur. | The hard shell keeps it safe. | Твёрдый панцирь её защищает.

kenquru | a kangaroo | кенгуру
balasını kisədə gəzdirir | carries its baby in a pouch | носит детёныша в сумке
Balası çox kiçik doğulur. | The baby is born very small. | Детёныш рождается крошечным.

ağacdələn | a woodpecker | дятел
dimdiyi ilə ağacı döyür | taps trees with its beak | стучит клювом по дереву
Qabığın altında həşərat axtarır. | It looks for insects under the bark. | Он ищет насекомых под корой.

dəvə | a camel | верблюд
hürgücündə piy saxlayır | stores fat in a hump | запасает жир в горбу
Səhrada yem az olur. | Food is scarce in the desert. | В пустыне мало еды.
`,
  ),
  ...puzzles(
    'animal-puzzles',
    5,
    `
Tısbağa çanağına girir, kirpi yumrulanır. Niyə? | A tortoise pulls into its shell, and a hedgehog curls up. Why? | Черепаха уходит в панцирь, а ёж сворачивается. Зачем?
qorunmaq üçün; yem tapmaq üçün; tez qaçmaq üçün; üzmək üçün | to stay safe; to find food; to run faster; to swim | чтобы спастись; чтобы найти еду; чтобы убежать; чтобы плавать
Düşmən bərk çanağı və iti iynələri dişləyə bilmir. | An enemy cannot bite through a hard shell or sharp spines. | Врагу не прокусить твёрдый панцирь и острые иголки.

Quşun ayaqları avara oxşayır. O, yemini harada axtarır? | A bird has feet like paddles. Where does it look for food? | У птицы лапы как вёсла. Где она ищет еду?
göldə; ağacda; səhrada; damda | on a pond; in a tree; in a desert; on a roof | в пруду; на дереве; в пустыне; на крыше
Belə ayaqlarla üzmək rahatdır. Ördəyin ayaqları da belədir. | Such feet are good for swimming. A duck has them. | Такими лапами удобно грести. Они есть у утки.
`,
  ),
];

export const GARDEN = [
  ...groups(
    'garden',
    1,
    `
Meyvələr | Fruit | Фрукты
alma; armud; nar; ərik | apple; pear; pomegranate; apricot | яблоко; груша; гранат; абрикос
Bu meyvələr bağda, ağacda yetişir. | These ripen on trees in an orchard. | Они зреют в саду на деревьях.

Tərəvəzlər | Vegetables | Овощи
kök; kələm; soğan; kartof | carrot; cabbage; onion; potato | морковь; капуста; лук; картофель
Tərəvəzləri ləklərdə becərirlər. | Vegetables are grown in garden beds. | Овощи выращивают на грядках.

Güllər | Flowers | Цветы
qızılgül; lalə; çobanyastığı; bənövşə | rose; poppy; daisy; violet | роза; мак; ромашка; фиалка
Onları gözəl ləçəklərindən tanıyırıq. | We know them by their pretty petals. | Их узнают по красивым лепесткам.

Bağ alətləri | Garden tools | Садовые инструменты
bel; dırmıq; suçiləyən | spade; rake; watering can | лопата; грабли; лейка
Onlarla bitkilərə qulluq edirik. | We use them to care for plants. | С их помощью ухаживают за растениями.
`,
  ),
];

export const PLANT_PARTS = [
  ...roles(
    'plant-parts',
    1,
    'Bitkinin hansı hissəsi {1}? | Which part of a plant {1}? | Какая часть растения {1}?',
    `
kök | the root | корень
torpaqdan su çəkir | takes water from the soil | всасывает воду из почвы
O həm də bitkini torpaqda saxlayır. | It also holds the plant in the ground. | А ещё он держит растение в земле.

gövdə | the stem | стебель
budaqları və yarpaqları saxlayır | holds up the branches and leaves | держит ветки и листья
Su onun içi ilə yuxarı qalxır. | Water rises inside it. | По нему вода поднимается вверх.

yarpaq | the leaf | лист
işıqda qida hazırlayır | makes food in sunlight | создаёт пищу на свету
Ona görə bitki qaranlıqda solur. | That is why a plant fades in the dark. | Поэтому в темноте растение чахнет.

çiçək | the flower | цветок
ləçəkləri ilə arıları cəlb edir | attracts bees with its petals | привлекает пчёл лепестками
Arılar tozcuq daşıyır, sonra meyvə yaranır. | Bees bring pollen, and then a fruit forms. | Пчёлы приносят пыльцу, и появляется плод.

meyvə | the fruit | плод
yetişən toxumları içində saxlayır | keeps ripening seeds inside | хранит внутри зреющие семена
Almanı kəssən, toxumlarını görərsən. | Cut an apple and you will see them. | Разрежь яблоко — и увидишь их.

toxum | the seed | семя
əkiləndə cücərir | sprouts when it is sown | прорастает после посева
Onun içində balaca bitki gizlənib. | A tiny plant is hidden inside it. | В нём спрятано крошечное растение.
`,
  ),
  ...groups(
    'plant-forms',
    2,
    `
Ağaclar | Trees | Деревья
qovaq; küknar; ağcaqayın; tozağacı | poplar; spruce; maple; birch | тополь; ель; клён; берёза
Ağacın bir yoğun gövdəsi olur. | A tree has one thick trunk. | У дерева один толстый ствол.

Kollar | Shrubs | Кустарники
itburnu; qarağat; böyürtkən; zirinc | dog rose; currant; blackberry; barberry | шиповник; смородина; ежевика; барбарис
Kolun bir neçə nazik, bərk gövdəsi olur. | A shrub has several thin, woody stems. | У кустарника несколько тонких твёрдых стеблей.

Otlar | Soft-stemmed plants | Травы
nanə; buğda; yonca; zəncirotu | mint; wheat; clover; dandelion | мята; пшеница; клевер; одуванчик
Otların gövdəsi yumşaq və yaşıl olur. | Their stems are soft and green. | У трав мягкие зелёные стебли.
`,
  ),
  ...puzzles(
    'plant-puzzles',
    5,
    `
Hansı lobya toxumu cücərəcək? | Which bean seed will sprout? | Какое семя фасоли прорастёт?
istidəki nəm toxum; istidəki quru toxum; şaxtadakı nəm toxum; şaxtadakı quru toxum | warm and damp; warm and dry; frozen and damp; frozen and dry | влажное в тепле; сухое в тепле; влажное на морозе; сухое на морозе
Toxuma həm su, həm də istilik lazımdır. | A seed needs both water and warmth. | Семени нужны и вода, и тепло.

Gülü suladılar, amma şkafda saxladılar. O saraldı. Ona nə çatmadı? | A plant was watered but kept in a cupboard. It turned yellow. What did it lack? | Цветок поливали, но держали в шкафу. Он пожелтел. Чего ему не хватило?
işıq; su; torpaq; külək | light; water; soil; wind | света; воды; почвы; ветра
Yarpaqlar yalnız işıqda yaşıl qalır və qida hazırlayır. | Leaves stay green and make food only in light. | Листья остаются зелёными и создают пищу только на свету.

Alma ağacının bütün çiçəklərini şaxta vurdu. Bu il nə olmayacaq? | Frost killed all the flowers on an apple tree. What will it lack this year? | Мороз погубил все цветки яблони. Чего на ней не будет в этом году?
meyvə; yarpaq; budaq; kök | fruit; leaves; branches; roots | плодов; листьев; веток; корней
Alma çiçəyin yerində yaranır. Çiçək yoxdursa, alma da olmaz. | An apple forms where a flower was. No flowers means no apples. | Яблоко вырастает на месте цветка. Нет цветков — нет и яблок.

Ağ gülü mavi suya qoydular. Ləçəklər niyə mavi oldu? | A white flower stood in blue water. Why did its petals turn blue? | Белый цветок поставили в синюю воду. Почему лепестки посинели?
su gövdə ilə qalxdı; gül soyuqdan üşüdü; gülə işıq çatmadı; gül tez qocaldı | water rose up the stem; the flower got too cold; it had too little light; the flower grew old | вода поднялась по стеблю; цветку стало очень холодно; ему не хватило света; цветок состарился
Gövdə suyu ləçəklərə çatdırır, boya da onunla birlikdə qalxır. | The stem carries water to the petals, and the dye goes with it. | Стебель несёт воду к лепесткам, а вместе с ней и краску.
`,
  ),
  ...puzzles(
    'plant-riddles',
    4,
    `
Zəncirotunun toxumunda niyə yüngül tükcüklər var? | Why does a dandelion seed have light fluff? | Зачем семени одуванчика лёгкие пушинки?
küləklə uçmaq üçün; isinmək üçün; arı çağırmaq üçün; suya batmaq üçün | to ride the wind; to keep warm; to call the bees; to sink in water | чтобы лететь по ветру; чтобы греться; чтобы приманивать пчёл; чтобы тонуть в воде
Külək toxumu uzağa aparır, orada yeni bitki bitir. | The wind carries the seed away, and a new plant grows there. | Ветер уносит семя далеко, и там вырастает новое растение.

Alaq otunun yarpaqlarını qopardılar, o yenə bitdi. Torpaqda nə qalmışdı? | A weed’s leaves were torn off, but it grew back. What had stayed in the soil? | У сорняка оборвали листья, но он вырос снова. Что осталось в земле?
kökü; çiçəyi; ləçəyi; tozcuğu | its root; its flower; its petal; its pollen | корень; цветок; лепесток; пыльца
Kökdə qida ehtiyatı var, ondan təzə yarpaqlar çıxır. | The root stores food, and new leaves grow from it. | В корне есть запас пищи, и от него растут новые листья.
`,
  ),
];

export const ANIMAL_KINDS = [
  ...animalGroups(
    'animal-kinds',
    1,
    `
Quşlar | Birds | Птицы
sərçə; qartal; göyərçin; bayquş; pinqvin | sparrow; eagle; pigeon; owl; penguin | воробей; орёл; голубь; сова; пингвин
Quşların bədəni lələklə örtülüdür. | Birds are covered in feathers. | Тело птиц покрыто перьями.

Balıqlar | Fish | Рыбы
nərə; sazan; akula; qızılbalıq | sturgeon; carp; shark; salmon | осётр; сазан; акула; лосось
Balıqların üzgəcləri və qəlsəmələri var. | Fish have fins and gills. | У рыб есть плавники и жабры.

Həşəratlar | Insects | Насекомые
qarışqa; milçək; çəyirtkə; ağcaqanad; parabüzən | ant; fly; grasshopper; mosquito; ladybird | муравей; муха; кузнечик; комар; божья коровка
Həşəratların altı ayağı var. | Insects have six legs. | У насекомых шесть ног.

Məməlilər | Mammals | Звери
dovşan; maral; pələng; siçan; yarasa | hare; deer; tiger; mouse; bat | заяц; олень; тигр; мышь; летучая мышь
Onlar balalarını südlə bəsləyir. | They feed their young on milk. | Они кормят детёнышей молоком.
`,
  ),
  ...glossary(
    'young-animals',
    2,
    `
buzov | a calf | телёнок
inəyin balası | a baby cow | детёныш коровы
Böyüyəndə inək və ya buğa olur. | It grows into a cow or a bull. | Он вырастет коровой или быком.

quzu | a lamb | ягнёнок
qoyunun balası | a baby sheep | детёныш овцы
Əvvəlcə süd əmir, sonra ot yeyir. | It drinks milk first and eats grass later. | Сначала он пьёт молоко, потом ест траву.

dayça | a foal | жеребёнок
atın balası | a baby horse | детёныш лошади
Doğulduğu gün ayağa durur. | It stands up on the day it is born. | Он встаёт на ноги в первый же день.

küçük | a puppy | щенок
itin balası | a baby dog | детёныш собаки
Gözləri yumulu doğulur. | It is born with its eyes shut. | Он рождается с закрытыми глазами.

çömçəquyruq | a tadpole | головастик
qurbağanın sürfəsi | a baby frog with a tail | личинка лягушки
Suda yaşayır, sonra ayaqları çıxır. | It lives in water and later grows legs. | Он живёт в воде, потом у него растут лапки.

tırtıl | a caterpillar | гусеница
kəpənəyin sürfəsi | the larva of a butterfly | личинка бабочки
Yarpaq yeyir, sonra pupa çevrilir. | It eats leaves, then becomes a pupa. | Она ест листья, а потом становится куколкой.
`,
  ),
  ...sequences(
    'growing-up',
    3,
    `
Kəpənəyin inkişafı | How a butterfly grows | Развитие бабочки
yumurta; tırtıl; pup; kəpənək | egg; caterpillar; pupa; butterfly | яйцо; гусеница; куколка; бабочка
Tırtıl yeyib böyüyür, pupun içində isə qanadlar yaranır. | The caterpillar feeds, and wings form inside the pupa. | Гусеница ест и растёт, а в куколке появляются крылья.

Lobyanı əkirik | We plant a bean | Сажаем фасоль
toxum; cücərti; çiçək; meyvə | seed; sprout; flower; pod | семя; росток; цветок; плод
Meyvə çiçəyin yerində yaranır. | A pod forms where a flower was. | Плод появляется на месте цветка.
`,
  ),
  ...puzzles(
    'animal-kind-puzzles',
    5,
    `
Heyvan uçur və balasına süd verir. O hansı qrupdandır? | An animal flies and feeds its young on milk. Which group is it in? | Животное летает и кормит детёнышей молоком. Из какой оно группы?
məməlilər; quşlar; həşəratlar; balıqlar | mammals; birds; insects; fish | звери; птицы; насекомые; рыбы
Balasına yalnız məməlilər süd verir. Bu, yarasadır. | Only mammals feed their young on milk. This one is a bat. | Молоком кормят только звери. Это летучая мышь.

Bütün quşlar haqqında nə demək olar? | What is true of all birds? | Что верно для всех птиц?
lələkləri var; uça bilirlər; üzə bilirlər; ağacda yaşayırlar | they have feathers; they can fly; they can swim; they all nest in trees | у них есть перья; они умеют летать; они умеют плавать; они живут на деревьях
Pinqvin uçmur, sərçə üzmür. Lələk isə hər quşda var. | A penguin cannot fly and a sparrow cannot swim. But every bird has feathers. | Пингвин не летает, воробей не плавает. А перья есть у каждой птицы.

Hörümçək niyə həşərat deyil? | Why is a spider not an insect? | Почему паук — не насекомое?
səkkiz ayağı var; altı ayağı var; çox balacadır; milçək ovlayır | it has eight legs; it has six legs; it is far too small; it catches flies | у него восемь ног; у него шесть ног; он слишком маленький; он ловит мух
Həşəratın altı ayağı olur, hörümçəyin isə səkkiz. | An insect has six legs, but a spider has eight. | У насекомого шесть ног, а у паука восемь.
`,
  ),
  ...puzzles(
    'animal-kind-riddles',
    4,
    `
Bağda bütün tırtıllar yox olsa, sonra kim azalar? | If all the caterpillars in a garden vanished, what would there later be fewer of? | Если в саду исчезнут все гусеницы, кого потом станет меньше?
kəpənəklər; ilbizlər; soxulcanlar; bal arıları | butterflies; snails; earthworms; honeybees | бабочек; улиток; червей; пчёл
Hər kəpənək əvvəlcə tırtıl olur. | Every butterfly starts out as a caterpillar. | Каждая бабочка сначала бывает гусеницей.
`,
  ),
];

export const FOOD_CHAINS = [
  ...animalGroups(
    'diets',
    2,
    `
Otyeyənlər | Plant eaters | Растительноядные
ceyran; zürafə; zebr; dovşan; inək | gazelle; giraffe; zebra; hare; cow | джейран; жираф; зебра; заяц; корова
Onlar ot və yarpaqla qidalanır. | They feed on grass and leaves. | Они питаются травой и листьями.

Yırtıcılar | Predators | Хищники
bəbir; qartal; timsah; vaşaq; akula | leopard; eagle; crocodile; lynx; shark | леопард; орёл; крокодил; рысь; акула
Onlar başqa heyvanları ovlayır. | They hunt other animals. | Они охотятся на других животных.
`,
  ),
  ...sequences(
    'food-chains',
    3,
    `
Tarlada qida zənciri | A food chain in a field | Цепь питания в поле
buğda; siçan; ilan; qartal | wheat; mouse; snake; eagle | пшеница; мышь; змея; орёл
Zəncir bitki ilə başlayır, hər kəs özündən əvvəlkini yeyir. | A chain starts with a plant, and each link eats the one before. | Цепь начинается с растения, и каждый ест предыдущего.

Çəməndə qida zənciri | A food chain in a meadow | Цепь питания на лугу
ot; çəyirtkə; qurbağa; leylək | grass; grasshopper; frog; stork | трава; кузнечик; лягушка; аист
Ox qidadan onu yeyənə doğru yönəlir. | An arrow points from the food to its eater. | Стрелка идёт от пищи к тому, кто её ест.
`,
  ),
  ...puzzles(
    'food-chain-puzzles',
    5,
    `
Buğda → siçan → bayquş. Bayquşlar yox olsa, əvvəlcə nə baş verər? | Wheat → mouse → owl. What happens first if the owls disappear? | Пшеница → мышь → сова. Что случится сначала, если совы исчезнут?
siçan çoxalar; siçan azalar; buğda çoxalar; heç nə dəyişməz | more mice; fewer mice; more wheat; nothing changes | мышей станет больше; мышей станет меньше; пшеницы станет больше; ничего не изменится
Siçanları ovlayan olmaz, onlar çoxalıb daha çox buğda yeyər. | With no hunter the mice multiply and eat more wheat. | Без охотника мыши размножатся и съедят больше пшеницы.

Canavar ot yemir. Bəs ot qurusa, o niyə ac qalar? | A wolf eats no grass. So why would it go hungry if the grass died? | Волк не ест траву. Почему же он останется голодным, если трава погибнет?
ovu azalar; ovu çoxalar; dişləri kütləşər; iy bilməz | its prey would starve; its prey would multiply; its teeth would be blunt; it could not smell | добычи станет меньше; добычи станет больше; у него затупятся зубы; он потеряет нюх
Canavar ot yeyən heyvanları ovlayır. Ot olmasa, onlar da olmaz. | A wolf hunts plant eaters. Without grass they would be gone too. | Волк охотится на травоядных. Не будет травы — не станет и их.

Kəllədə uzun, iti köpək dişləri var. Bu heyvan, çox güman, nə yeyirdi? | A skull has long, sharp fangs. What did the animal most likely eat? | В черепе длинные острые клыки. Чем, скорее всего, питался этот зверь?
ət; ot; dən; yarpaq | meat; grass; grain; leaves | мясом; травой; зерном; листьями
İti dişlər ovu tutmaq üçündür. Otu isə yastı dişlərlə üyüdürlər. | Fangs are for gripping prey. Plants are ground with flat teeth. | Клыками хватают добычу. А растения перетирают плоскими зубами.
`,
  ),
];

export const VERTEBRATES = [
  ...animalGroups(
    'vertebrates',
    1,
    `
Məməlilər | Mammals | Млекопитающие
delfin; balina; suiti; köstəbək | dolphin; whale; seal; mole | дельфин; кит; тюлень; крот
Onlar hava ilə nəfəs alır, balalarını südlə bəsləyir. | They breathe air and feed their young on milk. | Они дышат воздухом и кормят детёнышей молоком.

Sürünənlər | Reptiles | Пресмыкающиеся
kərtənkələ; gürzə; timsah; tısbağa | lizard; viper; crocodile; tortoise | ящерица; гюрза; крокодил; черепаха
Onların dərisi quru və pulcuqludur. | Their skin is dry and scaly. | Их кожа сухая и покрыта чешуёй или щитками.

Suda-quruda yaşayanlar | Amphibians | Земноводные
göl qurbağası; quru qurbağası; triton | frog; toad; newt | лягушка; жаба; тритон
Dəriləri çılpaqdır, sürfələri suda böyüyür. | Their skin is bare, and their larvae grow in water. | Их кожа голая, а личинки растут в воде.

Quşlar | Birds | Птицы
dəvəquşu; flaminqo; qaranquş; turac | ostrich; flamingo; swallow; francolin | страус; фламинго; ласточка; турач
Quşların lələyi və dimdiyi var. | Birds have feathers and a beak. | У птиц есть перья и клюв.
`,
  ),
  ...roles(
    'adaptations',
    2,
    'Hansı uyğunlaşma {1}? | Which feature {1}? | Какое приспособление {1}?',
    `
qalın piy qatı | thick blubber | толстый слой жира
buzlu suda istini saxlayır | keeps heat in icy water | бережёт тепло в ледяной воде
Piy istiliyi pis keçirir. | Fat lets little heat through. | Жир плохо пропускает тепло.

barmaqarası pərdə | webbing between the toes | перепонка на лапах
suyu avar kimi itələyir | pushes water like an oar | толкает воду, как весло
Ördək buna görə yaxşı üzür. | That is why a duck swims well. | Поэтому утка хорошо плавает.

ağ xəz rəngi | white fur colour | белый цвет меха
qarda gizlənməyə kömək edir | helps to hide in snow | помогает прятаться на снегу
Ağ heyvanı qarda görmək çətindir. | A white animal is hard to spot there. | Белого зверя там трудно заметить.

uzun boyun | a long neck | длинная шея
hündür budaqlara çatmağa kömək edir | helps to reach high branches | помогает достать высокие ветки
Zürafə başqalarının çatmadığı yarpaqları yeyir. | A giraffe eats leaves that others cannot reach. | Жираф ест листья, недоступные другим.

iynəli örtük | a coat of spines | покров из иголок
hücum edən düşmənə batır | pricks an attacker | колет нападающего
Kirpi təhlükə zamanı yumaq kimi bükülür. | A hedgehog curls up when in danger. | В опасности ёж сворачивается в клубок.

qarmaqlı dimdik | a hooked beak | крючковатый клюв
ovu parçalayır | tears up prey | разрывает добычу
Yırtıcı quşların dişi yoxdur. | Birds of prey have no teeth. | У хищных птиц нет зубов.
`,
  ),
  ...puzzles(
    'vertebrate-puzzles',
    5,
    `
Delfin niyə tez-tez suyun üzünə çıxır? | Why does a dolphin keep coming up to the surface? | Зачем дельфин то и дело всплывает?
nəfəs almaq üçün; su içmək üçün; günəşdə isinmək üçün; qurulanmaq üçün | to breathe air; to drink water; to warm up in the sun; to dry off | чтобы вдохнуть; чтобы попить; чтобы погреться; чтобы обсохнуть
Delfin məməlidir: onun qəlsəməsi yox, ağciyəri var. | A dolphin is a mammal: it has lungs, not gills. | Дельфин — млекопитающее: у него лёгкие, а не жабры.

Heyvanın dərisi quru və pulcuqludur, o, quruda yumurta qoyur, lələyi yoxdur. O hansı qrupdandır? | An animal has dry scales and no feathers, and lays eggs on land. Which group is it in? | У животного сухая чешуя, нет перьев, а яйца оно откладывает на суше. Из какой оно группы?
sürünənlər; balıqlar; suda-quruda yaşayanlar; quşlar | reptiles; fish; amphibians; birds | пресмыкающиеся; рыбы; земноводные; птицы
Balıq suda kürü tökür, qurbağanın pulcuğu yoxdur, quşun isə lələyi var. | Fish spawn in water, amphibians have no scales, and birds have feathers. | Рыбы мечут икру в воде, у земноводных нет чешуи, а у птиц есть перья.
`,
  ),
  ...puzzles(
    'vertebrate-riddles',
    4,
    `
Kərtənkələ səhərlər niyə isti daşın üstündə uzanır? | Why does a lizard lie on a warm stone in the morning? | Зачем ящерица утром лежит на тёплом камне?
isinmək üçün; gizlənmək üçün; su toplamaq üçün; qaralmaq üçün | to warm up; to hide; to collect water; to get a tan | чтобы согреться; чтобы спрятаться; чтобы собрать воду; чтобы загореть
Sürünənlər istiliyi ətrafdan alır. Soyuqda onlar ləng olur. | Reptiles get their heat from outside, and are slow when cold. | Пресмыкающиеся получают тепло извне, а в холоде они вялые.

Meşədəki bütün gölməçələr qurudu. Kim artıq çoxala bilməz? | All the ponds in a wood have dried up. Which animal can no longer breed? | В лесу высохли все пруды. Кто больше не сможет размножаться?
qurbağa; kərtənkələ; kirpi; bayquş | frog; lizard; hedgehog; owl | лягушка; ящерица; ёж; сова
Qurbağa kürüsünü suya tökür, çömçəquyruqlar da suda böyüyür. | A frog lays its eggs in water, and its tadpoles grow there. | Лягушка откладывает икру в воду, там же растут головастики.
`,
  ),
];

export const HABITATS = [
  ...animalGroups(
    'habitats',
    2,
    `
Səhra heyvanları | Desert animals | Животные пустыни
dəvə; fenek tülküsü; ərəbdovşanı | camel; fennec fox; jerboa | верблюд; лисица фенек; тушканчик
Onlar çox az su ilə yaşaya bilir. | They can live on very little water. | Им хватает очень малого количества воды.

Meşə heyvanları | Forest animals | Животные леса
sincab; ağacdələn; porsuq; vaşaq | squirrel; woodpecker; badger; lynx | белка; дятел; барсук; рысь
Ağaclar onlara yem və sığınacaq verir. | Trees give them food and shelter. | Лес даёт им пищу и укрытие.

Tundra heyvanları | Tundra animals | Животные тундры
müşk öküzü; şimal tülküsü; lemminq | musk ox; Arctic fox; lemming | овцебык; песец; лемминг
Sıx xəz onları şaxtadan qoruyur. | Dense fur protects them from frost. | Густой мех защищает их от мороза.

Savanna heyvanları | Savanna animals | Животные саванны
zebr; zürafə; şir | zebra; giraffe; lion | зебра; жираф; лев
Onlar Afrikanın isti, otlu düzlərində yaşayır. | They live on the hot, grassy plains of Africa. | Они живут на жарких травянистых равнинах Африки.
`,
  ),
  ...puzzles(
    'habitat-puzzles',
    5,
    `
Səhra tülküsü fenekin iri qulaqları ona istidə necə kömək edir? | How do a fennec fox’s huge ears help it in the desert heat? | Как огромные уши помогают фенеку в жару?
istiliyi xaric edir; su ehtiyatı saxlayır; piy toplayır; bədəni qızdırır | they give off heat; they store water; they store up fat; they keep it warm | отдают лишнее тепло; запасают воду; накапливают жир; согревают всё тело
İri qulaqlardan axan qan soyuyur. Şimal tülküsünün qulaqları isə istini saxlamaq üçün balacadır. | Blood cools as it flows through big ears. An Arctic fox has small ones, to save heat. | В больших ушах кровь остывает. А у песца уши маленькие, чтобы беречь тепло.
`,
  ),
];
