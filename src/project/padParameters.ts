import { z } from 'zod';

import { GRID_COLUMNS, GRID_ROWS } from './limits';

function indexBelow(count: number): z.ZodType<number> {
  return z.string().regex(/^\d$/).transform(Number).pipe(z.number().lt(count));
}

/** A route's parameters, which a link from outside the app may have got wrong. */
export const rowParameters = z.object({ row: indexBelow(GRID_ROWS) });
export const padParameters = rowParameters.extend({ col: indexBelow(GRID_COLUMNS) });
