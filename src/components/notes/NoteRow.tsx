import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '@/hooks/useWording';
import type { Note } from '@/notes/note';
import { chosenTiming, fieldsOf, isTicked } from '@/notes/review';
import { decide, useNotesStore } from '@/stores/notes.store';
import { size } from '@/theme/tokens';
import { Choice } from '../ui/Choice';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useRowCard } from './LineRows';
import { choiceLabels, lengthText, passageText, startText } from './noteText';

/** One note as the event that it would become, to tick, answer or correct. */
export const NoteRow = memo(function NoteRow({ note }: { note: Note }): ReactNode {
  const words = useWording();
  const { t } = words;
  const decision = useNotesStore(({ decisions }) => decisions.get(note.key));
  const ticked = isTicked(note, decision);
  const fields = fieldsOf(note, decision);
  const { type, memo } = fields ?? note.details;
  const timings = fields ? [fields] : note.timings;
  const facts = [lengthText(timings, words), type && words.type(type)].filter(Boolean);
  const labels = note.question ? choiceLabels(note.timings, words) : [];
  const chosen = chosenTiming(note, decision);

  return (
    <Column gap="sm" style={useRowCard()}>
      <Row top gap="xs" style={styles.top}>
        <Touchable
          role="checkbox"
          aria-checked={ticked}
          onPress={() => decide([note], { isTicked: !ticked })}
          style={styles.tick}
        >
          <Icon
            name={ticked ? 'checkbox' : 'square-outline'}
            color={ticked ? 'accent' : 'tertiary'}
          />
          <Column fill>
            <Text variant="strong">{startText(timings, words) || t('notes.unknownStart')}</Text>
            <Text variant="note" color="secondary" numberOfLines={2}>
              {[...new Set([...facts, memo])].filter(Boolean).join(' · ')}
            </Text>
            <Text
              variant="caption"
              color="tertiary"
              numberOfLines={(note.question ?? note.doubt) ? 4 : 1}
            >
              {passageText(note, words)}
            </Text>
            {note.doubt && !decision?.correction && (
              <Text variant="caption" color="amber">
                {t(`notes.doubt.${note.doubt}`)}
              </Text>
            )}
          </Column>
        </Touchable>
        <IconButton
          icon="create-outline"
          label={t('notes.correctLine', { line: note.line })}
          onPress={() => router.push({ pathname: '/events/correct', params: { note: note.key } })}
        />
      </Row>
      {note.question && !decision?.correction && (
        <Choice
          label={t(`notes.question.${note.question}`)}
          options={labels}
          labelOf={String}
          value={chosen && labels[note.timings.indexOf(chosen)]}
          onChange={(label) =>
            decide([note], { timing: note.timings[labels.indexOf(label)], isTicked: true })
          }
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  // Lines the pencil up with those of the other rows, which have no button around theirs.
  top: { marginRight: (size.icon - size.touch) / 2 },
  tick: { flex: 1 },
});
