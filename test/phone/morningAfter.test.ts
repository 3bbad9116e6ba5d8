import { act, fireEvent, screen } from 'expo-router/testing-library';
import { toTimestamp } from '@/domain/localTime';
import { thuds } from '../support/thuds';
import { hear, launch, quickAction, tap } from './support/app';

test.each(['heard', 'measure'])(
  'details typed for an episode stay with it through the quick action "%s"',
  async (action) => {
    const app = await launch({ events: thuds(2, toTimestamp(new Date(2026, 2, 18, 20))) });
    await tap('Add details');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Memo'), 'for the thuds'));
    await quickAction(action);
    if (action === 'measure') {
      expect(screen.queryByText('Episode details')).toBeNull();
      await hear(-40, 2000);
      await tap('Stop');
      await tap('Skip');
    }
    await tap('Save');
    expect((await app.events()).map(({ memo }) => memo)).toEqual(['for the thuds', null, null]);
  },
);
