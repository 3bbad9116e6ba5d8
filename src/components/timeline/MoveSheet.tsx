import { useState, type ReactNode } from 'react';
import { useMoveEvents } from '@/hooks/mutations/useEventWrites';
import { useActiveDispute, useDisputes } from '@/hooks/queries/useDisputes';
import { useWording } from '@/hooks/useWording';
import { ErrorBanner } from '../common/ErrorBanner';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { TitleAndDetail } from '../ui/ListItem';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { SelectionActionProps } from './selectionAction';

export function MoveSheet(props: SelectionActionProps): ReactNode {
  const { events, hiddenNote, onDone, onCancel } = props;
  const { t } = useWording();
  const move = useMoveEvents();
  const from = useActiveDispute();
  const others = useDisputes().disputes.filter(
    ({ id, status }) => id !== from?.id && status === 'active',
  );
  const [to, setTo] = useState(others.length === 1 ? others[0] : undefined);
  const count = events.length;
  const apply = (): void => {
    if (!to) return;
    const onSuccess = (): void => onDone(t('timeline.moved', { count, name: to.name }));
    move.mutate({ events, toDisputeId: to.id }, { onSuccess });
  };

  return (
    <Sheet
      title={t('timeline.confirmMove', { count })}
      onDismiss={onCancel}
      actions={[
        { title: t('action.cancel'), variant: 'secondary', onPress: onCancel },
        { title: t('timeline.move'), disabled: !to || move.isPending, onPress: apply },
      ]}
    >
      {hiddenNote !== undefined && <Text color="secondary">{hiddenNote}</Text>}
      {others.length === 0 && <Banner tone="accent" text={t('timeline.nowhereToMove')} />}
      {others.map((dispute) => {
        const isChosen = dispute.id === to?.id;
        return (
          <Touchable
            key={dispute.id}
            role="radio"
            aria-label={dispute.name}
            aria-checked={isChosen}
            onPress={() => setTo(dispute)}
          >
            <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} color="accent" />
            <TitleAndDetail title={dispute.name} detail={dispute.sourceDescription} />
          </Touchable>
        );
      })}
      <ErrorBanner error={move.error} />
    </Sheet>
  );
}
