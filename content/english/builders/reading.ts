import { inEachLanguage } from '../../../contract/curriculum';
import { say, type ListedKind } from '../../kit';
import { englishKind, readChoice, readLines } from './lines';

const READ = say('Oxu və cavab ver.', 'Read and answer.', 'Прочитай и ответь.');
const EVIDENCE = say('Mətndə deyilir', 'The text says', 'В тексте сказано');
const ANSWER = say('Deməli, cavab', 'So the answer is', 'Значит, ответ');

/** A line is "Question? {right/wrong/wrong/wrong}|the words of the text that prove it". */
export const reading = (id: string, text: string, questions: string): ListedKind =>
  englishKind(id, () =>
    readLines(questions).map(({ difficulty, fields: [item = '', evidence] }) => {
      if (!evidence || !text.includes(evidence)) {
        throw new Error(`The evidence must be quoted from the text: ${item}`);
      }
      const { before, right, wrong } = readChoice(item);
      return {
        difficulty,
        question: inEachLanguage((language) => `${READ[language]}\n${text}\n${before.trim()}`),
        right,
        wrong,
        explanation: inEachLanguage(
          (language) => `${EVIDENCE[language]}: “${evidence}”. ${ANSWER[language]}: ${right}.`,
        ),
      };
    }),
  );
