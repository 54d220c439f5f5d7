import { ASK, glossary, groups, puzzles, roles, sequences } from '../builders';

export const SEASONS = [
  ...groups(
    'season-signs',
    2,
    `
Qış | Winter | Зима
qartopu oyunu; Yeni il bayramı; donmuş göl | snowball fights; New Year’s Day; a frozen lake | игра в снежки; Новый год; замёрзшее озеро
Qış ilin ən soyuq fəslidir, yanvar qış ayıdır. | Winter is the coldest season, and January falls in it. | Зима — самое холодное время, январь — её месяц.

Yaz | Spring | Весна
Novruz bayramı; tumurcuqların açması; qaranquşların qayıtması | Novruz; buds opening; swallows coming back | праздник Новруз; раскрытие почек; прилёт ласточек
Yazda hava isinir, təbiət oyanır. | In spring it gets warmer and nature wakes up. | Весной теплеет и природа просыпается.

Yay | Summer | Лето
ən isti günlər; dənizdə çimmək; ən uzun tətil | the hottest days; swimming in the sea; the longest school holiday | самые жаркие дни; купание в море; самые длинные каникулы
Yayda Günəş ən çox qızdırır, məktəblilər dincəlir. | In summer the Sun is warmest and schools are shut. | Летом солнце греет сильнее всего, а школьники отдыхают.

Payız | Autumn | Осень
yarpaqların tökülməsi; dərs ilinin başlanması; quşların cənuba uçması | leaves falling; the start of the school year; birds flying south | листопад; начало учебного года; отлёт птиц на юг
Payız sentyabrda başlayır, hava soyuyur. | Autumn starts in September, and it gets cooler. | Осень начинается в сентябре, становится прохладно.
`,
  ),
  ...sequences(
    'day-and-life',
    3,
    `
Günün hissələri, oyanandan başlayaraq | Parts of the day, from waking up | Части суток, начиная с пробуждения
səhər; günorta; axşam; gecə | morning; midday; evening; night | утро; день; вечер; ночь
Günəş doğur, yüksəlir və batır. | The Sun rises, climbs and sets. | Солнце встаёт, поднимается и садится.

İnsan böyüyür | A person grows up | Человек растёт
körpə; məktəbli; tələbə; baba | baby; schoolchild; university student; grandfather | младенец; школьник; студент; дедушка
İllər keçdikcə insan yaşa dolur. | We get older with every year. | С каждым годом человек становится старше.
`,
  ),
  ...puzzles(
    'season-riddles',
    5,
    `
Qar əriyib, tumurcuqlar açır. Bundan sonra hansı fəsil gələcək? | The snow has melted and buds are opening. Which season comes after this one? | Снег растаял, раскрываются почки. Какое время года будет следующим?
yay; yaz; payız; qış | summer; spring; autumn; winter | лето; весна; осень; зима
Tumurcuqlar yazda açır. Yazdan sonra yay gəlir. | Buds open in spring. After spring comes summer. | Почки раскрываются весной. После весны приходит лето.
`,
  ),
];

