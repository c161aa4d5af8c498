import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import type {SetlistPdf, SetlistPdfInput} from './types';

export * from './types';

/** Builds the PDF. The inline require loads the PDF libraries on the first call, not at app start. */
export function createSetlistPdf(input: SetlistPdfInput): Promise<SetlistPdf> {
  // fontkit constructs a TextDecoder while it loads, and Hermes has none.
  if (!('TextDecoder' in globalThis)) {
    Object.assign(globalThis, {TextDecoder});
  }
  const {renderPdf}: typeof import('./renderPdf') = require('./renderPdf');
  return renderPdf(input);
}
