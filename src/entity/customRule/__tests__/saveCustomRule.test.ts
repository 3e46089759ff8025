import { createTestServices } from '@test/app/createTestServices';

import { deleteCustomRule, getCustomRules, saveCustomRule } from '../api/customRuleQueries';

it('keeps the activation time of a deleted rule that is saved again', async () => {
  const services = await createTestServices({ rules: [{ from: 'EUR', to: 'USD' }] });
  const [rule] = getCustomRules(services.database);
  deleteCustomRule(services, rule.id);

  saveCustomRule(services, { ...rule, activatedAt: new Date('2026-05-01') });

  expect(getCustomRules(services.database)[0].activatedAt).toEqual(new Date('2026-05-01'));
});
