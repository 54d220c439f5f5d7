import type { Grade, Term } from '../../contract/curriculum';
import { say, type QuestionKind, type TopicPlan } from '../kit';
import * as algorithms from './kinds/algorithms';
import * as codes from './kinds/codes';
import * as computer from './kinds/computer';
import * as information from './kinds/information';
import * as logic from './kinds/logic';
import * as networks from './kinds/networks';
import * as numbers from './kinds/numberSystems';
import * as python from './kinds/pythonBasics';
import * as pythonData from './kinds/pythonData';
import * as robots from './kinds/robots';
import * as sorting from './kinds/sorting';
import * as tables from './kinds/tables';

type Theme = Omit<TopicPlan, 'grade' | 'term'>;

const theme = (key: string, az: string, en: string, ru: string, kinds: QuestionKind[]): Theme => ({
  key,
  name: say(az, en, ru),
  kinds,
});
const plus = (base: Theme, ...kinds: QuestionKind[]): Theme => ({
  ...base,
  kinds: [...base.kinds, ...kinds],
});

const ROBOT = theme('robot-commands', 'Robot və komandalar', 'Robot commands', 'Робот и команды', [
  robots.trackWalk,
  robots.trackStart,
  robots.trackProgram,
  robots.gridReturn,
]);
const ROBOT_ON_A_GRID = plus(ROBOT, robots.robotTurns, robots.gridShortcut);
const PATTERNS = theme(
  'patterns-and-groups',
  'Naxışlar və qruplar',
  'Patterns and groups',
  'Узоры и группы',
  [codes.patternNext, sorting.groupCount],
);
const STEPS = theme('step-order', 'Addımların ardıcıllığı', 'Steps in order', 'Порядок шагов', [
  algorithms.stepOrder,
  algorithms.numberMachine,
  algorithms.machineInput,
]);
const REPEATS = theme('repeats', 'Təkrarlar', 'Repeats', 'Повторы', [
  robots.repeatWalk,
  robots.repeatCount,
  robots.repeatFold,
]);
const LOOPS = theme('loops', 'Dövri alqoritmlər', 'Loops', 'Циклы', [
  robots.repeatWalk,
  robots.nestedRepeat,
  algorithms.whileRule,
]);
const ALGORITHMS = theme(
  'algorithms',
  'Alqoritmlər və şərtlər',
  'Algorithms and conditions',
  'Алгоритмы и условия',
  [
    algorithms.numberMachine,
    algorithms.machineInput,
    algorithms.branchRule,
    algorithms.commandProgram,
  ],
);
const SECRET_CODES = theme('secret-codes', 'Gizli kodlar', 'Secret codes', 'Секретные коды', [
  codes.shapeDecode,
  codes.shapeEncode,
  codes.keyFromExample,
]);
const CIPHERS = theme(
  'codes-and-ciphers',
  'Kodlar və şifrlər',
  'Codes and ciphers',
  'Коды и шифры',
  [codes.caesarCipher, codes.prefixCode],
);
const CODING = theme(
  'coding',
  'İnformasiyanın kodlaşdırılması',
  'Coding information',
  'Кодирование информации',
  [codes.prefixCode, codes.parityCheck, information.bitsNeeded, information.codeCount],
);
const PIXELS = theme('pixels', 'Piksellər', 'Pixels', 'Пиксели', [
  codes.pixelCount,
  codes.pixelBits,
  codes.pixelChanges,
]);
const SORTING = theme('sorting', 'Sıralama', 'Sorting', 'Сортировка', [
  sorting.sortedPlace,
  sorting.swapCards,
]);
const SEARCHING = theme(
  'sorting-and-searching',
  'Çeşidləmə və axtarış',
  'Sorting and searching',
  'Сортировка и поиск',
  [sorting.bubblePass, sorting.neighbourSwaps, sorting.binarySearch],
);
const KEYBOARD = theme(
  'computer-and-keyboard',
  'Kompüter və klaviatura',
  'Computer and keyboard',
  'Компьютер и клавиатура',
  [computer.deviceCount, computer.editKeys, computer.keyPresses],
);
const TEXT = theme('text-editing', 'Mətnin redaktəsi', 'Editing text', 'Редактирование текста', [
  computer.editKeys,
  computer.keyPresses,
  computer.copyPaste,
  computer.replaceAll,
]);
const DEVICES = theme(
  'devices-and-files',
  'Qurğular və fayllar',
  'Devices and files',
  'Устройства и файлы',
  [computer.deviceCount, computer.fileTypes, computer.folderWalk],
);
const FILES = theme(
  'files-and-folders',
  'Fayllar və qovluqlar',
  'Files and folders',
  'Файлы и папки',
  [computer.fileTypes, computer.folderWalk, computer.filesThatFit, computer.fileMask],
);
const UNITS = theme(
  'information-units',
  'İnformasiyanın ölçü vahidləri',
  'Units of information',
  'Единицы информации',
  [information.unitConversion, information.textSize],
);
const MEDIA = theme(
  'data-size',
  'Mətn, şəkil və səsin həcmi',
  'Size of text, pictures and sound',
  'Объём текста, графики и звука',
  [information.textSize, information.imageSize, information.soundSize, information.transferTime],
);
const BINARY = theme('binary-numbers', 'İkilik ədədlər', 'Binary numbers', 'Двоичные числа', [
  numbers.fromBase,
  numbers.toBase,
]);
const NUMBER_SYSTEMS = theme(
  'number-systems',
  'Say sistemləri',
  'Number systems',
  'Системы счисления',
  [numbers.fromBase, numbers.toBase, numbers.binaryArithmetic, numbers.bitGroups],
);
const SHEETS = theme('spreadsheets', 'Elektron cədvəllər', 'Spreadsheets', 'Электронные таблицы', [
  tables.cellFormula,
  tables.rangeSize,
  tables.recalculation,
]);
const SHEET_FUNCTIONS = plus(SHEETS, tables.rangeFunction, tables.copiedFormula);
const CONDITIONS = theme('and-or-not', 'VƏ, VƏ YA, DEYİL', 'AND, OR, NOT', 'И, ИЛИ, НЕ', [
  logic.numberCondition,
  logic.searchResults,
]);
const LOGIC = theme('logic', 'Məntiq cəbri', 'Boolean logic', 'Алгебра логики', [
  logic.numberCondition,
  logic.searchResults,
  logic.truthRows,
  logic.truthInputs,
]);
const GRAPHS = theme('graphs', 'Qraflar və yollar', 'Graphs and routes', 'Графы и пути', [
  networks.linkCount,
  networks.shortestRoute,
  networks.routeCount,
]);
const NETWORKS = theme(
  'networks',
  'Kompüter şəbəkələri',
  'Computer networks',
  'Компьютерные сети',
  [
    networks.validAddress,
    networks.addressInBinary,
    information.transferTime,
    networks.cheapestNetwork,
  ],
);
const DATABASES = theme('databases', 'Verilənlər bazası', 'Databases', 'Базы данных', [
  tables.recordFilter,
  tables.recordSort,
]);
const PYTHON_VARIABLES = theme(
  'python-variables',
  'Python: dəyişənlər',
  'Python: variables',
  'Python: переменные',
  [python.assignments, python.wholeDivision],
);
const PYTHON_BRANCHES = theme(
  'python-conditions',
  'Python: şərtlər',
  'Python: conditions',
  'Python: условия',
  [python.branches, python.missingInput],
);
const PYTHON_LOOPS = theme('python-loops', 'Python: dövrlər', 'Python: loops', 'Python: циклы', [
  python.forLoop,
  python.whileLoop,
]);
const PYTHON_LISTS = theme(
  'python-lists',
  'Python: sətirlər və siyahılar',
  'Python: strings and lists',
  'Python: строки и списки',
  [pythonData.stringSlices, pythonData.listIndexes, pythonData.listLoop],
);
const PYTHON_FUNCTIONS = theme(
  'python-functions',
  'Python: funksiyalar',
  'Python: functions',
  'Python: функции',
  [pythonData.functionCalls, pythonData.recursion],
);
const ANALYSIS = theme(
  'algorithm-analysis',
  'Alqoritmlərin təhlili',
  'Analysing algorithms',
  'Анализ алгоритмов',
  [
    algorithms.programCount,
    sorting.binarySearch,
    sorting.stackAndQueue,
    python.nestedLoops,
    pythonData.euclid,
  ],
);

