import { glossary, groups, puzzles, roles } from '../builders';

export const SUBSTANCES = [
  ...groups(
    'substance-kinds',
    2,
    `
Metal elementlər | Metal elements | Простые вещества-металлы
civə; kalsium; sink; natrium | mercury; calcium; zinc; sodium | ртуть; кальций; цинк; натрий
Metallar parlaqdır, istiliyi və cərəyanı yaxşı keçirir. | Metals are shiny and conduct heat and electricity well. | Металлы блестят и хорошо проводят тепло и ток.

Qeyri-metal elementlər | Non-metal elements | Простые вещества-неметаллы
kükürd; azot; xlor; fosfor | sulfur; nitrogen; chlorine; phosphorus | сера; азот; хлор; фосфор
Onlar bir elementdən ibarətdir, amma metal xassələri yoxdur. | Each is one element, without the properties of a metal. | Они состоят из одного элемента, но не имеют свойств металлов.

Kimyəvi birləşmələr | Compounds | Сложные вещества
su; metan; xörək duzu; ammonyak | water; methane; table salt; ammonia | вода; метан; поваренная соль; аммиак
Onlarda müxtəlif elementlər sabit nisbətdə birləşib. | Different elements are bonded in them in a fixed ratio. | В них разные элементы связаны в постоянном соотношении.

Ərintilər | Alloys | Сплавы
polad; tunc; çuqun | steel; bronze; cast iron | сталь; бронза; чугун
Ərinti metalın başqa elementlərlə qarışığıdır. | An alloy is a metal mixed with other elements. | Сплав — смесь металла с другими элементами.
`,
  ),
];

export const PARTICLES = [
  ...glossary(
    'particles',
    1,
    `
proton | a proton | протон
nüvənin müsbət yüklü hissəciyi | a positive particle in the nucleus | положительная частица ядра
Onların sayı elementi müəyyən edir. | Their number decides the element. | Их число определяет элемент.

neytron | a neutron | нейтрон
nüvənin yüksüz hissəciyi | an uncharged particle in the nucleus | незаряженная частица ядра
Onun kütləsi təxminən protonunku qədərdir. | Its mass is about that of a proton. | Его масса почти равна массе протона.

elektron | an electron | электрон
nüvə ətrafındakı mənfi hissəcik | a negative particle round the nucleus | отрицательная частица вокруг ядра
Neytral atomda onların sayı protonların sayı qədərdir. | A neutral atom has as many of them as protons. | В нейтральном атоме их столько же, сколько протонов.

ion | an ion | ион
elektron vermiş və ya almış atom | an atom that has lost or gained electrons | атом, отдавший или принявший электроны
Ona görə onun yükü olur. | That leaves it with a charge. | Поэтому у него есть заряд.

molekul | a molecule | молекула
birləşmiş atomların neytral qrupu | a neutral group of bonded atoms | нейтральная группа связанных атомов
Su molekulunda üç atom var. | A water molecule has three atoms. | В молекуле воды три атома.
`,
  ),
  ...puzzles(
    'particle-puzzles',
    5,
    `
Hissəcikdə 11 proton, 12 neytron və 10 elektron var. Onun yükü neçədir? | A particle has 11 protons, 12 neutrons and 10 electrons. What is its charge? | В частице 11 протонов, 12 нейтронов и 10 электронов. Каков её заряд?
+1; −1; +2; 0
Neytronların yükü yoxdur. Müsbət yüklər mənfilərdən bir ədəd çoxdur: 11 − 10 = 1. | Neutrons carry no charge. There is one more positive charge than negative: 11 − 10 = 1. | У нейтронов заряда нет. Положительных зарядов на один больше: 11 − 10 = 1.

İki atomda protonların sayı eyni, neytronların sayı fərqlidir. Onlar nə ilə fərqlənir? | Two atoms have equal numbers of protons but different numbers of neutrons. How do they differ? | У двух атомов протонов поровну, а нейтронов — нет. Чем они различаются?
kütləsi ilə; nüvənin yükü ilə; sıra nömrəsi ilə; kimyəvi işarəsi ilə | in mass; in nuclear charge; in atomic number; in element | массой; зарядом ядра; порядковым номером; символом
Elementi və nüvənin yükünü protonlar müəyyən edir. Neytronlar yalnız kütləni dəyişir: bunlar izotoplardır. | Protons fix the element and the nuclear charge. Neutrons change only the mass: these are isotopes. | Элемент и заряд ядра задают протоны. Нейтроны меняют только массу: это изотопы.
`,
  ),
];

