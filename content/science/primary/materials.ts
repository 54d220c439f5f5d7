import { glossary, groups, puzzles, roles, sequences } from '../builders';

export const MATERIALS = [
  ...groups(
    'materials',
    1,
    `
Metal əşyalar | Metal things | Из металла
mismar; iynə; açar; nal | nail; needle; key; horseshoe | гвоздь; игла; ключ; подкова
Metal bərk və möhkəmdir. | Metal is hard and strong. | Металл твёрдый и прочный.

Kağız əşyalar | Paper things | Из бумаги
dəftər; qəzet; zərf | notebook; newspaper; envelope | тетрадь; газета; конверт
Kağız nazikdir, üstündə yazmaq olur. | Paper is thin and can be written on. | Бумага тонкая, на ней можно писать.

Parça əşyalar | Cloth things | Из ткани
köynək; yaylıq; şalvar | shirt; headscarf; trousers | рубашка; платок; брюки
Parça sapdan toxunur, yumşaq olur. | Cloth is woven from thread and is soft. | Ткань соткана из нитей, она мягкая.

Şüşə əşyalar | Glass things | Из стекла
armudu stəkan; akvarium; güzgü | armudu tea cup; aquarium; mirror | стакан армуду; аквариум; зеркало
Şüşə hamardır və asan sınır. | Glass is smooth and breaks easily. | Стекло гладкое и легко бьётся.
`,
  ),
  ...puzzles(
    'material-puzzles',
    5,
    `
Tavanın dəstəyini niyə taxtadan düzəldirlər? | Why is a pan’s handle made of wood? | Почему ручку сковороды делают из дерева?
taxta gec qızır; taxta tez qızır; taxta yanmır; taxta çox ağırdır | wood heats slowly; wood heats quickly; wood cannot burn; wood is very heavy | дерево медленно греется; дерево быстро греется; дерево не горит; дерево очень тяжёлое
Taxta istini pis keçirir, ona görə əl yanmır. | Heat passes poorly through wood, so your hand is not burnt. | Дерево плохо проводит тепло, поэтому рука не обжигается.

Pəncərə işığı buraxmalı, yağışı isə buraxmamalıdır. Hansı material yarayar? | A window must let light in and keep rain out. Which material will do? | Окно должно пропускать свет, но не дождь. Что подойдёт?
şüşə; tor; taxta; dəmir | glass; netting; wood; iron | стекло; сетка; доска; железо
Tor suyu buraxır, taxta və dəmir işığı buraxmır. Şüşə hər iki işi görür. | Netting lets water in, and wood and iron block light. Glass does both jobs. | Сетка пропускает воду, доска и железо не пропускают свет. А стекло подходит.
`,
  ),
];

export const TRANSPORT = [
  ...groups(
    'transport',
    1,
    `
Quru nəqliyyatı | Land transport | Наземный транспорт
avtobus; qatar; velosiped; tramvay | bus; train; bicycle; tram | автобус; поезд; велосипед; трамвай
Onlar yolla və ya relslə gedir. | They run on roads or rails. | Он ходит по дорогам или рельсам.

Su nəqliyyatı | Water transport | Водный транспорт
gəmi; qayıq; bərə | ship; boat; ferry | корабль; лодка; паром
Onlar çayda və dənizdə üzür. | They sail on rivers and seas. | Он плавает по рекам и морям.

Hava nəqliyyatı | Air transport | Воздушный транспорт
təyyarə; helikopter; hava şarı | plane; helicopter; hot-air balloon | самолёт; вертолёт; воздушный шар
Onlar göydə uçur. | They fly through the sky. | Он летает по небу.
`,
  ),
  ...glossary(
    'road-words',
    2,
    `
səki | a pavement | тротуар
küçə boyu piyada yolu | a path for walkers beside a street | дорожка для пешеходов вдоль улицы
Maşınlar orada sürülmür. | Cars do not drive there. | Машины там не ездят.

svetofor | a traffic light | светофор
hərəkəti nizamlayan rəngli işıq | a coloured signal for traffic | цветной сигнал для движения
Qırmızıda dayan, yaşılda keç. | Stop on red and go on green. | На красный стой, на зелёный иди.

piyada keçidi | a zebra crossing | пешеходный переход
yolu keçmək üçün zolaqlı yer | a striped place to get over a road | полосатое место, где пересекают дорогу
Keçməzdən əvvəl hər iki tərəfə bax. | Look both ways before you step out. | Сначала посмотри в обе стороны.

dayanacaq | a bus stop | остановка
avtobusun gözlənildiyi yer | a place where passengers wait | место, где ждут автобус
Yolun kənarından aralı dur. | Stand back from the kerb. | Стой подальше от края дороги.

yolayrıcı | a crossroads | перекрёсток
iki yolun kəsişdiyi yer | a place where two roads meet | место пересечения двух дорог
Orada maşınlar müxtəlif tərəfdən gəlir. | Cars come from several sides there. | Машины там едут с разных сторон.
`,
  ),
];

