import { readFileSync } from 'node:fs';
import { type Document, DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';

/** Throws unless the file is well-formed. */
export function readXmlFile(filePath: string): Document {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readFileSync(filePath, 'utf8'), 'text/xml');
}

export function findElements(
  parent: Document | Element,
  tagName: string,
  attributes: Record<string, string> = {}
): Element[] {
  return [...parent.getElementsByTagName(tagName)].filter(element =>
    Object.entries(attributes).every(([name, value]) => element.getAttribute(name) === value)
  );
}

/** Throws unless exactly one element matches. */
export function getElement(
  parent: Document | Element,
  tagName: string,
  attributes?: Record<string, string>
): Element {
  const elements = findElements(parent, tagName, attributes);
  if (elements.length !== 1) {
    throw new Error(`Expected one element: tagName=${tagName}, matchCount=${elements.length}`);
  }
  return elements[0];
}

export function getAttributeValues(elements: Element[], name: string): Array<string | null> {
  return elements.map(element => element.getAttribute(name));
}
