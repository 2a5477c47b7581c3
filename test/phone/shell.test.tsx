import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('the app opens on Home and moves between its four tabs', async () => {
  await renderApp();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();

  for (const name of ['Bible', 'Saved', 'Library']) {
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});