export const WATER_AND_AIR = [
  ...groups(
    'states',
    1,
    `
Bərk cisimlər | Solids | Твёрдые тела
buz; təbaşir; kərpic; taxta | ice; chalk; brick; wood | лёд; мел; кирпич; доска
Bərk cisim formasını saxlayır. | A solid keeps its shape. | Твёрдое тело сохраняет форму.

Mayelər | Liquids | Жидкости
süd; şirə; benzin; sirkə | milk; juice; petrol; vinegar | молоко; сок; бензин; уксус
Maye axır və qabın formasını alır. | A liquid flows and takes its container’s shape. | Жидкость течёт и принимает форму сосуда.

Qazlar | Gases | Газы
hava; oksigen; su buxarı; helium | air; oxygen; water vapour; helium | воздух; кислород; водяной пар; гелий
Qaz yayılıb bütün qabı doldurur. | A gas spreads to fill all the space. | Газ заполняет весь сосуд.
`,
  ),
  ...glossary(
    'water-changes',
    2,
    `
ərimə | melting | таяние
buzun suya çevrilməsi | ice turning into water | превращение льда в воду
Bunun üçün istilik lazımdır. | This takes heat. | Для этого нужно тепло.

donma | freezing | замерзание
suyun buza çevrilməsi | water turning into ice | превращение воды в лёд
Təmiz su 0 °C temperaturda donur. | Pure water freezes at 0 °C. | Чистая вода замерзает при 0 °C.

buxarlanma | evaporation | испарение
suyun buxara çevrilməsi | water turning into vapour | превращение воды в пар
Yaş paltar belə quruyur. | This is how wet clothes dry. | Так сохнет мокрое бельё.

kondensasiya | condensation | конденсация
buxarın suya çevrilməsi | vapour turning into water | превращение пара в воду
Soyuq şüşə buna görə tərləyir. | This is why a cold window mists up. | Поэтому запотевает холодное стекло.

həllolma | dissolving | растворение
şəkərin suda görünməz olması | sugar vanishing into water | исчезновение сахара в воде
Şəkər itmir: su şirin olur. | The sugar is still there: the water is sweet. | Сахар не пропал: вода стала сладкой.
`,
  ),
  ...sequences(
    'water-cycle',
    3,
    `
Su dənizdən yola düşür | Water sets out from the sea | Вода отправляется в путь из моря
buxar; bulud; yağış; çay | vapour; cloud; rain; river | пар; облако; дождь; река
Su buxarlanır, yuxarıda soyuyur, yağır və dənizə qayıdır. | Water evaporates, cools high up, falls and flows back. | Вода испаряется, остывает наверху, выпадает и течёт обратно.
`,
  ),
  ...puzzles(
    'water-puzzles',
    5,
    `
Yaş köynək hansı havada daha tez quruyar? | In which weather does a wet shirt dry fastest? | В какую погоду мокрая рубашка высохнет быстрее?
isti, küləkli; isti, küləksiz; soyuq, küləkli; soyuq, küləksiz | hot and windy; hot and still; cold and windy; cold and still | в жару с ветром; в жару без ветра; в холод с ветром; в холод без ветра
İsti buxarlanmanı sürətləndirir, külək isə buxarı aparır. | Heat speeds up evaporation, and wind carries the vapour off. | Тепло ускоряет испарение, а ветер уносит пар.

Su ilə dolu şüşə qab şaxtada niyə çatlayır? | Why does a full bottle of water crack in a frost? | Почему полная бутылка воды лопается на морозе?
buz daha çox yer tutur; buz daha az yer tutur; buz sudan ağırdır; su buxarlanır | ice takes more room; ice takes less room; ice is much heavier; the water evaporates | лёд занимает больше места; лёд занимает меньше места; лёд намного тяжелее воды; вода испаряется
Buz əmələ gəldiyi sudan çox yer tutur və qabı itələyir. | Water expands as it freezes and pushes on the glass. | Замерзая, вода расширяется и давит на стекло.

Soyuq su stəkanının çölü tərlədi. Bu damcılar haradan gəldi? | Drops appear on the outside of a glass of cold water. Where are they from? | Стакан с холодной водой запотел снаружи. Откуда капли?
havadan; stəkanın içindən; şüşənin özündən; masadan | from the air; from inside the glass; from the glass itself; from the table | из воздуха; изнутри стакана; из самого стекла; со стола
Havadakı buxar soyuq şüşəyə dəyib suya çevrilir. | Vapour in the air touches the cold glass and turns into water. | Пар из воздуха касается холодного стекла и превращается в воду.

Boş stəkanı ağzı aşağı, əymədən suya batırdılar. O niyə dolmadı? | An empty glass is pushed straight down into water, mouth first. Why does it not fill? | Пустой стакан ровно опустили в воду вверх дном. Почему он не наполнился?
içində hava var; su çox soyuqdur; şüşə suyu itələyir; su çox yüngüldür | it holds air; the water is cold; glass repels water; water is too light | в нём есть воздух; вода холодная; стекло отталкивает воду; вода слишком лёгкая
Stəkan əslində boş deyil. Hava yer tutur və suyu içəri buraxmır. | The glass is not really empty. Air takes up room and keeps the water out. | На самом деле стакан не пуст. Воздух занимает место и не пускает воду.
`,
  ),
  ...puzzles(
    'water-riddles',
    4,
    `
Eyni qədər su hansı qabda daha tez quruyar? | In which will the same amount of water dry up first? | Где одно и то же количество воды высохнет быстрее?
enli boşqabda; dar stəkanda; açıq butulkada; ağzı bağlı bankada | a wide plate; a narrow glass; an open bottle; a shut jar | в широкой тарелке; в узком стакане; в открытой бутылке; в закрытой банке
Su səthdən buxarlanır. Səth geniş olanda o, tez quruyur. | Water evaporates from its surface. The wider that is, the faster it dries. | Вода испаряется с поверхности. Чем она шире, тем быстрее вода высыхает.

Duzlu suyu nəlbəkidə saxladılar, su qurudu. Nəlbəkidə nə qaldı? | Salty water is left in a saucer until it dries. What remains? | Солёную воду оставили в блюдце, и она высохла. Что осталось?
duz; buz; şəkər; heç nə | salt; ice; sugar; nothing | соль; лёд; сахар; ничего
Yalnız su buxarlanır, duz isə yerində qalır. | Only the water evaporates, and the salt stays behind. | Испаряется только вода, а соль остаётся.
`,
  ),
];

