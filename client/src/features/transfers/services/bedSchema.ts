import { z } from 'zod';

export const bedSchema = z.object({ id: z.string(), label: z.string(), ward_id: z.string() });
