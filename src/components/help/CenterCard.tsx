import { useState, type ReactNode } from 'react';
import { useCopy } from '@/hooks/useCopy';
import { useWording } from '@/hooks/useWording';
import { mediationCenter } from '@/lib/center';
import { useServices } from '@/services/services';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function CenterCard(): ReactNode {
  const { t, language } = useWording();
  const { links, network } = useServices();
  const copy = useCopy();
  const [trouble, setTrouble] = useState<'cannotCall' | 'offline' | 'noBrowser'>();
  const { name, operator, phone, url, opens, closes } = mediationCenter();

  const call = async (): Promise<void> =>
    setTrouble((await links.dial(phone)) ? undefined : 'cannotCall');
  const openCounseling = async (): Promise<void> => {
    if (!(await network.isConnected())) return setTrouble('offline');
    setTrouble((await links.openPage(url)) ? undefined : 'noBrowser');
  };

  return (
    <Card title={name[language]}>
      <Text variant="note" color="secondary">
        {t('help.operator', { operator: operator[language] })}
      </Text>
      <Row>
        <Column fill>
          <Text variant="figure" selectable>
            {phone}
          </Text>
          <Text variant="note" color="secondary">
            {t('help.hours', { opens, closes })}
          </Text>
        </Column>
        <IconButton
          icon="copy-outline"
          label={t('help.copyNumber')}
          onPress={() => copy(phone, t('help.numberCopied'))}
        />
      </Row>
      {trouble === 'cannotCall' && <Banner text={t('help.cannotCall')} />}
      <Button title={t('help.call')} icon="call" onPress={call} />
      <Button
        title={t('help.counseling')}
        variant="secondary"
        icon="open-outline"
        onPress={openCounseling}
      />
      {trouble === 'offline' && (
        <Banner icon="cloud-offline" title={t('help.offline')} text={t('help.offlineHelp')} />
      )}
      {trouble === 'noBrowser' && <Banner text={t('help.noBrowser', { url })} />}
    </Card>
  );
}
