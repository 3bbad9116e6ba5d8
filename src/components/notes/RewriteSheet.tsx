import { useState, type ReactNode } from 'react';
import type { DateKey } from '@/domain/localTime';
import { useWording } from '@/hooks/useWording';
import type { Passage, UnreadLine } from '@/notes/note';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { causeText } from './noteText';

interface RewriteSheetProps {
  unread: UnreadLine;
  earliest: DateKey;
  onDone: (passage: Passage) => void;
  onClose: () => void;
}

/** Mends a line that was not read, without hunting for it in the pasted text. */
export function RewriteSheet({ unread, earliest, onDone, onClose }: RewriteSheetProps): ReactNode {
  const words = useWording();
  const { t } = words;
  const [text, setText] = useState(unread.text);
  const finish = (): void => (text === unread.text ? onClose() : onDone({ ...unread, text }));

  return (
    <Sheet
      title={t('notes.correctLine', { line: unread.line })}
      onDismiss={finish}
      actions={[
        { title: t('action.cancel'), variant: 'secondary', onPress: onClose },
        { title: t('notes.readAgain'), onPress: finish },
      ]}
    >
      <TextField
        multiline
        autoCorrect={false}
        label={t('notes.line', { line: unread.line })}
        help={causeText(unread.cause, earliest, words)}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
