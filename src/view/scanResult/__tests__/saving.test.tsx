import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { fillField, pressButton } from '@test/app/interactions';
import { createRatesResponse } from '@test/app/mockServer';
import { renderScanResult } from '@test/app/photoScan';
import { relaunchApp, renderApp } from '@test/app/renderApp';
import { customRulesTable, historyEntriesTable, rateSnapshotTable } from '~/shared/database';

const TEMPORARY_PHOTO_URI = 'file:///cache/compressed.jpg';

function getEntries({ database }) {
  return database.select().from(historyEntriesTable).all();
}

async function saveResult(buttonName = 'Save to History') {
  await pressButton(buttonName);
  await screen.findByText('Saved');
}

function reopenSavedScan(services) {
  return relaunchApp(`/scan-result?id=${getEntries(services)[0].id}`, services);
}

describe('a saved scan', () => {
  it('keeps its photo in the store instead of the cache', async () => {
    const { photoStore } = await renderScanResult('tag');

    await saveResult();

    expect(photoStore.listPhotoNames()).toEqual(['photo-1.jpg']);
    expect(photoStore.deleteTemporaryFile).toHaveBeenLastCalledWith(TEMPORARY_PHOTO_URI);
  });

  it('opens at the rate and the fee of its day', async () => {
    const services = await renderScanResult('tag', {
      rules: [{ from: 'JPY', to: 'USD', feePct: '10' }],
    });
    await saveResult();
    services.database
      .update(rateSnapshotTable)
      .set({ rates: { USD: 1, JPY: 100 } })
      .run();
    services.database.delete(customRulesTable).run();

    await reopenSavedScan(services);

    expect(await screen.findByText('You pay $14.52')).toBeVisible();
  });

  it('opens when its photo is missing', async () => {
    const services = await renderScanResult('tag');
    await saveResult();
    services.photoStore.deletePhoto('photo-1.jpg');

    await reopenSavedScan(services);

    expect(await screen.findByText('$13.20')).toBeVisible();
  });

  it('stays one record when it is renamed and saved again', async () => {
    const services = await renderScanResult('receipt');
    await saveResult();

    await pressButton('Rename Receipt');
    await fillField('Title', ' Dinner in Rome ');
    await saveResult('Save changes');

    expect(getEntries(services)).toMatchObject([{ label: 'Dinner in Rome' }]);
  });

  it('keeps the printed price when there is no rate', async () => {
    const rates = createRatesResponse({ rates: { USD: 1 } });
    const services = await renderScanResult('tag', { rates });
    await saveResult();

    await reopenSavedScan(services);

    expect(await screen.findByText('¥1,980')).toBeVisible();
  });
});

describe('a failed save', () => {
  async function failSave() {
    const services = await renderScanResult('tag');
    services.database.run(sql`PRAGMA query_only = ON`);
    await pressButton('Save to History');
    await screen.findByText(/Couldn't save. Free up some storage/);
    return services;
  }

  it('keeps the temporary photo', async () => {
    const { photoStore } = await failSave();

    expect(photoStore.deleteTemporaryFile).not.toHaveBeenCalledWith(TEMPORARY_PHOTO_URI);
  });

  it('succeeds when it is repeated with free storage', async () => {
    const services = await failSave();
    services.database.run(sql`PRAGMA query_only = OFF`);

    await saveResult();

    expect(getEntries(services)).toHaveLength(1);
  });
});

describe('leaving an unsaved scan', () => {
  let services;
  beforeEach(async () => {
    services = await renderScanResult('tag');
  });

  it.each(['Back', 'Retake'])('asks first on %s', async (buttonName) => {
    await pressButton(buttonName);

    expect(await screen.findByText('Save this scan?')).toBeVisible();
  });

  it('stays on the result after Cancel', async () => {
    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen.getByText('$13.20')).toBeVisible();
  });

  it('saves it before reviewing the retaken photo', async () => {
    await pressButton('Retake');
    await pressButton('Save and continue');

    await screen.findByText('What is it?');
    expect(getEntries(services)).toHaveLength(1);
  });

  it('keeps no photo after Discard', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    await screen.findByText('2 of 3 left this week');
    expect(services.photoStore.listPhotoNames()).toEqual([]);
    expect(services.photoStore.deleteTemporaryFile).toHaveBeenLastCalledWith(TEMPORARY_PHOTO_URI);
  });
});

it.each(['/scan-result', '/order?id=constructor', '/line-editor?id=1&id=2', '/photo-viewer?id='])(
  'explains that %s names no scan',
  async (path) => {
    await renderApp(path);

    expect(await screen.findByText('Scan not found')).toBeVisible();
  }
);
