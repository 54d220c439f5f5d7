import { ASK, glossary, groups, puzzles, roles, sequences } from '../builders';

export const MY_BODY = [
  ...roles(
    'senses',
    1,
    ASK.thing,
    `
göz | the eye | глаз
rəngləri görür | sees colours | видит цвета
Gözünü yumsan, rəngi bilməzsən. | Shut your eyes and the colours are gone. | Закрой глаза — и цвета исчезнут.

qulaq | the ear | ухо
səsləri eşidir | hears sounds | слышит звуки
Onu çox bərk səsdən qoru. | Keep it safe from very loud noise. | Береги его от громкого шума.

burun | the nose | нос
iyi hiss edir | notices smells | чувствует запахи
İy hava ilə birlikdə buruna girir. | Smells come in with the air. | Запах попадает в него с воздухом.

dil | the tongue | язык
dadı hiss edir | tastes food | чувствует вкус
O, şirini turşdan ayırır. | It tells sweet from sour. | Он отличает сладкое от кислого.

dəri | the skin | кожа
bütün bədəni örtür | covers the whole body | покрывает всё тело
Onunla istini və soyuğu duyuruq. | With it we feel heat and cold. | Ею мы чувствуем тепло и холод.

diş | a tooth | зуб
yeməyi çeynəyir | chews food | жуёт пищу
Xırdalanmış yeməyi udmaq asandır. | Small pieces are easy to swallow. | Мелкие кусочки легко глотать.
`,
  ),
  ...groups(
    'body-parts',
    2,
    `
Başın hissələri | Parts of the head | Части головы
alın; yanaq; çənə; qaş | forehead; cheek; chin; eyebrow | лоб; щека; подбородок; бровь
Onları üzündə tapa bilərsən. | You can find them on your face. | Их можно найти на лице.

Qolun hissələri | Parts of the arm and hand | Части руки
dirsək; ovuc; bilək | elbow; palm; wrist | локоть; ладонь; запястье
Onlar əşyaları tutmağa kömək edir. | They help us to pick things up. | Они помогают брать предметы.

Ayağın hissələri | Parts of the leg and foot | Части ноги
diz; daban; bud | knee; heel; thigh | колено; пятка; бедро
Onlar yeriməyə kömək edir. | They help us to walk. | Они помогают ходить.
`,
  ),
  ...puzzles(
    'sense-puzzles',
    5,
    `
Gözlərin yumuludur. Şəkərli suyu duzlu sudan ayırmağa nə kömək edər? | Your eyes are shut. What tells sugary water from salty water? | Глаза закрыты. Что отличит сладкую воду от солёной?
dil; qulaq; barmaq; burun | the tongue; the ear; a finger; the nose | язык; ухо; палец; нос
Onların dadı fərqlidir, dadı isə dil hiss edir. | They differ in taste, and the tongue does the tasting. | Они различаются вкусом, а вкус чувствует язык.

Alma haqqında nəyi yalnız gözlə bilmək olar? | What can only your eyes tell you about an apple? | Что о яблоке можно узнать только глазами?
qırmızıdır; şirindir; bərkdir; soyuqdur | it is red; it is sweet; it is hard; it is cold | оно красное; оно сладкое; оно твёрдое; оно холодное
Dadı dil, bərkliyi və soyuğu dəri duyur. Rəngi isə yalnız göz görür. | The tongue finds taste, and the skin feels hard and cold. Only eyes see colour. | Вкус узнаёт язык, твёрдость и холод — кожа. А цвет видят только глаза.
`,
  ),
  ...puzzles(
    'sense-riddles',
    4,
    `
Burnun tutulub. Nəyi duymaq çətin olar? | Your nose is blocked. What is hard to notice? | У тебя заложен нос. Что трудно заметить?
gülün ətrini; topun rəngini; zəngin səsini; qarın soyuğunu | a rose’s scent; a ball’s colour; a bell’s ring; the cold of snow | аромат розы; цвет мяча; звон будильника; холод снега
Ətri burun hiss edir. Burun tutulanda iy ona çatmır. | The nose notices scents. When it is blocked, they cannot get in. | Запахи чувствует нос. Когда он заложен, запах в него не попадает.

Torbada top və kubik var. Baxmadan topu necə taparsan? | A bag holds a ball and a cube. How can you find the ball without looking? | В мешке мяч и кубик. Как найти мяч не глядя?
toxunmaqla; iyləməklə; dadmaqla; üfürməklə | by touching; by sniffing; by tasting; by blowing | потрогать; понюхать; лизнуть; подуть
Barmaqlar formanı duyur: topun küncü yoxdur. | Fingers feel shape: a ball has no corners. | Пальцы чувствуют форму: у мяча нет углов.
`,
  ),
];

