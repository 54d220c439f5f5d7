import { ASK, glossary, groups, puzzles, roles, sequences } from '../builders';

export const SKELETON = [
  ...groups(
    'bones',
    1,
    `
Kəllə sümükləri | Skull bones | Кости черепа
ənsə sümüyü; gicgah sümüyü; almacıq sümüyü | occipital bone; temporal bone; zygomatic bone | затылочная кость; височная кость; скуловая кость
Onlar beyni qoruyur və üzü formalaşdırır. | They protect the brain and shape the face. | Они защищают мозг и образуют лицо.

Gövdə sümükləri | Trunk bones | Кости туловища
qabırğa; döş sümüyü; bel fəqərəsi | rib; sternum; lumbar vertebra | ребро; грудина; поясничный позвонок
Gövdə skeleti onurğa və döş qəfəsindən ibarətdir. | The trunk’s skeleton is the spine and the rib cage. | Скелет туловища — это позвоночник и грудная клетка.

Yuxarı ətraf sümükləri | Arm bones | Кости руки
bazu sümüyü; mil sümüyü; dirsək sümüyü | humerus; radius; ulna | плечевая кость; лучевая кость; локтевая кость
Çiyindən dirsəyədək bir, dirsəkdən biləyədək iki sümük var. | One bone runs from shoulder to elbow, and two from elbow to wrist. | В плече одна кость, а в предплечье две.

Aşağı ətraf sümükləri | Leg bones | Кости ноги
bud sümüyü; qamış sümüyü; diz qapağı | femur; tibia; patella | бедренная кость; большеберцовая кость; надколенник
Onlar yeriyəndə bədənin ağırlığını daşıyır. | They bear the body’s weight as we walk. | При ходьбе они несут вес тела.
`,
  ),
  ...roles(
    'movement',
    2,
    ASK.thing,
    `
vətər | a tendon | сухожилие
əzələni sümüyə birləşdirir | joins muscle to bone | крепит мышцу к кости
O, demək olar ki, uzanmır və qüvvəni ötürür. | It barely stretches, so it passes on the pull. | Оно почти не растягивается и передаёт тягу.

bağ | a ligament | связка
oynaqda sümükləri bir-birinə bağlayır | ties bone to bone at a joint | скрепляет кости в суставе
Ayaq burxulanda o zədələnir. | It is what a sprain injures. | Именно она страдает при подвёртывании ноги.

oynaq qığırdağı | joint cartilage | суставной хрящ
sümük uclarında sürtünməni azaldır | cuts friction at the ends of bones | уменьшает трение концов костей
Onun səthi hamar və elastikdir. | It is smooth and springy. | Он гладкий и упругий.

qırmızı sümük iliyi | red bone marrow | красный костный мозг
qan hüceyrələri yaradır | makes blood cells | образует клетки крови
O, süngəri sümüyün boşluqlarını doldurur. | It fills the spaces in spongy bone. | Он заполняет губчатое вещество костей.

diafraqma | the diaphragm | диафрагма
nəfəs alanda yığılıb enir | contracts and flattens as we inhale | сокращается и опускается при вдохе
Döş boşluğu genişlənir və hava içəri dolur. | The chest enlarges and air flows in. | Грудная полость расширяется, и воздух входит.
`,
  ),
  ...puzzles(
    'bone-puzzles',
    5,
    `
Sümüyü turşuda saxladılar və o, asan əyilən oldu. Turşu nəyi həll etdi? | A bone soaked in acid becomes easy to bend. What did the acid dissolve? | Кость выдержали в кислоте, и она стала гибкой. Что растворила кислота?
mineral duzları; kollagen liflərini; sümük iliyini; qan damarlarını | mineral salts; collagen fibres; bone marrow; blood vessels | минеральные соли; волокна коллагена; костный мозг; кровеносные сосуды
Sümüyə bərkliyi kalsium duzları, elastikliyi isə zülal verir. Duzlar gedəndə zülal qalır. | Calcium salts make bone hard, and protein makes it flexible. With the salts gone, protein is left. | Твёрдость кости дают соли кальция, а гибкость — белок. Соли ушли, белок остался.
`,
  ),
  ...puzzles(
    'muscle-puzzles',
    4,
    `
Qolu büküb açmaq üçün niyə ən azı iki əzələ lazımdır? | Why does it take at least two muscles to bend and straighten an arm? | Почему для сгибания и разгибания руки нужны хотя бы две мышцы?
əzələ yalnız darta bilir; əzələ yalnız itələyə bilir; bir əzələ çox tez yorulur; saiddə iki sümük var | a muscle can only pull; a muscle can only push; one muscle tires too fast; a forearm has two bones | мышца может только тянуть; мышца может только толкать; одна мышца быстро устаёт; в предплечье две кости
Əzələ yığılaraq dartır, itələyə bilmir. İkibaşlı əzələ qolu bükür, üçbaşlı əzələ açır. | A muscle pulls by shortening and cannot push. The biceps bends the arm, and the triceps straightens it. | Мышца, сокращаясь, тянет, а толкать не может. Бицепс сгибает руку, трицепс разгибает.
`,
  ),
];

