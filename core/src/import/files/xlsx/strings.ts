import { walkXml } from './xml';

/** Gathers the text of one cell or shared string, across its styled runs. */
export function textCollector() {
  let text = '';
  let collecting = false;
  let inPhoneticGuide = false;
  return {
    open(name: string) {
      if (name === 'rPh') inPhoneticGuide = true;
      collecting = name === 'v' || (name === 't' && !inPhoneticGuide);
    },
    close(name: string) {
      if (name === 'rPh') inPhoneticGuide = false;
      collecting = false;
    },
    add(piece: string) {
      if (collecting) text += piece;
    },
    take() {
      const whole = text;
      text = '';
      return whole.includes('_x') ? unescapeControls(whole) : whole;
    },
  };
}

const unescapeControls = (text: string) =>
  text.replace(/_x([\dA-Fa-f]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

export function readSharedStrings(xml: string): string[] {
  const strings: string[] = [];
  const collector = textCollector();
  walkXml(xml, {
    open: collector.open,
    text: collector.add,
    close(name) {
      collector.close(name);
      if (name === 'si') strings.push(collector.take());
    },
  });
  return strings;
}
