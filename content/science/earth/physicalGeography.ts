import { ASK, glossary, groups, puzzles, roles, sequences } from '../builders';

export const RELIEF = [
  ...groups(
    'relief-makers',
    2,
    `
Küləyin işi | The work of wind | Работа ветра
barxan; dyun; göbələkvari qaya | barchan; dune; mushroom rock | бархан; дюна; каменный гриб
Külək qumu daşıyır və onunla qayaları yonur. | Wind carries sand and scours rocks with it. | Ветер переносит песок и обтачивает им скалы.

Axar suların işi | The work of running water | Работа текучих вод
yarğan; delta; kanyon | gully; delta; canyon | овраг; дельта; каньон
Axın süxuru yuyur və aşağıda çökdürür. | A stream wears rock away and drops it lower down. | Поток размывает породы и откладывает их ниже.

Buzlağın işi | The work of glaciers | Работа ледников
moren; fyord; troq dərəsi | moraine; fjord; U-shaped valley | морена; фьорд; троговая долина
Buz dərələri qazır və daşları daşıyır. | Ice gouges valleys and carries stones. | Лёд выпахивает долины и переносит камни.

Daxili qüvvələrin işi | The work of internal forces | Работа внутренних сил
vulkan konusu; qırışıq dağlar; rift | volcanic cone; fold mountains; rift | конус вулкана; складчатые горы; рифт
Onları Yerin daxili istiliyi və tavaların hərəkəti yaradır. | The Earth’s inner heat and moving plates build them. | Их создают внутреннее тепло Земли и движение плит.
`,
  ),
  ...glossary(
    'quakes',
    2,
    `
episentr | the epicentre | эпицентр
zəlzələ ocağının üstündəki səth nöqtəsi | the surface point above a quake’s focus | точка поверхности над очагом землетрясения
Təkanlar adətən orada ən güclü olur. | The shaking is usually strongest there. | Толчки там обычно самые сильные.

maqma | magma | магма
yerin altındakı ərimiş süxur | molten rock under the ground | расплавленная порода под землёй
O, dərində yavaş soyuyanda qranit yaranır. | Cooling slowly at depth, it can form granite. | Медленно остывая на глубине, она даёт гранит.

lava | lava | лава
səthə axmış ərimiş süxur | molten rock that has reached the surface | расплав, излившийся на поверхность
O, tez soyuyub bazalta çevrilə bilər. | Cooling fast, it can form basalt. | Быстро остывая, она даёт базальт.

qeyzer | a geyser | гейзер
vaxtaşırı fışqıran isti bulaq | a hot spring that spouts at intervals | периодически бьющий горячий источник
Suyu yeraltı qızmar süxurlar qaynadır. | Hot rock boils its water underground. | Воду кипятят раскалённые породы.

sunami | a tsunami | цунами
sualtı zəlzələdən yaranan dalğa | a wave raised by an undersea quake | волна от подводного землетрясения
O, dayaz sahildə hündürləşir. | It grows tall in shallow water. | На мелководье она резко вырастает.
`,
  ),
  ...puzzles(
    'river-puzzles',
    4,
    `
Çay dağdan düzənliyə çıxıb yavaşıyır. O, ilk növbədə nəyi çökdürür? | A river slows as it leaves the mountains. What does it drop first? | Река выходит с гор на равнину и замедляется. Что она отложит первым?
çınqılı; qumu; lili; gili | pebbles; sand; silt; clay | гальку; песок; ил; глину
Ağır daşları yalnız sürətli axın apara bilir. Xırda hissəciklər isə daha uzağa gedir. | Only a fast current can move heavy stones. Fine grains are carried much further. | Тяжёлые камни несёт только быстрый поток. Мелкие частицы уплывают намного дальше.
`,
  ),
];

