import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_DIRECTORY } from './repositoryPaths';

export const EXPO_CLI_PATH = path.join(REPOSITORY_DIRECTORY, 'node_modules/expo/bin/cli');

/** Without Jest's `NODE_ENV=test`, which would change how Babel compiles the app. */
export function createExpoEnvironment(variables: Record<string, string> = {}) {
  return {
    ...process.env,
    NODE_ENV: undefined,
    JEST_WORKER_ID: undefined,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    ...variables,
  };
}

export const RELEASE_VARIABLES = {
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_OPERATOR_NAME: 'Example Ltd',
  EXPO_PUBLIC_CONTACT_EMAIL: 'support@example.com',
};

export function runExpo(
  expoArguments: string[],
  { directory = REPOSITORY_DIRECTORY, variables = {} } = {}
) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: directory,
    env: createExpoEnvironment(variables),
  });
}
