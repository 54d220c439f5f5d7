import { ASK, glossary, groups, puzzles, roles } from '../builders';

export const EARTH_LAYERS = [
  ...glossary(
    'spheres',
    1,
    `
atmosfer | the atmosphere | атмосфера
Yerin hava təbəqəsi | the layer of air round the Earth | воздушная оболочка Земли
Onu cazibə qüvvəsi saxlayır. | Gravity holds it in place. | Её удерживает притяжение Земли.

hidrosfer | the hydrosphere | гидросфера
Yerin su təbəqəsi | all the water on the Earth | водная оболочка Земли
Onun çox hissəsi okeanlardadır. | Most of it is in the oceans. | Её большая часть — океаны.

litosfer | the lithosphere | литосфера
Yerin bərk üst təbəqəsi | the Earth’s rigid outer shell | твёрдая верхняя оболочка Земли
O, yavaş hərəkət edən tavalara bölünüb. | It is broken into slowly moving plates. | Она разбита на медленно движущиеся плиты.

biosfer | the biosphere | биосфера
Yerin canlılar yaşayan təbəqəsi | the zone where life exists | оболочка Земли, населённая живым
O, suyu, torpağı və havanın aşağı qatını tutur. | It takes in water, soil and the lower air. | Она охватывает воду, почву и нижний слой воздуха.

nüvə | the core | ядро
Yerin mərkəzi hissəsi | the Earth’s central part | центральная часть Земли
O, əsasən dəmirdən ibarətdir və çox istidir. | It is mostly iron and very hot. | Оно очень горячее и состоит в основном из железа.

mantiya | the mantle | мантия
Yer qabığının altındakı qalın qat | the thick layer under the crust | мощный слой под земной корой
Yerin həcminin çoxu onun payına düşür. | It makes up most of the Earth’s volume. | На неё приходится большая часть объёма Земли.
`,
  ),
  ...groups(
    'rocks',
    3,
    `
Maqmatik süxurlar | Igneous rocks | Магматические породы
qranit; bazalt; pemza; obsidian | granite; basalt; pumice; obsidian | гранит; базальт; пемза; обсидиан
Onlar maqma və ya lava soyuyanda yaranır. | They form when magma or lava cools. | Они образуются при остывании магмы или лавы.

Çökmə süxurlar | Sedimentary rocks | Осадочные породы
əhəngdaşı; qumdaşı; təbaşir; daş duz | limestone; sandstone; chalk; rock salt | известняк; песчаник; мел; каменная соль
Onlar qat-qat yığılan çöküntülərdən yaranır. | They form from sediment laid down in layers. | Они образуются из осадков, которые копятся слоями.

Metamorfik süxurlar | Metamorphic rocks | Метаморфические породы
mərmər; qneys; kvarsit | marble; gneiss; quartzite | мрамор; гнейс; кварцит
Onlar başqa süxurlardan istilik və təzyiq altında yaranır. | They form from other rocks under heat and pressure. | Они возникают из других пород под действием тепла и давления.
`,
  ),
  ...puzzles(
    'rock-puzzles',
    5,
    `
Uca dağdakı əhəngdaşında dəniz balıqqulaqları tapıldı. Bu nəyi göstərir? | Seashells are found inside limestone high on a mountain. What does this show? | Высоко в горах в известняке нашли морские раковины. О чём это говорит?
bura dəniz dibi olub; bura vulkan olub; onları külək gətirib; bura həmişə səhra olub | it was once a seabed; it was once a volcano; wind blew them there; it was always a desert | здесь было дно моря; здесь был вулкан; их принёс сюда ветер; здесь всегда была пустыня
Balıqqulaqları dənizin dibində çöküntüyə qarışıb, sonra bu qatlar yuxarı qalxıb. | The shells were buried in sediment under the sea, and the layers were later pushed up. | Раковины попали в осадок на дне моря, а потом эти слои поднялись.
`,
  ),
];

