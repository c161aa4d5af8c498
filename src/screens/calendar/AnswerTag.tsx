import {useTranslation} from 'react-i18next';
import {StatusTag} from '../../components';
import {answerStyles} from '../../components/calendar/answers';
import type {RsvpAnswer} from '../../services/api';

export function AnswerTag({answer}: {answer: RsvpAnswer | undefined}) {
  const {t} = useTranslation();
  return (
    <StatusTag
      label={t(`calendar.answers.${answer ?? 'none'}`)}
      tone={answer ? answerStyles[answer].tone : 'neutral'}
    />
  );
}
