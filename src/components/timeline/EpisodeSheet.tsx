import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import {
  changesTo,
  continuationOf,
  detailsOf,
  episodeFormSchema,
  withDetails,
  type DetailsMode,
  type EpisodeFields,
} from '@/domain/episodeDetails';
import { episodeStart, type Episode } from '@/domain/episodes';
import { NOISE_TYPES } from '@/domain/event';
import { dateOf } from '@/domain/localTime';
import { useSaveEvents } from '@/hooks/mutations/useEventWrites';
import { useActiveDispute } from '@/hooks/queries/useDisputes';
import { useWording } from '@/hooks/useWording';
import type { Wording } from '@/i18n/wording';
import { DiscardDialog } from '../common/Confirm';
import { ErrorBanner } from '../common/ErrorBanner';
import { DetailsFields } from '../events/DetailsFields';
import { Row } from '../ui/Layout';
import { TitleAndDetail } from '../ui/ListItem';
import { Sheet } from '../ui/Sheet';
import { ReplaceDialog } from './ReplaceDialog';
import { UntilField } from './UntilField';

/** Where the details will go, and the types so far if they differ, since no chip can show that. */
function helpFor({ events }: Episode, words: Wording): string | undefined {
  if (events.length === 1) return undefined;
  const help = words.t('timeline.episode.help', { count: events.length });
  const types = [...NOISE_TYPES, null].flatMap((type) => {
    const count = events.filter((event) => event.type === type).length;
    return count > 0 ? `${words.type(type)} ${words.number(count)}` : [];
  });
  if (types.length === 1) return help;
  return `${help}\n${words.t('timeline.episode.typesSoFar', { types: types.join(' · ') })}`;
}

interface EpisodeSheetProps {
  /** Of the selected dispute. */
  episode: Episode;
  isHidden?: boolean;
  onClose: () => void;
}

/** Details for all of an episode's events at once. */
export function EpisodeSheet({ episode, isHidden, onClose }: EpisodeSheetProps): ReactNode {
  const words = useWording();
  const { t } = words;
  const takesNewEvents = useActiveDispute()?.status === 'active';
  const save = useSaveEvents();
  // One identity for the life of the sheet, so that a retry can't add a second event.
  const [newId] = useState(() => uuid());
  const [question, setQuestion] = useState<'discard' | { replaceWith: EpisodeFields }>();
  const { control, handleSubmit, setValues, formState } = useForm({
    resolver: zodResolver(episodeFormSchema(episode)),
    defaultValues: { ...detailsOf(episode), until: null },
  });
  const details = useWatch({ control });
  const until = useController({ control, name: 'until' });

  const stay = (): void => setQuestion(undefined);
  const leave = (): void => (formState.isDirty ? setQuestion('discard') : onClose());
  usePreventRemove(formState.isDirty, leave);

  const store = (fields: EpisodeFields, mode: DetailsMode): void => {
    stay();
    const events = [
      ...withDetails(episode, fields, mode),
      ...continuationOf(newId, episode, fields),
    ];
    if (events.length === 0) onClose();
    else save.mutate(events, { onSuccess: onClose });
  };
  const submit = handleSubmit((fields) => {
    const replaces = changesTo(episode, fields).some(({ taken }) => taken.length > 0);
    if (replaces) setQuestion({ replaceWith: fields });
    else store(fields, 'fillBlanks');
  });

  const dialog =
    question === 'discard' ? (
      <DiscardDialog onKeep={stay} onDiscard={onClose} />
    ) : (
      question && (
        <ReplaceDialog
          changes={changesTo(episode, question.replaceWith)}
          onChoose={(mode) => store(question.replaceWith, mode)}
          onCancel={stay}
        />
      )
    );

  return (
    <Sheet
      title={t('timeline.episode.title')}
      onDismiss={leave}
      onHidden={isHidden ? stay : undefined}
      above={dialog}
      actions={[
        { title: t('action.cancel'), variant: 'secondary', onPress: leave },
        { title: t('action.save'), disabled: save.isPending, onPress: submit },
      ]}
    >
      <Row>
        <TitleAndDetail
          title={`${words.date(dateOf(episodeStart(episode)), 'weekday')} · ${words.span(episode)}`}
          detail={helpFor(episode, words)}
        />
      </Row>
      <ErrorBanner error={save.error} />
      <DetailsFields
        withRoom
        value={details}
        onChange={(changes) => setValues(changes, { shouldDirty: true })}
      />
      {takesNewEvents && (
        <UntilField
          episode={episode}
          value={until.field.value}
          isRefused={until.fieldState.invalid}
          onChange={until.field.onChange}
        />
      )}
    </Sheet>
  );
}
