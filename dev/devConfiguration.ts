import type { Configuration } from '@adapters/Adapters';

export function createDevConfiguration(apiUrl: string, regionCode: string | null): Configuration {
  return {
    apiUrl,
    appVersion: '1.0.0',
    operatorName: 'Twinplate',
    contactEmail: 'support@example.com',
    regionCode,
  };
}
