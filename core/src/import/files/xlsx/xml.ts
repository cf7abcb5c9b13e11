/// <reference path="./saxen.d.ts" />
import { decodeXML } from 'entities/decode';
import { Parser } from 'saxen';
import { damagedFile } from '../sheet';

export type Attributes = Record<string, string | undefined>;

interface Visitor {
  /** Attributes are parsed on demand, and their entities are left as written. */
  open(name: string, attributes: () => Attributes): void;
  close?(name: string): void;
  text?(text: string): void;
}

const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1);

export function walkXml(xml: string, { open, close, text }: Visitor) {
  if (xml === '') return;
  const parser = new Parser();
  parser.on('error', () => {
    throw damagedFile();
  });
  parser.on('openTag', (name, attributes) => open(withoutPrefix(name), attributes));
  if (close) parser.on('closeTag', (name) => close(withoutPrefix(name)));
  if (text) {
    parser.on('text', (raw) => text(raw.includes('&') ? decodeXML(raw) : raw));
    parser.on('cdata', text);
  }
  parser.parse(xml.replace(/\r\n?/g, '\n'));
}

/** The attributes of every element `name`, optionally only of those inside `parent`. */
export function findElements(xml: string, name: string, parent?: string): Attributes[] {
  const found: Attributes[] = [];
  let inside = !parent;
  walkXml(xml, {
    open(tag, attributes) {
      if (tag === parent) inside = true;
      if (tag !== name || !inside) return;
      const entries = Object.entries(attributes());
      found.push(
        Object.fromEntries(entries.map(([key, raw]) => [withoutPrefix(key), decodeXML(raw ?? '')])),
      );
    },
    close(tag) {
      if (tag === parent) inside = false;
    },
  });
  return found;
}
