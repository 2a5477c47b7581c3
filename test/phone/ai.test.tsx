import { act, fireEvent, screen } from '@testing-library/react-native';
import { correctAiResult } from '../../app/db/aiResults';
import { notes } from '../../app/db/schema';
import { done, scriptedCloud } from '../support/fakes/scriptedCloud';
import { testPorts } from '../support/ports';
import { renderApp } from '../support/renderApp';
import { launchServices } from '../support/services';

async function press(name) {
  const control = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(control));
}

test('a refusal shows verbatim with "Retry later", and processing again asks before replacing edits', async () => {
  const cloud = scriptedCloud();
  const message = 'The service is full for today.';
  cloud.server.reply = { state: 'failed', error: { code: 'quota', message } };
  const services = await launchServices(testPorts({ cloud }));
  await services.account.signIn({ email: 'ruth@example.com' });
  await renderApp(services);

  await press('Ask');
  const question = await screen.findByLabelText('Your question');
  fireEvent.changeText(question, 'Why? '.repeat(201));
  await press('Continue');
  await screen.findByText('A question can be at most 1000 characters.');
  fireEvent.changeText(question, 'What is grace?');
  await press('Continue');
  await screen.findByText('It will be processed by the test’s script.');
  await press('Send');

  await screen.findByText(message);
  await press('Retry later');
  await press('Tomorrow');
  await screen.findByText('Waiting to retry');
  cloud.server.reply = done({ summary: 'A gift.' });
  await press('Try now');
  await screen.findByText('A gift.');

  const [{ id }] = await services.library.db.select().from(notes);
  await act(() => correctAiResult(services.library.db, id, { summary: 'Mine' }, new Date()));
  await press('Process again');
  await press('Send');
  expect(await screen.findByText('Replace your edits?')).toBeOnTheScreen();
  expect(cloud.server.charges).toHaveLength(2);
});

test('a build without Firebase settings says so where AI is offered', async () => {
  await renderApp();
  await press('Link');
  expect(await screen.findByText(/^AI isn’t set up in this build/)).toBeOnTheScreen();
});
