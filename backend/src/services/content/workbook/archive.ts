import { StringDecoder } from 'node:string_decoder';
import { crc32 } from 'node:zlib';
import { SaxesParser } from 'saxes';
import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl';
import { QuestionFileError } from '../../../rules/questionFile/faults';
import { MEGABYTE, MOST_UNPACKED_BYTES } from '../../../rules/questionFile/limits';

export type Attributes = Record<string, string | undefined>;

/** Element names come without their namespace prefix. */
export interface XmlListener {
  open?(name: string, attributes: Attributes): void;
  text?(text: string): void;
  close?(name: string): void;
}

/** Real workbooks pack to between a 5th and a 50th of their size. */
const MOST_EXPANSION = 250;
const ALWAYS_UNPACKED_BYTES = 20 * MEGABYTE;

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** The parts of an .xlsx. yauzl stops a part as soon as it outgrows the size that it declares. */
export class Archive {
  private allowance: number;

  private constructor(
    private readonly zip: ZipFile,
    private readonly entries: Map<string, Entry>,
    packedBytes: number,
  ) {
    const plausible = Math.max(ALWAYS_UNPACKED_BYTES, packedBytes * MOST_EXPANSION);
    this.allowance = Math.min(MOST_UNPACKED_BYTES, plausible);
  }

  static async open(bytes: Buffer): Promise<Archive> {
    const zip = await fromBufferPromise(bytes);
    const entries = new Map<string, Entry>();
    for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);
    return new Archive(zip, entries, bytes.length);
  }

  has(path: string): boolean {
    return this.entries.has(path);
  }

  /** Refuses the file, before any of these parts is unpacked, where they are too large. */
  admit(paths: readonly string[]): void {
    for (const path of paths) this.allowance -= this.entries.get(path)?.uncompressedSize ?? 0;
    if (this.allowance >= 0) return;
    throw QuestionFileError.ofFile(
      `This workbook is too large when unpacked: the limit is ${MOST_UNPACKED_BYTES / MEGABYTE} MB, ` +
        `and ${MOST_EXPANSION} times the file's size. Copy its questions into smaller files.`,
    );
  }

  async *chunks(path: string, encoding: 'utf8' | 'latin1'): AsyncGenerator<string> {
    const entry = this.entries.get(path);
    if (!entry) throw new Error(`it lacks ${path}`);
    const decoder = new StringDecoder(encoding);
    let checksum = 0;
    for await (const bytes of await this.zip.openReadStreamPromise(entry)) {
      checksum = crc32(bytes as Buffer, checksum);
      yield decoder.write(bytes as Buffer);
    }
    // yauzl leaves this check to its caller, and a damaged part can still unpack to valid XML.
    if (checksum !== entry.crc32) throw new Error(`${path} fails its checksum`);
  }

  async readXml(path: string, listener: XmlListener): Promise<void> {
    const parser = new SaxesParser({ position: false, xmlns: false });
    parser.on('opentag', ({ name, attributes }) => listener.open?.(localName(name), attributes));
    parser.on('text', (text) => listener.text?.(text));
    parser.on('cdata', (text) => listener.text?.(text));
    parser.on('closetag', ({ name }) => listener.close?.(localName(name)));
    for await (const chunk of this.chunks(path, 'utf8')) parser.write(chunk);
    parser.close();
  }

  /** The attributes of each element of this name, or of those inside `parent`. */
  async elements(path: string, wanted: string, parent?: string): Promise<Attributes[]> {
    const found: Attributes[] = [];
    let isInside = !parent;
    await this.readXml(path, {
      open(name, attributes) {
        if (name === parent) isInside = true;
        else if (isInside && name === wanted) found.push(attributes);
      },
      close: (name) => (isInside &&= name !== parent),
    });
    return found;
  }
}
