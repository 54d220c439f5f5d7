import { glossary, groups, puzzles, roles, sequences } from '../builders';

export const CELL_CHEMISTRY = [
  ...groups(
    'biomolecules',
    1,
    `
Zülallar | Proteins | Белки
hemoqlobin; kollagen; keratin; pepsin | haemoglobin; collagen; keratin; pepsin | гемоглобин; коллаген; кератин; пепсин
Zülallar aminturşu zəncirləridir. | Proteins are chains of amino acids. | Белки — цепи аминокислот.

Karbohidratlar | Carbohydrates | Углеводы
qlikogen; sellüloza; riboza; nişasta | glycogen; cellulose; ribose; starch | гликоген; целлюлоза; рибоза; крахмал
Bunlar sadə şəkərlər və onların zəncirləridir. | These are simple sugars and chains of them. | Это простые сахара и цепи из них.

Lipidlər | Lipids | Липиды
xolesterin; mum; triqliserid | cholesterol; wax; triglyceride | холестерин; воск; триглицерид
Lipidlər suda həll olmayan yağabənzər maddələrdir. | Lipids are fatty substances that do not dissolve in water. | Липиды — жироподобные вещества, нерастворимые в воде.

Azotlu əsaslar | Nitrogenous bases | Азотистые основания
adenin; urasil; sitozin | adenine; uracil; cytosine | аденин; урацил; цитозин
Onlar nukleotidlərin tərkibinə daxildir. | They are parts of nucleotides. | Они входят в состав нуклеотидов.
`,
  ),
];

export const ORGANELLES = [
  ...roles(
    'organelles',
    2,
    'Hüceyrənin hansı strukturu {1}? | Which cell structure {1}? | Какая структура клетки {1}?',
    `
ribosom | the ribosome | рибосома
aminturşuları zəncirə birləşdirir | links amino acids into a chain | соединяет аминокислоты в цепь
Ardıcıllığı məlumat RNT-si müəyyən edir. | Messenger RNA dictates their order. | Их порядок задаёт информационная РНК.

lizosom | the lysosome | лизосома
köhnəlmiş orqanoidləri həzm edir | digests worn-out organelles | переваривает отслужившие органоиды
O, parçalayıcı fermentlərlə doludur. | It is full of digestive enzymes. | Она заполнена расщепляющими ферментами.

Holci kompleksi | the Golgi apparatus | аппарат Гольджи
zülalları ifraz üçün qablaşdırır | packages proteins for export | упаковывает белки для выведения
O, vəzi hüceyrələrində yaxşı inkişaf edib. | It is large in gland cells. | Он особенно развит в клетках желёз.

mitoxondri | the mitochondrion | митохондрия
oksigen sərf edərək ATF yaradır | uses oxygen to make ATP | образует АТФ, расходуя кислород
Fermentlər onun daxili membranında yerləşir. | The enzymes sit on its folded inner membrane. | Ферменты лежат на складках её внутренней мембраны.

nüvəcik | the nucleolus | ядрышко
ribosom hissəciklərini yığır | assembles ribosome subunits | собирает субъединицы рибосом
Ribosom RNT-si orada sintez olunur. | Ribosomal RNA is made there. | Там синтезируется рибосомная РНК.

hüceyrə mərkəzi | the centrosome | клеточный центр
bölünmə vətərlərini təşkil edir | organises the spindle | организует веретено деления
Vətərlər xromosomları qütblərə çəkir. | The spindle pulls chromosomes to the poles. | Нити веретена тянут хромосомы к полюсам.

hamar endoplazmatik şəbəkə | the smooth endoplasmic reticulum | гладкая эндоплазматическая сеть
lipidləri sintez edir | synthesises lipids | синтезирует липиды
Onun üzərində ribosom yoxdur. | It carries no ribosomes. | На ней нет рибосом.
`,
  ),
  ...puzzles(
    'cell-puzzles',
    5,
    `
Eritrositi distillə suyuna saldılar. Nə baş verər? | A red blood cell is put in distilled water. What happens? | Эритроцит поместили в дистиллированную воду. Что произойдёт?
şişib partlayar; büzüşər; dəyişməz; ikiyə bölünər | it swells and bursts; it shrinks and wrinkles; it stays the same; it divides in two | он набухнет и лопнет; он сморщится; он не изменится; он разделится надвое
Su osmosla duzun çox olduğu tərəfə, hüceyrəyə keçir, onu saxlayan divar isə yoxdur. | Water moves by osmosis into the saltier cell, which has no wall to hold it. | Вода за счёт осмоса идёт в более солёную клетку, а стенки у неё нет.

Qaynadılmış tüpürcək nişastanı niyə parçalamır? | Why does boiled saliva fail to break down starch? | Почему прокипячённая слюна не расщепляет крахмал?
ferment formasını itirib; ferment buxarlanıb; ferment şəkərə çevrilib; ferment çox fəallaşıb | the enzyme lost its shape; the enzyme evaporated; the enzyme turned into sugar; the enzyme became too active | фермент потерял форму; фермент испарился; фермент стал сахаром; фермент стал слишком активным
İsti zülalı denaturasiya edir və fəal mərkəz artıq nişastaya uyğun gəlmir. | Heat denatures the protein, so its active site no longer fits starch. | Нагрев денатурирует белок, и активный центр уже не подходит к крахмалу.

Hüceyrə zülal ifraz edir. Nişanlanmış aminturşu hansı yolu keçir? (EŞ — endoplazmatik şəbəkə) | A cell secretes a protein. Which route does a labelled amino acid take? (ER: endoplasmic reticulum) | Клетка выделяет белок. Какой путь пройдёт меченая аминокислота? (ЭПС — эндоплазматическая сеть)
EŞ → Holci → qovuqcuq; Holci → EŞ → qovuqcuq; nüvə → Holci → EŞ; lizosom → EŞ → Holci | ER → Golgi → vesicle; Golgi → ER → vesicle; nucleus → Golgi → ER; lysosome → ER → Golgi | ЭПС → Гольджи → пузырёк; Гольджи → ЭПС → пузырёк; ядро → Гольджи → ЭПС; лизосома → ЭПС → Гольджи
Zülal dənəvər şəbəkənin ribosomlarında qurulur, Holci kompleksində qablaşdırılır və qovuqcuqla çıxarılır. | The protein is built on ribosomes of the rough ER, packed in the Golgi apparatus and sent out in a vesicle. | Белок строится на рибосомах шероховатой ЭПС, упаковывается в аппарате Гольджи и выводится в пузырьке.
`,
  ),
  ...puzzles(
    'transport-puzzles',
    4,
    `
Zəhər hüceyrədə ATF sintezini dayandırdı. Hansı proses dayanacaq? | A poison stops a cell from making ATP. Which process will stop? | Яд остановил в клетке синтез АТФ. Какой процесс прекратится?
ionların fəal daşınması; suyun osmosla keçməsi; oksigenin diffuziyası; karbon qazının diffuziyası | active transport of ions; osmosis of water; diffusion of oxygen; diffusion of carbon dioxide | активный перенос ионов; осмос воды; диффузия кислорода; диффузия углекислого газа
Maddəni qatılığı çox olan tərəfə keçirmək enerji tələb edir. Diffuziya və osmos öz-özünə gedir. | Moving a substance towards its higher concentration takes energy. Diffusion and osmosis run by themselves. | Перенос вещества туда, где его больше, требует энергии. Диффузия и осмос идут сами.
`,
  ),
];

