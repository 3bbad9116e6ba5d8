import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import type { Report } from '@/report/model';
import { summaryText } from '@/report/summary';
import type { RecordsProps } from '../common/WithRecords';
import { HelpLink } from '../help/HelpLink';
import { Card } from '../ui/Card';
import { ExpandableItem } from '../ui/ExpandableItem';
import { ListItem } from '../ui/ListItem';
import { Text } from '../ui/Text';
import { ApplicationAnswers } from './ApplicationAnswers';
import type { ReportExport } from './ExportDialog';
import { ReportOptions } from './ReportOptions';
import { RequestItem } from './RequestItem';
import { SenderInput } from './SenderInput';

/** A component, so that the text is worded only while it is unfolded. */
function SummaryText({ report }: { report: Report }): ReactNode {
  return (
    <Text variant="note" selectable>
      {summaryText(report)}
    </Text>
  );
}

interface ReportMenuProps extends RecordsProps {
  report: Report;
  /** Nothing can be made as things stand. */
  disabled: boolean;
  onReview: () => void;
  onExport: (request: ReportExport) => void;
}

/** What shapes and shows the document, then what else can be made from it. */
export function ReportMenu(props: ReportMenuProps): ReactNode {
  const { records, report, disabled, onReview, onExport } = props;
  const { dispute, steps } = records;
  const { t } = useWording();
  const isDiary = report.layout === 'diary';
  return (
    <>
      <Card>
        <ListItem
          icon="documents-outline"
          title={t('pages.view')}
          detail={t('pages.viewHelp')}
          disabled={disabled}
          onPress={() => router.navigate('/pages')}
        />
        <ListItem
          icon="checkbox-outline"
          title={t('report.review')}
          detail={t('report.previewHelp')}
          disabled={report.figures.count + report.unticked === 0}
          onPress={onReview}
        />
        <ReportOptions disputeId={dispute.id} hasSteps={steps.length > 0} />
        {!isDiary && <RequestItem dispute={dispute} request={report.request} />}
      </Card>
      {isDiary && (
        <Card title={t('report.details')}>
          <Text variant="note" color="secondary">
            {t('report.detailsHelp')}
          </Text>
          <SenderInput field="diaryName" autoComplete="name" />
          <SenderInput field="diaryContact" autoComplete="tel" />
          <SenderInput field="diaryAddress" autoComplete="street-address" />
        </Card>
      )}
      <Card>
        {isDiary && !disabled && (
          <ExpandableItem
            icon="clipboard-outline"
            title={t('application.title')}
            detail={t('application.help')}
          >
            <ApplicationAnswers report={report} steps={steps} />
          </ExpandableItem>
        )}
        {!disabled && (
          <ExpandableItem
            icon="chatbox-ellipses-outline"
            title={t('report.summaryText')}
            detail={t('report.summaryHelp')}
          >
            <SummaryText report={report} />
          </ExpandableItem>
        )}
        {!isDiary && (
          <ListItem
            icon="document-outline"
            title={t('report.pageOne')}
            detail={t('report.pageOneHelp')}
            disabled={disabled}
            onPress={() => onExport({ format: 'pdf', report: { ...report, layout: 'summary' } })}
          />
        )}
        <ListItem
          icon="grid-outline"
          title={t('report.csv')}
          detail={t('report.csvHelp')}
          disabled={disabled}
          onPress={() => onExport({ format: 'csv', report })}
        />
        <HelpLink />
      </Card>
    </>
  );
}
