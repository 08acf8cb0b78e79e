import type { Customer } from '@field-service/domain';

export const addressLine = (customer: Customer | null): string =>
  customer ? [...customer.addressLines, customer.postcode].filter(Boolean).join(', ') : '';
