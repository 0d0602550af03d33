import { z } from 'zod';

import { translateErrorCode } from '@/shared/api/errors';

// Gives zod's issues the same messages as the server's field errors.
z.config({
  customError: (issue) => {
    if (issue.code === 'too_big' && issue.origin === 'string') {
      return translateErrorCode('max_length', { max_length: issue.maximum });
    }
    return translateErrorCode(issue.input ? 'invalid' : 'required');
  },
});
