export const plaza = {} as const;
