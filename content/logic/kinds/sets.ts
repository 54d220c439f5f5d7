import { lcm, sum, span, type Dice } from '../../kit';
import { kind, numeric, tri } from '../drafting';
import { someCount } from './queues';

function clubs(dice: Dice, level: number, grade: number) {
  const [both, neither] = [dice.int(2, 4 + grade), level < 3 ? 0 : dice.int(2, 8)];
  const [chess, music] = [
    both + someCount(dice, level, grade),
    both + someCount(dice, level, grade),
  ];
  const either = chess + music - both;
  return { both, neither, chess, music, either, total: either + neither };
}

export const inBothClubs = kind('in-both-clubs', (dice, level, grade) => {
  const { both, neither, chess, music, either, total } = clubs(dice, level, grade);
  const work = `${chess} + ${music} − ${either} = ${both}`;
  return numeric(
    tri`${total} uşaqdan ${chess} nəfəri şahmata, ${music} nəfəri musiqiyə gedir. ${neither ? `${neither} nəfər heç birinə getmir` : 'Hamı ən azı birinə gedir'}. Neçə uşaq hər ikisinə gedir?
      Of ${total} children, ${chess} do chess and ${music} do music. ${neither ? `${neither} do neither` : 'All do at least one'}. How many do both?
      Детей ${total}: в шахматном кружке ${chess}, в музыкальном ${music}. ${neither ? `Ни в одном из них — ${neither}` : 'Каждый ходит хотя бы в один'}. Сколько детей в обоих кружках?`,
    both,
    [both - neither, chess - both],
    tri`Dərnəklərə ${either} uşaq gedir. Hər ikisinə gedənlər cəmdə iki dəfə sayılır: ${work}.
      ${either} children go to a club. Those in both are counted twice in the sum: ${work}.
      Всего детей в кружках ${either}. Тех, кто в обоих, в сумме посчитали дважды: ${work}.`,
  );
});

export const inNoClub = kind(
  'in-no-club',
  (dice, level, grade) => {
    const { both, neither, chess, music, either, total } = clubs(dice, level + 2, grade);
    const work = `${chess} + ${music} − ${both} = ${either}`;
    return numeric(
      tri`${total} uşaqdan ${chess} nəfəri şahmata, ${music} nəfəri musiqiyə, ${both} nəfəri hər ikisinə gedir. Neçə uşaq heç birinə getmir?
      Of ${total} children, ${chess} do chess and ${music} do music; ${both} of them do both. How many do neither?
      Детей ${total}: в шахматном кружке ${chess}, в музыкальном ${music}, из них в обоих — ${both}. Сколько детей не ходит ни в один?`,
      neither,
      [neither - both, neither + both],
      tri`Ən azı birinə gedənlər: ${work}. Qalanlar: ${total} − ${either} = ${neither}.
      Those in at least one club: ${work}. The rest: ${total} − ${either} = ${neither}.
      Хотя бы в одном кружке: ${work}. Остальные: ${total} − ${either} = ${neither}.`,
    );
  },
  [2, 3, 4],
);

export const leastOverlap = kind('least-overlap', (dice, level) => {
  const total = dice.int(24, 40);
  const missed = span(1, level < 3 ? 2 : level < 5 ? 3 : 4).map(() => dice.int(2, 9));
  const [right, solved] = [total - sum(missed), missed.map((count) => total - count).join(', ')];
  if (right < 3) return null;
  return numeric(
    tri`${total} şagirdə bir neçə məsələ verildi. Hər məsələni həll edənlərin sayı: ${solved}. Ən azı neçə şagird bütün məsələləri həll edib?
      ${total} pupils took a test. Its problems were solved by these numbers of pupils: ${solved}. What is the least possible number who solved them all?
      Учеников на контрольной ${total}. Число решивших каждую из задач: ${solved}. Какое наименьшее число учеников могло решить все задачи?`,
    right,
    [total - Math.max(...missed)],
    tri`Ən pis halda bütün səhvləri ayrı-ayrı şagirdlər edib: ${total} − (${missed.join(' + ')}) = ${right}.
      At worst, every miss belongs to a different pupil: ${total} − (${missed.join(' + ')}) = ${right}.
      В худшем случае все нерешённые задачи пришлись на разных учеников: ${total} − (${missed.join(' + ')}) = ${right}.`,
  );
});

export const multiplesInSets = kind('multiples-in-sets', (dice, level) => {
  const [a = 2, b = 3] = dice.sample(level < 4 ? [2, 3, 5, 7] : [4, 6, 9, 10, 15], 2);
  const top = dice.int(3, 6 * level) * 10;
  const [x, y, both] = [Math.floor(top / a), Math.floor(top / b), Math.floor(top / lcm(a, b))];
  const isNeither = level % 2 === 1 && level > 1;
  const right = isNeither ? top - (x + y - both) : x + y - both;
  const work = `${isNeither ? `${top} − (${x} + ${y} − ${both})` : `${x} + ${y} − ${both}`} = ${right}`;
  return numeric(
    tri`1–${top} aralığında neçə tam ədəd ${a} və ${b} ədədlərindən ${isNeither ? 'heç birinə bölünmür' : 'ən azı birinə bölünür'}?
      How many whole numbers from 1 to ${top} are divisible by ${isNeither ? 'neither' : 'at least one'} of ${a} and ${b}?
      Сколько целых чисел от 1 до ${top} ${isNeither ? 'не делятся ни' : 'делятся хотя бы'} на одно из чисел ${a} и ${b}?`,
    right,
    [right + both, right - both],
    tri`Birinciyə ${x}, ikinciyə ${y}, hər ikisinə ${both} ədəd bölünür: ${work}.
      The first has ${x} multiples, the second ${y}, and they share ${both}: ${work}.
      Кратных первого числа ${x}, второго — ${y}, общих — ${both}: ${work}.`,
  );
});
