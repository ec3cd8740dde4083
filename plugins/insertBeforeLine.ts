import { CodeGenerator } from 'expo/config-plugins';

interface Insertion {
  fileName: string;
  /** Identifies the inserted block, so that a repeated prebuild replaces it. */
  tag: string;
  anchor: RegExp;
  lines: string[];
  comment: '#' | '//';
}

/** Inserts `lines` before the first line of `source` that matches `anchor`. */
export function insertBeforeLine(source: string, insertion: Insertion): string {
  const { fileName, tag, anchor, lines, comment } = insertion;
  if (!anchor.test(source)) {
    throw new Error(`Cannot apply "${tag}": no line of ${fileName} matches ${anchor}.`);
  }
  const newSrc = lines.join('\n');
  return CodeGenerator.mergeContents({ src: source, newSrc, tag, anchor, offset: 0, comment })
    .contents;
}
