/** Turns a query for `kind` and `body` into one for a single JSON `body`, with a list for each kind. */
export const groupedByKind = (query: string) =>
  `SELECT json_group_object(kind, json(bodies)) AS body FROM (
     SELECT kind, json_group_array(json(body)) AS bodies FROM (${query}) GROUP BY kind)`;
