import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@test/app/interactions';
import { getButtonTexts, renderScanResult } from '@test/app/photoScan';

function renderMenu(dishes, response = {}) {
  const items = dishes.map((dish) => ({ translatedLabel: null, amount: 900, ...dish }));
  return renderScanResult('menu', { response: { items, ...response } });
}

describe('translation', () => {
  it('groups dishes under their translated and printed heading', async () => {
    await renderScanResult('menu');

    expect(screen.getByRole('heading', { name: 'Drinks · 飲み物' })).toBeVisible();
  });

  it('marks a partial translation', async () => {
    await renderScanResult('menu');

    expect(getButtonTexts('Rice ball')).toContain('Partly translated');
  });

  it('shows only the original names when it is switched off', async () => {
    await renderScanResult('menu');

    await pressControl('switch', 'Translate to English');

    expect(getButtonTexts('醤油ラーメン')).toEqual(['醤油ラーメン', '$6.53', '¥980']);
  });

  it('says when English replaces the chosen language', async () => {
    await renderScanResult('menu', { settings: { language: 'nl' } });

    expect(screen.getByText("Nederlands isn't available yet.")).toBeVisible();
  });

  it("shows one name on a menu in the user's own language", async () => {
    await renderMenu([{ label: 'FISH PIE', translatedLabel: 'Fish pie' }], {
      sourceLanguage: 'en',
    });

    expect(getButtonTexts('FISH PIE')).toEqual(['FISH PIE', '$6.00', '¥900']);
  });

  it('says when no dish could be translated', async () => {
    await renderMenu([{ label: 'ხინკალი' }]);

    expect(screen.getByText("These dishes couldn't be translated.")).toBeVisible();
  });
});

describe('a name that could not be read', () => {
  it('is cropped from the photo', async () => {
    await renderMenu([{ label: '', labelBoundingBox: { x: 0, y: 0, width: 0.3, height: 0.1 } }]);

    expect(screen.getByRole('img', { name: 'The name as printed in the photo' })).toBeVisible();
  });

  it('gets a neutral name without a box', async () => {
    await renderMenu([{ label: '' }]);

    expect(screen.getByText('Unnamed dish')).toBeVisible();
  });
});

it('mounts only the dishes near the screen of a 200-dish menu', async () => {
  await renderMenu(Array.from({ length: 200 }, (_, index) => ({ label: `Dish ${index}` })));

  expect(screen.getAllByText(/^Dish \d+$/).length).toBeLessThan(40);
});

describe('order', () => {
  beforeEach(async () => {
    await renderScanResult('menu');
    await pressButton('Add one Soy sauce ramen');
    await pressButton('Add one Soy sauce ramen');
    await pressButton('Add one Green tea');
  });

  it('keeps a running total in both currencies', async () => {
    expect(getButtonTexts(/Show order/)).toEqual(['Show order (3)', '$15.07', '¥2,260']);
  });

  it('lowers a quantity on the order screen', async () => {
    await pressButton(/Show order/);
    await pressButton('Remove one Soy sauce ramen');
    await pressButton('Close');

    expect(getButtonTexts(/Show order/)).toEqual(['Show order (2)', '$8.53', '¥1,280']);
  });

  it('continues from the saved quantities', async () => {
    await pressButton('Save');
    await screen.findByText('Saved');

    await pressButton('Add one Green tea');

    expect(getButtonTexts(/Show order/)).toEqual(['Show order (4)', '$17.07', '¥2,560']);
  });

  it("presents the original names and quantities under a phrase in the menu's language", async () => {
    await pressButton(/Show order/);

    expect(await screen.findByText('これをお願いします')).toBeVisible();
    expect(screen.getByText('醤油ラーメン')).toBeVisible();
    expect(screen.getByText('×2')).toBeVisible();
  });

  it('shows the crop of each ordered dish', async () => {
    await pressButton(/Show order/);

    expect(await screen.findAllByRole('img', { name: /as printed/ })).toHaveLength(2);
  });
});