export const MAPS = [
  ...glossary(
    'map-words',
    2,
    `
miqyas | a scale | масштаб
xəritədəki uzunluğun həqiqi uzunluğa nisbəti | the ratio of map length to real length | отношение длины на карте к настоящей
O, məsafələrin neçə dəfə kiçildildiyini göstərir. | It tells how many times distances are reduced. | Он показывает, во сколько раз уменьшены расстояния.

ekvator | the equator | экватор
qütblərdən bərabər məsafədəki çevrə | the circle midway between the poles | окружность на равном удалении от полюсов
O, Yeri Şimal və Cənub yarımkürələrinə bölür. | It divides the northern and southern hemispheres. | Он делит Землю на Северное и Южное полушария.

meridian | a meridian | меридиан
qütbləri birləşdirən xətt | a line from pole to pole | линия от полюса до полюса
O, şimal–cənub istiqamətini göstərir. | It runs north and south. | Он показывает направление север — юг.

azimut | a bearing | азимут
şimalla obyektə istiqamət arasındakı bucaq | the angle from north to an object | угол между севером и направлением на объект
Onu saat əqrəbi istiqamətində ölçürlər. | It is measured clockwise. | Его отсчитывают по часовой стрелке.

horizontal | a contour | горизонталь
eyni hündürlükdəki nöqtələrin xətti | a line through points of equal height | линия, соединяющая точки одной высоты
Belə xətlər sıxdırsa, yamac dikdir. | Where they crowd together, the slope is steep. | Где такие линии чаще, там склон круче.
`,
  ),
];

export const SPACE = [
  ...groups(
    'space-bodies',
    2,
    `
Planetlər | Planets | Планеты
Venera; Uran; Mars; Saturn | Venus; Uranus; Mars; Saturn | Венера; Уран; Марс; Сатурн
Planet Günəş ətrafında dolanır və onun işığını əks etdirir. | A planet orbits the Sun and reflects its light. | Планета обращается вокруг Солнца и отражает его свет.

Ulduzlar | Stars | Звёзды
Günəş; Sirius; Veqa | the Sun; Sirius; Vega | Солнце; Сириус; Вега
Ulduz özü işıq saçan qızmar kürədir. | A star is a hot ball that gives its own light. | Звезда — раскалённый шар, который светит сам.

Təbii peyklər | Natural satellites | Естественные спутники
Ay; Fobos; Titan | the Moon; Phobos; Titan | Луна; Фобос; Титан
Peyk planetin ətrafında dolanır. | A satellite orbits a planet. | Спутник обращается вокруг планеты.

Bürclər | Constellations | Созвездия
Böyük Ayı; Orion; Kassiopeya | the Great Bear; Orion; Cassiopeia | Большая Медведица; Орион; Кассиопея
Bürc səmanın ulduz naxışı ilə tanınan sahəsidir. | A constellation is a patch of sky known by its star pattern. | Созвездие — участок неба с узнаваемым узором звёзд.
`,
  ),
  ...puzzles(
    'moon-puzzles',
    4,
    `
Ay özü işıq saçmır. Bəs biz onu niyə görürük? | The Moon gives no light of its own. Why do we see it? | Луна сама не светит. Почему же мы её видим?
onu Günəş işıqlandırır; onu şəhərlər işıqlandırır; onun səthi qızmardır; o, gündüz işıq yığır | sunlight falls on it; city lights fall on it; its surface is red-hot; it stores daylight | её освещает Солнце; её освещают города; она раскалена; она копит свет днём
Ayın səthi Günəş işığını əks etdirir və bu işıq gözümüzə çatır. | The Moon’s surface reflects sunlight, and that light reaches our eyes. | Поверхность Луны отражает солнечный свет, и он попадает нам в глаза.
`,
  ),
];