export const COMPOUND_CLASSES = [
  ...groups(
    'compound-classes',
    2,
    `
Oksidlər | Oxides | Оксиды
CaO; SO₃; Fe₂O₃; CO₂
Oksid iki elementdən ibarətdir və biri oksigendir. | An oxide has two elements, one of them oxygen. | Оксид состоит из двух элементов, один из которых кислород.

Turşular | Acids | Кислоты
HCl; H₂SO₄; HNO₃; H₃PO₄
Turşu hidrogendən və turşu qalığından ibarətdir. | An acid is hydrogen joined to an acid residue. | Кислота состоит из водорода и кислотного остатка.

Hidroksidlər (əsaslar) | Metal hydroxides | Основания
NaOH; Ca(OH)₂; KOH; Mg(OH)₂
Bu əsaslar metaldan və OH qruplarından ibarətdir. | These bases are a metal joined to OH groups. | Основание состоит из металла и групп OH.

Duzlar | Salts | Соли
NaCl; CuSO₄; KNO₃; CaCO₃
Duz metaldan və turşu qalığından ibarətdir. | A salt is a metal joined to an acid residue. | Соль состоит из металла и кислотного остатка.
`,
  ),
  ...puzzles(
    'compound-puzzles',
    5,
    `
Metalın oksidinin formulu X₂O₃ kimidir. Onun eyni valentli xloridinin formulu hansıdır? | A metal’s oxide is X₂O₃. What is its chloride, at the same valency? | Формула оксида металла — X₂O₃. Какова формула его хлорида при той же валентности?
XCl₃; XCl₂; X₂Cl₃; X₃Cl
Üç oksigen atomu altı rabitə yaradır, deməli, hər X üçvalentlidir. Xlor isə birvalentlidir. | Three oxygen atoms make six bonds, so each X has a valency of three. Chlorine’s is one. | Три атома кислорода дают шесть связей, значит, X трёхвалентен. А хлор одновалентен.

Oksidi suda həll etdilər və lakmus qızardı. Bu hansı oksid ola bilər? | An oxide is dissolved in water, and litmus turns red. Which oxide could it be? | Оксид растворили в воде, и лакмус покраснел. Какой это мог быть оксид?
SO₃; CaO; Na₂O; BaO
Lakmus turşuda qızarır. Qeyri-metal oksidi SO₃ su ilə turşu, qalanları isə qələvi verir. | Litmus is red in acid. The non-metal oxide SO₃ gives an acid with water, and the rest give alkalis. | Лакмус краснеет в кислоте. Оксид неметалла SO₃ даёт с водой кислоту, остальные — щёлочи.
`,
  ),
  ...puzzles(
    'salt-puzzles',
    4,
    `
Hansı iki maddə reaksiyaya girib duz və su verir? | Which two substances react to give a salt and water? | Какие два вещества дают при реакции соль и воду?
KOH + HNO₃; KOH + NaOH; HCl + HNO₃; CaO + CO₂
Əsas turşunu neytrallaşdırır: KOH + HNO₃ → KNO₃ + H₂O. İki oksid isə duzu susuz verir. | A base neutralises an acid: KOH + HNO₃ → KNO₃ + H₂O. The two oxides give a salt but no water. | Основание нейтрализует кислоту: KOH + HNO₃ → KNO₃ + H₂O. А два оксида дают соль без воды.
`,
  ),
];

