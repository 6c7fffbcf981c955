export interface Bundle {
  bytes: number;
  /** The files in it, from its source map. */
  sources: string[];
}

const packageOf = (source: string): string[] =>
  source
    .replaceAll('\\', '/')
    .match(/^.*node_modules\/((?:@[^/]+\/)?[^/]+)/)
    ?.slice(1) ?? [];

/** A native package that is imported but not linked crashes the watch at launch; one linked in vain only weighs. */
export const wearFaults = (
  wear: Bundle,
  phone: Bundle,
  linked: string[],
  isNative: (name: string) => boolean
): string[] => {
  const imported = [...new Set(wear.sources.flatMap(packageOf))];
  return [
    ...imported
      .filter((name) => isNative(name) && !linked.includes(name))
      .map((name) => `The Wear OS app imports ${name}, but does not list it.`),
    ...linked
      .filter((name) => !imported.includes(name))
      .map((name) => `The Wear OS app lists ${name}, but does not import it.`),
    ...(2 * wear.bytes < phone.bytes
      ? []
      : ["The Wear OS bundle is not under half the phone's."]),
  ];
};