export const RESOURCES = [
  ...roles(
    'minerals',
    2,
    'Hansı faydalı qazıntı {1}? | Which mineral resource {1}? | Какое полезное ископаемое {1}?',
    `
neft | oil | нефть
benzin almaq üçün işlədilir | is made into petrol | идёт на производство бензина
Onu Abşeronda və Xəzərdə çıxarırlar. | It is drilled on Absheron and in the Caspian. | Её добывают на Абшероне и в Каспии.

təbii qaz | natural gas | природный газ
mətbəxdə mavi alovla yanır | burns blue in kitchen cookers | горит голубым пламенем в плите
O, evlərə borularla gəlir. | It reaches homes through pipes. | Он приходит в дома по трубам.

gil | clay | глина
saxsı qab düzəltməyə yarayır | is shaped into pots | идёт на горшки и кувшины
Yaş halda yumşaqdır, bişəndə bərkiyir. | It is soft when wet and hard once fired. | Сырая она мягкая, а после обжига твёрдая.

dəmir filizi | iron ore | железная руда
polad almaq üçün əridilir | is smelted to make steel | идёт на выплавку стали
Daşkəsəndə onun yataqları var. | Dashkasan has deposits of it. | Её залежи есть в Дашкесане.

daş duz | rock salt | каменная соль
yeməyə qatılır | is added to food | добавляется в пищу
Onu Naxçıvanda, Duzdağda çıxarırlar. | It is mined at Duzdag in Nakhchivan. | Её добывают в Дуздаге, в Нахчыване.

qum | sand | песок
şüşənin əsas xammalıdır | is the main ingredient of glass | служит главным сырьём для стекла
Onu çox isti sobada əridirlər. | It is melted in a very hot furnace. | Его плавят в очень горячей печи.
`,
  ),
  ...groups(
    'origins',
    2,
    `
Bitkidən alınanlar | From plants | Получают из растений
pambıq; un; kağız; şəkər | cotton; flour; paper; sugar | хлопок; мука; бумага; сахар
Onların xammalı tarlada və ya meşədə bitir. | Their raw material grows in fields or forests. | Сырьё для них растёт в поле или в лесу.

Heyvandan alınanlar | From animals | Получают от животных
yun; ipək; yumurta; dəri | wool; silk; egg; leather | шерсть; шёлк; яйцо; кожа
Onları qoyun, ipəkqurdu, toyuq və inək verir. | Sheep, silkworms, hens and cattle give them. | Их дают овцы, шелкопряды, куры и коровы.

Yerdən çıxarılanlar | Dug from the ground | Добывают из земли
mərmər; qızıl; dəmir filizi; qranit | marble; gold; iron ore; granite | мрамор; золото; железная руда; гранит
Bunlar faydalı qazıntılardır. | These are mineral resources. | Это полезные ископаемые.
`,
  ),
];

