/** A phone closes an app without letting it ask. */
export function useUnloadQuestion(_when: boolean): void {}