export const CLIMATE = [
  ...glossary(
    'winds',
    2,
    `
musson | a monsoon | муссон
istiqamətini fəslə görə dəyişən külək | a wind that reverses with the seasons | ветер, меняющий направление по сезонам
Yayda o, okeandan yağış gətirir. | In summer it brings rain from the ocean. | Летом он несёт дожди с океана.

briz | a land and sea breeze | бриз
istiqamətini gecə və gündüz dəyişən külək | a wind that reverses from day to night | ветер, меняющий направление днём и ночью
Quru sudan tez qızır və tez soyuyur. | Land heats and cools faster than water. | Суша нагревается и остывает быстрее воды.

passat | a trade wind | пассат
ekvatora doğru əsən daimi külək | a steady wind towards the equator | постоянный ветер к экватору
Ekvatorda təzyiq həmişə alçaqdır. | Pressure at the equator is always low. | У экватора давление всегда низкое.

fyon | a foehn | фён
dağdan enən isti, quru külək | a warm, dry wind down a mountain | тёплый сухой ветер с гор
Enən hava sıxılır və qızır. | Sinking air is compressed and warms. | Опускаясь, воздух сжимается и нагревается.

siklon | a cyclone | циклон
mərkəzində təzyiq alçaq olan burulğan | a swirl of air round low pressure | вихрь с низким давлением в центре
Qalxan hava bulud və yağış yaradır. | Its rising air brings cloud and rain. | Восходящий воздух приносит облака и дождь.

antisiklon | an anticyclone | антициклон
mərkəzində təzyiq yüksək olan burulğan | a swirl of air round high pressure | вихрь с высоким давлением в центре
Hava endiyi üçün səma açıq olur, yağış yağmır. | Its sinking air brings clear, dry weather. | Нисходящий воздух даёт ясную сухую погоду.
`,
  ),
  ...sequences(
    'air-layers',
    3,
    `
Atmosferin qatları, aşağıdan yuxarı | Layers of the atmosphere, from the ground up | Слои атмосферы снизу вверх
troposfer; stratosfer; mezosfer; termosfer; ekzosfer | troposphere; stratosphere; mesosphere; thermosphere; exosphere | тропосфера; стратосфера; мезосфера; термосфера; экзосфера
Hava hadisələri ən aşağı qatda olur, yuxarı qalxdıqca hava seyrəlir. | Weather happens in the lowest layer, and the air thins with height. | Погода формируется в нижнем слое, а с высотой воздух разрежается.
`,
  ),
  ...puzzles(
    'breeze-puzzles',
    4,
    `
İsti, sakit yay günündə sahildə briz hansı tərəfə əsir? | On a hot, calm summer afternoon, which way does the coastal breeze blow? | Куда дует бриз в жаркий тихий летний день?
dənizdən quruya; qurudan dənizə; sahil boyunca; yuxarıdan aşağı | from sea to land; from land to sea; along the shore; straight downwards | с моря на сушу; с суши на море; вдоль берега; сверху вниз
Quru tez qızır və üstündəki hava qalxır. Onun yerinə dənizdən sərin hava gəlir. | The land heats faster and the air over it rises. Cooler air from the sea takes its place. | Суша нагревается быстрее, и воздух над ней поднимается. На его место идёт прохладный воздух с моря.
`,
  ),
];

export const NATURE_OF_AZERBAIJAN = [
  ...roles(
    'national-parks',
    3,
    'Hansı milli park {1}? | Which national park {1}? | Какой национальный парк {1}?',
    `
Hirkan Milli Parkı | Hirkan National Park | Гирканский нацпарк
relikt dəmirağac meşələrini qoruyur | protects relict ironwood forests | охраняет реликтовые леса железного дерева
Talış meşələri buz dövründən salamat çıxıb. | The Talysh forests survived the ice ages. | Талышские леса пережили оледенения.

Şirvan Milli Parkı | Shirvan National Park | Ширванский нацпарк
ölkənin ən böyük ceyran sürüsünü qoruyur | shelters the country’s largest gazelle herd | охраняет крупнейшее в стране стадо джейранов
Ceyranlara açıq yarımsəhra lazımdır. | Gazelles need open semi-desert. | Джейранам нужна открытая полупустыня.

Göygöl Milli Parkı | Goygol National Park | Гёйгёльский нацпарк
zəlzələdən yaranmış dağ gölünü qoruyur | has a mountain lake made by an earthquake | охраняет озеро, созданное землетрясением
Kəpəz dağı uçub çayın qabağını kəsib. | Part of Mount Kapaz fell and dammed a river. | Обвал горы Кяпаз перегородил реку.

Şahdağ Milli Parkı | Shahdag National Park | Шахдагский нацпарк
Böyük Qafqazın buzlaqlarını əhatə edir | includes glaciers of the Greater Caucasus | включает ледники Большого Кавказа
Ölkənin ən uca zirvələri oradadır. | The country’s highest peaks are there. | Там находятся высочайшие вершины страны.

Abşeron Milli Parkı | Absheron National Park | Абшеронский нацпарк
Bakı yaxınlığında suitiləri qoruyur | protects seals on a spit near Baku | охраняет тюленей на косе близ Баку
Xəzər suitisi başqa heç bir dənizdə yaşamır. | The Caspian seal lives in no other sea. | Каспийский тюлень не живёт в других морях.

Zəngəzur Milli Parkı | Zangezur National Park | Зангезурский нацпарк
Naxçıvanda muflonu və bəbiri qoruyur | protects mouflon and leopard in Nakhchivan | охраняет муфлона и леопарда в Нахчыване
Bu heyvanlar quru, qayalı dağlarda yaşayır. | They live in its dry, rocky mountains. | Они живут в сухих скалистых горах.
`,
  ),
];

