import {spawnSync} from 'node:child_process';
import {concurrently} from 'concurrently';

if (spawnSync('go', ['version']).error) {
  console.error(
    'The go command is not on PATH. Install Go from https://go.dev/dl/ and run this again.',
  );
  process.exit(1);
}

const {result} = concurrently(
  [
    {name: 'server', command: 'go run ./dev', cwd: 'server'},
    {name: 'preview', command: 'npm run --silent preview'},
  ],
  {killOthersOn: ['success', 'failure'], prefixColors: ['blue', 'green']},
);

result.catch(() => {
  process.exitCode = 1;
});
