import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShownReport } from '@/hooks/report/useReport';
import { useWording } from '@/hooks/useWording';
import type { Report } from '@/report/model';
import { summaryText } from '@/report/summary';
import { changeReportDraft, useReportStore } from '@/stores/report.store';
import { space } from '@/theme/tokens';
import { UnreadableBanner } from '../common/ReadFailure';
import { StatusMessage, Spinner } from '../common/StatusMessage';
import { HelpLink } from '../help/HelpLink';
import { Overview } from '../patterns/Overview';
import { PeriodPicker } from '../patterns/PeriodPicker';
import type { LogListRef } from '../timeline/LogList';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ExpandableItem } from '../ui/ExpandableItem';
import { Column } from '../ui/Layout';
import { ListItem } from '../ui/ListItem';
import { Text } from '../ui/Text';
import { PreviewHeading } from './PreviewHeading';
import { PreviewList } from './PreviewList';
import { ReportOptions } from './ReportOptions';

/** A component, so that the text is worded only while it is unfolded. */
function SummaryText({ report }: { report: Report }): ReactNode {
  return (
    <Text variant="note" selectable>
      {summaryText(report)}
    </Text>
  );
}

interface ReportViewProps extends ShownReport {
  unreadable: number;
  onExport: (kind: 'csv') => void;
}

export const ReportView = memo(function ReportView(props: ReportViewProps): ReactNode {
  const { setup, report, events, isReady, isLabelValid, unreadable, onExport } = props;
  const { t } = useWording();
  const choice = useReportStore((state) => state.choice);
  const list = useRef<LogListRef>(null);
  const heading = useRef<View>(null);
  const showPreview = (): void =>
    heading.current?.measure((_x, offset) =>
      list.current?.scrollToOffset({ offset: offset - space.sm, animated: true }),
    );
  const showAll = {
    title: t('patterns.showAll'),
    onPress: () => changeReportDraft({ choice: { kind: 'all' } }),
  };

  const header = (
    <Column gap="md" style={styles.header}>
      <PeriodPicker
        choice={choice}
        period={setup.period}
        steps={setup.steps}
        onChange={(picked) => changeReportDraft({ choice: picked })}
      />
      <UnreadableBanner count={unreadable} />
      {!report && <Spinner />}
      {report && events.length === 0 && (
        <StatusMessage
          icon="document-text-outline"
          title={t('report.empty')}
          help={t('report.emptyHelp')}
          action={setup.events.length > 0 ? showAll : undefined}
        />
      )}
      {report && events.length > 0 && <Overview figures={report.figures} />}
      <Card>
        {events.length > 0 && (
          <ListItem
            icon="checkbox-outline"
            title={t('report.review')}
            detail={t('report.previewHelp')}
            onPress={showPreview}
          />
        )}
        <ReportOptions setup={setup} />
        {report && isReady && (
          <ExpandableItem
            icon="chatbox-ellipses-outline"
            title={t('report.summaryText')}
            detail={t('report.summaryHelp')}
          >
            <SummaryText report={report} />
          </ExpandableItem>
        )}
        <ListItem
          icon="grid-outline"
          title={t('report.csv')}
          detail={t('report.csvHelp')}
          disabled={!isReady}
          onPress={() => onExport('csv')}
        />
        <HelpLink />
      </Card>
      {!isLabelValid && <Banner tone="red" text={t('report.reporterInvalid')} />}
      {report && events.length > 0 && (
        <View ref={heading} collapsable={false}>
          <PreviewHeading report={report} />
        </View>
      )}
    </Column>
  );
  return <PreviewList ref={list} events={events} report={report} header={header} />;
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
