import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { Card } from '../ui/Card';
import { Emblem } from '../ui/Emblem';
import { Column, Row } from '../ui/Layout';
import { Caption } from '../ui/ListItem';

const POINTS = [
  { key: 'reference', icon: 'speedometer-outline', tone: 'accent' },
  { key: 'advice', icon: 'information-circle-outline', tone: 'accent' },
  { key: 'defamation', icon: 'eye-off-outline', tone: 'amber' },
] as const;

export function NoticePoints(): ReactNode {
  const { t } = useWording();
  return (
    <Card>
      <Column gap="xl">
        {POINTS.map(({ key, icon, tone }) => (
          <Row key={key} gap="md" top>
            <Emblem icon={icon} tone={tone} />
            <Caption title={t(`notice.${key}.title`)} detail={t(`notice.${key}.text`)} />
          </Row>
        ))}
      </Column>
    </Card>
  );
}
