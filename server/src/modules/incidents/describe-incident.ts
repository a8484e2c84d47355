/** Returns "Structure fire at 418 Alder Street", or the type alone when there is no address. */
export function describeIncident({ type, address }: { type: string; address: string }): string {
  return address === '' ? type : `${type} at ${address}`;
}
