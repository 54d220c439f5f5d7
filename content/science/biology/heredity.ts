import { ASK, glossary, groups, puzzles, roles } from '../builders';

export const GENETICS = [
  ...glossary(
    'genetics',
    1,
    `
genotip | a genotype | генотип
orqanizmin genlərinin cəmi | an organism’s set of genes | совокупность генов организма
O, valideynlərdən alınır. | It is received from the parents. | Его получают от родителей.

fenotip | a phenotype | фенотип
orqanizmin əlamətlərinin cəmi | an organism’s set of traits | совокупность признаков организма
Onu genlər və mühit birlikdə yaradır. | Genes and environment shape it together. | Его формируют и гены, и среда.

allel | an allele | аллель
genin variantlarından biri | one version of a gene | один из вариантов гена
Qametə cütdən yalnız biri düşür. | A gamete gets only one of each pair. | В гамету попадает только один из пары.

heteroziqot | a heterozygote | гетерозигота
iki fərqli alleli olan fərd | an individual with two different alleles | особь с двумя разными аллелями
Aa iki növ qamet verir. | Aa makes two kinds of gamete. | Aa даёт два типа гамет.

homoziqot | a homozygote | гомозигота
iki eyni alleli olan fərd | an individual with two identical alleles | особь с двумя одинаковыми аллелями
AA və ya aa bir növ qamet verir. | AA or aa makes one kind of gamete. | AA или aa даёт один тип гамет.

krossinqover | crossing over | кроссинговер
homoloji xromosomların sahə mübadiləsi | a swap between homologous chromosomes | обмен участками гомологичных хромосом
O, meyozda yeni gen birləşmələri yaradır. | In meiosis it makes new gene combinations. | В мейозе он создаёт новые сочетания генов.

poliploidiya | polyploidy | полиплоидия
xromosom dəstlərinin sayca artması | having extra whole sets of chromosomes | кратное увеличение набора хромосом
Yumşaq buğdada altı dəst var. | Bread wheat has six sets. | У мягкой пшеницы шесть наборов.
`,
  ),
  ...puzzles(
    'genetics-puzzles',
    5,
    `
Ana hemofiliya geninin daşıyıcısıdır, ata sağlamdır. Oğulun xəstə olma ehtimalı nə qədərdir? | A mother is a carrier of haemophilia and the father is healthy. What is the chance that a son has it? | Мать — носительница гемофилии, отец здоров. Какова вероятность, что сын болен?
50%; 25%; 0%; 100%
Oğul yeganə X xromosomunu anadan alır, ananın iki X xromosomundan birində isə bu gen var. | A son gets his only X chromosome from his mother, and one of her two carries the gene. | Сын получает единственную X-хромосому от матери, а ген есть в одной из двух её хромосом.

Ananın qan qrupu O (I), atanınkı AB (IV) olarsa, uşaqda hansı qruplar ola bilər? | A mother has blood group O and the father has AB. Which groups can their child have? | У матери группа крови O (I), у отца — AB (IV). Какие группы возможны у ребёнка?
A və ya B; O və ya AB; yalnız AB; A, B və ya O | A or B; O or AB; only AB; A, B or O | A или B; O или AB; только AB; A, B или O
Ana resessiv O allelini, ata isə A və ya B allelini verir. | The mother gives a recessive O allele, and the father gives A or B. | Мать передаёт рецессивный аллель O, а отец — A или B.

Sağlam valideynlərin qızı bir genlə müəyyən olunan irsi xəstəliklə doğulub (yeni mutasiya yoxdur). Xəstəlik necə keçir? | Two healthy parents have a daughter with a single-gene disorder, with no new mutation. How is it inherited? | У здоровых родителей дочь с моногенной болезнью, новой мутации нет. Как болезнь наследуется?
autosom-resessiv; autosom-dominant; X ilə ilişikli resessiv; Y ilə ilişikli | autosomal recessive; autosomal dominant; X-linked recessive; Y-linked | аутосомно-рецессивно; аутосомно-доминантно; рецессивно, через X; через Y-хромосому
Valideynlər sağlamdır, deməli, allel resessivdir. O, X xromosomunda olsaydı, qızın atası da xəstə olardı. | Healthy parents mean that the allele is recessive. If it were on the X chromosome, her father would be ill too. | Родители здоровы, значит, аллель рецессивный. Будь он в X-хромосоме, болел бы и отец.

Aa × Aa nikahından doğulan uşaqda dominant əlamət var. Onun heteroziqot olma ehtimalı nə qədərdir? | A child of Aa × Aa parents shows the dominant trait. What is the chance that the child is Aa? | У ребёнка от брака Aa × Aa доминантный признак. Какова вероятность, что он гетерозиготен?
$\\frac{2}{3}$; $\\frac{1}{2}$; $\\frac{3}{4}$; $\\frac{1}{3}$
aa istisna olunur. Qalan üç bərabər ehtimallı haldan (AA, Aa, Aa) ikisi heteroziqotdur. | The child cannot be aa. Of the three equally likely cases left (AA, Aa, Aa), two are heterozygous. | Вариант aa исключён. Из трёх оставшихся равновероятных (AA, Aa, Aa) два гетерозиготны.
`,
  ),
  ...puzzles(
    'cross-clues',
    4,
    `
Dominant əlamətli bitkinin AA, yoxsa Aa olduğunu bilmək üçün onu nə ilə çarpazlaşdırmaq ən yaxşıdır? | A plant shows a dominant trait. Which partner best reveals whether it is AA or Aa? | У растения доминантный признак. С кем его лучше скрестить, чтобы отличить AA от Aa?
resessiv homoziqotla; dominant homoziqotla; heteroziqotla; istənilən bitki ilə | a recessive homozygote; a dominant homozygote; a heterozygote; any plant of that species | с рецессивной гомозиготой; с доминантной гомозиготой; с гетерозиготой; с любым растением этого вида
Resessiv tərəf heç nəyi gizlətmir: bitki Aa olarsa, nəslin yarısında resessiv əlamət üzə çıxır. | A recessive partner hides nothing: if the plant is Aa, half the offspring show the recessive trait. | Рецессивный партнёр ничего не маскирует: если растение Aa, рецессивный признак будет у половины потомков.
`,
  ),
];

