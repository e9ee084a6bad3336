import type { ReactNode } from 'react';

import { StatusLine } from './StatusLine';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return message ? <StatusLine icon="alert-circle" tone="danger" text={message} /> : null;
}
