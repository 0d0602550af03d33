import { z } from 'zod';

// Forms check only that a value is present. Formats and limits are declared on the server, whose
// field errors `useFormSubmit` shows under the fields.
export const requiredText = z.string().trim().min(1);
