import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const SOURCES = [
  ['lines', 'document-text-outline'],
  ['table', 'grid-outline'],
  ['chat', 'chatbubble-outline'],
] as const;

/** The kinds of notes that can be pasted. */
export function Examples(): ReactNode {
  const { t } = useWording();
  return (
    <Card title={t('notes.examples')}>
      {SOURCES.map(([source, icon]) => (
        <Row key={source} top gap="md">
          <IconCircle icon={icon} tone="accent" />
          <Column fill>
            <Text variant="label">{t(`notes.source.${source}.title`)}</Text>
            <Text variant="note" color="secondary">
              {t(`notes.source.${source}.help`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
