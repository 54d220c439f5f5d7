import {
  inEachLanguage,
  SUBJECTS,
  type Language,
  type Localized,
  type Subject,
} from '../../../../contract/curriculum';
import { MarkupError, parseMarkup } from '../../../../contract/maths/parseMarkup';
import { OPTION_LETTERS, type QuestionColumn } from '../../../../contract/questionFile';
import type { QuestionWording } from '../wording';
import type { FileFault } from './faults';

export interface NumberedRow {
  row: number;
  cells: Partial<Record<QuestionColumn, string>>;
  /** Faults found in reading the cells, such as text that a spreadsheet made into a date. */
  unreadable?: FileFault[];
}

export interface FileTopic {
  subject: Subject;
  grade: number;
  key: string;
  term: number;
  name: Localized;
}

export interface FilePack {
  key: string;
  subject: Subject;
  gradeFrom: number;
  gradeTo: number;
  title: Localized;
}

export interface FileQuestion {
  row: number;
  key: string;
  topic: FileTopic;
  pack: FilePack | null;
  difficulty: number;
  kind: string;
  keepOrder: boolean;
  retired: boolean;
  correctIndex: number;
  wording: Localized<QuestionWording>;
}

/** In characters. */
const CELL_LIMITS = { key: 200, name: 200, question: 4000, option: 1000, explanation: 8000 };

const LANGUAGE_NAMES: Localized = { az: 'Azerbaijani', en: 'English', ru: 'Russian' };
const YES = ['yes', 'y', 'true', '1', 'bəli', 'hə', 'да'];
const NO = ['', 'no', 'n', 'false', '0', 'xeyr', 'yox', 'нет'];
const UNSTORABLE = /[\0-\t\v-\x1f\x7f-\x9f\ufffd\p{Surrogate}\p{Noncharacter_Code_Point}]/u;
const PACK_DETAILS = ['pack_az', 'pack_en', 'pack_ru', 'pack_grade_from', 'pack_grade_to'] as const;

/** NFC, never NFKC, which would turn 10⁵ into 105. Indentation after a line break is kept. */
export function cleanCell(text: string): string {
  const cleaned = text.replaceAll('\u200b', '').normalize('NFC').trim();
  if (!/[\r\n\t]/.test(cleaned)) return cleaned;
  return cleaned
    .split(/\r\n?|\n/)
    .map((line) => line.trimEnd().replaceAll('\t', '    '))
    .join('\n');
}

