import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Column, Row } from '../ui/Layout';
import { TitleAndDetail } from '../ui/ListItem';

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
            <IconCircle icon={icon} tone={tone} />
            <TitleAndDetail title={t(`notice.${key}.title`)} detail={t(`notice.${key}.text`)} />
          </Row>
        ))}
      </Column>
    </Card>
  );
}