export const KEEPING_CLEAN = [
  ...roles(
    'hygiene',
    1,
    ASK.thing,
    `
sabun | soap | мыло
əllərdən kiri yuyur | washes dirt off hands | смывает грязь с рук
Kirlə birlikdə mikroblar da gedir. | Germs go away with the dirt. | Вместе с грязью уходят микробы.

daraq | a comb | расчёска
saçı səliqəyə salır | tidies hair | приводит волосы в порядок
Hər kəsin öz darağı olmalıdır. | Everyone should have their own. | У каждого она должна быть своя.

diş fırçası | a toothbrush | зубная щётка
ağzı yemək qalığından təmizləyir | cleans food from the mouth | убирает остатки еды во рту
Dişlərini səhər və axşam fırçala. | Brush in the morning and at night. | Чисти зубы утром и вечером.

dəsmal | a towel | полотенце
yaş bədəni qurulayır | dries a wet body | вытирает мокрое тело
Parça suyu canına çəkir. | The cloth soaks up water. | Ткань впитывает воду.

güzgü | a mirror | зеркало
üzümüzü göstərir | shows us our face | показывает нам наше лицо
Onda üzünün təmiz olduğunu yoxlaya bilərsən. | In it you can check that your face is clean. | В нём можно проверить, чистое ли лицо.

çətir | an umbrella | зонт
yağışdan qoruyur | keeps the rain off | защищает от дождя
Yaş paltarda adam üşüyür. | Wet clothes make us cold. | В мокрой одежде легко замёрзнуть.
`,
  ),
];

