import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { isTicked } from '@/notes/review';
import type { ReviewRow, Section } from '@/notes/reviewRows';
import { decide, useNotesStore } from '@/stores/notes.store';
import { space } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function SectionTitle({
  section,
  rows,
}: {
  section: Section;
  rows: readonly ReviewRow[];
}): ReactNode {
  const { t, number } = useWording();
  const notes = rows.filter((row) => row.kind === 'note').map(({ note }) => note);
  const areTicked = useNotesStore(({ decisions }) =>
    notes.every((note) => isTicked(note, decisions.get(note.key))),
  );

  return (
    <Row style={styles.title}>
      <Column fill accessible role="heading">
        <Text variant="strong">{`${t(`notes.section.${section}.title`)} (${number(rows.length)})`}</Text>
        <Text variant="caption" color="secondary">
          {t(`notes.section.${section}.help`)}
        </Text>
      </Column>
      {notes.length > 1 && (
        <Button
          compact
          variant="ghost"
          title={t(areTicked ? 'notes.untickAll' : 'notes.tickAll')}
          onPress={() => decide(notes, { isTicked: !areTicked })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
