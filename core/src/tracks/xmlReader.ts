import { SaxesParser, type SaxesTagPlain } from 'saxes';

const MAX_DEPTH = 100;
const MAX_ATTRIBUTES = 1000;

/**
 * Ampersands and control characters, which exporters leave unescaped in names. No entity is read
 * but XML's own, so none can be made to swell.
 */
const UNREAD_CHARACTERS = /&(?!(?:amp|apos|quot|lt|gt|#x?[\da-f]{2,6});)|[^\t\n\r -\uFFFD]/gi;

/** Breaches of XML's rules that cannot touch a point. */
const HARMLESS_ERRORS = /malformed comment|XML declaration|entity/;

export type Attributes = SaxesTagPlain['attributes'];

/** Goes through XML as its text arrives, and is as forgiving as files from devices need. */
export abstract class XmlReader {
  private readonly parser = new SaxesParser();

  /** The names of the open elements, outermost first. */
  private readonly path: string[] = [];
  private attributeCount = 0;

  constructor(private readonly root: string) {
    this.parser.on('opentag', (tag) => this.open(tag));
    this.parser.on('closetag', ({ attributes }) => {
      this.leave(attributes);
      this.path.pop();
    });
    this.parser.on('text', (text) => this.readText(text));
    this.parser.on('cdata', (text) => this.readText(text));
    this.parser.on('attribute', () => {
      if (++this.attributeCount > MAX_ATTRIBUTES) this.refuse('a tag has too many attributes');
    });
    this.parser.on('error', ({ message }) => {
      if (!HARMLESS_ERRORS.test(message)) this.refuse(`line ${message}`);
    });
  }

  write(text: string): this {
    this.parser.write(text.replace(UNREAD_CHARACTERS, ' '));

    return this;
  }

  protected abstract readText(text: string): void;
  protected abstract leave(attributes: Attributes): void;
  protected abstract refuse(detail: string): never;

  protected close(): void {
    if (this.path.length > 0) this.refuse(`it is cut short before </${this.root}>`);
    this.parser.close();
  }

  /** Whether these are the open elements inside the root. */
  protected isAt(...names: string[]): boolean {
    const { path } = this;

    return path.length === names.length + 1 && names.every((name, at) => path[at + 1] === name);
  }

  /** The name of the innermost open element, or of one that many levels further out. */
  protected nameAt(levelsOut = 0): string | undefined {
    return this.path.at(-1 - levelsOut);
  }

  private open(tag: SaxesTagPlain): void {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    const depth = this.path.push(name);
    this.attributeCount = 0;

    if (depth === 1 && name !== this.root) this.refuse(`it goes on with <${name}>`);
    if (depth > MAX_DEPTH) this.refuse(`its tags are nested more than ${MAX_DEPTH} deep`);
  }
}
