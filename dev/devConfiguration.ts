import type { Configuration } from '@adapters/Adapters';

import { version } from '../package.json';

export const DEV_OPERATOR = { operatorName: 'Twinplate', contactEmail: 'support@example.com' };

export function createDevConfiguration(apiUrl: string, regionCode: string | null): Configuration {
  return { ...DEV_OPERATOR, apiUrl, appVersion: version, regionCode };
}