const quoted = (text: string) => `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;

/** Spaces inside a formula are not drawn, and a no-break space looks like any other. */
const asDrawn = (option: string) =>
  option.includes('$') ? option.replace(/\s/g, '') : option.replace(/[\u00a0\u202f]/g, ' ');

/** Reads one row. Where `faults` is not empty afterwards, the question must not be used. */
export class RowReader {
  readonly faults: FileFault[];

  constructor(private readonly source: NumberedRow) {
    this.faults = [...(source.unreadable ?? [])];
  }

  question(): FileQuestion {
    const key = this.required('id', CELL_LIMITS.key);
    const subject = this.subject();
    return {
      row: this.source.row,
      key,
      topic: {
        subject,
        grade: this.wholeNumber('grade', 11),
        key: this.required('topic', CELL_LIMITS.key),
        term: this.wholeNumber('term', 4),
        name: inEachLanguage((language) => this.translated('topic', language, CELL_LIMITS.name)),
      },
      pack: this.pack(subject),
      difficulty: this.wholeNumber('difficulty', 5),
      kind: this.text('kind', CELL_LIMITS.key),
      keepOrder: this.flag('keep_order'),
      retired: this.flag('retired'),
      wording: inEachLanguage((language) => this.wording(language)),
      correctIndex: this.answer(),
    };
  }

  /** A cell gets one fault, its first, and none where its whole row is unreadable. */
  private refuse(column: QuestionColumn, message: string) {
    if (this.faults.some((fault) => (fault.column ?? column) === column)) return;
    this.faults.push({ row: this.source.row, column, message });
  }

  private text(column: QuestionColumn, most = CELL_LIMITS.key): string {
    const text = cleanCell(this.source.cells[column] ?? '');
    if (text.length > most) {
      this.refuse(column, `the text is longer than ${most} characters.`);
      return text.slice(0, most);
    }
    if (UNSTORABLE.test(text))
      this.refuse(column, 'the text has a damaged or invisible control character. Type it again.');
    return text;
  }

  private required(column: QuestionColumn, most?: number, what = 'this cell is empty'): string {
    const text = this.text(column, most);
    if (!text) this.refuse(column, `${what}.`);
    return text;
  }

  private translated(
    name: 'topic' | 'pack' | 'question' | 'explanation' | (typeof OPTION_LETTERS)[number],
    language: Language,
    most: number,
  ): string {
    return this.required(
      `${name}_${language}`,
      most,
      `the ${LANGUAGE_NAMES[language]} text is missing`,
    );
  }

  private wholeNumber(column: QuestionColumn, most: number): number {
    const text = this.required(column);
    const value = /^\d+([.,]0+)?$/.test(text) ? parseInt(text, 10) : 0;
    if (value < 1 || value > most)
      this.refuse(column, `${quoted(text)} is not a whole number from 1 to ${most}.`);
    return value;
  }

  private flag(column: QuestionColumn): boolean {
    const text = this.text(column).toLowerCase();
    if (!YES.includes(text) && !NO.includes(text))
      this.refuse(column, `write yes, or leave it empty, in place of ${quoted(text)}.`);
    return YES.includes(text);
  }

  private subject(): Subject {
    const text = this.required('subject');
    const subject = SUBJECTS.find((known) => known === text.replaceAll('İ', 'i').toLowerCase());
    if (!subject)
      this.refuse(
        'subject',
        `${quoted(text)} is an unknown subject. Use one of: ${SUBJECTS.join(', ')}.`,
      );
    return subject ?? SUBJECTS[0];
  }

  private answer(): number {
    const text = this.required('answer');
    const index = OPTION_LETTERS.findIndex((letter) => letter === text.toLowerCase());
    // Cyrillic В looks like the second option and is the third letter, so it cannot be guessed.
    const hint = /[а-я]/i.test(text) ? ' It is a Cyrillic letter: type a Latin one.' : '';
    if (index < 0) this.refuse('answer', `${quoted(text)} is not A, B, C or D.${hint}`);
    return index;
  }

  private pack(subject: Subject): FilePack | null {
    const key = this.text('pack');
    if (!key) {
      if (PACK_DETAILS.some((column) => this.text(column)))
        this.refuse('pack', "the pack's key is missing.");
      return null;
    }
    const title = inEachLanguage((language) => this.translated('pack', language, CELL_LIMITS.name));
    const gradeFrom = this.wholeNumber('pack_grade_from', 11);
    const gradeTo = this.wholeNumber('pack_grade_to', 11);
    if (gradeTo < gradeFrom) this.refuse('pack_grade_to', 'the last grade is below the first.');
    return { key, subject, gradeFrom, gradeTo, title };
  }

  private wording(language: Language): QuestionWording {
    const drawable = (
      name: 'question' | 'explanation' | (typeof OPTION_LETTERS)[number],
      most: number,
    ) => {
      const text = this.translated(name, language, most);
      try {
        if (text.includes('$')) parseMarkup(text);
      } catch (error) {
        if (!(error instanceof MarkupError)) throw error;
        this.refuse(`${name}_${language}`, `the maths cannot be drawn: ${error.message}.`);
      }
      return text;
    };
    const text = drawable('question', CELL_LIMITS.question);
    const options = OPTION_LETTERS.map((letter) => drawable(letter, CELL_LIMITS.option));
    const drawn = options.map(asDrawn);
    OPTION_LETTERS.forEach((letter, place) => {
      const first = drawn.indexOf(drawn[place] ?? '');
      if (first < place && drawn[place])
        this.refuse(
          `${letter}_${language}`,
          `this option is equal to the one in ${OPTION_LETTERS[first]}_${language}.`,
        );
    });
    return { text, options, explanation: drawable('explanation', CELL_LIMITS.explanation) };
  }
}
