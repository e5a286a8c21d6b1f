/**
 * The system share sheet. Android does not report whether the user sent anything, so both methods
 * resolve after a cancellation too, and reject only when the sheet cannot be shown.
 */
export interface SystemShare {
  shareText(text: string): Promise<void>;
  shareFile(fileUri: string, mimeType: string): Promise<void>;
}
