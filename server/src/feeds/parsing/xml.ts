import { XMLParser } from 'fast-xml-parser';

import { unreadableAnswer } from '../../upstream/answers';

const parser = new XMLParser({ parseTagValue: false, htmlEntities: true });

export const requireWholeDocument = (xml: string, root: string): void => {
  if (!xml.trimEnd().endsWith(`</${root}>`)) throw unreadableAnswer(xml);
};

/**
 * The named leaves of each complete record. Records are cut out before they are parsed, so that a malformed one
 * costs only itself, the start of a file can be read, and ARSO's 170 other elements a station cost no time.
 */
export const xmlRecords = (
  xml: string,
  record: string,
  leaves: readonly string[]
): unknown[] => {
  const opening = new RegExp(`<${record}[\\s>]`);
  const wanted = new RegExp(`<(${leaves.join('|')})>[^<]{0,500}</\\1>`, 'g');
  return xml
    .split(`</${record}>`)
    .slice(0, -1)
    .map((piece) => piece.split(opening).at(-1)?.match(wanted) ?? [])
    .map((elements) => parser.parse(elements.join('')));
};