export const EARTH_HISTORY = [
  ...glossary(
    'tectonics',
    3,
    `
subduksiya | subduction | субдукция
bir tavanın digərinin altına girməsi | the sinking of one plate under another | погружение одной плиты под другую
Orada dərin novlar və vulkanlar yaranır. | It makes deep trenches and volcanoes. | Там возникают желоба и вулканы.

spredinq | sea-floor spreading | спрединг
okean dibində tavaların aralanması | the parting of plates under an ocean | расхождение плит на дне океана
Yarığa dolan maqma yeni qabıq yaradır. | Magma fills the gap and makes new crust. | Магма заполняет разлом и образует новую кору.

Pangeya | Pangaea | Пангея
sonuncu vahid superqitə | the most recent supercontinent | последний единый суперконтинент
Afrika və Cənubi Amerikanın sahilləri buna görə uyğun gəlir. | That is why the coasts of Africa and South America match. | Поэтому берега Африки и Южной Америки совпадают.

astenosfer | the asthenosphere | астеносфера
üst mantiyanın plastik qatı | the soft layer of the upper mantle | пластичный слой верхней мантии
Tavalar onun üzərində sürüşür. | The plates slide over it. | По ней скользят плиты.

karst | karst | карст
süxurların həll olmasından yaranan relyef | a landscape of dissolved rock | рельеф, созданный растворением пород
Azıx mağarası əhəngdaşında belə yaranıb. | Azykh Cave formed this way in limestone. | Так в известняке возникла Азыхская пещера.
`,
  ),
  ...sequences(
    'geological-time',
    3,
    `
Geoloji zaman, qədimdən yeniyə | Geological time, from the oldest | Геологическое время, начиная с древнейшего
arxey; proterozoy; paleozoy; mezozoy; kaynozoy | Archean; Proterozoic; Palaeozoic; Mesozoic; Cenozoic | архей; протерозой; палеозой; мезозой; кайнозой
Son üç ad «qədim», «orta» və «yeni həyat» deməkdir. | The last three names mean ancient, middle and new life. | Три последних названия значат «древняя», «средняя» и «новая жизнь».

Onurğalıların Yerdə yaranması | Vertebrates in order of appearance | Появление позвоночных на Земле
balıqlar; suda-quruda yaşayanlar; sürünənlər; quşlar | fish; amphibians; reptiles; birds | рыбы; земноводные; пресмыкающиеся; птицы
Onurğalılar sudan quruya çıxıb, quşlar isə dinozavrlardan törəyib. | Vertebrates moved from water to land, and birds arose from dinosaurs. | Позвоночные вышли из воды на сушу, а птицы произошли от динозавров.
`,
  ),
  ...puzzles(
    'seafloor-puzzles',
    4,
    `
Atlantik okeanının dibində ən cavan qabıq haradadır? | Where on the floor of the Atlantic is the crust youngest? | Где на дне Атлантики кора самая молодая?
orta silsilədə; Afrika sahilində; Amerika sahilində; hər yerdə eyni yaşdadır | at the central ridge; off the coast of Africa; off the coast of Brazil; it is all one age | у срединного хребта; у берегов Африки; у берегов Бразилии; везде одного возраста
Yeni qabıq tavaların aralandığı silsilədə yaranır və köhnəsi sahillərə doğru uzaqlaşır. | New crust forms at the ridge where the plates part, and older crust moves away towards the coasts. | Новая кора рождается у хребта, где плиты расходятся, а старая отодвигается к берегам.
`,
  ),
];

export const GLOBAL_CHANGE = [
  ...roles(
    'pollution',
    2,
    ASK.thing,
    `
freonların atılması | the release of CFCs | выброс фреонов
ozon qatını nazildir | thins the ozone layer | истончает озоновый слой
Onlardan ayrılan xlor ozonu parçalayır. | Their chlorine breaks ozone down. | Их хлор разрушает озон.

kükürd qazının atılması | the release of sulfur dioxide | выброс сернистого газа
turş yağışlara səbəb olur | causes acid rain | вызывает кислотные дожди
O, buludda sulfat turşusuna çevrilir. | In clouds it turns into sulfuric acid. | В облаках он превращается в серную кислоту.

gübrələrin gölə axması | fertiliser run-off | смыв удобрений
suyun «çiçəklənməsinə» səbəb olur | causes algal blooms | вызывает цветение воды
Yosunlar çürüyəndə sudakı oksigen tükənir. | The rotting algae use up the water’s oxygen. | Гниющие водоросли расходуют кислород воды.

drenajsız suvarma | irrigation without drainage | полив без дренажа
torpağı şoranlaşdırır | makes soil salty | засоляет почву
Qalxan qrunt suyu buxarlanır, duz qalır. | Groundwater rises, evaporates and leaves its salt. | Грунтовая вода поднимается, испаряется и оставляет соль.

yamacda meşənin qırılması | clearing a wooded slope | вырубка леса на склоне
eroziyanı sürətləndirir | speeds up erosion | ускоряет эрозию
Köklər artıq torpağı saxlamır. | Roots no longer hold the soil. | Корни больше не держат почву.

materik buzlarının əriməsi | the melting of land ice | таяние материковых льдов
okeanda suyun kütləsini artırır | adds water to the ocean | добавляет воды в океан
Buna görə dənizlərin səviyyəsi qalxır. | That raises the sea level. | Поэтому уровень моря растёт.
`,
  ),
];