export const CALENDAR = [
  ...groups(
    'months',
    1,
    `
Qış ayları | Winter months | Зимние месяцы
dekabr; yanvar; fevral | December; January; February | декабрь; январь; февраль
Bizdə qış dekabrdan fevralın sonunadək sürür. | Our winter lasts from December to February. | У нас зима длится с декабря по февраль.

Yaz ayları | Spring months | Весенние месяцы
mart; aprel; may | March; April; May | март; апрель; май
Bizdə yaz martdan mayın sonunadək sürür. | Our spring lasts from March to May. | У нас весна длится с марта по май.

Yay ayları | Summer months | Летние месяцы
iyun; iyul; avqust | June; July; August | июнь; июль; август
Bizdə yay iyundan avqustun sonunadək sürür. | Our summer lasts from June to August. | У нас лето длится с июня по август.

Payız ayları | Autumn months | Осенние месяцы
sentyabr; oktyabr; noyabr | September; October; November | сентябрь; октябрь; ноябрь
Bizdə payız sentyabrdan noyabrın sonunadək sürür. | Our autumn lasts from September to November. | У нас осень длится с сентября по ноябрь.
`,
  ),
  ...glossary(
    'weather-words',
    2,
    `
külək | wind | ветер
havanın hərəkəti | moving air | движение воздуха
Onu görmürük, amma budaqları yellədir. | We cannot see it, but it sways branches. | Его не видно, но он качает ветки.

duman | fog | туман
yerin üstündəki bulud | a cloud at ground level | облако у самой земли
O, çox xırda su damcılarından ibarətdir. | It is made of tiny water drops. | Он состоит из крошечных капель.

dolu | hail | град
buz dənələri şəklində yağıntı | a shower of ice balls | дождь из ледяных шариков
Damcılar buludun yuxarısında donur. | Drops freeze high in a cloud. | Капли замерзают высоко в туче.

şeh | dew | роса
səhər otun üstündəki nəmlik | morning wetness on the grass | утренняя влага на траве
Sərin gecədə buxar damcıya çevrilir. | On a cool night vapour turns into drops. | Прохладной ночью пар становится каплями.

göyqurşağı | a rainbow | радуга
göydəki rəngli qövs | a coloured arc in the sky | цветная дуга в небе
Günəş yağış damcılarını işıqlandıranda yaranır. | It appears when the Sun shines on raindrops. | Она видна, когда солнце освещает капли дождя.

şimşək | lightning | молния
buluddakı nəhəng qığılcım | a giant spark in a cloud | огромная искра в туче
Ondan sonra göy guruldayır. | Thunder follows it. | За ней следует гром.
`,
  ),
  ...puzzles(
    'weather-puzzles',
    4,
    `
Göyqurşağını nə vaxt görmək olar? | When can you see a rainbow? | Когда можно увидеть радугу?
günəşli yağışda; qaranlıq, yağışlı gecədə; quru, günəşli gündə; qarlı gecədə | in sun and rain; on a dark, rainy night; on a dry, sunny day; on a snowy night | в дождь при солнце; в тёмную дождливую ночь; в сухой ясный день; в снежную ночь
Bunun üçün həm Günəş işığı, həm də su damcıları lazımdır. | It takes both sunlight and drops of water. | Для неё нужны и солнечный свет, и капли воды.
`,
  ),
];

export const SKY = [
  ...roles(
    'sky',
    1,
    ASK.thing,
    `
Günəş | the Sun | Солнце
gündüz bizə işıq və istilik verir | lights and warms our days | днём даёт нам свет и тепло
O bizə ən yaxın ulduzdur. | It is our nearest star. | Это ближайшая к нам звезда.

Ay | the Moon | Луна
gecə bəzən oraq kimi görünür | can look like a crescent at night | ночью бывает в форме серпа
Biz onun yalnız işıqlanan hissəsini görürük. | We see only its sunlit part. | Мы видим только её освещённую часть.

bulud | a cloud | туча
yağış gətirir | brings rain | приносит дождь
Ağırlaşan damcılar yerə düşür. | Its drops grow heavy and fall. | Её капли тяжелеют и падают.

qlobus | a globe | глобус
Yerin formasını göstərir | shows the shape of the Earth | показывает форму Земли
O, Yerin kiçik modelidir. | It is a small model of our planet. | Это маленькая модель планеты.

raket | a rocket | ракета
insanı kosmosa aparır | takes people into space | доставляет людей в космос
Təyyarə havasız yerdə uça bilmir. | A plane cannot fly where there is no air. | Самолёт без воздуха лететь не может.
`,
  ),
];

