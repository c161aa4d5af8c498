import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  BottomSheet,
  Button,
  CheckMark,
  IconTile,
  ListRow,
  SegmentedControl,
} from '../../components';
import type {IconName} from '../../components';
import type {PaperSize, PdfLayout, SetlistPdf, UnsupportedText} from '../../domain/setlistPdf';
import {useAction, useDevice} from '../../hooks';
import {usePdfBuilder} from './usePdfBuilder';
import type {PdfOptions, PdfSubject} from './usePdfBuilder';

const LAYOUTS: {layout: PdfLayout; icon: IconName}[] = [
  {layout: 'stageList', icon: 'format-list-numbered'},
  {layout: 'chordBook', icon: 'book-music-outline'},
];
const PAPER_SIZES: PaperSize[] = ['A4', 'Letter'];
const LETTER_REGION_PATTERN = /-(US|CA|MX|PH)\b/;
const MAX_LISTED_CHARACTER_COUNT = 12;

type Progress =
  {step: 'choosing' | 'building' | 'failed'} | {step: 'warning' | 'sharing'; pdf: SetlistPdf};

interface ExportSheetProps extends PdfSubject {
  isOpen: boolean;
  onClose(): void;
}

export function ExportSheet({isOpen, onClose, ...subject}: ExportSheetProps) {
  const {t} = useTranslation();
  const {locale, sharing} = useDevice();
  const {runAction} = useAction();
  const buildPdf = usePdfBuilder(subject);
  const [progress, setProgress] = useState<Progress>({step: 'choosing'});
  const [options, setOptions] = useState<PdfOptions>(() => ({
    layout: 'stageList',
    paperSize: LETTER_REGION_PATTERN.test(locale.getLanguageTag()) ? 'Letter' : 'A4',
  }));
  const isBuilding = progress.step === 'building';

  function changeOptions(changes: Partial<PdfOptions>) {
    setOptions({...options, ...changes});
    setProgress({step: 'choosing'});
  }

  function closeAndShare(pdf: SetlistPdf) {
    setProgress({step: 'sharing', pdf});
    onClose();
  }

  async function exportPdf() {
    setProgress({step: 'building'});
    try {
      const pdf = await buildPdf(options);
      if (pdf.unsupportedTexts.length > 0) {
        setProgress({step: 'warning', pdf});
      } else {
        closeAndShare(pdf);
      }
    } catch {
      setProgress({step: 'failed'});
    }
  }

  function finishExport() {
    if (progress.step === 'sharing') {
      const name = `${subject.setlistName} - ${t(`setlists.pdf.${options.layout}`)}.pdf`;
      runAction(() =>
        sharing.shareBytes({name, mime: 'application/pdf', bytes: progress.pdf.bytes}),
      );
    }
    setProgress({step: 'choosing'});
  }

  return (
    <BottomSheet
      title={t('setlists.pdf.export')}
      isOpen={isOpen}
      onClose={() => !isBuilding && onClose()}
      onClosed={finishExport}>
      <View role="radiogroup" aria-label={t('setlists.pdf.layout')} style={styles.layouts}>
        {LAYOUTS.map(({layout, icon}) => (
          <ListRow
            key={layout}
            role="radio"
            aria-checked={layout === options.layout}
            title={t(`setlists.pdf.${layout}`)}
            subtitle={t(`setlists.pdf.${layout}Hint`)}
            leading={<IconTile icon={icon} />}
            trailing={<CheckMark isRound isChecked={layout === options.layout} />}
            disabled={isBuilding}
            onPress={() => changeOptions({layout})}
          />
        ))}
      </View>
      <SegmentedControl
        isOnCard
        label={t('setlists.pdf.paper')}
        options={PAPER_SIZES.map(value => ({value, label: t(`setlists.pdf.${value}`)}))}
        value={options.paperSize}
        isDisabled={isBuilding}
        onChange={paperSize => changeOptions({paperSize})}
      />
      {progress.step === 'failed' && (
        <Banner tone="danger" icon="alert-circle-outline" text={t('setlists.pdf.failed')} />
      )}
      {progress.step === 'warning' ? (
        <>
          <UnsupportedTextBanner unsupportedTexts={progress.pdf.unsupportedTexts} />
          <Button
            icon="export-variant"
            label={t('setlists.pdf.shareAnyway')}
            onPress={() => closeAndShare(progress.pdf)}
          />
        </>
      ) : (
        <Button
          icon="export-variant"
          label={t('setlists.pdf.share')}
          isLoading={isBuilding}
          onPress={exportPdf}
        />
      )}
    </BottomSheet>
  );
}

function UnsupportedTextBanner({unsupportedTexts}: {unsupportedTexts: UnsupportedText[]}) {
  const {t} = useTranslation();
  const lines = unsupportedTexts.map(({sourceName, characters}) => {
    const unlistedCount = characters.length - MAX_LISTED_CHARACTER_COUNT;
    const suffix =
      unlistedCount > 0 ? [t('setlists.pdf.moreCharacters', {count: unlistedCount})] : [];
    return [`${sourceName}:`, ...characters.slice(0, MAX_LISTED_CHARACTER_COUNT), ...suffix].join(
      ' ',
    );
  });
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={t('setlists.pdf.unsupportedTitle')}
      text={[t('setlists.pdf.unsupportedText'), ...lines].join('\n')}
    />
  );
}

const styles = StyleSheet.create({layouts: {paddingHorizontal: 8}});
