import { posix } from 'node:path';
import type { Sheet } from '../../../rules/questionFile/cells';
import { QuestionFileError } from '../../../rules/questionFile/faults';
import { headerPlaceIn } from '../../../rules/questionFile/sheetRows';
import { Archive } from './archive';
import { readSheet, refuseOverlongSheet, SharedStrings } from './sheetCells';

const WORKBOOK = 'xl/workbook.xml';
const RELATIONSHIPS = 'xl/_rels/workbook.xml.rels';

/** Formats that a workbook names by number alone. Each code stands for its kind. */
const BUILT_IN_FORMATS: [code: string, numbers: number[]][] = [
  ['0', [0, 1, 2, 3, 4, 37, 38, 39, 40, 49]],
  ['0%', [9, 10]],
  ['dd.mm.yyyy', [14, 15, 16, 17, 18, 19, 20, 21, 22, 45, 46, 47]],
];
const OTHER_FORMAT = '?';

/** Each style's number format. */
async function readFormats(archive: Archive, path: string): Promise<string[]> {
  const own = await archive.elements(path, 'numFmt', 'numFmts');
  const codes = new Map([
    ...BUILT_IN_FORMATS.flatMap(([code, numbers]) => numbers.map((id) => [id, code] as const)),
    ...own.map(({ numFmtId, formatCode = '' }) => [Number(numFmtId), formatCode] as const),
  ]);
  const styles = await archive.elements(path, 'xf', 'cellXfs');
  return styles.map(({ numFmtId = 0 }) => codes.get(Number(numFmtId)) ?? OTHER_FORMAT);
}

async function findParts(archive: Archive) {
  archive.admit([WORKBOOK, RELATIONSHIPS]);
  const parts = (await archive.elements(RELATIONSHIPS, 'Relationship')).map((part) => ({
    id: part.Id,
    kind: posix.basename(part.Type ?? ''),
    path: posix.resolve('/xl', part.Target ?? '').slice(1),
  }));
  const pathsById = new Map(parts.map(({ id, path }) => [id, path]));
  const sheets = (await archive.elements(WORKBOOK, 'sheet')).map((sheet) => {
    const idName = Object.keys(sheet).find((name) => name.endsWith(':id')) ?? '';
    return { name: sheet.name ?? '', path: pathsById.get(sheet[idName]) ?? 'a sheet' };
  });
  const pathOf = (wanted: string) =>
    parts.find(({ kind, path }) => kind === wanted && archive.has(path))?.path;
  return { sheets, strings: pathOf('sharedStrings'), styles: pathOf('styles') };
}

async function findQuestionSheet(archive: Archive) {
  if (!archive.has(WORKBOOK)) {
    throw QuestionFileError.ofFile(
      'This is not an Excel workbook. Save it as "Excel Workbook (.xlsx)" or as "CSV UTF-8".',
    );
  }
  const { sheets, strings, styles } = await findParts(archive);
  archive.admit([strings ?? '', styles ?? '', ...sheets.map(({ path }) => path)]);
  for (const { path } of sheets) await refuseOverlongSheet(archive, path);

  const shared = new SharedStrings();
  if (strings) await archive.readXml(strings, shared);
  const formats = styles ? await readFormats(archive, styles) : [];

  let found: { name: string; sheet: Sheet } | undefined;
  const ignoredSheets: string[] = [];
  for (const { name, path } of sheets) {
    const sheet = await readSheet(archive, path, { strings: shared.strings, formats });
    if (headerPlaceIn(sheet) < 0) {
      if (sheet.rows.length > 0) ignoredSheets.push(name);
    } else if (found) {
      throw QuestionFileError.ofFile(
        `The sheets "${found.name}" and "${name}" both have a header of questions. ` +
          'Put all the questions on one sheet, or save each sheet as its own file.',
      );
    } else found = { name, sheet };
  }
  return { sheet: found?.sheet ?? { rows: [] }, ignoredSheets };
}

/**
 * The one sheet that has the question file's header. The workbook's XML is read here because
 * spreadsheet libraries drop what shows that a cell was changed: its format, error or formula.
 */
export async function readWorkbook(
  bytes: Buffer,
): Promise<{ sheet: Sheet; ignoredSheets: string[] }> {
  try {
    return await findQuestionSheet(await Archive.open(bytes));
  } catch (error) {
    if (error instanceof QuestionFileError || !(error instanceof Error)) throw error;
    throw QuestionFileError.ofFile(
      `This workbook is damaged. Open it in Excel and save it again. (${error.message})`,
    );
  }
}