export const CIRCULATION = [
  ...roles(
    'blood',
    2,
    ASK.thing,
    `
eritrosit | a red blood cell | эритроцит
oksigeni hemoqlobinlə daşıyır | carries oxygen on haemoglobin | переносит кислород с помощью гемоглобина
Dəmir çatışmayanda hemoqlobin azalır. | Haemoglobin runs low when iron is lacking. | При нехватке железа гемоглобина мало.

leykosit | a white blood cell | лейкоцит
mikrobları məhv edir | destroys germs | уничтожает микробы
İltihab zamanı onların sayı artır. | Their number rises during an infection. | При воспалении их становится больше.

trombosit | a platelet | тромбоцит
laxtalanmanı başladır | starts clotting | запускает свёртывание
Laxta yaranı bağlayır. | The clot seals a wound. | Сгусток закрывает рану.

arteriya | an artery | артерия
qanı ürəkdən aparır | leads blood away from the heart | несёт кровь от сердца
Qalın divarı yüksək təzyiqə dözür. | Its thick wall stands high pressure. | Её толстая стенка выдерживает высокое давление.

vena | a vein | вена
qanı ürəyə gətirir | leads blood back to the heart | несёт кровь к сердцу
Orada təzyiq aşağı olur. | The pressure in it is low. | Давление в ней низкое.

kapilyar | a capillary | капилляр
maddələri divarından toxumalara ötürür | lets substances through its wall to tissues | пропускает вещества через стенку в ткани
Onun divarı cəmi bir qat hüceyrədir. | Its wall is one cell thick. | Его стенка — всего один слой клеток.
`,
  ),
  ...sequences(
    'blood-and-air',
    3,
    `
Qanın yolu | The path of blood | Путь крови
sağ qulaqcıq; sağ mədəcik; ağciyərlər; sol qulaqcıq; sol mədəcik; aorta | right atrium; right ventricle; lungs; left atrium; left ventricle; aorta | правое предсердие; правый желудочек; лёгкие; левое предсердие; левый желудочек; аорта
Ürəyin sağ yarısı qanı ağciyərlərə, sol yarısı bədənə vurur. | The right side pumps to the lungs, and the left to the body. | Правая половина сердца гонит кровь в лёгкие, левая — к телу.

Nəfəs alanda havanın yolu | The path of air breathed in | Путь воздуха при вдохе
burun boşluğu; udlaq; qırtlaq; nəfəs borusu; bronxlar; alveollar | nasal cavity; pharynx; larynx; trachea; bronchi; alveoli | носовая полость; глотка; гортань; трахея; бронхи; альвеолы
Hava yolda isinir və təmizlənir, alveollarda oksigen qana keçir. | Air is warmed and cleaned on the way, and oxygen enters the blood in the alveoli. | По пути воздух греется и очищается, а в альвеолах кислород переходит в кровь.
`,
  ),
  ...puzzles(
    'blood-puzzles',
    5,
    `
Hansı damardakı qanda oksigen azdır? | Which vessel carries oxygen-poor blood? | По какому сосуду течёт бедная кислородом кровь?
ağciyər arteriyası; ağciyər venası; aorta; yuxu arteriyası | pulmonary artery; pulmonary vein; aorta; carotid artery | лёгочная артерия; лёгочная вена; аорта; сонная артерия
Damarı axının istiqamətinə görə adlandırırlar. Bu arteriya qanı oksigen almaq üçün ağciyərə aparır. | Vessels are named by direction of flow. This artery takes blood to the lungs to pick up oxygen. | Сосуды называют по направлению тока. Эта артерия несёт кровь в лёгкие за кислородом.

Sol mədəciyin divarı niyə sağınkından qalındır? | Why is the wall of the left ventricle thicker than that of the right? | Почему стенка левого желудочка толще, чем правого?
qanı bütün bədənə vurur; qanı ağciyərlərə vurur; hər vurğuda daha çox qan vurur; daha tez-tez yığılır | it pumps to the whole body; it pumps to the lungs; it pumps more blood a beat; it beats more often | он гонит кровь по всему телу; он гонит кровь в лёгкие; он выталкивает больше крови; он сокращается чаще
Mədəciklər eyni vaxtda eyni həcmdə qan vurur. Amma böyük dövran üçün daha yüksək təzyiq lazımdır. | Both ventricles pump equal volumes together. But the circuit round the body needs a higher pressure. | Желудочки одновременно выталкивают равные объёмы. Но для большого круга нужно большее давление.

Uzun müddət uca dağda yaşayan insanın qanında nə çoxalır? | What increases in the blood of someone who lives high in the mountains for months? | Чего становится больше в крови человека, долго живущего высоко в горах?
eritrositlər; leykositlər; anticisimlər; qlükoza | red cells; white cells; antibodies; glucose | эритроцитов; лейкоцитов; антител; глюкозы
Seyrək havada hər nəfəslə az oksigen gəlir. Orqanizm oksigen daşıyıcılarını artırır. | Thin air gives less oxygen in each breath, so the body makes more oxygen carriers. | В разреженном воздухе вдох даёт меньше кислорода, и организм создаёт больше его переносчиков.
`,
  ),
  ...puzzles(
    'breathing-puzzles',
    4,
    `
Nəfəslə verilən havada hansı qaz ən çoxdur? | Which gas is there most of in the air we breathe out? | Какого газа больше всего в выдыхаемом воздухе?
azot; karbon qazı; oksigen; su buxarı | nitrogen; carbon dioxide; oxygen; water vapour | азота; углекислого газа; кислорода; водяного пара
Orqanizm azotu sərf etmir, o yenə havanın təxminən dörddə üçüdür. Karbon qazı isə cəmi 4% olur. | The body does not use nitrogen, so it is still about three quarters of the air. Carbon dioxide is only 4%. | Азот организм не расходует, и его по-прежнему около трёх четвертей. Углекислого газа лишь 4%.
`,
  ),
];

