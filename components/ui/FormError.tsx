import { Banner } from '@/components/ui/Banner';

/** A failure that belongs to the whole form rather than to one field. */
export function FormError({ message }: { message?: string }) {
  return message ? <Banner tone="expired" icon="alert-circle" message={message} /> : null;
}
