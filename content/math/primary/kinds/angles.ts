import { formula, say, span } from '../../../kit';
import { kind, sentences, whole } from '../drafting';
import { divided, minus } from '../working';

const degrees = (size: number) => `${size}°`;

export const angleType = kind('p-angle-type', [1, 2], (dice) => {
  const isAcute = dice.chance();
  const [acute, obtuse] = [dice.sample(span(10, 89), 3), dice.sample(span(91, 175), 3)];
  const right = (isAcute ? acute : obtuse)[0] ?? 0;
  const word = isAcute ? say('iti', 'acute', 'острый') : say('kor', 'obtuse', 'тупой');
  const range = formula(isAcute ? `${right}° < 90°` : `90° < ${right}° < 180°`);
  return {
    question: say(
      `Hansı ${word.az} bucaqdır?`,
      `Which angle is ${word.en}?`,
      `Какой угол ${word.ru}?`,
    ),
    right: degrees(right),
    wrong: [90, 180, ...(isAcute ? obtuse : acute)].map(degrees),
    explanation: sentences(
      isAcute
        ? say(
            'İti bucaq düz bucaqdan kiçikdir:',
            'An acute angle is less than a right angle:',
            'Острый угол меньше прямого:',
          )
        : say(
            'Kor bucaq düz bucaqdan böyük, açıq bucaqdan kiçikdir:',
            'An obtuse angle is between a right angle and a straight one:',
            'Тупой угол больше прямого, но меньше развёрнутого:',
          ),
      `${range}.`,
    ),
  };
});

export const splitAngle = kind('p-split-angle', [1, 5], (dice, level) => {
  const full = level === 1 ? 90 : dice.pick([90, 180]);
  const name =
    full === 90 ? say('Düz', 'A right', 'Прямой') : say('Açıq', 'A straight', 'Развёрнутый');
  const known = level === 1 ? dice.int(2, 16) * 5 : dice.int(10, full - 10);
  const told = say(
    `${name.az} bucağı iki bucağa ayırdılar.`,
    `${name.en} angle is split in two.`,
    `${name.ru} угол разделили на два угла.`,
  );
  const size = say(
    `${name.az} bucaq ${full} dərəcədir.`,
    `${name.en} angle is ${full}°.`,
    `${name.ru} угол равен ${full}°.`,
  );
  const inDegrees = (right: number, slips: number[]) => {
    const { wrong } = whole(right, slips);
    return { right: degrees(right), wrong: wrong.map((value) => degrees(Number(value))) };
  };
  if (level < 5) {
    return {
      question: sentences(
        told,
        say(
          `Biri ${known} dərəcədir. O birini tap.`,
          `One part is ${known}°. What is the other?`,
          `Один из них равен ${known}°. Найди другой.`,
        ),
      ),
      ...inDegrees(full - known, [270 - full - known, 100 - known]),
      explanation: sentences(size, `${minus(full, known)}.`),
    };
  }
  const gap = full - 2 * known;
  if (gap <= 0) return null;
  return {
    question: sentences(
      told,
      say(
        `Biri o birindən ${gap} dərəcə böyükdür. Kiçik bucağı tap.`,
        `One part is ${gap}° larger than the other. What is the smaller part?`,
        `Один из них на ${gap}° больше другого. Найди меньший.`,
      ),
    ),
    ...inDegrees(known, [full - gap, known + gap, full / 2 - gap]),
    explanation: sentences(
      size,
      say(
        'Fərqi çıx, qalanı yarıya böl:',
        'Take away the difference and halve the rest:',
        'Вычти разницу и раздели пополам:',
      ),
      `${minus(full, gap)}; ${divided(full - gap, 2)}.`,
    ),
  };
});
