import { ASK, glossary, groups, roles } from '../builders';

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
