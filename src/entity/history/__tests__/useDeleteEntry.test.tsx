import { act, renderHookAsync } from '@testing-library/react-native';

import { createTestServices } from '@test/app/createTestServices';
import { saveDinnerReceipt } from '@test/app/historyRecords';
import { ServicesProvider } from '~/shared/services';

import { getHistoryEntries } from '../api/historyQueries';
import { useDeleteEntry } from '../model/useDeleteEntry';

async function deleteSavedScan() {
  const services = await createTestServices();
  await saveDinnerReceipt(services);
  const [{ id }] = getHistoryEntries(services.database, 'all');
  const getServices = async () => services;
  const { result } = await renderHookAsync(useDeleteEntry, {
    wrapper: (props) => <ServicesProvider getServices={getServices} {...props} />,
  });

  jest.useFakeTimers();
  result.current(id);
  await advanceTime(0);
  return services;
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

it('keeps the photo of a deleted scan during the Undo period', async () => {
  const { photoStore } = await deleteSavedScan();

  await advanceTime(6000);

  expect(photoStore.listPhotoNames()).toEqual(['photo-1.jpg']);
});

it('deletes the photo of a deleted scan after the Undo period', async () => {
  const { photoStore } = await deleteSavedScan();

  await advanceTime(7000);

  expect(photoStore.listPhotoNames()).toEqual([]);
});
