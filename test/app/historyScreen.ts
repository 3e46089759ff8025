import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from './createTestServices';
import { saveDinnerReceipt, saveEuroConversion } from './historyRecords';
import { pressButton, setCurrentTime } from './interactions';
import { renderWithServices } from './renderApp';

/** Opens History on 9 January 2027, with yesterday's conversion of 10 EUR and today's receipt. */
export async function renderHistoryWithTwoEntries(seedData = {}) {
  setCurrentTime('2027-01-08T12:00:00');
  const services = await createTestServices(seedData);
  saveEuroConversion(services, '10');
  setCurrentTime('2027-01-09T20:00:00');
  await saveDinnerReceipt(services);
  return renderWithServices('/history', services);
}

export async function deleteHistoryEntry(name) {
  const row = await screen.findByRole('button', { name });
  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
  );
  await screen.findByText('Deleted from History');
}

export async function exportCsvLines({ shareCsvFile }) {
  await pressButton('Export CSV');
  await waitFor(() => expect(shareCsvFile).toHaveBeenCalled());
  const [, content] = shareCsvFile.mock.lastCall;
  return content.trim().split('\r\n');
}