export const GENE_EXPRESSION = [
  ...glossary(
    'gene-expression',
    2,
    `
replikasiya | replication | репликация
DNT molekulunun ikiləşməsi | the copying of DNA into DNA | удвоение молекулы ДНК
Hər zəncir yeni zəncir üçün qəlib olur. | Each strand is a template for a new one. | Каждая цепь служит образцом для новой.

transkripsiya | transcription | транскрипция
DNT üzərində RNT sintezi | the making of RNA from DNA | синтез РНК на матрице ДНК
RNT-də timinin yerini urasil tutur. | RNA has uracil in place of thymine. | В РНК вместо тимина стоит урацил.

translyasiya | translation | трансляция
RNT üzərində zülal sintezi | the making of protein from RNA | синтез белка на матрице РНК
O, ribosomlarda gedir. | It takes place on ribosomes. | Она идёт на рибосомах.

kodon | a codon | кодон
məlumat RNT-sinin üç nukleotidi | a triplet of bases in messenger RNA | тройка нуклеотидов информационной РНК
O, bir aminturşunu və ya sintezin sonunu bildirir. | It stands for one amino acid or for a stop. | Он означает одну аминокислоту или конец синтеза.

antikodon | an anticodon | антикодон
nəqliyyat RNT-sinin tanıyıcı üçlüyü | the matching triplet of transfer RNA | распознающая тройка транспортной РНК
O, komplementarlıqla lazımi aminturşunu yerinə gətirir. | By base pairing it puts the right amino acid in place. | Благодаря комплементарности он ставит на место нужную аминокислоту.

denaturasiya | denaturation | денатурация
zülalın təbii formasını itirməsi | a protein’s loss of its natural shape | утрата белком природной формы
Yumurta ağı bişəndə belə olur. | It happens to egg white when it is cooked. | Так происходит с яичным белком при варке.
`,
  ),
  ...puzzles(
    'gene-puzzles',
    5,
    `
Genin kodlaşdıran hissəsinin əvvəlində hansı mutasiya zülalı adətən daha çox dəyişir? | Near the start of a gene’s coding part, which mutation usually changes the protein most? | Какая мутация в начале кодирующей части гена обычно сильнее всего меняет белок?
bir nukleotidin itməsi; bir kodonun itməsi; bir nukleotidin əvəzlənməsi; bir kodonun artırılması | losing one base; losing one codon; swapping one base; adding one codon | потеря нуклеотида; потеря кодона; замена нуклеотида; вставка кодона
Bir nukleotid itəndə oxunma çərçivəsi sürüşür və sonrakı bütün kodonlar dəyişir. | Losing one base shifts the reading frame, so every later codon is misread. | Потеря одного нуклеотида сдвигает рамку считывания, и меняются все следующие кодоны.

Hər iki zənciri nişanlanmış bir DNT molekulu nişansız mühitdə üç dəfə ikiləşdi. Neçə molekulda nişan var? | One DNA molecule with both strands labelled is copied in three rounds with unlabelled bases. How many molecules carry the label? | Молекула ДНК с двумя мечеными цепями трижды удвоилась в среде без метки. Сколько молекул несут метку?
2; 1; 4; 8
Hər köhnə zəncir bütöv qalır və bir molekula düşür. Səkkiz molekuldan yalnız ikisində köhnə zəncir var. | Each old strand stays whole and ends up in one molecule. Only two of the eight have an old strand. | Каждая старая цепь остаётся целой и попадает в одну молекулу. Из восьми молекул она есть лишь в двух.
`,
  ),
  ...puzzles(
    'gene-clues',
    4,
    `
Bir insanın neyronu ilə dəri hüceyrəsi niyə fərqlidir? | Why do one person’s neurons and skin cells differ? | Почему нейрон и клетка кожи одного человека различаются?
fərqli genlər işləyir; genetik kodları fərqlidir; xromosom sayı fərqlidir; neyronda DNT yoxdur | different genes are active; their genetic codes differ; chromosome numbers differ; neurons have no DNA | работают разные гены; у них разный генетический код; у них разное число хромосом; в нейроне нет ДНК
Onların DNT-si eynidir, amma hər hüceyrə genlərin yalnız özünə lazım olan hissəsini oxuyur. | They hold the same DNA, but each kind of cell reads only the genes that it needs. | ДНК у них одинакова, но каждая клетка считывает только нужные ей гены.
`,
  ),
];

