import { createTestServices } from '@test/app/createTestServices';

import { saveEntitlement, syncEntitlement } from '..';

it('keeps a purchase that completes while the free entitlement is being fetched', async () => {
  const services = await createTestServices();

  const sync = syncEntitlement(services);
  saveEntitlement(services, { isPro: true, plan: 'yearly', expiresAt: null });

  expect(await sync).toMatchObject({ isPro: true });
});
