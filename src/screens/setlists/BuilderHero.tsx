import {useTranslation} from 'react-i18next';
import {Hero, StatGroup, Text} from '../../components';
import {formatMinutes} from '../../components/setlists';
import {formatDuration} from '../../domain/duration';
import type {SetlistOutline} from '../../domain/setlists';

export function BuilderHero({outline}: {outline: SetlistOutline}) {
  const {t} = useTranslation();
  const {durationSec, unknownDurationCount, songCount, breakCount, breakDurationSec} = outline;
  const isTotalIncomplete = unknownDurationCount > 0;
  return (
    <Hero>
      <StatGroup
        stats={[
          {
            label: t(isTotalIncomplete ? 'setlists.totalAtLeast' : 'setlists.total'),
            value: formatDuration(durationSec),
          },
          {label: t('setlists.songs'), value: songCount},
          {
            label: t('setlists.breaks'),
            value: breakDurationSec > 0 ? formatMinutes(breakDurationSec) : breakCount,
          },
        ]}
      />
      {isTotalIncomplete && (
        <Text variant="caption" color="onGradient" align="center">
          {t('setlists.unknownDurations', {count: unknownDurationCount})}
        </Text>
      )}
    </Hero>
  );
}