export const EVOLUTION = [
  ...glossary(
    'evolution',
    2,
    `
təbii seçmə | natural selection | естественный отбор
uyğunlaşanların daha çox nəsil verməsi | the greater breeding success of the fittest | преимущественное размножение приспособленных
Faydalı allellər nəsildən-nəslə çoxalır. | Useful alleles spread over generations. | Полезные аллели распространяются в поколениях.

genlərin dreyfi | genetic drift | дрейф генов
allel tezliyinin təsadüfi dəyişməsi | a chance shift in allele frequencies | случайное изменение частот аллелей
O, kiçik populyasiyalarda daha güclüdür. | It is strongest in small populations. | Он сильнее в малых популяциях.

konvergensiya | convergence | конвергенция
qohum olmayanlarda oxşarlığın yaranması | the growing alike of unrelated groups | появление сходства у неродственных групп
Su həyatı akula ilə delfini oxşar edib. | Life in water gave sharks and dolphins one shape. | Жизнь в воде сделала похожими акулу и дельфина.

divergensiya | divergence | дивергенция
qohum qruplarda əlamətlərin ayrılması | the growing apart of related groups | расхождение признаков у родственных групп
Darvin alacəhrələrinin dimdikləri belə fərqlənib. | The beaks of Darwin’s finches arose this way. | Так возникли разные клювы дарвиновых вьюрков.

rudiment | a vestigial organ | рудимент
əvvəlki rolunu itirmiş orqan | a part that has lost its former role | орган, утративший прежнее значение
İnsanın büzdümü quyruğun qalığıdır. | The human coccyx is the remnant of a tail. | Копчик человека — остаток хвоста.

mimikriya | mimicry | мимикрия
zərərsiz növün təhlükəliyə oxşaması | a harmless species resembling a harmful one | сходство безобидного вида с опасным
Yırtıcılar arıya oxşayan milçəyə toxunmur. | Predators avoid a fly that looks like a wasp. | Хищники не трогают муху, похожую на осу.
`,
  ),
  ...groups(
    'variation',
    2,
    `
İrsi dəyişkənlik | Heritable variation | Наследственная изменчивость
albinizm; qan qrupu; daltonizm; altıbarmaqlılıq | albinism; blood group; colour blindness; extra fingers | альбинизм; группа крови; дальтонизм; шестипалость
Onun səbəbi genotipdəki fərqlərdir. | It comes from differences in the genotype. | Её причина — различия в генотипе.

Modifikasiya dəyişkənliyi | Acquired variation | Модификационная изменчивость
günəşdə qaralma; məşqdən böyüyən əzələ; əldə qabar; gübrədən artan məhsul | a suntan; muscles built by training; calluses on the hands; a higher yield from fertiliser | загар; мышцы от тренировок; мозоли на руках; рост урожая от удобрений
Onu mühit yaradır, genlər dəyişmir. | The environment causes it, and the genes stay the same. | Её вызывает среда, а гены не меняются.
`,
  ),
  ...puzzles(
    'evolution-puzzles',
    5,
    `
Hansı orqan yarasanın qanadına homolojidir? | Which is homologous to a bat’s wing? | Какой орган гомологичен крылу летучей мыши?
balinanın üzgəci; kəpənəyin qanadı; arının qanadı; xərçəngin qısqacı | a whale’s flipper; a butterfly’s wing; a bee’s wing; a crab’s claw | ласт кита; крыло бабочки; крыло пчелы; клешня краба
Homoloji orqanların mənşəyi eynidir: ikisi də məməlinin ön ətrafıdır. | Homologous organs share an origin: both are a mammal’s forelimb. | У гомологичных органов общее происхождение: оба — передняя конечность млекопитающего.

Bakteriya populyasiyası antibiotikə necə davamlı olur? | How does a population of bacteria become resistant to an antibiotic? | Как популяция бактерий становится устойчивой к антибиотику?
davamlı mutantlar sağ qalır; hər hüceyrə dərmana alışır; onlar anticisim yaradır; onlar virusa çevrilir | resistant mutants survive; each cell gets used to the drug; they make antibodies; they turn into viruses | выживают устойчивые мутанты; каждая клетка привыкает к яду; они образуют антитела; они становятся вирусами
Dərman həssas hüceyrələri öldürür, təsadüfən davamlı olanlar isə çoxalır. | The drug kills sensitive cells, and those that happen to be resistant multiply. | Лекарство убивает чувствительные клетки, а случайно устойчивые размножаются.

Zərərli resessiv allel populyasiyadan niyə çox gec yox olur? | Why does a harmful recessive allele vanish so slowly from a population? | Почему вредный рецессивный аллель так медленно исчезает из популяции?
heteroziqotlarda gizlənir; tədricən dominant olur; qametlərə daha çox düşür; orqanizmlər ona alışır | it hides in heterozygotes; it slowly turns dominant; it enters gametes more often; bodies get used to it | он скрыт в гетерозиготах; он становится доминантным; он чаще попадает в гаметы; организмы привыкают к нему
Seçmə fenotipə təsir edir. Nadir allelin surətlərinin çoxu isə sağlam daşıyıcılardadır. | Selection acts on the phenotype, and most copies of a rare allele are in healthy carriers. | Отбор действует на фенотип, а большинство копий редкого аллеля — у здоровых носителей.
`,
  ),
  ...puzzles(
    'evolution-clues',
    4,
    `
Fırtına adaya təsadüfən bir neçə quş gətirdi. Onlarda allel tezlikləri materikdəkindən fərqlidir. Səbəb nədir? | A storm blows a few birds to an island by chance. From the start, their allele frequencies differ from the mainland’s. Why? | Буря случайно занесла на остров несколько птиц. Частоты аллелей у них сразу иные, чем на материке. В чём причина?
genlərin dreyfi; təbii seçmə; konvergensiya; mimikriya | genetic drift; natural selection; convergence; mimicry | дрейф генов; естественный отбор; конвергенция; мимикрия
Kiçik təsadüfi qrup bütün populyasiyanı dəqiq təmsil etmir. Buna bani effekti deyilir. | A small chance sample does not mirror the whole population. This is the founder effect. | Малая случайная выборка не повторяет всю популяцию. Это эффект основателя.
`,
  ),
];

