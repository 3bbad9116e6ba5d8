/** In the app's documents. `plugins/withSpareCopyFolder.ts` keeps it out of iCloud backup. */
export const SPARE_FOLDER = 'SpareCopy';
