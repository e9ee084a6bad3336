import { execFileSync } from 'node:child_process';

export const EXPO_COMMAND_TIMEOUT_MS = 900_000;

export function runExpoCommand(commandArguments) {
  execFileSync('npx', ['expo', ...commandArguments], {
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      JEST_WORKER_ID: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
