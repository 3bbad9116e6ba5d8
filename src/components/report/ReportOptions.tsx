import { memo, type ReactNode } from 'react';
import { LANGUAGES } from '@/domain/settings';
import { useSaveSettings } from '@/hooks/mutations/useSettingsWrites';
import { useSettings } from '@/hooks/queries/useSettings';
import { useWording } from '@/hooks/useWording';
import { changeReportDraft, useReportChoice } from '@/stores/report.store';
import { Choice } from '../ui/Choice';
import { ExpandableItem } from '../ui/ExpandableItem';
import { Toggle } from '../ui/Toggle';
import { SenderInput } from './SenderInput';

interface ReportOptionsProps {
  disputeId: string;
  hasSteps: boolean;
}

export const ReportOptions = memo(function ReportOptions(props: ReportOptionsProps): ReactNode {
  const { disputeId, hasSteps } = props;
  const words = useWording();
  const { t } = words;
  const { mutate: saveSettings } = useSaveSettings();
  const { reportLanguage, includeMemosDefault: includeMemos } = useSettings();
  const includeSteps = useReportChoice(disputeId, 'includeSteps');
  const language = reportLanguage ?? words.language;
  const chosen = [
    t(`settings.languages.${language}`),
    t(includeMemos ? 'report.withMemos' : 'report.withoutMemos'),
    ...(hasSteps && includeSteps ? [t('report.withSteps')] : []),
  ];

  return (
    <ExpandableItem icon="options-outline" title={t('report.options')} detail={chosen.join(' · ')}>
      <Toggle
        label={t('report.memos')}
        value={includeMemos}
        onChange={(includeMemosDefault) => saveSettings({ includeMemosDefault })}
      />
      {hasSteps && (
        <Toggle
          label={t('report.steps')}
          help={t('report.stepsHelp')}
          value={includeSteps}
          onChange={(value) => changeReportDraft(disputeId, { includeSteps: value })}
        />
      )}
      <SenderInput field="reporterLabel" placeholder={t('report.reporterHint')} />
      <Choice
        label={t('report.language')}
        options={LANGUAGES}
        labelOf={(option) => t(`settings.languages.${option}`)}
        value={language}
        onChange={(option) =>
          saveSettings({ reportLanguage: option === words.language ? null : option })
        }
      />
    </ExpandableItem>
  );
});
