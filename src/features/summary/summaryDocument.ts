import type {IconColorName} from '../../shared/theme';

/** The first cell of a row names it. A cell can hold line breaks. */
export type Table = {heading: string; color?: IconColorName; rows: string[][]};

/** Starts on a new page, so that it can be printed alone. */
type DocumentSection = {title: string; tables: Table[]};

/** The shared summary, independent of its file format. */
export type SummaryDocument = {
  personName: string;
  timestamp: string;
  /** Shown below the title of each section. */
  note: string;
  sections: DocumentSection[];
};

export const formatDocumentText = ({
  personName,
  timestamp,
  note,
  sections,
}: SummaryDocument): string =>
  [
    [personName, timestamp, note].join('\n'),
    ...sections.flatMap(({title, tables}) => [
      `=== ${title} ===`,
      ...tables.flatMap(({heading, rows}) => [
        `--- ${heading} ---`,
        ...rows.map(cells => cells.join('\n')),
      ]),
    ]),
  ].join('\n\n');
