import type { DiffSegment } from '@domain/noteDiff';
import type { Remake } from '@domain/entities';
import type { Crop, Point } from '@domain/geometry';
import type { SheetTextVariant } from '@styles/sheetStyles';

import type { Paper } from './paper';

/**
 * A PDF's layout as data. `buildSheetHtml` prints it and the export sheet draws it as the
 * preview, so the two cannot differ. Lengths are in points.
 */

/** A pin's number, centered on a point of its pane. */
export interface PaneMarker extends Point {
  pinNumber: number;
}

export interface PaneNode {
  kind: 'pane';
  remake: Pick<Remake, 'photo' | 'alignment'>;
  crop: Crop;
  width: number;
  markers: PaneMarker[];
}

export interface TextNode {
  kind: 'text';
  variant: SheetTextVariant;
  segments: DiffSegment[];
  align: 'left' | 'center' | 'right';
}

export interface SheetColumn {
  width: number;
  /** Null leaves the column empty. */
  content: SheetNode | null;
}

export type SheetNode =
  | PaneNode
  | TextNode
  /** A page break avoids an unbreakable stack, unless it is taller than a page. */
  | { kind: 'stack'; gap: number; isUnbreakable: boolean; children: SheetNode[] }
  | { kind: 'row'; gap: number; columns: SheetColumn[] }
  | { kind: 'blankPane'; width: number }
  | { kind: 'marker'; pinNumber: number }
  | { kind: 'rule' };

export interface Sheet {
  /** The PDF's document title. */
  title: string;
  paper: Paper;
  root: SheetNode;
}

type OptionalNode = SheetNode | null;

export const RULE: SheetNode = { kind: 'rule' };

export function createText(
  variant: SheetTextVariant,
  text: string,
  align: TextNode['align'] = 'left'
): TextNode {
  return { kind: 'text', variant, segments: [{ text, change: 'same' }], align };
}

export function createOptionalText(variant: SheetTextVariant, text: string | null): OptionalNode {
  return text?.trim() ? createText(variant, text.trim()) : null;
}

export function createStack(gap: number, nodes: OptionalNode[]): SheetNode {
  return { kind: 'stack', gap, isUnbreakable: false, children: nodes.filter(node => !!node) };
}

export function createUnbreakableStack(gap: number, nodes: OptionalNode[]): SheetNode {
  return { kind: 'stack', gap, isUnbreakable: true, children: nodes.filter(node => !!node) };
}

export function createRow(gap: number, columns: SheetColumn[]): SheetNode {
  return { kind: 'row', gap, columns };
}

export function getColumnWidth(rowWidth: number, columnCount: number, gap: number): number {
  return (rowWidth - (columnCount - 1) * gap) / columnCount;
}

export function createEqualRow(rowWidth: number, gap: number, nodes: OptionalNode[]): SheetNode {
  const width = getColumnWidth(rowWidth, nodes.length, gap);
  return createRow(
    gap,
    nodes.map(content => ({ width, content }))
  );
}

export function listPaneNodes(node: OptionalNode): PaneNode[] {
  switch (node?.kind) {
    case 'pane':
      return [node];
    case 'stack':
      return node.children.flatMap(listPaneNodes);
    case 'row':
      return node.columns.flatMap(column => listPaneNodes(column.content));
    default:
      return [];
  }
}
