import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {flexStyles, Hero, HeroHeading, Icon, Row, Text} from '../../components';
import {usePollTexts} from '../../hooks';
import type {Poll} from '../../services/api';
import {createStyles, radii} from '../../theme';

export function PollHero({poll, isOpen}: {poll: Poll; isOpen: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatCloseTime, formatTurnout} = usePollTexts();
  return (
    <Hero>
      <View style={styles.content}>
        <Row gap={6} aria-live="polite" style={styles.status}>
          <Icon name={isOpen ? 'clock-outline' : 'lock-outline'} size={14} color="onGradient" />
          <Text variant="micro" weight="semiBold" color="onGradient" style={flexStyles.shrink}>
            {t(isOpen ? 'polls.openUntil' : 'polls.closedAt', {time: formatCloseTime(poll)})}
          </Text>
        </Row>
        <HeroHeading text={poll.question} />
        <Text variant="label" weight="regular" color="onGradient">
          {t(poll.multi ? 'polls.multi' : 'polls.single')} · {formatTurnout(poll)}
        </Text>
      </View>
    </Hero>
  );
}

const useStyles = createStyles(({colors}) => ({
  content: {gap: 8, padding: 4},
  status: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.banner,
    backgroundColor: colors.gradientControl,
  },
}));
