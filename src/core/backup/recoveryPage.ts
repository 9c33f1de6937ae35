// writeBackupFile.ts imports ./recoveryPage.generated instead once tools/recover builds that page.
export const RECOVERY_PAGE_HTML = '';
