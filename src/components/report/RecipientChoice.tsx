import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { REPORT_LAYOUTS } from '@/report/model';
import { changeReportDraft, useReportChoice } from '@/stores/report.store';
import { useTheme } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { TitleAndDetail } from '../ui/ListItem';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const RecipientChoice = memo(function RecipientChoice({
  disputeId,
}: {
  disputeId: string;
}): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const chosen = useReportChoice(disputeId, 'layout');
  return (
    <Column gap="sm">
      <Text role="heading" variant="subheading">
        {t('report.recipient')}
      </Text>
      <Column gap="sm" role="radiogroup" aria-label={t('report.recipient')}>
        {REPORT_LAYOUTS.map((layout) => {
          const isChosen = layout === chosen;
          const [title, detail] = [t(`report.recipients.${layout}`), t(`report.layouts.${layout}`)];
          return (
            <Touchable
              key={layout}
              role="radio"
              aria-label={title}
              accessibilityHint={detail}
              aria-checked={isChosen}
              onPress={() => changeReportDraft(disputeId, { layout })}
              style={[
                styles.option,
                isChosen
                  ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
                  : { backgroundColor: colors.card, borderColor: colors.divider },
              ]}
            >
              <Icon
                name={isChosen ? 'radio-button-on' : 'radio-button-off'}
                color={isChosen ? 'accent' : 'tertiary'}
              />
              <TitleAndDetail title={title} detail={detail} />
            </Touchable>
          );
        })}
      </Column>
    </Column>
  );
});

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