export const WEATHER = [
  ...roles(
    'weather-instruments',
    1,
    ASK.instrument,
    `
barometr | a barometer | барометр
atmosfer təzyiqini ölçür | measures air pressure | измеряет атмосферное давление
Təzyiq düşəndə çox vaxt hava pisləşir. | Falling pressure often brings bad weather. | Падение давления часто сулит непогоду.

hiqrometr | a hygrometer | гигрометр
havanın rütubətini ölçür | measures humidity | измеряет влажность воздуха
Rütubət havadakı su buxarından asılıdır. | Humidity depends on the water vapour in the air. | Влажность зависит от водяного пара в воздухе.

anemometr | an anemometer | анемометр
küləyin sürətini ölçür | measures wind speed | измеряет скорость ветра
Külək gücləndikcə onun kasacıqları tez fırlanır. | Its cups spin faster in a stronger wind. | Чем сильнее ветер, тем быстрее крутятся его чашки.

seysmoqraf | a seismograph | сейсмограф
yeraltı təkanları qeyd edir | records earth tremors | записывает подземные толчки
Yer titrəyəndə onun ağır yükü yerində qalır. | Its heavy weight stays still as the ground shakes. | Земля дрожит, а его тяжёлый груз остаётся на месте.

exolot | an echo sounder | эхолот
dənizin dərinliyini ölçür | measures the depth of the sea | измеряет глубину моря
O, səsin dibə gedib qayıtma vaxtını ölçür. | It times a sound going to the seabed and back. | Он засекает, за сколько звук дойдёт до дна и обратно.
`,
  ),
  ...puzzles(
    'weather-clues',
    5,
    `
Yay günortası sahildəki qum niyə dəniz suyundan isti olur? | Why is beach sand hotter than the sea at noon in summer? | Почему летним днём песок на пляже горячее моря?
qum daha tez qızır; qum Günəşə yaxındır; suya gün işığı düşmür; qum özü istilik yaradır | sand heats up faster; sand is nearer the Sun; no sunlight hits the sea; sand makes heat | песок быстрее греется; песок ближе к Солнцу; на воду не падает свет; песок сам даёт тепло
Suyu qızdırmağa daha çox istilik lazımdır, həm də o qarışır və istini dərinə aparır. | Water takes more heat to warm, and it mixes, carrying the heat down. | Воде для нагрева нужно больше тепла, к тому же она перемешивается и уносит его вглубь.
`,
  ),
];

export const WATERS = [
  ...glossary(
    'water-words',
    2,
    `
boğaz | a strait | пролив
iki dənizi birləşdirən dar su zolağı | narrow water joining two seas | узкая полоса воды между двумя морями
Bosfor buna misaldır. | The Bosporus is one. | Пример — Босфор.

körfəz | a gulf | залив
dənizin quruya daxil olan hissəsi | a part of the sea reaching into land | часть моря, вдающаяся в сушу
Orada dalğalar zəif olur, liman salmaq rahatdır. | Its calmer water suits ports. | Там спокойнее, поэтому удобно строить порты.

qol | a tributary | приток
başqa çaya tökülən çay | a river that flows into another | река, впадающая в другую реку
Araz Kürə tökülür. | The Araz flows into the Kura. | Араз впадает в Куру.

delta | a delta | дельта
çayın şaxələnmiş mənsəbi | a river mouth with many channels | устье со множеством рукавов
Onu çayın gətirdiyi lil və qum yaradır. | It is built of the river’s silt and sand. | Её намывают принесённые рекой ил и песок.

buzlaq | a glacier | ледник
quruda yavaş hərəkət edən buz kütləsi | a mass of ice creeping over land | медленно ползущая по суше масса льда
O, uzun illər yığılıb sıxılan qardan yaranır. | It forms from snow packed over many years. | Он образуется из снега, который копится годами.

aysberq | an iceberg | айсберг
dənizdə üzən buz dağı | a huge floating block of ice | плавучая ледяная гора
Onun çox hissəsi suyun altındadır. | Most of it lies under the water. | Его большая часть скрыта под водой.

arxipelaq | an archipelago | архипелаг
bir-birinə yaxın adalar qrupu | a group of islands | группа близких островов
Xəzərdəki Bakı adaları buna misaldır. | The islands off Baku form one. | Пример — острова у Баку.
`,
  ),
  ...puzzles(
    'lake-puzzles',
    4,
    `
Gölə çaylar tökülür, ondan isə heç bir çay çıxmır. O niyə duzlu olur? | Rivers flow into a lake, but none flows out. Why does it become salty? | В озеро впадают реки, но ни одна не вытекает. Почему оно становится солёным?
su buxarlanır, duz qalır; duz buxarlanır, su qalır; balıqlar duz hazırlayır; gün işığı suyu duza çevirir | only the water evaporates; only the salt evaporates; its fish produce the salt; sunlight turns water to salt | испаряется только вода; испаряется только соль; соль вырабатывают рыбы; свет превращает воду в соль
Çaylar az-az duz gətirir. Su buxarlanıb gedir, duz isə ildən-ilə yığılır. | Rivers bring a little salt. The water leaves as vapour, and the salt builds up year by year. | Реки приносят немного соли. Вода уходит паром, а соль копится год за годом.
`,
  ),
];

