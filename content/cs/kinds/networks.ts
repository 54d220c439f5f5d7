import { say, span, sum, type Dice } from '../../kit';
import { at, bits, counting, differentNumbers, kind, lines, many } from '../drafting';

const NODES = 'ABCDEFG';
interface Edge {
  from: number;
  to: number;
  length: number;
}

/** Every edge leads to a later node, and every node but the first has one coming in. */
function someGraph(dice: Dice, size: number, density: number): Edge[] {
  return span(1, size - 1)
    .flatMap((to) => {
      const earlier = span(Math.max(0, to - 3), to - 1);
      const sure = dice.pick(earlier.slice(-2));
      return earlier
        .filter((from) => from === sure || dice.chance(density))
        .map((from) => ({ from, to, length: dice.int(1, 3 * (to - from) + 2) }));
    })
    .sort((a, b) => a.from - b.from || a.to - b.to);
}
const edgeName = ({ from, to }: Edge, link = '–') => `${at(NODES, from)}${link}${at(NODES, to)}`;
const weighted = (edges: Edge[]) =>
  edges.map((edge) => `${edgeName(edge)}: ${edge.length}`).join(', ');

function routes(
  edges: Edge[],
  path: number[],
  goal: number,
  length = 0,
): { path: number[]; length: number }[] {
  const here = at(path, -1);
  if (here === goal) return [{ path, length }];
  return edges.flatMap((edge) => {
    const next = edge.from === here ? edge.to : edge.to === here ? edge.from : here;
    return path.includes(next) ? [] : routes(edges, [...path, next], goal, length + edge.length);
  });
}

export const linkCount = kind(
  'link-count',
  (dice, level) => {
    const edges = someGraph(dice, Math.min(level + 3, 6), 0.45);
    const node = dice.int(0, Math.min(level + 2, 5));
    const links = edges
      .filter(({ from, to }) => from === node || to === node)
      .map((edge) => edgeName(edge));
    const [name, all] = [at(NODES, node), edges.map((edge) => edgeName(edge)).join(', ')];
    return {
      question: say(
        `Kompüterlər kabellərlə birləşib: ${all}. ${name} kompüterinə neçə kabel qoşulub?`,
        `Cables join these computers: ${all}. How many cables are plugged into ${name}?`,
        `Компьютеры соединены кабелями: ${all}. Сколько кабелей подключено к ${name}?`,
      ),
      ...counting(links.length),
      explanation: say(
        `Bir ucu ${name} olan kabellər: ${links.join(', ')}.`,
        `The cables with ${name} at one end: ${links.join(', ')}.`,
        `Кабели, у которых один конец — ${name}: ${links.join(', ')}.`,
      ),
    };
  },
  [1, 2],
);

export const shortestRoute = kind('shortest-route', (dice, level, grade) => {
  const size = Math.min(
    6,
    (grade > 7 ? 4 : 3) + Math.floor(level / 2) + (level === 1 && grade <= 7 ? 1 : 0),
  );
  const edges = someGraph(dice, size, 0.2 + level * 0.1);
  const [best, ...longer] = routes(edges, [0], size - 1).sort((a, b) => a.length - b.length);
  if (
    !best ||
    longer.length < Math.min(level, 3) ||
    edges.length > 9 ||
    (level > 2 && best.path.length < 4)
  )
    return null;
  const [goal, way] = [at(NODES, size - 1), best.path.map((node) => at(NODES, node)).join('–')];
  const next = at(longer, 0).length;
  return {
    question: say(
      `İkitərəfli yolların uzunluğu (km):\n${weighted(edges)}\nA və ${goal} arasında ən qısa yol neçə km-dir?`,
      `Two-way roads and their lengths in km:\n${weighted(edges)}\nHow many km is the shortest route from A to ${goal}?`,
      `Длины двусторонних дорог в км:\n${weighted(edges)}\nСколько км в кратчайшем пути из A в ${goal}?`,
    ),
    ...counting(best.length, ...longer.slice(0, 2).map(({ length }) => length)),
    explanation: say(
      `Marşrutları müqayisə et. Ən qısası ${way}: ${best.length} km. Qalanları ən azı ${next} km-dir.`,
      `Compare the routes. The shortest is ${way}, at ${best.length} km. Any other is at least ${next} km.`,
      `Сравни маршруты. Кратчайший — ${way}, ${best.length} км. Любой другой не короче ${next} км.`,
    ),
  };
});

