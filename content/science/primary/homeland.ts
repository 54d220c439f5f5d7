import { ASK, glossary, groups, puzzles, roles } from '../builders';

export const FINDING_THE_WAY = [
  ...glossary(
    'landforms',
    1,
    `
ada | an island | остров
hər tərəfdən su ilə əhatələnmiş quru | land with water all round it | суша, окружённая водой со всех сторон
Ora körpü ilə və ya gəmi ilə gedirlər. | It takes a boat or a bridge to get there. | Туда попадают по мосту или на лодке.

yarımada | a peninsula | полуостров
üç tərəfi su olan quru | land with water on three sides | суша с водой с трёх сторон
Bakı Abşeron yarımadasındadır. | Baku stands on the Absheron Peninsula. | Баку стоит на Абшеронском полуострове.

göl | a lake | озеро
quru ilə əhatələnmiş təbii su hövzəsi | water with land all round it | природный водоём среди суши
Su çökəkliyə yığılır. | The water gathers in a hollow. | Вода собирается во впадине.

düzənlik | a plain | равнина
geniş, hamar ərazi | a wide, flat area of land | обширный ровный участок суши
Orada əkin əkmək rahatdır. | It is easy to farm there. | Там удобно возделывать поля.

zirvə | a summit | вершина
dağın ən hündür yeri | the top of a mountain | самая высокая часть горы
Orada ətəkdən daha soyuq olur. | It is colder there than at the foot. | Там холоднее, чем у подножия.

mənbə | a river’s source | исток
çayın başlandığı yer | the place where a river begins | место, где начинается река
Bu, bulaq, göl və ya buzlaq ola bilər. | It may be a spring, a lake or a glacier. | Это может быть родник, озеро или ледник.

mənsəb | a river’s mouth | устье
çayın töküldüyü yer | the place where a river ends | место, где река заканчивается
Kür Xəzərə tökülür. | The Kura ends in the Caspian. | Кура впадает в Каспий.

üfüq | the horizon | горизонт
göylə yerin sanki birləşdiyi xətt | the line where sky seems to meet land | линия, где небо будто касается земли
Ona doğru getsən, o uzaqlaşar. | It moves away as you walk towards it. | Идёшь к нему, а он отдаляется.
`,
  ),
  ...puzzles(
    'direction-puzzles',
    5,
    `
Üzün şimala baxır. Sağ tərəfin hansı cəhətdir? | You face north. What is on your right? | Ты стоишь лицом к северу. Что справа?
şərq; qərb; cənub; şimal | east; west; south; north | восток; запад; юг; север
Üzü şimala duranda arxada cənub, sağda şərq, solda qərb olur. | Facing north, south is behind, east is right and west is left. | Если смотреть на север, сзади юг, справа восток, слева запад.

Səhər Günəş doğur. Ağacın kölgəsi hansı tərəfə düşür? | The Sun is rising. Which way does a tree’s shadow point? | Солнце восходит. Куда падает тень дерева?
qərbə; şərqə; cənuba; şimala | west; east; south; north | на запад; на восток; на юг; на север
Günəş şərqdə doğur, kölgə isə əks tərəfə düşür. | The Sun rises in the east, and a shadow points away from it. | Солнце встаёт на востоке, а тень падает в другую сторону.

Evdən məktəbə şimal-şərqə gedirsən. Evə hansı istiqamətdə qayıdacaqsan? | You walk north-east from home to school. Which way do you walk back? | Из дома в школу ты идёшь на северо-восток. Куда ты пойдёшь обратно?
cənub-qərbə; cənub-şərqə; şimal-qərbə; şimal-şərqə | south-west; south-east; north-west; north-east | на юго-запад; на юго-восток; на северо-запад; на северо-восток
Geri yol əks tərəfədir: şimalın əksi cənub, şərqin əksi qərbdir. | The way back is the opposite: south for north, and west for east. | Обратный путь противоположен: вместо севера юг, вместо востока запад.
`,
  ),
];