/** Each grade's themes, term by term. */
const COURSE: Record<Grade, Theme[][]> = {
  1: [[ROBOT, PATTERNS, STEPS], [PIXELS, SORTING], [SECRET_CODES, REPEATS], [KEYBOARD]],
  2: [
    [ROBOT_ON_A_GRID, STEPS, PATTERNS],
    [KEYBOARD, SECRET_CODES],
    [REPEATS, SORTING],
    [plus(PIXELS, codes.pixelRuns)],
  ],
  3: [
    [ROBOT_ON_A_GRID, plus(SECRET_CODES, codes.caesarCipher), STEPS],
    [REPEATS, DEVICES],
    [TEXT, plus(SORTING, sorting.neighbourSwaps)],
    [plus(PIXELS, codes.pixelRuns)],
  ],
  4: [
    [ALGORITHMS, plus(REPEATS, robots.nestedRepeat), DEVICES],
    [TEXT, plus(CIPHERS, codes.keyFromExample)],
    [GRAPHS, plus(SORTING, sorting.bubblePass, sorting.neighbourSwaps)],
    [plus(PIXELS, codes.pixelRuns)],
  ],
  5: [
    [UNITS, plus(CIPHERS, codes.pixelRuns), plus(DEVICES, computer.filesThatFit)],
    [TEXT, ALGORITHMS],
    [LOOPS, GRAPHS],
    [SEARCHING],
  ],
  6: [
    [plus(UNITS, information.codeCount), BINARY, FILES],
    [ALGORITHMS, LOOPS],
    [CONDITIONS, GRAPHS],
    [PYTHON_VARIABLES],
  ],
  7: [
    [CODING, plus(BINARY, numbers.binaryArithmetic), plus(UNITS, information.imageSize)],
    [FILES, SHEETS],
    [PYTHON_VARIABLES, PYTHON_BRANCHES],
    [plus(SEARCHING, sorting.stackAndQueue)],
  ],
  8: [
    [NUMBER_SYSTEMS, PYTHON_VARIABLES, PYTHON_BRANCHES],
    [LOGIC, plus(PYTHON_LOOPS, python.digitLoop)],
    [SHEET_FUNCTIONS, GRAPHS],
    [NETWORKS],
  ],
  9: [
    [MEDIA, CODING, plus(PYTHON_LOOPS, python.digitLoop, python.nestedLoops)],
    [PYTHON_LISTS, SHEET_FUNCTIONS],
    [plus(GRAPHS, networks.cheapestNetwork), DATABASES],
    [LOGIC],
  ],
  10: [
    [
      plus(NUMBER_SYSTEMS, numbers.unknownBase, numbers.onesInBinary),
      plus(MEDIA, information.passwordStorage),
      plus(PYTHON_LISTS, pythonData.listRewrite),
    ],
    [LOGIC, plus(DATABASES, tables.sqlQuery)],
    [PYTHON_FUNCTIONS, SEARCHING],
    [plus(NETWORKS, networks.networkAddress, networks.subnetSize)],
  ],
  11: [
    [ANALYSIS, plus(PYTHON_FUNCTIONS, pythonData.listRewrite), LOGIC],
    [
      plus(DATABASES, tables.sqlQuery),
      plus(NUMBER_SYSTEMS, numbers.unknownBase, numbers.onesInBinary),
    ],
    [
      plus(NETWORKS, networks.networkAddress, networks.subnetSize),
      plus(CODING, information.passwordStorage),
    ],
    [{ ...GRAPHS, kinds: [networks.shortestRoute, networks.routeCount, networks.cheapestNetwork] }],
  ],
};

export const TOPICS: TopicPlan[] = Object.entries(COURSE).flatMap(([grade, terms]) =>
  terms.flatMap((themes, place) =>
    themes.map((topic) => ({ ...topic, grade: Number(grade) as Grade, term: (place + 1) as Term })),
  ),
);
