import {
  columnLetters,
  columnPlace,
  fromWorkbookText,
  isBlank,
  typedInto,
  type Cell,
  type Sheet,
} from '../../../rules/questionFile/cells';
import { QuestionFileError } from '../../../rules/questionFile/faults';
import { LAST_ROW, MOST_COLUMNS, tooManyRows } from '../../../rules/questionFile/limits';
import type { Archive, Attributes, XmlListener } from './archive';

/** What a sheet's cells refer to by number. */
export interface Lookups {
  strings: readonly string[];
  formats: readonly string[];
}

/** Gathers the text of a value. Formatted text comes in runs; <rPh> is a reading aid, not text. */
class TextCollector implements XmlListener {
  protected collected = '';
  private isInText = false;
  private isInAid = false;

  open(name: string, _attributes: Attributes) {
    if (name === 'rPh') this.isInAid = true;
    this.isInText = (name === 't' || name === 'v') && !this.isInAid;
  }

  text(text: string) {
    if (this.isInText) this.collected += text;
  }

  close(name: string) {
    if (name === 'rPh') this.isInAid = false;
    this.isInText = false;
  }

  protected take(): string {
    const text = fromWorkbookText(this.collected);
    this.collected = '';
    return text;
  }
}

export class SharedStrings extends TextCollector {
  readonly strings: string[] = [];

  override close(name: string) {
    super.close(name);
    if (name === 'si') this.strings.push(this.take());
  }
}

const tooFarDown = (address: string) => tooManyRows(`: cell ${address} is filled`);

class SheetCells extends TextCollector {
  readonly rows: Cell[][] = [];
  private row = 0;
  private place = -1;
  private cell: Attributes = {};
  private formula: string | undefined;
  private isInFormula = false;

  constructor(private readonly lookups: Lookups) {
    super();
  }

  // A row or cell without an address follows the one before.
  override open(name: string, attributes: Attributes) {
    super.open(name, attributes);
    if (name === 'row') {
      this.row = Number(attributes.r ?? this.row + 1);
      this.place = -1;
    } else if (name === 'c') {
      this.place = attributes.r ? columnPlace(attributes.r) : this.place + 1;
      this.cell = attributes;
      this.formula = undefined;
    } else if (name === 'f') {
      this.formula = '';
      this.isInFormula = true;
    }
  }

  override text(text: string) {
    super.text(text);
    if (this.isInFormula) this.formula += text;
  }

  override close(name: string) {
    super.close(name);
    this.isInFormula = false;
    if (name === 'c') this.keep(this.typed());
  }

  private address(): string {
    return this.cell.r ?? `${columnLetters(this.place)}${this.row}`;
  }

  private typed(): Cell {
    const { t: type = 'n', s: style = 0 } = this.cell;
    const stored = this.take();
    const value = type === 's' && stored ? this.lookups.strings[Number(stored)] : stored;
    if (value === undefined) throw new Error(`the text of cell ${this.address()} is missing`);
    const format = this.lookups.formats[Number(style)];
    // Only its format tells a number from a date or a percentage.
    if (format === undefined && Number(style) > 0 && type === 'n' && value)
      throw new Error(`the format of cell ${this.address()} is missing`);
    return typedInto({ type, value, formula: this.formula, format: format ?? 'General' });
  }

  private keep(cell: Cell) {
    if (isBlank(cell)) return;
    if (this.row > LAST_ROW) throw tooFarDown(this.address());
    if (this.place >= MOST_COLUMNS) {
      throw QuestionFileError.ofFile(
        `The file has more than ${MOST_COLUMNS} columns: cell ${this.address()} is filled. Clear it.`,
      );
    }
    if (!(this.row >= 1 && this.place >= 0)) throw new Error('a cell has an impossible address');
    (this.rows[this.row - 1] ??= [])[this.place] = cell;
  }
}

const FILLED_CELL_FAR_DOWN = /<c r="([A-Z]{1,3}(\d{6,12}))"[^<>/]*><(?:v|is)>/g;

/** Many times quicker than parsing, so that an oversized sheet is refused at once. */
export async function refuseOverlongSheet(archive: Archive, path: string): Promise<void> {
  for await (const chunk of archive.chunks(path, 'latin1')) {
    for (const [, address = '', row] of chunk.matchAll(FILLED_CELL_FAR_DOWN))
      if (Number(row) > LAST_ROW) throw tooFarDown(address);
  }
}

/** Only filled cells count. The size that a sheet declares is often far off, and is not read. */
export async function readSheet(archive: Archive, path: string, lookups: Lookups): Promise<Sheet> {
  const cells = new SheetCells(lookups);
  await archive.readXml(path, cells);
  return { rows: cells.rows };
}
