/** A phone's PIN pad is only tapped; the browser's can also be typed on. */
export function useTypedKeys(_listening: boolean, _onKey: (key: string) => void): void {}
