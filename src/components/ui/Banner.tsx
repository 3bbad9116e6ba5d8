import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { useAnnouncement } from './LiveText';
import { Text } from './Text';

interface BannerProps {
  text: string;
  title?: string;
  tone?: Exclude<Tone, 'green'>;
  icon?: IconName;
  actions?: readonly ButtonProps[];
}

export function Banner({
  text,
  title,
  tone = 'amber',
  icon = 'alert-circle',
  actions,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isAlert = tone !== 'accent';
  useAnnouncement(isAlert ? [title, text].filter(Boolean).join('. ') : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Row top role={isAlert ? 'alert' : undefined}>
        <Icon name={icon} color={tone} size={size.smallIcon} />
        <Column fill>
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text variant="note">{text}</Text>
        </Column>
      </Row>
      {actions && (
        <Row wrap style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.title} variant="ghost" compact {...action} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.field },
  actions: { justifyContent: 'flex-end', marginBottom: -space.md, marginTop: -space.xs },
});
