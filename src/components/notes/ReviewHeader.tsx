import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { PASTE_ANSWERS, type PasteAnswers, type Reading } from '@/notes/note';
import { space } from '@/theme/tokens';
import { ErrorBanner } from '../common/ErrorBanner';
import { Card } from '../ui/Card';
import { Choice } from '../ui/Choice';
import { Column } from '../ui/Layout';
import { LiveText } from '../ui/LiveText';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface ReviewHeaderProps {
  reading: Reading;
  answers: PasteAnswers;
  ready: number;
  unanswered: number;
  /** Of reading the notes again. */
  progress: number | null;
  error: unknown;
  onAnswer: (answer: PasteAnswers) => void;
}

/** What became of the paste, and the questions that are asked once for all of it. */
export function ReviewHeader(props: ReviewHeaderProps): ReactNode {
  const { reading, answers, ready, unanswered, progress, error, onAnswer } = props;
  const { t, date } = useWording();
  const { notes, logged, unread, waiting, questions } = reading;
  const counts = [
    ['ready', ready],
    ['asked', unanswered],
    ['unticked', notes.length + waiting - ready - unanswered],
    ['unread', unread.length],
    ['logged', logged.length],
  ] as const;
  const summary = counts.flatMap(([name, count]) =>
    count > 0 ? [t(`notes.count.${name}`, { count })] : [],
  );

  return (
    <Column gap="md" style={styles.header}>
      <ErrorBanner error={error} />
      <Card>
        <Column gap="xs">
          <LiveText variant="strong">{summary.join(' · ') || t('notes.none')}</LiveText>
          <Text variant="note" color="secondary">
            {t(notes.length + waiting > 0 ? 'notes.markedAs' : 'notes.nothingNew')}
          </Text>
        </Column>
        {questions.map(({ topic, example, dates }) => (
          <Choice
            key={topic}
            label={t(`notes.topic.${topic}`, { example })}
            help={t('notes.askedOnce')}
            options={PASTE_ANSWERS[topic]}
            labelOf={(answer) =>
              answer === 'monthFirst' || answer === 'dayFirst'
                ? date(dates?.[answer] ?? '')
                : t(`notes.answer.${answer}`)
            }
            value={answers[topic]}
            onChange={(answer) => onAnswer({ [topic]: answer })}
          />
        ))}
        {progress !== null && progress > 0 && (
          <ProgressBar fraction={progress} label={t('notes.reading')} />
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.lg, paddingTop: space.md } });
