import type { Difficulty } from '../../../contract/curriculum';
import type { ListedKind } from '../../kit';
import { capitalised, harder, readEntries, sentence } from './table';

/** Patterns in which {0} is a fact's name and {1} its description. */
interface Phrasing {
  askName: string;
  askDescription: string;
  statement: string;
}

/** Each entry is a name, a description that fits no other name of its table, and the reason. */
function factKinds(id: string, level: Difficulty, phrasing: Phrasing, table: string): ListedKind[] {
  const facts = readEntries(table).map(([name, description, reason]) => ({
    name,
    description,
    explanation: sentence(`{0} {1}`, sentence(phrasing.statement, name, description), reason),
  }));
  type Fact = (typeof facts)[number];

  const asking = (side: 'name' | 'description', pattern: string, steps: number): ListedKind => {
    const optionOf = (fact: Fact) => (side === 'name' ? capitalised(fact.name) : fact.description);
    return {
      id: `${id}-${side}`,
      list: (dice) =>
        facts.map((fact) => ({
          difficulty: harder(level, steps),
          question: sentence(pattern, fact.name, fact.description),
          right: optionOf(fact),
          wrong: dice.shuffle(facts.filter((other) => other !== fact)).map(optionOf),
          explanation: fact.explanation,
        })),
    };
  };
  return [asking('name', phrasing.askName, 0), asking('description', phrasing.askDescription, 1)];
}

/** Openings for `roles`. */
export const ASK = {
  animal: 'Hansı heyvan {1}? | Which animal {1}? | Кто {1}?',
  instrument: 'Hansı cihaz {1}? | Which instrument {1}? | Какой прибор {1}?',
  organ: 'Hansı orqan {1}? | Which organ {1}? | Какой орган {1}?',
  person: 'Kim {1}? | Who {1}? | Кто {1}?',
  substance: 'Hansı maddə {1}? | Which substance {1}? | Какое вещество {1}?',
  thing: 'Bunlardan hansı {1}? | Which of these {1}? | Что из этого {1}?',
};

/** Things and what they do. A description is a verb phrase in the singular: "pumps blood". */
export const roles = (id: string, level: Difficulty, askName: string, table: string) =>
  factKinds(
    id,
    level,
    {
      askName,
      askDescription:
        'Cümləni tamamla: {0} … | Finish the sentence: {0} … | Закончи предложение: {0} …',
      statement: '{0} {1}.',
    },
    table,
  );

/** Terms and their meanings. A description is a noun phrase in the singular. */
export const glossary = (id: string, level: Difficulty, table: string) =>
  factKinds(
    id,
    level,
    {
      askName: '{1} necə adlanır? | What do we call {1}? | Как называется {1}?',
      askDescription: '{0} nədir? | What is {0}? | Что означает «{0}»?',
      statement: '{0} — {1}. | {0} is {1}. | {0} — это {1}.',
    },
    table,
  );
