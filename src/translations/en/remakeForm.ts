export const remakeForm = {} as const;
