const query = new URLSearchParams(window.location.search);

/** `npm run dev` sets the variables; the end-to-end tests pass the query parameters. */
export const previewSettings = {
  apiUrl: query.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '',
  printServiceUrl: query.get('printServiceUrl') ?? process.env.EXPO_PUBLIC_PRINT_SERVICE_URL ?? '',
  isDevBarVisible: query.get('devBar') !== 'hidden',
};
