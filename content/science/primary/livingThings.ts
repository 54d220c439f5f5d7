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
    `
Robot gəzir və danışır. O niyə canlı deyil? | A robot walks and talks. Why is it not alive? | Робот ходит и говорит. Почему он не живой?
o böyümür; o uçmur; o çox ağırdır; o üzmür | it does not grow; it does not fly; it is very heavy; it does not swim | он не растёт; он не летает; он очень тяжёлый; он не плавает
Hərəkət etmək azdır. Canlılar böyüyür və çoxalır. | Moving is not enough. Living things grow and have young. | Двигаться мало. Живое растёт и размножается.

Həm pişiyə, həm də gülə nə lazımdır? | What do both a cat and a flower need? | Что нужно и кошке, и цветку?
su; süd; dibçək; oyuncaq | water; milk; a pot; a toy | вода; молоко; горшок; игрушка
İkisi də canlıdır. Canlılar susuz yaşaya bilmir. | Both are alive, and living things cannot do without water. | Оба живые, а живое не может без воды.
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
canavar; tülkü; ayı; kirpi; dələ; şir | wolf; fox; bear; hedgehog; squirrel; lion | волк; лиса; медведь; ёж; белка; лев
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
    `
Hansı lobya toxumu cücərəcək? | Which bean seed will sprout? | Какое семя фасоли прорастёт?
isti yerdə, nəm; isti yerdə, quru; dondurucuda, nəm; dondurucuda, quru | warm and damp; warm and dry; frozen and damp; frozen and dry | влажное в тепле; сухое в тепле; влажное на морозе; сухое на морозе
Toxuma həm su, həm də istilik lazımdır. | A seed needs both water and warmth. | Семени нужны и вода, и тепло.

Gülü suladılar, amma şkafda saxladılar. O saraldı. Ona nə çatmadı? | A plant was watered but kept in a cupboard. It turned yellow. What did it lack? | Цветок поливали, но держали в шкафу. Он пожелтел. Чего ему не хватило?
işıq; su; torpaq; külək | light; water; soil; wind | света; воды; почвы; ветра
Yarpaqlar yalnız işıqda yaşıl qalır və qida hazırlayır. | Leaves stay green and make food only in light. | Листья остаются зелёными и создают пищу только на свету.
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
Doğulduğu gün ayağa durur. | It stands up on the day it is born. | Он встаёт на ноги в день рождения.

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
    `
Buğda → siçan → bayquş. Bayquşlar yox olsa, əvvəlcə nə baş verər? | Wheat → mouse → owl. What happens first if the owls disappear? | Пшеница → мышь → сова. Что случится сначала, если совы исчезнут?
siçan çoxalar; siçan azalar; buğda çoxalar; heç nə dəyişməz | more mice; fewer mice; more wheat; nothing changes | мышей станет больше; мышей станет меньше; пшеницы станет больше; ничего не изменится
Siçanları ovlayan olmaz, onlar çoxalıb daha çox buğda yeyər. | With no hunter the mice multiply and eat more wheat. | Без охотника мыши размножатся и съедят больше пшеницы.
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
dələ; ağacdələn; porsuq; vaşaq | squirrel; woodpecker; badger; lynx | белка; дятел; барсук; рысь
Ağaclar onlara yem və sığınacaq verir. | Trees give them food and shelter. | Лес даёт им пищу и укрытие.

Tundra heyvanları | Tundra animals | Животные тундры
şimal maralı; şimal tülküsü; lemminq | reindeer; Arctic fox; lemming | северный олень; песец; лемминг
Sıx xəz onları şaxtadan qoruyur. | Dense fur protects them from frost. | Густой мех защищает их от мороза.

Savanna heyvanları | Savanna animals | Животные саванны
zebr; zürafə; şir | zebra; giraffe; lion | зебра; жираф; лев
Onlar Afrikanın isti, otlu düzlərində yaşayır. | They live on the hot, grassy plains of Africa. | Они живут на жарких травянистых равнинах Африки.
`,
  ),
];
