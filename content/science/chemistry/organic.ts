import { ASK, glossary, groups, puzzles, roles } from '../builders';

export const HYDROCARBONS = [
  ...groups(
    'hydrocarbons',
    2,
    `
Alkanlar | Alkanes | Алканы
CH₄; CH₃–CH₃; CH₃–CH₂–CH₃
Alkanlarda bütün rabitələr birqatdır. | Alkanes have only single bonds. | В алканах все связи одинарные.

Alkenlər | Alkenes | Алкены
CH₂=CH₂; CH₂=CH–CH₃; CH₃–CH=CH–CH₃
Alkenlərdə bir ikiqat rabitə var. | Alkenes have one double bond. | В алкенах одна двойная связь.

Alkinlər | Alkynes | Алкины
CH≡CH; CH≡C–CH₃; CH₃–C≡C–CH₃
Alkinlərdə bir üçqat rabitə var. | Alkynes have one triple bond. | В алкинах одна тройная связь.

Arenlər | Arenes | Арены
C₆H₆; C₆H₅–CH₃; C₆H₅–C₂H₅
Arenlərdə benzol halqası var. | Arenes contain a benzene ring. | Арены содержат бензольное кольцо.
`,
  ),
  ...glossary(
    'organic-reactions',
    3,
    `
krekinq | cracking | крекинг
uzun karbohidrogenlərin parçalanması | the splitting of long hydrocarbons | расщепление длинных углеводородов
Beləcə neftdən daha çox benzin alırlar. | It gets more petrol out of oil. | Так из нефти получают больше бензина.

polimerləşmə | polymerisation | полимеризация
çoxlu molekulun zəncirə birləşməsi | the linking of many molecules into a chain | соединение множества молекул в цепь
Etilendən polietilen belə alınır. | It turns ethene into polythene. | Так из этилена получают полиэтилен.

hidrogenləşmə | hydrogenation | гидрирование
ikiqat rabitəyə H₂ birləşməsi | the addition of H₂ to a double bond | присоединение H₂ по двойной связи
Alken alkana çevrilir. | An alkene becomes an alkane. | Алкен превращается в алкан.

hidratlaşma | hydration | гидратация
ikiqat rabitəyə H₂O birləşməsi | the addition of H₂O to a double bond | присоединение H₂O по двойной связи
Etilendən etanol belə alınır. | It turns ethene into ethanol. | Так из этилена получают этанол.

izomerləşmə | isomerisation | изомеризация
tərkib dəyişmədən quruluşun dəyişməsi | a change of structure with the same formula | изменение строения при том же составе
Butan izobutana çevrilir. | Butane becomes isobutane. | Бутан превращается в изобутан.
`,
  ),
  ...puzzles(
    'hydrocarbon-puzzles',
    5,
    `
Bir mol karbohidrogen yananda 3 mol CO₂ və 3 mol H₂O alındı. Onun formulu hansıdır? | Burning one mole of a hydrocarbon gives 3 mol of CO₂ and 3 mol of H₂O. What is its formula? | При сгорании моля углеводорода получили 3 моль CO₂ и 3 моль H₂O. Какова его формула?
C₃H₆; C₃H₈; C₃H₄; C₆H₆
Hər CO₂ molekulunda bir karbon, hər su molekulunda iki hidrogen var: üç karbon və altı hidrogen. | Each CO₂ holds one carbon and each H₂O two hydrogens: three carbons and six hydrogens. | В каждой молекуле CO₂ один углерод, в каждой H₂O два водорода: три углерода и шесть водородов.

C₅H₁₂ formuluna neçə quruluş izomeri uyğundur? | How many structural isomers have the formula C₅H₁₂? | Сколько структурных изомеров имеют формулу C₅H₁₂?
3; 2; 4; 5
Əsas zəncirdə beş, dörd və ya üç karbon ola bilər: pentan, metilbutan və dimetilpropan. | The main chain can have five, four or three carbons: pentane, methylbutane and dimethylpropane. | В главной цепи может быть пять, четыре или три углерода: пентан, метилбутан и диметилпропан.
`,
  ),
  ...puzzles(
    'hydrocarbon-clues',
    4,
    `
Hansı qaz qaranlıqda bromlu suyu rəngsizləşdirir? | Which gas takes the colour out of bromine water in the dark? | Какой газ обесцвечивает бромную воду в темноте?
propen; propan; metan; butan | propene; propane; methane; butane | пропен; пропан; метан; бутан
Brom ikiqat rabitəyə birləşir. Alkanlarda belə rabitə yoxdur. | Bromine adds across a double bond. Alkanes have none. | Бром присоединяется по двойной связи. В алканах её нет.
`,
  ),
];

