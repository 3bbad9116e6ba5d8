import type { ReactNode } from 'react';
import { NOISE_TYPES, type NoiseType } from '@/domain/event';
import { useWording } from '@/hooks/useWording';
import { Choice } from '../ui/Choice';
import type { IconName } from '../ui/Icon';

export const NOISE_ICONS: Record<NoiseType, IconName> = {
  footsteps: 'footsteps',
  impact: 'hammer',
  furniture: 'bed',
  voices: 'chatbubbles',
  music_tv: 'musical-notes',
  appliance: 'flash',
  pet: 'paw',
  other: 'ellipsis-horizontal',
};

interface TypeChoiceProps {
  value?: NoiseType | null;
  /** A second tap on the chosen type clears it. */
  onChange: (type: NoiseType | null) => void;
}

export function TypeChoice({ value, onChange }: TypeChoiceProps): ReactNode {
  const words = useWording();
  return (
    <Choice
      label={words.t('details.type')}
      shape="tile"
      options={NOISE_TYPES}
      labelOf={words.type}
      iconOf={(type) => NOISE_ICONS[type]}
      value={value}
      onChange={(type) => onChange(type === value ? null : type)}
    />
  );
}