export const EARTH_IN_MOTION = [
  ...glossary(
    'earth-motion',
    3,
    `
orbit | an orbit | орбита
planetin Günəş ətrafındakı yolu | a planet’s path round the Sun | путь планеты вокруг Солнца
Yer bu yolu bir ildə qət edir. | The Earth takes a year to go round. | Земля проходит этот путь за год.

gecə-gündüz bərabərliyi | an equinox | равноденствие
Günəşin ekvatorda zenitdə olduğu gün | a day with the Sun overhead at the equator | день, когда Солнце в зените над экватором
Novruz yazdakı belə günə düşür. | Novruz marks the one in spring. | На весеннее приходится Новруз.

yay gündönümü | the summer solstice | летнее солнцестояние
ilin ən uzun gündüzü | the longest day of the year | самый длинный день года
Bizdə o, iyunda olur. | In Azerbaijan it falls in June. | У нас оно бывает в июне.

Günəş tutulması | a solar eclipse | солнечное затмение
Ayın kölgəsinin Yerə düşməsi | the Moon’s shadow falling on the Earth | падение тени Луны на Землю
Bu zaman Ay Yerlə Günəşin arasında olur. | The Moon is then between the Earth and the Sun. | Луна тогда находится между Землёй и Солнцем.

Ay tutulması | a lunar eclipse | лунное затмение
Yerin kölgəsinin Aya düşməsi | the Earth’s shadow falling on the Moon | падение тени Земли на Луну
Bu zaman Yer Ayla Günəşin arasında olur. | The Earth is then between the Moon and the Sun. | Земля тогда находится между Луной и Солнцем.
`,
  ),
  ...puzzles(
    'season-puzzles',
    5,
    `
Yerdə fəsillərin dəyişməsinin əsas səbəbi nədir? | What is the main cause of the seasons? | В чём главная причина смены времён года?
Yer oxunun meyli; Günəşə qədər məsafə; Ayın cazibəsi; Yerin sutkalıq fırlanması | the tilt of the Earth’s axis; the distance to the Sun; the pull of the Moon; the daily spin of the Earth | наклон земной оси; расстояние до Солнца; притяжение Луны; суточное вращение Земли
Ox maili olduğundan il ərzində gah bir, gah da o biri yarımkürə daha çox işıq alır. | Because of the tilt, each hemisphere in turn gets more sunlight during the year. | Из-за наклона оси в течение года больше света получает то одно, то другое полушарие.

Bakıda payızdır. Avstraliyanın cənubunda hansı fəsildir? | It is autumn in Baku. What season is it in southern Australia? | В Баку осень. Какое время года на юге Австралии?
yaz; payız; yay; qış | spring; autumn; summer; winter | весна; осень; лето; зима
Cənub yarımkürəsində fəsillər bizdəkinin əksinədir. | The seasons of the southern hemisphere are the opposite of ours. | В Южном полушарии времена года противоположны нашим.
`,
  ),
];
