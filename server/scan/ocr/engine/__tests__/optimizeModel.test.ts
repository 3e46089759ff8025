import { execFileSync } from 'node:child_process';

// ONNX Runtime rejects the typed arrays of Jest's sandbox, so the models run in a child process.
it('leaves the output of both models unchanged', () => {
  const scriptPath = require.resolve('@test/server/printOptimizationErrors');
  const env = { ...process.env, ORT_DISABLE_TELEMETRY: '1' };

  const output = execFileSync(process.execPath, ['--import', 'tsx', scriptPath], { env });

  expect(JSON.parse(output.toString())).toEqual([expect.closeTo(0, 3), expect.closeTo(0, 3)]);
});
