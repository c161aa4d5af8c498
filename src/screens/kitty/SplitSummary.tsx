import {useTranslation} from 'react-i18next';
import {Card} from '../../components';
import {selectKittyBalance} from '../../core/kitty/kittySelectors';
import {splitFee} from '../../domain/kitty';
import {useAppSelector, useMoneyFormats} from '../../hooks';
import {DetailLine} from './DetailLine';

export function SplitSummary({
  feeMinor,
  payeeCount,
  addsIncome,
}: {
  feeMinor: number;
  payeeCount: number;
  addsIncome: boolean;
}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoneyFormats();
  const balanceMinor = useAppSelector(selectKittyBalance);
  const {shareMinor, remainderMinor} =
    payeeCount > 0 ? splitFee(feeMinor, payeeCount) : {shareMinor: 0, remainderMinor: feeMinor};
  const changeMinor = (addsIncome ? feeMinor : 0) - shareMinor * payeeCount;
  return (
    <Card>
      <DetailLine label={t('kitty.split.each')} value={formatMoney(shareMinor)} />
      <DetailLine label={t('kitty.split.remainder')} value={formatMoney(remainderMinor)} />
      <DetailLine
        label={t('kitty.split.balanceAfter')}
        value={formatMoney(balanceMinor + changeMinor)}
      />
    </Card>
  );
}
