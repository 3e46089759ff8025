import workerpool from 'workerpool';

workerpool.worker({
  echo: (input) => input,
  getPid: () => process.pid,
  crash: () => process.kill(process.pid, 'SIGKILL'),
});