export const DIGESTION = [
  ...roles(
    'digestion',
    2,
    ASK.organ,
    `
qaraciyər | the liver | печень
öd hazırlayır | produces bile | вырабатывает желчь
Öd yağı xırda damcılara parçalayır. | Bile breaks fat into tiny droplets. | Желчь дробит жир на мелкие капли.

mədə | the stomach | желудок
xlorid turşusu ifraz edir | secretes hydrochloric acid | выделяет соляную кислоту
Turş mühitdə pepsin zülalları parçalayır. | In the acid, pepsin breaks down proteins. | В кислой среде пепсин расщепляет белки.

nazik bağırsaq | the small intestine | тонкая кишка
qida maddələrini xovlarla sorur | absorbs nutrients through villi | всасывает вещества через ворсинки
Xovlar sorulma səthini xeyli artırır. | Villi give it a huge surface. | Ворсинки сильно увеличивают её поверхность.

yoğun bağırsaq | the large intestine | толстая кишка
həzm olunmamış qalıqları qatılaşdırır | firms up undigested remains | уплотняет непереваренные остатки
Orada qalıqlardan su sorulur. | It takes water back from them. | В ней из остатков всасывается вода.

tüpürcək vəzisi | a salivary gland | слюнная железа
ağız boşluğuna amilaza ifraz edir | releases amylase into the mouth | выделяет амилазу в рот
Uzun çeynənən çörək buna görə şirin dadır. | That is why well-chewed bread tastes sweet. | Поэтому хлеб, если долго жевать, сладковат.

qida borusu | the oesophagus | пищевод
loxmanı udlaqdan aşağı ötürür | passes food down from the throat | проводит пищу вниз от глотки
Divarının əzələləri dalğavari yığılır. | Its muscles squeeze in waves. | Его мышцы сокращаются волнами.
`,
  ),
  ...roles(
    'deficiencies',
    3,
    ASK.thing,
    `
C vitamini çatışmazlığı | a lack of vitamin C | недостаток витамина C
sinqaya səbəb olur | causes scurvy | вызывает цингу
Bu vitamin itburnu və sitruslarda çoxdur. | Rose hips and citrus fruit are rich in it. | Этого витамина много в шиповнике и цитрусовых.

D vitamini çatışmazlığı | a lack of vitamin D | недостаток витамина D
raxitə səbəb olur | causes rickets | вызывает рахит
Onsuz kalsium pis mənimsənilir. | Without it calcium is poorly absorbed. | Без него плохо усваивается кальций.

A vitamini çatışmazlığı | a lack of vitamin A | недостаток витамина A
toyuq korluğuna səbəb olur | causes night blindness | вызывает куриную слепоту
Bu vitamin görmə piqmenti üçün lazımdır. | The eye’s light-sensitive pigment is made from it. | Он нужен для зрительного пигмента.

yod çatışmazlığı | a lack of iodine | недостаток йода
ura (zoba) səbəb olur | causes goitre | вызывает зоб
Qalxanabənzər vəzi hormonunu yoddan hazırlayır. | The thyroid needs iodine for its hormone. | Йод нужен щитовидной железе для гормона.

dəmir çatışmazlığı | a lack of iron | недостаток железа
qanazlığının əsas səbəbidir | is the main cause of anaemia | чаще всего вызывает малокровие
Dəmir hemoqlobinin tərkibinə daxildir. | Iron is part of haemoglobin. | Железо входит в состав гемоглобина.
`,
  ),
];