export const CELL_DIVISION = [
  ...roles(
    'cell-cycle',
    3,
    'Hansı mərhələ {1}? | Which stage {1}? | Какая стадия {1}?',
    `
interfaza | interphase | интерфаза
DNT-nin ikiləşdiyi vaxtdır | is when DNA is copied | включает удвоение ДНК
Hüceyrə bu vaxt bölünməyə hazırlaşır. | The cell is preparing to divide. | В это время клетка готовится к делению.

profaza | prophase | профаза
xromosomların spirallaşdığı vaxtdır | is when chromosomes first coil up | начинается со спирализации хромосом
Sıx xromosomları bölüşdürmək asandır. | Compact chromosomes are easier to share out. | Плотные хромосомы легче распределить.

metafaza | metaphase | метафаза
xromosomları ekvatora düzür | lines chromosomes up at the equator | выстраивает хромосомы по экватору
Bu vaxt onları saymaq ən rahatdır. | They are easiest to count then. | В это время их удобнее всего считать.

anafaza | anaphase | анафаза
xromatidləri qütblərə ayırır | pulls chromatids to the poles | разводит хроматиды к полюсам
Beləcə hər qütb eyni dəst alır. | So each pole gets the same set. | Так каждый полюс получает одинаковый набор.

telofaza | telophase | телофаза
iki yeni nüvə yaradır | forms two new nuclei | формирует два новых ядра
Ardınca sitoplazma bölünür. | The cytoplasm then splits. | Затем делится цитоплазма.
`,
  ),
  ...groups(
    'reproduction',
    2,
    `
Qeyri-cinsi çoxalma | Asexual reproduction | Бесполое размножение
hidranın tumurcuqlanması; amöbün bölünməsi; çiyələyin bığcıqları; üzümün qələmlə artırılması | budding in hydra; fission in amoeba; strawberry runners; vine cuttings | почкование гидры; деление амёбы; усы земляники; черенкование винограда
Qamet olmur, nəsil valideynin genetik surətidir. | There are no gametes, and the offspring are genetic copies. | Гамет нет, и потомки — генетические копии родителя.

Cinsi çoxalma | Sexual reproduction | Половое размножение
nərənin kürü tökməsi; almanın çarpaz tozlanması; qurbağada mayalanma; noxudun öz-özünə tozlanması | spawning in sturgeon; cross-pollination in apple; fertilisation in frogs; self-pollination in pea | нерест осетра; перекрёстное опыление яблони; оплодотворение у лягушек; самоопыление гороха
Yeni orqanizm iki qametin birləşməsindən yaranır. | A new organism arises when two gametes fuse. | Новый организм возникает при слиянии двух гамет.
`,
  ),
  ...sequences(
    'embryo',
    3,
    `
Rüşeymin inkişafı | The development of an embryo | Развитие зародыша
ziqot; blastula; qastrula; neyrula | zygote; blastula; gastrula; neurula | зигота; бластула; гаструла; нейрула
Bir hüceyrədən içiboş kürə, sonra rüşeym qatları və sinir borusu yaranır. | One cell becomes a hollow ball, then germ layers and a neural tube form. | Из одной клетки возникает полый шар, затем зародышевые листки и нервная трубка.
`,
  ),
];

