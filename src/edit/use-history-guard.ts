/** A phone's Back goes through the router, which asks by itself. */
export function useHistoryGuard(_isOn: boolean, _onBack: () => void): void {}
