import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { wordingFor } from '@/i18n/wording';
import type { Report } from '@/report/model';
import { space } from '@/theme/tokens';
import { StepSheet } from '../steps/StepSheet';
import { Banner } from '../ui/Banner';

interface StepOfferProps {
  disputeId: string;
  /** What was just shared. */
  report: Report;
  onClose: () => void;
}

/** Only an offer, since the share sheet never says whether anything was sent. */
export function StepOffer({ disputeId, report, onClose }: StepOfferProps): ReactNode {
  const { t } = useWording();
  const [isAccepted, setAccepted] = useState(false);
  if (isAccepted) {
    // The note may be printed in the next report, so it is in the report's language.
    const words = wordingFor(report.language);
    const note = words.t('report.offer.note', {
      title: words.t(`document.title.${report.layout}`),
      period: words.period(report.period),
    });
    const kind = report.layout === 'diary' ? 'center' : 'office';
    return <StepSheet disputeId={disputeId} suggested={{ kind, note }} onClose={onClose} />;
  }
  return (
    <View style={styles.offer}>
      <Banner
        tone="accent"
        icon="flag"
        text={t('report.offer.text')}
        actions={[
          { title: t('report.offer.decline'), onPress: onClose },
          { title: t('report.offer.accept'), onPress: () => setAccepted(true) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