export const METABOLISM = [
  ...roles(
    'metabolism',
    3,
    'Hansı proses {1}? | Which process {1}? | Какой процесс {1}?',
    `
qlikoliz | glycolysis | гликолиз
son məhsul kimi piruvat verir | has pyruvate as its end product | заканчивается образованием пирувата
O, qlükozanı sitoplazmada oksigensiz parçalayır. | It splits glucose in the cytoplasm without oxygen. | Он расщепляет глюкозу в цитоплазме без кислорода.

suyun fotolizi | photolysis of water | фотолиз воды
sərbəst oksigen ayırır | releases free oxygen | даёт свободный кислород
O, fotosintezin işıq mərhələsində gedir. | It is part of the light stage of photosynthesis. | Он идёт в световой фазе фотосинтеза.

Kalvin tsikli | the Calvin cycle | цикл Кальвина
xloroplastda karbon qazından şəkər qurur | builds sugar from CO₂ in a chloroplast | строит сахар из CO₂ в хлоропласте
O, işıq mərhələsində yaranan ATF-i sərf edir. | It spends the ATP made in the light stage. | Он тратит АТФ, полученную в световой фазе.

spirt qıcqırması | yeast fermentation | брожение у дрожжей
etanol əmələ gətirir | produces ethanol | даёт этанол
Bu zaman ayrılan karbon qazı xəmiri qaldırır. | The carbon dioxide given off makes dough rise. | Выделяющийся углекислый газ поднимает тесто.

xemosintez | chemosynthesis | хемосинтез
mineralların oksidləşmə enerjisini işlədir | runs on the oxidation of minerals | использует энергию окисления минералов
Bəzi bakteriyalar belə işıqsız qidalanır. | Some bacteria feed this way without light. | Так некоторые бактерии питаются без света.
`,
  ),
  ...puzzles(
    'metabolism-puzzles',
    5,
    `
Bitkiyə oksigen atomları nişanlanmış su verdilər. Nişan əvvəlcə fotosintezin hansı məhsulunda görünəcək? | A plant is given water with labelled oxygen atoms. In which product of photosynthesis does the label first appear? | Растению дали воду с мечеными атомами кислорода. В каком продукте фотосинтеза метка появится сначала?
oksigen qazında; qlükozada; nişastada; saxarozada | oxygen gas; glucose; starch; sucrose | в кислороде; в глюкозе; в крахмале; в сахарозе
Ayrılan oksigen suyun fotolizindən yaranır. Şəkərdəki oksigen isə karbon qazından gəlir. | The oxygen given off comes from splitting water. The oxygen in sugar comes from carbon dioxide. | Выделяемый кислород образуется при фотолизе воды. А кислород сахаров берётся из углекислого газа.
`,
  ),
];

export const FORMS_OF_LIFE = [
  ...groups(
    'life-forms',
    2,
    `
Prokariotlar | Prokaryotes | Прокариоты
bağırsaq çöpü; stafilokokk; vəba vibrionu | E. coli; staphylococcus; cholera vibrio | кишечная палочка; стафилококк; холерный вибрион
Onların hüceyrəsində nüvə yoxdur. | Their cells have no nucleus. | В их клетках нет ядра.

Eukariotlar | Eukaryotes | Эукариоты
maya; amöb; xlorella; malyariya plazmodisi | yeast; amoeba; chlorella; malaria parasite | дрожжи; амёба; хлорелла; малярийный плазмодий
Birhüceyrəli olsalar da, onların nüvəsi var. | Though single-celled, they have a nucleus. | Хотя они одноклеточные, у них есть ядро.

Hüceyrəsiz formalar | Non-cellular forms | Неклеточные формы
bakteriofaq; qrip törədicisi; qızılca törədicisi | bacteriophage; the flu pathogen; the measles pathogen | бактериофаг; возбудитель гриппа; возбудитель кори
Bunlar viruslardır və yalnız başqasının hüceyrəsində çoxalır. | These are viruses, which multiply only inside a host’s cells. | Это вирусы, они размножаются только в чужих клетках.
`,
  ),
];
