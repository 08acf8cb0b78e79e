export const fileName = (attachmentId: string): string => `${encodeURIComponent(attachmentId)}.jpg`;