export const NERVES = [
  ...roles(
    'brain',
    2,
    ASK.thing,
    `
beyincik | the cerebellum | мозжечок
hərəkətləri uzlaşdırır | coordinates movement | согласует движения
O zədələnəndə yeriş səndələyir. | Damage to it makes walking unsteady. | При его повреждении походка шаткая.

uzunsov beyin | the medulla oblongata | продолговатый мозг
tənəffüs ritmini yaradır | sets the rhythm of breathing | задаёт ритм дыхания
Həyat üçün vacib mərkəzlər oradadır. | It holds the centres that keep us alive. | В нём лежат жизненно важные центры.

beyin qabığı | the cerebral cortex | кора больших полушарий
nitqə və təfəkkürə cavabdehdir | handles speech and thought | отвечает за речь и мышление
Qırışlar onun sahəsini artırır. | Its folds increase its area. | Извилины увеличивают её площадь.

hipotalamus | the hypothalamus | гипоталамус
temperaturu və susuzluğu tənzimləyir | regulates temperature and thirst | регулирует температуру и жажду
O, sinir və endokrin sistemləri əlaqələndirir. | It links the nervous and endocrine systems. | Он связывает нервную и эндокринную системы.

onurğa beyni | the spinal cord | спинной мозг
diz refleksinin mərkəzidir | is the centre of the knee-jerk reflex | содержит центр коленного рефлекса
Sadə reflekslər baş beynin iştirakı olmadan gedir. | Simple reflexes do not wait for the brain. | Простые рефлексы идут без участия головного мозга.

tor qişa | the retina | сетчатка
işığı sinir impulsuna çevirir | turns light into nerve impulses | превращает свет в нервные импульсы
Onda çöpcüklər və kolbacıqlar var. | It holds the rods and cones. | В ней находятся палочки и колбочки.

daxili qulağın ilbizi | the cochlea | улитка внутреннего уха
səsi sinir impulsuna çevirir | turns sound into nerve impulses | превращает звук в нервные импульсы
Ondakı maye tüklü hüceyrələri titrədir. | Its fluid shakes the hair cells. | Жидкость в ней колеблет волосковые клетки.
`,
  ),
  ...groups(
    'reflexes',
    1,
    `
Şərtsiz reflekslər | Inborn reflexes | Безусловные рефлексы
tozdan asqırmaq; işıqda bəbəyin daralması; körpənin əmməsi; əli istidən çəkmək | sneezing at dust; pupils narrowing in light; a newborn sucking; jerking a hand from heat | чихание от пыли; сужение зрачка на свету; сосание у младенца; отдёргивание руки от горячего
Onlar anadangəlmədir və hamıda olur. | Everyone has them from birth. | Они врождённые и есть у всех.

Şərti reflekslər | Learned reflexes | Условные рефлексы
qırmızı işıqda dayanmaq; adını eşidib çevrilmək; limonu görəndə ağzın sulanması; zəngdə sinfə getmək | stopping at a red light; turning at your name; drooling at the sight of lemon; going to class at the bell | остановка на красный свет; отклик на своё имя; слюноотделение при виде лимона; возвращение в класс по звонку
Onlar həyat boyu təkrar nəticəsində qazanılır. | They are gained through repeated experience. | Они приобретаются при повторении в течение жизни.
`,
  ),
  ...sequences(
    'reflex-arc',
    3,
    `
Refleks qövsü | A reflex arc | Рефлекторная дуга
reseptor; hissi neyron; ara neyron; hərəki neyron; əzələ | receptor; sensory neuron; relay neuron; motor neuron; muscle | рецептор; чувствительный нейрон; вставочный нейрон; двигательный нейрон; мышца
İmpuls mərkəzi sinir sisteminə gedir, oradan işçi orqana qayıdır. | The impulse goes to the central nervous system and out to the working organ. | Импульс идёт в центральную нервную систему, а оттуда к рабочему органу.
`,
  ),
  ...puzzles(
    'reflex-puzzles',
    5,
    `
Əlini isti çaydandan ağrını duymamış çəkirsən. Niyə? | You jerk your hand off a hot kettle before you feel pain. Why? | Ты отдёргиваешь руку от горячего чайника раньше, чем чувствуешь боль. Почему?
əmri onurğa beyni verir; əmri beyin qabığı verir; əzələ sinirsiz işləyir; əmri qandakı hormon gətirir | the spinal cord responds; the cortex responds first; muscles act without nerves; a hormone is released | команду даёт спинной мозг; команду даёт кора мозга; мышца работает без нервов; команду приносит гормон
Refleks qövsü onurğa beynində qapanır. Ağrı isə siqnal beyin qabığına çatanda duyulur. | The reflex arc turns round in the spinal cord. Pain is felt only when the signal reaches the cortex. | Дуга рефлекса замыкается в спинном мозге. А боль ощущается, лишь когда сигнал дойдёт до коры.
`,
  ),
];