export const REACTION_TYPES = [
  ...groups(
    'reaction-types',
    2,
    `
Birləşmə reaksiyaları | Combination | Реакции соединения
Fe + S → FeS; C + O₂ → CO₂; CaO + H₂O → Ca(OH)₂
Bir neçə maddədən bir maddə alınır. | Several substances form one. | Из нескольких веществ образуется одно.

Parçalanma reaksiyaları | Decomposition | Реакции разложения
CaCO₃ → CaO + CO₂; 2H₂O → 2H₂ + O₂; 2HgO → 2Hg + O₂
Bir maddədən bir neçə maddə alınır. | One substance forms several. | Из одного вещества образуется несколько.

Əvəzetmə reaksiyaları | Single displacement | Реакции замещения
Zn + 2HCl → ZnCl₂ + H₂; Fe + CuSO₄ → FeSO₄ + Cu; CuO + H₂ → Cu + H₂O
Bəsit maddə birləşmədəki elementin yerini tutur. | An element takes the place of another in a compound. | Простое вещество вытесняет элемент из сложного.

Mübadilə reaksiyaları | Double displacement | Реакции обмена
KOH + HCl → KCl + H₂O; AgNO₃ + KCl → AgCl + KNO₃; FeS + 2HCl → FeCl₂ + H₂S
İki birləşmə tərkib hissələrini dəyişir. | Two compounds swap their parts. | Два сложных вещества обмениваются частями.
`,
  ),
  ...puzzles(
    'mass-puzzles',
    5,
    `
Açıq qabda təbaşirə turşu tökdülər. Tərəzinin göstərişi niyə azalır? | Chalk reacts with acid in an open flask on a balance. Why does the reading fall? | Мел реагирует с кислотой в открытой колбе на весах. Почему показания уменьшаются?
qaz qabdan çıxır; atomlar yox olur; təbaşir həll olanda çəkisiz olur; atomlar kiçilir | a gas escapes; atoms are destroyed; dissolved chalk is weightless; atoms shrink | улетает газ; исчезают атомы; растворённый мел невесом; атомы сжимаются
Ümumi kütlə saxlanılır, amma yaranan CO₂ havaya keçir və artıq çəkilmir. | Total mass is conserved, but the CO₂ that forms leaves the flask and is no longer weighed. | Общая масса сохраняется, но образовавшийся CO₂ уходит из колбы и уже не взвешивается.
`,
  ),
];

