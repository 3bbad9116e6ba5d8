import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Dispute } from '@/domain/dispute';
import { useNotesReading } from '@/hooks/notes/useNotesReading';
import { useWording } from '@/hooks/useWording';
import { MAX_LINES, MAX_MEGABYTES, refusalOf, type PasteRefusal } from '@/notes/lines';
import { clearNotes, setNotesText, useNotesStore } from '@/stores/notes.store';
import { DiscardDialog } from '../common/Confirm';
import { ErrorBanner } from '../common/ErrorBanner';
import { Page } from '../common/Page';
import type { ButtonProps } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { TextField } from '../ui/TextField';
import { Examples } from './Examples';

export function PasteForm({ dispute }: { dispute: Dispute }): ReactNode {
  const { t } = useWording();
  const text = useNotesStore((draft) => draft.text);
  const { progress, error, read } = useNotesReading(dispute);
  const [refusal, setRefusal] = useState<PasteRefusal>();
  const [isClearing, setClearing] = useState(false);
  const isReading = progress !== null;

  const change = (typed: string): void => {
    setRefusal(undefined);
    setNotesText(typed);
  };
  const review = (): void => {
    const cause = refusalOf(text);
    setRefusal(cause);
    if (cause) return;
    Keyboard.dismiss();
    read({}, () => router.push('/events/review'));
  };
  const discard = (): void => {
    setRefusal(undefined);
    setClearing(false);
    clearNotes();
  };
  const clear: ButtonProps = {
    title: t('notes.clear'),
    variant: 'secondary',
    disabled: isReading,
    onPress: () => setClearing(true),
  };

  return (
    <Page
      actions={[
        ...(text ? [clear] : []),
        { title: t('notes.review'), disabled: isReading, onPress: review },
      ]}
    >
      <ErrorBanner error={error} />
      <Card>
        <TextField
          multiline
          numberOfLines={10}
          autoCorrect={false}
          autoCapitalize="none"
          readOnly={isReading}
          label={t('notes.field')}
          placeholder={t('notes.placeholder')}
          help={t('notes.help')}
          error={
            refusal && t(`notes.refusal.${refusal}`, { lines: MAX_LINES, megabytes: MAX_MEGABYTES })
          }
          value={text}
          onChangeText={change}
        />
        {isReading && <ProgressBar fraction={progress} label={t('notes.reading')} />}
      </Card>
      <Examples />
      {isClearing && (
        <DiscardDialog
          title={t('notes.confirmClear')}
          onKeep={() => setClearing(false)}
          onDiscard={discard}
        />
      )}
    </Page>
  );
}
