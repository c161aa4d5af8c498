import {type PDFDocument, type PDFFont, PDFHexString} from '@cantoo/pdf-lib';

const REPLACEMENT_CHARACTER = '\ufffd';
/** Noto Sans has these glyphs, but they are only readable after shaping, which this class does not do. */
const DEVANAGARI_PATTERN = /[\u0900-\u097f]/;

interface Glyph {
  hexCode: string;
  /** The advance at a font size of 1. */
  width: number;
}

/**
 * Measures and encodes text from a cache of single characters. PDFFont shapes every string anew,
 * which dominates the time of a chord book, and precomposed Latin, Cyrillic and Greek need no shaping.
 */
export class EmbeddedFont {
  private readonly codePoints: Set<number>;
  private readonly glyphs = new Map<string, Glyph>();

  private constructor(readonly pdfFont: PDFFont) {
    this.codePoints = new Set(pdfFont.getCharacterSet());
  }

  static async embedFile(pdf: PDFDocument, file: Uint8Array): Promise<EmbeddedFont> {
    return new EmbeddedFont(await pdf.embedFont(file, {subset: true}));
  }

  coversCharacter(character: string): boolean {
    return (
      this.codePoints.has(character.codePointAt(0) ?? 0) && !DEVANAGARI_PATTERN.test(character)
    );
  }

  measureText(text: string, size: number): number {
    let width = 0;
    for (const character of text) {
      width += this.getGlyph(character).width;
    }
    return width * size;
  }

  encodeText(text: string): PDFHexString {
    return PDFHexString.of([...text].map(character => this.getGlyph(character).hexCode).join(''));
  }

  private getGlyph(character: string): Glyph {
    let glyph = this.glyphs.get(character);
    if (!glyph) {
      const printed = this.coversCharacter(character) ? character : REPLACEMENT_CHARACTER;
      glyph = {
        hexCode: this.pdfFont.encodeText(printed).asString(),
        width: this.pdfFont.widthOfTextAtSize(printed, 1),
      };
      this.glyphs.set(character, glyph);
    }
    return glyph;
  }
}