export const routeCount = kind('route-count', (dice, level, grade) => {
  const size = Math.min(7, (grade > 7 ? 4 : 3) + Math.ceil((level + 1) / 2));
  const edges = someGraph(dice, size, 0.4 + level * 0.05);
  const closed = level === 5 ? dice.int(2, size - 2) : -1;
  const ways = [1];
  for (const node of span(1, size - 1))
    ways.push(
      node === closed
        ? 0
        : sum(edges.filter(({ to }) => to === node).map(({ from }) => at(ways, from))),
    );
  const total = at(ways, -1);
  if (total < Math.min(level + 1, 4) || edges.length > 12) return null;
  const [goal, roads, table] = [
    at(NODES, size - 1),
    edges.map((edge) => edgeName(edge, '→')).join(', '),
    ways.map((count, node) => `${at(NODES, node)} = ${count}`).join(', '),
  ];
  const avoid =
    closed < 0
      ? say('', '', '')
      : say(
          ` ${at(NODES, closed)} məntəqəsindən keçmədən`,
          ` and avoid ${at(NODES, closed)}`,
          `, не проходящих через ${at(NODES, closed)}`,
        );
  return {
    question: say(
      `Birtərəfli yollar:\n${roads}\nA məntəqəsindən ${goal} məntəqəsinə${avoid.az} neçə müxtəlif yolla getmək olar?`,
      `One-way roads:\n${roads}\nHow many different routes lead from A to ${goal}${avoid.en}?`,
      `Односторонние дороги:\n${roads}\nСколько есть разных путей из A в ${goal}${avoid.ru}?`,
    ),
    ...counting(total),
    explanation: say(
      `Hər məntəqə üçün ona ox gələn məntəqələrin saylarını topla: ${table}.`,
      `For each point, add up the counts of the points whose arrows lead into it: ${table}.`,
      `Для каждого пункта сложи числа путей у пунктов, из которых в него ведут стрелки: ${table}.`,
    ),
  };
});

export const cheapestNetwork = kind(
  'cheapest-network',
  (dice, level) => {
    const size = level + 1;
    const edges = someGraph(dice, size, 0.55);
    if (edges.length <= size || edges.length > 9) return null;
    const chosen: Edge[] = [];
    for (const edge of [...edges].sort((a, b) => a.length - b.length)) {
      if (routes(chosen, [edge.from], edge.to).length === 0) chosen.push(edge);
    }
    const total = sum(chosen.map(({ length }) => length));
    const working = `${chosen.map((edge) => edgeName(edge)).join(', ')}: ${chosen.map(({ length }) => length).join(' + ')} = ${total}`;
    return {
      question: say(
        `Mümkün kabellərin qiyməti (manat):\n${weighted(edges)}\nBütün kompüterləri bir şəbəkədə birləşdirmək ən azı neçə manata başa gələr?`,
        `Possible cables and their prices in manats:\n${weighted(edges)}\nWhat is the least it costs to join all the computers into one network?`,
        `Возможные кабели и их цены в манатах:\n${weighted(edges)}\nКакова наименьшая стоимость соединения всех компьютеров в одну сеть?`,
      ),
      ...counting(total),
      explanation: say(
        `Ən ucuz kabellərdən başla, halqa yaradanları burax. ${working}.`,
        `Take the cheapest cables first, skipping any that closes a loop. ${working}.`,
        `Бери кабели от самых дешёвых, пропуская те, что замыкают кольцо. ${working}.`,
      ),
    };
  },
  [3, 4, 5],
);

export const validAddress = kind(
  'valid-address',
  (dice) => {
    const address = () => [dice.pick([10, 85, 94, 172, 192]), ...many(3, () => dice.int(1, 254))];
    const tooLarge = () => {
      const spot = dice.int(1, 3);
      return address().map((part, place) => (place === spot ? dice.int(256, 320) : part));
    };
    const right = tooLarge();
    const culprit = Math.max(...right);
    return {
      question: say(
        'Bunlardan hansı IPv4 ünvanı ola bilməz?',
        'Which of these cannot be an IPv4 address?',
        'Что из этого не может быть адресом IPv4?',
      ),
      right: right.join('.'),
      wrong: many(7, () => address().join('.')),
      explanation: say(
        `Ünvanın dörd hissəsinin hər biri bir baytdır, yəni ən çoxu 255 olur. ${culprit} > 255.`,
        `Each of the four parts is one byte, so it is at most 255. ${culprit} > 255.`,
        `Каждая из четырёх частей — один байт, то есть не больше 255. ${culprit} > 255.`,
      ),
    };
  },
  [1],
);

export const addressInBinary = kind(
  'address-in-binary',
  (dice, level) => {
    const last = dice.int(level * 30 - 20, level * 80);
    const stem = `192.168.${dice.int(0, 9)}`;
    const weights = [128, 64, 32, 16, 8, 4, 2, 1].filter((weight) => last & weight);
    if (weights.length < 2) return null;
    const working = `${weights.join(' + ')} = ${last}`;
    return {
      question: say(
        `${stem}.x ünvanının son baytı ikilik sistemdə ${bits(last, 8)} kimi yazılır. x neçədir?`,
        `The last byte of the address ${stem}.x is ${bits(last, 8)} in binary. What is x?`,
        `Последний байт адреса ${stem}.x в двоичной записи — ${bits(last, 8)}. Чему равен x?`,
      ),
      ...counting(last, 255 - last, last ^ 8),
      explanation: say(
        `Vahid olan mərtəbələrin qiymətlərini topla: ${working}.`,
        `Add the values of the places that hold a one: ${working}.`,
        `Сложи веса разрядов, где стоят единицы: ${working}.`,
      ),
    };
  },
  [1, 2, 3],
);

