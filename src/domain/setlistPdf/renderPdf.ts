import {
  beginText,
  endText,
  grayscale,
  PageSizes,
  PDFDocument,
  type PDFPage,
  rgb,
  setFillingColor,
  setFontAndSize,
  setTextMatrix,
  showText,
} from '@cantoo/pdf-lib';
import {create, registerFormat} from 'fontkit/core';
import {TTFFont} from 'fontkit/formats/TTFFont';
import mapValues from 'lodash/mapValues';
import type {Block, Frame, TextRun} from './blocks';
import {EmbeddedFont} from './embeddedFont';
import {layOutPages} from './pages';
import type {TextStyle} from './text';
import type {PdfFontName, SetlistPdf, SetlistPdfInput, UnsupportedText} from './types';

type Fonts = Record<PdfFontName, EmbeddedFont>;

const MARGIN = 40;
const FOOTER_HEIGHT = 16;
const FOOTER_STYLE: TextStyle = {font: 'regular', size: 9, color: 'muted'};
const COLORS = {
  text: grayscale(0),
  muted: grayscale(0.3),
  rule: grayscale(0.6),
  chord: rgb(0.6, 0.22, 0),
};

registerFormat(TTFFont);

export async function renderPdf({fontFiles, ...document}: SetlistPdfInput): Promise<SetlistPdf> {
  const pdf = await PDFDocument.create();
  pdf.registerFontkit({create});
  pdf.setTitle(`${document.setlistName} · ${document.bandName}`);
  pdf.setAuthor(document.bandName);
  pdf.setCreator('Gigbag');
  const fonts: Fonts = {
    regular: await EmbeddedFont.embedFile(pdf, fontFiles.regular),
    bold: await EmbeddedFont.embedFile(pdf, fontFiles.bold),
    monospace: await EmbeddedFont.embedFile(pdf, fontFiles.monospace),
  };
  const [pageWidth, pageHeight] = PageSizes[document.paperSize];
  const frame: Frame = {
    width: pageWidth - 2 * MARGIN,
    height: pageHeight - 2 * MARGIN - FOOTER_HEIGHT,
    measureText: (text, style) => fonts[style.font].measureText(text, style.size),
  };
  const pages = layOutPages(frame, document);
  pages.forEach((content, index) => {
    const footer = createFooter(frame, `${index + 1} / ${pages.length}`);
    drawPage(pdf.addPage([pageWidth, pageHeight]), fonts, {
      ...content,
      runs: [...content.runs, footer],
    });
  });
  return {
    bytes: await pdf.save(),
    pageCount: pages.length,
    unsupportedTexts: listUnsupportedTexts(pages, fonts),
  };
}

function createFooter(frame: Frame, text: string): TextRun {
  const x = frame.width - frame.measureText(text, FOOTER_STYLE);
  return {text, style: FOOTER_STYLE, x, y: frame.height + FOOTER_HEIGHT};
}

function drawPage(page: PDFPage, fonts: Fonts, {runs, ruleOffsets}: Block): void {
  const top = page.getHeight() - MARGIN;
  const fontKeys = mapValues(fonts, ({pdfFont}) =>
    page.node.newFontDictionary(pdfFont.name, pdfFont.ref),
  );
  for (const {text, style, x, y} of runs.filter(run => run.text)) {
    page.pushOperators(
      beginText(),
      setFillingColor(COLORS[style.color ?? 'text']),
      setFontAndSize(fontKeys[style.font], style.size),
      setTextMatrix(1, 0, 0, 1, MARGIN + x, top - y),
      showText(fonts[style.font].encodeText(text)),
      endText(),
    );
  }
  for (const offset of ruleOffsets) {
    page.drawLine({
      start: {x: MARGIN, y: top - offset},
      end: {x: page.getWidth() - MARGIN, y: top - offset},
      thickness: 0.75,
      color: COLORS.rule,
    });
  }
}

/** Reads the laid-out runs, so the report covers exactly the text that is printed. */
function listUnsupportedTexts(pages: Block[], fonts: Fonts): UnsupportedText[] {
  const charactersBySource = new Map<string, Set<string>>();
  for (const {text, style, sourceName = text} of pages.flatMap(page => page.runs)) {
    for (const character of text) {
      if (!fonts[style.font].coversCharacter(character)) {
        const characters = charactersBySource.get(sourceName) ?? new Set();
        charactersBySource.set(sourceName, characters.add(character));
      }
    }
  }
  return [...charactersBySource].map(([sourceName, characters]) => ({
    sourceName,
    characters: [...characters],
  }));
}
