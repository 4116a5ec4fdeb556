import {openWithBundle} from '../load-bundle';
import {hasText, textAt} from './bytes';

export const pdf = {
  format: 'pdf',
  kind: 'pdf',
  extensions: ['pdf'],
  // Readers allow up to 1 KB of anything before the header.
  matches: (head, extension) =>
    hasText(head, '%PDF-') ||
    (extension === 'pdf' && textAt(head, 0, 1024).includes('%PDF-')),
  open: openWithBundle('pdf'),
};