export const PERIODIC_TABLE = [
  ...groups(
    'element-families',
    1,
    `
Qələvi metallar | Alkali metals | Щелочные металлы
litium; natrium; kalium | lithium; sodium; potassium | литий; натрий; калий
Onlar yeganə xarici elektronunu asan verir. | They easily lose their one outer electron. | Они легко отдают единственный внешний электрон.

Qələvi-torpaq metalları | Alkaline earth metals | Щёлочноземельные металлы
kalsium; stronsium; barium | calcium; strontium; barium | кальций; стронций; барий
Onların xarici təbəqəsində iki elektron var. | They have two outer electrons. | У них два внешних электрона.

Halogenlər | Halogens | Галогены
flüor; brom; yod | fluorine; bromine; iodine | фтор; бром; йод
Xarici təbəqəni tamamlamaq üçün onlara bir elektron çatmır. | They are one electron short of a full outer shell. | Им не хватает одного электрона до завершения слоя.

Təsirsiz qazlar | Noble gases | Благородные газы
helium; neon; arqon | helium; neon; argon | гелий; неон; аргон
Xarici təbəqələri tamamlanıb, ona görə, demək olar ki, reaksiyaya girmirlər. | Their outer shell is full, so they hardly react. | Их внешний слой завершён, поэтому они почти не реагируют.
`,
  ),
  ...groups(
    'bonds',
    3,
    `
İon rabitəli maddələr | Ionic bonding | Ионная связь
NaCl; KBr; CaF₂
Metal elektronu qeyri-metala verir, yaranan ionlar bir-birini cəzb edir. | A metal gives electrons to a non-metal, and the ions attract. | Металл отдаёт электроны неметаллу, и ионы притягиваются.

Polyar kovalent rabitəli maddələr | Polar covalent bonding | Ковалентная полярная связь
HCl; H₂O; NH₃
Ortaq elektron cütü daha elektromənfi qeyri-metala tərəf çəkilir. | The shared pair is drawn to the more electronegative non-metal. | Общая пара смещена к более электроотрицательному неметаллу.

Qeyri-polyar kovalent rabitəli maddələr | Non-polar covalent bonding | Ковалентная неполярная связь
N₂; Cl₂; O₂
Eyni atomlar ortaq elektronları bərabər cəzb edir. | Identical atoms pull equally on the shared electrons. | Одинаковые атомы притягивают общие электроны поровну.

Metal rabitəli maddələr | Metallic bonding | Металлическая связь
Cu; Al; Fe
Metal ionlarını ümumi sərbəst elektronlar birləşdirir. | Free electrons shared by all hold the metal ions together. | Ионы металла связаны общими свободными электронами.
`,
  ),
  ...puzzles(
    'bonding-puzzles',
    5,
    `
Bərk maddə cərəyan keçirmir, əridiləndə isə keçirir. Onda hansı rabitə var? | A solid does not conduct electricity, but does once melted. What bonding does it have? | Твёрдое вещество не проводит ток, а его расплав проводит. Какая в нём связь?
ion; metal; polyar kovalent; qeyri-polyar kovalent | ionic; metallic; polar covalent; non-polar covalent | ионная; металлическая; ковалентная полярная; ковалентная неполярная
Kristalda ionlar yerində bərkidilib, ərintidə isə hərəkət edib yük daşıyır. Metal bərk halda da keçirərdi. | Ions are fixed in a crystal, but move and carry charge in a melt. A metal would conduct as a solid too. | В кристалле ионы закреплены, а в расплаве движутся и переносят заряд. Металл проводил бы и твёрдым.

X atomunun xarici təbəqəsində 2, Y atomununkunda 7 elektron var. Onların birləşməsi hansıdır? | Atom X has 2 outer electrons and atom Y has 7. Which compound do they form? | У атома X на внешнем слое 2 электрона, у атома Y — 7. Какое соединение они образуют?
XY₂; X₂Y; X₂Y₇; XY
X iki elektron verir, hər Y isə yalnız birini alır. Ona görə iki Y atomu lazımdır. | X gives up two electrons, and each Y takes only one. So two atoms of Y are needed. | X отдаёт два электрона, а каждый Y принимает только один. Значит, нужны два атома Y.

Kalium su ilə niyə litiumdan daha şiddətli reaksiyaya girir? | Why does potassium react with water more violently than lithium? | Почему калий реагирует с водой активнее лития?
xarici elektronu nüvədən uzaqdır; xarici elektronları daha çoxdur; nüvəsində protonlar daha azdır; atomunun radiusu daha kiçikdir | its outer electron is further out; it has more electrons in its outer shell; its nucleus has fewer protons; its atom is much smaller | внешний электрон дальше от ядра; у него больше внешних электронов; в его ядре меньше протонов; его атом намного меньше
Hər ikisinin bir xarici elektronu var. Kaliumda o, nüvədən uzaqdır və daha asan qopur. | Each has one outer electron. In potassium it is further from the nucleus and is lost more easily. | У обоих один внешний электрон. У калия он дальше от ядра и отрывается легче.
`,
  ),
  ...puzzles(
    'shell-puzzles',
    4,
    `
Atomda elektronlar təbəqələr üzrə belə paylanıb: 2, 8, 7. Bu element hansı ailədəndir? | An atom’s electron shells hold 2, 8, 7. Which family is the element in? | Электроны атома распределены по слоям так: 2, 8, 7. К какому семейству относится элемент?
halogenlər; təsirsiz qazlar; qələvi metallar; qələvi-torpaq metalları | halogens; noble gases; alkali metals; alkaline earth metals | галогены; благородные газы; щелочные металлы; щёлочноземельные металлы
Ailəni xarici təbəqə müəyyən edir. Yeddi xarici elektron halogenlərdə olur, bu isə xlordur. | The outer shell decides the family. Seven outer electrons mark a halogen, and this one is chlorine. | Семейство определяет внешний слой. Семь внешних электронов — у галогенов, и это хлор.

Hansı ionda elektronların sayı neon atomundakı qədərdir? (Sıra nömrələri: Li 3, Ne 10, Mg 12, Cl 17, K 19) | Which ion has as many electrons as a neon atom? (Atomic numbers: Li 3, Ne 10, Mg 12, Cl 17, K 19) | В каком ионе столько же электронов, сколько в атоме неона? (Номера: Li 3, Ne 10, Mg 12, Cl 17, K 19)
Mg²⁺; Li⁺; Cl⁻; K⁺
Maqnezium iki elektron verir: 12 − 2 = 10. Litium ionunda 2, xlor və kalium ionlarında 18 elektron var. | Magnesium loses two electrons: 12 − 2 = 10. The lithium ion has 2, and the other two have 18. | Магний отдаёт два электрона: 12 − 2 = 10. В ионе лития их 2, в двух других — по 18.
`,
  ),
];