export const HORMONES = [
  ...roles(
    'hormones',
    3,
    'Hansı hormon {1}? | Which hormone {1}? | Какой гормон {1}?',
    `
insulin | insulin | инсулин
qanda qlükozanı azaldır | lowers blood glucose | снижает уровень глюкозы в крови
O çatışmayanda şəkərli diabet yaranır. | Too little of it causes diabetes. | При его нехватке развивается диабет.

adrenalin | adrenaline | адреналин
bədəni ani təhlükəyə hazırlayır | readies the body for sudden danger | готовит тело к внезапной опасности
Onu böyrəküstü vəzilər ifraz edir. | The adrenal glands release it. | Его выделяют надпочечники.

tiroksin | thyroxine | тироксин
yod saxlayır və mübadiləni sürətləndirir | contains iodine and speeds metabolism | содержит йод и ускоряет обмен веществ
Onu qalxanabənzər vəzi hazırlayır. | The thyroid gland makes it. | Его вырабатывает щитовидная железа.

somatotropin | somatotropin | соматотропин
artıq olanda nəhəngliyə səbəb olur | causes gigantism when in excess | в избытке вызывает гигантизм
Bu, hipofizin boy hormonudur. | It is the pituitary’s growth hormone. | Это гормон роста из гипофиза.

melatonin | melatonin | мелатонин
yuxu ritmini tənzimləyir | sets the rhythm of sleep | регулирует ритм сна
Epifiz onu qaranlıqda ifraz edir. | The pineal gland releases it in the dark. | Эпифиз выделяет его в темноте.

vazopressin | vasopressin | вазопрессин
böyrəkdə suyu saxlayır | makes the kidneys save water | задерживает воду в почках
Susuz qalanda sidik buna görə qatılaşır. | That is why urine is darker when we are thirsty. | Поэтому при жажде моча становится концентрированной.
`,
  ),
  ...puzzles(
    'nerve-puzzles',
    5,
    `
Adam ayağına toxunulduğunu hiss edir, amma onu tərpədə bilmir. Nə zədələnmiş ola bilər? | A person can feel a touch on the foot but cannot move it. What may be damaged? | Человек чувствует прикосновение к стопе, но не может ею двигать. Что может быть повреждено?
hərəki neyronlar; hissi neyronlar; dəri reseptorları; görmə siniri | motor neurons; sensory neurons; skin receptors; the optic nerve | двигательные нейроны; чувствительные нейроны; рецепторы кожи; зрительный нерв
Siqnal beyinə çatır, deməli, hissi yol sağlamdır. Əmr isə əzələyə çatmır. | The signal reaches the brain, so the sensory path works. The command does not reach the muscle. | Сигнал доходит до мозга, значит, чувствительный путь цел. А команда до мышцы не доходит.

İnsulini niyə adi həb kimi udmurlar, iynə ilə vururlar? | Why is insulin injected rather than swallowed as a plain tablet? | Почему инсулин вводят уколом, а не глотают в обычной таблетке?
mədə-bağırsaqda həzm olunur; dadı çox acı olur; yalnız dəriyə təsir edir; mədədə dərhal yağa çevrilir | it would be digested; it tastes too bitter; it acts only on the skin; it would turn to fat | он бы переварился; он слишком горький; он действует лишь на кожу; он стал бы жиром
İnsulin zülaldır. Həzm fermentləri onu qana çatmamış aminturşulara parçalayar. | Insulin is a protein. Digestive enzymes would split it into amino acids before it reached the blood. | Инсулин — белок. Пищеварительные ферменты расщепили бы его до аминокислот раньше, чем он попал бы в кровь.
`,
  ),
  ...puzzles(
    'hormone-puzzles',
    4,
    `
İnsan istidə çox tərləyib və su içməyib. Vazopressin və sidik necə dəyişər? | Someone has sweated a lot and drunk nothing. What happens to vasopressin and to urine volume? | Человек сильно потел и не пил. Что будет с вазопрессином и объёмом мочи?
hormon artar, sidik azalar; hormon azalar, sidik artar; hər ikisi xeyli artar; hər ikisi xeyli azalar | more hormone, less urine; less hormone, more urine; more hormone, more urine; less hormone, less urine | гормона больше, мочи меньше; гормона меньше, мочи больше; больше и гормона, и мочи; меньше и гормона, и мочи
Su azalanda vazopressin çox ifraz olunur və böyrəklər suyu qana qaytarır. | When water is short, more vasopressin is released, and the kidneys return water to the blood. | При нехватке воды вазопрессина выделяется больше, и почки возвращают воду в кровь.
`,
  ),
];