export const SOLAR_SYSTEM = [
  ...roles(
    'planets',
    2,
    'Hansı planet {1}? | Which planet {1}? | Какая планета {1}?',
    `
Merkuri | Mercury | Меркурий
Günəşə ən yaxındır | is nearest to the Sun | находится ближе всех к Солнцу
Ona görə orada il ən qısadır. | So its year is the shortest. | Поэтому год там самый короткий.

Venera | Venus | Венера
ən isti səthə malikdir | has the hottest surface | имеет самую горячую поверхность
Sıx atmosferi istini saxlayır. | Its thick atmosphere traps heat. | Плотная атмосфера удерживает тепло.

Yer | Earth | Земля
su okeanları ilə örtülüdür | has oceans of water on its surface | имеет океаны воды на поверхности
Burada nə çox isti, nə də çox soyuqdur. | It is neither too hot nor too cold here. | Здесь не слишком жарко и не слишком холодно.

Mars | Mars | Марс
«Qırmızı planet» adlanır | is called the Red Planet | называется Красной планетой
Onun tozunda pas var. | Its dust contains rust. | В его пыли есть ржавчина.

Yupiter | Jupiter | Юпитер
ən böyükdür | is the largest | превосходит все другие по размеру
O, qaz nəhəngidir. | It is a gas giant. | Это газовый гигант.

Saturn | Saturn | Сатурн
ən parlaq halqalara malikdir | has the brightest rings | имеет самые яркие кольца
Halqalar buz parçalarından ibarətdir. | They are made of pieces of ice. | Они состоят из кусков льда.

Neptun | Neptune | Нептун
Günəşdən ən uzaqdır | is farthest from the Sun | находится дальше всех от Солнца
Ona görə orada il ən uzundur. | So its year is the longest. | Поэтому год там самый длинный.
`,
  ),
  ...sequences(
    'planet-order',
    3,
    `
Planetlər, Günəşdən uzaqlaşdıqca | The planets, going out from the Sun | Планеты по удалению от Солнца
Merkuri; Venera; Yer; Mars; Yupiter; Saturn; Uran; Neptun | Mercury; Venus; Earth; Mars; Jupiter; Saturn; Uranus; Neptune | Меркурий; Венера; Земля; Марс; Юпитер; Сатурн; Уран; Нептун
Əvvəl dörd daş planet, sonra dörd nəhəng gəlir. | Four rocky planets come first, then four giants. | Сначала четыре каменные планеты, затем четыре гиганта.
`,
  ),
  ...puzzles(
    'sky-puzzles',
    5,
    `
Gecə və gündüz niyə növbələşir? | Why do day and night take turns? | Почему сменяются день и ночь?
Yer öz oxu ətrafında fırlanır; Günəş Yerin ətrafında dolanır; Ay Günəşi örtür; buludlar Günəşi örtür | the Earth spins; the Sun circles the Earth; the Moon hides the Sun; clouds hide the Sun | Земля вращается вокруг оси; Солнце ходит вокруг Земли; Луна закрывает Солнце; облака закрывают Солнце
Yerin Günəşə baxan tərəfində gündüz, o biri tərəfində gecə olur. | It is day on the side facing the Sun and night on the other. | На стороне, обращённой к Солнцу, день, а на другой — ночь.

Bu planetlərdən hansında il Yerdəkindən qısadır? | On which of these planets is a year shorter than on Earth? | На какой из этих планет год короче земного?
Venera; Mars; Yupiter; Saturn | Venus; Mars; Jupiter; Saturn | Венера; Марс; Юпитер; Сатурн
Günəşə yaxın planet onun ətrafında daha tez dövr edir. Bunlardan yalnız Venera Günəşə Yerdən yaxındır. | A planet nearer the Sun goes round it sooner. Of these, only Venus is nearer than Earth. | Чем ближе планета к Солнцу, тем быстрее она его обходит. Из них ближе Земли только Венера.
`,
  ),
  ...puzzles(
    'sky-riddles',
    4,
    `
Günəş niyə başqa ulduzlardan böyük görünür? | Why does the Sun look bigger than the other stars? | Почему Солнце кажется больше других звёзд?
o bizə ən yaxındır; o ən böyük ulduzdur; o ən isti ulduzdur; o ən qocadır | it is the nearest; it is the largest; it is the hottest; it is the oldest | оно ближе всех; оно крупнее всех; оно горячее всех; оно старше всех
Bir çox ulduz Günəşdən böyükdür, amma çox uzaqda olduğu üçün nöqtə kimi görünür. | Many stars are larger than the Sun, but so far away that they look like dots. | Многие звёзды больше Солнца, но так далеки, что кажутся точками.
`,
  ),
];
