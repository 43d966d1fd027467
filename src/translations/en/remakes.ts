export const remakes = {} as const;
