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
Su molekulunda üç atom var. | One of water has three atoms. | В молекуле воды три атома.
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
Xarici təbəqələri tamamlanıb, ona görə reaksiyaya girmirlər. | Their outer shell is full, so they hardly react. | Их внешний слой завершён, поэтому они почти не реагируют.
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
    `
N₂ + 3H₂ ⇌ 2NH₃ reaksiyasında istilik ayrılır. Tarazlığı ammonyaka tərəf nə yönəldər? | N₂ + 3H₂ ⇌ 2NH₃ gives out heat. What shifts the equilibrium towards ammonia? | Реакция N₂ + 3H₂ ⇌ 2NH₃ идёт с выделением тепла. Что сместит равновесие к аммиаку?
qazları sıxmaq; qarışığı qızdırmaq; katalizator qatmaq; azotu çıxarmaq | compressing the gases; heating the mixture; adding a catalyst; removing some nitrogen | сжатие газов; нагрев смеси; катализатор; удаление азота
Təzyiq artanda tarazlıq qaz molekulları az olan tərəfə keçir: 4 molekuldan 2 molekul alınır. | Higher pressure favours the side with fewer gas molecules: 4 become 2. | Рост давления смещает равновесие туда, где молекул газа меньше: из 4 получаются 2.

Hansı duzun suda məhlulu qələvi mühit yaradır? | Which salt gives an alkaline solution in water? | Раствор какой соли имеет щелочную среду?
Na₂CO₃; NH₄Cl; KNO₃; Al₂(SO₄)₃
Qüvvətli əsasın və zəif turşunun duzu hidroliz zamanı OH⁻ ionları verir. | A salt of a strong base and a weak acid hydrolyses to give OH⁻ ions. | Соль сильного основания и слабой кислоты при гидролизе даёт ионы OH⁻.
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
];
