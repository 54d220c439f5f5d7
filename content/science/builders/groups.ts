import type { Difficulty, Localized } from '../../../contract/curriculum';
import { span, type ListedDraft, type ListedKind } from '../../kit';
import { capitalised, harder, joined, readEntries, readItems, sentence } from './table';

interface Group {
  name: Localized;
  members: Localized[];
  reason: Localized;
}

const OPTIONS = 4;
const COUNTED_ITEMS = 5;

const outsiders = (all: Group[], group: Group) =>
  all.filter((other) => other !== group).flatMap(({ members }) => members);

/** One question for every member of every group. */
const perMember = (
  all: Group[],
  ask: (member: Localized, group: Group) => Omit<ListedDraft, 'explanation'>,
): ListedDraft[] =>
  all.flatMap((group) =>
    group.members.map((member) => ({
      ...ask(member, group),
      explanation: sentence(
        '{0} «{1}» qrupuna aiddir. {2} | “{0}” belongs to the group “{1}”. {2} | {0} — из группы «{1}». {2}',
        capitalised(member),
        group.name,
        group.reason,
      ),
    })),
  );

const findMember = (id: string, level: Difficulty, all: Group[], ruWhat: string): ListedKind => ({
  id: `${id}-member`,
  list: (dice) =>
    perMember(all, (member, group) => ({
      difficulty: level,
      question: sentence(
        `Bunlardan hansı «{0}» qrupuna aiddir? | Which belongs to the group “{0}”? | ${ruWhat} относится к группе «{0}»?`,
        group.name,
      ),
      right: capitalised(member),
      wrong: dice.shuffle(outsiders(all, group)).map(capitalised),
    })),
});

const nameGroup = (id: string, level: Difficulty, all: Group[]): ListedKind => ({
  id: `${id}-group`,
  list: () =>
    perMember(all, (member, group) => ({
      difficulty: harder(level, 1),
      question: sentence(
        '{0} hansı qrupa aiddir? | Choose the group for: {0}. | Определи группу: {0}.',
        member,
      ),
      right: group.name,
      wrong: all.filter((other) => other !== group).map(({ name }) => name),
    })),
});

const findOutsider = (id: string, level: Difficulty, all: Group[], ruWhat: string): ListedKind => ({
  id: `${id}-outsider`,
  list: (dice) =>
    perMember(all, (member, group) => {
      const host = dice.pick(all.filter((other) => other !== group));
      return {
        difficulty: harder(level, 1),
        question: sentence(
          `Bunlardan hansı «{0}» qrupuna aid deyil? | Which does not belong to the group “{0}”? | ${ruWhat} не относится к группе «{0}»?`,
          host.name,
        ),
        right: capitalised(member),
        wrong: dice.shuffle(host.members).map(capitalised),
      };
    }),
});

/** Harder than the others: every item must be judged, and none can be ruled in by elimination. */
const countMembers = (id: string, level: Difficulty, all: Group[]): ListedKind => ({
  id: `${id}-count`,
  list: (dice) =>
    all.map((group) => {
      const inside = dice.sample(group.members, dice.int(1, OPTIONS));
      const outside = dice.sample(outsiders(all, group), COUNTED_ITEMS - inside.length);
      return {
        difficulty: harder(level, 3),
        question: sentence(
          'Bunlardan neçəsi «{0}» qrupuna aiddir: {1}? | How many of these belong to the group “{0}”: {1}? | Сколько из них относится к группе «{0}»: {1}?',
          group.name,
          joined(dice.shuffle([...inside, ...outside]), ', '),
        ),
        right: inside.length,
        wrong: span(1, COUNTED_ITEMS),
        explanation: sentence(
          'Bu qrupa aiddir: {1}. {0} | In this group: {1}. {0} | В этой группе: {1}. {0}',
          group.reason,
          joined(inside, ', '),
        ),
      };
    }),
});

/** Each entry is a group, three or more members that fit no other group, and what unites them. */
const groupKinds =
  (ruWhat: string) =>
  (id: string, level: Difficulty, table: string): ListedKind[] => {
    const all = readEntries(table).map(([name, members, reason]) => ({
      name,
      members: readItems(members),
      reason,
    }));
    return [
      findMember(id, level, all, ruWhat),
      all.length >= OPTIONS ? nameGroup(id, level, all) : findOutsider(id, level, all, ruWhat),
      countMembers(id, level, all),
    ];
  };

export const groups = groupKinds('Что');
/** Russian asks "who" of animals. */
export const animalGroups = groupKinds('Кто');
