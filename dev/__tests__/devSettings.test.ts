it('changes a setting on a phone, whose `window` has no localStorage', () => {
  globalThis.window = globalThis;
  delete globalThis.localStorage;
  const { useDevSettings } = jest.requireActual('../devSettings');

  useDevSettings.setState({ subscription: 'yearly' });

  expect(useDevSettings.getState().subscription).toBe('yearly');
});
