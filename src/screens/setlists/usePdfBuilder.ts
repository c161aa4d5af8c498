import moment from 'moment';
import {pdfFontAssets} from '../../assets/pdf-fonts';
import {selectActiveBand} from '../../core/bands/bandSelectors';
import {createSetlistPdf} from '../../domain/setlistPdf';
import type {PdfLayout, PaperSize, SetlistPdf} from '../../domain/setlistPdf';
import type {SetlistOutline} from '../../domain/setlists';
import {useAppSelector, useDevice} from '../../hooks';
import {pdfLabels} from './setlistTexts';

export interface PdfSubject {
  setlistName: string;
  outline: SetlistOutline;
  /** The date of the linked event. Without one, the PDF carries today's. */
  eventDate: string | undefined;
}

export interface PdfOptions {
  layout: PdfLayout;
  paperSize: PaperSize;
}

/** Returns a function that builds the PDF on the device. */
export function usePdfBuilder({
  setlistName,
  outline,
  eventDate,
}: PdfSubject): (options: PdfOptions) => Promise<SetlistPdf> {
  const {assets} = useDevice();
  const bandName = useAppSelector(state => selectActiveBand(state)?.name ?? '');
  return async function buildPdf(options) {
    const [regular, bold, monospace] = await Promise.all([
      assets.readFont(pdfFontAssets.regular),
      assets.readFont(pdfFontAssets.bold),
      assets.readFont(pdfFontAssets.monospace),
    ]);
    return createSetlistPdf({
      ...options,
      bandName,
      setlistName,
      outline,
      dateText: moment(eventDate).format('dddd D MMMM YYYY'),
      labels: pdfLabels,
      fontFiles: {regular, bold, monospace},
    });
  };
}
