export function CoinRecovery(): null {
  return null;
}