export const IMMUNITY = [
  ...groups(
    'diseases',
    2,
    `
Virus xəstəlikləri | Viral diseases | Вирусные болезни
qrip; qızılca; quduzluq; suçiçəyi | influenza; measles; rabies; chickenpox | грипп; корь; бешенство; ветрянка
Viruslar hüceyrədə çoxalır, antibiotik onlara təsir etmir. | Viruses multiply inside cells, and antibiotics do not act on them. | Вирусы размножаются в клетках, антибиотики на них не действуют.

Bakterial xəstəliklər | Bacterial diseases | Бактериальные болезни
vərəm; vəba; tetanus; taun | tuberculosis; cholera; tetanus; plague | туберкулёз; холера; столбняк; чума
Onları bakteriyalar törədir, müalicədə antibiotik işlədilir. | Bacteria cause them, so antibiotics are used in treatment. | Их вызывают бактерии, поэтому при лечении применяют антибиотики.

İrsi xəstəliklər | Inherited disorders | Наследственные болезни
hemofiliya; talassemiya; fenilketonuriya | haemophilia; thalassaemia; phenylketonuria | гемофилия; талассемия; фенилкетонурия
Onlar genlərlə ötürülür və yoluxucu deyil. | They are passed on in genes and cannot be caught. | Они передаются с генами и не заразны.

Parazitar xəstəliklər | Caused by protozoa or worms | Паразитарные болезни
malyariya; askaridoz; lyamblioz | malaria; ascariasis; giardiasis | малярия; аскаридоз; лямблиоз
Onları bədəndə yaşayan ibtidailər və ya qurdlar törədir. | These parasites live and feed in the body. | Их вызывают живущие в теле простейшие или черви.
`,
  ),
  ...glossary(
    'immunity',
    3,
    `
peyvənd | a vaccine | вакцина
immun yaddaş yaradan preparat | a preparation that builds immune memory | препарат, создающий иммунную память
Orqanizm törədicini əvvəlcədən tanıyır. | The body learns to know a germ in advance. | Организм заранее учится узнавать возбудителя.

müalicə zərdabı | an antiserum | лечебная сыворотка
hazır anticisimlər olan preparat | a preparation of ready-made antibodies | препарат с готовыми антителами
O, dərhal, amma qısa müddət təsir edir. | It acts at once, but not for long. | Она действует сразу, но недолго.

antibiotik | an antibiotic | антибиотик
bakteriyaları məhv edən dərman | a drug that kills bacteria | лекарство, убивающее бактерии
Onların ən məşhuru penisillindir. | Penicillin is the best-known one. | Самый известный из них — пенициллин.

allergiya | an allergy | аллергия
zərərsiz maddəyə həddən artıq reaksiya | an overreaction to a harmless substance | чрезмерная реакция на безвредное вещество
İmmun sistem, məsələn, tozcuğu təhlükə sayır. | The immune system treats pollen, say, as a threat. | Иммунитет принимает, например, пыльцу за угрозу.

faqositoz | phagocytosis | фагоцитоз
hüceyrənin mikrobu udması | the engulfing of a germ by a cell | поглощение микроба клеткой
Leykosit udduğu mikrobu həzm edir. | A white cell digests what it has engulfed. | Лейкоцит переваривает захваченный микроб.
`,
  ),
  ...puzzles(
    'immunity-puzzles',
    5,
    `
İnsanı gürzə sancıb. Ona niyə peyvənd yox, zərdab vururlar? | Someone has been bitten by a viper. Why are they given an antiserum and not a vaccine? | Человека укусила гюрза. Почему ему вводят сыворотку, а не вакцину?
anticisimlər dərhal lazımdır; zərdab ömürlük immunitet verir; zərdab bakteriyaları öldürür; peyvənd çox tez təsir edir | antibodies are needed now; it gives lifelong immunity; it kills bacteria in the bite; a vaccine acts too quickly | антитела нужны немедленно; она даёт иммунитет навсегда; она убивает бактерии в ране; вакцина действует слишком быстро
Peyvənddən sonra anticisimlərin yaranması həftələr çəkir. Zərdabda isə onlar hazırdır. | After a vaccine the body takes weeks to make antibodies. An antiserum has them ready. | После вакцины антитела образуются неделями. А в сыворотке они уже готовы.
`,
  ),
];
