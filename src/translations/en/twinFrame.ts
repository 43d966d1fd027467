export const twinFrame = {} as const;
