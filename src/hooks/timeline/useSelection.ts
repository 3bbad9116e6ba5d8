import { useCallback, useMemo, useState } from 'react';
import type { NoiseEvent } from '@/domain/event';

type Events = readonly NoiseEvent[];

interface Selection {
  /** Undefined unless the person is selecting. */
  ids?: ReadonlySet<string>;
  /** Whatever the filter now is. */
  selected: Events;
  /** Also starts selecting. */
  tick: (events: Events) => void;
  /** Ticks them all, or unticks them if they all were. */
  toggle: (events: Events) => void;
  end: () => void;
}

const withAll = (ids: Selection['ids'], events: Events): Set<string> =>
  new Set([...(ids ?? []), ...events.map(({ id }) => id)]);

export function useSelection(all: Events): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const selected = useMemo(() => (ids ? all.filter(({ id }) => ids.has(id)) : []), [all, ids]);
  const toggle = useCallback(
    (events: Events) =>
      setIds((before) => {
        const after = withAll(before, events);
        if (after.size === before?.size) for (const { id } of events) after.delete(id);
        return after;
      }),
    [],
  );
  return {
    ids,
    selected,
    tick: (events) => setIds(withAll(ids, events)),
    toggle,
    end: () => setIds(undefined),
  };
}
