import type { ReactNode } from 'react';
import { RECORD_KINDS } from '@/backup/format';
import { totalOf, type RestorePlan } from '@/backup/planRestore';
import { useWording } from '@/hooks/useWording';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { TitleAndDetail } from '../ui/ListItem';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface RestoreReviewProps {
  /** Without the deleted records. */
  plan: RestorePlan;
  chosen: RestorePlan;
  onChoose: (plan: RestorePlan) => void;
}

/** What a restore would change, and the choice to bring deleted records back. */
export function RestoreReview({ plan, chosen, onChoose }: RestoreReviewProps): ReactNode {
  const { t, dateTime } = useWording();
  const { withDeleted, rebuilt, backup } = plan;
  const hasChanges = totalOf(plan, 'added') + totalOf(plan, 'updated') > 0 || withDeleted;
  const bringBack = t('restore.bringBack', { count: totalOf(plan, 'deleted') });
  return (
    <>
      {RECORD_KINDS.map((kind) => (
        <Row key={kind} wrap accessible>
          <Text variant="strong" fill>
            {t(`restore.kinds.${kind}`)}
          </Text>
          <Text variant="note">
            {t('restore.tally', { added: chosen[kind].added, updated: chosen[kind].updated })}
          </Text>
        </Row>
      ))}
      <Text variant="note" color="secondary">
        {hasChanges ? t('restore.from', { at: dateTime(backup.exportedAt) }) : t('restore.nothing')}
      </Text>
      {withDeleted && (
        <Touchable
          role="checkbox"
          aria-label={bringBack}
          aria-checked={chosen.bringsBack}
          onPress={() => onChoose(chosen.bringsBack ? plan : withDeleted)}
        >
          <Icon name={chosen.bringsBack ? 'checkbox' : 'square-outline'} color="accent" />
          <TitleAndDetail title={bringBack} detail={t('restore.bringBackHelp')} />
        </Touchable>
      )}
      {rebuilt.map(({ id, name }) => (
        <Banner key={id} text={t('restore.rebuilds', { name })} />
      ))}
    </>
  );
}