export const ECOLOGY = [
  ...groups(
    'relations',
    2,
    `
Mutualizm | Mutualism | Мутуализм
arı və yonca; şibyədə göbələk və yosun; lobya və kök bakteriyası | bee and clover; fungus and alga in a lichen; bean and root bacteria | пчела и клевер; гриб и водоросль в лишайнике; фасоль и клубеньковые бактерии
Hər iki növ fayda götürür. | Both species benefit. | Пользу получают оба вида.

Parazitizm | Parasitism | Паразитизм
gənə və it; askarid və insan; qızıl sarmaşıq və yonca | tick and dog; roundworm and human; dodder and alfalfa | клещ и собака; аскарида и человек; повилика и люцерна
Bir növ sahibini dərhal öldürmədən onun hesabına yaşayır. | One lives off a host without killing it at once. | Один вид живёт за счёт хозяина, не убивая его сразу.

Yırtıcılıq | Predation | Хищничество
bayquş və siçan; parabüzən və mənənə; suiti və kilkə | owl and mouse; ladybird and aphid; seal and sprat | сова и мышь; божья коровка и тля; тюлень и килька
Bir növ digərini öldürüb yeyir. | One kills and eats the other. | Один вид убивает и съедает другой.

Rəqabət | Competition | Конкуренция
buğda və alaq otu; bir otlaqda qoyun və ceyran; sıx meşədə şam və küknar | wheat and weeds; sheep and gazelle on one pasture; pine and spruce in a dense wood | пшеница и сорняк; овца и джейран на одном лугу; сосна и ель в густом лесу
Hər ikisinə eyni məhdud ehtiyat lazımdır. | Both need the same limited resource. | Обоим нужен один и тот же ограниченный ресурс.
`,
  ),
  ...puzzles(
    'ecology-puzzles',
    4,
    `
Gölə orqanizmdən xaric olunmayan zəhər düşüb. Onun qatılığı kimdə ən yüksək olacaq? | A poison that bodies cannot get rid of enters a lake. In which will it be most concentrated? | В озеро попал яд, который не выводится из организма. У кого его концентрация будет наибольшей?
balıqyeyən quşlarda; yosunlarda; yosunyeyən xərçəngciklərdə; xırda balıqlarda | fish-eating birds; algae; algae-eating water fleas; small fish | у рыбоядных птиц; у водорослей; у растительноядных рачков; у мелких рыб
Hər həlqə əvvəlkindən çoxlu yeyir və zəhəri özündə saxlayır, ona görə zəncirin sonunda o, ən çox olur. | Each link eats a great deal of the one before and keeps the poison, so it peaks at the end of the chain. | Каждое звено съедает много пищи и удерживает яд, поэтому в конце цепи его больше всего.
`,
  ),
];

