import type {PdfFontName} from '../../domain/setlistPdf';
import type {FontAsset} from '../../services/device/types';

export const pdfFontAssets: Record<PdfFontName, FontAsset> = {
  regular: require('./NotoSans-Regular.ttf'),
  bold: require('./NotoSans-Bold.ttf'),
  monospace: require('./NotoSansMono-Regular.ttf'),
};