export const networkAddress = kind(
  'network-address',
  (dice, level) => {
    const block = 2 ** dice.int(3, 6);
    const [value = 0, other = 0] = differentNumbers(dice, 2, block + 1, 250);
    const [mask, start] = [256 - block, value - (value % block)];
    if (start === value || value % block === block - 1) return null;
    const write = (byte: number) =>
      level === 5 ? `172.16.${byte}.0` : `192.168.${other % 10}.${byte}`;
    const [host, shownMask] =
      level === 5
        ? [`172.16.${value}.${other}`, `255.255.${mask}.0`]
        : [write(value), `255.255.255.${mask}`];
    const working = `${bits(value, 8)} ∧ ${bits(mask)} = ${bits(start, 8)}`;
    return {
      question: say(
        `IP ünvanı: ${host}\nMaska: ${shownMask}\nŞəbəkənin ünvanı hansıdır?`,
        `IP address: ${host}\nMask: ${shownMask}\nWhat is the network address?`,
        `IP-адрес: ${host}\nМаска: ${shownMask}\nКаков адрес сети?`,
      ),
      right: write(start),
      wrong: [
        start + block,
        start - block,
        value % block,
        mask,
        start + block / 2,
        0,
        start - block / 2,
      ]
        .filter((byte) => byte < 256)
        .map(write),
      explanation: say(
        `Ünvanla maskaya bit-bit VƏ əməlini tətbiq et. ${value} və ${mask} üçün: ${working}, yəni ${start}.`,
        `Apply AND to the address and the mask, bit by bit. For ${value} and ${mask}: ${working}, which is ${start}.`,
        `Примени к адресу и маске поразрядное И. Для ${value} и ${mask}: ${working}, то есть ${start}.`,
      ),
    };
  },
  [3, 4, 5],
);

export const subnetSize = kind(
  'subnet-size',
  (dice, level) => {
    const free = dice.int(3, level === 2 ? 8 : 11);
    const hosts = 2 ** free - 2;
    const reserved = say(
      'Şəbəkənin ilk və son ünvanı kompüterlərə verilmir.',
      'The first and last addresses of a network are not given to computers.',
      'Первый и последний адреса сети компьютерам не выдают.',
    );
    const capacity = `$2^{${free}} - 2 = ${hosts}$`;
    if (level > 3) {
      const needed =
        level === 5 ? 2 ** (free - 1) - dice.int(0, 1) : dice.int(2 ** (free - 1) + 1, hosts);
      const fewer = `$2^{${free - 1}} - 2 = ${2 ** (free - 1) - 2}$`;
      return {
        question: lines(
          reserved,
          say(
            `IPv4 şəbəkəsində kompüterlərin sayı ${needed} olmalıdır. Maskada ən çoxu neçə vahid ola bilər?`,
            `An IPv4 network must hold ${needed} computers. At most how many ones can its mask have?`,
            `Число компьютеров в сети IPv4 должно быть ${needed}. Какое наибольшее число единиц может быть в маске?`,
          ),
        ),
        ...counting(32 - free),
        explanation: say(
          `${fewer} azdır, ${capacity} isə bəs edir. Vahidlərin sayı: 32 − ${free} = ${32 - free}.`,
          `${fewer} is too few, and ${capacity} is enough. That leaves 32 − ${free} = ${32 - free} ones.`,
          `${fewer} — мало, а ${capacity} хватает. Единиц: 32 − ${free} = ${32 - free}.`,
        ),
      };
    }
    const mask = free > 8 ? `255.255.${256 - 2 ** (free - 8)}.0` : `255.255.255.${256 - 2 ** free}`;
    return {
      question: lines(
        reserved,
        say(
          `Maskası ${mask} olan şəbəkədə ən çoxu neçə kompüter ola bilər?`,
          `At most how many computers fit in a network with the mask ${mask}?`,
          `Сколько компьютеров может быть в сети с маской ${mask}?`,
        ),
      ),
      right: hosts,
      wrong: [hosts + 2, hosts + 1, hosts / 2 - 1, hosts * 2 + 2, hosts / 2 + 1, hosts - 2],
      explanation: say(
        `Maskanın ikilik yazılışında ${free} sıfır var: ${capacity}.`,
        `In binary the mask has ${free} zeros: ${capacity}.`,
        `Нулей в двоичной записи маски ${free}: ${capacity}.`,
      ),
    };
  },
  [2, 3, 4, 5],
);