export const METALS_AND_GASES = [
  ...roles(
    'gases',
    2,
    'Hansı qaz {1}? | Which gas {1}? | Какой газ {1}?',
    `
oksigen | oxygen | кислород
közərən çöpü alışdırır | relights a glowing splint | зажигает тлеющую лучинку
O özü yanmır, yanmaya kömək edir. | It supports burning without burning itself. | Сам он не горит, но поддерживает горение.

hidrogen | hydrogen | водород
yananda yalnız su verir | burns to give only water | при горении даёт только воду
2H₂ + O₂ → 2H₂O.

karbon qazı | carbon dioxide | углекислый газ
əhəng suyunu bulandırır | turns limewater milky | вызывает помутнение известковой воды
Həll olmayan CaCO₃ çökür. | Insoluble CaCO₃ forms. | Выпадает нерастворимый CaCO₃.

ammonyak | ammonia | аммиак
yaş lakmusu göyərdir | turns damp litmus blue | окрашивает влажный лакмус в синий
Onun suda məhlulu qələvi mühit yaradır. | Its solution in water is alkaline. | Его водный раствор имеет щелочную среду.

xlor | chlorine | хлор
sarı-yaşıl rəngdədir | is yellow-green | имеет жёлто-зелёный цвет
O zəhərlidir, suyu zərərsizləşdirməkdə işlədilir. | It is toxic and is used to disinfect water. | Он ядовит, им обеззараживают воду.

hidrogen sulfid | hydrogen sulfide | сероводород
lax yumurta iyi verir | smells of rotten eggs | пахнет тухлыми яйцами
O, kükürdlü zülallar çürüyəndə yaranır. | It forms when proteins with sulfur decay. | Он образуется при гниении белков с серой.
`,
  ),
  ...puzzles(
    'metal-puzzles',
    5,
    `
Hansı metal duru xlorid turşusundan hidrogeni çıxarmır? | Which metal does not release hydrogen from dilute hydrochloric acid? | Какой металл не вытесняет водород из разбавленной соляной кислоты?
Cu; Zn; Mg; Fe
Mis aktivlik sırasında hidrogendən sonra gəlir. | Copper stands after hydrogen in the reactivity series. | Медь стоит в ряду активности после водорода.

Hansı iki məhlulu qarışdırdıqda çöküntü alınır? | Which two solutions give a precipitate when mixed? | Какие два раствора при смешивании дают осадок?
BaCl₂ + Na₂SO₄; NaCl + KNO₃; HCl + NaOH; Na₂CO₃ + HNO₃
Barium və sulfat ionları həll olmayan BaSO₄ əmələ gətirir. Qalan hallarda duzlar həll olur. | Barium and sulfate ions form insoluble BaSO₄. The other salts stay dissolved. | Ионы бария и сульфата дают нерастворимый BaSO₄. Остальные соли растворимы.

Hansı metalın lövhəsi polad gəmini korroziyadan qoruyar? | Plates of which metal would protect a steel ship from corrosion? | Пластины какого металла защитят стальной корабль от коррозии?
Zn; Cu; Ag; Pb
Sink dəmirdən aktivdir və onun əvəzinə oksidləşir. | Zinc is more reactive than iron and is oxidised in its place. | Цинк активнее железа и окисляется вместо него.
`,
  ),
];

