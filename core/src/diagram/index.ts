export type { Diagram, DiagramEdge, DiagramGraph, DiagramNode, DiagramTimeline } from './model.ts';
export { parseDiagram } from './parse.ts';
export { diagramLines } from './plain-lines.ts';