export const FUNCTIONAL_GROUPS = [
  ...groups(
    'functional-groups',
    2,
    `
Spirtlər | Alcohols | Спирты
CH₃OH; C₂H₅OH; HOCH₂CH₂OH
Spirtlərdə OH qrupu doymuş karbona birləşib. | In alcohols an OH group sits on a saturated carbon. | В спиртах группа OH связана с насыщенным углеродом.

Aldehidlər | Aldehydes | Альдегиды
HCHO; CH₃CHO; C₂H₅CHO
Aldehidlərdə CHO qrupu var. | Aldehydes carry the CHO group. | Альдегиды содержат группу CHO.

Karbon turşuları | Carboxylic acids | Карбоновые кислоты
HCOOH; CH₃COOH; C₁₇H₃₅COOH
Onlarda karboksil qrupu COOH var. | They carry the carboxyl group COOH. | Они содержат карбоксильную группу COOH.

Mürəkkəb efirlər | Esters | Сложные эфиры
CH₃COOCH₃; HCOOC₂H₅; CH₃COOC₂H₅
Onlarda karboksil qrupunun hidrogeni radikalla əvəz olunub. | A carbon group replaces the hydrogen of the carboxyl group. | В них водород карбоксильной группы замещён радикалом.

Aminlər | Amines | Амины
CH₃NH₂; C₆H₅NH₂; (CH₃)₂NH
Aminlər ammonyakın üzvi törəmələridir. | Amines are organic derivatives of ammonia. | Амины — органические производные аммиака.
`,
  ),
  ...roles(
    'organic-tests',
    3,
    ASK.substance,
    `
nişasta | starch | крахмал
yodla göy rəng verir | turns blue-black with iodine | синеет от йода
Yod onun spiral molekullarına daxil olur. | Iodine slips into its coiled molecules. | Йод встраивается в его спиральные молекулы.

etanal | ethanal | этаналь
«gümüş güzgü» reaksiyası verir | gives a silver mirror | даёт реакцию серебряного зеркала
Aldehid qrupu gümüş ionlarını reduksiya edir. | Its aldehyde group reduces silver ions. | Альдегидная группа восстанавливает ионы серебра.

sirkə turşusu | ethanoic acid | уксусная кислота
çay sodasından CO₂ çıxarır | fizzes with baking soda | выделяет CO₂ из пищевой соды
O, karbonat turşusundan qüvvətlidir. | It is stronger than carbonic acid. | Она сильнее угольной кислоты.

zülal | protein | белок
biuret sınağında bənövşəyi olur | turns violet in the biuret test | даёт фиолетовую биуретовую реакцию
Mis ionları peptid rabitələri ilə birləşir. | Copper ions bind to its peptide bonds. | Ионы меди связываются с пептидными связями.

yağ | fat | жир
qələvi ilə sabun verir | gives soap with an alkali | со щёлочью даёт мыло
O, qliserinə və turşuların duzlarına parçalanır. | It splits into glycerol and salts of fatty acids. | Он распадается на глицерин и соли жирных кислот.
`,
  ),
  ...puzzles(
    'organic-puzzles',
    5,
    `
Maddə həm «gümüş güzgü» reaksiyası verir, həm də sodadan CO₂ çıxarır. Bu hansıdır? | A substance both gives a silver mirror and releases CO₂ from baking soda. Which is it? | Вещество и даёт серебряное зеркало, и выделяет CO₂ из соды. Что это?
HCOOH; CH₃COOH; CH₃CHO; CH₃OH
Qarışqa turşusunda karboksil qrupunun karbonu hidrogenlə birləşib, ona görə o, aldehid kimi də oksidləşir. | In methanoic acid the carboxyl carbon carries a hydrogen, so it is also oxidised like an aldehyde. | В муравьиной кислоте углерод карбоксила связан с водородом, поэтому она окисляется и как альдегид.

Etanol və dimetil efiri izomerdir. Etanol niyə xeyli yüksək temperaturda qaynayır? | Ethanol and dimethyl ether are isomers. Why does ethanol boil at a much higher temperature? | Этанол и диметиловый эфир — изомеры. Почему этанол кипит при гораздо большей температуре?
hidrogen rabitələri yaradır; molekulu daha ağırdır; ion rabitələrindən qurulub; molekulunda ikiqat rabitə var | it forms hydrogen bonds; its molecule is heavier; it is held by ionic bonds; it has a double bond | в нём есть водородные связи; его молекула тяжелее; он построен из ионов; в его молекуле двойная связь
İzomerlərin kütləsi eynidir. Amma OH qrupları etanol molekullarını bir-birinə bağlayır. | Isomers have equal masses. But OH groups hold ethanol’s molecules to one another. | Массы изомеров равны. Но группы OH связывают молекулы этанола друг с другом.
`,
  ),
  ...puzzles(
    'ester-puzzles',
    4,
    `
CH₃COOC₂H₅ efirinin hidrolizindən hansı iki maddə alınır? | Which two substances form when the ester CH₃COOC₂H₅ is hydrolysed? | Какие два вещества образуются при гидролизе эфира CH₃COOC₂H₅?
CH₃COOH + C₂H₅OH; C₂H₅COOH + CH₃OH; CH₃CHO + C₂H₅OH; HCOOH + C₃H₇OH
Su efir rabitəsini qırır: CH₃CO hissəsi turşuya, OC₂H₅ hissəsi spirtə çevrilir. | Water splits the ester link: the CH₃CO part becomes the acid, and the OC₂H₅ part the alcohol. | Вода разрывает сложноэфирную связь: часть CH₃CO даёт кислоту, а часть OC₂H₅ — спирт.
`,
  ),
];

export const POLYMERS = [
  ...groups(
    'polymers',
    1,
    `
Təbii polimerlər | Natural polymers | Природные полимеры
sellüloza; xitin; nişasta; keratin | cellulose; chitin; starch; keratin | целлюлоза; хитин; крахмал; кератин
Bu uzun zəncirləri canlılar qurur. | Living things build these long chains. | Эти длинные цепи строят живые организмы.

Sintetik polimerlər | Synthetic polymers | Синтетические полимеры
neylon; teflon; polistirol | nylon; Teflon; polystyrene | нейлон; тефлон; полистирол
Bu uzun zəncirləri zavodda alırlar. | These long chains are made in factories. | Эти длинные цепи получают на заводах.

Monomerlər | Monomers | Мономеры
etilen; qlükoza; qlisin | ethene; glucose; glycine | этилен; глюкоза; глицин
Bunlar zəncirin qurulduğu kiçik molekullardır. | These are the small molecules that chains are built from. | Это малые молекулы, из которых строятся цепи.
`,
  ),
];