export const STAYING_SAFE = [
  ...roles(
    'helpers',
    1,
    ASK.person,
    `
həkim | a doctor | врач
xəstələri müalicə edir | treats sick people | лечит больных
Dərmanı yalnız o təyin edir. | A doctor chooses the right medicine. | Лекарство назначает только он.

yanğınsöndürən | a firefighter | пожарный
alovu söndürür | puts out flames | тушит огонь
Tüstü görsən, böyükləri çağır. | If you see smoke, call a grown-up. | Увидишь дым — зови взрослых.

polis | a police officer | полицейский
oğruları tutur | catches thieves | ловит воров
Yolu itirsən, ondan kömək istə. | Ask one for help if you are lost. | Если потеряешься, попроси его помочь.

baytar | a vet | ветеринар
heyvanlara peyvənd edir | gives animals their vaccines | делает прививки животным
Peyvənd heyvanı xəstəlikdən qoruyur. | Vaccines keep animals well. | Прививки берегут животных от болезней.

sürücü | a driver | водитель
avtobusu idarə edir | steers the bus | управляет автобусом
Yolda onun fikrini yayındırma. | Do not distract a driver on the road. | Не отвлекай его в пути.
`,
  ),
  ...groups(
    'safe-acts',
    2,
    `
Təhlükəsiz işlər | Safe things to do | Безопасные поступки
kəmər taxmaq; səki ilə getmək; dəbilqə taxmaq; yaşıl işıqda keçmək | wearing a seat belt; walking on the pavement; wearing a helmet; crossing on green | пристегнуть ремень; идти по тротуару; надеть шлем; переходить на зелёный
Bu qaydalar səni zədədən qoruyur. | These rules keep you from getting hurt. | Эти правила берегут тебя от травм.

Təhlükəli işlər | Dangerous things to do | Опасные поступки
kibritlə oynamaq; yolda top oynamaq; pəncərədən sallanmaq; yad adamla getmək | playing with matches; playing ball on the road; leaning out of a window; leaving with a stranger | играть со спичками; играть в мяч на дороге; высовываться из окна; уходить с незнакомцем
Belə etsən, başına bəla gələ bilər. | Doing this can get you badly hurt. | Так можно попасть в беду.
`,
  ),
  ...puzzles(
    'safety-puzzles',
    4,
    `
Topun maşın yoluna düşdü. Nə etməlisən? | Your ball rolls onto the road. What should you do? | Твой мяч выкатился на дорогу. Что делать?
böyükləri çağırmaq; dalınca qaçmaq; dostunu göndərmək; yolda maşın saxlamaq | ask a grown-up; run after it; send a friend for it; step out to stop cars | позвать взрослого; бежать за ним; послать за ним друга; выйти навстречу машине
Maşın dərhal dayana bilmir. Uşaq yola çıxmamalıdır. | A car cannot stop at once. No child should step onto the road. | Машина не может сразу остановиться. Детям на дорогу выходить нельзя.
`,
  ),
];

export const FOOD = [
  ...groups(
    'foods',
    1,
    `
Süd məhsulları | Dairy foods | Молочные продукты
pendir; qatıq; ayran; kəsmik | cheese; yoghurt; ayran; curds | сыр; йогурт; айран; творог
Onlar süddən hazırlanır, sümükləri möhkəmləndirir. | They are made from milk and build strong bones. | Их делают из молока, они укрепляют кости.

Taxıl məhsulları | Grain foods | Зерновые продукты
çörək; makaron; düyü; lavaş | bread; pasta; rice; lavash | хлеб; макароны; рис; лаваш
Onlar dəndən alınır, bizə enerji verir. | They come from grain and give us energy. | Их получают из зерна, они дают энергию.

Tərəvəzlər | Vegetables | Овощи
çuğundur; turp; ispanaq | beetroot; radish; spinach | свёкла; редис; шпинат
Onlar ləkdə yetişir, vitaminlə zəngindir. | They grow in garden beds and are rich in vitamins. | Они растут на грядках и богаты витаминами.

Meyvələr | Fruit | Фрукты
şaftalı; heyva; portağal | peach; quince; orange | персик; айва; апельсин
Onlar ağacda yetişir, içində toxum olur. | They ripen on trees and hold seeds. | Они зреют на деревьях, внутри у них семена.
`,
  ),
];