export const RATES = [
  ...glossary(
    'kinetics',
    3,
    `
katalizator | a catalyst | катализатор
sərf olunmadan reaksiyanı sürətləndirən maddə | a substance that speeds a reaction but is not used up | вещество, которое ускоряет реакцию, не расходуясь
O, aktivləşmə enerjisi daha az olan yol açır. | It opens a path with a lower activation energy. | Он открывает путь с меньшей энергией активации.

inhibitor | an inhibitor | ингибитор
reaksiyanı ləngidən maddə | a substance that slows a reaction | вещество, замедляющее реакцию
Onunla, məsələn, korroziyanı azaldırlar. | It is used against corrosion, for example. | Им, например, сдерживают коррозию.

kimyəvi tarazlıq | equilibrium | химическое равновесие
düz və əks sürətlərin bərabərliyi | equality of forward and reverse rates | равенство прямой и обратной скоростей
Reaksiyalar davam edir, qatılıqlar isə dəyişmir. | Both reactions go on, yet concentrations stay constant. | Реакции идут, но концентрации не меняются.

oksidləşdirici | an oxidising agent | окислитель
elektron alan maddə | a substance that gains electrons | вещество, принимающее электроны
Onun oksidləşmə dərəcəsi azalır. | Its oxidation state falls. | Его степень окисления понижается.

reduksiyaedici | a reducing agent | восстановитель
elektron verən maddə | a substance that gives up electrons | вещество, отдающее электроны
Onun oksidləşmə dərəcəsi artır. | Its oxidation state rises. | Его степень окисления повышается.
`,
  ),
  ...puzzles(
    'equilibrium-puzzles',
    5,
    `
N₂ + 3H₂ ⇌ 2NH₃ reaksiyasında istilik ayrılır. Tarazlığı ammonyaka tərəf nə yönəldər? | N₂ + 3H₂ ⇌ 2NH₃ gives out heat. What shifts the equilibrium towards ammonia? | Реакция N₂ + 3H₂ ⇌ 2NH₃ идёт с выделением тепла. Что сместит равновесие к аммиаку?
qazları sıxmaq; qarışığı qızdırmaq; katalizator qatmaq; azotu çıxarmaq | compressing the gases; heating the mixture; adding a catalyst; removing some nitrogen | сжатие газов; нагрев смеси; катализатор; удаление азота
Təzyiq artanda tarazlıq qaz molekulları az olan tərəfə keçir: 4 molekuldan 2 molekul alınır. | Higher pressure favours the side with fewer gas molecules: 4 become 2. | Рост давления смещает равновесие туда, где молекул газа меньше: из 4 получаются 2.

Hansı duzun suda məhlulu qələvi mühit yaradır? | Which salt gives an alkaline solution in water? | Раствор какой соли имеет щелочную среду?
Na₂CO₃; NH₄Cl; KNO₃; Al₂(SO₄)₃
Qüvvətli əsasın və zəif turşunun duzu hidroliz zamanı OH⁻ ionları verir. | A salt of a strong base and a weak acid hydrolyses to give OH⁻ ions. | Соль сильного основания и слабой кислоты при гидролизе даёт ионы OH⁻.

Hansı qaz tarazlığı qabı sıxdıqda yerini dəyişmir? | Which equilibrium of gases does not shift when the vessel is compressed? | Какое равновесие газов не сместится при сжатии сосуда?
H₂ + I₂ ⇌ 2HI; 2NO₂ ⇌ N₂O₄; N₂ + 3H₂ ⇌ 2NH₃; 2CO + O₂ ⇌ 2CO₂
Təzyiq qaz molekulları az olan tərəfə üstünlük verir. Burada isə hər tərəfdə iki molekul var. | Pressure favours the side with fewer gas molecules. Here each side has two. | Давление благоприятствует стороне, где молекул газа меньше. А здесь их по две с каждой стороны.
`,
  ),
];

export const ELECTROLYTES = [
  ...groups(
    'electrolytes',
    2,
    `
Qüvvətli elektrolitlər | Strong electrolytes | Сильные электролиты
HNO₃; KOH; NaCl; HCl
Suda onlar demək olar ki, tamamilə ionlara ayrılır. | In water they split almost completely into ions. | В воде они почти полностью распадаются на ионы.

Zəif elektrolitlər | Weak electrolytes | Слабые электролиты
H₂CO₃; CH₃COOH; H₂S
Suda onların molekullarının yalnız az hissəsi ionlara ayrılır. | In water only a few of their molecules split into ions. | В воде на ионы распадается лишь малая часть их молекул.

Qeyri-elektrolitlər | Non-electrolytes | Неэлектролиты
C₆H₁₂O₆; C₁₂H₂₂O₁₁; C₂H₅OH
Şəkərlər və spirt suda molekul halında qalır və cərəyan keçirmir. | Sugars and alcohol stay as molecules in water and carry no current. | Сахара и спирт в воде остаются молекулами и не проводят ток.
`,
  ),
  ...puzzles(
    'ion-puzzles',
    4,
    `
Hər maddədən bir mol suda həll edilib. Hansı daha çox ion verir? | One mole of each is dissolved in water. Which gives the most ions? | В воде растворили по одному молю веществ. Какое даст больше всего ионов?
Na₂SO₄; NaCl; CH₃COOH; C₆H₁₂O₆
Na₂SO₄ üç mol, NaCl iki mol ion verir. Sirkə turşusu az dissosiasiya edir, qlükoza isə heç etmir. | Na₂SO₄ gives three moles of ions and NaCl two. Ethanoic acid barely ionises, and glucose not at all. | Na₂SO₄ даёт три моля ионов, NaCl — два. Уксусная кислота диссоциирует слабо, а глюкоза не диссоциирует.
`,
  ),
];