export const AZERBAIJAN = [
  ...groups(
    'homeland-map',
    1,
    `
Çaylar | Rivers | Реки
Kür; Araz; Samur; Həkəri | Kura; Araz; Samur; Hakari | Кура; Араз; Самур; Хакари
Çaylarımız dağlardan başlayır, suları Xəzərə çatır. | Our rivers rise in mountains, and their water reaches the Caspian. | Наши реки начинаются в горах, их вода доходит до Каспия.

Dağlar | Mountains | Горы
Bazardüzü; Şahdağ; Kəpəz; Qapıcıq | Bazarduzu; Shahdag; Kapaz; Gapijig | Базардюзю; Шахдаг; Кяпаз; Капыджик
Bunlar Böyük və Kiçik Qafqazın zirvələridir. | These are peaks of the Greater and Lesser Caucasus. | Это вершины Большого и Малого Кавказа.

Göllər | Lakes | Озёра
Maralgöl; Sarısu; Ağgöl | Maralgol; Sarisu; Aggol | Маралгёль; Сарысу; Аггёль
Göllərimiz həm dağlarda, həm də ovalıqda var. | We have lakes both in the mountains and in the lowland. | Озёра у нас есть и в горах, и на низменности.

Şəhərlər | Cities | Города
Gəncə; Şəki; Bakı; Şuşa | Ganja; Shaki; Baku; Shusha | Гянджа; Шеки; Баку; Шуша
Bunlar ölkəmizin qədim şəhərləridir. | These are historic cities of our country. | Это старинные города нашей страны.
`,
  ),
  ...roles(
    'homeland-places',
    2,
    ASK.thing,
    `
Xəzər | the Caspian | Каспий
dünyanın ən böyük gölüdür | is the world’s largest lake | является крупнейшим озером мира
Böyük və duzlu olduğu üçün ona dəniz deyirlər. | It is called a sea for its size and salt. | Морем его зовут за размер и солёную воду.

Kür | the Kura | Кура
ölkəmizin ən uzun çayıdır | is Azerbaijan’s longest river | является самой длинной рекой страны
O, Türkiyədən başlayıb Gürcüstandan keçir. | It rises in Türkiye and crosses Georgia. | Она начинается в Турции и течёт через Грузию.

Bazardüzü | Bazarduzu | Базардюзю
ölkəmizin ən uca zirvəsidir | is Azerbaijan’s highest peak | является высочайшей вершиной страны
Hündürlüyü 4466 metrdir. | It is 4466 metres high. | Её высота — 4466 метров.

Qobustan | Gobustan | Гобустан
qaya rəsmləri ilə məşhurdur | is famous for rock carvings | славится наскальными рисунками
Onları qədim insanlar həkk edib. | Ancient people cut them. | Их высекли древние люди.

Lənkəran | Lankaran | Лянкяран
çay və sitrus bağları ilə məşhurdur | is famous for tea and citrus farms | славится чаем и цитрусовыми
Orada iqlim isti və rütubətlidir. | Its climate is warm and wet. | Климат там тёплый и влажный.

Yanardağ | Yanardag | Янардаг
daim yanan yamacdır | is a hillside that always burns | известен склоном, который всегда горит
Orada yerdən təbii qaz çıxır. | Natural gas seeps from the ground there. | Там из земли выходит природный газ.

Mingəçevir | Mingachevir | Мингячевир
böyük su anbarının yanındakı şəhərdir | is a city by a huge reservoir | стоит у большого водохранилища
Anbarın suyu elektrik verir və tarlaları suvarır. | The water makes electricity and feeds fields. | Эта вода даёт электричество и орошает поля.
`,
  ),
  ...puzzles(
    'homeland-puzzles',
    5,
    `
Şahdağın zirvəsində qar niyə yayda da qalır? | Why does snow stay on top of Shahdag even in summer? | Почему на вершине Шахдага снег лежит даже летом?
yuxarıda hava soyuqdur; ora gün işığı düşmür; orada gecə çox uzundur; oraya külək çatmır | the air is cold up high; no sunlight reaches it; nights there are very long; no wind reaches it | наверху холодный воздух; туда не попадает солнце; там очень длинные ночи; туда не доходит ветер
Yuxarı qalxdıqca hava soyuyur, ona görə qar əriməyə macal tapmır. | Air gets colder with height, so the snow has no time to melt. | С высотой воздух холоднее, поэтому снег не успевает растаять.

Kür qərbdən şərqə axır. Bu, ərazi haqqında nəyi göstərir? | The Kura flows from west to east. What does that say about the land? | Кура течёт с запада на восток. Что это говорит о местности?
qərb daha hündürdür; şərq daha hündürdür; qərb daha istidir; şərq daha küləklidir | the west is higher; the east is higher; the west is warmer; the east is windier | запад выше; восток выше; на западе теплее; на востоке ветренее
Su həmişə yuxarıdan aşağı axır. Xəzər sahili ölkənin ən alçaq yeridir. | Water always runs downhill. The Caspian shore is the country’s lowest land. | Вода всегда течёт под уклон. Берег Каспия — самое низкое место страны.
`,
  ),
];

export const WORLD_MAP = [
  ...groups(
    'world-map',
    2,
    `
Materiklər | Continents | Материки
Afrika; Antarktida; Cənubi Amerika | Africa; Antarctica; South America | Африка; Антарктида; Южная Америка
Materik okeanlarla əhatələnmiş nəhəng qurudur. | A continent is a huge mass of land. | Материк — огромный участок суши.

Ölkələr | Countries | Страны
Türkiyə; Misir; Braziliya | Türkiye; Egypt; Brazil | Турция; Египет; Бразилия
Ölkənin sərhədi və paytaxtı olur. | A country has borders and a capital. | У страны есть границы и столица.

Çaylar | Rivers | Реки
Nil; Volqa; Amazon | Nile; Volga; Amazon | Нил; Волга; Амазонка
Xəritədə çaylar mavi xətlə göstərilir. | A map shows rivers as blue lines. | На карте реки показаны синими линиями.

Dağlar | Mountains | Горы
Himalay; Alp; And | Himalayas; Alps; Andes | Гималаи; Альпы; Анды
Xəritədə dağlar qəhvəyi rənglə göstərilir. | A map shows mountains in brown. | На карте горы показаны коричневым.
`,
  ),
  ...puzzles(
    'globe-puzzles',
    4,
    `
Şimal qütbündə durmusan. İlk addımın hansı cəhətə olacaq? | You stand at the North Pole. Which way is your first step? | Ты стоишь на Северном полюсе. Куда будет твой первый шаг?
cənuba; şimala; şərqə; qərbə | south; north; east; west | на юг; на север; на восток; на запад
Qütb Yerin ən şimal nöqtəsidir. Oradan bütün yollar cənuba gedir. | The pole is the northernmost point of the Earth, so every way from it leads south. | Полюс — самая северная точка Земли, и любой путь от него ведёт на юг.
`,
  ),
];