export const ORGANS = [
  ...roles(
    'organs',
    1,
    ASK.thing,
    `
ürək | the heart | сердце
qanı damarlara vurur | pumps blood | перекачивает кровь
Onun döyüntüsünü nəbz kimi duyuruq. | We feel its beats as the pulse. | Его удары мы чувствуем как пульс.

ağciyər | the lung | лёгкое
havadan oksigen alır | takes oxygen from the air | берёт кислород из воздуха
Nəfəs alanda o genişlənir. | It swells when we breathe in. | При вдохе оно расширяется.

beyin | the brain | мозг
düşünür və yadda saxlayır | thinks and remembers | думает и запоминает
O, bütün bədəni idarə edir. | It controls the whole body. | Он управляет всем телом.

mədə | the stomach | желудок
udulan qidanı həzm edir | digests swallowed food | переваривает проглоченную пищу
Qida orada şirə ilə qarışır. | Food is mixed with its juice. | Пища смешивается там с соком.

böyrək | the kidney | почка
sidik əmələ gətirir | makes urine | образует мочу
Beləcə qan tullantılardan təmizlənir. | This clears waste from the blood. | Так кровь очищается от ненужных веществ.

qol əzələsi | an arm muscle | мышца руки
sümükləri hərəkət etdirir | moves the bones | двигает кости
O, yığılanda sümüyü dartır. | It shortens and pulls on a bone. | Она сокращается и тянет кость.

kəllə | the skull | череп
başı zərbədən qoruyur | shields the head from knocks | защищает голову от ударов
O, möhkəm sümüklərdən ibarətdir. | It is made of strong bones. | Он состоит из прочных костей.
`,
  ),
  ...sequences(
    'food-path',
    3,
    `
Bədəndə qidanın yolu | The path of food in the body | Путь пищи в организме
ağız; qida borusu; mədə; bağırsaq | mouth; gullet; stomach; intestine | рот; пищевод; желудок; кишечник
Qida çeynənir, udulur, həzm olunur və qana sorulur. | Food is chewed, swallowed, digested and taken into the blood. | Пищу жуют и глотают, потом она переваривается и всасывается.
`,
  ),
  ...groups(
    'habits',
    1,
    `
Faydalı vərdişlər | Healthy habits | Полезные привычки
səhər idman etmək; vaxtında yatmaq; meyvəni yumaq; otağı havalandırmaq; düz oturmaq | morning exercise; going to bed on time; washing fruit; airing the room; sitting up straight | делать зарядку; вовремя ложиться спать; мыть фрукты; проветривать комнату; сидеть прямо
Hərəkət, yuxu və təmizlik bədəni gücləndirir. | Movement, sleep and cleanliness keep the body strong. | Движение, сон и чистота укрепляют тело.

Zərərli vərdişlər | Harmful habits | Вредные привычки
dırnaq çeynəmək; çox konfet yemək; gecə telefona baxmaq; gölməçədən su içmək; çox bərk musiqi dinləmək | biting nails; eating many sweets; using a phone all night; drinking from a pond; playing very loud music | грызть ногти; есть много конфет; ночью сидеть в телефоне; пить из пруда; слушать очень громкую музыку
Belə vərdişlər zamanla sağlamlığı pozur. | Such habits damage health over time. | Такие привычки со временем портят здоровье.
`,
  ),
  ...puzzles(
    'organ-puzzles',
    5,
    `
Qaçanda ürək niyə tez döyünür? | Why does the heart beat faster when we run? | Почему при беге сердце бьётся чаще?
əzələlərə çox oksigen lazımdır; qan soyuyur; mədə boşalır; sümüklər ağırlaşır | muscles need more oxygen; the blood is getting colder; the stomach is getting empty; bones get heavier | мышцам нужен кислород; кровь становится холоднее; желудок пустеет; кости становятся тяжелее
İşləyən əzələlər çox oksigen işlədir, onu isə qan gətirir. | Working muscles use more oxygen, and blood brings it. | Работающие мышцы тратят больше кислорода, а приносит его кровь.
`,
  ),
  ...puzzles(
    'organ-riddles',
    4,
    `
Qabırğalar hansı orqanları zərbədən qoruyur? | Which organs do the ribs shield from knocks? | Какие органы рёбра защищают от ударов?
ürəyi və ağciyərləri; beyni və gözləri; dili və qulaqları; beyni və bağırsaqları | heart and lungs; brain and eyes; tongue and ears; brain and intestines | сердце и лёгкие; мозг и глаза; язык и уши; мозг и кишечник
Qabırğalar sinəni qəfəs kimi əhatə edir. Ürək və ağciyərlər sinədədir. | The ribs form a cage round the chest, where the heart and lungs are. | Рёбра, как клетка, окружают грудь, а в ней находятся сердце и лёгкие.

Əllərin təmiz görünür. Yeməkdən əvvəl onları niyə yumalısan? | Your hands look clean. Why wash them before eating? | Руки выглядят чистыми. Зачем мыть их перед едой?
mikroblar gözə görünmür; yaş əl yaxşı tutur; sabun yeməyi dadlı edir; su əlləri gücləndirir | germs are invisible; wet hands grip better; soap adds flavour; water makes hands strong | микробов не видно; мокрой рукой удобнее; с мылом вкуснее; вода делает руки сильнее
Mikroblar çox xırdadır, təmiz görünən əldə də olur. | Germs are too small to see, so they can be on hands that look clean. | Микробы так малы, что бывают и на чистых с виду руках.
`,
  ),
];