export const CARING_FOR_NATURE = [
  ...groups(
    'nature-care',
    1,
    `
Təbiətə kömək | Helping nature | Помощь природе
ağac əkmək; quşlara dən səpmək; suya qənaət etmək; kağızı təkrar emala vermək; zibili çeşidləmək | planting trees; feeding birds in winter; saving water; recycling paper; sorting rubbish | посадка деревьев; подкормка птиц зимой; экономия воды; сдача макулатуры; сортировка мусора
Belə işlər canlıları və sərvətləri qoruyur. | Such acts protect living things and resources. | Такие дела берегут живое и богатства природы.

Təbiətə zərər | Harming nature | Вред природе
yuva dağıtmaq; quru otu yandırmaq; çaya zibil atmaq; nadir gülləri dərmək; budaqları sındırmaq | wrecking nests; burning dry grass; littering a river; picking rare flowers; snapping branches | разорение гнёзд; поджог сухой травы; сброс мусора в реку; сбор редких цветов; обламывание веток
Bundan canlılar və onların yaşayış yeri məhv olur. | This destroys living things and their homes. | От этого гибнут живые существа и их дома.
`,
  ),
  ...puzzles(
    'litter-puzzles',
    4,
    `
Bunları torpağa basdırdılar. Bir ildən sonra hansı, demək olar ki, dəyişməyəcək? | These were buried in soil. Which will be almost unchanged after a year? | Всё это закопали в землю. Что почти не изменится за год?
plastik qapaq; alma qabığı; kağız salfet; çörək parçası | a plastic lid; apple peel; a paper napkin; a crust of bread | пластиковая крышка; яблочная кожура; бумажная салфетка; хлебная корка
Torpaqdakı canlılar yeməyi və kağızı çürüdür, plastiki isə yox. | Living things in the soil rot food and paper, but not plastic. | Обитатели почвы разлагают пищу и бумагу, а пластик — нет.
`,
  ),
];