export const BIOTECHNOLOGY = [
  ...roles(
    'biotechnology',
    3,
    ASK.thing,
    `
restriktaza | a restriction enzyme | рестриктаза
DNT-ni müəyyən yerdən kəsir | cuts DNA at a set sequence | режет ДНК в определённом месте
Bakteriyalar onunla viruslardan qorunur. | Bacteria use it against viruses. | Бактерии защищаются ею от вирусов.

liqaza | ligase | лигаза
DNT parçalarını birləşdirir | joins pieces of DNA | сшивает фрагменты ДНК
O, şəkər-fosfat zəncirini bərpa edir. | It mends the sugar-phosphate backbone. | Она восстанавливает сахарофосфатный остов.

plazmid | a plasmid | плазмида
geni bakteriyaya daşıyır | carries a gene into a bacterium | переносит ген в бактерию
O, kiçik halqəvi DNT molekuludur. | It is a small ring of DNA. | Это небольшая кольцевая ДНК.

polimeraz zəncir reaksiyası | the polymerase chain reaction | полимеразная цепная реакция
sınaq şüşəsində DNT-ni çoxaldır | multiplies DNA in a test tube | размножает ДНК в пробирке
Hər dövrdə surətlərin sayı iki dəfə artır. | Each cycle doubles the copies. | Каждый цикл удваивает число копий.

elektroforez | electrophoresis | электрофорез
DNT parçalarını ölçüyə görə ayırır | sorts DNA fragments by size | разделяет фрагменты ДНК по длине
Qısa parçalar geldə daha sürətlə gedir. | Short fragments move faster through the gel. | Короткие фрагменты движутся в геле быстрее.

əks transkriptaza | reverse transcriptase | обратная транскриптаза
RNT üzərində DNT qurur | builds DNA from RNA | строит ДНК по РНК
Bu ferment retroviruslarda olur. | Retroviruses carry this enzyme. | Этот фермент есть у ретровирусов.
`,
  ),
];
