export interface DiagramNode {
  id: string;
  /** The first line is a title, and any others are its detail. */
  label: string;
  role: 'step' | 'decision' | 'root';
  /** The id of the innermost group around it. */
  group?: string;
}

export interface DiagramEdge {
  from: string;
  to: string;
  label: string;
  arrows: 'none' | 'end' | 'both';
  dashed: boolean;
}

export interface DiagramGraph {
  kind: 'flow' | 'tree';
  direction: 'TB' | 'BT' | 'LR' | 'RL';
  nodes: DiagramNode[];
  edges: DiagramEdge[];
  groups: { id: string; label: string }[];
}

export interface DiagramTimeline {
  kind: 'timeline';
  title: string;
  /** A period has a `section` if it is the first of one. */
  periods: { label: string; events: string[]; section?: string }[];
}

export type Diagram = DiagramGraph | DiagramTimeline;

/** Past these, a drawing is slow to lay out and too small to read. */
export const DIAGRAM_LIMITS = { characters: 6_000, items: 60, edges: 100 };
