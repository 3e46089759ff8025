import { act, screen } from '@testing-library/react-native';

import {
  deleteHistoryEntry,
  exportCsvLines,
  renderHistoryWithTwoEntries,
} from '@test/app/historyScreen';
import { pressButton, pressControl } from '@test/app/interactions';
import { relaunchApp, renderApp } from '@test/app/renderApp';
import { deleteCustomRule, getCustomRules } from '~/entity/customRule';

it('disables Export while History is empty', async () => {
  await renderApp('/history');

  expect(await screen.findByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

it('groups the entries by day, newest first', async () => {
  await renderHistoryWithTwoEntries();

  const headings = await screen.findAllByRole('heading');

  expect(headings.map(({ props }) => props.children)).toEqual(['History', 'Today', 'Yesterday']);
});

it('exports only the entries of the selected filter', async () => {
  const services = await renderHistoryWithTwoEntries();

  await pressControl('tab', 'Receipts');

  expect((await exportCsvLines(services)).slice(1)).toEqual([expect.stringContaining('Dinner')]);
});

it('explains a filter without entries', async () => {
  await renderHistoryWithTwoEntries();

  await pressControl('tab', 'Menus');

  expect(await screen.findByText('No menus saved')).toBeVisible();
});

it('reports an export that fails on a full disk', async () => {
  const { shareCsvFile } = await renderHistoryWithTwoEntries();
  shareCsvFile.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Export CSV');

  expect(await screen.findByText(/Couldn't export/)).toBeOnTheScreen();
});

it('restores a deleted entry with Undo', async () => {
  await renderHistoryWithTwoEntries();
  await deleteHistoryEntry(/Dinner/);

  await pressButton('Undo');

  expect(await screen.findByText('Dinner')).toBeOnTheScreen();
});

it('deletes only the unreferenced photo after the app was terminated during a save', async () => {
  const services = await renderHistoryWithTwoEntries();
  await services.photoStore.savePhoto('file:///cache/interrupted.jpg');

  await relaunchApp('/history', services);

  expect(services.photoStore.listPhotoNames()).toEqual(['photo-1.jpg']);
});

it("shows every result in a conversion's detail", async () => {
  await renderHistoryWithTwoEntries();

  await pressButton(/EUR to USD/);

  expect(await screen.findByText('¥1,875')).toBeVisible();
});

it('keeps the amount paid of a saved conversion after its rule is deleted', async () => {
  const services = await renderHistoryWithTwoEntries({
    rules: [{ from: 'EUR', to: 'USD', feePct: '4' }],
  });
  await act(async () => deleteCustomRule(services, getCustomRules(services.database)[0].id));

  await pressButton(/EUR to USD/);

  expect(await screen.findByText('You pay $13.00')).toBeVisible();
});

it('loads a saved conversion into Convert', async () => {
  await renderHistoryWithTwoEntries();
  await pressButton(/EUR to USD/);

  await pressButton('Open in Convert');

  expect(await screen.findByText('£9.38')).toBeOnTheScreen();
});

it("opens a scan's result", async () => {
  await renderHistoryWithTwoEntries();

  await pressButton(/Dinner/);

  expect(await screen.findByText('Paella')).toBeOnTheScreen();
});
