import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { maxPeakOf } from '@/domain/days';
import { dateOf } from '@/domain/localTime';
import type { EpisodeCard } from '@/domain/timelineRows';
import { useWording } from '@/hooks/useWording';
import { approx, type Wording } from '@/i18n/wording';
import { useTheme } from '@/theme/theme';
import { size, space } from '@/theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { cardSlices } from './cardSlices';
import { countText } from './countText';

type Checked = boolean | 'mixed';

function iconFor(checked?: Checked): IconName {
  if (checked === undefined) return 'create-outline';
  return checked === true ? 'checkbox' : 'square-outline';
}

/** The types and rooms, once every event has a type. */
function detailsText({ episode: { events } }: EpisodeCard, words: Wording): string {
  if (events.some(({ type }) => !type)) return words.t('timeline.episode.addDetails');
  const types = events.map(({ type }) => words.type(type));
  const rooms = events.flatMap(({ room }) => (room ? words.room(room) : []));
  return [...new Set([...types, ...rooms])].join(' · ');
}

/** Where the rest is, for an episode that stands under more than one date. */
function otherDateText({ episode: { events }, shown }: EpisodeCard, words: Wording): string | null {
  const [first, own, last] = [events[0], shown[0], events[events.length - 1]].map(({ startedAt }) =>
    dateOf(startedAt),
  );
  if (first < own) {
    return words.t('timeline.episode.fromEarlier', { date: words.date(first, 'monthDay') });
  }
  return last > own ? words.t('timeline.episode.intoLater') : null;
}

interface EpisodeHeadingProps {
  card: EpisodeCard;
  onPress: (card: EpisodeCard) => void;
  /** Set when the heading is a checkbox for its card's events. */
  checked?: Checked;
}

export const EpisodeHeading = memo(function EpisodeHeading(props: EpisodeHeadingProps): ReactNode {
  const { card, onPress, checked } = props;
  const words = useWording();
  const { t } = words;
  const { colors } = useTheme();
  const { episode, shown } = card;
  const span = words.span(episode);
  const peak = maxPeakOf(episode);
  const count = countText(shown.length, episode.events.length, words);
  const max = peak === null ? '' : ` · ${t('timeline.episode.max', { level: approx(peak) })}`;
  const totals = ` · ${words.terms.onAndOff} · ${count}${max}`;
  const columns = peak === null ? null : t('timeline.levelColumns');
  const otherDate = otherDateText(card, words);
  const details = detailsText(card, words);
  const name = [t('timeline.episode.name'), span + totals, columns, otherDate, details];

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={name.filter(Boolean).join(', ')}
      onPress={() => onPress(card)}
      style={[cardSlices.first, { backgroundColor: colors.inset, borderColor: colors.divider }]}
    >
      <Text variant="caption" color="secondary" style={styles.totals}>
        <Text variant="label">{span}</Text>
        {otherDate ? `${totals}\n${otherDate}` : totals}
      </Text>
      <Icon name={iconFor(checked)} color="accent" size={size.smallIcon} />
      <Text variant="label" color="accent" numberOfLines={1} style={styles.details}>
        {details}
      </Text>
      {columns && (
        <Text variant="tiny" color="secondary" style={styles.columns}>
          {columns}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  totals: { width: '100%', paddingBottom: space.xs },
  details: { flexGrow: 1, flexBasis: '30%' },
  columns: { marginLeft: 'auto' },
});
