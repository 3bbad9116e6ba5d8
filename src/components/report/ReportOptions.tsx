import type { ReactNode } from 'react';
import { LANGUAGES, REPORTER_LIMIT } from '@/domain/settings';
import { textLength } from '@/domain/text';
import { useSaveSettings } from '@/hooks/mutations/useSettingsWrites';
import type { ReportSetup } from '@/hooks/report/useReport';
import { useWording } from '@/hooks/useWording';
import { REPORT_LAYOUTS } from '@/report/model';
import { changeReportDraft, useReportStore } from '@/stores/report.store';
import { CountedField } from '../common/CountedField';
import { Choice } from '../ui/Choice';
import { ExpandableItem } from '../ui/ExpandableItem';
import { Toggle } from '../ui/Toggle';

export function ReportOptions({ setup }: { setup: ReportSetup }): ReactNode {
  const words = useWording();
  const { t } = words;
  const { mutate: saveSettings } = useSaveSettings();
  const typedLabel = useReportStore((state) => state.typedLabel);
  const { layout, language, includeMemos } = setup;
  const chosen = [
    t(`report.layouts.${layout}`),
    t(`settings.languages.${language}`),
    t(includeMemos ? 'report.withMemos' : 'report.withoutMemos'),
  ];

  const typeLabel = (text: string): void => {
    changeReportDraft({ typedLabel: text });
    if (textLength(text) <= REPORTER_LIMIT) saveSettings({ reporterLabel: text });
  };

  return (
    <ExpandableItem icon="options-outline" title={t('report.options')} detail={chosen.join(' · ')}>
      <Toggle
        label={t('report.memos')}
        value={includeMemos}
        onChange={(includeMemosDefault) => saveSettings({ includeMemosDefault })}
      />
      {setup.steps.length > 0 && (
        <Toggle
          label={t('report.steps')}
          help={t('report.stepsHelp')}
          value={setup.includeSteps}
          onChange={(includeSteps) => changeReportDraft({ includeSteps })}
        />
      )}
      <CountedField
        label={t('report.reporter')}
        placeholder={t('report.reporterHint')}
        limit={REPORTER_LIMIT}
        value={typedLabel ?? setup.reporterLabel}
        onChangeText={typeLabel}
      />
      <Choice
        label={t('report.language')}
        options={LANGUAGES}
        labelOf={(option) => t(`settings.languages.${option}`)}
        value={language}
        onChange={(option) =>
          saveSettings({ reportLanguage: option === words.language ? null : option })
        }
      />
      <Choice
        label={t('report.layout')}
        help={t(`report.layoutHelp.${layout}`)}
        options={REPORT_LAYOUTS}
        labelOf={(option) => t(`report.layouts.${option}`)}
        value={layout}
        onChange={(option) => changeReportDraft({ layout: option })}
      />
    </ExpandableItem>
  );
}
