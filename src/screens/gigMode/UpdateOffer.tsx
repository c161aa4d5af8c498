import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, flexStyles, IconButton, MAX_BAR_FONT_SCALE, Row, Text} from '../../components';
import {selectGigUpdate} from '../../core/gigMode/gigSelectors';
import {applyGigUpdate} from '../../core/gigMode/gigThunks';
import {isSameSnapshot} from '../../domain/gigMode';
import type {GigSnapshot} from '../../domain/gigMode';
import {useAppDispatch, useAppSelector} from '../../hooks';
import {createStyles, radii} from '../../theme';

/** Offers an edit that was made during the show. A dismissed offer returns with the next edit. */
export function UpdateOffer() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const update = useAppSelector(selectGigUpdate);
  const [dismissedUpdate, setDismissedUpdate] = useState<GigSnapshot>();
  if (!update || (dismissedUpdate && isSameSnapshot(update, dismissedUpdate))) {
    return null;
  }
  return (
    <Row role="alert" gap={0} style={styles.offer}>
      <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={flexStyles.fill}>
        {t('gig.updateText')}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t('gig.update')}
        onPress={() => dispatch(applyGigUpdate())}
      />
      <IconButton
        icon="close"
        color="textMuted"
        label={t('gig.dismissUpdate')}
        onPress={() => setDismissedUpdate(update)}
      />
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  offer: {
    paddingLeft: 16,
    paddingVertical: 4,
    borderRadius: radii.banner,
    backgroundColor: colors.primaryContainer,
  },
}));