export const EMERGENCIES = [
  ...glossary(
    'hazards',
    2,
    `
zəlzələ | an earthquake | землетрясение
yeraltı təkanlardan yerin titrəməsi | a sudden shaking of the ground | дрожание земли от подземных толчков
Bu zaman pəncərədən uzaq dur, liftə minmə. | Keep away from windows and lifts. | Держись подальше от окон и лифта.

daşqın | a flood | наводнение
çay suyunun ətrafı basması | river water covering the land | затопление суши водой
Bu zaman hündür yerə qalx. | Move to high ground. | Нужно подняться на высокое место.

quraqlıq | a drought | засуха
uzun müddət yağışın yağmaması | a long time without rain | долгое время без дождей
Torpaq quruyur, əkinlər məhv olur. | The soil dries and crops die. | Почва сохнет, и посевы гибнут.

qar uçqunu | an avalanche | лавина
dağdan sürətlə enən qar kütləsi | snow rushing down a mountain | несущаяся с горы масса снега
O, dik yamaclarda baş verir. | It happens on steep slopes. | Она сходит с крутых склонов.

sürüşmə | a landslide | оползень
torpağın yamacla aşağı hərəkəti | soil moving down a slope | смещение грунта вниз по склону
Ağac kökləri yamacı möhkəmləndirir. | Tree roots help to hold a slope. | Корни деревьев укрепляют склон.

qasırğa | a hurricane | ураган
dağıdıcı, çox güclü külək | a storm with very violent wind | ветер разрушительной силы
Bu zaman möhkəm binada qal. | Stay inside a strong building. | Его пережидают в прочном здании.

epidemiya | an epidemic | эпидемия
xəstəliyin sürətlə yayılması | the fast spread of a disease | быстрое распространение болезни
Peyvənd və əl yumaq onu ləngidir. | Vaccines and hand washing slow it. | Прививки и мытьё рук её сдерживают.
`,
  ),
  ...puzzles(
    'emergency-puzzles',
    5,
    `
Evdə qaz iyi gəlir. Nə etmək olmaz? | You smell gas at home. What must you not do? | Дома пахнет газом. Чего делать нельзя?
işığı yandırmaq; pəncərəni açmaq; bayıra çıxmaq; böyükləri çağırmaq | switch on the light; open a window; go outside; call for a grown-up | включать свет; открывать окно; выходить на улицу; звать взрослых
Elektrik açarındakı kiçik qığılcım qazı alışdıra bilər. | A tiny spark in the switch can set the gas alight. | Искра в выключателе может поджечь газ.

Tüstülü otaqdan niyə əyilərək çıxırlar? | Why should you keep low when leaving a smoky room? | Почему из задымлённой комнаты выходят пригнувшись?
tüstü yuxarı qalxır; tüstü aşağı çökür; döşəmə yanmır; belə daha tezdir | smoke rises; smoke sinks; floors cannot burn; it is faster | дым идёт вверх; дым оседает вниз; пол не горит; так быстрее
İsti tüstü tavana yığılır, aşağıda hava daha təmiz olur. | Hot smoke gathers at the ceiling, so the air below is cleaner. | Горячий дым собирается у потолка, внизу воздух чище.
`,
  ),
];
